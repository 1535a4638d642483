import type { Bill, UnsplitView } from '@receipt-splitting/core';
import { staleTap, type ApiError } from '../api/error';
import type { BillCommand } from '../api/routes';
import type { KeptTap, Outbox, TapCommand } from './types';

/** Longer than a dinner's outage. After it, people may have paid by the totals without the tap. */
const KEPT_FOR_MS = 60 * 60_000;

const isId = (value: unknown): boolean => typeof value === 'string' && /^[\w-]+$/.test(value);

export function isTap(command: BillCommand): command is TapCommand {
  return ['claim', 'unclaim', 'setShared', 'setClaimers'].includes(command.type);
}

function isKeptTap(tap: KeptTap | null): boolean {
  const command = tap?.command;
  if (!command || !isTap(command) || !isId(command.itemId) || !isId(tap.id)) return false;
  if (!Number.isFinite(tap.at)) return false;
  if (command.type === 'setShared') return typeof command.shared === 'boolean';
  if (command.type !== 'setClaimers') return isId(command.participantId);
  return Array.isArray(command.participantIds) && command.participantIds.every(isId);
}

/** Of two commands with the same subject, the later is the last word. */
export function subjectOf(command: BillCommand): string {
  const about = 'participantId' in command ? command.participantId : command.type;
  return `${'itemId' in command && command.itemId} ${about}`;
}

/** What a tap would change, as it stands on this bill. */
function standingOf({ items, claims }: Bill, command: TapCommand): string {
  const item = items.find(({ id }) => id === command.itemId);
  if (command.type === 'setShared') return String(item?.shared);
  const affected = claims.filter(
    ({ itemId, participantId }) =>
      itemId === command.itemId &&
      (command.type === 'setClaimers' || participantId === command.participantId),
  );
  return [item?.quantity, ...affected.map((c) => `${c.participantId}:${c.portions}`).sort()].join();
}

export function keepTap(bill: UnsplitView, command: TapCommand): KeptTap {
  const id = Math.random().toString(36).slice(2);
  return { id, command, by: bill.viewerId ?? '', at: Date.now(), over: standingOf(bill, command) };
}

/** Why a tap that has waited no longer says what its maker wants, if it does not. */
export function whyStale(bill: UnsplitView, tap: KeptTap): ApiError | null {
  if (tap.over !== standingOf(bill, tap.command)) return staleTap('tapOvertaken');
  return Math.abs(Date.now() - tap.at) > KEPT_FOR_MS ? staleTap('tapExpired') : null;
}

export interface TapStore {
  /** Oldest first. */
  read(): Promise<KeptTap[]>;
  /** `own` are the ids of the taps that this screen is still delivering. */
  add(tap: KeptTap, own: (string | undefined)[]): void;
  remove(tap: KeptTap): void;
  /** Another tab has delivered the tap, or made a later one in its place. */
  wasTaken(tap: KeptTap): Promise<boolean>;
}

/** Each change reads the outbox first, since other tabs write to it too. None of it rejects. */
export function createTapStore(outbox: Outbox | undefined): TapStore {
  /** Only a tap that was once read back can be missed: the device may be refusing to save. */
  const seen = new Set<string>();
  let queue = Promise.resolve<KeptTap[]>([]);

  async function load(): Promise<KeptTap[]> {
    try {
      const taps = ((await outbox?.load()) ?? []).filter(isKeptTap);
      taps.forEach(({ id }) => seen.add(id));
      return taps;
    } catch {
      seen.clear();
      return [];
    }
  }

  const read = (): Promise<KeptTap[]> => (queue = queue.then(load));

  function change(next: (taps: KeptTap[]) => KeptTap[]): void {
    queue = read()
      .then((taps) => outbox?.save(next(taps)))
      .then(load, load);
  }

  return {
    read,
    add(tap, own) {
      const stands = (other: KeptTap): boolean =>
        own.includes(other.id) || subjectOf(other.command) !== subjectOf(tap.command);
      change((taps) => [...taps.filter(stands), tap]);
    },
    remove: (tap) => change((taps) => taps.filter(({ id }) => id !== tap.id)),
    wasTaken: async (tap) => !(await read()).some(({ id }) => id === tap.id) && seen.has(tap.id),
  };
}
