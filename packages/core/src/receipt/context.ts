// Reads the rows together: what a row's neighbours say about it.
import { sum } from '../money/allocate';
import { markStrays, markTaxTables, withoutSuggestions } from './asides';
import { COST } from './costs';
import type { Customs } from './customs';
import { isPriced, readRow, type Entry } from './entries';
import type { Notation } from './figures';
import { hasWords, kindOf, mentions } from './labels';
import { lettersOf } from './letters';
import { COLUMN_TITLES, COURSES, VOUCHERS, type Kind } from './vocabulary';

const MAX_ENTRIES = 400;
const ZERO = /[\s:]0(?:[.,]00)?$/;
const CHARGES: Kind[] = ['tax', 'tip', 'service', 'discount'];

/** "2 x 7.00" with no line price next to it is the line's only price. */
function keepLoneUnitPrices(entries: Entry[]): void {
  entries.forEach((entry, at) => {
    const { kind, count, cents, spare, prices } = entry;
    if (kind !== 'item' || spare !== 0 || count === null || prices[0]?.cost !== COST.unusual)
      return;
    const near = entries.slice(Math.max(0, at - 2), at + 3).filter((other) => other !== entry);
    if (
      near.some(
        (other) => isPriced(other) && other.kind === 'item' && other.cents === count * cents,
      )
    )
      return;
    entry.spare = COST.unusual;
    entry.prices = prices.map((price) => ({
      ...price,
      cost: price.cents === cents ? 0 : price.cost,
    }));
  });
}

/** "Agua 0,33" over a count and its prices: the figure is part of the name. */
function isNameOver(name: Entry, text: string, { count, earlier, label }: Entry): boolean {
  const isFigures = count !== null && earlier.length > 0 && !hasWords(label);
  return isFigures && name.kind === 'item' && hasWords(name.label) && !text.includes('\t');
}

function noteNeighbours(entries: Entry[], rows: string[]): void {
  entries.forEach((entry, at) => {
    const textOf = (other?: Entry): string =>
      other && !isPriced(other) && other.spare === 0 ? rows[other.row]! : '';
    entry.above = textOf(entries[at - 1]);
    if (entry.above && !hasWords(entry.above)) entry.overAbove = textOf(entries[at - 2]);
    entry.below = textOf(entries[at + 1]);
    const above = entries[at - 1];
    if (above && isNameOver(above, rows[above.row]!, entry)) {
      entry.above = rows[above.row]!;
      above.spare ??= COST.unusual;
    }
    // An amount on the line under its label.
    const unlabelled = /^(?:amount|rp|rm|eur|e|)$/.test(lettersOf(entry.label));
    if (unlabelled && entry.above && entry.earlier.length === 0 && entry.count === null) {
      const kind = mentions(entry.above, COLUMN_TITLES) ? 'item' : kindOf(entry.above);
      const isBlank = above!.prices.length === 0 && !ZERO.test(entry.above);
      if (kind !== 'item' && kind !== 'note' && isBlank) {
        Object.assign(entry, { kind, rate: above!.rate ?? entry.rate });
        above!.kind = 'note';
      }
    }
  });
}

/** A unit price on a line of its own, and charges that the receipt states twice. */
function markRepeats(entries: Entry[], customs: Customs): void {
  const largest = Math.max(0, ...entries.filter((e) => e.kind !== 'item').map((e) => e.cents));
  entries.forEach((entry, at) => {
    const { cents, kind, label } = entry;
    entry.echoed = entries.some((other) => other !== entry && other.cents === cents);
    if (entry.spare !== null) return;
    if (CHARGES.includes(kind)) {
      const others = entries.filter((e) => e !== entry && e.kind === kind).map((e) => e.cents);
      if (others.includes(cents) || sum(others) === cents) entry.spare = COST.slight;
    }
    if (kind !== 'item') return;
    const isUnitOf = (line?: Entry): boolean =>
      line?.kind === 'item' &&
      Math.abs(line.row - entry.row) === 1 &&
      line.cents % cents === 0 &&
      hasWords(label) !== hasWords(line.label) &&
      line.earlier.length >= entry.earlier.length;
    const isRate = !hasWords(label) && customs.vatRates.includes((entry.earlier[0] ?? cents) / 100);
    const [before, after] = [entries[at - 1], entries[at + 1]];
    if (isUnitOf(after)) after!.above ||= label;
    const tooLarge = at < 2 && largest > 0 && cents > 10 * largest;
    if (isRate || tooLarge || isUnitOf(before) || isUnitOf(after)) {
      entry.spare = COST.unusual;
    }
  });
}

/** A voucher under the last total pays for the meal, and does not lower its price. */
function markVouchers(entries: Entry[]): void {
  const lastTotal = entries.map((e) => e.kind === 'total' && isPriced(e)).lastIndexOf(true);
  for (const entry of lastTotal < 0 ? [] : entries.slice(lastTotal)) {
    if (entry.kind === 'discount' && mentions(entry.label, VOUCHERS)) entry.kind = 'payment';
  }
}

/** Food, then bar: the last of such rows also stands for their sum. */
function sumParts(entries: Entry[]): void {
  let run: Entry[] = [];
  entries.forEach((entry, at) => {
    const isPart = (row?: Entry): boolean =>
      !!row && (row.kind === 'part' || (row.count === null && mentions(row.label, COURSES)));
    run = isPart(entry) ? [...run, entry] : [];
    if (run.length < 2 || isPart(entries[at + 1])) return;
    entry.closes = sum(run.map((row) => row.cents));
    const isLabelled = run.some((row) => row.kind === 'part');
    const total = sum(entries.slice(0, at + 1 - run.length).map((row) => row.cents));
    if (isLabelled && total === entry.closes) for (const row of run) row.kind = 'part';
  });
}

/** What was handed over, less the change, is what was paid. */
function netPayments(entries: Entry[]): void {
  entries.forEach((change, at) => {
    const handed = entries[at - 1];
    if (change.kind !== 'change' || !handed || handed.cents <= change.cents) return;
    if (change.cents === 0 || (handed.kind !== 'payment' && handed.kind !== 'item')) return;
    const cents = handed.cents - change.cents;
    Object.assign(handed, { kind: 'payment', cents, prices: [{ cents, cost: 0 }] });
  });
}

/** The rows that may bear on the sum, in order. */
export function readEntries(rows: string[], notation: Notation, customs: Customs): Entry[] {
  const all = rows.flatMap((text, row) => readRow(text, row, notation, customs));
  keepLoneUnitPrices(all);
  noteNeighbours(all, rows);
  markTaxTables(all, rows);
  const entries = withoutSuggestions(all, rows, customs)
    .filter(
      ({ kind, prices, scrap, row }) =>
        prices.length > 0 ||
        kind === 'total' ||
        (kind === 'item' && scrap.length > 1) ||
        (kind === 'tax' && !/0[.,]00/.test(rows[row]!)),
    )
    .slice(0, MAX_ENTRIES);
  netPayments(entries);
  markVouchers(entries);
  sumParts(entries);
  markRepeats(entries, customs);
  markStrays(entries, rows);
  return entries;
}
