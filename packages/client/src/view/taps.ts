import type { BillCommand } from '../api/routes';
import type { ItemRow } from './itemRows';

// Each takes a row that is `editable`.
const targetOf = (row: ItemRow): { itemId: string; participantId: string } => ({
  itemId: row.id,
  participantId: row.subjectId ?? '',
});

/** A tap on the row. Joining a line whose units are being counted takes one of them. */
export function tapCommand(row: ItemRow): BillCommand {
  if (row.mine) return { type: 'unclaim', ...targetOf(row) };
  const counting = row.unclaimed && row.claimerIds.length > 0;
  return { type: 'claim', ...targetOf(row), ...(counting && { portions: 1 }) };
}

/** The one tap offered after an `already_claimed` refusal. */
export function shareCommand(row: ItemRow): BillCommand {
  return { type: 'claim', ...targetOf(row), share: true };
}

/** A new value of the row's stepper. Fewer than all units marks the item shared. */
export function countCommand(row: ItemRow, count: number): BillCommand {
  if (count < 1) return { type: 'unclaim', ...targetOf(row) };
  const plain = row.quantity === 1 && count === 1;
  return { type: 'claim', ...targetOf(row), portions: plain ? null : count };
}

/** A tap on the row's shared toggle. */
export function sharedCommand(row: ItemRow): BillCommand {
  return { type: 'setShared', itemId: row.id, shared: !row.shared };
}
