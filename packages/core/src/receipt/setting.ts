// What the receipt as a whole says, which the role of any one row may depend on.
import { sum } from '../money/allocate';
import type { Customs } from './customs';
import { isPriced, type Entry } from './entries';
import type { Kind } from './vocabulary';

export interface Setting {
  customs: Customs;
  /** Some row is labelled as a total, whether or not its amount was read. */
  namesTotal: boolean;
  /** A tax that comes on top is named under the items, but its amount was not read. */
  lostTax: boolean;
  /** The row above the first total. */
  beforeTotal: Entry | undefined;
  /** The row above the first tax. */
  beforeTax: Entry | undefined;
  /** Each amount of tax that the receipt prints, and their sum. */
  taxes: number[];
}

/** A row under an unknown name that leads from the sum above it to the total below it. */
function leadsToTotal({ kind, count, cents }: Entry, above?: Entry, below?: Entry): boolean {
  if (kind !== 'item' || count !== null || below?.kind !== 'total') return false;
  const isSum = above?.kind === 'subtotal' || above?.kind === 'total';
  return isSum && above.cents + cents === below.cents;
}

export function settingOf(entries: Entry[], customs: Customs): Setting {
  const printed = entries.filter(
    (entry, at) =>
      entry.kind === 'tax' ||
      entry.kind === 'taxNote' ||
      leadsToTotal(entry, entries[at - 1], entries[at + 1]),
  );
  const taxes = printed.flatMap(({ cents, earlier }) => [cents, ...earlier]);
  const first = (kind: Kind): number =>
    entries.findIndex((entry) => entry.kind === kind && isPriced(entry));
  return {
    customs,
    namesTotal: entries.some(({ kind }) => kind === 'total'),
    lostTax:
      customs.taxOnTop &&
      entries.slice(first('item')).some(({ kind, cents }) => kind === 'tax' && cents === 0),
    beforeTotal: entries[first('total') - 1],
    beforeTax: entries[first('tax') - 1],
    taxes: [...taxes, sum(printed.map(({ cents }) => cents))].filter((cents) => cents > 0),
  };
}
