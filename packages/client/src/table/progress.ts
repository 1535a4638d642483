import { totalOf, type BillView } from '@receipt-splitting/core';
import type { Words } from '@receipt-splitting/words';
import { moneyOf } from './money';

/** The one figure for what is nobody's: the items with their part of tax and tip. */
export interface Progress {
  /** "$38.50 unclaimed", "$38.50 unassigned" once locked, or "Everything is claimed". */
  text: string;
  /** The part of the total that is somebody's, 0–1. */
  fraction: number;
  done: boolean;
}

export function progressOf(bill: BillView, words: Words): Progress {
  const { totalCents } = bill.unassigned;
  if (totalCents === 0) {
    const text = words.say(bill.splitUnclaimed ? 'table.allCovered' : 'table.allClaimed');
    return { text, fraction: 1, done: true };
  }
  const amount = moneyOf(bill, words)(totalCents);
  return {
    text: words.say(bill.status === 'locked' ? 'table.unassigned' : 'table.unclaimed', { amount }),
    fraction: 1 - totalCents / totalOf(bill),
    done: false,
  };
}
