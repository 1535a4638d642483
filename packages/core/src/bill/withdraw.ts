import type { BillEvent } from './protocol';
import { releaseAll } from './rules/claims';
import { peopleChanged } from './rules/outcome';
import { amountsBySeat } from './split';
import type { Bill, Participant } from './types';

/**
 * Ends the links between an entry and those who pay for it or whom it pays for. What one of them
 * has paid towards the other goes to the other's own figure, so nobody is asked for it again.
 */
function unlinked(bill: Bill, participantId: string): Participant[] {
  const people = bill.participants.map((person) => ({ ...person }));
  const amounts = amountsBySeat(bill);
  const surplus = (person: Participant): number =>
    (person.paidCents ?? 0) - amounts[people.indexOf(person)]!.totalCents;

  function pass(from: Participant, to: Participant): void {
    const cents = Math.min(surplus(from), -surplus(to));
    if (cents <= 0) return;
    from.paidCents! -= cents;
    to.paid = true;
    to.paidAt ??= from.paidAt;
    to.paidCents = (to.paidCents ?? 0) + cents;
  }

  for (const person of people) {
    const payer = people.find(({ id }) => id === person.payerId);
    if (!payer || (person.id !== participantId && payer.id !== participantId)) continue;
    pass(payer, person);
    pass(person, payer);
    person.payerId = null;
  }
  return people;
}

/**
 * What deleting an account does to its entry on someone else's bill. Once the bill is locked or
 * anyone has paid, the now anonymous claims stay, so that nobody else's amount moves.
 */
export function withdrawal(bill: Bill, participantId: string): BillEvent[] {
  const people = unlinked(bill, participantId);
  const anonymous = { displayName: 'Deleted user', withdrawn: true };
  const amountsStand = bill.status === 'locked' || people.some((person) => person.paid);
  return [
    ...peopleChanged(bill, ({ id }) => ({
      ...people.find((person) => person.id === id),
      ...(id === participantId && anonymous),
    })),
    ...(amountsStand ? [] : releaseAll(bill, participantId)),
  ];
}
