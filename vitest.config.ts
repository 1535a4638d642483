import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps/server,apps/guest}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'apps/server/test/postgres/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
