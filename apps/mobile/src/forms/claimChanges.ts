import {
  applyEvents,
  claimsByItem,
  decide,
  extrasByItem,
  itemLines,
  nameKey,
  type BillView,
  type Item,
  type ItemInput,
} from '@receipt-splitting/core';
import type { TypedContents } from './readContents';

/** What a save would do to the claims on one item, beyond following its price. */
export interface ClaimChange {
  kind: 'dropped' | 'renamed' | 'moved';
  item: Item;
  /** The item's name after the save. */
  name: string;
  participantIds: string[];
}

/** The rows whose claims a save could touch, whoever holds them by then. */
export function reshapedItems(bill: BillView, items: ItemInput[]): Item[] {
  const typed = new Map(items.map((item) => [item.id, item]));
  return bill.items.filter(({ id, name, quantity }) => {
    const next = typed.get(id);
    return !next || nameKey(next.name) !== nameKey(name) || next.quantity !== quantity;
  });
}

/** What each claim on an item costs, after the item's discounts. */
function costsOf(bill: BillView, item: Item): number[] {
  const claims = bill.claims.filter(({ itemId }) => itemId === item.id);
  const extras = extrasByItem(bill.items, bill.adjustments).get(item.id);
  const lines = itemLines(item, claims, extras).slice(0, claims.length);
  return lines.map(({ cents, discountCents }) => cents - discountCents);
}

function movesCosts(bill: BillView, item: Item, saved: BillView, next: Item): boolean {
  if (next.quantity === item.quantity) return false;
  const after = costsOf(saved, next);
  return costsOf(bill, item).some((cents, place) => Math.abs(after[place]! - cents) > 1);
}

export function claimChanges(bill: BillView, contents: TypedContents): ClaimChange[] {
  const actor = { participantId: bill.viewerId, signedIn: true };
  const decision = decide(bill, actor, { type: 'setContents', contents }, new Date().toISOString());
  if (!decision.ok) return [];
  const saved = applyEvents(bill, decision.events);
  const before = claimsByItem(bill.claims);

  return reshapedItems(bill, contents.items).flatMap((item) => {
    const claims = before.get(item.id);
    if (!claims) return [];
    const next = saved.items.find(({ id }) => id === item.id);
    const change = (kind: ClaimChange['kind']): ClaimChange => ({
      kind,
      item,
      name: (next ?? item).name,
      participantIds: claims.map((claim) => claim.participantId),
    });
    if (!next) return change('dropped');
    if (nameKey(next.name) !== nameKey(item.name)) return change('renamed');
    return movesCosts(bill, item, saved, next) ? change('moved') : [];
  });
}
