const reactNativeConfig = require('@react-native/eslint-config/flat');
const { importX, createNodeResolver } = require('eslint-plugin-import-x');

/** Directories of mobile/src, from the top layer down. A layer imports only itself and those below it. */
const MOBILE_LAYERS = [
  ['app'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['tasks'],
  ['store'],
  ['widgets'],
  ['api', 'platform', 'config', 'theme', 'i18n'],
  ['domain'],
].map(layer => layer.map(directory => `./mobile/src/${directory}`));

const layerZones = MOBILE_LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: MOBILE_LAYERS.slice(0, index + 1).flat(),
}));

const workspaceZones = [
  {
    target: ['./mobile/src', './mobile/index.js', './backend/src', './market-data/src'],
    from: ['./dev', './test', './benchmarks', './scripts'],
  },
  { target: './market-data', from: ['./mobile', './backend'] },
  { target: './backend', from: './mobile' },
  { target: './mobile', from: './backend' },
];

const INDEX_IMPORTS = ['lucide-react-native', 'date-fns', 'date-fns/locale'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Import a subpath: Metro bundles every module behind this index.',
}));

const NATIVE_ONLY_IMPORTS = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-documents/picker',
  'react-native-haptic-feedback',
  'react-native-image-crop-picker',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-share',
  'react-native-view-shot',
  'react-native-webview',
].map(name => ({ name, message: 'Only platform/android/ imports native-only libraries.' }));

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = [
  { ignores: ['**/build/', '**/dist/', '**/generated/', 'test-results/', 'playwright-report/'] },
  // The preset's Flow block is dropped: the project has no Flow, and that plugin predates ESLint 9.
  ...reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: {
      'no-nested-ternary': 'error',
      'no-void': ['error', { allowAsStatement: true }],
      'no-restricted-imports': ['error', { paths: INDEX_IMPORTS }],
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': ['error', { zones: [...layerZones, ...workspaceZones] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['mobile/src/**'],
    ignores: ['mobile/src/platform/android/**', '**/*.json'],
    rules: {
      'no-restricted-imports': ['error', { paths: [...INDEX_IMPORTS, ...NATIVE_ONLY_IMPORTS] }],
    },
  },
  { files: ['test/**/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
];
