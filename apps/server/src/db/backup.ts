import {
  closeSync,
  existsSync,
  fsyncSync,
  mkdtempSync,
  openSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { Settings } from '../settings';
import { existingDatabaseFile } from './sqlite';

/** One read transaction, so the copy is of one moment and the server's writes carry on. */
function snapshot(source: string, copy: string): void {
  // SQLite fills an empty file as it is, so the copy is private from its first byte.
  const file = openSync(copy, 'wx', 0o600);
  try {
    const database = new Sqlite(source, { readonly: true });
    try {
      database.prepare('vacuum into ?').run(copy);
    } finally {
      database.close();
    }
    fsyncSync(file);
  } finally {
    closeSync(file);
  }
}

/** Copies the SQLite database, running or not. `target` appears whole or not at all. */
export function backUp({ dataDir, databaseUrl }: Settings, target: string): void {
  if (databaseUrl) {
    throw new Error('DATABASE_URL is set, so the bills are in PostgreSQL. Back up with pg_dump.');
  }
  const source = existingDatabaseFile(dataDir);
  if (existsSync(target)) throw new Error(`${target} already exists. Name a new file.`);
  if (!existsSync(dirname(target))) throw new Error(`There is no folder ${dirname(target)}.`);

  let staging: string | undefined;
  try {
    staging = mkdtempSync(`${target}.partial-`);
    const copy = join(staging, 'copy');
    snapshot(source, copy);
    // A rename would replace a file that appeared meanwhile, so take the name first.
    writeFileSync(target, '', { flag: 'wx', mode: 0o600 });
    renameSync(copy, target);
  } catch (cause) {
    throw new Error(`No backup was made: ${(cause as Error).message}`, { cause });
  } finally {
    if (staging) rmSync(staging, { recursive: true });
  }
}
