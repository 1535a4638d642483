// A row labelled as a tax, a tip, a service charge, a discount or rounding.
import { COST } from '../costs';
import type { Entry } from '../entries';
import { leave, take, type Tally } from '../tally';
import {
  as,
  asDish,
  asUnread,
  isCounted,
  isRateOfRows,
  MAX_TAX_RATE,
  omitted,
  USUAL_RATES,
  type Ways,
} from './ways';

function withoutTax(tally: Tally, entry: Entry, onTop: boolean): Tally {
  // A tax without an amount, under the last sum, shows that sum to be from before the tax.
  if (entry.cents === 0) return leave(tally, entry, 0, onTop && !!tally.witness && tally.tax === 0);
  if (entry.cents === tally.tax) return leave(tally, entry, 0);
  const isBreakdown = tally.witness === 'total' && tally.tax > 0;
  return onTop && tally.items > 0 && !isBreakdown
    ? omitted(tally, entry, COST.unexplained)
    : leave(tally, entry, COST.slight);
}

export const tax: Ways = (tally, entry, { customs }) => {
  const onTop = customs.taxOnTop || isRateOfRows(tally, entry, USUAL_RATES);
  const tooLarge = entry.cents > MAX_TAX_RATE * tally.items;
  return [
    ...as('tax', tally, entry, tooLarge ? COST.unexplained : onTop ? 0 : COST.unusual, tooLarge),
    ...asDish(tally, entry, COST.odd),
    withoutTax(tally, entry, onTop),
    ...(tally.stage === 'summed' ? asUnread(tally, entry) : []),
  ];
};

export const taxNote: Ways = (tally, entry) => [
  leave(tally, entry, 0),
  ...entry.prices
    .filter(
      ({ cents, guess }) =>
        cents <= MAX_TAX_RATE * tally.items && (!guess || entry.earlier.includes(cents)),
    )
    .map(({ cents }) => take(tally, entry, 'tax', cents, COST.odd)),
  ...asDish(tally, entry, COST.odd, true),
];

export const tipOrService: Ways = (tally, entry) => {
  const role = entry.kind === 'tip' ? 'tip' : 'service';
  // Under a total that charges went into, it is a suggestion or a row of the tax table.
  const isAside = tally.witness === 'total' && (role === 'tip' || tally.running !== tally.items);
  return [
    ...as(role, tally, entry, role === 'service' && isCounted(tally, entry) ? COST.unusual : 0),
    ...asDish(tally, entry, COST.unusual),
    isAside ? leave(tally, entry, COST.unusual) : omitted(tally, entry, COST.unexplained),
  ];
};

export const discount: Ways = (tally, entry) => [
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

export const rounding: Ways = (tally, entry) => {
  const sign = entry.negative ? -1 : 1;
  return [
    take(tally, entry, 'rounding', sign * entry.cents, 0),
    take(tally, entry, 'rounding', -sign * entry.cents, COST.slight),
    leave(tally, entry, COST.odd),
  ];
};
