import { execFileSync } from 'node:child_process';
import { closeSync, openSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { startProcess, UNAVAILABLE } from '../processes';
import { eventually, listen, runSql, seedBill, startServer, tempDir } from '../support';

test.runIf(process.platform === 'linux')(
  'a full disk refuses writes, still serves reads, and recovers without a restart',
  async ({ onTestFinished }) => {
    // The log is on the same full disk.
    const logFile = join(tempDir(), 'log');
    const logs = openSync(logFile, 'a');
    onTestFinished(() => closeSync(logs));
    const server = await startProcess({ LOG_LEVEL: 'info' }, logs);
    const limitFiles = (bytes) =>
      execFileSync('prlimit', [`--pid=${server.pid()}`, `--fsize=${bytes}:`]);
    const bill = await seedBill(server);
    const before = await bill.read();
    const claim = () => bill.call(bill.host, 'PUT', `/items/a/claims/${bill.host.id}`, {});
    // The next read finds the bill uncached, and the session due to have its use recorded.
    await server.restart();
    const twoDaysAgo = new Date(Date.now() - 48 * 3600_000).toISOString();
    await runSql(server, `update sessions set used_at = '${twoDaysAgo}'`);

    limitFiles(0);
    expect(await bill.read()).toEqual(before);
    const { messages } = await listen(server, bill);
    for (let n = 0; n < 3; n += 1) expect(await claim()).toEqual(UNAVAILABLE);
    expect(await bill.read()).toEqual(before);
    expect(await server.health()).toBe(200);

    limitFiles('unlimited');
    const { body } = await claim();
    expect(body).toMatchObject({ version: before.version + 1, events: [{ type: 'claim.added' }] });
    await eventually(() => expect(messages.filter((m) => m.events.length > 0)).toEqual([body]));
    await eventually(() => expect(readFileSync(logFile, 'utf8')).toContain('/claims/'));
    await server.restart();
    expect((await bill.read()).claims).toHaveLength(1);
  },
);

test('another program’s write lock gives a 503 for as long as it is held', async () => {
  const server = await startServer();
  const bill = await seedBill(server);
  const rename = () => bill.call(bill.host, 'PATCH', '', { title: 'Renamed' });
  const other = new Sqlite(join(server.dataDir, 'bills.sqlite')).exec('begin immediate');
  expect(await rename()).toMatchObject({ ...UNAVAILABLE, headers: { 'retry-after': '2' } });
  other.close();
  expect((await rename()).status).toBe(200);
});

test('a newer release’s file keeps every byte, even with the log that a crash left', async () => {
  const server = await startProcess();
  await seedBill(server);
  await runSql(server, "insert into kysely_migration values ('999-later', '2099-01-01')");
  await server.stop('SIGKILL');
  const contents = () =>
    ['bills.sqlite', 'bills.sqlite-wal'].map((name) =>
      readFileSync(join(server.dataDir, name), 'base64'),
    );
  const before = contents();

  await expect(startServer({ DATA_DIR: server.dataDir })).rejects.toThrow('from a newer release');
  expect(contents()).toEqual(before);
});

test.skipIf(process.platform === 'win32')('only its owner can read the database', async () => {
  const server = await startServer();
  await seedBill(server);
  const modeOf = (name) => statSync(join(server.dataDir, name)).mode & 0o777;
  expect(new Set(readdirSync(server.dataDir).map(modeOf))).toEqual(new Set([0o600]));
});
