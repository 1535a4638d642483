import type { BillMessage } from '@receipt-splitting/core';
import { GroupCommit } from '../db/groupCommit';
import type { Db } from '../db/tables';

export type Publish = (shareCode: string, message: BillMessage) => Promise<void>;

export interface RoomListener {
  hear(shareCode: string, message: BillMessage): void;
  /** Messages may have been missed, and are arriving again. */
  catchUp?(): Promise<void>;
}

/** Carries each bill's messages from whoever changed it to whoever watches it. */
export interface Rooms {
  /**
   * Runs `work` in a transaction. What it publishes is heard only if that commits.
   * `subject` is the bill or user that it changes.
   */
  transact<T>(subject: string, work: (trx: Db, publish: Publish) => Promise<T>): Promise<T>;
  subscribe(listener: RoomListener): void;
  close(): Promise<void>;
}

/** Rooms for one process. */
export function createMemoryRooms(db: Db): Rooms {
  const listeners: RoomListener[] = [];
  const commits = new GroupCommit(db);
  return {
    async transact(subject, work) {
      const held: Parameters<Publish>[] = [];
      const result = await commits.run(subject, (trx) =>
        work(trx, async (...news) => void held.push(news)),
      );
      for (const news of held) for (const listener of listeners) listener.hear(...news);
      return result;
    },
    subscribe: (listener) => void listeners.push(listener),
    close: async () => {},
  };
}
