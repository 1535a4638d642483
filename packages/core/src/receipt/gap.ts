import { sum } from '../money/allocate';
import type { ReceiptAmounts } from './types';

/** How far the rows and charges fall short of the printed total. Null without a total. */
export function receiptGap(receipt: ReceiptAmounts): number | null {
  if (receipt.totalCents === null) return null;
  const { items, adjustments, taxCents, tipCents, serviceCents, discountCents } = receipt;
  const rows = sum([
    ...items.map((item) => item.priceCents),
    ...adjustments.map(({ kind, cents }) => (kind === 'discount' ? -cents : cents)),
  ]);
  return receipt.totalCents - (rows + taxCents + tipCents + serviceCents - discountCents);
}
