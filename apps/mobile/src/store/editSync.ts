import type { ApiError, LiveBill } from '@receipt-splitting/client';
import type { Bill, BillStatus, BillView } from '@receipt-splitting/core';
import { createStore, type StoreApi } from 'zustand';
import { valuesOf } from '@/forms/contents';
import type { EditForm } from '@/forms/editForm';
import { fingerprint, holdsAll, storable } from '@/forms/storable';
import type { StoredEdit } from '@/forms/storedEdit';

const AUTOSAVE_AFTER_MS = 800;
const RETRY_AFTER_MS = 5000;
/** An unanswered write can arrive only until the next one is answered, so few need remembering. */
const SENT_KEPT = 5;

const withLatest = (list: string[], entry: string): string[] =>
  [...list.filter((other) => other !== entry), entry].slice(-SENT_KEPT);

export interface SyncState {
  status: BillStatus;
  /** The form holds something that the server does not. */
  unsaved: boolean;
  /** Another device has saved since the typing began. Nothing is sent until the host chooses. */
  conflict: boolean;
  /** Why the last write failed, while what it carried is still unsaved. */
  failure: ApiError | null;
}

export interface DeviceCopy {
  /** Null removes it. */
  write(edit: StoredEdit | null): void;
  /** A later visit has taken the copy over, and sends what is in it. */
  isTakenOver(): boolean;
}

export interface EditSync {
  state: StoreApi<SyncState>;
  /** The live bill, once it is no older than the device's copy. */
  bill(): BillView | null;
  /** Follows the bill and the form until the function that it returns is called. */
  start(): () => Promise<void>;
  /** Sends what the server can take of the typing, and says whether that was stored. */
  push(): Promise<boolean>;
  /** Settles a conflict: the next write replaces the other device's. */
  keepMine(): void;
  /** Forgets what was typed. */
  discard(): void;
}

/**
 * Keeps the form in step with the live bill, and a copy of it on the device.
 * A draft is saved as it is typed. An open bill waits for the host, since guests would see it.
 */
