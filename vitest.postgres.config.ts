import { defineConfig } from 'vitest/config';
import { serverTests } from './vitest.config.ts';

/** The server's tests again, on a throwaway PostgreSQL, with those that need one. */
export default defineConfig({
  test: {
    ...serverTests,
    exclude: ['**/node_modules/**', 'apps/server/test/sqlite/**'],
    globalSetup: 'apps/server/test/postgres/setup.ts',
  },
});
