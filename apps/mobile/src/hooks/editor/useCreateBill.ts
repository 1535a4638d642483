import type { BillView } from '@receipt-splitting/core';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { billKeys } from '@/api/bills';
import { api, createId } from '@/api/client';
import type { NewBillValues } from '@/forms/newBill';
import { freshEdit } from '@/forms/storedEdit';
import { useSession } from '@/store/session';
import { editKey, writeKept } from '@/store/unsavedEdits';
import { useTypingLocale } from './useTypingLocale';

/** Every attempt sends the same id, so retrying after a lost reply makes no second bill. */
export function useCreateBill(): UseMutationResult<BillView, Error, NewBillValues> {
  const [id] = useState(createId);
  const userId = useSession(({ user }) => user?.id ?? '');
  const locale = useTypingLocale();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ title, currency }) => {
      const bill = await api.createBill({ id, title, currency });
      // With a copy on the device, the next screens wait for nothing. An earlier attempt may have
      // arrived, with details that have been retyped since; the editor then saves the new ones.
      const edit = freshEdit(bill, locale);
      const values = { ...edit.values, title, currency };
      const unsaved = bill.title !== title || bill.currency !== currency;
      await writeKept(
        editKey(userId, bill.shareCode),
        JSON.stringify({ ...edit, values, unsaved }),
      );
      return bill;
    },
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: billKeys.all }),
  });
}
