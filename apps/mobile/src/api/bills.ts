import type { BillSummary, BillView } from '@receipt-splitting/core';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { api } from './client';

export type BillRole = 'hosted' | 'joined';

export const billKeys = {
  all: ['bills'] as const,
  list: (role: BillRole) => ['bills', role] as const,
};

/** The account's bills, newest first, with the pages loaded so far joined into one list. */
export function useBillList(role: BillRole): UseInfiniteQueryResult<BillSummary[]> {
  return useInfiniteQuery({
    queryKey: billKeys.list(role),
    queryFn: ({ pageParam }) => api.listBills(role, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.bills),
  });
}

export function viewerHosts({ participants, viewerId }: BillView): boolean {
  return participants.some(({ id, isHost }) => isHost && id === viewerId);
}
