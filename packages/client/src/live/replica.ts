import {
  applyEvents,
  RULES_VERSION,
  type BillEvent,
  type BillMessage,
  type BillView,
  type Reckoning,
  type UnsplitView,
} from '@receipt-splitting/core';

/** The server's bill as far as this client knows it. */
export interface Replica {
  bill(): UnsplitView | null;
  /** The highest version that the server has spoken of. */
  newest(): number;
  /** The server has spoken of a version that the messages at hand cannot reach. */
  isBehind(): boolean;
  /** The server follows rules that this client does not know, so only whole bills are taken. */
  isOutdated(): boolean;
  /** The server's own amounts for the bill at hand, once it is not for this client to work them out. */
  servedAmounts(): Reckoning | null;
  /** Takes messages in any order, any number of times. */
  receive(message: BillMessage): void;
  /** Takes a whole bill, unless a newer one is at hand. */
  adopt(snapshot: UnsplitView): void;
  /** Takes a whole bill and forgets all later versions, which the server has lost. */
  rewind(snapshot: UnsplitView): void;
}

const KNOWN_EVENTS: Record<BillEvent['type'], true> = {
  'claim.added': true,
  'claim.removed': true,
  'item.changed': true,
  'bill.locked': true,
  'bill.unlocked': true,
  'paid.changed': true,
  'participant.joined': true,
  'participant.removed': true,
  'bill.deleted': true,
  'bill.changed': true,
};

const needsNewerRules = ({ rulesVersion = 0 }: { rulesVersion?: number } = {}): boolean =>
  rulesVersion > RULES_VERSION;

const isUnknown = (event: BillEvent): boolean =>
  !KNOWN_EVENTS[event.type] || (event.type === 'bill.changed' && needsNewerRules(event.fields));

const needsRefetch = (event: BillEvent): boolean => event.type === 'bill.changed' && !event.fields;

export function createReplica(initial: UnsplitView | null): Replica {
  const waiting = new Map<number, BillEvent[]>();
  let bill = initial;
  let newest = 0;
  let viewerKnownAt = -1;
  let outdated = false;
  let served: Reckoning | null = null;

  function advance(from: UnsplitView): void {
    // Only the server knows who the viewer is once their entry goes: merged, they carry on.
    const unseatsViewer = (event: BillEvent): boolean =>
      event.type === 'participant.removed' && event.participantId === from.viewerId;
    let next = from;
    for (let events; !outdated && (events = waiting.get(next.version + 1));) {
      if (events.some(unseatsViewer)) break;
      next = { ...applyEvents(next, events), version: next.version + 1 };
    }
    newest = Math.max(newest, next.version);
    for (const version of waiting.keys()) if (version <= next.version) waiting.delete(version);
    bill = next;
  }

  function take(snapshot: UnsplitView | BillView): void {
    outdated ||= needsNewerRules(snapshot);
    served = outdated && 'shares' in snapshot ? snapshot : null;
    advance(snapshot);
  }

  if (initial) take(initial);

  return {
    bill: () => bill,
    newest: () => newest,
    isBehind: () => !!bill && bill.version < newest,
    isOutdated: () => outdated,
    servedAmounts: () => served,
    receive({ version, events }) {
      newest = Math.max(newest, version);
      outdated ||= events.some(isUnknown);
      if (events.length && !events.some(needsRefetch)) waiting.set(version, events);
      if (bill) advance(bill);
    },
    adopt(snapshot) {
      // Events never say who the viewer is, so the newest snapshot does, even one behind the bill.
      if (snapshot.version < viewerKnownAt) return;
      viewerKnownAt = snapshot.version;
      const { viewerId, notice } = snapshot;
      const newer = bill && bill.version > snapshot.version && !needsNewerRules(snapshot) && bill;
      if (newer && (!viewerId || newer.participants.some(({ id }) => id === viewerId))) {
        advance({ ...newer, viewerId, notice });
      } else take(snapshot);
    },
    rewind(snapshot) {
      waiting.clear();
      newest = viewerKnownAt = snapshot.version;
      take(snapshot);
    },
  };
}
