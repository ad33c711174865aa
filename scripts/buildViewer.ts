import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build, type BuildOptions, type Plugin } from 'esbuild';
import { minify } from 'terser';
import { ZodMiniType } from 'zod/mini';
import * as fields from '../types/fields';
import { pageOf } from './viewer/page';
import { themeCss } from './viewer/themeCss';
import { writeFonts } from './viewer/writeFonts';

// Usage: npx tsx scripts/buildViewer.ts. Expo serves public/ and copies it into dist/.
const FOLDER = 'public/viewer';

/** Safari and Firefox got `<dialog>` in these versions. */
const BROWSERS = ['chrome91', 'safari15.4', 'firefox98'];

/** The rules import limits from types/fields.ts, whose schemas would bring 8 KB of zod with them. */
const fieldsWithoutSchemas: Plugin = {
  name: 'fields-without-schemas',
  setup(bundler) {
    const contents = Object.entries(fields)
      .filter(([, value]) => typeof value !== 'function' && !(value instanceof ZodMiniType))
      .map(([name, value]) => `export const ${name} = ${JSON.stringify(value)};`)
      .join('\n');
    bundler.onLoad({ filter: /types[\\/]fields\.ts$/ }, () => ({ contents }));
  },
};

const LINKS_GLOBAL = 'giftLinks';

const linksFromFirstScript: Plugin = {
  name: 'links-from-first-script',
  setup(bundler) {
    const contents = `module.exports = ${LINKS_GLOBAL};`;
    bundler.onLoad({ filter: /viewer[\\/]links\.ts$/ }, () => ({ contents }));
  },
};

async function bundle(options: BuildOptions): Promise<string> {
  const { outputFiles } = await build({
    ...options,
    bundle: true,
    minify: true,
    charset: 'utf8',
    target: BROWSERS,
    write: false,
    // Which is how a schema, and zod with it, would slip into the page.
    logOverride: { 'import-is-undefined': 'error' },
  });
  return outputFiles.map((file) => file.text.trim()).join('');
}

/** A second pass saves another kilobyte, gzipped. */
async function bundleScript(options: BuildOptions): Promise<string> {
  const { code = '' } = await minify(await bundle(options), {
    ecma: 2020,
    compress: { passes: 2 },
  });
  return code;
}

async function buildViewer() {
  const links = await bundleScript({
    entryPoints: ['viewer/links.ts'],
    globalName: LINKS_GLOBAL,
    // Only pako has properties in snake case.
    mangleProps: /^[a-z]+_[a-z_]+$/,
    plugins: [fieldsWithoutSchemas],
  });
  const screens = await bundleScript({
    entryPoints: ['viewer/main.tsx'],
    plugins: [fieldsWithoutSchemas, linksFromFirstScript],
  });
  const style = await bundle({
    stdin: {
      contents: `@import './viewer/styles/index.css';${themeCss}`,
      loader: 'css',
      resolveDir: '.',
    },
  });
  await mkdir(FOLDER, { recursive: true });
  await writeFile(join(FOLDER, 'index.html'), pageOf([links, screens], style));
  await writeFonts(FOLDER);
}

void buildViewer();
