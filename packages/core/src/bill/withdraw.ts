import type { BillEvent } from './protocol';
import { claimRemoved } from './rules/outcome';
import type { Bill } from './types';

/**
 * What deleting an account does to its entry on someone else's bill. A locked bill keeps the now
 * anonymous claims until it is unlocked, so that nobody else's amount moves.
 */
export function withdrawal(bill: Bill, participantId: string): BillEvent[] {
  const participants = bill.participants.map((person) =>
    person.id === participantId
      ? { ...person, displayName: 'Deleted user', withdrawn: true }
      : person,
  );
  const released =
    bill.status === 'locked'
      ? []
      : bill.claims.filter((claim) => claim.participantId === participantId);
  return [{ type: 'bill.changed', fields: { participants } }, ...released.map(claimRemoved)];
}
