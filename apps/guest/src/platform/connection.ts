import { createBillApi, createGuestBill, type LiveBill } from '@receipt-splitting/client';
import type { UnsplitView } from '@receipt-splitting/core';
import type { Identity } from './identity';
import { outboxOf } from './outbox';

/** A message, because a page that has just been left gets few timers and no frames. */
export function nextTask(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });
}

/** Makes the bill that came with the page live. */
export function connect(bill: UnsplitView, identity: Identity): LiveBill {
  const live = createGuestBill({
    api: createBillApi<AbortSignal>({
      baseUrl: location.origin,
      fetch: (url, init) => fetch(url, init),
      headers: () => ({ 'X-Guest-Token': identity.token }),
      createAbort: () => new AbortController(),
      timers: window,
    }),
    shareCode: bill.shareCode,
    initial: bill,
    outbox: outboxOf(bill.shareCode),
    yieldToScreen: nextTask,
    openSocket: (url) => new WebSocket(url),
    timers: window,
  });

  let remembered: string | null | undefined;
  live.subscribe(() => {
    const { viewerId = null, notice } = live.getState().bill ?? {};
    // Someone whose entry has gone is still known, so that a reload does not greet them as new.
    if (notice && !viewerId) return;
    if (viewerId !== remembered) identity.remember((remembered = viewerId));
  });
  return live;
}

/** Starts the live bill, and has it catch up whenever the page comes back. */
export function followPageLifecycle(live: LiveBill): void {
  // Safari can kill a background page's socket without a word, so a return replaces it.
  document.addEventListener('visibilitychange', () => {
    if (document.visibilityState === 'visible') live.wake();
  });
  // An open socket keeps a page out of the back-forward cache.
  addEventListener('pagehide', live.stop);
  addEventListener('pageshow', ({ persisted }) => {
    if (!persisted) return;
    live.stop();
    live.start();
  });
  addEventListener('online', () => live.setOnline(true));
  addEventListener('offline', () => live.setOnline(false));
  live.start();
}
