import type { BillEvent } from './protocol';
import type { Bill, Claim } from './types';

type ClaimEvent = Extract<BillEvent, { type: 'claim.added' | 'claim.removed' }>;

/** One pass for any number of events: a bulk action on the largest bill has thousands. */
function withClaimEvents<B extends Bill>(bill: B, events: readonly ClaimEvent[]): B {
  if (events.length === 0) return bill;
  const keyOf = (claim: Omit<Claim, 'portions'>): string =>
    `${claim.itemId} ${claim.participantId}`;
  const touched = new Set(events.map((event) => event.itemId));
  const places = new Map<string, number>();
  const claims: (Claim | null)[] = bill.claims.map((claim, place) => {
    if (touched.has(claim.itemId)) places.set(keyOf(claim), place);
    return claim;
  });
  for (const event of events) {
    const key = keyOf(event);
    const place = places.get(key) ?? claims.length;
    if (event.type === 'claim.added') {
      const { itemId, participantId, portions } = event;
      claims[place] = { itemId, participantId, portions };
      places.set(key, place);
    } else {
      claims[place] = null;
      places.delete(key);
    }
  }
  return { ...bill, claims: claims.filter((claim) => claim !== null) };
}

function changesOf(bill: Bill, event: Exclude<BillEvent, ClaimEvent>): Partial<Bill> {
  switch (event.type) {
    case 'item.changed':
      return { items: bill.items.map((item) => (item.id === event.item.id ? event.item : item)) };
    case 'bill.locked':
      return { status: 'locked', lockedAt: event.lockedAt };
    case 'bill.unlocked':
      return { status: 'open', lockedAt: null };
    case 'paid.changed': {
      const { participantId, paid, paidAt, paidCents } = event;
      return {
        participants: bill.participants.map((person) =>
          person.id === participantId ? { ...person, paid, paidAt, paidCents } : person,
        ),
      };
    }
    case 'participant.joined':
      return bill.participants.some(({ id }) => id === event.participant.id)
        ? {}
        : { participants: [...bill.participants, event.participant] };
    case 'participant.removed':
      return {
        participants: bill.participants.filter((person) => person.id !== event.participantId),
        claims: bill.claims.filter((claim) => claim.participantId !== event.participantId),
      };
    case 'bill.changed': {
      if (!event.fields?.items) return event.fields ?? {};
      const kept = new Set(event.fields.items.map((item) => item.id));
      return { claims: bill.claims.filter((claim) => kept.has(claim.itemId)), ...event.fields };
    }
    case 'bill.deleted':
      return {};
  }
}

/** The bill after these events. What they leave alone keeps its identity, as does `version`. */
export function applyEvents<B extends Bill>(bill: B, events: readonly BillEvent[]): B {
  let next = bill;
  const waiting: ClaimEvent[] = [];
  for (const event of events) {
    if (event.type === 'claim.added' || event.type === 'claim.removed') {
      waiting.push(event);
      continue;
    }
    // An item's change never touches claims, so a run of them can wait across it.
    if (event.type !== 'item.changed') next = withClaimEvents(next, waiting.splice(0));
    next = { ...next, ...changesOf(next, event) };
  }
  return withClaimEvents(next, waiting);
}
