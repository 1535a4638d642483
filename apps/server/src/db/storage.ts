import type { Db } from './tables';

/** An open database, with the care that its disk needs. */
export interface Storage {
  db: Db;
  /** Whether one more would still leave the room that claims need. */
  hasRoomFor(what: 'photo' | 'bill'): Promise<boolean>;
  /** Sets aside the room that it takes to delete a bill with this many bytes of photos. */
  reserveFor(photoBytes: number): Promise<void>;
  /** Runs a transaction that deletes, even on a full disk, and leaves no copy. It may run it twice. */
  erase<T>(transaction: () => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

/** A database on another machine, whose disk is its operator's to watch. */
export function remoteStorage(db: Db): Storage {
  return {
    db,
    hasRoomFor: async () => true,
    reserveFor: async () => {},
    erase: (transaction) => transaction(),
    close: () => db.destroy(),
  };
}
