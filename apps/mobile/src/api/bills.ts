import type { BillSummary, BillView } from '@receipt-splitting/core';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useSession } from '@/store/session';
import { api } from './client';
import { queryClient } from './queryClient';

export type BillRole = 'hosted' | 'joined';

export const billKeys = {
  all: ['bills'] as const,
  list: (role: BillRole) => ['bills', role] as const,
};

const listQuery = (role: BillRole) =>
  infiniteQueryOptions({
    queryKey: billKeys.list(role),
    queryFn: ({ pageParam }) => api.listBills(role, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });

/** The account's bills, newest first, with the pages loaded so far joined into one list. */
export function useBillList(role: BillRole): UseInfiniteQueryResult<BillSummary[]> {
  return useInfiniteQuery({
    ...listQuery(role),
    select: ({ pages }) => pages.flatMap((page) => page.bills),
  });
}

/** Fetches both lists, on show or not, so that the device has them when the connection goes. */
export function loadBillLists(): void {
  if (!useSession.getState().token) return;
  for (const role of ['hosted', 'joined'] as const)
    void queryClient.prefetchInfiniteQuery(listQuery(role));
}

export function viewerHosts({ participants, viewerId }: BillView): boolean {
  return participants.some(({ id, isHost }) => isHost && id === viewerId);
}
