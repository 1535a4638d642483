import type { BillMessage, UnsplitView } from '@receipt-splitting/core';
import { toApiError, type ApiError } from '../api/error';
import { createAlarm } from '../timers';
import { createChannel } from './channel';
import { createReplica, type Replica } from './replica';
import type { LiveBill, LiveBillOptions, LiveState } from './types';

const POLL_MS = 10_000;
/** While offline or behind, so that the screen recovers soon after the network does. */
const RECOVERY_MS = 2000;

export interface Sync extends Pick<LiveBill, 'start' | 'stop' | 'wake' | 'setOnline'> {
  read(): Pick<LiveState, 'phase' | 'error' | 'offline' | 'outdated'> & {
    bill: UnsplitView | null;
  };
  servedAmounts: Replica['servedAmounts'];
  /** Takes a write's answer, and resolves once the bill includes it or a refetch has failed. */
  confirm(message: BillMessage): Promise<void>;
  joined(bill: UnsplitView): void;
  /** Resolves after a fetch that began no earlier than this call. Never rejects. */
  refetch(): Promise<void>;
  /** Resolves once a fetch that begins after this call has found the bill, or found it gone. */
  whenFresh(): Promise<void>;
  isLive(): boolean;
}

/** Keeps a replica in step with the server, by socket where it can and by polling where not. */
export function createSync(options: LiveBillOptions, onChange: () => void): Sync {
  const { api, shareCode, timers } = options;
  const replica = createReplica(options.initial ?? null);
  const poll = createAlarm(timers);
  const channel = createChannel({
    open: () => options.openSocket(api.socketUrl(shareCode)),
    timers,
    random: options.random ?? Math.random,
    onMessage(message) {
      const beatFromBehind = !message.events.length && message.version < replica.newest();
      receive(message);
      if (fetching) heardSinceFetch = true;
      else if (offline || beatFromBehind || replica.isBehind()) void refetch();
    },
    onLost: () => void refetch(),
  });
  let running = false;
  let gone = false;
  let offline = false;
  let error: ApiError | null = null;
  let fetches = 0;
  let fetching = false;
  let heardSinceFetch = false;
  /** The number of fetches that began before the viewer joined, and so may not know them. */
  let joinedAt = 0;
  let awaitingFresh: { after: number; resolve(): void }[] = [];

  function changed(): void {
    const status = replica.bill()?.status;
    if (gone) {
      stop();
      announceFresh(Infinity);
    } else if (running && status && status !== 'draft') channel.open();
    onChange();
  }

  function receive(message: BillMessage): void {
    if (message.events.some(({ type }) => type === 'bill.deleted')) gone = true;
    else replica.receive(message);
    changed();
  }

  const isUrgent = (): boolean =>
    offline || error?.status === 503 || replica.isBehind() || awaitingFresh.length > 0;

  function announceFresh(turn: number): void {
    const served = awaitingFresh.filter(({ after }) => after < turn);
    awaitingFresh = awaitingFresh.filter((waiter) => !served.includes(waiter));
    served.forEach(({ resolve }) => resolve());
  }

  function planPoll(): void {
    if (!running) return;
    poll.set(
      () => {
        if (error || isUrgent() || !channel.isLive()) void refetch();
      },
      isUrgent() ? RECOVERY_MS : POLL_MS,
    );
  }

  async function refetch(): Promise<void> {
    if (gone) return changed();
    const turn = ++fetches;
    const heardOf = replica.newest();
    let failure: ApiError | null = null;
    fetching = true;
    heardSinceFetch = false;
    poll.clear();
    try {
      const bill = await api.getBill(shareCode);
      // Only a database that was restored answers with less than it had said before it was asked.
      if (bill.version < heardOf && turn === fetches) replica.rewind(bill);
      else if (turn > joinedAt || bill.version > replica.newest()) replica.adopt(bill);
      announceFresh(turn);
    } catch (thrown) {
      failure = toApiError(thrown);
      gone ||= failure.code === 'bill_not_found';
    }
    // A fetch that hung while the phone slept says nothing about the network now.
    if (turn === fetches) {
      fetching = false;
      // Back from an outage, the socket need not sit out its retry delay.
      if (offline && !failure && !channel.isLive()) channel.close();
      error = failure;
      offline = failure?.status === 0;
      if (!failure && heardSinceFetch && replica.isBehind()) void refetch();
      else planPoll();
    }
    changed();
  }

  function stop(): void {
    running = false;
    poll.clear();
    channel.close();
  }

  function wake(): void {
    if (!running) return;
    channel.close();
    void refetch();
    changed();
  }

  return {
    read() {
      const bill = gone ? null : replica.bill();
      const phase = gone ? 'gone' : bill ? 'ready' : error ? 'failed' : 'loading';
      return {
        phase,
        bill,
        error: phase === 'failed' ? error : null,
        offline: offline && !gone,
        outdated: replica.isOutdated(),
      };
    },
    servedAmounts: replica.servedAmounts,
    async confirm(message) {
      receive(message);
      if ((replica.bill()?.version ?? -1) < message.version) await refetch();
    },
    joined(bill) {
      joinedAt = fetches;
      replica.adopt(bill);
      changed();
    },
    refetch,
    whenFresh: () =>
      new Promise((resolve) => {
        if (gone) return resolve();
        if (awaitingFresh.push({ after: fetches, resolve }) === 1 && !fetching) planPoll();
      }),
    isLive: channel.isLive,
    start() {
      if (running) return;
      running = true;
      wake();
    },
    stop,
    wake,
    setOnline(online) {
      if (online) return wake();
      offline = true;
      planPoll();
      onChange();
    },
  };
}
