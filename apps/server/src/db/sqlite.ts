import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, sql } from 'kysely';
import { migrate, refuseNewerDatabase } from './migrations';
import { sqliteDialect } from './sqliteDialect';
import type { Db, Tables } from './tables';

/** Waiting for another program's write lock stalls the whole process. */
const LOCK_PATIENCE_MS = 1000;

const VACUUM_AT_COMMIT = 1;

export const databaseFile = (dataDir: string): string => join(dataDir, 'bills.sqlite');

/** For the commands that work on the server's database, and must not make an empty one. */
export function existingDatabaseFile(dataDir: string): string {
  const file = databaseFile(dataDir);
  if (existsSync(file)) return file;
  throw new Error(`There is no database at ${file}. Set DATA_DIR as the server has it.`);
}

/** Looks through a connection that cannot write: any other folds the log into the file on close. */
async function inspect(file: string): Promise<void> {
  const database = new Sqlite(file, { readonly: true });
  try {
    await refuseNewerDatabase(new Kysely<Tables>({ dialect: sqliteDialect(database) }));
  } finally {
    database.close();
  }
}

/** A file from release 0.2.0 or earlier is rewritten once, at the first start that has the room. */
function makeShrinkable(database: Sqlite.Database): void {
  if (database.pragma('auto_vacuum', { simple: true }) === VACUUM_AT_COMMIT) return;
  try {
    database.exec('pragma auto_vacuum = FULL; vacuum');
  } catch (error) {
    if (!/^SQLITE_(FULL|BUSY)/.test((error as NodeJS.ErrnoException).code ?? '')) throw error;
  }
}

/** Folds the log, which still holds what was deleted, into the file. False if a reader is in the way. */
export function emptyLog(db: Db): Promise<boolean> {
  return db.connection().execute(async (connection) => {
    const pragma = (text: string) =>
      sql.raw<{ busy: number }>(`pragma ${text}`).execute(connection);
    await pragma('busy_timeout = 0');
    try {
      return (await pragma('wal_checkpoint(truncate)')).rows[0]!.busy === 0;
    } finally {
      await pragma(`busy_timeout = ${LOCK_PATIENCE_MS}`);
    }
  });
}

/** Opens the database in `dataDir`, creating and migrating it as needed. */
export async function openSqlite(dataDir: string): Promise<Db> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = databaseFile(dataDir);
  if (existsSync(file)) await inspect(file);
  // The folder may be one that others can read. SQLite gives its log the mode of this file.
  else writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  const database = new Sqlite(file, { timeout: LOCK_PATIENCE_MS });
  try {
    // Deleting shrinks the file. This must be said before a new one is first written.
    if (!database.pragma('page_count', { simple: true })) database.pragma('auto_vacuum = FULL');
    database.pragma('journal_mode = WAL');
    database.pragma('synchronous = FULL');
    // Without it, macOS calls a write done while it is still in the drive's cache.
    database.pragma('fullfsync = ON');
    database.pragma('foreign_keys = ON');
    database.pragma('secure_delete = ON');
    const db = new Kysely<Tables>({ dialect: sqliteDialect(database) });
    await migrate(db);
    makeShrinkable(database);
    return db;
  } catch (error) {
    database.close();
    throw error;
  }
}
