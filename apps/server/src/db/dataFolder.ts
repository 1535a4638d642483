import { accessSync, constants, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { statfs } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { Outage } from './outage';
import { Reserve } from './reserve';
import { databaseFile, emptyLog, openSqlite } from './sqlite';
import type { Storage } from './storage';
import type { Db } from './tables';

/** What stays free: so many bytes or, on a small disk, such a part of it. */
const KEPT_FREE = {
  photo: { bytes: 500 * 2 ** 20, part: 0.2 },
  bill: { bytes: 50 * 2 ** 20, part: 0.02 },
};
const RETRY_MS = 1000;

/** SQLite would open a file that it cannot write, and fail only at the first claim. */
function refuseReadOnly(dataDir: string): void {
  const file = databaseFile(dataDir);
  for (const path of [dataDir, file, `${file}-wal`, `${file}-shm`].filter(existsSync)) {
    try {
      accessSync(path, constants.W_OK);
    } catch (cause) {
      throw new Error(`Check DATA_DIR: ${path} is read-only for this user.`, { cause });
    }
  }
}

/**
 * Keeps other servers out of the folder, since they would not hear each other's claims. The lock is
 * the operating system's, so it ends with the process. Returns a function that ends it sooner.
 */
export function holdDataFolder(dataDir: string): () => void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  refuseReadOnly(dataDir);
  const file = join(dataDir, 'server.lock');
  // Closing any descriptor of a file drops this process's lock on it.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  const lock = new Sqlite(file, { timeout: RETRY_MS });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
    return () => void lock.close();
  } catch (cause) {
    lock.close();
    if ((cause as NodeJS.ErrnoException).code !== 'SQLITE_BUSY') throw cause;
    throw new Error(
      `Another server is already using ${dataDir}. Stop it, or set another DATA_DIR. Only PostgreSQL can serve several.`,
      { cause },
    );
  }
}

async function mostPhotoBytesOfABill(db: Db): Promise<number> {
  const largest = await db
    .selectFrom('photos')
    .select(sql<number>`sum(length(jpeg))`.as('bytes'))
    .groupBy('bill_id')
    .orderBy('bytes', 'desc')
    .limit(1)
    .executeTakeFirst();
  return largest?.bytes ?? 0;
}

/** Opens the SQLite database in `dataDir`, which works on a full disk too. */
export async function openDataFolder(dataDir: string): Promise<Storage> {
  const reserve = new Reserve(join(dataDir, 'room-for-deleting'));
  await reserve.release();
  const db = await openSqlite(dataDir);
  await reserve.fill(await mostPhotoBytesOfABill(db));
  const inTurn = pLimit(1);
  let retry: NodeJS.Timeout | undefined;

  /** A backup keeps the log for as long as it reads. */
  async function tidy(): Promise<void> {
    clearTimeout(retry);
    if (await emptyLog(db).catch(() => false)) await reserve.fill();
    else retry = setTimeout(() => void inTurn(tidy), RETRY_MS).unref();
  }

  async function erase<T>(transaction: () => Promise<T>): Promise<T> {
    try {
      const result = await transaction();
      await tidy();
      return result;
    } catch (error) {
      if (!(error instanceof Outage) || error.code !== 'SQLITE_FULL') throw error;
      await reserve.release();
      return transaction().finally(tidy);
    }
  }

  // A crash may have come between a deletion and its tidying.
  await tidy();
  return {
    db,
    async hasRoomFor(what) {
      const { bavail, blocks, bsize } = await statfs(dataDir);
      const { bytes, part } = KEPT_FREE[what];
      return bavail * bsize >= Math.min(bytes, blocks * bsize * part);
    },
    reserveFor: (photoBytes) => inTurn(() => reserve.fill(photoBytes)),
    erase: (transaction) => inTurn(() => erase(transaction)),
    close: () =>
      inTurn(() => {
        clearTimeout(retry);
        return db.destroy();
      }),
  };
}
