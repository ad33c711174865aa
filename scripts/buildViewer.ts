import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { borrow, bundleScript, bundleStyle, replace } from './viewer/bundle';
import { fileNameOf, pageOf } from './viewer/page';
import { themeCss } from './viewer/themeCss';
import { writeFonts } from './viewer/writeFonts';

// Usage: npx tsx scripts/buildViewer.ts. Expo serves public/ and copies it into dist/.
const FOLDER = 'public/viewer';

/** Only pako has properties in snake case. */
const PAKO_PROPERTIES = /^[a-z]+_[a-z_]+$/;

/** What the page itself carries: a script that reads the link, one that shows the gifts, and styles. */
async function buildFirst() {
  const links = await bundleScript({
    entryPoints: ['viewer/links.ts'],
    globalName: 'giftLinks',
    mangleProps: PAKO_PROPERTIES,
  });
  const screens = await bundleScript({
    entryPoints: ['viewer/main.tsx'],
    plugins: [await borrow(/\/links$/, 'viewer/links.ts', 'giftLinks')],
  });
  const style = await bundleStyle(`@import './viewer/styles/index.css';${themeCss}`);
  return { scripts: [links, screens], style };
}

/** What loads after the first paint. The script carries its own styles. */
async function buildLater() {
  const style = await bundleStyle(`@import './viewer/later/styles/index.css';`);
  const script = await bundleScript({
    entryPoints: ['viewer/later/index.ts'],
    globalName: 'giftLater',
    mangleProps: PAKO_PROPERTIES,
    plugins: [
      await borrow(/^preact|\/shell$/, 'viewer/shell.ts', 'giftShell'),
      replace(/\.css$/, `export default ${JSON.stringify(style)};`),
    ],
  });
  return { script, style };
}

async function buildViewer() {
  const [first, later] = [await buildFirst(), await buildLater()];
  await rm(FOLDER, { recursive: true, force: true });
  await mkdir(FOLDER, { recursive: true });
  await writeFile(join(FOLDER, 'index.html'), pageOf(first, later));
  await writeFile(join(FOLDER, fileNameOf(later.script)), later.script);
  await writeFonts(FOLDER);
}

void buildViewer();
