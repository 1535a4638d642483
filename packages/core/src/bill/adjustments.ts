import { allocate } from '../money/allocate';
import type { Adjustment, AdjustmentKind } from './types';

/** What adjustments come to on one item, or on one person's part of it. */
export type Extras = Record<`${AdjustmentKind}Cents`, number>;

export const EXTRAS = ['discountCents', 'taxCents', 'serviceCents'] as const;

/** Divides each adjustment among its items by price. An item with none is left out. */
export function extrasByItem(
  items: readonly { id: string; priceCents: number }[],
  adjustments: readonly Omit<Adjustment, 'id'>[],
): Map<string, Extras> {
  const byItem = new Map<string, Extras>();
  const places = new Map(items.map(({ id }, place) => [id, place]));
  for (const { kind, cents, itemIds } of adjustments) {
    // In the bill's order, which settles ties.
    const own = [...new Set(itemIds)]
      .map((id) => places.get(id))
      .filter((place) => place !== undefined)
      .sort((a, b) => a - b)
      .map((place) => items[place]!);
    const free = own.every((item) => item.priceCents === 0);
    const parts = allocate(
      cents,
      own.map((item) => (free ? 1 : item.priceCents)),
    );
    const field = `${kind}Cents` as const;
    own.forEach(({ id }, place) => {
      if (!byItem.has(id)) byItem.set(id, { discountCents: 0, taxCents: 0, serviceCents: 0 });
      byItem.get(id)![field] += parts[place]!;
    });
  }
  return byItem;
}
