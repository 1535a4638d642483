import type { BillEvent } from './protocol';
import type { Bill, Claim } from './types';

const sameClaim = (a: Omit<Claim, 'portions'>, b: Omit<Claim, 'portions'>): boolean =>
  a.itemId === b.itemId && a.participantId === b.participantId;

function upsert<T>(list: T[], entry: T, matches: (other: T) => boolean): T[] {
  const index = list.findIndex(matches);
  const next = list.slice();
  next[index < 0 ? list.length : index] = entry;
  return next;
}

function changesOf(bill: Bill, event: BillEvent): Partial<Bill> {
  switch (event.type) {
    case 'claim.added': {
      const claim = {
        itemId: event.itemId,
        participantId: event.participantId,
        portions: event.portions,
      };
      return { claims: upsert(bill.claims, claim, (other) => sameClaim(other, claim)) };
    }
    case 'claim.removed':
      return { claims: bill.claims.filter((claim) => !sameClaim(claim, event)) };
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
    case 'participant.joined': {
      const { participant } = event;
      return {
        participants: upsert(bill.participants, participant, ({ id }) => id === participant.id),
      };
    }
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

/** The bill after an event. What the event leaves alone keeps its identity, as does `version`. */
export function applyEvent<B extends Bill>(bill: B, event: BillEvent): B {
  return { ...bill, ...changesOf(bill, event) };
}

export function applyEvents<B extends Bill>(bill: B, events: readonly BillEvent[]): B {
  return events.reduce(applyEvent, bill);
}
