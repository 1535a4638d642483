import { formatAmount } from '@receipt-splitting/core';
import { useLocale } from '@/hooks/useLocale';

export function useMoney(currency: string): (cents: number) => string {
  const locale = useLocale();
  return (cents) => formatAmount(cents, currency, locale);
}
