import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { constants, crc32, deflateRawSync } from 'node:zlib';
import { LIMITS } from '@receipt-splitting/core';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { peakMegabytes, startProcess } from './processes';
import { photoForm } from './routeTable';
import { eventually, runSql, seedBill, startServer } from './support';

const MEGABYTE = 2 ** 20;
const picture = (width, height = 8) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

/** Photos are told apart by their width. */
async function openBill() {
  const server = await startServer();
  const bill = await seedBill(server);
  const call = (...parts) => bill.call(bill.host, ...parts);
  const send = (path, form) => call('POST', path, photoForm(form));
  async function read(path) {
    const url = `/api${bill.path}${path}`;
    const reply = await server.app.inject({ url, headers: bill.host.headers });
    return sharp(reply.rawPayload).metadata();
  }
  return {
    server,
    bill,
    call,
    send,
    read,
    add: async (id, width = 8, path = '/photos') =>
      send(path, { id, bytes: await picture(width).png().toBuffer() }),
    ids: async () => (await call('GET', '/photos')).body.photos.map(({ id }) => id),
  };
}

/** Sends all of an upload but its last bytes, over a real connection. */
async function beginUpload(server, bill, form) {
  const encoded = new Response(form);
  const bytes = Buffer.from(await encoded.arrayBuffer());
  const upload = request(`${server.url}/api${bill.path}/photos`, {
    method: 'POST',
    headers: {
      ...bill.host.headers,
      ...Object.fromEntries(encoded.headers),
      expect: '100-continue',
    },
  }).on('error', () => {});
  onTestFinished(() => void upload.destroy());
  const answer = new Promise((resolve) =>
    upload.on('response', async (reply) =>
      resolve({ status: reply.statusCode, body: await json(reply) }),
    ),
  );
  await once(upload, 'continue');
  upload.write(bytes.subarray(0, -10));
  return { answer, finish: () => upload.end(bytes.subarray(-10)), abort: () => upload.destroy() };
}

/** A black, interlaced, 16-bit RGBA PNG, made without holding its pixels. */
function interlacedPng(side) {
  function chunk(type, data) {
    const bytes = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
    bytes.writeUInt32BE(data.length);
    bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), bytes.length - 4);
    return bytes;
  }
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 16, 6, 0, 0, 1]);
  for (const offset of [0, 4]) header.writeUInt32BE(side, offset);
  // Each row of each of the seven passes starts with a filter byte. A pass is [first row, step].
  const passes = [
    [0, 8],
    [0, 8],
    [4, 8],
    [0, 4],
    [2, 4],
    [0, 2],
    [1, 2],
  ];
  const size = passes.reduce(
    (sum, [first, step]) => sum + Math.ceil((side - first) / step),
    side * side * 8,
  );
  const zeros = deflateRawSync(Buffer.alloc(MEGABYTE), { finishFlush: constants.Z_FULL_FLUSH });
  const adler = Buffer.from([0, 0, 0, 1]);
  adler.writeUInt16BE(size % 65521);
  const blocks = [
    ...Array(Math.floor(size / MEGABYTE)).fill(zeros),
    deflateRawSync(Buffer.alloc(size % MEGABYTE)),
    adler,
  ];
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', header),
    chunk('IDAT', Buffer.concat([Buffer.from([0x78, 1]), ...blocks])),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

test('photos keep their order through repeats and deletions', async () => {
  const { call, add, read, ids } = await openBill();
  expect(await ids()).toEqual([]);
  await Promise.all([add('z', 10), add('z', 10)]);
  await add('a', 20);
  const { id } = (await add(undefined, 30)).body;
  expect(await add('a', 99)).toMatchObject({ status: 200, body: { id: 'a' } });
  expect(await ids()).toEqual(['z', 'a', id]);

  for (let n = 0; n < 2; n += 1) expect((await call('DELETE', '/photos/z')).status).toBe(204);
  expect(await call('GET', '/photos/z')).toMatchObject({ status: 404, body: { code: 'no_photo' } });
  await add('z', 40);
  expect(await ids()).toEqual(['a', id, 'z']);
  expect([(await read('/photo')).width, (await read('/photos/z')).width]).toEqual([20, 40]);
});

test('/photo replaces the first photo and leaves the rest', async () => {
  const { call, add, read, ids } = await openBill();
  expect((await call('GET', '/photo')).body.code).toBe('no_photo');
  await add(undefined, 10, '/photo');
  await add('second', 20);
  await add(undefined, 30, '/photo');
  expect(await ids()).toEqual([expect.any(String), 'second']);
  expect((await read('/photo')).width).toBe(30);
});

