const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const APP_FILES = ['index.ts', '{app,components,context,hooks,lib,modules}/**/*.{ts,tsx}'];
const PURE_PACKAGES = ['./lib/vision', './lib/ocr', './lib/text', './lib/pdf', './lib/epub'];
const USER_INTERFACE = ['./app', './components', './hooks', './context'];

const IMPORT_ZONES = [
  { target: ['./index.ts', ...USER_INTERFACE, './lib', './modules'], from: './dev' },
  {
    target: [...USER_INTERFACE, './lib/features', './lib/database'],
    from: ['./lib/platform/device', './modules'],
  },
  { target: './lib', from: USER_INTERFACE },
  { target: ['./components', './hooks', './context'], from: './app' },
  { target: './hooks', from: './components' },
  { target: ['./lib/database', './lib/platform'], from: './lib/features' },
  { target: PURE_PACKAGES, from: ['./lib/features', './lib/database', './lib/platform', './lib/i18n'] },
];

const restrictGlobals = (names, message) => names.map((name) => ({ name, message }));
const NETWORK_GLOBALS = restrictGlobals(
  ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'],
  'Flatleaf makes no network calls.',
);
const HERMES_GLOBALS = restrictGlobals(['WebAssembly'], 'Hermes lacks it.');
const WORKLET_GLOBALS = restrictGlobals(['TextDecoder', 'structuredClone'], 'Worklet runtimes lack it.');

module.exports = defineConfig([
  { ignores: ['android', 'ios', 'dist', '**/.expo', '**/generated', 'test-results'] },
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-empty': 'error',
      // tsc reports these faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': ['error', { ignore: ['/generated/'] }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS, ...HERMES_GLOBALS],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', property: 'Segmenter' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'DisplayNames' },
        ].map((restriction) => ({ ...restriction, message: 'Hermes lacks it.' })),
      ],
    },
  },
  {
    files: ['lib/{vision,ocr}/**/*.ts'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-globals': ['error', ...NETWORK_GLOBALS, ...HERMES_GLOBALS, ...WORKLET_GLOBALS] },
  },
]);
