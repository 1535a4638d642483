// The roles that a row can take after the rows above it, and what each costs in belief.
import type { Kind } from '../vocabulary';
import { discount, rounding, tax, taxNote, tipOrService } from './charges';
import { aside, part, payment, subtotal, total } from './otherRows';
import { item } from './plainRows';
import { asSum } from './sums';
import type { Ways } from './ways';

export type { Setting } from './ways';

const WAYS: Record<Kind, Ways> = {
  item,
  tax,
  taxNote,
  tip: tipOrService,
  service: tipOrService,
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
