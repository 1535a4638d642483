import { CompiledQuery } from 'kysely';
import { Outage } from './outage';
import type { Db } from './tables';

/** A group holds the process for its whole length. */
const MAX_GROUP_SIZE = 64;

const SAVEPOINT = CompiledQuery.raw('savepoint write');
const UNDO = CompiledQuery.raw('rollback to write');
const RELEASE = CompiledQuery.raw('release write');

interface Write {
  subject: string;
  work(trx: Db): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** Runs one write, undoing it alone if it throws. Gives a function that tells its caller. */
async function attempt(trx: Db, write: Write): Promise<() => void> {
  let tell: () => void;
  await trx.executeQuery(SAVEPOINT);
  try {
    const result = await write.work(trx);
    tell = () => write.resolve(result);
  } catch (error) {
    // SQLite may already have rolled back the whole group.
    if (error instanceof Outage) throw error;
    await trx.executeQuery(UNDO);
    tell = () => write.reject(error);
  }
  await trx.executeQuery(RELEASE);
  return tell;
}

/**
 * Lets writes that arrive together share one transaction, and so one wait for the disk, which is
 * most of a write's cost on SQLite. No caller hears anything until the group has committed.
 */
export class GroupCommit {
  readonly #db: Db;
  #waiting: Write[] = [];

  constructor(db: Db) {
    this.#db = db;
  }

  /** Writes with one `subject` go in separate groups, in order, so each finds the last one cached. */
  run<T>(subject: string, work: (trx: Db) => Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      if (this.#waiting.push({ subject, work, resolve, reject }) === 1) this.#plan();
    });
  }

  /** Waits only for the requests that have already arrived to be read. */
  #plan(): void {
    setImmediate(() => void this.#commit(this.#takeGroup()));
  }

  #takeGroup(): Write[] {
    const group = new Map<string, Write>();
    const later: Write[] = [];
    for (const write of this.#waiting) {
      if (group.has(write.subject) || group.size === MAX_GROUP_SIZE) later.push(write);
      else group.set(write.subject, write);
    }
    this.#waiting = later;
    if (later.length > 0) this.#plan();
    return [...group.values()];
  }

  async #commit(group: Write[]): Promise<void> {
    const tellers: (() => void)[] = [];
    try {
      await this.#db.transaction().execute(async (trx) => {
        for (const write of group) tellers.push(await attempt(trx, write));
      });
      for (const tell of tellers) tell();
    } catch (error) {
      for (const write of group) write.reject(error);
    }
  }
}
