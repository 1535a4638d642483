import type { BillView, UnsplitView } from '@receipt-splitting/core';
import type { BillApi } from '../api/api';
import type { ApiError } from '../api/error';
import type { BillCommand } from '../api/routes';
import type { Timers } from '../timers';

/** The part of a WebSocket that the live bill uses. */
export interface LiveSocket {
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
  addEventListener(type: 'close' | 'error', listener: () => void): void;
  close(): void;
}

export interface LiveBillOptions {
  api: BillApi;
  shareCode: string;
  /** Shown at once and checked on `start`. Its `viewerId` may be a remembered one. */
  initial?: UnsplitView | null;
  /** `(url) => new WebSocket(url)`. It may throw. */
  openSocket: (url: string) => LiveSocket;
  timers: Timers;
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
  /** The viewer was on the bill and no longer is. Joining again clears it. */
  removed: boolean;
  /** Items whose call is slow: the row shows a spinner and is disabled. */
  slowItemIds: ReadonlySet<string>;
  /** People with a slow call that concerns no single item, such as the paid toggle. */
  slowPersonIds: ReadonlySet<string>;
}

export type Outcome = { ok: true } | { ok: false; error: ApiError };

export interface LiveBill {
  /** The same object until something changes. */
  getState(): LiveState;
  subscribe(listener: () => void): () => void;
  start(): void;
  /** Closes the socket and ends polling; calls under way finish. `start` resumes. */
  stop(): void;
  /** Refetches and replaces the socket: for a return to the foreground, or "Try again". */
  wake(): void;
  /** Passes on the platform's word about the network, which is quicker than a timeout. */
  setOnline(online: boolean): void;
  /** Never rejects. Claims, sharing and paid marks show at once and roll back if refused. */
  run(command: BillCommand): Promise<Outcome>;
  /** Never rejects. A signed-in user may leave the name out. */
  join(displayName?: string): Promise<Outcome>;
}
