// A row labelled as a sum, a payment or a note, where it is not the sum of the rows above.
import { COST } from '../costs';
import type { Entry } from '../entries';
import { oneSlipApart } from '../figures';
import { leave, take, type Tally } from '../tally';
import { as, asDish, asUnknownCharge, isNet, type Ways } from './ways';

/** "1 Total Meltdown". Any other sum that counted as an item would hide the rows that are missing. */
const asCountedDish = (tally: Tally, entry: Entry): Tally[] =>
  tally.stage === 'items' && entry.count !== null && /\p{L}{3} \p{L}{3}/u.test(entry.label)
    ? as('item', tally, entry, COST.unexplained, true)
    : [];

export const subtotal: Ways = (tally, entry, setting) => {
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

export const part: Ways = (tally, entry) => [
  {
    ...leave(tally, entry, COST.slight),
    stage: tally.stage === 'items' && tally.items > 0 ? 'charged' : tally.stage,
  },
  ...asDish(tally, entry, COST.odd, true),
];

export const total: Ways = (tally, entry, setting) => {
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

export const payment: Ways = (tally, entry) => [
  leave(tally, entry, entry.spare ?? COST.unusual),
  ...(entry.cents < tally.running ? [take(tally, entry, 'prepaid', entry.cents, COST.odd)] : []),
  ...asDish(tally, entry, COST.odd),
];

export const aside: Ways = (tally, entry) => [
  leave(tally, entry, 0),
  ...asDish(tally, entry, COST.odd),
];

/** "Savings" reports a discount on one receipt, and with a minus is the discount on another. */
export const note: Ways = (tally, entry, setting) =>
  entry.negative && entry.spare === null
    ? [
        leave(tally, entry, tally.stage === 'items' ? COST.unusual : 0),
        ...as('discount', tally, entry, COST.slight),
      ]
    : aside(tally, entry, setting);
