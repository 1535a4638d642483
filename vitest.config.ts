import { defineConfig } from 'vitest/config';

const patience = { testTimeout: 60_000, hookTimeout: 60_000 };

/** Each test starts its own server, so files can share modules, which take seconds to load. */
export const serverTests = { ...patience, include: ['apps/server/**/*.test.ts'], isolate: false };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...serverTests,
          name: 'server',
          exclude: ['**/node_modules/**', 'apps/server/test/postgres/**'],
        },
      },
      { test: { ...patience, name: 'shared', include: ['{packages,apps/guest}/**/*.test.ts'] } },
    ],
  },
});
