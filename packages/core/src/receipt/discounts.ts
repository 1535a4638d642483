// Says what each discount is for: an item that it cancels, an item that it lowers, or the bill.
import { LIMITS } from '../limits';
import { sum } from '../money/allocate';
import { toName } from './items';
import { hasWords, kindOf, mentions } from './labels';
import { lettersOf, readAlike } from './letters';
import type { Step } from './tally';
import type { ReceiptAdjustment } from './types';
import { ITEM_OFFERS, VOIDS } from './vocabulary';

export interface Discounted {
  /** Without those that were cancelled. */
  items: Step[];
  adjustments: ReceiptAdjustment[];
  billCents: number;
}

/** The items printed above a row, the nearest first. */
const itemsAbove = (row: Step, items: Step[]): Step[] =>
  items.filter((item) => item.entry.row < row.entry.row).reverse();

function names(discount: Step, item: Step): boolean {
  const [label, name] = [discount.entry.label, item.entry.label];
  return hasWords(name) && (lettersOf(label).includes(lettersOf(name)) || readAlike(label, name));
}

function cancelledBy(discount: Step, items: Step[]): Step | undefined {
  const { label, above } = discount.entry;
  const samePrice = itemsAbove(discount, items).filter((item) => item.cents === discount.cents);
  const named = samePrice.find((item) => names(discount, item));
  if (mentions(label, VOIDS) || mentions(above, VOIDS)) return named ?? samePrice[0];
  // The dish again, with a minus.
  return kindOf(label) === 'item' ? named : undefined;
}

function loweredBy(discount: Step, items: Step[]): Step | undefined {
  const above = itemsAbove(discount, items);
  const [nearest] = above;
  if (!nearest || !discount.amongItems || items.length === 1) return undefined;
  const { label, rate } = discount.entry;
  const isRateOf = (cents: number): boolean =>
    rate !== null && Math.abs((cents * rate) / 100 - discount.cents) <= 1 + discount.cents / 500;
  const named = above.find((item) => names(discount, item));
  if (named || isRateOf(nearest.cents)) return named ?? nearest;
  if (isRateOf(sum(above.map((item) => item.cents)))) return undefined;
  // Under the last item, a discount is the bill's unless it says otherwise.
  const isOffer = mentions(label, ITEM_OFFERS);
  if (above.length === items.length && !isOffer) return undefined;
  const inFull = isOffer ? above.find((item) => item.cents === discount.cents) : undefined;
  return nearest.cents >= discount.cents ? nearest : inFull;
}

export function placeDiscounts(printed: Step[], discounts: Step[]): Discounted {
  let items = printed;
  const lowering = discounts.filter((discount) => {
    const cancelled = cancelledBy(discount, items);
    items = items.filter((item) => item !== cancelled);
    return !cancelled;
  });

  const left = items.map((item) => item.cents);
  const adjustments: ReceiptAdjustment[] = [];
  let billCents = 0;
  for (const discount of lowering) {
    const { cents, entry } = discount;
    const index = items.indexOf(loweredBy(discount, items)!);
    if (cents > (left[index] ?? 0) || adjustments.length === LIMITS.adjustments) {
      billCents += cents;
      continue;
    }
    left[index]! -= cents;
    const label = hasWords(entry.label) && toName(entry.label, LIMITS.itemName);
    adjustments.push({
      kind: 'discount',
      cents,
      itemIndexes: [index],
      ...(label ? { label } : {}),
    });
  }
  return { items, adjustments, billCents };
}
