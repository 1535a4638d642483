import { randomBytes } from 'node:crypto';
import { open, rm } from 'node:fs/promises';

/** Enough to delete the largest bill, its photos aside. */
const BASE_BYTES = 4 * 2 ** 20;
/** A page in SQLite's log is a little larger than what it holds. */
const LOG_OVERHEAD = 1.05;
/** Random, so that a file system that compresses gives it real room. */
const BLOCK = randomBytes(256 * 1024);

/** A file that only takes up room. SQLite writes a deletion to its log first, and so needs some. */
export class Reserve {
  readonly #path: string;
  #wanted = BASE_BYTES;

  constructor(path: string) {
    this.#path = path;
  }

  release(): Promise<void> {
    return rm(this.#path, { force: true });
  }

  /** Grows as far as the disk lets it. */
  async fill(photoBytes = 0): Promise<void> {
    this.#wanted = Math.max(this.#wanted, BASE_BYTES + photoBytes * LOG_OVERHEAD);
    try {
      const file = await open(this.#path, 'a', 0o600);
      try {
        for (let { size } = await file.stat(); size < this.#wanted; size += BLOCK.length)
          await file.appendFile(BLOCK);
      } finally {
        await file.close();
      }
    } catch {
      // The next photo, deletion or start tries again.
    }
  }
}
