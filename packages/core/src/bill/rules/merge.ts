import type { Decision } from '../protocol';
import type { Bill, Claim, Participant } from '../types';
import { accept, findPerson, noSuchPerson, peopleChanged, refuse } from './outcome';

/** Where both entries claim an item, the earlier place and the larger stated count stay. */
function moveClaims(claims: Claim[], fromId: string, toId: string): Claim[] {
  const moved = new Map<string, Claim>();
  return claims.flatMap((claim) => {
    if (claim.participantId !== fromId && claim.participantId !== toId) return [claim];
    const earlier = moved.get(claim.itemId);
    if (earlier) {
      earlier.portions = Math.max(earlier.portions ?? 0, claim.portions ?? 0) || null;
      return [];
    }
    const kept = { ...claim, participantId: toId };
    moved.set(claim.itemId, kept);
    return [kept];
  });
}

/** Who pays for the merged entry. One that pays for others pays for itself: there are no chains. */
function mergedPayerId(bill: Bill, leaver: Participant, heir: Participant): string | null {
  const both: (string | null)[] = [leaver.id, heir.id];
  const paysForOthers = bill.participants.some(
    ({ id, payerId }) => both.includes(payerId) && !both.includes(id),
  );
  const candidates = heir.isHost ? [heir.payerId] : [heir.payerId, leaver.payerId];
  return paysForOthers ? null : (candidates.find((id) => id && !both.includes(id)) ?? null);
}

/** Two entries are one person: the heir takes over everything that was said of either. */
export function merge(bill: Bill, leaver: Participant, heirId: string): Decision {
  const heir = findPerson(bill, heirId);
  if (!heir) return noSuchPerson();
  if (heir === leaver) return refuse('invalid', 'mergeIntoSelf', { field: 'moveClaimsTo' });

  const merged: Partial<Participant> = {
    treated: heir.treated || leaver.treated,
    vacant: heir.vacant && (leaver.vacant || leaver.withdrawn),
    payerId: mergedPayerId(bill, leaver, heir),
    ...(leaver.paid && {
      paid: true,
      paidAt: heir.paidAt ?? leaver.paidAt,
      paidCents: (heir.paidCents ?? 0) + (leaver.paidCents ?? 0),
    }),
  };
  return accept([
    { type: 'bill.changed', fields: { claims: moveClaims(bill.claims, leaver.id, heirId) } },
    ...peopleChanged(bill, (person) =>
      person === heir ? merged : person.payerId === leaver.id && { payerId: heirId },
    ),
    { type: 'participant.removed', participantId: leaver.id, mergedInto: heirId },
  ]);
}
