import type { BillCommand, LiveBill } from '@receipt-splitting/client';
import { useState } from 'react';

export interface CommandState {
  /** Runs the commands in order, stops at a refusal, and says whether all went through. */
  send: (...commands: BillCommand[]) => Promise<boolean>;
  /** The command under way. */
  pending: BillCommand | null;
  error: string | undefined;
}

/** For forms and sheets, which wait for the server and show a refusal in place. */
export function useCommand(live: LiveBill, onDone?: () => void): CommandState {
  const [pending, setPending] = useState<BillCommand | null>(null);
  const [error, setError] = useState<string>();

  async function send(...commands: BillCommand[]): Promise<boolean> {
    setError(undefined);
    for (const command of commands) {
      setPending(command);
      const outcome = await live.run(command);
      if (!outcome.ok) {
        setPending(null);
        setError(outcome.error.message);
        return false;
      }
    }
    setPending(null);
    onDone?.();
    return true;
  }

  return { send, pending, error };
}
