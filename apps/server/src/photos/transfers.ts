import { Refused } from '../http/errors';

const MEGABYTE = 2 ** 20;
const MAX_ACCOUNT_BYTES = 32 * MEGABYTE;
const MAX_PROCESS_BYTES = 64 * MEGABYTE;

/** Counts bytes against the limits until the transfer ends. Past one, it throws a 429. */
export type Hold = (bytes: number) => void;

/** Photos wait in memory for their turn to be decoded, or for a slow phone to take them. */
export class Transfers {
  readonly #byAccount = new Map<string, number>();
  #total = 0;

  async run<T>(userId: string, transfer: (hold: Hold) => Promise<T>): Promise<T> {
    let held = 0;
    try {
      return await transfer((bytes) => {
        held += bytes;
        if (this.#add(userId, bytes) <= MAX_ACCOUNT_BYTES && this.#total <= MAX_PROCESS_BYTES)
          return;
        throw new Refused({
          status: 429,
          code: 'rate_limited',
          reason: 'tooManyTransfers',
          retryAfterSeconds: 2,
        });
      });
    } finally {
      this.#add(userId, -held);
    }
  }

  #add(userId: string, bytes: number): number {
    this.#total += bytes;
    const held = (this.#byAccount.get(userId) ?? 0) + bytes;
    if (held > 0) this.#byAccount.set(userId, held);
    else this.#byAccount.delete(userId);
    return held;
  }
}
