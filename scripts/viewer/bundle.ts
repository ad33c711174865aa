import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { build, type BuildOptions, type Plugin } from 'esbuild';
import { minify } from 'terser';
import { ZodMiniType } from 'zod/mini';
import * as fields from '../../types/fields';

/** Safari and Firefox learnt to allow a script's file by its hash in these versions. */
const BROWSERS = ['chrome92', 'safari15.6', 'firefox118'];

/** Serves `contents` in place of each import whose path matches. */
export const replace = (filter: RegExp, contents: string): Plugin => ({
  name: 'replace',
  setup(bundler) {
    const namespace = filter.source;
    bundler.onResolve({ filter }, () => ({ path: 'stand-in', namespace }));
    bundler.onLoad({ filter: /./, namespace }, () => ({ contents }));
  },
});

/** Takes the exports of a module from the global in which an earlier script left them. */
export async function borrow(filter: RegExp, file: string, global: string) {
  const { metafile } = await build({
    entryPoints: [file],
    format: 'esm',
    metafile: true,
    write: false,
  });
  const names = Object.values(metafile.outputs).flatMap(({ exports }) => exports);
  return replace(filter, `export const { ${names.join()} } = ${global};`);
}

/** The rules import limits from types/fields.ts, whose schemas would bring 8 KB of zod with them. */
const fieldsWithoutSchemas = replace(
  /\/types\/fields$/,
  Object.entries(fields)
    .filter(([, value]) => typeof value !== 'function' && !(value instanceof ZodMiniType))
    .map(([name, value]) => `export const ${name} = ${JSON.stringify(value)};`)
    .join('\n'),
);

/** The rules only define things, so a module that the viewer takes nothing from is left out whole. */
const pureRules: Plugin = {
  name: 'pure rules',
  setup(bundler) {
    bundler.onResolve({ filter: /^\./ }, ({ path, resolveDir }) => {
      const file = `${join(resolveDir, path)}.ts`;
      const isRule = file.startsWith(resolve('domain')) && existsSync(file);
      return isRule ? { path: file, sideEffects: false } : undefined;
    });
  },
};

const EAGER_CRC_TABLE = /var crcTable = makeTable\(\);([^]*?)= crcTable;/;

/** pako builds gzip's checksum table as it loads. Links are zlib, so it can wait to be asked for. */
const lazyCrcTable: Plugin = {
  name: 'lazy CRC table',
  setup(bundler) {
    bundler.onLoad({ filter: /pako\.mjs$/ }, ({ path }) => {
      const source = readFileSync(path, 'utf8');
      if (!EAGER_CRC_TABLE.test(source)) throw new Error('pako now builds its table another way');
      return {
        contents: source.replace(EAGER_CRC_TABLE, 'var crcTable;$1= (crcTable ??= makeTable());'),
      };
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
    // Which is how a schema, and zod with it, would slip into the page.
    logOverride: { 'import-is-undefined': 'error' },
  });
  return outputFiles.map((file) => file.text.trim()).join('');
}

export const bundleStyle = (contents: string) =>
  bundle({ stdin: { contents, loader: 'css', resolveDir: '.' } });

/** A second pass saves a kilobyte, gzipped, and drops the deflater that pako's tables keep alive. */
export async function bundleScript({ plugins = [], ...options }: BuildOptions): Promise<string> {
  const bundled = await bundle({
    ...options,
    plugins: [fieldsWithoutSchemas, lazyCrcTable, ...plugins, pureRules],
  });
  const { code = '' } = await minify(bundled, {
    ecma: 2020,
    compress: { passes: 3, pure_new: true },
    // One character past Latin-1 would have the browser hold and scan the page at two bytes each.
    format: { ascii_only: true },
  });
  return code;
}
