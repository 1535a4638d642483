import { expect, inject, test } from 'vitest';
import { query } from '../../../../e2e/support/postgres';
import { seedBill, startServer } from '../support';

async function startOn(encoding) {
  const cluster = inject('clusterUrl');
  const options = `encoding '${encoding}' locale_provider libc locale 'C' template template0`;
  await query(cluster, `create database ${encoding} ${options}`);
  return startServer({ DATABASE_URL: new URL(encoding, cluster).href });
}

test('a database that cannot hold every name is refused at start', async () => {
  await expect(startOn('latin1')).rejects.toThrow('encoding is LATIN1');
});

test('a database with no encoding holds any name', async () => {
  const bill = await seedBill(await startOn('sql_ascii'));
  await bill.join('李明 🎂');
  expect((await bill.read()).participants.at(-1).displayName).toBe('李明 🎂');
});
