import {
  isolateName,
  type Adjustment,
  type AdjustmentKind,
  type Extras,
} from '@receipt-splitting/core';
import type { Words } from '@receipt-splitting/words';
import type { Money } from './money';

export const KINDS: AdjustmentKind[] = ['discount', 'tax', 'service'];

/** What a kind of adjustment adds. A discount's is below 0. */
export function signedCents(extras: Extras, kind: AdjustmentKind): number {
  return kind === 'discount' ? -extras.discountCents : extras[`${kind}Cents`];
}

/** The host's own name for these items' adjustments of one kind, if they all have the same. */
export function labelOf(
  adjustments: Adjustment[],
  kind: AdjustmentKind,
  itemIds: string[],
): string | undefined {
  const [label, ...others] = adjustments
    .filter((one) => one.kind === kind && one.itemIds.some((id) => itemIds.includes(id)))
    .map((one) => one.label);
  return label && others.every((other) => other === label) ? isolateName(label) : undefined;
}

/** "Comp −$30.00 · Liquor tax +$2.40", or null for an item that has none. */
export function extrasText(
  adjustments: Adjustment[],
  itemId: string,
  extras: Extras | undefined,
  { words, money }: { words: Words; money: Money },
): string | null {
  const parts = KINDS.flatMap((kind) => {
    const cents = extras ? signedCents(extras, kind) : 0;
    if (cents === 0) return [];
    const label = labelOf(adjustments, kind, [itemId]) ?? words.say(`table.charge.${kind}`);
    return `${label} ${cents > 0 ? '+' : ''}${money(cents)}`;
  });
  return parts.join(' · ') || null;
}
