import type { Reason } from '@receipt-splitting/words';
import type { BillEvent, Command, Decision, Refusal } from '../protocol';
import type { Bill, Claim, Item, Participant } from '../types';

export type CommandOf<Type extends Command['type']> = Extract<Command, { type: Type }>;

const STATUSES: Record<Refusal['code'], Refusal['status']> = {
  invalid: 400,
  not_joined: 403,
  forbidden: 403,
  bill_not_found: 404,
  item_not_found: 404,
  person_not_found: 404,
  already_claimed: 409,
  conflict: 409,
  stale_contents: 409,
  bill_full: 409,
  locked: 423,
};

export function accept(events: BillEvent[] = []): Decision {
  return { ok: true, events };
}

export function refuse(
  code: Refusal['code'],
  reason: Reason,
  details?: Pick<Refusal, 'values' | 'field' | 'claimedBy'>,
): Decision {
  return { ok: false, refusal: { status: STATUSES[code], code, reason, ...details } };
}

export const noSuchItem = (): Decision => refuse('item_not_found', 'itemGone');
export const noSuchPerson = (): Decision => refuse('person_not_found', 'personGone');

export function findEntry(bill: Bill, participantId: string | null): Participant | undefined {
  return bill.participants.find((person) => person.id === participantId);
}

/** Like `findEntry`, but never a deleted account's. */
export function findPerson(bill: Bill, participantId: string | null): Participant | undefined {
  const entry = findEntry(bill, participantId);
  return entry?.withdrawn ? undefined : entry;
}

export function findLine(bill: Bill, itemId: string): { item: Item | undefined; claims: Claim[] } {
  return {
    item: bill.items.find((item) => item.id === itemId),
    claims: bill.claims.filter((claim) => claim.itemId === itemId),
  };
}

export function sharing(item: Item, shared: boolean): BillEvent[] {
  return item.shared === shared ? [] : [{ type: 'item.changed', item: { ...item, shared } }];
}

export function claimAdded(
  itemId: string,
  participantId: string,
  portions: number | null,
): BillEvent {
  return { type: 'claim.added', itemId, participantId, portions };
}

export function claimRemoved({ itemId, participantId }: Claim): BillEvent {
  return { type: 'claim.removed', itemId, participantId };
}

/** Gives each person the fields that `change` returns. No event if that changes nobody. */
export function peopleChanged(
  bill: Bill,
  change: (person: Participant) => Partial<Participant> | false,
): BillEvent[] {
  const participants = bill.participants.map((person) => {
    const fields = Object.entries(change(person));
    const same = fields.every(([name, value]) => person[name as keyof Participant] === value);
    return same ? person : { ...person, ...Object.fromEntries(fields) };
  });
  const changed = participants.some((person, seat) => person !== bill.participants[seat]);
  return changed ? [{ type: 'bill.changed', fields: { participants } }] : [];
}
