const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Each layer may import the ones after it, never the ones before. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'pdf', 'rules'];
const SHIPPED = ['index.js', 'App.js', 'src/**/*.js'];

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  })),
  {
    target: './src/services',
    from: LAYERS.slice(0, -1).map((layer) => `./src/${layer}`),
    message: 'A service knows only the rules and the theme.',
  },
  {
    target: ['./App.js', './src/*.js', './src/!(services)/**'],
    from: './src/services',
    message: 'Services are handed in by the entry file.',
  },
  {
    target: ['./index.js', './App.js', './src'],
    from: ['./dev', './test'],
    message: 'Shipped code imports nothing from dev/ or test/.',
  },
];

const bannedPaths = [
  {
    name: 'react-native',
    importNames: ['Alert', 'Modal'],
    message: "Native dialogs draw above the lock screen. Use the app's own sheets.",
  },
  { name: 'date-fns', message: "Import one function: 'date-fns/format'." },
  { name: '@expo/vector-icons', message: "Import one set: '@expo/vector-icons/Ionicons'." },
];

const deviceModules = {
  regex: '^(expo-(?!(image|status-bar|font)$)|@react-native-community/datetimepicker)',
  message: 'Only src/services talks to the device.',
};

const frameworks = {
  regex: '^(react|@react-|redux|@reduxjs/|immer|expo|@expo/|@hookform/)',
  message: 'Rules are plain functions, with no React, Redux or Expo.',
};

const banImports = (...patterns) => ({
  'no-restricted-imports': ['error', { paths: bannedPaths, patterns }],
});

// Jest and Chromium have all of these, so only a phone would show the mistake.
const message = "Hermes, the phone's JavaScript engine, lacks this.";
const missingIntl = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
const missingProperties = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...missingIntl.map((property) => ({ object: 'Intl', property })),
];
const missingGlobals = ['crypto', 'document', 'localStorage', 'indexedDB', 'WebAssembly'];

const emptyCatch = [
  'CatchClause > BlockStatement[body.length=0]',
  "CallExpression[callee.property.name='catch'] > :function > BlockStatement[body.length=0]",
].map((selector) => ({ selector, message: 'Handle the error, or let it through.' }));

const COLOUR = '/(^|[\\s:(,"])#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})\\b|\\b(rgb|hsl)a?\\(/i';
const colourLiterals = [
  `Literal[value=${COLOUR}]`,
  `TemplateElement[value.raw=${COLOUR}]`,
  'Property[key.name=/^color$|Color$/] > Literal[value=/^[a-z]+$/]',
  'JSXAttribute[name.name=/^(color|fill|stroke)$|Color$/] > Literal[value!="none"]',
].map((selector) => ({ selector, message: 'Colours live in src/theme.js.' }));

const readOnly = (names) => Object.fromEntries(names.split(' ').map((name) => [name, 'readonly']));

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expo,
  {
    rules: {
      ...banImports(),
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-restricted-syntax': ['error', ...emptyCatch],
      'prefer-const': 'error',
    },
  },
  {
    files: [...SHIPPED, 'dev/**/*.js'],
    ignores: ['src/theme.js'],
    rules: { 'no-restricted-syntax': ['error', ...emptyCatch, ...colourLiterals] },
  },
  {
    files: SHIPPED,
    rules: {
      'no-restricted-globals': ['error', ...missingGlobals.map((name) => ({ name, message }))],
      'no-restricted-properties': ['error', ...missingProperties.map((it) => ({ ...it, message }))],
    },
  },
  { files: SHIPPED, ignores: ['src/services/**'], rules: banImports(deviceModules) },
  { files: ['src/rules/**/*.js'], rules: banImports(frameworks) },
  {
    files: ['**/*.config.js', '{plugins,test}/**/*.js', 'dev/{server,scripts}/**/*.js'],
    languageOptions: { globals: readOnly('__dirname __filename Buffer') },
  },
  {
    files: ['test/**/*.js'],
    languageOptions: {
      globals: readOnly('jest describe test it expect beforeAll beforeEach afterAll afterEach'),
    },
  },
]);
