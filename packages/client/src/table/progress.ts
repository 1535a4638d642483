import { sum, totalOf, type BillView } from '@receipt-splitting/core';
import type { Words } from '@receipt-splitting/words';
import { moneyOf } from './money';

/**
 * The one figure for what is nobody's: the items with their part of tax and tip, and whatever a
 * deleted account left unpaid.
 */
export function leftCentsOf({ toCollectCents, balances }: BillView): number {
  return toCollectCents - sum(balances.map(({ dueCents }) => Math.max(dueCents, 0)));
}

export interface Progress {
  /** "$38.50 unclaimed", "$38.50 unassigned" once locked, or "Everything is claimed". */
  text: string;
  /** The part of the total that is somebody's, 0–1. */
  fraction: number;
  done: boolean;
}

export function progressOf(bill: BillView, words: Words): Progress {
  const leftCents = leftCentsOf(bill);
  if (leftCents === 0) {
    const text = words.say(bill.splitUnclaimed ? 'table.allCovered' : 'table.allClaimed');
    return { text, fraction: 1, done: true };
  }
  const amount = moneyOf(bill, words)(leftCents);
  return {
    text: words.say(bill.status === 'locked' ? 'table.unassigned' : 'table.unclaimed', { amount }),
    fraction: 1 - leftCents / totalOf(bill),
    done: false,
  };
}
