import type { BillView, UnsplitView } from '@receipt-splitting/core';
import type { BillApi, Joiner } from '../api/api';
import type { ApiError } from '../api/error';
import type { BillCommand } from '../api/routes';
import type { Timers } from '../timers';

/** The part of a WebSocket that the live bill uses. */
export interface LiveSocket {
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
  addEventListener(type: 'close' | 'error', listener: () => void): void;
  close(): void;
}

/** A command that a row gives, and that is kept until it is stored or refused. */
export type TapCommand = Extract<
  BillCommand,
  { type: 'claim' | 'unclaim' | 'setShared' | 'setClaimers' }
>;

export interface KeptTap {
  id: string;
  command: TapCommand;
  /** The entry of whoever tapped. */
  by: string;
  /** When, in milliseconds since 1970. */
  at: number;
  /** What the tap was meant to change, as it stood then. */
  over: string;
}

/** Where one bill's unanswered taps outlast the screen. Several tabs may share it. */
export interface Outbox {
  /** What was saved last. It may throw, or give anything: the live bill checks it. */
  load(): KeptTap[] | Promise<KeptTap[]>;
  save(taps: KeptTap[]): void;
}

export interface RefusedTap {
  command: BillCommand;
  error: ApiError;
}

export interface LiveBillOptions {
  api: BillApi;
  shareCode: string;
  /** Shown at once and checked on `start`. Its `viewerId` may be a remembered one. */
  initial?: UnsplitView | null;
  /** `(url) => new WebSocket(url)`. It may throw. */
  openSocket: (url: string) => LiveSocket;
  timers: Timers;
  outbox?: Outbox;
  /** Awaited before a write is sent, so that the screen can show it first. */
  yieldToScreen?: () => Promise<void>;
  /** The source of reconnect jitter. */
  random?: () => number;
}

export interface LiveState {
  /** `failed` is a first load that did not succeed; it keeps retrying. `gone` is final. */
  phase: 'loading' | 'ready' | 'gone' | 'failed';
  /** The server's bill with unconfirmed taps applied. Null unless the phase is `ready`. */
  bill: BillView | null;
  /** Why the phase is `failed`. */
  error: ApiError | null;
  offline: boolean;
  /** Items whose call is slow: the row shows a spinner and is disabled. */
  slowItemIds: ReadonlySet<string>;
  /** Items with a tap that is overdue. It stays shown, and is being repeated. */
  unsavedItemIds: ReadonlySet<string>;
  /** The latest refusal for each item, until the next command on it or `dismiss`. */
  refusedTaps: readonly RefusedTap[];
  /** The server follows newer rules. The bill is then the server's own, with no tap shown early. */
  outdated: boolean;
  /** People with a slow call that concerns no single item, such as the paid toggle. */
  slowPersonIds: ReadonlySet<string>;
}

export type Outcome = { ok: true } | { ok: false; error: ApiError };

export interface LiveBill {
  /** The same object until something changes. */
  getState(): LiveState;
  /** The bill as the server holds it, without unconfirmed taps: fit to keep as a later `initial`. */
  confirmed(): UnsplitView | null;
  subscribe(listener: () => void): () => void;
  start(): void;
  /** Ends the socket, polling and repeats; calls under way finish. `start` resumes. */
  stop(): void;
  /** Refetches and replaces the socket: for a return to the foreground, or "Try again". */
  wake(): void;
  /** Passes on the platform's word about the network, which is quicker than a timeout. */
  setOnline(online: boolean): void;
  /**
   * Never rejects. Taps and paid marks show at once and roll back if refused. A tap resolves only
   * when it is stored or refused; any other command fails when it goes unanswered.
   */
  run(command: BillCommand): Promise<Outcome>;
  /** Never rejects. Repeats a call that is safe to repeat and is no command, until it is answered. */
  perform(call: () => Promise<void>): Promise<Outcome>;
  /** Never rejects. Resolves when a new fetch of the bill has ended, well or not. */
  refresh(): Promise<void>;
  /** Forgets an item's refusal. */
  dismiss(itemId: string): void;
  /** Never rejects. */
  join(joiner?: Joiner): Promise<Outcome>;
}
