import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Builder, type WebDriver, type WebElement } from 'selenium-webdriver';
import { PHONE } from './chromium';
import { test as base, expect } from './fixtures';
import { freePort } from './server';

export type Engine = 'WebKit' | 'Firefox';

/** A phone-sized window in a browser that Playwright cannot drive. Its calls wait for the page. */
export interface EnginePage {
  driver: WebDriver;
  /** The last control in view with this label, or else whose text starts with it. */
  control(name: string): Promise<WebElement>;
  tap(name: string): Promise<void>;
  type(name: string, ...keys: string[]): Promise<void>;
  expectText(text: string): Promise<void>;
  screenshot(path: string): Promise<void>;
}

type Launch = (command: string, args: string[], options?: SpawnOptions) => ChildProcess;

/** MiniBrowser's toolbar would hold its window wider than a phone. */
const NARROW_TOOLBAR = '* { min-width: 0; padding: 0; margin: 0; border: 0; font-size: 1px }';

/** Firefox would otherwise call home. */
const FIREFOX_PREFERENCES = { 'network.dns.disabled': true };

function findMiniBrowser(): string {
  const found = readdirSync('/usr/lib')
    .flatMap((folder) =>
      ['4.1', '4.0'].map((api) => `/usr/lib/${folder}/webkit2gtk-${api}/MiniBrowser`),
    )
    .find((path) => existsSync(path));
  if (!found) throw new Error('Install webkit2gtk-driver and xvfb');
  return found;
}

async function openSession(port: number, capabilities: object): Promise<WebDriver> {
  const url = `http://127.0.0.1:${port}`;
  await expect
    .poll(() =>
      fetch(`${url}/status`).then(
        ({ ok }) => ok,
        () => false,
      ),
    )
    .toBe(true);
  return new Builder().usingServer(url).withCapabilities(capabilities).build();
}

async function startWebKit(launch: Launch, home: string): Promise<WebDriver> {
  mkdirSync(join(home, '.config/gtk-3.0'), { recursive: true });
  writeFileSync(join(home, '.config/gtk-3.0/gtk.css'), NARROW_TOOLBAR);
  const screen = launch(
    'Xvfb',
    ['-displayfd', '1', '-nolisten', 'tcp', '-screen', '0', '800x1000x24'],
    {
      stdio: ['ignore', 'pipe', 'ignore'],
    },
  );
  const [display] = await once(screen.stdout!, 'data');
  const port = await freePort();
  launch('WebKitWebDriver', [`--port=${port}`], {
    env: {
      PATH: process.env.PATH,
      HOME: home,
      DISPLAY: `:${String(display).trim()}`,
      LANG: 'en_US.UTF-8',
    },
  });
  const driver = await openSession(port, {
    browserName: 'MiniBrowser',
    'webkitgtk:browserOptions': { binary: findMiniBrowser(), args: ['--automation'] },
  });
  await driver.manage().window().setRect(PHONE.viewport);
  return driver;
}

async function startFirefox(launch: Launch, home: string): Promise<WebDriver> {
  const [port, socketPort] = [await freePort(), await freePort()];
  launch('geckodriver', [`--port=${port}`, `--websocket-port=${socketPort}`], {
    env: { PATH: process.env.PATH, HOME: home },
  });
  const driver = await openSession(port, {
    browserName: 'firefox',
    webSocketUrl: true,
    'moz:firefoxOptions': { args: ['-headless'], prefs: FIREFOX_PREFERENCES },
  });
  const params = { context: await driver.getWindowHandle(), viewport: PHONE.viewport };
  await (await driver.getBidi()).send({ method: 'browsingContext.setViewport', params });
  return driver;
}

const FIND_CONTROL = `
  const [name] = arguments;
  const controls = [...document.querySelectorAll('a, button, input, textarea, [role][tabindex]')]
    .filter((control) => control.offsetWidth && !control.closest('[inert], [aria-hidden=true]'))
    .reverse();
  const labelOf = (control) => control.getAttribute('aria-label') ?? control.labels?.[0]?.innerText;
  return controls.find((control) => labelOf(control) === name) ??
    controls.find((control) => control.innerText.trim().startsWith(name));`;

/** Longer than either front end takes a second tap in the same place for a slip. */
const BETWEEN_TAPS_MS = 550;

function pageOf(driver: WebDriver): EnginePage {
  const control = (name: string): Promise<WebElement> =>
    driver.wait(() => driver.executeScript<WebElement>(FIND_CONTROL, name), 20_000, `No "${name}"`);
  return {
    driver,
    control,
    async tap(name) {
      await driver.sleep(BETWEEN_TAPS_MS);
      const target = await control(name);
      await driver.executeScript('arguments[0].scrollIntoView({ block: "center" })', target);
      await target.click();
    },
    type: async (name, ...keys) => (await control(name)).sendKeys(...keys),
    expectText: (text) =>
      expect.poll(() => driver.executeScript('return document.body.innerText')).toContain(text),
    screenshot: async (path) => writeFileSync(path, await driver.takeScreenshot(), 'base64'),
  };
}

export const test = base.extend<{ openEngine(engine: Engine): Promise<EnginePage> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
  openEngine: async ({}, provide) => {
    const home = mkdtempSync(join(tmpdir(), 'receipt-splitting-browser-'));
    const children: ChildProcess[] = [];
    const drivers: WebDriver[] = [];
    const launch: Launch = (command, args, options) => {
      const child = spawn(command, args, { stdio: 'ignore', ...options });
      children.push(child);
      return child;
    };
    await provide(async (engine) => {
      const driver = await (engine === 'WebKit' ? startWebKit : startFirefox)(launch, home);
      drivers.push(driver);
      return pageOf(driver);
    });
    await Promise.allSettled(drivers.map((driver) => driver.quit()));
    children.forEach((child) => child.kill());
    rmSync(home, { recursive: true, force: true, maxRetries: 5 });
  },
});

export { expect };
