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
  /** What the person owed when the host marked them paid. */
  paidCents: number | null;
  /** The account was deleted: the entry takes no claims and its share is unassigned. */
  withdrawn: boolean;
  joinedAt: string;
}

export interface Claim {
  itemId: string;
  participantId: string;
  /** A stated count, or null for a plain claim. */
  portions: number | null;
  /** The lock gave it a part of what was unclaimed, beside any count. Unlocking takes that back. */
  leftover?: true;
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
  createdAt: string;
  lockedAt: string | null;
  version: number;
  contentsVersion: number;
  /** By position. */
  items: Item[];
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

/** All that a client needs, since it computes the shares itself. */
export interface UnsplitView extends Bill {
  viewerId: string | null;
  shareUrl: string;
}

/** A bill as the API returns it. */
export interface BillView extends UnsplitView, Split {}

export interface Contents {
  items: ItemInput[];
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
}

export interface User {
  id: string;
  displayName: string;
  provider: 'local' | 'passkey' | 'google' | 'apple' | 'microsoft';
  defaultPayHandle: string | null;
}

/** The ways of signing in that a server offers. Null is one that it is not set up for. */
export interface SignInOptions {
  local: boolean;
  passkey: { rpId: string } | null;
  google: { clientId: string } | null;
  apple: { servicesId: string | null } | null;
  microsoft: { clientId: string } | null;
}
