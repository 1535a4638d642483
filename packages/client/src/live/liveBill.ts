import {
  applyEvents,
  splitBill,
  type BillView,
  type Decision,
  type UnsplitView,
} from '@receipt-splitting/core';
import { ApiError, toApiError, unreachable } from '../api/error';
import type { BillCommand } from '../api/routes';
import { createAlarm } from '../timers';
import { createSync } from './sync';
import type { LiveBill, LiveBillOptions, LiveState, Outcome } from './types';

const SLOW_AFTER_MS = 600;

/** Small, frequent and easy to undo. Anything else shows once the server has agreed. */
const SHOWN_AT_ONCE = ['claim', 'unclaim', 'setShared', 'setClaimers', 'setPaid'];
const DONE: Outcome = { ok: true };

/** What the server will make of a command, or null where only the server can say. */
type Judge = (bill: UnsplitView, command: BillCommand) => Decision | null;

interface Write {
  command: BillCommand;
  itemId: string | undefined;
  personId: string | undefined;
  slow: boolean;
  /** Sent, and the server's bill did not yet say what it asks for. */
  awaited: boolean;
  outcome: Promise<Outcome>;
  settle(outcome: Outcome): void;
}

/** Writes to different rows may overtake each other. All others go in the order asked. */
function mustFollow(earlier: Write, later: Write): boolean {
  if (earlier.itemId && later.itemId) return earlier.itemId === later.itemId;
  const bothPaid = earlier.command.type === 'setPaid' && later.command.type === 'setPaid';
  return !bothPaid || earlier.personId === later.personId;
}

function keepIfEqual(old: ReadonlySet<string>, ids: (string | undefined)[]): ReadonlySet<string> {
  const next = new Set(ids.filter((id) => id !== undefined));
  return next.size === old.size && [...next].every((id) => old.has(id)) ? old : next;
}

/** The state of a bill that was just read, with no call under way. Null is a bill not found. */
export function restingState(bill: BillView | null): LiveState {
  return {
    phase: bill ? 'ready' : 'gone',
    bill,
    error: null,
    offline: false,
    removed: false,
    slowItemIds: new Set(),
    slowPersonIds: new Set(),
  };
}

/** One bill, kept in step with the server, with the viewer's own taps shown ahead of it. */
export function followBill(options: LiveBillOptions, judge: Judge): LiveBill {
  const { api, shareCode, timers } = options;
  const listeners = new Set<() => void>();
  const sync = createSync(options, publish);
  let writes: Write[] = [];
  let shown: { base: UnsplitView | null; writes: Write[]; bill: BillView | null } | undefined;
  let state = restingState(null);

  function isDone(command: BillCommand): boolean {
    const { bill, phase } = sync.read();
    if (!bill) return phase === 'gone' && command.type === 'delete';
    const decision = judge(bill, command);
    return !!decision?.ok && !decision.events.length;
  }

  function withWrites(base: UnsplitView): BillView {
    let bill = base;
    for (const { command } of writes) {
      const decision = SHOWN_AT_ONCE.includes(command.type) && judge(bill, command);
      if (decision && decision.ok) bill = applyEvents(bill, decision.events);
    }
    return { ...bill, ...splitBill(bill) };
  }

  function publish(): void {
    // The socket often brings a write's effect before its answer, which may never come.
    const landed = writes.find((write) => write.awaited && isDone(write.command));
    if (landed) return landed.settle(DONE);

    const known = sync.read();
    const base = known.bill;
    if (shown?.base !== base || shown.writes !== writes) {
      shown = { base, writes, bill: base && withWrites(base) };
    }
    const slow = writes.filter((write) => write.slow);
    const next: LiveState = {
      ...known,
      bill: shown.bill,
      slowItemIds: keepIfEqual(
        state.slowItemIds,
        slow.map((write) => write.itemId),
      ),
      slowPersonIds: keepIfEqual(
        state.slowPersonIds,
        slow.map((write) => write.personId),
      ),
    };
    if ((Object.keys(next) as (keyof LiveState)[]).every((key) => next[key] === state[key])) return;
    state = next;
    listeners.forEach((listener) => listener());
  }

  /** Makes a call. With no answer it looks at the bill, and repeats the call once if need be. */
  async function attempt(call: () => Promise<void>, landed: () => boolean): Promise<Outcome> {
    for (let repeated = false; ; repeated = true) {
      if (state.offline) return { ok: false, error: unreachable() };
      try {
        await call();
        return DONE;
      } catch (thrown) {
        const error = toApiError(thrown);
        if (error.status) {
          // A refusal that the bill at hand did not predict suggests that it is out of date.
          if (error.status !== 400 && error.status !== 429) void sync.refetch();
          return { ok: false, error };
        }
        if (!landed()) await sync.refetch();
        if (landed()) return DONE;
        if (repeated) return { ok: false, error };
      }
    }
  }

  async function deliver(write: Write, after: Write[]): Promise<void> {
    const { command } = write;
    if (options.yieldToScreen) await options.yieldToScreen();
    if (after.length) await Promise.all(after.map(({ outcome }) => outcome));
    write.awaited = !isDone(command);
    const outcome = await attempt(
      async () => sync.confirm(await api.send(shareCode, command)),
      () => !writes.includes(write) || isDone(command),
    );
    write.settle(outcome);
  }

  function enqueue(command: BillCommand): Promise<Outcome> {
    const spinner = createAlarm(timers);
    const itemId = 'itemId' in command ? command.itemId : undefined;
    let resolve: (outcome: Outcome) => void;
    const write: Write = {
      command,
      itemId,
      personId: !itemId && 'participantId' in command ? command.participantId : undefined,
      slow: false,
      awaited: false,
      outcome: new Promise((done) => (resolve = done)),
      settle(outcome) {
        if (!writes.includes(write)) return;
        spinner.clear();
        writes = writes.filter((other) => other !== write);
        resolve(outcome);
        publish();
      },
    };
    const after = writes.filter((earlier) => mustFollow(earlier, write));
    const twin = after[after.length - 1];
    if (twin && JSON.stringify(twin.command) === JSON.stringify(command)) return twin.outcome;

    writes = [...writes, write];
    spinner.set(() => {
      write.slow = true;
      publish();
    }, SLOW_AFTER_MS);
    publish();
    void deliver(write, after);
    return write.outcome;
  }

  publish();

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    start: sync.start,
    stop: sync.stop,
    wake: sync.wake,
    setOnline: sync.setOnline,
    async run(command) {
      if (state.offline) return { ok: false, error: unreachable() };
      const decision =
        state.bill && SHOWN_AT_ONCE.includes(command.type) && judge(state.bill, command);
      if (!decision || decision.ok) return enqueue(command);
      if (!sync.isLive()) void sync.refetch();
      return { ok: false, error: new ApiError(decision.refusal.status, decision.refusal) };
    },
    join: (displayName) =>
      attempt(
        async () => sync.joined(await api.join(shareCode, displayName)),
        () => !!state.bill?.viewerId,
      ),
  };
}
