import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { transform } from 'esbuild';
import { test as base, expect } from './support/fixtures';
import { startServer } from './support/server';

const DIST = fileURLToPath(new URL('../dist', import.meta.url));
const DINNER = { items: [{ name: 'Steak', priceCents: 2000 }] };
const INSTALLS = { serviceWorkers: 'allow' } as const;

// The server runs from a copy of the build, which a test can turn into another release.
const test = base.extend<{ webDir: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
  webDir: async ({}, provide, info) => {
    const webDir = info.outputPath('dist');
    cpSync(DIST, webDir, { recursive: true, filter: (path) => !/(\.br|\.gz|scanner)$/.test(path) });
    await provide(webDir);
    rmSync(webDir, { recursive: true });
  },
  server: async ({ webDir }, provide) => {
    const server = await startServer({}, 'ignore', [], join(webDir, 'server/main.js'));
    await provide(server);
    await server.dispose();
  },
});

const textFiles = (folder: string): string[] =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.(js|html)$/.test(name))
    .map((name) => join(folder, name));

/** Makes the next release: the list has another title, and every script another name. */
function release(webDir: string): void {
  const rename = (text: string): string => text.replace(/-[\da-f]{4}([\da-f]{28}\.js)/g, '-0000$1');
  for (const path of textFiles(join(webDir, 'app'))) {
    const text = rename(readFileSync(path, 'utf8'))
      .replace(/title:(["'])Bills\1/, 'title:"Dinners"')
      .replace(/(index\.html",revision:")/, '$1next');
    rmSync(path);
    writeFileSync(rename(path), text);
  }
}

const installed = (page: Page): Promise<unknown> =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

test('the installed app opens without its server, and follows a release', async ({
  seedBill,
  openHost,
  server,
  webDir,
}) => {
  const bill = await seedBill(DINNER);
  const host = await openHost(undefined, INSTALLS);
  await installed(host);
  const devTools = await host.context().newCDPSession(host);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  // Playwright's contexts are private windows.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect((await host.goto(bill.url.replace(/\w+$/, 'unknown')))?.fromServiceWorker()).toBe(false);

  await server.stop();
  await devTools.send('Network.clearBrowserCache');
  await host.goto(server.url);
  await expect(host.getByRole('button', { name: /^Dinner, / })).toBeVisible();
  await expect(host.getByText('You’re offline')).toBeVisible();
  await host.getByRole('tab', { name: 'Settings' }).click();
  await host.getByLabel('Your name').fill('Maya R');

  release(webDir);
  const checked = host.waitForResponse(`${server.url}/`);
  await host.clock.install();
  await server.start();
  await checked;
  await host.getByRole('tab', { name: 'Bills' }).click();
  await host.clock.runFor(5000);
  await host.getByRole('tab', { name: 'Settings' }).click();
  await expect(host.getByLabel('Your name')).toHaveValue('Maya R');

  await host.reload();
  await expect(host.getByRole('tab', { name: 'Dinners' })).toBeVisible();
  await expect
    .poll(() =>
      host.evaluate(async () => {
        await (await navigator.serviceWorker.ready).update();
        const stored = await (await caches.open((await caches.keys())[0]!)).keys();
        const scripts = stored.filter(({ url }) => url.endsWith('.js'));
        return scripts.every(({ url }) => url.includes('-0000'));
      }),
    )
    .toBe(true);
  await server.stop();
  await devTools.send('Network.clearBrowserCache');
  await host.goto(`${server.url}/new`);
  await expect(heading(host, 'New bill')).toBeVisible();
  await host.getByRole('button', { name: 'Back' }).click();
  await expect(heading(host, 'Dinners')).toBeVisible();
});

test('an open app reloads into a release once it is back on the bill list', async ({
  seedBill,
  openHost,
  server,
  webDir,
}) => {
  const host = await openHost(await seedBill(DINNER), INSTALLS);
  await installed(host);
  release(webDir);
  await server.restart();
  const checked = host.waitForResponse(`${server.url}/`);
  await host.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await checked;
  await host.getByRole('button', { name: /^Maya, / }).click();
  await host.getByRole('button', { name: 'Back' }).last().click();
  await host.getByRole('button', { name: 'Bill options' }).waitFor();
  await host.getByRole('button', { name: 'Back' }).click();
  await expect(heading(host, 'Dinners')).toBeVisible();
});

test('screens that fail to arrive can be tried again, also after a release', async ({
  openHost,
  server,
  webDir,
}) => {
  const host = await openHost();
  await host.route('**/laterScreens-*', (route) => route.abort());
  await host.goto(`${server.url}/new`);
  await expect(heading(host, 'Couldn’t open this screen')).toBeVisible();
  release(webDir);
  await server.restart();
  await host.unroute('**/laterScreens-*');
  await host.getByRole('button', { name: 'Try again' }).click();
  await expect(heading(host, 'New bill')).toBeVisible();
});

test('first screens that fail to arrive can be tried again', async ({ openHost }) => {
  const host = await openHost();
  await host.route('**/Navigation-*', (route) => route.abort(), { times: 1 });
  await host.reload();
  await expect(heading(host, 'Couldn’t open this screen')).toBeVisible();
  await host.getByRole('button', { name: 'Try again' }).click();
  await expect(heading(host, 'Bills')).toBeVisible();
});

test('an odd browser language still gives amounts and dates', async ({ seedBill, openHost }) => {
  await seedBill(DINNER);
  const host = await openHost();
  await host.addInitScript(() =>
    Object.defineProperty(navigator, 'languages', { value: ['C', 'en_CA.UTF-8@posix'] }),
  );
  await host.reload();
  await expect(host.getByRole('button', { name: /^Dinner, .*US\$20\.00/ })).toBeVisible();
});

base('no script of the app uses what Safari 15.4 lacks', async () => {
  const TOO_NEW =
    /\(\?<[=!]|\.(toSorted|toReversed|toSpliced|isWellFormed)\(|\b(AbortSignal\.(any|timeout)|(Object|Map)\.groupBy|Promise\.withResolvers|Array\.fromAsync)\(/g;
  // Safari has had `\p{…}` since 11.1. esbuild counts only engines with the newest Unicode.
  const supported = { 'regexp-unicode-property-escapes': true };
  const scripts = textFiles(join(DIST, 'app')).filter((path) => /(_expo.*|sw)\.js$/.test(path));
  expect(scripts.length).toBeGreaterThan(2);
  for (const path of scripts) {
    const source = readFileSync(path, 'utf8');
    const found = [...source.matchAll(TOO_NEW)].map(({ index }) => source.substr(index - 40, 80));
    expect(found).toEqual([]);
    // esbuild rewrites the syntax that its target lacks, so the two must come out the same.
    const [old, current] = await Promise.all(
      ['safari15.4', 'esnext'].map((target) => transform(source, { target, supported })),
    );
    expect(old!.code === current!.code, path).toBe(true);
  }
});
