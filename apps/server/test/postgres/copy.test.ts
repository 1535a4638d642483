import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { runCommand } from '../command';
import { startProcess } from '../processes';
import { setScene } from '../routeCalls';
import { newDatabaseUrl, runSql, seedBill, startServer, storedRows, tempDir } from '../support';

const RELEASE = join(import.meta.dirname, '../sqlite/releases/0.2.0');

const copy = (dataDir, databaseUrl) =>
  runCommand(['copy-to-postgres'], { DATA_DIR: dataDir, DATABASE_URL: databaseUrl });
const refusal = (text) => ({ code: 1, stderr: expect.stringContaining(text) });

/** Each table's rows as sorted text, since the drivers give large numbers differently. */
async function contentsOf(database) {
  const textOf = (row) => JSON.stringify(row, (_, v) => (typeof v === 'number' ? String(v) : v));
  return Object.fromEntries(
    Object.entries(await storedRows(database))
      .filter(([table]) => !table.startsWith('kysely_'))
      .map(([table, rows]) => [table, rows.map(textOf).sort()]),
  );
}

async function stoppedSqlite() {
  const server = await startServer({ DATABASE_URL: '' });
  const { bill, people } = await setScene(server, 'open');
  await bill.call(bill.host, 'DELETE', `/participants/${people.guest.id}`);
  const view = await bill.read();
  await server.app.close();
  return { dataDir: server.dataDir, bill, view };
}

test('every row of every table arrives, and the bill carries on', async () => {
  const { dataDir, bill, view } = await stoppedSqlite();
  // More than one batch.
  await runSql(
    { dataDir },
    `with n (i) as (select 1 union all select i + 1 from n where i < 1200)
     insert into spent_tokens (hash, expires_at) select i, '2999' from n`,
  );
  const databaseUrl = await newDatabaseUrl();
  expect(await copy(dataDir, databaseUrl)).toMatchObject({ code: 0, stderr: '' });
  expect(await contentsOf({ databaseUrl })).toEqual(await contentsOf({ dataDir }));

  const { call } = await startServer({ DATABASE_URL: databaseUrl });
  expect((await call(bill.host, 'GET', bill.path)).body).toEqual(view);
  const claim = await call(bill.host, 'PUT', `${bill.path}/items/a/claims/pat`, {});
  expect(claim.body.version).toBe(view.version + 1);
});

test('the database of release 0.2.0 arrives with its sessions and shares', async () => {
  const { recordedAt, callers, bills, answers } = JSON.parse(readFileSync(`${RELEASE}.json`));
  const [dataDir, databaseUrl] = [tempDir(), await newDatabaseUrl()];
  copyFileSync(`${RELEASE}.sqlite`, join(dataDir, 'bills.sqlite'));
  expect((await copy(dataDir, databaseUrl)).code).toBe(0);

  vi.useFakeTimers({ toFake: ['Date'], now: new Date(recordedAt) });
  onTestFinished(() => void vi.useRealTimers());
  const { call } = await startServer({ DATABASE_URL: databaseUrl });
  for (const path of Object.values(bills)) {
    const then = answers.find((answer) => answer.caller === 'host' && answer.path === path);
    const { body } = await call({ headers: callers.host }, 'GET', path);
    expect(body.shares).toMatchObject(then.body.shares);
  }
});

test('a copy that fails partway leaves nothing', async () => {
  const { dataDir } = await stoppedSqlite();
  await runSql({ dataDir }, "update claims set portions = 'many'");
  const databaseUrl = await newDatabaseUrl();
  expect(await copy(dataDir, databaseUrl)).toMatchObject(refusal('Nothing was copied'));
  expect(Object.values(await contentsOf({ databaseUrl })).flat()).toEqual([]);
});

test('a target with data, a running server and a missing setting are each refused', async () => {
  const [source, used] = await Promise.all([startProcess({ DATABASE_URL: '' }), startServer()]);
  await seedBill(used);
  const before = await contentsOf(used);
  expect(await copy(source.dataDir, used.databaseUrl)).toMatchObject(refusal('Stop it'));
  await source.stop();
  expect(await copy(source.dataDir, used.databaseUrl)).toMatchObject(refusal('not empty'));
  expect(await copy(source.dataDir, '')).toMatchObject(refusal('Set DATABASE_URL'));
  expect(await copy(tempDir(), used.databaseUrl)).toMatchObject(refusal('no database'));
  expect(await contentsOf(used)).toEqual(before);
});
