import { applyEvents, type BillEvent, type BillMessage } from '@receipt-splitting/core';
import type { StoredBill } from './stored';

/** About 100 bytes a row: room for thousands of everyday bills, or 48 of the largest. */
const DEFAULT_MAX_ROWS = 500_000;
const ROWS_PER_BILL = 10;
/** The frequent events. Others may come with a change of owners, which no message tells. */
const TAPS: BillEvent['type'][] = ['claim.added', 'claim.removed', 'item.changed'];

function rowsOf({ bill }: StoredBill): number {
  return ROWS_PER_BILL + bill.items.length + bill.participants.length + bill.claims.length;
}

/**
 * The most recently used bills. An entry is only ever served for the version that the database
 * holds, so it stays right when another process writes.
 */
export class BillCache {
  readonly #entries = new Map<string, StoredBill>();
  readonly #maxRows: number;
  #rows = 0;

  constructor(maxRows = DEFAULT_MAX_ROWS) {
    this.#maxRows = maxRows;
  }

  get(shareCode: string, version: number): StoredBill | undefined {
    const stored = this.#entries.get(shareCode);
    if (stored?.bill.version !== version) return undefined;
    this.keep(stored);
    return stored;
  }

  keep(stored: StoredBill): void {
    this.drop(stored.bill.shareCode);
    this.#entries.set(stored.bill.shareCode, stored);
    this.#rows += rowsOf(stored);
    for (const oldest of this.#entries.keys()) {
      if (this.#rows <= this.#maxRows) break;
      this.drop(oldest);
    }
  }

  /** Follows a committed write, so that another server's claim does not cost a reading of the bill. */
  follow(shareCode: string, { version, events }: BillMessage): void {
    const stored = this.#entries.get(shareCode);
    if (!stored || stored.bill.version >= version) return;
    if (stored.bill.version === version - 1 && events.every(({ type }) => TAPS.includes(type))) {
      this.keep({ ...stored, bill: { ...applyEvents(stored.bill, events), version } });
    } else {
      this.drop(shareCode);
    }
  }

  /** After a gap in the messages: a database that failed over may use a version a second time. */
  clear(): void {
    this.#entries.clear();
    this.#rows = 0;
  }

  drop(shareCode: string): void {
    const stored = this.#entries.get(shareCode);
    if (!stored) return;
    this.#entries.delete(shareCode);
    this.#rows -= rowsOf(stored);
  }
}
