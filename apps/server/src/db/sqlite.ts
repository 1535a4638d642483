import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely } from 'kysely';
import { migrate, refuseNewerDatabase } from './migrations';
import { sqliteDialect } from './sqliteDialect';
import type { Db, Tables } from './tables';

/** Waiting for another program's write lock stalls the whole process. */
const LOCK_PATIENCE_MS = 1000;

/** Looks through a connection that cannot write: any other folds the log into the file on close. */
async function inspect(file: string): Promise<void> {
  const database = new Sqlite(file, { readonly: true });
  try {
    await refuseNewerDatabase(new Kysely<Tables>({ dialect: sqliteDialect(database) }));
  } finally {
    database.close();
  }
}

/** Opens the database in `dataDir`, creating and migrating it as needed. */
export async function openSqlite(dataDir: string): Promise<Db> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = join(dataDir, 'bills.sqlite');
  if (existsSync(file)) await inspect(file);
  // The folder may be one that others can read. SQLite gives its log the mode of this file.
  else writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  const database = new Sqlite(file, { timeout: LOCK_PATIENCE_MS });
  try {
    database.pragma('journal_mode = WAL');
    database.pragma('synchronous = FULL');
    database.pragma('foreign_keys = ON');
    database.pragma('secure_delete = ON');
    const db = new Kysely<Tables>({ dialect: sqliteDialect(database) });
    await migrate(db);
    return db;
  } catch (error) {
    database.close();
    throw error;
  }
}
