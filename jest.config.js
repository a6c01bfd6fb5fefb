// These packages publish ES modules or Flow, which Jest must transform.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'd3-[^/]+',
  'fast-check',
  'immer',
  'internmap',
  'pure-rand',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'victory[^/]*',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/(server|e2e|\\.cache)/'],
  testTimeout: 30_000,
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};
