const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const jestPlugin = require('eslint-plugin-jest');
const importSortPlugin = require('eslint-plugin-simple-import-sort');

const PURE_DIRECTORIES = [
  'src/astronomy',
  'src/calculators',
  'src/helpers',
  'src/photography',
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const importZones = [
  {
    target: PURE_DIRECTORIES,
    from: [
      'src/actions',
      'src/components',
      'src/hooks',
      'src/screens',
      'src/services',
      'src/stores',
    ],
    message: 'Pure modules import no React code, store or service.',
  },
  {
    target: 'src/components',
    from: ['src/actions', 'src/screens', 'src/stores'],
    message: 'Components receive their data through props.',
  },
  {
    target: ['app', 'src/!(services)/**', 'src/*.tsx', 'watch/src'],
    from: 'src/services/device',
    message: 'Only entry points import device services.',
  },
  {
    target: ['app', 'index.ts', 'src', 'watch/index.ts', 'watch/src'],
    from: ['dev', 'test', 'watch/dev'],
    message: 'Production code imports nothing from dev/ or test/.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'android', 'build', 'coverage', 'ios']),
  expoConfig,
  prettierConfig,
  {
    plugins: { 'simple-import-sort': importSortPlugin },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript checks namespace members; this rule parses all dependencies.
      'import/namespace': 'off',
      'no-nested-ternary': 'error',
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(dat|json|png)$', '^browser-geo-tz$'] },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: PURE_DIRECTORIES.map((directory) => `${directory}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|zustand)($|[-/])' }] },
      ],
    },
  },
  {
    files: TEST_FILES,
    ignores: ['e2e/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }],
    },
  },
]);
