import type { LiveBill } from '@receipt-splitting/client';
import type { UnsplitView } from '@receipt-splitting/core';
import { billKeys } from '@/api/bills';
import { queryClient } from '@/api/queryClient';
import { forgetBill, rememberBill } from '@/store/seenBills';

/** A rush of claims costs one write. */
const SAVE_AFTER_MS = 1000;

/** Keeps the device's copy of a bill in step with the server's, until the returned function runs. */
export function keepSeenBill(live: LiveBill, userId: string, shareCode: string): () => void {
  let saved: UnsplitView | null = live.confirmed();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function save(): void {
    clearTimeout(timer);
    timer = undefined;
    const bill = live.confirmed();
    const { phase, outdated } = live.getState();
    // Under newer rules, this version could not work out the amounts again.
    if (phase === 'gone' || outdated || bill?.viewerId === null)
      return forgetBill(userId, shareCode);
    // A stale draft would lead back to the editor after it has been shared.
    if (!bill || bill.status === 'draft' || bill === saved) return;
    // It may just have been joined, and its list is not on show.
    if (!saved) void queryClient.invalidateQueries({ queryKey: billKeys.all, refetchType: 'all' });
    saved = bill;
    rememberBill(userId, bill);
  }

  const stop = live.subscribe(() => {
    if (!saved) save();
    else timer ??= setTimeout(save, SAVE_AFTER_MS);
  });
  return () => {
    stop();
    save();
  };
}
