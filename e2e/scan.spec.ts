import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { choosePhoto, printReceipt, startScan } from './support/scanning';

const SLOW = { timeout: 60_000 };

/** Waits for the rows, shares the bill, and gives it and its photo's size as they were stored. */
async function shareScanned(host) {
  const upload = await host.waitForResponse(
    (response) => response.request().method() === 'POST' && /\/photos?$/.test(response.url()),
    SLOW,
  );
  const headers = { authorization: await upload.request().headerValue('authorization') };
  await host.getByRole('button', { name: 'Save & share' }).click();
  await host.waitForURL(/\/share$/);
  const address = upload.url().replace(/\/photos?$/, '');
  const bill = await (await fetch(address)).json();
  const photo = await (await fetch(`${address}/photo`, { headers })).arrayBuffer();
  expect(bill).toMatchObject({ status: 'open', taxCents: 312, receiptTotalCents: 4212 });
  expect(bill.items.map((item) => [item.quantity, item.priceCents])).toEqual([
    [2, 1700],
    [1, 1150],
    [3, 1050],
  ]);
  return sharp(photo).metadata();
}

test('a receipt becomes an open bill, from under 8 MB of this server’s files, fetched while aiming', async ({
  openHost,
  newPhone,
  server,
}) => {
  const receipt = await printReceipt(await newPhone());
  const host = await openHost();
  const requested = new Set();
  host.context().on('request', (request) => requested.add(request.url()));
  const fetchedEarly = host.context().waitForEvent('request', {
    predicate: (request) => /\/scanner\/lines\./.test(request.url()),
    ...SLOW,
  });
  await startScan(host);
  await fetchedEarly;

  const blank = { width: 300, height: 300, channels: 3, background: 'white' } as const;
  await choosePhoto(host, await sharp({ create: blank }).jpeg().toBuffer());
  await expect(host.getByText("Couldn't read receipt")).toBeVisible(SLOW);
  await choosePhoto(host, await receipt.toBuffer(), 'image/png');
  await shareScanned(host);

  const addresses = [...requested].filter((address) => address.startsWith('http'));
  expect(addresses.filter((address) => !address.startsWith(server.url))).toEqual([]);
  const files = addresses.filter((address) => address.includes('/scanner/'));
  expect(files).toHaveLength(7);
  // Browsers ask for Brotli only over HTTPS, so a home network gets the larger gzip.
  let bytes = 0;
  for (const file of files) {
    const { headers } = await fetch(file, { headers: { 'accept-encoding': 'gzip' } });
    bytes += Number(headers.get('content-length') ?? NaN);
    expect(headers.get('cache-control').includes('immutable')).toBe(!file.includes('/worker-'));
  }
  expect(bytes).toBeLessThan(8_000_000);
});

for (const turn of [90, 180, 270]) {
  test(`a photo turned by ${turn}° is read, and stored upright`, async ({ openHost, newPhone }) => {
    const receipt = await printReceipt(await newPhone());
    const host = await openHost();
    await startScan(host);
    await choosePhoto(host, await receipt.rotate(turn).jpeg().toBuffer());
    expect(await shareScanned(host)).toMatchObject({ width: 560, height: 520 });
  });
}

test('a 24-megapixel photo is read without a canvas of its size', async ({
  openHost,
  newPhone,
}) => {
  const receipt = await printReceipt(await newPhone());
  const host = await openHost();
  // As Safari does, past 4096 × 4096 pixels.
  await host.evaluate(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (...args) {
      return this.width * this.height > 4096 ** 2 ? null : getContext.apply(this, args);
    };
  });
  await startScan(host);
  const huge = receipt.resize(4284, 5712, { fit: 'contain', background: 'white' });
  await choosePhoto(host, await huge.jpeg().toBuffer());
  const { width, height } = await shareScanned(host);
  expect(width / height).toBeCloseTo(0.75);
});

test('a scanner that failed to load is tried again, and a reading can be cancelled', async ({
  openHost,
  newPhone,
}) => {
  const photo = await (await printReceipt(await newPhone())).jpeg().toBuffer();
  const host = await openHost();
  await host.context().route('**/recognition.*', (route) => route.abort());
  await startScan(host);
  await choosePhoto(host, photo);
  await expect(host.getByText('The scan didn’t finish')).toBeVisible(SLOW);

  const held = new Promise((resolve) => host.context().route('**/recognition.*', resolve));
  await host.getByRole('button', { name: 'Try again' }).click();
  await expect(host.getByText(/[1-9]\d% downloaded/)).toBeVisible(SLOW);
  await host.getByRole('button', { name: 'Cancel' }).click();
  await choosePhoto(host, photo);
  await (await held).continue();
  await shareScanned(host);
});

test('a file that cannot be decoded, and an unknown script, are each named', async ({
  openHost,
  newPhone,
}) => {
  const receipt = await printReceipt(await newPhone(), [
    ['Борщ с говядиной', '12.00'],
    ['Пельмени домашние', '9.50'],
    ['Пиво жигулёвское', '6.00'],
    ['Итого к оплате', '27.50'],
  ]);
  const host = await openHost();
  await startScan(host);
  await choosePhoto(host, await receipt.clone().tiff().toBuffer(), 'image/tiff');
  await expect(host.getByText(/Choose a JPEG, PNG or WebP/)).toBeVisible();
  await choosePhoto(host, await receipt.jpeg().toBuffer());
  await expect(host.getByText(/unknown script/)).toBeVisible(SLOW);
});

test('a browser that is too old says so, and offers typing', async ({ openHost }) => {
  const host = await openHost();
  await host.evaluate(() => delete window.OffscreenCanvas);
  await startScan(host);
  await expect(host.getByText(/needs Safari 16\.4/)).toBeVisible();
  expect(host.workers()).toEqual([]);
  await host.getByRole('button', { name: 'Enter manually' }).click();
  await expect(host.getByRole('heading', { name: 'Edit items' })).toBeVisible();
});
