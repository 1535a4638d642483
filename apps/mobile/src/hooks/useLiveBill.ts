import { createLiveBill, type LiveBill, type LiveState } from '@receipt-splitting/client';
import { likelyEntryId } from '@receipt-splitting/client/table';
import type { BillView } from '@receipt-splitting/core';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { billKeys } from '@/api/bills';
import { api } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { afterPaint } from '@/config/afterPaint';
import { useConnection } from '@/store/connection';
import { outboxOf } from '@/store/outbox';
import { seenBill } from '@/store/seenBills';
import { useSession } from '@/store/session';
import { openSocket } from './bill/openSocket';
import { keepSeenBill } from './keepSeenBill';

interface Held {
  live: LiveBill;
  holders: number;
  disconnect?: () => void;
}

const held = new Map<string, Held>();

const accountId = (): string => useSession.getState().user?.id ?? '';

/** Whoever has left or was removed comes back only by asking, and one whom the host added is asked. */
function joinsUnasked(bill: BillView): boolean {
  const name = useSession.getState().user?.displayName ?? '';
  return !bill.viewerId && !bill.notice && !bill.joiningClosed && !likelyEntryId(bill, name);
}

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
    if (bill && !offline && !askedToJoin && joinsUnasked(bill)) {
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
    yieldToScreen: () => new Promise(afterPaint),
    shareCode,
    initial: seenBill(accountId(), shareCode),
    outbox: outboxOf(accountId(), shareCode),
    openSocket,
    timers: globalThis,
    signedIn: true,
  });
  const run: LiveBill['run'] = async (command) => {
    // A tap is repeated until it is answered, even after its screen has been left.
    const release = hold(shareCode, entry);
    const outcome = await live.run(command);
    release();
    // Its answer may then come after the dashboard has refetched.
    if (!held.has(shareCode)) void queryClient.invalidateQueries({ queryKey: billKeys.all });
    return outcome;
  };
  const entry: Held = { live: { ...live, run }, holders: 0 };
  return entry;
}

function heldFor(shareCode: string): Held {
  const entry = held.get(shareCode) ?? createHeld(shareCode);
  held.set(shareCode, entry);
  return entry;
}

function drop(shareCode: string, entry: Held): void {
  entry.disconnect?.();
  entry.disconnect = undefined;
  if (held.get(shareCode) === entry) held.delete(shareCode);
}

function hold(shareCode: string, entry: Held): () => void {
  held.set(shareCode, entry);
  if (entry.holders++ === 0) entry.disconnect = connect(entry.live, shareCode);
  return () => {
    if (--entry.holders === 0) drop(shareCode, entry);
  };
}

// A bill that a tap still holds must not pass to the next account.
useSession.subscribe(({ user }, before) => {
  if (user?.id !== before.user?.id) held.forEach((entry, shareCode) => drop(shareCode, entry));
});

/** All screens that show one bill share one copy of it and one socket, closed with the last. */
export function useHeldBill(shareCode: string): LiveBill {
  const entry = useMemo(() => heldFor(shareCode), [shareCode]);
  useEffect(() => hold(shareCode, entry), [entry, shareCode]);
  return entry.live;
}

/** Holds the bill for work that has no screen. */
export function withHeldBill(
  shareCode: string,
  work: (live: LiveBill) => Promise<void>,
): Promise<void> {
  const entry = heldFor(shareCode);
  const release = hold(shareCode, entry);
  return work(entry.live).finally(release);
}

/** The held bill with its state, for a screen that is light enough to render on every change. */
export function useLiveBill(shareCode: string): { live: LiveBill; state: LiveState } {
  const live = useHeldBill(shareCode);
  return { live, state: useSyncExternalStore(live.subscribe, live.getState) };
}
