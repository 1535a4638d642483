import { isDeepStrictEqual } from 'node:util';
import type { Claim } from '@receipt-splitting/core';

export interface Changes<T> {
  removed: T[];
  changed: T[];
  added: T[];
}

export function changesById<T extends { id: string }>(before: T[], after: T[]): Changes<T> {
  if (before === after) return { removed: [], changed: [], added: [] };
  const left = new Map(before.map((entry) => [entry.id, entry]));
  const changed: T[] = [];
  const added: T[] = [];
  for (const entry of after) {
    const old = left.get(entry.id);
    if (!old) added.push(entry);
    else if (!isDeepStrictEqual(old, entry)) changed.push(entry);
    left.delete(entry.id);
  }
  return { removed: [...left.values()], changed, added };
}

/**
 * Stored claims keep their order and new ones go last, so `after` is read as some of `before`
 * followed by additions. A claim that moved is removed and added again.
 */
export function claimChanges(before: Claim[], after: Claim[]): Changes<Claim> {
  const removed: Claim[] = [];
  const changed: Claim[] = [];
  let kept = 0;
  for (const old of before) {
    const next = after[kept];
    if (next?.itemId === old.itemId && next.participantId === old.participantId) {
      if (next.portions !== old.portions) changed.push(next);
      kept += 1;
    } else {
      removed.push(old);
    }
  }
  return { removed, changed, added: after.slice(kept) };
}