test('a bill takes no more photos than its limit, even all at once', async () => {
  const { add, ids } = await openBill();
  const answers = await Promise.all(
    Array.from({ length: LIMITS.photos + 2 }, (_, n) => add(`p${n}`)),
  );
  const refusal = { status: 409, body: { reason: 'tooManyPhotos', values: { limit: 10 } } };
  expect(answers.filter(({ status }) => status !== 200)).toMatchObject([refusal, refusal]);
  expect((await add((await ids())[0])).status).toBe(200);
  expect(await ids()).toHaveLength(LIMITS.photos);
});

test('a photo is stored upright and without metadata', async () => {
  const { send, read } = await openBill();
  const bytes = await picture(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await send('/photos', { bytes });
  const { width, height, exif } = await read('/photo');
  expect([width, height, exif]).toEqual([20, 40, undefined]);
});

test('a WebP is taken too', async () => {
  const { send, read } = await openBill();
  await send('/photos', { bytes: await picture(12).webp().toBuffer() });
  expect(await read('/photo')).toMatchObject({ format: 'jpeg', width: 12 });
});

test('a 50-megapixel photo fits in the decoder’s memory', async () => {
  const { send, read } = await openBill();
  const bytes = await picture(8160, 6120).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  expect((await send('/photos', { bytes })).status).toBe(200);
  expect(await read('/photo')).toMatchObject({ width: 2250, height: 3000 });
});

test('a file that is no photo, or too large, is refused by name', async () => {
  const { call, send, add, ids } = await openBill();
  const cases = [
    [Buffer.from('hello'), 400],
    [Buffer.alloc(0), 400],
    [await picture(8).gif().toBuffer(), 400],
    [Buffer.alloc(16 * MEGABYTE), 413],
    [interlacedPng(7100), 413],
  ];
  for (const [bytes, status] of cases)
    expect(await send('/photos', { bytes })).toMatchObject({ status, body: { field: 'photo' } });
  expect((await call('POST', '/photos', {})).status).toBe(400);
  expect((await add('no spaces')).body.field).toBe('id');
  expect(await ids()).toEqual([]);
});

test('a photo that is on its way when the bill locks gets 423', async () => {
  const { server, bill, call, ids } = await openBill();
  const upload = await beginUpload(server, bill, photoForm());
  await bill.read();
  await call('PUT', '/status', { status: 'locked' });
  upload.finish();
  expect((await upload.answer).status).toBe(423);
  expect(await ids()).toEqual([]);
});

test('one account’s stalled uploads hold a bounded amount, and only while they last', async () => {
  const { server, bill, send } = await openBill();
  const bytes = Buffer.alloc(15 * MEGABYTE);
  const uploads = [];
  while (uploads.length < 3) uploads.push(await beginUpload(server, bill, photoForm({ bytes })));
  expect(await Promise.race(uploads.map(({ answer }) => answer))).toMatchObject({ status: 429 });
  const other = await seedBill(server, { host: await server.signIn('Zelda') });
  expect((await other.call(other.host, 'POST', '/photos', photoForm())).status).toBe(200);

  for (const { abort } of uploads) abort();
  await eventually(async () => expect((await send('/photos', { bytes })).status).toBe(400));
});

test('so do its stalled downloads', async () => {
  const { server, bill, send } = await openBill();
  // Too large for the system's buffers to take it off the server's hands.
  await send('/photos', {});
  await runSql(
    server,
    `update photos set jpeg = ${server.databaseUrl ? "repeat('x', 12000000)::bytea" : 'zeroblob(12000000)'}`,
  );
  async function download() {
    const { headers } = bill.host;
    const [reply] = await once(
      request(`${server.url}/api${bill.path}/photo`, { headers }).end(),
      'response',
    );
    onTestFinished(() => void reply.destroy());
    return reply;
  }
  const stalled = [await download(), await download(), await download()];
  expect(stalled.map(({ statusCode }) => statusCode)).toEqual([200, 200, 429]);
  stalled[0].destroy();
  await eventually(async () => expect((await download()).statusCode).toBe(200));
});

test.runIf(process.platform === 'linux')(
  'small files of huge images keep the server under 400 MB',
  async () => {
    const server = await startProcess();
    const bill = await seedBill(server);
    async function fourAtOnce(bytes) {
      const uploads = [];
      while (uploads.length < 4)
        uploads.push(await beginUpload(server, bill, photoForm({ bytes })));
      for (const { finish } of uploads) finish();
      return Promise.all(uploads.map(async ({ answer }) => (await answer).status));
    }
    expect(await fourAtOnce(interlacedPng(7071))).toEqual([413, 413, 413, 413]);
    // The one decoder at a time has the other 230 MB.
    expect(peakMegabytes(server)).toBeLessThan(170);
  },
);
