import { formatAmount } from '@receipt-splitting/core';
import type { Words } from '@receipt-splitting/words';

export type Money = (cents: number) => string;

/** Writes amounts in a bill's currency, as the reader does. One below 0 leads with a minus sign. */
export function moneyOf({ currency }: { currency: string }, { locale }: Words): Money {
  return (cents) => (cents < 0 ? '−' : '') + formatAmount(Math.abs(cents), currency, locale);
}
