import type { ApiError, BillCommand, LiveBill } from '@receipt-splitting/client';
import { useState } from 'react';
import { useErrorText } from '@/hooks/useErrorText';

export interface CommandState {
  /** Says whether the command went through. */
  send: (command: BillCommand) => Promise<boolean>;
  /** The command under way. */
  pending: BillCommand | null;
  error: string | undefined;
}

/** For forms and sheets, which wait for the server and show a refusal in place. */
export function useCommand(live: LiveBill, onDone?: () => void): CommandState {
  const [pending, setPending] = useState<BillCommand | null>(null);
  const [failure, setFailure] = useState<ApiError>();
  const error = useErrorText(failure);

  async function send(command: BillCommand): Promise<boolean> {
    setFailure(undefined);
    setPending(command);
    const outcome = await live.run(command);
    setPending(null);
    if (outcome.ok) onDone?.();
    else setFailure(outcome.error);
    return outcome.ok;
  }

  return { send, pending, error };
}
