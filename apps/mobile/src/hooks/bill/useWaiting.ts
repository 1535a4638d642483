import type { Outcome } from '@receipt-splitting/client';
import { useState } from 'react';
import { errorText } from '@/i18n';
import { showToast } from '@/store/toast';

/** Whether a button's call is under way, and a function that waits for one and shows a refusal. */
export function useWaiting(): [boolean, (call: Promise<Outcome>) => void] {
  const [busy, setBusy] = useState(false);
  async function wait(call: Promise<Outcome>): Promise<void> {
    setBusy(true);
    const outcome = await call;
    setBusy(false);
    if (!outcome.ok) showToast(errorText(outcome.error));
  }
  return [busy, (call) => void wait(call)];
}
