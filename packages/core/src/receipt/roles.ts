// The roles that a row can take after the rows above it, and what each costs in belief.
import { COST } from './costs';
import type { Customs } from './customs';
import type { Entry } from './entries';
import { oneSlipApart } from './figures';
import { asSum, MAX_TAX_RATE } from './sums';
import { leave, take, type Role, type Tally } from './tally';

export interface Setting {
  customs: Customs;
  /** Some row is labelled as a total, whether or not its amount was read. */
  namesTotal: boolean;
  /** Each amount of tax that the receipt prints, and their sum. */
  taxes: number[];
}

type Ways = (tally: Tally, entry: Entry, setting: Setting) => Tally[];

const USUAL_RATES = [6, 10, 11];

/** Whether the amount is its stated rate of the rows above, and so comes on top of them. */
function isRateOfRows(tally: Tally, { cents, rate }: Entry, rates: number[] = []): boolean {
  const bases = [tally.running, tally.items, tally.items - tally.discount];
  return (rate ? [rate] : rates).some((percent) =>
    bases.some((base) => {
      const off = (divisor: number): number => Math.abs((base * percent) / divisor - cents);
      return off(100) <= Math.max(1, cents / 500) && off(100 + percent) > off(100) + 1;
    }),
  );
}

/** The row in one role, at each amount that it may stand for. */
function as(role: Role, tally: Tally, entry: Entry, cost: number, guess: boolean = false): Tally[] {
  return entry.prices.map((price) =>
    take(tally, entry, role, price.cents, cost + price.cost, guess || price.guess),
  );
}

/** Leaves out a row that should count, which is a guess unless its print gives a reason. */
const omitted = (tally: Tally, entry: Entry, cost: number): Tally =>
  leave(tally, entry, entry.spare ?? cost, entry.spare === null);

const isCounted = (tally: Tally, entry: Entry): boolean =>
  tally.stage === 'items' &&
  entry.count !== null &&
  /^\W?\d/.test(entry.label) &&
  !isRateOfRows(tally, entry);

/** A dish whose name reads like something else. A count before the name speaks for that. */
function asDish(tally: Tally, entry: Entry, cost: number, guess: boolean = false): Tally[] {
  if (tally.stage !== 'items') return [];
  const counted = isCounted(tally, entry);
  return as('item', tally, entry, counted ? COST.slight : cost, guess && !counted);
}

/** "1 Total Meltdown". Any other sum that counted as an item would hide the rows that are missing. */
const asCountedDish = (tally: Tally, entry: Entry): Tally[] =>
  tally.stage === 'items' && entry.count !== null && /\p{L}{3} \p{L}{3}/u.test(entry.label)
    ? as('item', tally, entry, COST.unexplained, true)
    : [];

/** A charge under a name that we do not know. The items must be certain without it. */
function asUnknownCharge(tally: Tally, entry: Entry, cost: number): Tally[] {
  if (entry.cents > MAX_TAX_RATE * tally.items) return [];
  if (isRateOfRows(tally, entry)) return as('tax', tally, entry, 0);
  return tally.stage === 'items' ? [] : as('tax', tally, entry, cost, tally.stage !== 'summed');
}

/** An odd amount of the size of a tax, on a receipt that would otherwise lack one. */
function looksLikeTax(tally: Tally, entry: Entry, { customs, taxes }: Setting): boolean {
  const { cents, count, earlier } = entry;
  if (count !== null || earlier.length > 0 || taxes.some((tax) => tax > 0)) return false;
  if (customs.wholePrices) return cents % customs.cashStep > 0 && isRateOfRows(tally, entry, [10]);
  const share = cents / tally.items;
  return (
    customs.taxOnTop && share > 0.04 && share < 0.12 && !/(?:[05]0|[27]5|9[59])$/.test(`${cents}`)
  );
}

const item: Ways = (tally, entry, setting) => {
  const { stage, witness } = tally;
  const isTax = stage === 'items' && looksLikeTax(tally, entry, setting);
  const isCharge = stage === 'items' && entry.count === null && isRateOfRows(tally, entry);
  const late = {
    items: isCharge ? COST.odd : isTax ? COST.unusual : 0,
    charged: COST.odd,
    summed: COST.odd,
  }[stage];
  const signed = entry.negative && entry.spare !== 0;
  const afterTotal = witness === 'total' || witness === 'payment';
  return [
    ...as('item', tally, entry, late + (signed ? COST.odd : 0)),
    ...(signed
      ? as('discount', tally, entry, 0)
      : stage === 'summed' || entry.negative
        ? as('discount', tally, entry, entry.negative ? COST.unusual : COST.odd)
        : as('discount', tally, entry, COST.guess, true).slice(0, 1)),
    ...(isTax ? as('tax', tally, entry, COST.slight, true) : []),
    ...asUnknownCharge(tally, entry, entry.count === null ? COST.unusual : COST.unexplained),
    stage === 'items'
      ? omitted(tally, entry, COST.guess)
      : leave(
          tally,
          entry,
          entry.spare ?? (afterTotal && !signed ? COST.unusual : COST.odd),
          signed && witness !== null,
        ),
    ...(entry.scrap.length > 1 && stage === 'items' && !tally.unread
      ? [{ ...tally, cost: tally.cost + COST.guess, unread: entry }]
      : []),
  ];
};

