import type { BillView } from '@receipt-splitting/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/api/client';
import { readUnsavedEdit, type UnsavedEdit } from '@/store/unsavedEdits';

export interface EditableBill {
  bill: BillView;
  unsaved: UnsavedEdit | null;
}

/** Reads the bill once per visit: a refetch in the background would replace what is being typed. */
export function useEditableBill(shareCode: string): UseQueryResult<EditableBill> {
  return useQuery({
    queryKey: ['editor', shareCode],
    queryFn: async () => {
      const bill = await api.getBill(shareCode);
      return { bill, unsaved: await readUnsavedEdit(bill.id) };
    },
    gcTime: 0,
    staleTime: 'static',
  });
}
