@import './forms.css';
@import './mine.css';
@import './message.css';
@import './pix.css';
@import './sheet.css';
@import './print.css';
