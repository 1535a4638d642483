import type { BillMessage } from '@receipt-splitting/core';
import { createAlarm, type Timers } from '../timers';
import type { LiveSocket } from './types';

const CONNECT_TIMEOUT_MS = 8000;
/** The server's heartbeat comes every 15 s. */
const SILENCE_LIMIT_MS = 25_000;
const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 15_000;

interface ChannelOptions {
  open: () => LiveSocket;
  timers: Timers;
  random: () => number;
  onMessage: (message: BillMessage) => void;
  /** A socket that had been delivering closed or fell silent. */
  onLost: () => void;
}

export interface Channel {
  /** Only a message proves it: a socket can be open and dead. */
  isLive(): boolean;
  /** Does nothing if already connected or trying. */
  open(): void;
  close(): void;
}

function parseMessage(data: unknown): BillMessage | null {
  try {
    const message = JSON.parse(String(data));
    return Number.isInteger(message.version) && Array.isArray(message.events) ? message : null;
  } catch {
    return null;
  }
}

/** A socket that notices its own death and reconnects. */
export function createChannel({
  open,
  timers,
  random,
  onMessage,
  onLost,
}: ChannelOptions): Channel {
  // One alarm serves in turn as connect timeout, heartbeat watchdog and retry delay.
  const alarm = createAlarm(timers);
  let socket: LiveSocket | null = null;
  let wanted = false;
  let live = false;
  let failures = 0;

  function discard(): void {
    const old = socket;
    socket = null;
    live = false;
    alarm.clear();
    old?.close();
  }

  function retry(): void {
    const wasLive = live;
    discard();
    // Jitter keeps a restarted server from meeting every table at the same instant.
    const ceiling = Math.min(FIRST_RETRY_MS * 2 ** failures++, LAST_RETRY_MS);
    alarm.set(connect, (ceiling * (1 + random())) / 2);
    if (wasLive) onLost();
  }

  function connect(): void {
    let opened: LiveSocket;
    try {
      opened = socket = open();
    } catch {
      return retry();
    }
    alarm.set(retry, CONNECT_TIMEOUT_MS);
    const onEnd = (): void => {
      if (socket === opened) retry();
    };
    opened.addEventListener('close', onEnd);
    opened.addEventListener('error', onEnd);
    opened.addEventListener('message', ({ data }) => {
      const message = socket === opened && parseMessage(data);
      if (!message) return;
      live = true;
      failures = 0;
      alarm.set(retry, SILENCE_LIMIT_MS);
      onMessage(message);
    });
  }

  return {
    isLive: () => live,
    open() {
      if (wanted) return;
      wanted = true;
      failures = 0;
      connect();
    },
    close() {
      wanted = false;
      discard();
    },
  };
}
