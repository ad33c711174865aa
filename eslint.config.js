const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

// Each layer may import only the layers after it.
const layers = ['app', 'components', 'hooks', 'store', 'services', 'domain', 'types'];
const tests = ['**/*.test.*', 'e2e/**', 'testing/**'];

const folders = (names) => ({
  regex: `^(@/|(\\.\\./)+)(${names.join('|')})(/|$)`,
  message: `Imports run one way: ${layers.join(' → ')}.`,
});
const frameworks = {
  regex: '^(react|expo|@expo|@react|@redux)',
  message: 'This code also runs in the viewer and under Node.',
};
const alias = { regex: '^@/', message: 'Use a relative path, so that plain Node can load this.' };
const wholeZod = { regex: '^zod', message: 'A release bundles only what types/zod.ts exports.' };
const restrict = (files, patterns) => ({
  files,
  ignores: [...tests, 'types/zod.ts'],
  rules: { 'no-restricted-imports': ['error', { patterns: [...patterns, wholeZod] }] },
});

module.exports = defineConfig([
  { ignores: ['dist', 'build', 'public', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: tests, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Playwright fixtures call `use` and must destructure their first argument.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrict(['app/**'], []),
  ...layers.slice(1).map((layer, index) => {
    const isPure = layer === 'domain' || layer === 'types';
    const above = folders([...layers.slice(0, index + 1), 'viewer']);
    return restrict([`${layer}/**`], isPure ? [above, frameworks, alias] : [above]);
  }),
  restrict(['viewer/**'], [folders([...layers.slice(0, 5), 'locales(?!/guest/)']), frameworks]),
  {
    files: ['app/**', 'components/**', 'hooks/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'ImportSpecifier[imported.name=/^((Bounce|Flip|LightSpeed|Pinwheel|Roll|Rotate|Slide|Stretch|Zoom)(In|Out)|Keyboard(Toolbar|ChatScrollView)|Swipeable|DrawerLayout)/], JSXMemberExpression[object.name=/^(FAB|Animated)$/][property.name=/^(Group|FlatList|SectionList)$/]',
          message: 'metro.config.js leaves this out of the bundles.',
        },
      ],
    },
  },
  {
    files: ['domain/**', 'types/**'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"], MemberExpression[object.name="Math"][property.name="random"]',
          message: 'Rules take the time and randomness as arguments.',
        },
      ],
    },
  },
]);
