import { render } from 'preact';
import { afterPaint } from './afterPaint';
import { Viewer } from './components/Viewer';
import { FONTS } from './fonts';
import { isNewList } from './links';
import { loadLater, type Later } from './loadLater';
import * as shell from './shell';

const MAX_WAIT_MS = 1000;

/** All faces switch at once, so the text moves once. If one is missing, the system's stay. */
async function loadFonts() {
  const faces = FONTS.map(
    ({ family, weight, file }) => new FontFace(family, `url(${file}.woff2)`, { weight }),
  );
  const loads = await Promise.allSettled(faces.map((face) => face.load()));
  if (loads.some(({ status }) => status === 'rejected')) return;
  for (const face of faces) document.fonts.add(face);
  document.body.classList.add('with-fonts');
}

function start(later?: Later) {
  const root = document.createElement('div');
  document.querySelector('.placeholder')?.replaceWith(root);
  render(<Viewer loaded={later} />, root);
  afterPaint(() => void loadFonts());
}

Object.assign(window, { giftShell: shell });

if (isNewList) start();
else {
  // A returning guest has the later script cached, and should not see their own gift as taken.
  const patience = new Promise<undefined>((resolve) => setTimeout(resolve, MAX_WAIT_MS));
  void Promise.race([loadLater(), patience]).then(start);
}
