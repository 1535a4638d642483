import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/*.spec.*', '**/test/**'];
const APPS = [
  ...['server', 'guest', 'mobile'].map((app) => `@receipt-splitting/${app}`),
  '**/apps/**',
];
const ABOVE_API = ['@/hooks/*', '@/components/*', '@/screens/*'];
const VALIDATION = ['zod', '@receipt-splitting/core/schemas'];

/** Imports point one way: apps → client → core → words. */
const forbidImports = (files, group) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
});

export default typescript.config(
  { ignores: ['**/dist/', '**/.expo/', 'test-results/', 'apps/mobile/{ios,android}/'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    // Metro finds assets, and Jest its mocks, through require().
    files: ['**/*.cjs', 'packages/theme/**', 'apps/mobile/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['apps/{mobile,guest}/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  forbidImports(['packages/words/src/**'], ['@receipt-splitting/*', '**/apps/**', 'node:*']),
  forbidImports(
    ['packages/core/src/**'],
    ['@receipt-splitting/*', '!@receipt-splitting/words', '**/apps/**', 'node:*'],
  ),
  forbidImports(
    ['packages/client/src/**'],
    [...APPS, ...VALIDATION, 'i18next', 'react', 'preact', 'node:*'],
  ),
  // In the app: screens → components → hooks → api → store.
  forbidImports(['apps/mobile/src/store/**'], ['@/api/*', ...ABOVE_API]),
  forbidImports(['apps/mobile/src/api/**'], ABOVE_API),
  forbidImports(['apps/guest/src/**'], [...APPS, ...VALIDATION]),
);
