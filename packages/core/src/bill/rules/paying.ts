import { reckon } from '../balances';
import type { Decision } from '../protocol';
import type { Bill, Participant } from '../types';
import {
  accept,
  findEntry,
  findPerson,
  noSuchPerson,
  peopleChanged,
  refuse,
  type CommandOf,
} from './outcome';

/** The figure that makes an unmarked person's balance come out even. */
function owedBy(bill: Bill, person: Participant): number {
  const seat = bill.participants.indexOf(person);
  const { shares, balances } = reckon(bill);
  const { owedCents, paidCents } = balances[seat]!;
  return person.payerId ? shares[seat]!.totalCents : Math.max(owedCents - paidCents, 0);
}

export function setPaid(
  bill: Bill,
  { participantId, paid, paidCents }: CommandOf<'setPaid'>,
  now: string,
): Decision {
  const person = findEntry(bill, participantId);
  if (!person) return noSuchPerson();
  const restated = paid && paidCents !== undefined && paidCents !== person.paidCents;
  if (person.paid === paid && !restated) return accept();
  const mark = paid
    ? { paidAt: now, paidCents: paidCents ?? owedBy(bill, person) }
    : { paidAt: null, paidCents: null };
  return accept([{ type: 'paid.changed', participantId, paid, ...mark }]);
}

/** Anyone but the host can only take someone on, or end a link that they are part of. */
function denyLink(
  actor: Participant,
  person: Participant,
  payerId: string | null,
): Decision | null {
  if (payerId === null) {
    const isParty = actor === person || actor.id === person.payerId;
    return isParty ? null : refuse('forbidden', 'hostOnly');
  }
  if (payerId !== actor.id || person.isHost) return refuse('forbidden', 'hostOnly');
  if (person.paidCents) return refuse('forbidden', 'paidTheirOwn');
  return person.payerId ? refuse('conflict', 'hasPayer') : null;
}

export function setPayer(
  bill: Bill,
  actor: Participant,
  { participantId, payerId }: CommandOf<'setPayer'>,
): Decision {
  const person = (payerId === null ? findEntry : findPerson)(bill, participantId);
  const payer = findPerson(bill, payerId);
  if (!person || (payerId !== null && !payer)) return noSuchPerson();
  if (person.payerId === payerId) return accept();
  if (payer === person) return refuse('invalid', 'ownPayer', { field: 'payerId' });
  const denial = !actor.isHost && denyLink(actor, person, payerId);
  if (denial) return denial;
  if (payer && (payer.payerId || bill.participants.some((p) => p.payerId === participantId))) {
    return refuse('conflict', 'payerChain');
  }
  return accept(peopleChanged(bill, ({ id }) => id === participantId && { payerId }));
}
