const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const DOM_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'location', 'DOMParser'];
const INTL_APIS_MISSING_ON_HERMES = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Locale',
  'Segmenter',
];
const HERMES_MESSAGE = 'Hermes does not implement this API on every platform.';

module.exports = defineConfig([
  globalIgnores(['**/generated/', '**/.expo/', 'build/', 'screenshots/', 'test-results/']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/default': 'error',
      'import/no-unresolved': ['error', { commonjs: true }],
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'react/jsx-no-leaked-render': ['error', { validStrategies: ['ternary'] }],
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test', './e2e', './bench', './scripts'] },
            { target: './src/components', from: './src/screens' },
            { target: './src/services', from: ['./src/screens', './src/components'] },
            {
              target: ['./src/App.js', './src/screens', './src/components'],
              from: './src/services/device',
            },
            { target: './src/services/!(device)/**', from: './src/services/device/**' },
            {
              target: './src/services/calculations',
              from: './src/services',
              except: ['./calculations'],
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: 'The app makes no network request.' })),
        ...DOM_GLOBALS.map((name) => ({ name, message: 'React Native has no DOM.' })),
        { name: '__DEV__', message: 'Development behavior belongs in dev/.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'formatToParts', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        ...INTL_APIS_MISSING_ON_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Browser behavior belongs in dev/.',
        },
        { selector: "Property[key.name='signDisplay']", message: HERMES_MESSAGE },
        {
          selector: "JSXAttribute[name.name='allowFontScaling']",
          message: 'Text must follow the system font scale.',
        },
      ],
    },
  },
  {
    files: ['src/services/**/*.js'],
    ignores: ['src/services/device/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
  },
  {
    files: [
      '*.js',
      'dev/*.config.js',
      'scripts/**',
      'bench/**',
      'e2e/**',
      'test/**',
      ...TEST_FILES,
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**/*.js', ...TEST_FILES],
    ...jestPlugin.configs['flat/recommended'],
  },
]);
