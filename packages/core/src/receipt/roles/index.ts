// The roles that a row can take after the rows above it, and what each costs in belief.
import type { Kind } from '../vocabulary';
import { discount, rounding, tax, taxNote, tipOrService } from './charges';
import { aside, note, part, payment, subtotal, total } from './otherRows';
import { item } from './plainRows';
import { asSum } from './sums';
import type { Ways } from './ways';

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
  note,
};

export const waysOn: Ways = (tally, entry, setting) => [
  ...(entry.kind === 'change' ? [] : asSum(tally, entry, setting.customs)),
  ...WAYS[entry.kind](tally, entry, setting),
];
