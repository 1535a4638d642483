import type { BillEvent } from './protocol';
import { releaseAll } from './rules/claims';
import { peopleChanged } from './rules/outcome';
import { amountsBySeat } from './split';
import type { Bill, Participant } from './types';

/**
 * Ends the links between an entry and those who pay for it or whom it pays for. Where two people
 * no longer share a balance, what one has paid towards the other goes to the other's own figure,
 * so nobody is asked for it again.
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

  const balanceOf = (person: Participant): string => person.payerId ?? person.id;
  const leaver = people.find(({ id }) => id === participantId)!;
  const group = people.filter((person) => balanceOf(person) === balanceOf(leaver));
  for (const person of leaver.payerId ? [leaver] : group) {
    for (const other of group) {
      pass(other, person);
      pass(person, other);
    }
    person.payerId = null;
  }
  return people;
}

/**
 * What deleting an account does to its entry on someone else's bill. Once the bill is locked or
 * anyone has paid, the now anonymous claims stay, so that nobody else's amount moves.
 */
export function withdrawal(bill: Bill, participantId: string): BillEvent[] {
  const amountsStand = bill.status === 'locked' || bill.participants.some(({ paid }) => paid);
  const { payerId } = bill.participants.find(({ id }) => id === participantId)!;
  // The host has paid the restaurant, so a share that the host took on stays off what is to collect.
  const staysHosts = amountsStand && bill.participants.some((p) => p.isHost && p.id === payerId);
  const people = staysHosts ? bill.participants : unlinked(bill, participantId);
  const anonymous = { displayName: 'Deleted user', withdrawn: true };
  return [
    ...peopleChanged(bill, ({ id }) => ({
      ...people.find((person) => person.id === id),
      ...(id === participantId && anonymous),
    })),
    ...(amountsStand ? [] : releaseAll(bill, participantId)),
  ];
}
