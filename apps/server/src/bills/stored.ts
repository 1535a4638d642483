import type { Actor, Bill, Notice } from '@receipt-splitting/core';
import type { Caller } from '../accounts/caller';

/** Who holds which entry. Both maps are by user id, or by the hash of a guest's token. */
export interface Holders {
  /** Participant ids. After a merge, several callers may hold one. */
  owners: ReadonlyMap<string, string>;
  notices: ReadonlyMap<string, Notice>;
}

/** A database that loses a write uses its version again. The stamp tells the two apart. */
export interface Revision {
  version: number;
  stamp: string;
}

/** A bill with what must never leave the server. Treated as immutable. */
export interface StoredBill extends Holders {
  bill: Bill;
  stamp: string;
}

export function ownerKey(caller: Caller): string {
  return caller.user?.id ?? caller.tokenHash;
}

export function actorOn({ owners }: StoredBill, caller: Caller | null): Actor {
  return {
    participantId: (caller && owners.get(ownerKey(caller))) ?? null,
    signedIn: caller?.user !== undefined,
  };
}

export function noticeFor({ notices }: StoredBill, caller: Caller | null): Notice | null {
  return (caller && notices.get(ownerKey(caller))) ?? null;
}
