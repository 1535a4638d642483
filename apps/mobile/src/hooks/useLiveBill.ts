import { createLiveBill, type LiveBill, type LiveState } from '@receipt-splitting/client';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { billKeys } from '@/api/bills';
import { api } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { useConnection } from '@/store/connection';
import { seenBill } from '@/store/seenBills';
import { useSession } from '@/store/session';
import { afterPaint } from './bill/afterPaint';
import { openSocket } from './bill/openSocket';
import { keepSeenBill } from './keepSeenBill';

interface Held {
  live: LiveBill;
  holders: number;
  disconnect?: () => void;
}

const held = new Map<string, Held>();

const accountId = (): string => useSession.getState().user?.id ?? '';

/** Ties a live bill to the app: its foreground state, its connection and the signed-in account. */
function connect(live: LiveBill, shareCode: string): () => void {
  let wasOffline = live.getState().offline;
  let askedToJoin = false;

  const stopFollowing = live.subscribe(() => {
    const { bill, offline } = live.getState();
    if (offline !== wasOffline) {
      wasOffline = offline;
      askedToJoin = false;
      useConnection.getState().setOffline(offline);
    }
    // Someone whom the host removed comes back only by asking to.
    if (bill && !bill.viewerId && !bill.notice && !offline && !askedToJoin) {
      askedToJoin = true;
      void live.join();
    }
  });
  const stopConnection = useConnection.subscribe(({ offline }, before) => {
    if (offline !== before.offline && offline !== wasOffline) live.setOnline(!offline);
  });
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') live.wake();
  });
  const stopKeeping = keepSeenBill(live, accountId(), shareCode);
  live.start();
  if (useConnection.getState().offline) live.setOnline(false);

  return () => {
    stopKeeping();
    stopFollowing();
    stopConnection();
    appState.remove();
    live.stop();
  };
}

function createHeld(shareCode: string): Held {
  const live = createLiveBill({
    api,
    yieldToScreen: afterPaint,
    shareCode,
    initial: seenBill(accountId(), shareCode),
    openSocket,
    timers: globalThis,
    signedIn: true,
  });
  const run: LiveBill['run'] = async (command) => {
    const outcome = await live.run(command);
    // A write that outlasts its screen may land after the dashboard has refetched.
    if (!held.has(shareCode)) void queryClient.invalidateQueries({ queryKey: billKeys.all });
    return outcome;
  };
  return { live: { ...live, run }, holders: 0 };
}

function heldFor(shareCode: string): Held {
  const entry = held.get(shareCode) ?? createHeld(shareCode);
  held.set(shareCode, entry);
  return entry;
}

function hold(shareCode: string, entry: Held): () => void {
  held.set(shareCode, entry);
  if (entry.holders++ === 0) entry.disconnect = connect(entry.live, shareCode);
  return () => {
    if (--entry.holders > 0) return;
    entry.disconnect?.();
    held.delete(shareCode);
  };
}

/** All screens that show one bill share one copy of it and one socket, closed with the last. */
export function useHeldBill(shareCode: string): LiveBill {
  const entry = useMemo(() => heldFor(shareCode), [shareCode]);
  useEffect(() => hold(shareCode, entry), [entry, shareCode]);
  return entry.live;
}

/** The held bill with its state, for a screen that is light enough to render on every change. */
export function useLiveBill(shareCode: string): { live: LiveBill; state: LiveState } {
  const live = useHeldBill(shareCode);
  return { live, state: useSyncExternalStore(live.subscribe, live.getState) };
}
