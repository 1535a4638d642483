import { applyEvents, reckon, type BillView, type UnsplitView } from '@receipt-splitting/core';
import { unreachable, type ApiError } from '../api/error';
import type { BillCommand } from '../api/routes';
import { createAlarm } from '../timers';
import { createDelivery, DONE, failed, type Judge, type Write } from './delivery';
import { createTapStore, isTap, keepTap, subjectOf } from './keptTaps';
import { createSync } from './sync';
import type { KeptTap, LiveBill, LiveBillOptions, LiveState, Outcome } from './types';

const SLOW_AFTER_MS = 600;
const OVERDUE_AFTER_MS = 3000;

/** Small, frequent and easy to undo. Anything else shows once the server has agreed. */
const showsAtOnce = (command: BillCommand): boolean => isTap(command) || command.type === 'setPaid';

const itemOf = (command: BillCommand): string | undefined =>
  'itemId' in command ? command.itemId : undefined;

/** Writes to different rows may overtake each other. All others go in the order asked. */
function mustFollow(earlier: BillCommand, later: BillCommand): boolean {
  if (itemOf(earlier) && itemOf(later)) return itemOf(earlier) === itemOf(later);
  const bothPaid = earlier.type === 'setPaid' && later.type === 'setPaid';
  return !bothPaid || earlier.participantId === later.participantId;
}

function idsOf(
  writes: Write[],
  key: 'itemId' | 'personId',
  old: ReadonlySet<string>,
): ReadonlySet<string> {
  const next = new Set(writes.map((write) => write[key]).filter((id) => id !== undefined));
  return next.size === old.size && [...next].every((id) => old.has(id)) ? old : next;
}

/** The state of a bill that was just read, with no call under way. Null is a bill not found. */
export function restingState(bill: BillView | null): LiveState {
  return {
    phase: bill ? 'ready' : 'gone',
    bill,
    error: null,
    offline: false,
    outdated: false,
    slowItemIds: new Set(),
    slowPersonIds: new Set(),
    unsavedItemIds: new Set(),
    refusedTaps: [],
  };
}

