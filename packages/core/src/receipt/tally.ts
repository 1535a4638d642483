// A reading in progress: the role given to each row so far, and what those rows come to.
import type { Entry } from './entries';

export type Role =
  'item' | 'tax' | 'tip' | 'service' | 'discount' | 'rounding' | 'prepaid' | 'paid' | 'none';

export interface Step {
  entry: Entry;
  role: Role;
  cents: number;
  guess: boolean;
  /** Whether it came among the items, before any sum of them. */
  amongItems: boolean;
  previous: Step | null;
}

/** How a total was recognised: by its label, by a payment, as a subtotal, or by its amount alone. */
export type Witness = 'total' | 'payment' | 'subtotal' | 'amount';

export interface Tally {
  cost: number;
  last: Step | null;
  /** With `missing`, which a printed sum showed to be absent from the rows. */
  items: number;
  missing: number;
  tax: number;
  discount: number;
  prepaid: number;
  /** Items and all charges. */
  running: number;
  /** Where the present seat or course began. */
  itemsBefore: number;
  runningBefore: number;
  /** `summed` once a printed sum has covered the items; `charged` when a charge came first. */
  stage: 'items' | 'charged' | 'summed';
  /** Set while a printed row equals `running`. */
  witness: Witness | null;
  /** A total that was printed before the rows that make it up. */
  announced: number;
  /** A row whose amount the next printed sum has to supply. */
  unread: Entry | null;
}

export const EMPTY: Tally = {
  cost: 0,
  last: null,
  items: 0,
  missing: 0,
  tax: 0,
  discount: 0,
  prepaid: 0,
  running: 0,
  itemsBefore: 0,
  runningBefore: 0,
  stage: 'items',
  witness: null,
  announced: 0,
  unread: null,
};

/** Gives a row its role. The cents are unsigned, but for rounding. */
export function take(
  tally: Tally,
  entry: Entry,
  role: Role,
  cents: number,
  cost: number,
  guess: boolean = false,
): Tally {
  const amongItems = tally.stage === 'items';
  const last = { entry, role, cents, guess, amongItems, previous: tally.last };
  const next = { ...tally, cost: tally.cost + cost, last };
  if (role === 'none' || role === 'paid') return next;
  if (role === 'prepaid') return { ...next, prepaid: tally.prepaid + cents };

  next.witness = null;
  next.running += role === 'discount' ? -cents : cents;
  if (role === 'discount') next.discount += cents;
  else if (role === 'item') {
    next.items += cents;
    next.stage = 'items';
    if (!amongItems) [next.itemsBefore, next.runningBefore] = [tally.items, tally.running];
  } else {
    if (role === 'tax') next.tax += cents;
    if (amongItems) next.stage = 'charged';
  }
  return next;
}

export const leave = (tally: Tally, entry: Entry, cost: number, guess: boolean = false): Tally =>
  take(tally, entry, 'none', 0, cost, guess);

/** Tallies with one key have the same future, so only the cheaper needs following. */
export const keyOf = (tally: Tally): string =>
  `${tally.items} ${tally.running} ${tally.tax} ${tally.missing} ${tally.prepaid} ${tally.stage} ${tally.witness} ${tally.announced} ${tally.unread?.row}`;

export function stepsOf(tally: Tally): Step[] {
  const steps: Step[] = [];
  for (let step = tally.last; step; step = step.previous) steps.push(step);
  return steps.reverse();
}
