import { createHash, randomBytes } from 'node:crypto';
import { applyEvents, type BillEvent, type BillMessage } from '@receipt-splitting/core';
import { LRUCache } from 'lru-cache';
import type { Revision, StoredBill } from './stored';

/** About 100 bytes a row: room for thousands of everyday bills, or 48 of the largest. */
const DEFAULT_MAX_ROWS = 500_000;
const ROWS_PER_BILL = 10;
const STAMP_BYTES = 9;
/** The frequent events. Others may come with a change of owners, which no message tells. */
const TAPS: BillEvent['type'][] = ['claim.added', 'claim.removed', 'item.changed'];

const areTaps = (events: BillEvent[]): boolean => events.every(({ type }) => TAPS.includes(type));

function rowsOf({ bill }: StoredBill): number {
  return ROWS_PER_BILL + bill.items.length + bill.participants.length + bill.claims.length;
}

/** After taps, every server that has the bill and hears them works out the same stamp. */
export function stampAfter({ stamp }: StoredBill, events: BillEvent[]): string {
  const bytes = areTaps(events)
    ? createHash('sha256').update(stamp).update(JSON.stringify(events)).digest()
    : randomBytes(STAMP_BYTES);
  return bytes.toString('base64url', 0, STAMP_BYTES);
}

/**
 * The most recently used bills. An entry is only ever served for the revision that the database
 * holds, so it stays right when another process writes.
 */
export class BillCache {
  readonly #entries: LRUCache<string, StoredBill>;

  constructor(maxRows = DEFAULT_MAX_ROWS) {
    this.#entries = new LRUCache({ maxSize: maxRows, sizeCalculation: rowsOf });
  }

  get(shareCode: string, { version, stamp }: Revision): StoredBill | undefined {
    const stored = this.#entries.get(shareCode);
    return stored?.bill.version === version && stored.stamp === stamp ? stored : undefined;
  }

  set(stored: StoredBill): void {
    this.#entries.set(stored.bill.shareCode, stored);
  }

  /** Follows a committed write, so that another server's claim does not cost a reading of the bill. */
  follow(shareCode: string, { version, events }: BillMessage): void {
    const stored = this.#entries.peek(shareCode);
    if (!stored || stored.bill.version >= version) return;
    if (stored.bill.version === version - 1 && areTaps(events)) {
      const bill = { ...applyEvents(stored.bill, events), version };
      this.set({ ...stored, bill, stamp: stampAfter(stored, events) });
    } else {
      this.#entries.delete(shareCode);
    }
  }
}
