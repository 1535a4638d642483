import { LIMITS } from '../../limits';
import { sum } from '../../money/allocate';
import { extrasByItem } from '../adjustments';
import { claimsByItem } from '../itemSplit';
import { isolateName } from '../names';
import type { Decision } from '../protocol';
import { subtotalOf, tipFromPercent } from '../totals';
import type { Adjustment, Bill, Claim, Contents, Item, ItemInput } from '../types';
import { leavesUnits } from './claims';
import { differences } from './differences';
import { accept, claimAdded, refuse, type CommandOf } from './outcome';

export const needsAnItem = (): Decision => refuse('invalid', 'noItems', { field: 'items' });

/** A deleted item leaves its adjustments, and one with no item left goes. */
function onItems(adjustments: Adjustment[], items: ItemInput[]): Adjustment[] {
  const present = new Set(items.map(({ id }) => id));
  return adjustments.flatMap(({ id, kind, cents, itemIds: chosen, label }) => {
    const itemIds = [...new Set(chosen)].filter((itemId) => present.has(itemId));
    return itemIds.length > 0 ? { id, kind, cents, itemIds, ...(label && { label }) } : [];
  });
}

function denyUnknownItems(bill: Bill, { items, adjustments = [] }: Contents): Decision | null {
  const known = new Set([...bill.items, ...items].map(({ id }) => id));
  const place = adjustments.findIndex(({ itemIds }) => !itemIds.every((id) => known.has(id)));
  if (place < 0) return null;
  return refuse('invalid', 'adjustsNoItem', { field: `adjustments.${place}.itemIds` });
}

function denyDiscounts(contents: Contents, adjustments: Adjustment[]): Decision | null {
  const extras = extrasByItem(contents.items, adjustments);
  const costs = contents.items.map(
    ({ id, priceCents }) => priceCents - (extras.get(id)?.discountCents ?? 0),
  );
  const item = contents.items[costs.findIndex((cost) => cost < 0)];
  if (item) {
    const place = adjustments.findIndex(
      (a) => a.kind === 'discount' && a.itemIds.includes(item.id),
    );
    const values = { name: isolateName(item.name) };
    return refuse('invalid', 'discountOverItem', { field: `adjustments.${place}.cents`, values });
  }
  if ((contents.discountCents ?? 0) <= sum(costs)) return null;
  return refuse('invalid', 'discountOverSubtotal', { field: 'discountCents' });
}

/** When more of an item come, whoever had it alone has had those that there were. */
function loneCount(old: Item | undefined, quantity: number, claims: Claim[]): Claim | null {
  const [lone] = claims;
  if (!old || !lone || claims.length > 1 || quantity <= old.quantity) return null;
  return lone.portions === null || old.quantity === 1 ? { ...lone, portions: old.quantity } : null;
}

/** The items as they are to be stored, and the claims that become counts. */
function restock(bill: Bill, inputs: ItemInput[]): { items: Item[]; counts: Claim[] } {
  const before = new Map(bill.items.map((item) => [item.id, item]));
  const groups = claimsByItem(bill.claims);
  const counts: Claim[] = [];
  const items = inputs.map(({ id, name, quantity, priceCents }, position) => {
    const claims = groups.get(id) ?? [];
    const count = loneCount(before.get(id), quantity, claims);
    if (count) counts.push(count);
    const counted = (count ? [count] : claims).some((claim) => leavesUnits({ quantity }, claim));
    return { id, name, quantity, priceCents, shared: before.get(id)?.shared || counted, position };
  });
  return { items, counts };
}

export function setContents(bill: Bill, { contents }: CommandOf<'setContents'>): Decision {
  if (bill.status === 'open' && contents.items.length === 0) return needsAnItem();
  const { tipPercent = null, serviceCents = 0, discountCents = 0 } = contents;
  const subtotal = subtotalOf(contents.items);
  const tipCents = tipPercent === null ? contents.tipCents : tipFromPercent(subtotal, tipPercent);
  if (tipCents > LIMITS.amountCents)
    return refuse('invalid', 'tipTooLarge', { field: 'tipPercent' });

  const adjustments = onItems(contents.adjustments ?? bill.adjustments, contents.items);
  const { items, counts } = restock(bill, contents.items);
  const fields = differences(bill, {
    items,
    adjustments,
    taxCents: contents.taxCents,
    tipCents,
    tipMode: contents.tipMode,
    tipPercent,
    serviceCents,
    discountCents,
    receiptTotalCents: contents.receiptTotalCents,
  });
  const unchanged = Object.keys(fields).length === 0;
  if ((contents.contentsVersion ?? bill.contentsVersion) !== bill.contentsVersion) {
    return unchanged ? accept() : refuse('stale_contents', 'staleContents');
  }
  const denial = denyUnknownItems(bill, contents) ?? denyDiscounts(contents, adjustments);
  if (denial || unchanged) return denial ?? accept();
  return accept([
    { type: 'bill.changed', fields: { ...fields, contentsVersion: bill.contentsVersion + 1 } },
    ...counts.map(({ itemId, participantId, portions }) =>
      claimAdded(itemId, participantId, portions),
    ),
  ]);
}
