const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const subsetFont = require('subset-font');

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const glyphs = require(`${VENDOR}/glyphmaps/Ionicons.json`);

/** The only folders that are skipped, so that an icon named in a new one is never left out. */
const NOT_SOURCE = /^(?:\..*|node_modules|build|dist|public|android|ios|coverage|test-results)$/;

const quotedWordsIn = (folder, isRoot = true) =>
  readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
    const path = join(folder, entry.name);
    if (isRoot && NOT_SOURCE.test(entry.name)) return [];
    if (entry.isDirectory()) return quotedWordsIn(path, false);
    if (!/(?<!\.(?:test|spec))\.tsx?$/.test(entry.name)) return [];
    return readFileSync(path, 'utf8').match(/(?<=['"`])[a-z-]+(?=['"`])/g) ?? [];
  });

/** Writes Ionicons with only the icons that the source names, filled and outlined. */
exports.writeIconFont = async (root, path) => {
  const used = quotedWordsIn(root)
    .flatMap((name) => [glyphs[name], glyphs[`${name}-outline`]])
    .filter(Number.isInteger);
  const whole = readFileSync(require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`));
  const subset = await subsetFont(whole, String.fromCodePoint(...new Set(used)), {
    targetFormat: 'truetype',
  });
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, subset);
};
