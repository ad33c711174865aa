import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import { FONTS } from '../../viewer/fonts';

const range = (first: number, last: number) =>
  String.fromCharCode(...Array.from({ length: last - first + 1 }, (_, offset) => first + offset));

/** Latin-1 and typographic punctuation. Anything else is drawn in the system's font. */
const CHARACTERS = `${range(0x20, 0x7e)}${range(0xa0, 0xff)}–—‘’“”•…€−`;

const packageOf = (family: string) =>
  join('node_modules/@expo-google-fonts', family.toLowerCase().replace(' ', '-'));

/** Writes the viewer's fonts as WOFF2, with the licence that must travel with them. */
export async function writeFonts(folder: string) {
  const licences = new Set<string>();
  for (const { family, file } of FONTS) {
    const [, weightName = ''] = file.split('_');
    const whole = await readFile(join(packageOf(family), weightName, `${file}.ttf`));
    const subset = await subsetFont(whole, CHARACTERS, { targetFormat: 'woff2' });
    await writeFile(join(folder, `${file}.woff2`), subset);
    licences.add(await readFile(join(packageOf(family), 'LICENSE_FONT'), 'utf8'));
  }
  await writeFile(join(folder, 'FONT-LICENSES.txt'), [...licences].join('\n\n'));
}
