import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

function fontSizeWithIconIn(folder) {
  const root = mkdtempSync(join(tmpdir(), 'icons-'));
  mkdirSync(join(root, folder), { recursive: true });
  writeFileSync(join(root, 'index.ts'), `'add'`);
  writeFileSync(join(root, folder, 'icons.ts'), '`rocket`');
  const font = join(root, 'font.ttf');
  const script = `require('./scripts/iconFont').writeIconFont(...process.argv.slice(1))`;
  execFileSync(process.execPath, ['-e', script, root, font]);
  const { size } = statSync(font);
  rmSync(root, { recursive: true });
  return size;
}

test('an icon named in any folder of the source is in the font', () => {
  expect(fontSizeWithIconIn('brand/new')).toBeGreaterThan(fontSizeWithIconIn('node_modules'));
});
