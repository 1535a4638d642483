// A row under no label that we know: most often an item.
import { CLOSE_CALL, COST } from '../costs';
import type { Customs } from '../customs';
import type { Entry } from '../entries';
import type { Setting } from '../setting';
import { leave, type Tally } from '../tally';
import { as, asUnknownCharge, asUnread, isNet, isRateOfRows, omitted, type Ways } from './ways';

const SERVICE_RATES = [5, 5.5, 6, 7, 7.5, 8, 10];

/** The last row before the total, of the size of a tax, on a receipt that would otherwise lack one. */
function mayBeTax(tally: Tally, entry: Entry, { customs, taxes, beforeTotal }: Setting): boolean {
  if (entry !== beforeTotal || tally.stage !== 'items' || taxes.length > 0) return false;
  if (entry.count !== null || entry.earlier.length > 0) return false;
  const share = entry.cents / tally.items;
  return customs.wholePrices
    ? entry.cents % customs.cashStep > 0 && isRateOfRows(tally, entry, [10])
    : customs.taxOnTop && share > 0.04 && share < 0.12;
}

/** An odd amount between round prices and their tax, of the size of a service charge. */
function mayBeService(tally: Tally, entry: Entry, { customs, beforeTax }: Setting): boolean {
  if (entry !== beforeTax || tally.stage !== 'items' || !customs.wholePrices) return false;
  if (entry.count !== null || entry.earlier.length > 0) return false;
  return entry.cents % customs.cashStep > 0 && isRateOfRows(tally, entry, SERVICE_RATES);
}

/** The cost of taking a plain row for the item that it seems to be. */
function costAsItem(tally: Tally, entry: Entry, isCharge: boolean, customs: Customs): number {
  if (tally.stage !== 'items' || (entry.count === null && isRateOfRows(tally, entry)))
    return COST.odd;
  const isMenuPrice = !customs.wholePrices && /(?:[05]0|[27]5|9[59])$/.test(`${entry.cents}`);
  return isCharge && !isMenuPrice ? COST.unusual : 0;
}

/** An amount in brackets after a name may be a unit price, and not a negative one. */
const isSigned = ({ negative, spare }: Entry): boolean => negative && spare !== 0;

function asDiscount(tally: Tally, entry: Entry): Tally[] {
  if (entry.negative) return as('discount', tally, entry, isSigned(entry) ? 0 : COST.unusual);
  // Under anything but a subtotal, an unknown name could as well be a way of paying.
  const mayBePayment = !!tally.witness && tally.witness !== 'subtotal' && entry.rate === null;
  return tally.stage === 'summed'
    ? as('discount', tally, entry, COST.odd, mayBePayment)
    : as('discount', tally, entry, COST.guess, true).slice(0, 1);
}

function leftOut(tally: Tally, entry: Entry, setting: Setting): Tally {
  if (tally.stage === 'items') {
    const isNetSum = entry.count === null && entry.spare === null && isNet(tally, entry, setting);
    return isNetSum ? leave(tally, entry, COST.unusual) : omitted(tally, entry, COST.guess);
  }
  if (isSigned(entry)) return leave(tally, entry, entry.spare ?? COST.odd, tally.witness !== null);
  const isFooter = tally.witness === 'total' || tally.witness === 'payment';
  return leave(tally, entry, entry.spare ?? (isFooter ? COST.unusual : COST.odd));
}

export const item: Ways = (tally, entry, setting) => {
  const isTax = mayBeTax(tally, entry, setting);
  const isService = mayBeService(tally, entry, setting);
  // A speck can read as a minus.
  const cost =
    costAsItem(tally, entry, isTax || isService, setting.customs) +
    (isSigned(entry) ? COST.odd : 0);
  return [
    ...as('item', tally, entry, cost),
    ...asDiscount(tally, entry),
    ...(isTax ? as('tax', tally, entry, CLOSE_CALL, true) : []),
    ...(isService ? as('service', tally, entry, CLOSE_CALL, true) : []),
    ...asUnknownCharge(tally, entry, entry.count === null ? COST.unusual : COST.unexplained),
    leftOut(tally, entry, setting),
    ...(entry.scrap.length > 1 && tally.stage === 'items' ? asUnread(tally, entry) : []),
  ];
};
