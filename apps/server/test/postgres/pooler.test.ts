import { spawn, spawnSync } from 'node:child_process';
import { chmodSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { query } from '../../../../e2e/support/postgres';
import { freePort } from '../../../../e2e/support/server';
import { openPostgres } from '../../src/db/postgres';
import { eventually, listen, newDatabaseUrl, seedBill, startServer, tempDir } from '../support';

// Debian keeps it off an ordinary user's PATH.
const env = { PATH: `${process.env.PATH}:/usr/sbin` };
const installed = spawnSync('pgbouncer', ['--version'], { env }).status === 0;

/** PgBouncer in session mode, with its defaults otherwise. Gives the address through it. */
async function throughPgBouncer(databaseUrl) {
  const url = new URL(databaseUrl);
  const port = await freePort();
  const folder = tempDir();
  chmodSync(folder, 0o755);
  const file = join(folder, 'pgbouncer.ini');
  const settings = [
    '[databases]',
    `* = host=${url.hostname} port=${url.port} user=${url.username}`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_type = any',
    'pool_mode = session',
  ];
  writeFileSync(file, settings.join('\n'));
  const asUser = process.getuid() === 0 ? ['--user=postgres'] : [];
  const pooler = spawn('pgbouncer', [...asUser, file], { env, stdio: 'ignore' });
  onTestFinished(() => void pooler.kill());
  url.port = String(port);
  await eventually(() => query(url.href, 'select 1'));
  return url.href;
}

test.runIf(installed || process.env.CI)('a server works through PgBouncer', async () => {
  const url = await throughPgBouncer(await newDatabaseUrl());
  const server = await startServer({ DATABASE_URL: url }, { heartbeatMs: 3600_000 });
  const bill = await seedBill(server);
  const { messages } = await listen(server, bill);
  const { body } = await bill.call(bill.host, 'PUT', `/items/a/claims/${bill.host.id}`, {});
  await eventually(() => expect(messages).toContainEqual(body));

  const db = await openPostgres(url);
  onTestFinished(() => db.destroy());
  const { rows } = await sql`show idle_in_transaction_session_timeout`.execute(db);
  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '3s' }]);
});
