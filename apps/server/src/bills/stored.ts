import type { Actor, Bill } from '@receipt-splitting/core';
import type { Caller } from '../accounts/caller';

/** A bill with what must never leave the server. Treated as immutable. */
export interface StoredBill {
  bill: Bill;
  /** Participant ids by user id, or by the hash of a guest's token. */
  owners: ReadonlyMap<string, string>;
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
