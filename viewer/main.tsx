import { render } from 'preact';
import { afterPaint } from './afterPaint';
import { Viewer } from './components/Viewer';
import { FONTS } from './fonts';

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

const root = document.createElement('div');
document.querySelector('.placeholder')?.replaceWith(root);
render(<Viewer />, root);
afterPaint(() => {
  document.body.classList.add('painted');
  void loadFonts();
});