/** One bill, kept in step with the server, with the viewer's own taps shown ahead of it. */
export function followBill(options: LiveBillOptions, rules: Judge): LiveBill {
  const listeners = new Set<() => void>();
  const sync = createSync(options, publish);
  const store = createTapStore(options.outbox);
  const judge: Judge = (bill, command) => (sync.read().outdated ? null : rules(bill, command));
  const delivery = createDelivery(options, sync, store, judge);
  let writes: Write[] = [];
  let shown: { base: UnsplitView | null; writes: Write[]; bill: BillView | null } | undefined;
  let state = restingState(null);
  let { refusedTaps } = state;
  let restored = false;

  function withWrites(base: UnsplitView): BillView {
    const served = sync.servedAmounts();
    if (served) return { ...served, ...base };
    let bill = base;
    for (const { command } of writes) {
      const decision = showsAtOnce(command) && judge(bill, command);
      if (decision && decision.ok) bill = applyEvents(bill, decision.events);
    }
    return { ...bill, ...reckon(bill) };
  }

  function publish(): void {
    // The socket often brings a write's effect before its answer, which may never come.
    const landed = writes.find((write) => write.awaited && delivery.isDone(write.command));
    if (landed) return landed.settle(DONE);

    const known = sync.read();
    const base = known.bill;
    if (shown?.base !== base || shown.writes !== writes) {
      shown = { base, writes, bill: base && withWrites(base) };
    }
    const slow = writes.filter((write) => write.slow);
    const overdue = writes.filter((write) => write.overdue);
    const next: LiveState = {
      ...known,
      bill: shown.bill,
      slowItemIds: idsOf(slow, 'itemId', state.slowItemIds),
      slowPersonIds: idsOf(slow, 'personId', state.slowPersonIds),
      unsavedItemIds: idsOf(overdue, 'itemId', state.unsavedItemIds),
      refusedTaps,
    };
    if ((Object.keys(next) as (keyof LiveState)[]).every((key) => next[key] === state[key])) return;
    state = next;
    listeners.forEach((listener) => listener());
  }

  function forgetRefusalOn(itemId: string | undefined): void {
    const others = refusedTaps.filter(({ command }) => itemOf(command) !== itemId);
    if (others.length < refusedTaps.length) refusedTaps = others;
  }

  function noteRefusal(command: BillCommand, error: ApiError): void {
    forgetRefusalOn(itemOf(command));
    if (isTap(command)) refusedTaps = [...refusedTaps, { command, error }];
  }

  const writesBefore = (command: BillCommand): Write[] =>
    writes.filter((earlier) => mustFollow(earlier.command, command));

  /** Queues a write, which is sent no sooner than `ready`. */
  function enqueue(command: BillCommand, tap: KeptTap | undefined, ready?: Promise<void>): Write {
    const clock = createAlarm(options.timers);
    const itemId = itemOf(command);
    let resolve: (outcome: Outcome) => void;
    const write: Write = {
      command,
      tap,
      itemId,
      personId: !itemId && 'participantId' in command ? command.participantId : undefined,
      slow: false,
      overdue: false,
      doubted: false,
      awaited: false,
      settled: false,
      outcome: new Promise((done) => (resolve = done)),
      markOverdue() {
        write.overdue = true;
        publish();
      },
      settle(outcome) {
        if (write.settled) return;
        write.settled = true;
        clock.clear();
        writes = writes.filter((other) => other !== write);
        if (tap) store.remove(tap);
        const isLastWord = !writes.some((later) => subjectOf(later.command) === subjectOf(command));
        if (!outcome.ok && isLastWord) noteRefusal(command, outcome.error);
        resolve(outcome);
        publish();
      },
    };
    const after = writesBefore(command);
    writes = [...writes, write];
    clock.set(() => {
      write.slow = true;
      if (tap) clock.set(write.markOverdue, OVERDUE_AFTER_MS - SLOW_AFTER_MS);
      publish();
    }, SLOW_AFTER_MS);
    const deliver = (): Promise<void> => delivery.deliver(write, after);
    void (ready ? ready.then(deliver) : deliver());
    return write;
  }

  /** Takes up the taps that an earlier visit, or another tab, left unanswered. */
  async function restore(): Promise<void> {
    const isNews = ({ command }: KeptTap): boolean =>
      !writes.some((write) => subjectOf(write.command) === subjectOf(command));
    const taps = (await store.read()).filter(isNews);
    if (!taps.length) return;
    const fresh = sync.whenFresh();
    for (const tap of taps) {
      const write = enqueue(tap.command, tap, fresh);
      write.doubted = true;
      write.overdue = Date.now() - tap.at >= OVERDUE_AFTER_MS;
    }
    publish();
    void sync.refetch();
  }

  async function run(command: BillCommand): Promise<Outcome> {
    const { bill, offline } = state;
    if (offline) return failed(unreachable());
    const last = writesBefore(command).pop();
    if (JSON.stringify(last?.command) === JSON.stringify(command)) return last!.outcome;

    forgetRefusalOn(itemOf(command));
    const refusal = bill && showsAtOnce(command) && delivery.predict(bill, command);
    if (refusal) {
      noteRefusal(command, refusal);
      publish();
      if (!sync.isLive()) void sync.refetch();
      return failed(refusal);
    }
    const tap = bill && isTap(command) ? keepTap(bill, command) : undefined;
    if (tap)
      store.add(
        tap,
        writes.map((write) => write.tap?.id),
      );
    const { outcome } = enqueue(command, tap, options.yieldToScreen?.());
    publish();
    return outcome;
  }

  publish();

  return {
    getState: () => state,
    confirmed: () => sync.read().bill,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    start() {
      sync.start();
      if (!restored) void restore();
      restored = true;
    },
    stop: sync.stop,
    wake: sync.wake,
    setOnline: sync.setOnline,
    run,
    perform: delivery.persist,
    refresh: sync.refetch,
    dismiss(itemId) {
      forgetRefusalOn(itemId);
      publish();
    },
    join: (joiner) =>
      delivery.attempt(
        async () => sync.joined(await options.api.join(options.shareCode, joiner)),
        () => !!state.bill?.viewerId,
      ),
  };
}
