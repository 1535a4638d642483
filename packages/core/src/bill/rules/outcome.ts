import type { BillEvent, Command, Decision, Refusal } from '../protocol';
import type { Bill, Claim, Item } from '../types';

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
  message: string,
  details?: Pick<Refusal, 'field' | 'claimedBy'>,
): Decision {
  return { ok: false, refusal: { status: STATUSES[code], code, message, ...details } };
}

export const noSuchItem = (): Decision =>
  refuse('item_not_found', 'That item is no longer on the bill');
export const noSuchPerson = (): Decision =>
  refuse('person_not_found', 'That person is no longer on the bill');

export function canClaim(bill: Bill, participantId: string): boolean {
  return bill.participants.some((person) => person.id === participantId && !person.withdrawn);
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
