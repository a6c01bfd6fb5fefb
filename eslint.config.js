const reactNativeConfig = require('@react-native/eslint-config/flat');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const { importX } = require('eslint-plugin-import-x');

// A directory imports only the directories that follow it in this list.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'primitives',
  'theme',
  'store',
  'services',
  'platform',
  'model',
  'formatters',
  'api',
];
const TOOLING_DIRECTORIES = ['dev', 'e2e', 'benchmarks', 'test', 'server'];
const SHIPPED_FILES = [
  'index.js',
  'App.tsx',
  ...LAYERS.map(layer => `${layer}/**/*.{ts,tsx}`),
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const layerZones = LAYERS.map((layer, layerIndex) => ({
  target: `./${layer}`,
  from: [...LAYERS.slice(0, layerIndex), ...TOOLING_DIRECTORIES].map(
    directory => `./${directory}`,
  ),
}));
const entryPointZone = {
  target: ['./index.js', './App.tsx'],
  from: TOOLING_DIRECTORIES.map(directory => `./${directory}`),
};

// Node and Chromium have these built-ins, so no test would notice that Hermes lacks them.
const PROPERTIES_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'toSpliced' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'AbortSignal', property: 'timeout' },
].map(entry => ({ ...entry, message: 'Hermes does not implement it.' }));
const GLOBALS_MISSING_FROM_HERMES = ['Buffer', 'crypto', 'structuredClone'].map(
  name => ({ name, message: 'Hermes does not implement it.' }),
);

// A browser renders a string anywhere, but a phone only inside a Text.
const SPACE_OUTSIDE_TEXT = {
  selector:
    "JSXElement[openingElement.name.name!=/Text/] > JSXExpressionContainer > Literal[value=' ']",
  message: 'A space must be inside a Text.',
};

module.exports = [
  {
    ignores: [
      '.cache/',
      'android/',
      'coverage/',
      'ios/',
      'server/',
      'test-results/',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'e2e/**', 'api/generated.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { zones: [...layerZones, entryPointZone] },
      ],
      'no-restricted-syntax': ['error', SPACE_OUTSIDE_TEXT],
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_FROM_HERMES],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_FROM_HERMES],
    },
  },
];
