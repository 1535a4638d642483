// Finds the stretches of print whose amounts are no part of the bill.
import { COST } from './costs';
import type { Customs } from './customs';
import { isPriced, type Entry } from './entries';
import { hasWords, mentions } from './labels';
import { COLUMN_TITLES, SUGGESTIONS, TAX_TABLES } from './vocabulary';

const DATE = /\d\d?([/-])\d\d?\1\d\d|\d:\d\d ?[ap]m/i;

/** Tips that are only suggested: under a title that says so, or several rates one after another. */
export function withoutSuggestions(
  entries: Entry[],
  rows: string[],
  { taxOnTop }: Customs,
): Entry[] {
  const tipLike = entries.filter(
    ({ kind, label, rate }) =>
      rate !== null && rate >= 10 && (kind === 'tip' || (kind === 'item' && !hasWords(label))),
  );
  const firstTotal = entries.findIndex((entry) => entry.kind === 'total' && isPriced(entry));
  const afterTotal = tipLike.filter((entry) => entries.indexOf(entry) > firstTotal);
  const table = new Set(afterTotal.map((entry) => entry.rate)).size > 1 ? afterTotal[0] : undefined;
  const isTitle = (entry: Entry): boolean => mentions(rows[entry.row]!, SUGGESTIONS);
  const end = entries.findIndex((entry, at) =>
    firstTotal < 0
      ? taxOnTop && entry === table
      : at > firstTotal && (entry === table || isTitle(entry)),
  );
  const kept = end < 0 ? entries : entries.slice(0, end);
  const title = kept.find(isTitle);
  return kept.filter((entry) => !title || entry.row < title.row || !tipLike.includes(entry));
}

/** A rate, a net sum, and that rate of it. */
function isRateOfNet({ rate, earlier, cents, negative }: Entry): boolean {
  const net = earlier[earlier.length - 1];
  return !negative && !!rate && !!net && rate < 28 && Math.abs((net * rate) / 100 - cents) <= 1;
}

export function markTaxTables(entries: Entry[], rows: string[]): void {
  let inTable = false;
  for (const entry of entries) {
    const { cents, earlier, kind, label } = entry;
    const text = rows[entry.row]!;
    if (entry.prices.length === 0) {
      inTable = mentions(text, TAX_TABLES) && !/descri|artigo|q(?:ty|td?)\b/i.test(text);
      continue;
    }
    const named = kind === 'item' && /\p{L}{4}/u.test(label);
    inTable &&= earlier.length > 0 || kind === 'tax' || entry.rate !== null;
    // Net and tax, then their sum. Two of a dish, or one and its discount, can look the same.
    const [net = 0, tax = 0] = earlier.slice(-2).sort((a, b) => b - a);
    const addsUp = tax > 0 && net + tax === cents && tax < 0.28 * net && !named;
    if ((inTable && !named && kind !== 'payment') || (addsUp && kind !== 'total')) {
      entry.kind = 'taxNote';
    } else if (kind === 'item' && !hasWords(label) && isRateOfNet(entry)) {
      entry.kind = 'taxNote';
      inTable = true;
    }
  }
}

/** Prices above the date or the column titles may be on a menu behind the receipt. */
export function markStrays(entries: Entry[], rows: string[]): void {
  const firstSum = entries.findIndex((entry) => entry.kind !== 'item' && isPriced(entry));
  const items = entries.slice(0, Math.max(firstSum, 0)).filter(isPriced);
  const isHead = (text: string): boolean => DATE.test(text) || mentions(text, COLUMN_TITLES);
  const [first = 0, last = 0] = [items[0]?.row, items[items.length - 1]?.row];
  const head = first + rows.slice(first, last).map(isHead).lastIndexOf(true);
  for (const entry of items) {
    if (entry.row < head && entry.count === null) entry.spare ??= COST.unusual;
  }
}
