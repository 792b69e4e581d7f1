const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test-support/**', 'e2e/**'];

/** Imports point one way: routes → features → components → lib → packages. */
const IMPORT_ZONES = [
  { target: './packages', from: './apps' },
  { target: './apps/kiosk', from: './apps/host' },
  { target: './apps/host', from: './apps/kiosk' },
  { target: './apps/host/{features,components,lib}/**', from: './apps/host/app/**' },
  { target: './apps/host/{components,lib}/**', from: './apps/host/features/**' },
  { target: './apps/host/lib', from: './apps/host/components' },
  { target: ['./apps', './packages'], from: ['./dev', './e2e', './benchmarks'] },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/*.generated.ts',
    'server',
    'test-results',
    'playwright-report',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    // Playwright requires a destructuring pattern as a fixture's first parameter.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
