// Reads one row by itself: its label, its kind, and the amounts that it may stand for.
import { LIMITS } from '../limits';
import { COST } from './costs';
import { splitCount } from './counts';
import type { Customs } from './customs';
import { endsRow, figuresIn, withSpacedThousands, type Figure, type Notation } from './figures';
import { hasWords, kindOf, mentions, rateOf } from './labels';
import { lettersOf } from './letters';
import { pricesOf, type Price } from './prices';
import { COLUMN_TITLES, COURSES, EXTRAS, HEADINGS, type Kind } from './vocabulary';

export interface Entry {
  row: number;
  kind: Kind;
  label: string;
  /** As printed, without its sign; 0 where it could not be read. */
  cents: number;
  /** What the amount may be, the likeliest first. */
  prices: Price[];
  negative: boolean;
  /** Amounts printed before the last one, such as a unit price. */
  earlier: number[];
  /** The amount is one or two digits alone, as a table's number is. */
  bare: boolean;
  count: number | null;
  rate: number | null;
  /** The cost of leaving the row out, where there is a reason to think that it is no charge. */
  spare: number | null;
  /** Digits that may be what is left of a price. */
  scrap: string;
  /** Another row shows the same amount. */
  echoed?: boolean;
  /** On the last of several partial sums: what they come to. */
  closes?: number;
  /** The unpriced rows next to it, which may hold its name or its count. */
  above: string;
  overAbove?: string;
  below: string;
}

/** Whether the row shows an amount that can be taken at face value. */
export const isPriced = (entry: Entry): boolean => entry.cents > 0 && entry.spare !== 0;

const labelOf = (head: string, { vatRates }: Customs): string =>
  head
    // A tax rate between a counted name and the currency's sign.
    .replace(/^(\d.*)\s(\d\d?)\s[Ee€]\s?$/, (all, name: string, rate: string) =>
      vatRates.includes(Number(rate)) ? name : all,
    )
    .replace(/(^|[\sa-z])S$/, '$1')
    .replace(/(^|\s)(?:R[Mp]\.?|EUR|[Ee])[\s-]*$/, '')
    .replace(/[\s:(*=.\\\p{Sc}-]+$/u, '');

const isNegative = ({ head, tail }: Figure): boolean =>
  /(?:^|[^-])[-−] ?(?:\p{Sc}|R[Mp]\.? ?)?$|[▲△]$/u.test(head) ||
  /^ ?[-−](?!\d)/.test(tail) ||
  (/(?:^|\s)\(\p{Sc}?$/u.test(head) && /^\)/.test(tail));

function kindOfPriced(label: string, cents: number, customs: Customs): Kind {
  const kind = kindOf(label);
  // "Rounding" labels the difference on one receipt, and the rounded total on another.
  return kind === 'rounding' && cents >= Math.max(10 * customs.cashStep, 100) ? 'total' : kind;
}

function toEntry(figures: Figure[], row: number, notation: Notation, customs: Customs): Entry {
  const plain = figures[figures.length - 1]!;
  const spaced = withSpacedThousands(plain, notation);
  // The number before a price may also be a count.
  const spacedFirst =
    spaced &&
    !spaced.printed.includes('\t') &&
    (/[\t\p{Sc}]$/u.test(spaced.head) || /^0/.test(plain.printed) || customs.spacedThousands);
  const [figure, other] = spacedFirst ? [spaced, plain] : [plain, spaced];

  const label = labelOf(figure.head, customs) || (endsRow(figure) ? '' : figure.tail.trim());
  const count = splitCount(label).count;
  // A figure before the name is a count or a weight.
  const earlier = figures
    .slice(0, -1)
    .filter(({ head }) => head !== '' || !hasWords(label))
    .map(({ cents }) => cents);
  const { cents, prices, spare } = pricesOf({ figure, other, count, earlier }, notation, customs);
  // A count times a unit price is a thing sold, though "4 PAX" reads like a tax.
  const isSold = count !== null && !hasWords(label) && earlier.includes(cents / count);
  const kind = isSold ? 'item' : kindOfPriced(label, cents, customs);
  const uncounted = kind === 'item' && count === null;
  const isHeading = uncounted && mentions(label, HEADINGS);
  const isDispensable =
    isHeading ||
    (uncounted && (/^[+>]|\+$/.test(label) || mentions(label, COURSES) || mentions(label, EXTRAS)));
  return {
    row,
    kind: isHeading && figure.form !== 'amount' ? 'note' : kind,
    label,
    cents: cents <= LIMITS.amountCents ? cents : 0,
    prices,
    negative: isNegative(figure),
    earlier,
    bare: figure.form === 'bare' && figure.printed.length < 3,
    count,
    rate: rateOf(figure.head + ' ' + figure.tail),
    spare: figure.cents === 0 ? 0 : (spare ?? (isDispensable ? COST.unusual : null)),
    scrap: figure.form === 'bare' && !notation.whole && hasWords(label) ? figure.printed : '',
    above: '',
    below: '',
  };
}

/** A row whose amount is missing or garbled. */
function unread(text: string, row: number): Entry {
  const [, label = text, cell = ''] = /^(.*)\t([^\t]{1,9})$/.exec(text) ?? [];
  const kind = kindOf(label);
  // A sentence that speaks of tax, or a title over the columns, has lost no amount.
  const isProse =
    kind !== 'item' &&
    (lettersOf(label).length > 16 ||
      (/\s/.test(text) && mentions(text, COLUMN_TITLES) && !/due/i.test(text)));
  return {
    row,
    kind: isProse ? 'note' : kind,
    label,
    cents: 0,
    prices: [],
    negative: false,
    earlier: [],
    bare: false,
    count: splitCount(label).count,
    rate: rateOf(text),
    spare: 0,
    scrap: hasWords(label) && !hasWords(cell) && !/[:/#]/.test(cell) ? cell.replace(/\D/g, '') : '',
    above: '',
    below: '',
  };
}

/** One entry, or two where a row reads "Tax 1.19 Total 13.07". */
export function readRow(text: string, row: number, notation: Notation, customs: Customs): Entry[] {
  const figures = figuresIn(text, notation);
  const [first, second] = figures;
  if (!first) return [unread(text, row)];
  if (second?.form === 'amount' && figures.length === 2) {
    const between = second.head.slice(first.head.length + first.printed.length);
    const isLabel = kindOf(between) !== 'item' || /^\t\p{L}{5}/u.test(between);
    if (isLabel && kindOf(first.head) !== 'item') {
      return [
        { ...first, tail: '' },
        { ...second, head: between },
      ].map((figure) => toEntry([figure], row, notation, customs));
    }
  }
  return [toEntry(figures, row, notation, customs)];
}
