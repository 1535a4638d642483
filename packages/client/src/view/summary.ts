import { formatAmount, isolateName, totalOf, type BillView } from '@receipt-splitting/core';
import { peopleRows } from './people';

/** Who owes what, as plain text for the group chat. */
export function summaryText(bill: BillView, locale: string): string {
  const money = (cents: number): string => formatAmount(cents, bill.currency, locale);
  const locked = bill.status === 'locked';
  const shares = peopleRows(bill, locale)
    .filter((row) => !row.withdrawn && (row.totalCents > 0 || row.paid))
    .map((row) => `${row.name}: ${row.amount}${row.paid ? ` (${row.balance ?? 'paid'})` : ''}`);
  if (bill.unassigned.totalCents) {
    shares.push(`${locked ? 'Unassigned' : 'Unclaimed'}: ${money(bill.unassigned.totalCents)}`);
  }
  const closing = [
    !locked && 'The bill is still open, so amounts may change.',
    bill.payHandle && `Pay ${isolateName(bill.payHandle)}`,
    bill.shareUrl,
  ];
  return [[`${isolateName(bill.title)}: ${money(totalOf(bill))}`], shares, closing]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
