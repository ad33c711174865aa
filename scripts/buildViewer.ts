import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build, type BuildOptions, type Plugin } from 'esbuild';
import { pageOf } from './viewer/page';
import { themeCss } from './viewer/themeCss';
import { writeFonts } from './viewer/writeFonts';

// Usage: npx tsx scripts/buildViewer.ts. Expo serves public/ and copies it into dist/.
const FOLDER = 'public/viewer';

/** The oldest browsers with `<dialog>`. */
const BROWSERS = ['chrome90', 'safari15.4', 'firefox98'];

/** Loading one of our modules does nothing, so one that is only passed through can be left out. */
const pureModules: Plugin = {
  name: 'pure-modules',
  setup(bundler) {
    bundler.onResolve({ filter: /^\./ }, async ({ path, kind, resolveDir, pluginData }) => {
      if (pluginData || kind !== 'import-statement') return undefined;
      const resolved = await bundler.resolve(path, { kind, resolveDir, pluginData: true });
      return { ...resolved, sideEffects: false };
    });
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
  });
  return outputFiles.map((file) => file.text.trim()).join('');
}

async function buildViewer() {
  const script = await bundle({
    entryPoints: ['viewer/main.tsx'],
    tsconfig: 'viewer/tsconfig.json',
    plugins: [pureModules],
  });
  const style = await bundle({
    stdin: {
      contents: `@import './viewer/styles/index.css';${themeCss}`,
      loader: 'css',
      resolveDir: '.',
    },
  });
  await mkdir(FOLDER, { recursive: true });
  await writeFile(join(FOLDER, 'index.html'), pageOf(script, style));
  await writeFonts(FOLDER);
}

void buildViewer();
