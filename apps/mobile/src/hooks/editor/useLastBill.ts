import type { BillView } from '@receipt-splitting/core';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/api/client';

export type Habits = Pick<BillView, 'tipPercent' | 'payHandle'>;

/** What the host chose on the last bill that they shared before this one, to offer it again. */
export function useLastBill(shareCode: string, enabled: boolean): Habits | null {
  const { data } = useQuery({
    queryKey: ['last-bill', shareCode],
    enabled,
    staleTime: Infinity,
    queryFn: async () => {
      const { bills } = await api.listBills('hosted');
      const last = bills.find((bill) => bill.status !== 'draft' && bill.shareCode !== shareCode);
      if (!last) return null;
      const { tipPercent, payHandle } = await api.getBill(last.shareCode);
      return { tipPercent, payHandle };
    },
  });
  return (enabled && data) || null;
}
