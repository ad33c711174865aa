import style from './styles/index.css';

// The later script: all that the gifts can show without. See loadLater.ts.

export { payableAccount } from '../../domain/guest/payee';
export { Giving } from './components/Giving';
export { OtherPage } from './components/OtherPage';
export { Privacy } from './components/Privacy';
export { Sidebar } from './components/Sidebar';
export { jumpToPix } from './jumpToPix';

document.head.append(Object.assign(document.createElement('style'), { textContent: style }));
