const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TOOLING_DIRECTORIES = ['./dev', './test', './e2e', './benchmarks'];
// Each layer may import only from the layers after it.
const APP_LAYERS = ['./src/app', './src/components', './src/hooks', './src/lib', './core'];

const importZones = [
  { target: ['./src', './core', './tv', './modules', './index.tsx'], from: TOOLING_DIRECTORIES },
  { target: ['./tv', './core'], from: ['./src', './modules'] },
  { target: ['./src', './core'], from: './tv' },
  ...APP_LAYERS.slice(1).map((target, index) => ({ target, from: APP_LAYERS.slice(0, index + 1) })),
];

module.exports = defineConfig([
  { ignores: ['build', '**/dist', 'server', 'android', 'ios', 'dev/.data', '**/generated'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-empty': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // tsc checks imported names already, and these rules parse every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // Playwright requires a destructuring pattern as the first parameter of every fixture.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
]);
