import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { launchOptions } from './support/chromium';
import { expect, test } from './support/fixtures';
import { printReceipt, startScan } from './support/scanning';

// Chromium's stand-in camera films this picture.
const SCENE = join(tmpdir(), `receipt-splitting-scene-${process.pid}.mjpeg`);
const ALLOWED = { permissions: ['camera'] };

test.use({
  launchOptions: {
    ...launchOptions,
    args: [
      ...launchOptions.args,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${SCENE}`,
    ],
  },
});

test.beforeEach(async ({ newPhone }) => {
  const receipt = await printReceipt(await newPhone());
  await receipt.resize(1200, 1600, { fit: 'contain', background: 'white' }).jpeg().toFile(SCENE);
});
test.afterEach(() => rmSync(SCENE));

test('check 8: a denied camera is explained, and manual entry is offered', async ({ openHost }) => {
  const host = await openHost(undefined, { permissions: [] });
  await startScan(host);
  await expect(host.getByText('Camera access is off')).toBeVisible();
  await expect(host.getByText(/only to photograph a receipt/)).toBeVisible();
  await host.getByRole('button', { name: 'Enter manually' }).click();
  await expect(host.getByRole('heading', { name: 'Edit items' })).toBeVisible();
});

test('the shutter reads the camera’s full picture, and then lets the camera go', async ({
  openHost,
}) => {
  const host = await openHost(undefined, ALLOWED);
  await startScan(host);
  await expect(host.locator('video')).toHaveJSProperty('videoHeight', 1600);
  const stream = await host.locator('video').evaluateHandle((video) => video.srcObject);
  await host.getByRole('button', { name: 'Take photo' }).dblclick();
  await expect(host.getByText('$42.12').first()).toBeVisible({ timeout: 60_000 });
  expect(await stream.evaluate(({ active }) => active)).toBe(false);
});

test('a camera allowed for one visit is still there after a switch of tabs', async ({
  openHost,
}) => {
  const host = await openHost(undefined, ALLOWED);
  await startScan(host);
  await expect(host.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  const video = host.locator('video');
  await video.evaluate((element) => {
    navigator.permissions.query = async () => ({ state: 'prompt' });
    element.srcObject.getTracks()[0].stop();
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect.poll(() => video.evaluate((element) => element.srcObject.active)).toBe(true);
  await expect(host.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});
