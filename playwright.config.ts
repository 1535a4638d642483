import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'chromium', testIgnore: 'engines/**' },
    { name: 'engines', testDir: 'e2e/engines' },
  ],
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { ...PHONE, launchOptions, actionTimeout: 20_000 },
});
