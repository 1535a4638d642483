import { execSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { runCommand } from '../command';
import { seedFeast, startProcess } from '../processes';
import { runSql, seedBill, startServer, tempDir } from '../support';

const FILE = 'bills-backup.sqlite';
const MANUAL = readFileSync(new URL('../../../../docs/backup.md', import.meta.url), 'utf8');
const RESTORE_COMMANDS = /## Restoring.*?```sh\n(.*?)```/s.exec(MANUAL)[1];

const backUp = (dataDir, target, settings = {}) =>
  runCommand(['backup', target], { DATA_DIR: dataDir, ...settings });

test('a backup made in a rush of claims restores, as the manual says, to one moment', async () => {
  const server = await startProcess({ DATABASE_URL: '' });
  const { bill, claims, storedKeys } = await seedFeast(server, 40);
  const start = await bill.read();
  const acknowledged = [];
  async function claimNext() {
    const claim = claims.shift();
    expect((await claim.send(server)).status).toBe(200);
    acknowledged.push(claim.key);
  }
  for (let n = 0; n < 20; n += 1) await claimNext();

  const folder = tempDir();
  const before = [...acknowledged];
  let outcome;
  const backup = backUp(server.dataDir, join(folder, FILE)).then((result) => (outcome = result));
  async function sender() {
    while (!outcome && claims.length > 2) await claimNext();
  }
  await Promise.all([backup, sender(), sender(), sender(), sender()]);
  expect(outcome).toMatchObject({ code: 0, stdout: expect.stringContaining(FILE) });
  expect(readdirSync(folder)).toEqual([FILE]);
  expect(statSync(join(folder, FILE)).mode & 0o777).toBe(0o600);

  // A crash leaves later writes in the log, which must not find their way into the backup.
  await claimNext();
  const history = await storedKeys(server);
  await server.stop('SIGKILL');
  expect(statSync(join(server.dataDir, 'bills.sqlite-wal')).size).toBeGreaterThan(0);
  onTestFinished(() => rmSync(`${server.dataDir}.replaced`, { recursive: true, force: true }));
  execSync(`set -e\n${RESTORE_COMMANDS}`, {
    cwd: folder,
    env: { PATH: process.env.PATH, DATA_DIR: server.dataDir },
  });
  await server.start();

  const restored = await storedKeys(server);
  expect(restored).toEqual(history.slice(0, Math.min(restored.length, history.length - 1)));
  expect(restored).toEqual(expect.arrayContaining(before));
  // Each claim raised the version once, so a copy torn between tables would not add up.
  expect((await bill.read()).version).toBe(start.version + restored.length);
  expect(await runSql(server, 'pragma integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  await claimNext();
});

test('a stopped server’s database can be backed up, and only to a new file', async () => {
  const server = await startServer({ DATABASE_URL: '' });
  const bill = await seedBill(server);
  const expected = await bill.read();
  await server.app.close();

  const folder = tempDir();
  const target = join(folder, 'bills.sqlite');
  expect((await backUp(server.dataDir, target)).code).toBe(0);
  const bytes = readFileSync(target);
  expect(await backUp(server.dataDir, target)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('already exists'),
  });
  expect(readFileSync(target).equals(bytes)).toBe(true);

  const restored = await startServer({ DATA_DIR: folder, DATABASE_URL: '' });
  expect((await restored.call(bill.host, 'GET', bill.path)).body).toEqual(expected);
});

test.each([
  ['There is no database', { database: false }],
  ['pg_dump', { settings: { DATABASE_URL: 'postgres://localhost/bills' } }],
  ['There is no folder', { file: `missing/${FILE}` }],
  ['No backup was made: file is not a database', {}],
])(
  'a backup that fails with "%s" leaves nothing',
  async (message, { database = true, file = FILE, settings }) => {
    const [dataDir, folder] = [tempDir(), tempDir()];
    const source = join(dataDir, 'bills.sqlite');
    if (database) writeFileSync(source, 'not a database '.repeat(500));
    expect(await backUp(dataDir, join(folder, file), settings)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining(message),
    });
    expect(readdirSync(folder)).toEqual([]);
    expect(existsSync(source)).toBe(database);
  },
);
