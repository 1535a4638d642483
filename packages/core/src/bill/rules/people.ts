import { LIMITS } from '../../limits';
import { newParticipant } from '../create';
import type { BillEvent, Decision } from '../protocol';
import { claimsByItem, splitBill, splitItem } from '../split';
import type { Bill, Claim, Item, Participant } from '../types';
import { accept, canClaim, noSuchPerson, refuse, type CommandOf } from './outcome';

const findPerson = (bill: Bill, id: string): Participant | undefined =>
  bill.participants.find((person) => person.id === id);

export function addPerson(
  bill: Bill,
  person: CommandOf<'join' | 'addPerson'>,
  now: string,
): Decision {
  if (findPerson(bill, person.id)) return accept();
  if (bill.participants.length >= LIMITS.participants) {
    return refuse('bill_full', `This bill is full: it holds ${LIMITS.participants} people`);
  }
  return accept([{ type: 'participant.joined', participant: newParticipant(person, now) }]);
}

/** Beside a count, a plain claim stands for the whole units that it pays for. */
function largerCount(item: Item, claims: Claim[], entries: string[]): number | null {
  const { units } = splitItem(item, claims);
  const both = claims.filter((claim) => entries.includes(claim.participantId));
  if (both.every((claim) => claim.portions === null)) return null;
  return Math.floor(Math.max(...both.map((claim) => units[claims.indexOf(claim)]!)));
}

/** Where both entries claim an item, the earlier place and the larger count stay. */
function moveClaims(bill: Bill, fromId: string, toId: string): Claim[] {
  const entries = [fromId, toId];
  const groups = claimsByItem(bill.claims);
  const moved = new Map<string, Claim>();
  return bill.claims.flatMap((claim) => {
    if (!entries.includes(claim.participantId)) return [claim];
    const earlier = moved.get(claim.itemId);
    if (earlier) {
      const item = bill.items.find(({ id }) => id === claim.itemId)!;
      earlier.portions = largerCount(item, groups.get(item.id)!, entries);
      return [];
    }
    const kept = { ...claim, participantId: toId };
    moved.set(claim.itemId, kept);
    return [kept];
  });
}

export function removePerson(bill: Bill, command: CommandOf<'removePerson'>): Decision {
  const leaver = findPerson(bill, command.participantId);
  if (!leaver) return accept();
  if (leaver.isHost) return refuse('conflict', 'The host can’t be removed');

  const events: BillEvent[] = [];
  if (command.moveClaimsTo !== undefined) {
    if (!canClaim(bill, command.moveClaimsTo)) return noSuchPerson();
    const heir = findPerson(bill, command.moveClaimsTo)!;
    if (heir === leaver) {
      return refuse('invalid', 'Choose someone else to take the claims', { field: 'moveClaimsTo' });
    }
    const claims = moveClaims(bill, leaver.id, heir.id);
    events.push({ type: 'bill.changed', fields: { claims } });
    if (leaver.paid) {
      events.push({
        type: 'paid.changed',
        participantId: heir.id,
        paid: true,
        paidAt: heir.paidAt ?? leaver.paidAt,
        paidCents: (heir.paidCents ?? 0) + (leaver.paidCents ?? 0),
      });
    }
  }
  return accept([...events, { type: 'participant.removed', participantId: leaver.id }]);
}

export function setPaid(
  bill: Bill,
  { participantId, paid, paidCents }: CommandOf<'setPaid'>,
  now: string,
): Decision {
  const person = findPerson(bill, participantId);
  if (!person) return noSuchPerson();
  const restated = paid && paidCents !== undefined && paidCents !== person.paidCents;
  if (person.paid === paid && !restated) return accept();
  const share = splitBill(bill).shares[bill.participants.indexOf(person)]!;
  const mark = paid
    ? { paidAt: now, paidCents: paidCents ?? share.totalCents }
    : { paidAt: null, paidCents: null };
  return accept([{ type: 'paid.changed', participantId, paid, ...mark }]);
}
