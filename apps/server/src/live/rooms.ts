import { EventEmitter } from 'node:events';
import type { BillMessage } from '@receipt-splitting/core';

/** Carries each bill's messages from whoever changed it to whoever watches it. */
export interface Rooms {
  publish(shareCode: string, message: BillMessage): void;
  /** Returns a function that ends the subscription. */
  subscribe(shareCode: string, listener: (message: BillMessage) => void): () => void;
}

/** Rooms for one process. */
export function createMemoryRooms(): Rooms {
  const emitter = new EventEmitter();
  return {
    publish: (shareCode, message) => void emitter.emit(`bill:${shareCode}`, message),
    subscribe(shareCode, listener) {
      emitter.on(`bill:${shareCode}`, listener);
      return () => void emitter.off(`bill:${shareCode}`, listener);
    },
  };
}
