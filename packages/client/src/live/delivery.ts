import type { Decision, UnsplitView } from '@receipt-splitting/core';
import { ApiError, staleTap, toApiError, unreachable } from '../api/error';
import type { BillCommand } from '../api/routes';
import { createAlarm } from '../timers';
import { isTap, whyStale, type TapStore } from './keptTaps';
import type { Sync } from './sync';
import type { KeptTap, LiveBillOptions, Outcome } from './types';

/** How long any other command waits for the taps before it: one timeout and a repeat. */
const QUEUE_LIMIT_MS = 10_000;

export const DONE: Outcome = { ok: true };
export const failed = (error: ApiError): Outcome => ({ ok: false, error });

/** What the server will make of a command, or null where only the server can say. */
export type Judge = (bill: UnsplitView, command: BillCommand) => Decision | null;

export interface Write {
  command: BillCommand;
  tap: KeptTap | undefined;
  itemId: string | undefined;
  personId: string | undefined;
  slow: boolean;
  overdue: boolean;
  /** Taken from the outbox, or refused once: it is held against the bill before it is sent. */
  doubted: boolean;
  /** Sent, and the server's bill did not yet say what it asks for. */
  awaited: boolean;
  settled: boolean;
  outcome: Promise<Outcome>;
  markOverdue(): void;
  settle(outcome: Outcome): void;
}

export interface Delivery {
  /** The server's bill says what the command asks for. */
  isDone(command: BillCommand): boolean;
  /** The refusal that the rules give on this bill. */
  predict(bill: UnsplitView, command: BillCommand): ApiError | null;
  /** Makes a call. With no answer it looks at the bill, and repeats the call once if need be. */
  attempt(call: () => Promise<void>, landed: () => boolean): Promise<Outcome>;
  /** Makes a call, and repeats it after each outage until the server takes or refuses it. */
  persist(call: () => Promise<void>): Promise<Outcome>;
  /** Sends a write once those in `after` are settled, and settles it. */
  deliver(write: Write, after: Write[]): Promise<void>;
}

/** The server has not said no: it was out of reach, or too busy. */
const isPassing = ({ status }: ApiError): boolean => [0, 429, 503].includes(status);

export function createDelivery(
  { api, shareCode, timers }: LiveBillOptions,
  sync: Sync,
  store: TapStore,
  judge: Judge,
): Delivery {
  const send = async (command: BillCommand): Promise<void> =>
    sync.confirm(await api.send(shareCode, command));

  function isDone(command: BillCommand): boolean {
    const { bill, phase } = sync.read();
    if (!bill) return phase === 'gone' && command.type === 'delete';
    // A tap that got in just before the lock is saved, though a repeat of it would be refused.
    const decision = judge(isTap(command) ? { ...bill, status: 'open' } : bill, command);
    return !!decision?.ok && !decision.events.length;
  }

  function predict(bill: UnsplitView, command: BillCommand): ApiError | null {
    const decision = judge(bill, command);
    return !decision || decision.ok
      ? null
      : new ApiError(decision.refusal.status, decision.refusal);
  }

  /** A refusal that the bill at hand did not predict suggests that it is out of date. */
  async function catchUpAfter({ status }: ApiError): Promise<void> {
    if (status !== 400 && status !== 429) await sync.refetch();
  }

  async function attempt(call: () => Promise<void>, landed: () => boolean): Promise<Outcome> {
    for (let repeated = false; ; repeated = true) {
      if (sync.read().offline) return failed(unreachable());
      try {
        await call();
        return DONE;
      } catch (thrown) {
        const error = toApiError(thrown);
        if (error.status) {
          void catchUpAfter(error);
          return failed(error);
        }
        if (!landed()) await sync.refetch();
        if (landed()) return DONE;
        if (repeated) return failed(error);
      }
    }
  }

  async function persist(call: () => Promise<void>, onStall?: () => void): Promise<Outcome> {
    for (let repeats = 0; ; repeats++) {
      try {
        await call();
        return DONE;
      } catch (thrown) {
        const error = toApiError(thrown);
        if (!isPassing(error)) return failed(error);
        onStall?.();
        const fresh = sync.whenFresh();
        if (!repeats && !error.status) void sync.refetch();
        await fresh;
      }
    }
  }

  /** Settles a tap that has waited, if it is stored after all or should no longer be sent. */
  async function reconsider(write: Write, tap: KeptTap): Promise<void> {
    const taken = await store.wasTaken(tap);
    const { bill } = sync.read();
    if (!bill) return;
    if (isDone(tap.command)) return write.settle(DONE);
    if (tap.by !== bill.viewerId) return write.settle(failed(staleTap('tapOvertaken')));
    const error =
      predict(bill, tap.command) ?? (taken ? staleTap('tapOvertaken') : whyStale(bill, tap));
    if (error) write.settle(failed(error));
  }

  function sendTap(write: Write, tap: KeptTap): Promise<Outcome> {
    return persist(async () => {
      if (write.overdue || write.doubted) await reconsider(write, tap);
      if (write.settled) return;
      write.awaited = !isDone(tap.command);
      await send(tap.command);
    }, write.markOverdue);
  }

  async function deliverTap(write: Write, tap: KeptTap): Promise<Outcome> {
    const outcome = await sendTap(write, tap);
    if (outcome.ok) return outcome;
    const { bill } = sync.read();
    if (outcome.error.status === 409 && bill && !predict(bill, tap.command)) {
      // A row shows a lost race only while the bill bears it out. The winner may also have let go.
      await Promise.all([sync.whenFresh(), sync.refetch()]);
      write.doubted = true;
      return sendTap(write, tap);
    }
    const caughtUp = catchUpAfter(outcome.error);
    // An earlier copy may have got through, and the fresh bill then settles the tap as stored.
    if (write.overdue || write.doubted) await caughtUp;
    return outcome;
  }

  return {
    isDone,
    predict,
    attempt,
    persist,
    async deliver(write, after) {
      const { command, tap } = write;
      if (after.length) {
        // A lock must neither pass the host's own unsaved taps nor wait for them for ever.
        const limit = createAlarm(timers);
        if (!tap && after.some((earlier) => earlier.tap)) {
          limit.set(() => write.settle(failed(unreachable())), QUEUE_LIMIT_MS);
        }
        await Promise.all(after.map(({ outcome }) => outcome));
        limit.clear();
      }
      if (write.settled) return;
      if (tap) return write.settle(await deliverTap(write, tap));
      write.awaited = !isDone(command);
      const landed = (): boolean => write.settled || isDone(command);
      write.settle(await attempt(() => send(command), landed));
    },
  };
}
