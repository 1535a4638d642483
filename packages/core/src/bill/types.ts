export type BillStatus = 'draft' | 'open' | 'locked';
export type TipMode = 'even' | 'proportional';

export interface ItemInput {
  id: string;
  name: string;
  quantity: number;
  /** The price of the whole line, in minor units. */
  priceCents: number;
}

export interface Item extends ItemInput {
  shared: boolean;
  position: number;
}

export interface Participant {
  id: string;
  displayName: string;
  isHost: boolean;
  paid: boolean;
  paidAt: string | null;
  /** All that the person has put in, to the host or straight to the restaurant. */
  paidCents: number | null;
  /** Who pays for this person, if not they themself. */
  payerId: string | null;
  /** The table carries what this person's claims cost. */
  treated: boolean;
  /** The host added the entry by name, and no device has taken it over. */
  vacant: boolean;
  /** The account was deleted: the entry takes no claims and its share is unassigned. */
  withdrawn: boolean;
  joinedAt: string;
}

export interface Claim {
  itemId: string;
  participantId: string;
  /** A stated count, or null for a plain claim. */
  portions: number | null;
}

export type AdjustmentKind = 'discount' | 'tax' | 'service';

/** A discount, tax or service charge on some items only. */
export interface Adjustment {
  id: string;
  kind: AdjustmentKind;
  cents: number;
  itemIds: string[];
  label?: string;
}

export interface Charges {
  taxCents: number;
  tipCents: number;
  tipMode: TipMode;
  serviceCents: number;
  discountCents: number;
}

export interface Bill extends Charges {
  id: string;
  shareCode: string;
  title: string;
  currency: string;
  status: BillStatus;
  tipPercent: number | null;
  receiptTotalCents: number | null;
  payHandle: string | null;
  /** Whatever nobody has claimed divides equally among the table. */
  splitUnclaimed: boolean;
  joiningClosed: boolean;
  /** Which arithmetic the bill needs. A client that knows only a lower one must not compute. */
  rulesVersion: number;
  createdAt: string;
  lockedAt: string | null;
  version: number;
  contentsVersion: number;
  /** By position. */
  items: Item[];
  adjustments: Adjustment[];
  /** In joining order. */
  participants: Participant[];
  /** In claim order. */
  claims: Claim[];
}

export interface Amounts {
  itemsCents: number;
  taxCents: number;
  tipCents: number;
  serviceCents: number;
  discountCents: number;
  totalCents: number;
}

export interface Share extends Amounts {
  participantId: string;
}

export interface Split {
  shares: Share[];
  unassigned: Amounts;
}

/** What passes between one person and the host. Those whom they pay for count in it. */
export interface Balance {
  participantId: string;
  owedCents: number;
  paidCents: number;
  /** Below 0, the host owes them. */
  dueCents: number;
}

export interface Settlement {
  balances: Balance[];
  toCollectCents: number;
  /** Locked, with nothing to collect and nothing to pay back. */
  settled: boolean;
}

/** Every amount that is derived from a bill. */
export interface Reckoning extends Split, Settlement {}

/** What became of the entry that the viewer had. */
export type Notice = { kind: 'removed' | 'left' } | { kind: 'merged'; intoId: string };

/** All that a client needs, since it computes the amounts itself. */
export interface UnsplitView extends Bill {
  viewerId: string | null;
  notice: Notice | null;
  shareUrl: string;
}

/** A bill as the API returns it. */
export interface BillView extends UnsplitView, Reckoning {}

export interface Contents {
  items: ItemInput[];
  /** Left out, the bill keeps those that it has. */
  adjustments?: Adjustment[];
  taxCents: number;
  tipCents: number;
  tipMode: TipMode;
  tipPercent?: number | null;
  serviceCents?: number;
  discountCents?: number;
  receiptTotalCents?: number | null;
  contentsVersion?: number;
}

export interface BillSummary {
  shareCode: string;
  title: string;
  currency: string;
  status: BillStatus;
  createdAt: string;
  totalCents: number;
  paidCount: number;
  payerCount: number;
  toCollectCents: number;
  settled: boolean;
  /** The caller's own share. */
  shareCents: number;
  /** From the caller's balance. */
  owedCents: number;
  dueCents: number;
}

export interface User {
  id: string;
  displayName: string;
  provider: 'local' | 'passkey' | 'google' | 'apple' | 'microsoft';
  defaultPayHandle: string | null;
}

/** The ways of signing in that a server offers. Null is one that it is not set up for. */
export interface SignInOptions {
  signUp: boolean;
  local: boolean;
  passkey: { rpId: string } | null;
  google: { clientId: string } | null;
  apple: { servicesId: string | null } | null;
  microsoft: { clientId: string } | null;
}
