// Gives each item its name and count.
import { LIMITS } from '../limits';
import { checkText } from '../text';
import { splitCount, withoutFigures } from './counts';
import type { Entry } from './entries';
import { hasWords, kindOf, mentions } from './labels';
import type { Step } from './tally';
import type { ReceiptItem } from './types';
import { COLUMN_TITLES, HEADINGS } from './vocabulary';

const COUNT_ROW = /^\(?(\d\d?)\s*(?:un\s*)?[x×@]\D{0,4}([\d.,]+)/i;
const UNNAMED = '?';

/** Printed text as a name that a bill accepts, or null if nothing of it is left. */
export function toName(printed: string, maxLength: number): string | null {
  const text = printed.replace(/^[\s*>+=~-]+|^[x×] |[\s*:=~-]+$/g, '').replace(/\s+/g, ' ');
  const reading = checkText([...text].slice(0, maxLength).join(''), maxLength);
  return reading.ok ? reading.text : null;
}

const couldName = (text: string): boolean =>
  hasWords(text) &&
  kindOf(text) === 'item' &&
  !mentions(text, COLUMN_TITLES) &&
  !mentions(text, HEADINGS);

/** The count in a row such as "2 x 3.50", if that row is about this price. */
function countFrom(row: string, cents: number): number | undefined {
  const [, count, unit = ''] = COUNT_ROW.exec(row) ?? [];
  const product = Number(count) * Number(unit.replace(/\D/g, ''));
  return product === cents || product * 100 === cents ? Number(count) : undefined;
}

function toItem({ entry, cents, guess }: Step, neighbours: string[]): ReceiptItem {
  const { label, earlier, above, below } = entry;
  const own = splitCount(label);
  const borrowed = hasWords(label) ? undefined : neighbours.find(couldName);
  const { name, count } = borrowed ? splitCount(borrowed) : own;

  const stated = own.count ?? countFrom(above, cents) ?? countFrom(below, cents) ?? count ?? 1;
  // A count that does not divide the price is more often part of the name: "13 Shrimp Roll".
  const divides = cents % stated === 0;
  const unitCents = [...earlier].reverse().find((amount) => cents % amount === 0);
  const byUnit = unitCents && !earlier.includes(cents / stated) ? cents / unitCents : 0;
  const quantity = byUnit || (divides ? stated : 1);

  const printed = divides || stated < 10 ? name : withoutFigures(borrowed ?? label);
  // With a unit price, a number that ends the name is the count's column.
  const uncounted = unitCents
    ? withoutFigures(printed.replace(new RegExp(`\\s${quantity}$`), ''))
    : printed;
  const named = /\p{L}/u.test(uncounted) ? toName(uncounted, LIMITS.itemName) : null;
  return {
    name: named ?? UNNAMED,
    quantity: quantity <= LIMITS.quantity ? quantity : 1,
    priceCents: cents,
    ...(guess || !named ? { doubtful: true } : {}),
  };
}

export function toItems(steps: Step[]): ReceiptItem[] {
  const over = ({ above, overAbove }: Entry): string => overAbove ?? above;
  // A receipt puts its names all over their figures, or all under them.
  const nameless = steps.map(({ entry }) => entry).filter(({ label }) => !hasWords(label));
  const under =
    nameless.filter(({ below }) => couldName(below)).length >
    nameless.map(over).filter(couldName).length;
  return steps.map((step) => {
    const neighbours = [over(step.entry), step.entry.below];
    return toItem(step, under ? neighbours.reverse() : neighbours);
  });
}
