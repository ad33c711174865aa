const shippedAsEsm = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'react-redux',
  'immer',
  'ofx-js',
  '@exodus',
  'sonner-native',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['<rootDir>/testing/hermes.ts', '<rootDir>/testing/phone.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${shippedAsEsm.join('|')}))`],
  testTimeout: 60_000,
};
