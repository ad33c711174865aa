import { render } from 'preact';
import { Viewer } from './components/Viewer';

render(<Viewer />, document.body.appendChild(document.createElement('div')));