const tax: Ways = (tally, entry, { customs }) => {
  const onTop = customs.taxOnTop || isRateOfRows(tally, entry, USUAL_RATES);
  const tooLarge = entry.cents > MAX_TAX_RATE * tally.items;
  const restated = entry.cents > 0 && entry.cents === tally.tax;
  const isUnread = entry.cents === 0;
  const mayBeUnread = tally.stage === 'summed' && !tally.unread;
  return [
    ...as('tax', tally, entry, tooLarge ? COST.unexplained : onTop ? 0 : COST.unusual, tooLarge),
    ...asDish(tally, entry, COST.odd),
    isUnread
      ? leave(tally, entry, 0, customs.taxOnTop && tally.witness !== null && tally.tax === 0)
      : onTop && !restated && tally.items > 0 && !(tally.witness === 'total' && tally.tax > 0)
        ? omitted(tally, entry, COST.unexplained)
        : leave(tally, entry, restated ? 0 : COST.slight),
    ...(mayBeUnread ? [{ ...tally, cost: tally.cost + COST.guess, unread: entry }] : []),
  ];
};

const taxNote: Ways = (tally, entry) => [
  leave(tally, entry, 0),
  ...entry.prices
    .filter(
      ({ cents, guess }) =>
        cents <= MAX_TAX_RATE * tally.items && (!guess || entry.earlier.includes(cents)),
    )
    .map(({ cents }) => take(tally, entry, 'tax', cents, COST.odd)),
  ...asDish(tally, entry, COST.odd, true),
];

const extra: Ways = (tally, entry) => {
  const role = entry.kind === 'tip' ? 'tip' : 'service';
  // Under a total that charges went into, it is a suggestion or a row of the tax table.
  const isAside = tally.witness === 'total' && (role === 'tip' || tally.running !== tally.items);
  return [
    ...as(role, tally, entry, role === 'service' && isCounted(tally, entry) ? COST.unusual : 0),
    ...asDish(tally, entry, COST.unusual),
    isAside ? leave(tally, entry, COST.unusual) : omitted(tally, entry, COST.unexplained),
  ];
};

const discount: Ways = (tally, entry) => [
  ...as('discount', tally, entry, 0),
  ...asDish(tally, entry, entry.negative ? COST.unexplained : COST.unusual),
  // Prices and totals are often printed with the discount already taken off.
  leave(
    tally,
    entry,
    entry.cents === tally.discount ? 0 : (entry.spare ?? COST.odd),
    tally.witness !== null && tally.discount === 0 && entry.spare === null,
  ),
];

const rounding: Ways = (tally, entry) => {
  const sign = entry.negative ? -1 : 1;
  return [
    take(tally, entry, 'rounding', sign * entry.cents, 0),
    take(tally, entry, 'rounding', -sign * entry.cents, COST.slight),
    leave(tally, entry, COST.odd),
  ];
};

/** Whether a sum is the rows without the tax that is inside them. */
function isNet({ running }: Tally, { cents }: Entry, { customs, taxes }: Setting): boolean {
  const near = (amount: number): boolean =>
    Math.abs(amount - running) <= Math.max(1, running / 5000);
  return (
    !customs.taxOnTop &&
    cents < running &&
    (taxes.some((tax) => tax === cents || near(cents + tax)) ||
      customs.vatRates.some((rate) => near(cents * (1 + rate / 100))))
  );
}

const subtotal: Ways = (tally, entry, setting) => {
  const isAside =
    isNet(tally, entry, setting) || (tally.witness === 'total' && entry.cents < tally.running);
  const misread = oneSlipApart(entry.cents, tally.running);
  return [
    leave(
      tally,
      entry,
      entry.spare ?? (isAside ? COST.slight : misread ? COST.odd : COST.unexplained),
    ),
    ...(2 * entry.cents < tally.items
      ? asDish(tally, entry, COST.odd, true)
      : asCountedDish(tally, entry)),
    ...asUnknownCharge(tally, entry, COST.unexplained),
  ];
};

const part: Ways = (tally, entry) => [
  {
    ...leave(tally, entry, COST.slight),
    stage: tally.stage === 'items' && tally.items > 0 ? 'charged' : tally.stage,
  },
  ...asDish(tally, entry, COST.odd, true),
];

/** A total that the rows do not come to. */
const total: Ways = (tally, entry, setting) => {
  const { cents } = entry;
  const { running, witness } = tally;
  const isAside =
    entry.spare !== null ||
    isNet(tally, entry, setting) ||
    (witness === 'total' && cents < running && (2 * cents <= running || entry.earlier.length > 0));
  if (isAside) return [leave(tally, entry, cents === 0 ? 0 : COST.slight)];
  const misread = oneSlipApart(cents, running);
  const cost = misread || cents < running ? COST.unexplained : COST.guess + COST.unusual;
  return [
    leave(tally, entry, cost, witness !== null || (!misread && cents > running)),
    ...asCountedDish(tally, entry),
    ...asUnknownCharge(tally, entry, COST.unexplained),
  ];
};

const payment: Ways = (tally, entry) => [
  leave(tally, entry, entry.spare ?? COST.unusual),
  ...(entry.cents < tally.running ? [take(tally, entry, 'prepaid', entry.cents, COST.odd)] : []),
  ...asDish(tally, entry, COST.odd),
];

const aside: Ways = (tally, entry) => [leave(tally, entry, 0), ...asDish(tally, entry, COST.odd)];

const WAYS: Record<Entry['kind'], Ways> = {
  item,
  tax,
  taxNote,
  tip: extra,
  service: extra,
  discount,
  rounding,
  subtotal,
  part,
  total,
  payment,
  change: aside,
  note: aside,
};

export const waysOn: Ways = (tally, entry, setting) => [
  ...(entry.kind === 'change' ? [] : asSum(tally, entry, setting.customs)),
  ...WAYS[entry.kind](tally, entry, setting),
];
