// The amounts that a row's figures may stand for.
import { LIMITS } from '../limits';
import { COST } from './costs';
import type { Customs } from './customs';
import { endsRow, type Figure, type Notation } from './figures';
import { kindOf } from './labels';

export interface Price {
  cents: number;
  cost: number;
  /** The print does not say this amount. */
  guess?: boolean;
}

const isUnitPrice = ({ head, tail }: Figure): boolean =>
  /(?:@|^\(?\d+(?:[.,]\d+)?\s*(?:uni?d?|kg)?\s*[x×*])\s*(?:\p{Sc}|R[Mp]\.? ?)?$/iu.test(head) ||
  /^\s*(?:\/|ea)/i.test(tail) ||
  (/\)/.test(tail) && /\p{L}.*\([^)]*$/u.test(head) && !/\t\(\p{Sc}?$/u.test(head));

interface Pricing {
  prices: Price[];
  /** The cost of taking the figure for no line's price, where its print suggests that. */
  spare: number | null;
}

/** What the last figure of a row stands for, and whether it is a line's price at all. */
function pricing(figure: Figure, count: number | null, notation: Notation): Pricing {
  const { cents, form, head } = figure;
  const times = (cost: number, guess?: boolean): Price[] =>
    count && count > 1 ? [{ cents: cents * count, cost, guess }] : [];
  if (!endsRow(figure) && kindOf(head) === 'item') {
    return { prices: [{ cents, cost: head === '' ? COST.slight : COST.odd }], spare: 0 };
  }
  if (isUnitPrice(figure) && kindOf(head) === 'item') {
    return { prices: [{ cents, cost: COST.unusual }, ...times(COST.unusual)], spare: 0 };
  }

  if (form === 'smudged' && /\t\p{Sc}?$/u.test(head))
    return { prices: [{ cents, cost: 0 }], spare: COST.unusual };
  if (form === 'short' || form === 'smudged')
    return { prices: [{ cents, cost: COST.slight }], spare: 0 };
  if (form === 'bare' && !notation.whole) {
    const pointLost = { cents: cents / 10 ** notation.places, cost: COST.odd };
    return { prices: figure.printed.length > 2 ? [pointLost] : [], spare: 0 };
  }
  if (form === 'bare') {
    const inColumn = /[\t\p{Sc}\\]-?$/u.test(head) || (count !== null && figure.printed.length > 2);
    return inColumn
      ? { prices: [{ cents, cost: 0 }, ...times(COST.odd, true)], spare: COST.odd }
      : {
          prices: [{ cents, cost: COST.slight }],
          spare: figure.printed.length < 3 || figure.printed.length > 7 ? 0 : COST.unusual,
        };
  }
  // A currency sign read as a digit, or a digit of the name that touches the price.
  const shorter = /^\d\d/.test(figure.printed) ? Number(String(cents).slice(1)) : 0;
  return {
    prices: [
      { cents, cost: 0 },
      ...times(COST.odd, true),
      { cents: shorter, cost: COST.unexplained, guess: true },
    ],
    spare: null,
  };
}

/** The line's price is not always in the last column: a rate or a discount may follow it. */
function otherColumns(last: Figure, earlier: number[], customs: Customs): Price[] {
  const isRate = last.cents === 0 || customs.vatRates.includes(last.cents / 100);
  const repeats = earlier.length > 1 && new Set(earlier).size < earlier.length;
  return earlier
    .slice(-2)
    .reverse()
    .map((cents, at) =>
      at === 0 && (isRate || repeats || last.form !== 'amount')
        ? { cents, cost: COST.slight }
        : { cents, cost: COST.odd, guess: true },
    );
}

interface Row {
  figure: Figure;
  /** The same figure with, or without, the number before it as its thousands. */
  other: Figure | null;
  count: number | null;
  earlier: number[];
}

/** The likeliest first, each once, and none that a bill could not hold. */
export function pricesOf(
  { figure, other, count, earlier }: Row,
  notation: Notation,
  customs: Customs,
): Pricing & { cents: number } {
  const { prices, spare } = pricing(figure, count, notation);
  if (other) prices.push({ cents: other.cents, cost: COST.unusual });
  // "20,00" among whole prices has lost a digit.
  if (customs.wholePrices && /^\d{1,3}[.,]\d0$/.test(figure.printed)) {
    prices.push({ cents: figure.cents * 1000, cost: COST.odd, guess: true });
  }
  prices.push(...otherColumns(figure, earlier, customs));
  if (count && count > 1 && earlier[0]) {
    prices.push({ cents: count * earlier[0], cost: COST.unexplained, guess: true });
  }

  const isFirst = ({ cents }: Price, at: number): boolean =>
    prices.findIndex((first) => first.cents === cents) === at;
  return {
    prices: prices.filter(isFirst).filter(({ cents }) => cents > 0 && cents <= LIMITS.amountCents),
    spare,
    cents: prices[0]?.cents ?? 0,
  };
}
