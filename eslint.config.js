const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const listSourceDirectories = (...names) => names.map((name) => `./src/${name}`);
const UI_DIRECTORIES = listSourceDirectories('screens', 'navigation', 'components', 'hooks');

const IMPORT_ZONES = [
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './test', './e2e', './benchmarks', './scripts'],
    message: 'Production code must ship without development tooling. Pass stand-ins to createApp.',
  },
  {
    target: './src/engine',
    from: './src',
    except: ['./engine'],
    message: 'The engine runs unchanged in Node and Hermes, so it imports nothing else from src/.',
  },
  {
    target: listSourceDirectories('config', 'scenario', 'reports', 'backup', 'database', 'services', 'utils'),
    from: [...UI_DIRECTORIES, './src/stores'],
    message: 'Rules and I/O stay testable without rendering, so they import neither UI nor stores.',
  },
  {
    target: './src/stores',
    from: UI_DIRECTORIES,
    message: 'Data flows from stores to screens, never back.',
  },
  {
    target: listSourceDirectories('components', 'hooks'),
    from: './src/screens',
    message: 'Shared parts must not depend on a screen.',
  },
  {
    target: UI_DIRECTORIES,
    from: './src/database',
    message: 'Screens hold no SQL. Call a store action.',
  },
];

const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'NumberFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'Segmenter' },
  { property: 'throwIfAborted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
].map((entry) => ({ ...entry, message: 'Missing or incomplete on Hermes; Jest and Chromium hide that.' }));

module.exports = defineConfig([
  { ignores: ['android', 'ios', 'dist', '**/.expo', 'benchmarks/build', 'test-results'] },
  expoConfig,
  { rules: { eqeqeq: 'error', 'import/no-named-as-default-member': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web']",
          message: 'src/ is written for phones. Browser code lives in dev/.',
        },
        {
          selector: "JSXAttribute[name.name='role'][value.value='slider']",
          message: 'iOS maps role="slider" to no trait. Use accessibilityRole="adjustable" alone.',
        },
        {
          selector:
            "CallExpression[callee.name=/^(memo|forwardRef)$/] CallExpression[callee.name='useEffectEvent']",
          message: 'The renderer never updates an effect event declared in a memo or forwardRef component.',
        },
      ],
    },
  },
  {
    files: ['src/engine/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['react*', 'expo*', '@expo/*'], message: 'The engine is pure TypeScript.' }] },
      ],
    },
  },
]);