export function createEditSync(
  live: LiveBill,
  form: EditForm,
  stored: StoredEdit,
  copy: DeviceCopy,
): EditSync {
  let { base, sent, sentTitles, unsaved } = stored;
  const state = createStore<SyncState>(() => ({
    status: base.status,
    unsaved,
    conflict: false,
    failure: null,
  }));
  let queue = Promise.resolve(true);
  let sending = false;
  let following = false;
  let running = false;
  let forgotten = false;
  let shownBill: string | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  // The live bill starts from what the device last saw of it, which may be behind this copy.
  const seen = live.confirmed();
  const behind = seen && seen.contentsVersion < base.contentsVersion ? seen : undefined;
  const currentBill = () => (live.confirmed() === behind ? null : live.getState().bill);
  const reading = () => form.current().reading;

  function rebase({ contentsVersion, title, status }: Bill): void {
    if (contentsVersion !== base.contentsVersion) sent = [];
    base = { contentsVersion, title, status };
  }

  function showBill(bill: Bill): void {
    const which = [bill.contentsVersion, bill.currency, bill.title].join();
    if (which !== shownBill) form.restart(valuesOf(bill, reading().notation.locale));
    shownBill = which;
  }

  /** Takes in the server's bill, and says whether it is in conflict with the typing. */
  function follow(bill: Bill): boolean {
    const moved = bill.contentsVersion !== base.contentsVersion;
    const print = moved ? fingerprint(bill) : '';
    const ownContents = moved && sent.includes(print);
    const retitled = bill.title !== base.title;
    const ownTitle = retitled && sentTitles.includes(bill.title);
    // An earlier write has arrived, and the typing may have moved on since.
    if (ownContents || ownTitle) unsaved = true;

    if (!unsaved && !holdsAll(bill, reading())) showBill(bill);
    else if (moved && !ownContents && print !== fingerprint(reading().contents)) return true;
    if (retitled && !ownTitle && form.values().title === base.title) form.type('title', bill.title);
    if (bill.status !== 'draft' && form.values().currency !== bill.currency) {
      form.setCurrency(bill.currency);
    }
    rebase(bill);
    if (!sending && unsaved) unsaved = !holdsAll(bill, reading());
    return false;
  }

  function settle(): void {
    // A keystroke that is still unread counts as typing, not as following the bill.
    form.current();
    const bill = currentBill();
    following = true;
    const conflict = bill ? follow(bill) : false;
    following = false;
    const status = bill?.status ?? base.status;
    const failure = unsaved && !conflict ? state.getState().failure : null;
    state.setState({ status, unsaved, conflict, failure });
    // A draft's copy stays, so that it opens without a connection.
    const wanted =
      live.getState().phase !== 'gone' && !forgotten && (running || unsaved || status === 'draft');
    copy.write(wanted ? { values: form.values(), base, sent, sentTitles, unsaved } : null);
  }

  function autosave(afterMs: number): void {
    clearTimeout(timer);
    const { status, conflict } = state.getState();
    if (running && unsaved && status === 'draft' && !conflict) {
      timer = setTimeout(() => void push(), afterMs);
    }
  }

  async function write(bill: Bill): Promise<ApiError | null> {
    const { title, notation, contents } = storable(form.values(), reading(), bill);
    const print = fingerprint(contents);
    if (print !== fingerprint(bill)) {
      sent = withLatest(sent, print);
      settle();
      const { contentsVersion } = base;
      const outcome = await live.run({
        type: 'setContents',
        contents: { ...contents, contentsVersion },
      });
      if (!outcome.ok) return outcome.error;
    }
    if (copy.isTakenOver() || (title === bill.title && notation.currency === bill.currency)) {
      return null;
    }
    sentTitles = withLatest(sentTitles, title);
    settle();
    const outcome = await live.run({ type: 'setDetails', title, currency: notation.currency });
    if (!outcome.ok) return outcome.error;
    settle();
    sentTitles = [];
    return null;
  }

  async function send(mayRepeat: boolean): Promise<boolean> {
    const bill = currentBill();
    if (!bill || state.getState().conflict || copy.isTakenOver()) return false;
    sending = true;
    const error = await write(bill);
    const stale = error?.code === 'stale_contents';
    if (stale) await live.refresh();
    settle();
    sending = false;
    // The newer contents may be this device's own, from a write whose answer was lost.
    if (stale && mayRepeat && !state.getState().conflict) return send(false);
    state.setState({ failure: error });
    settle();
    if (error && (error.status === 429 || error.status === 0 || error.status >= 500)) {
      autosave(RETRY_AFTER_MS);
    }
    return !error;
  }

  function push(): Promise<boolean> {
    clearTimeout(timer);
    return (queue = queue.then(() => send(true)));
  }

  function start(): () => Promise<void> {
    running = true;
    let reachable = false;
    const onBill = (): void => {
      const wasReachable = reachable;
      reachable = currentBill() !== null && !live.getState().offline;
      const returned = reachable && !wasReachable;
      if (returned && state.getState().failure?.status === 0) state.setState({ failure: null });
      const wasUnsaved = unsaved;
      settle();
      if (returned || !wasUnsaved) autosave(0);
    };
    const stopBill = live.subscribe(onBill);
    const stopForm = form.view.subscribe((now, before) => {
      if (following || now.reading === before.reading) return;
      unsaved = true;
      shownBill = undefined;
      if (state.getState().failure?.status === 400) state.setState({ failure: null });
      settle();
      autosave(AUTOSAVE_AFTER_MS);
    });
    onBill();

    return async () => {
      form.current();
      running = false;
      stopBill();
      stopForm();
      clearTimeout(timer);
      settle();
      await (unsaved && state.getState().status === 'draft' ? push() : queue);
    };
  }

  return {
    state,
    bill: currentBill,
    start,
    push,
    keepMine() {
      const bill = currentBill();
      if (bill) base = { ...base, contentsVersion: bill.contentsVersion };
      settle();
      autosave(0);
    },
    discard() {
      unsaved = false;
      sent = [];
      sentTitles = [];
      shownBill = undefined;
      forgotten = !currentBill();
      settle();
    },
  };
}
