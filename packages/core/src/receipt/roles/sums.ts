// The ways in which a row can be a sum of the rows above it.
import { COST } from '../costs';
import type { Customs } from '../customs';
import type { Entry } from '../entries';
import { oneSlipApart } from '../figures';
import { hasWords } from '../labels';
import { leave, take, type Tally, type Witness } from '../tally';
import { MAX_TAX_RATE } from './ways';

const STRONGEST_FIRST: (Witness | null)[] = ['total', 'payment', 'subtotal', 'amount', null];

function witnessOf({ kind }: Entry): Witness {
  return kind === 'total' || kind === 'payment' || kind === 'subtotal' ? kind : 'amount';
}

/** The cost of taking this row for a sum, by what it calls itself. */
function costAsSum(tally: Tally, entry: Entry): number {
  if (witnessOf(entry) !== 'amount' || entry.kind === 'part' || tally.witness) return 0;
  if (entry.kind !== 'item') return COST.slight;
  if (tally.stage !== 'items') return entry.count === null ? 0 : COST.unusual;
  // Two dishes at one price are common, and a sum has no count.
  const repeatsLast = tally.last?.role === 'item' && tally.last.cents === tally.items;
  const likeDish = entry.count !== null || (repeatsLast && hasWords(entry.label));
  return likeDish ? COST.guess : COST.unusual;
}

function closed(tally: Tally, entry: Entry, cost: number = 0, guess: boolean = false): Tally {
  const witness = STRONGEST_FIRST.find((one) => one === tally.witness || one === witnessOf(entry))!;
  const role = entry.kind === 'payment' ? 'paid' : 'none';
  return { ...take(tally, entry, role, 0, cost, guess), stage: 'summed', witness };
}

/** Sums short of the whole: the items, before or after discounts, or those of one seat. */
function partialSums({
  items,
  discount,
  running,
  tax,
  itemsBefore,
  runningBefore,
}: Tally): number[] {
  return [items, items - discount, running - tax, items - itemsBefore, running - runningBefore];
}

/** Supplies the unread row's amount, if what is left of its print allows. */
function withUnread(tally: Tally, unread: Entry, printed: Entry): Tally | null {
  const cents = printed.cents - tally.running;
  const known = { ...tally, unread: null };
  if (cents <= 0) return null;
  if (unread.kind === 'tax') {
    const fits = unread.cents === 0 || (printed.echoed && oneSlipApart(unread.cents, cents));
    return fits && cents <= MAX_TAX_RATE * tally.items
      ? take(known, unread, 'tax', cents, 0, true)
      : null;
  }
  const fits = String(cents).includes(unread.scrap) || oneSlipApart(Number(unread.scrap), cents);
  return fits ? take(known, unread, 'item', cents, 0, true) : null;
}

/** A total that was rounded for cash, on a receipt that does not say by how much. */
function isRounded(tally: Tally, cents: number, { cashStep }: Customs): boolean {
  const difference = Math.abs(cents - tally.running);
  return tally.stage === 'summed' && difference < cashStep && cents % cashStep === 0;
}

export function asSum(tally: Tally, entry: Entry, customs: Customs): Tally[] {
  const isLabelled = entry.kind === 'total' || entry.kind === 'subtotal';
  if (tally.unread) {
    const filled = isLabelled && withUnread(tally, tally.unread, entry);
    return filled ? [closed(filled, entry)] : [];
  }

  const ways: Tally[] = [];
  const base = costAsSum(tally, entry);
  for (const price of tally.items > 0 ? entry.prices : []) {
    const cost = base + price.cost;
    const guess = cost >= COST.guess || (!!price.guess && !entry.earlier.includes(price.cents));
    if (price.cents === tally.running || price.cents === tally.running - tally.prepaid) {
      ways.push(closed(tally, entry, cost, guess));
    } else if (entry.kind !== 'payment' && partialSums(tally).includes(price.cents)) {
      ways.push({ ...leave(tally, entry, cost, guess), stage: 'summed' });
    }
  }
  if (entry.closes === tally.items) ways.push({ ...leave(tally, entry, 0), stage: 'summed' });
  if (ways.length > 0 || !isLabelled || entry.cents === 0) return ways;

  const missing = entry.cents - tally.running;
  if (entry.kind === 'total' && isRounded(tally, entry.cents, customs)) {
    return [closed(take(tally, entry, 'rounding', missing, COST.odd), entry)];
  }
  if (entry.kind === 'total' && missing > 0 && !tally.witness && !tally.announced) {
    const guess = !customs.taxOnTop && tally.items > 0;
    ways.push({ ...leave(tally, entry, COST.odd, guess), announced: entry.cents });
  }
  // The rows are wrong or some are missing. What follows can still be checked against this sum.
  const adrift = {
    ...tally,
    cost: tally.cost + COST.mismatch + (entry.spare === null ? 0 : COST.odd),
    items: tally.items + missing,
    missing: tally.missing + missing,
    running: entry.cents,
    witness: null,
  };
  return [...ways, closed(adrift, entry)];
}
