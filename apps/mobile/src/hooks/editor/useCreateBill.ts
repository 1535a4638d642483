import type { BillView } from '@receipt-splitting/core';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { billKeys } from '@/api/bills';
import { api, createId } from '@/api/client';
import type { NewBillValues } from '@/forms/newBill';

/** Every attempt sends the same id, so retrying after a lost reply makes no second bill. */
export function useCreateBill(): UseMutationResult<BillView, Error, NewBillValues> {
  const [id] = useState(createId);
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ title, currency }) => {
      const bill = await api.createBill({ id, title, currency });
      // An earlier attempt may have arrived, with details that have been retyped since.
      if (bill.title !== title || bill.currency !== currency) {
        await api.send(bill.shareCode, { type: 'setDetails', title, currency });
      }
      return bill;
    },
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: billKeys.all }),
  });
}
