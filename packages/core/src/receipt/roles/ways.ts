// What the roles of all kinds of row have in common.
import { COST } from '../costs';
import type { Entry } from '../entries';
import type { Setting } from '../setting';
import { leave, take, type Role, type Tally } from '../tally';

export type Ways = (tally: Tally, entry: Entry, setting: Setting) => Tally[];

export const MAX_TAX_RATE = 0.3;
/** Tried for a charge that does not state its rate. */
export const USUAL_RATES = [5, 6, 10, 11];

/** Whether the amount is its stated rate of the rows above, and so comes on top of them. */
export function isRateOfRows(tally: Tally, { cents, rate }: Entry, rates: number[] = []): boolean {
  const bases = [tally.running, tally.items, tally.items - tally.discount];
  return (rate ? [rate] : rates).some((percent) =>
    bases.some((base) => {
      const off = (divisor: number): number => Math.abs((base * percent) / divisor - cents);
      return off(100) <= Math.max(1, cents / 500) && off(100 + percent) > off(100) + 1;
    }),
  );
}

/** The row in one role, at each amount that it may stand for. */
export function as(
  role: Role,
  tally: Tally,
  entry: Entry,
  cost: number,
  guess: boolean = false,
): Tally[] {
  return entry.prices.map((price) =>
    take(tally, entry, role, price.cents, cost + price.cost, guess || price.guess),
  );
}

/** Leaves out a row that should count, which is a guess unless its print gives a reason. */
export const omitted = (tally: Tally, entry: Entry, cost: number): Tally =>
  leave(tally, entry, entry.spare ?? cost, entry.spare === null);

export const isCounted = (tally: Tally, entry: Entry): boolean =>
  tally.stage === 'items' &&
  entry.count !== null &&
  /^\W?\d/.test(entry.label) &&
  !isRateOfRows(tally, entry);

/** A dish whose name reads like something else. A count before the name speaks for that. */
export function asDish(tally: Tally, entry: Entry, cost: number, guess: boolean = false): Tally[] {
  if (tally.stage !== 'items') return [];
  const counted = isCounted(tally, entry);
  return as('item', tally, entry, counted ? COST.slight : cost, guess && !counted);
}

/** Leaves the row's amount for the next printed sum to supply. */
export const asUnread = (tally: Tally, entry: Entry): Tally[] =>
  tally.unread ? [] : [{ ...tally, cost: tally.cost + COST.guess, unread: entry }];

/** A charge under a name that we do not know. The items must be certain without it. */
export function asUnknownCharge(tally: Tally, entry: Entry, cost: number): Tally[] {
  if (entry.cents > MAX_TAX_RATE * tally.items) return [];
  if (isRateOfRows(tally, entry)) return as('tax', tally, entry, 0);
  if (tally.stage === 'items') return [];
  // A round amount could as well be a dish that was ordered late.
  const isRound = entry.cents % 50 === 0 && !isRateOfRows(tally, entry, USUAL_RATES);
  return as('tax', tally, entry, cost, tally.stage !== 'summed' || isRound);
}

/** Whether a sum is the rows without the tax that is inside them. */
export function isNet({ running }: Tally, { cents }: Entry, { customs, taxes }: Setting): boolean {
  const near = (amount: number): boolean =>
    Math.abs(amount - running) <= Math.max(1, running / 5000);
  return (
    !customs.taxOnTop &&
    cents < running &&
    (taxes.some((tax) => tax <= MAX_TAX_RATE * running && (tax === cents || near(cents + tax))) ||
      customs.vatRates.some((rate) => near(cents * (1 + rate / 100))))
  );
}
