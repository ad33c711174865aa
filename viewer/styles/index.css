/* The custom properties come from theme/, through scripts/viewer/themeCss.ts. */
@import './base.css';
@import './controls.css';
@import './hero.css';
@import './gifts.css';
