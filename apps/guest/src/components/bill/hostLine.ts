import { formatAmount, isolateName, totalOf, type BillView } from '@receipt-splitting/core';

/** "$160.07 · Hosted by Maya": enough to tell a guest that this is their table. */
export function hostLine(bill: BillView, locale: string): string {
  const host = bill.participants.find((person) => person.isHost);
  const total = formatAmount(totalOf(bill), bill.currency, locale);
  return host ? `${total} · Hosted by ${isolateName(host.displayName)}` : total;
}
