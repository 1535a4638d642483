import type { LiveSocket } from '@receipt-splitting/client';

/** A browser cannot send headers here, and the share code is enough to listen. */
export function openSocket(url: string): LiveSocket {
  return new WebSocket(url);
}
