import { randomUUID } from 'node:crypto';
import { copyFileSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { describe, expect, test } from 'vitest';
import { runCommand } from '../command';
import { startProcess, UNAVAILABLE } from '../processes';
import { noisyPhoto } from '../noisyPhoto';
import { photoForm } from '../routeTable';
import { eventually, runSql, seedBill, startServer, tempDir } from '../support';
import { canMount, smallDisk } from './smallDisk';

const MEGABYTE = 2 ** 20;
// Stored, it takes about 1.3 MB.
const bytes = await noisyPhoto(1500);
const upload = (bill, id) => bill.call(bill.host, 'POST', '/photos', photoForm({ id, bytes }));
const claim = (bill) => bill.call(bill.host, 'PUT', `/items/a/claims/${bill.host.id}`, {});
const refusal = (text) => ({ code: 1, stderr: expect.stringContaining(text) });

async function startOnDisk(megabytes) {
  const disk = await smallDisk(megabytes);
  const server = await startProcess({ DATA_DIR: disk.folder }, undefined, disk.launcher);
  return { disk, server, bill: await seedBill(server) };
}

describe.runIf(canMount)('on a small disk', () => {
  test('photos are refused while claims and new bills still have room', async () => {
    const { server, bill } = await startOnDisk(20);
    const answers = [];
    while (answers.length < 8) answers.push(await upload(bill));
    const outcomes = new Set(answers.map(({ status, body }) => body.reason ?? status));
    expect([...outcomes]).toEqual([200, 'noRoomForPhotos']);
    expect((await claim(bill)).status).toBe(200);
    expect((await (await seedBill(server)).read()).status).toBe('open');
  });

  test('when it is full, the server restarts, and each kind of deletion makes room', async () => {
    const { disk, server, bill } = await startOnDisk(64);
    const leaver = await seedBill(server, { host: await server.signIn('Lev') });
    const kept = await seedBill(server);
    // More than the reserve starts with.
    for (let n = 0; n < 5; n += 1) await upload(bill);
    for (const each of [leaver, kept]) await upload(each, 'front');
    await server.stop('SIGTERM');
    disk.fill();
    await server.start();

    const details = { id: randomUUID(), title: 'Lunch', currency: 'USD' };
    const rename = () => kept.call(kept.host, 'PATCH', '', { title: randomUUID() });
    for (const deletion of [
      () => bill.call(bill.host, 'DELETE', ''),
      () => kept.call(kept.host, 'DELETE', '/photos/front'),
      () => server.call(leaver.host, 'DELETE', '/me'),
    ]) {
      disk.fill();
      await eventually(async () => expect(await rename()).toMatchObject(UNAVAILABLE));
      expect((await server.call(kept.host, 'POST', '/bills', details)).status).toBe(507);
      expect((await deletion()).status).toBeLessThan(300);
      expect((await rename()).status).toBe(200);
    }
    disk.fill();
    await server.restart();
    expect((await kept.read()).status).toBe('open');
  });

  test('when it is read-only, the server says so and does not start', async () => {
    const { disk, server } = await startOnDisk(16);
    await server.stop();
    disk.makeReadOnly();
    expect(await runCommand([], { DATA_DIR: disk.folder }, disk.launcher)).toMatchObject(
      refusal(`${disk.folder} is read-only`),
    );
  });
});

test('a second server on one folder is refused, and the first carries on', async () => {
  const server = await startProcess();
  const second = await runCommand([], { DATA_DIR: server.dataDir });
  expect(second).toMatchObject(refusal('Another server is already using'));
  expect((await claim(await seedBill(server))).status).toBe(200);
});

describe('what is deleted', () => {
  const filesHolding = ({ dataDir }, trace) =>
    readdirSync(dataDir).filter((name) => readFileSync(join(dataDir, name)).includes(trace));

  test('is in no file once the call is answered', async () => {
    const server = await startServer();
    const bill = await seedBill(server);
    await bill.join('Quintessa');
    await upload(bill, 'front');
    const url = `/api${bill.path}/photo`;
    const { rawPayload } = await server.app.inject({ url, headers: bill.host.headers });
    const leaver = await server.signIn('Zebediah');

    for (const [trace, deletion] of [
      [rawPayload.subarray(-40), () => bill.call(bill.host, 'DELETE', '/photos/front')],
      ['Quintessa', () => bill.call(bill.host, 'DELETE', '')],
      ['Zebediah', () => server.call(leaver, 'DELETE', '/me')],
    ]) {
      expect(filesHolding(server, trace)).not.toEqual([]);
      await deletion();
      expect(filesHolding(server, trace)).toEqual([]);
    }
  });

  test('while a backup reads goes when that ends', async () => {
    const server = await startServer();
    const bill = await seedBill(server);
    const backup = new Sqlite(join(server.dataDir, 'bills.sqlite'), { readonly: true });
    backup.exec('begin; select * from bills');
    expect((await bill.call(bill.host, 'DELETE', '')).status).toBe(200);
    expect(filesHolding(server, 'Birthday dinner')).not.toEqual([]);
    backup.close();
    await eventually(() => expect(filesHolding(server, 'Birthday dinner')).toEqual([]));
  });

  test('shrinks the file, also one from release 0.2.0', async () => {
    const dataDir = tempDir();
    const file = join(dataDir, 'bills.sqlite');
    copyFileSync(join(import.meta.dirname, 'releases/0.2.0.sqlite'), file);
    const server = await startServer({ DATA_DIR: dataDir });
    const bill = await seedBill(server);
    await upload(bill);
    await runSql(server, 'pragma wal_checkpoint');
    expect(statSync(file).size).toBeGreaterThan(MEGABYTE);
    await bill.call(bill.host, 'DELETE', '');
    expect(statSync(file).size).toBeLessThan(MEGABYTE / 2);
  });
});
