import type { Outcome } from '@receipt-splitting/client';
import { errorText } from '@receipt-splitting/words';
import { useState } from 'preact/hooks';
import { useWords } from './useWords';

export interface Attempt {
  busy: boolean;
  /** Why the last call failed. */
  error: string | null;
  setError(error: string | null): void;
  /** Says whether the call went through. */
  make(call: () => Promise<Outcome>): Promise<boolean>;
}

/** The state of a button that waits for the server. */
export function useAttempt(offline: boolean): Attempt {
  const words = useWords();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const [wasOffline, setWasOffline] = useState(offline);
  if (wasOffline !== offline) {
    setWasOffline(offline);
    // "No connection" stops being true.
    if (!offline) setError(null);
  }
  return {
    busy,
    error,
    setError,
    async make(call) {
      setBusy(true);
      const outcome = await call();
      setBusy(false);
      setError(outcome.ok ? null : errorText(words, outcome.error));
      return outcome.ok;
    },
  };
}
