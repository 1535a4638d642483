import {
  applyEvents,
  type BillEvent,
  type BillMessage,
  type UnsplitView,
} from '@receipt-splitting/core';

/** The server's bill as far as this client knows it. */
export interface Replica {
  bill(): UnsplitView | null;
  /** The highest version that the server has spoken of. */
  newest(): number;
  /** The server has spoken of a version that the messages at hand cannot reach. */
  isBehind(): boolean;
  wasRemoved(): boolean;
  /** Takes messages in any order, any number of times. */
  receive(message: BillMessage): void;
  /** Takes a whole bill, unless a newer one is at hand. */
  adopt(snapshot: UnsplitView): void;
  /** Takes a whole bill and forgets all later versions, which the server has lost. */
  rewind(snapshot: UnsplitView): void;
}

const needsRefetch = (event: BillEvent): boolean => event.type === 'bill.changed' && !event.fields;

export function createReplica(initial: UnsplitView | null): Replica {
  const waiting = new Map<number, BillEvent[]>();
  let bill = initial;
  let newest = 0;
  let viewerKnownAt = -1;
  let removed = false;

  function advance(from: UnsplitView, claimedViewerId: string | null): void {
    let next = from;
    for (let events; (events = waiting.get(next.version + 1));) {
      next = { ...applyEvents(next, events), version: next.version + 1 };
    }
    newest = Math.max(newest, next.version);
    for (const version of waiting.keys()) if (version <= next.version) waiting.delete(version);

    const present = next.participants.some(({ id }) => id === claimedViewerId);
    const viewerId = present ? claimedViewerId : null;
    removed = !present && (removed || !!bill?.viewerId);
    bill = next.viewerId === viewerId ? next : { ...next, viewerId };
  }

  if (initial) advance(initial, initial.viewerId);

  return {
    bill: () => bill,
    newest: () => newest,
    isBehind: () => !!bill && bill.version < newest,
    wasRemoved: () => removed,
    receive({ version, events }) {
      newest = Math.max(newest, version);
      if (events.length && !events.some(needsRefetch)) waiting.set(version, events);
      if (bill) advance(bill, bill.viewerId);
    },
    adopt(snapshot) {
      // Events never say who the viewer is, so the newest snapshot does, even one behind the bill.
      if (snapshot.version < viewerKnownAt) return;
      viewerKnownAt = snapshot.version;
      advance(bill && bill.version > snapshot.version ? bill : snapshot, snapshot.viewerId);
    },
    rewind(snapshot) {
      waiting.clear();
      newest = viewerKnownAt = snapshot.version;
      advance(snapshot, snapshot.viewerId);
    },
  };
}
