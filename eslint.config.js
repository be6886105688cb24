const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Directories of `src`. Each imports only from its own group and the groups below it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['database', 'services'],
  ['constants', 'i18n'],
  ['domain'],
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'functions/test/**'];

const BARREL_IMPORTS = ['lucide-react-native', 'date-fns', 'date-fns/locale'].map((name) => ({
  name,
  message: 'Import each icon, function or locale from its own path; the barrel adds 1 MB.',
  allowTypeImports: true,
}));

const TOOLING_IMPORTS = {
  regex: '^(@dev|@test)/|^(\\.\\./)+(dev|test)/',
  message: 'Production code must not import dev/ or test/.',
};

const SOURCE_PATTERNS = [
  TOOLING_IMPORTS,
  { regex: '^\\.\\./', message: 'Import other directories through the @/ alias.' },
  { group: ['@/services/device/*'], message: 'Only entry points import device services.' },
];

const PLATFORM_IMPORTS = {
  regex: '^(react|react-native.*|expo.*|@expo.*|@react-n.*)(/.*)?$',
  message: 'This layer also runs in Node; take platform services from the entry point.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: BARREL_IMPORTS, patterns: [...SOURCE_PATTERNS, ...patterns] },
      ],
    },
  };
}

function restrictLayer(directory, layerIndex) {
  // Screens reach their own directory with ./, so any @/screens import crosses features.
  const upperLayers = LAYERS.slice(0, directory === 'screens' ? layerIndex + 1 : layerIndex).flat();
  const patterns = upperLayers.map((upperLayer) => ({
    regex: `^@/${upperLayer}(/|$)`,
    message: `src/${directory} must not import @/${upperLayer}.`,
  }));
  const runsInNode = ['stores', 'database', 'i18n', 'domain'].includes(directory);
  return restrictImports(
    [`src/${directory}/**`],
    runsInNode ? [...patterns, PLATFORM_IMPORTS] : patterns,
  );
}

const MISSING_IN_HERMES = 'Hermes does not implement this.';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'functions/lib/', 'test-results/', 'screenshots/'] },
  expoConfig,
  {
    rules: {
      // TypeScript checks these, and the plugin's versions parse every dependency.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  restrictImports(['src/**'], []),
  ...LAYERS.flatMap((group, index) => group.map((directory) => restrictLayer(directory, index))),
  {
    files: ['functions/src/**', 'packages/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS] }] },
  },
  {
    files: ['src/**', 'packages/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'crypto', 'window', 'document', 'Buffer'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_IN_HERMES },
        { property: 'formatToParts', message: MISSING_IN_HERMES },
        { object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES },
        { object: 'Map', property: 'groupBy', message: MISSING_IN_HERMES },
        ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: MISSING_IN_HERMES,
        })),
      ],
    },
  },
]);
