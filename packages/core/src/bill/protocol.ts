import type { Reason, Values } from '@receipt-splitting/words';
import type { Bill, Claim, Contents, Item, Participant } from './types';

/** Who asks: their entry on the bill, if they have one, and whether they have an account. */
export interface Actor {
  participantId: string | null;
  signedIn: boolean;
}

/** Everything that can be asked of a bill. Each states an outcome, so a repeat changes nothing. */
export type Command =
  /**
   * `share` marks the item shared in the same step. Absent `portions` keeps a stated count.
   * `ifLeft` refuses a count for which too few units are left and, without a count, a new claim on a
   * line that is not shared whole. `ifPriceCents` refuses a new claim on a line at another price.
   */
  | {
      type: 'claim';
      itemId: string;
      participantId: string;
      portions?: number | null;
      share?: boolean;
      ifLeft?: boolean;
      ifPriceCents?: number;
    }
  | { type: 'unclaim'; itemId: string; participantId: string }
  | { type: 'setShared'; itemId: string; shared: boolean }
  /** `id` is the entry to create; an actor who already has one keeps it. */
  | { type: 'join'; id: string; displayName: string }
  /** Joins as an entry that the host added. */
  | { type: 'takeOver'; participantId: string }
  | { type: 'addPerson'; id: string; displayName: string }
  | { type: 'rename'; participantId: string; displayName: string }
  /** With `moveClaimsTo`, a merge. */
  | { type: 'removePerson'; participantId: string; moveClaimsTo?: string }
  /** Without `paidCents`, a new mark records what the person owes and an old one stays. */
  | { type: 'setPaid'; participantId: string; paid: boolean; paidCents?: number }
  | { type: 'setPayer'; participantId: string; payerId: string | null }
  /** Makes exactly these people the claimers of an item. */
  | { type: 'setClaimers'; itemId: string; participantIds: string[] }
  | { type: 'setTreated'; participantId: string; treated: boolean }
  /** `splitUnclaimed` is off if absent. `version` is the one that the host saw. */
  | {
      type: 'setStatus';
      status: 'open' | 'locked';
      splitUnclaimed?: boolean;
      version?: number;
      payHandle?: string | null;
    }
  | { type: 'setContents'; contents: Contents }
  | {
      type: 'setDetails';
      title?: string;
      payHandle?: string | null;
      currency?: string;
      joiningClosed?: boolean;
    }
  | { type: 'delete' };

/** What anyone at the table may ask about an item. */
export type DinerCommand = Extract<Command, { type: 'claim' | 'unclaim' | 'setShared' }>;

export type BillFields = Partial<Omit<Bill, 'id' | 'shareCode' | 'createdAt' | 'version'>>;

export type BillEvent =
  /** A new claim goes last; an existing one takes the new count and keeps its place. */
  | ({ type: 'claim.added' } & Claim)
  | { type: 'claim.removed'; itemId: string; participantId: string }
  | { type: 'item.changed'; item: Item }
  | { type: 'bill.locked'; lockedAt: string }
  | { type: 'bill.unlocked' }
  | ({ type: 'paid.changed'; participantId: string } & Pick<
      Participant,
      'paid' | 'paidAt' | 'paidCents'
    >)
  | { type: 'participant.joined'; participant: Participant }
  /** The claims that the person still has go with them. */
  | { type: 'participant.removed'; participantId: string; mergedInto?: string }
  | { type: 'bill.deleted' }
  /** `fields` replace the bill's. Without them the change was too large to send: refetch. */
  | { type: 'bill.changed'; fields?: BillFields };

/** What a write answers and what its room receives. */
export interface BillMessage {
  version: number;
  events: BillEvent[];
}

export interface Refusal {
  status: 400 | 401 | 403 | 404 | 409 | 423;
  code:
    | 'invalid'
    | 'not_joined'
    | 'forbidden'
    | 'bill_not_found'
    | 'item_not_found'
    | 'person_not_found'
    | 'already_claimed'
    | 'conflict'
    | 'stale_contents'
    | 'bill_full'
    | 'locked';
  reason: Reason;
  values?: Values;
  field?: string;
  claimedBy?: string;
}

export type Decision = { ok: true; events: BillEvent[] } | { ok: false; refusal: Refusal };
