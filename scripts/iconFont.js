const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const subsetFont = require('subset-font');

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const glyphs = require(`${VENDOR}/glyphmaps/Ionicons.json`);

function quotedWordsIn(folder) {
  return readdirSync(folder, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap(
      (file) => readFileSync(join(folder, file), 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? [],
    );
}

/** Writes Ionicons with only the icons that the source names, filled and outlined. */
exports.writeIconFont = async (root, path) => {
  const names = ['app', 'components', 'hooks'].flatMap((folder) =>
    quotedWordsIn(join(root, folder)),
  );
  const used = names
    .flatMap((name) => [glyphs[name], glyphs[`${name}-outline`]])
    .filter(Number.isInteger);
  const whole = readFileSync(require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`));
  const subset = await subsetFont(whole, String.fromCodePoint(...new Set(used)), {
    targetFormat: 'truetype',
  });
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, subset);
};
