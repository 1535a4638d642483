import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { GroupCommit } from '../../src/db/groupCommit';
import { Outage } from '../../src/db/outage';
import { openSqlite } from '../../src/db/sqlite';
import { runSql, tempDir } from '../support';

async function open() {
  const dataDir = tempDir();
  const db = await openSqlite(dataDir);
  onTestFinished(() => db.destroy());
  const committed = async () =>
    (await runSql({ dataDir }, 'select hash from spent_tokens order by 1')).map(({ hash }) => hash);
  return { db, commits: new GroupCommit(db), committed };
}

const insert =
  (hash, expires_at = '') =>
  (trx) =>
    trx.insertInto('spent_tokens').values({ hash, expires_at }).execute();

test('writes that arrive together are committed together, before any is answered', async () => {
  const { commits, committed } = await open();
  const seen = await Promise.all(
    ['a', 'b'].map((key) => commits.run(key, insert(key)).then(committed)),
  );
  expect(seen).toEqual(Array(2).fill(['a', 'b']));
});

test('writes with one subject each see the last one committed', async () => {
  const { commits, committed } = await open();
  const seen = await Promise.all(
    ['a', 'b', 'c'].map((key) => commits.run('bill', (trx) => insert(key)(trx).then(committed))),
  );
  expect(seen).toEqual([[], ['a'], ['a', 'b']]);
});

test('a write that throws is undone alone', async () => {
  const { commits, committed } = await open();
  const outcomes = await Promise.allSettled([
    commits.run('a', insert('a')),
    commits.run('b', (trx) => insert('b')(trx).then(() => Promise.reject(new Error('Refused')))),
    commits.run('c', insert('c')),
  ]);
  expect(outcomes.map(({ reason }) => reason?.message)).toEqual([undefined, 'Refused', undefined]);
  expect(await committed()).toEqual(['a', 'c']);
});

test('a full database fails the whole group, and the next one works', async () => {
  const { db, commits, committed } = await open();
  await sql`pragma max_page_count = 1`.execute(db);
  const outcomes = await Promise.allSettled([
    commits.run('a', insert('a')),
    commits.run('b', insert('b', 'x'.repeat(100_000))),
    commits.run('c', insert('c')),
  ]);
  expect(outcomes.map(({ reason }) => reason)).toEqual(Array(3).fill(expect.any(Outage)));
  await commits.run('d', insert('d'));
  expect(await committed()).toEqual(['d']);
});
