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
  for (const { kind, cents, itemIds } of adjustments) {
    const chosen = new Set(itemIds);
    const own = items.filter(({ id }) => chosen.has(id));
    const free = own.every((item) => item.priceCents === 0);
    const parts = allocate(
      cents,
      own.map((item) => (free ? 1 : item.priceCents)),
    );
    own.forEach(({ id }, place) => {
      const extras = byItem.get(id) ?? { discountCents: 0, taxCents: 0, serviceCents: 0 };
      extras[`${kind}Cents`] += parts[place]!;
      byItem.set(id, extras);
    });
  }
  return byItem;
}
