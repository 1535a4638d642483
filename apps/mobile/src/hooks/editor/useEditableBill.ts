import type { BillView } from '@receipt-splitting/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/api/client';
import { checkedEdit } from '@/forms/storedEdit';
import { useSession } from '@/store/session';
import { readUnsavedEdit, unsavedPrefix, type UnsavedEdit } from '@/store/unsavedEdits';

export interface EditableBill {
  bill: BillView;
  unsaved: UnsavedEdit | null;
  /** Where typing is kept. It is fixed here, as the session may have ended by the last write. */
  unsavedKey: string;
}

/** Reads the bill once per visit: a refetch in the background would replace what is being typed. */
export function useEditableBill(shareCode: string): UseQueryResult<EditableBill> {
  return useQuery({
    queryKey: ['editor', shareCode],
    queryFn: async () => {
      const prefix = unsavedPrefix(useSession.getState().user?.id ?? '');
      const bill = await api.getBill(shareCode);
      const unsavedKey = prefix + bill.id;
      return { bill, unsaved: checkedEdit(await readUnsavedEdit(unsavedKey)), unsavedKey };
    },
    gcTime: 0,
    staleTime: 'static',
  });
}
