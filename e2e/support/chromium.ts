import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

function findChromium(): string {
  const found = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser'].map((name) => join(folder, name)))
    .find((path) => existsSync(path));
  if (!found) throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH');
  return found;
}

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  // Playwright cannot route what a service worker fetches. The tests of the worker allow it.
  serviceWorkers: 'block' as const,
};
