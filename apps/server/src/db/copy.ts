import Sqlite from 'better-sqlite3';
import type { Kysely } from 'kysely';
import type { Settings } from '../settings';
import { holdDataFolder } from './dataFolder';
import { openUnhurried } from './postgres';
import { existingDatabaseFile, openSqlite } from './sqlite';

const MAX_BATCH = { rows: 500, bytes: 8 * 2 ** 20 };

type Row = Record<string, unknown>;
type AnyDb = Kysely<Record<string, Row>>;

/** Every table but the migrations' own, each after those that it refers to. */
function tablesInOrder(source: Sqlite.Database): string[] {
  const names = source
    .prepare<[], string>(
      `select name from sqlite_schema
       where type = 'table' and name not glob 'sqlite_*' and name not glob 'kysely_*'`,
    )
    .pluck();
  const parents = source
    .prepare<[string], string>('select "table" from pragma_foreign_key_list(?)')
    .pluck();
  const withParents = (name: string): string[] => [
    ...parents.all(name).flatMap((parent) => (parent === name ? [] : withParents(parent))),
    name,
  ];
  return [...new Set(names.all().flatMap(withParents))];
}

function* batchesOf(source: Sqlite.Database, table: string): Generator<Row[]> {
  let [batch, bytes]: [Row[], number] = [[], 0];
  for (const row of source.prepare<[], Row>(`select * from "${table}"`).iterate()) {
    for (const value of Object.values(row)) if (Buffer.isBuffer(value)) bytes += value.length;
    if (batch.push(row) < MAX_BATCH.rows && bytes < MAX_BATCH.bytes) continue;
    yield batch;
    [batch, bytes] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

async function copyRows(source: Sqlite.Database, target: AnyDb): Promise<number> {
  const tables = tablesInOrder(source);
  for (const table of tables) {
    if (await target.selectFrom(table).selectAll().limit(1).executeTakeFirst())
      throw new Error(`the database at DATABASE_URL is not empty: it has ${table}`);
  }
  let rows = 0;
  for (const table of tables) {
    for (const batch of batchesOf(source, table)) {
      await target.insertInto(table).values(batch).execute();
      rows += batch.length;
    }
  }
  return rows;
}

/** Copies all of the SQLite database into an empty PostgreSQL one, or none of it. Gives the row count. */
export async function copyToPostgres({ dataDir, databaseUrl }: Settings): Promise<number> {
  if (!databaseUrl) throw new Error('Set DATABASE_URL to an empty PostgreSQL database.');
  const file = existingDatabaseFile(dataDir);

  // A server that ran meanwhile would take writes that the copy lacks.
  const release = holdDataFolder(dataDir);
  // Both sides get this release's tables.
  await (await openSqlite(dataDir)).destroy();
  const target = (await openUnhurried(databaseUrl)) as unknown as AnyDb;
  const source = new Sqlite(file);
  try {
    return await target.transaction().execute((trx) => copyRows(source, trx));
  } catch (cause) {
    throw new Error(`Nothing was copied: ${(cause as Error).message}.`, { cause });
  } finally {
    source.close();
    await target.destroy();
    release();
  }
}
