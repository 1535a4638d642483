import type { BillStatus, Notice, TipMode, User } from '@receipt-splitting/core';
import type { ColumnType, Generated, Kysely } from 'kysely';

/** A `bigint` column, which PostgreSQL drivers read as a string. */
type Money<Empty = never> = ColumnType<number | string | Empty, number | Empty, number | Empty>;

/** 0 or 1: SQLite binds no booleans. Times are ISO 8601 text for the same reason. */
type Flag = number;

/** Orders rows by the write that added them, then by their place within that write. */
interface Sequenced {
  added_in_version: number;
  ordinal: number;
}

export interface Tables {
  users: {
    id: string;
    provider: User['provider'];
    auth_subject: string;
    display_name: string;
    default_pay_handle: string | null;
    apple_client_id: string | null;
    apple_refresh_token: string | null;
    created_at: string;
  };
  sessions: { token_hash: string; user_id: string; used_at: string };
  passkeys: { id: string; user_id: string; public_key: string; counter: number | string };
  challenges: {
    hash: string;
    user_id: string | null;
    new_user_id: string | null;
    display_name: string | null;
    expires_at: string;
  };
  spent_tokens: { hash: string; device_hash: string | null; expires_at: string };
  sign_in_codes: {
    session_hash: string;
    code_hash: string;
    check_number: string;
    asker_hash: string | null;
    approved: Flag;
    expires_at: string;
  };
  deleted_sessions: { token_hash: string; user_id: string | null; used_at: string };
  apple_revocations: { refresh_token: string; client_id: string; user_id: string | null };
  photos: { bill_id: string; id: string; position: number; jpeg: Buffer };
  bills: {
    id: string;
    share_code: string;
    host_user_id: string;
    title: string;
    currency: string;
    status: BillStatus;
    tax_cents: Money;
    tip_cents: Money;
    tip_mode: TipMode;
    tip_percent: number | null;
    service_cents: Money;
    discount_cents: Money;
    receipt_total_cents: Money<null>;
    pay_handle: string | null;
    created_at: string;
    locked_at: string | null;
    version: number;
    stamp: Generated<string>;
    contents_version: number;
    split_unclaimed: Flag;
    joining_closed: Flag;
    /** JSON. */
    adjustments: string;
    /** JSON, derived for lists. A migration may empty it, and the next listing fills it in. */
    summary: string | null;
  };
  items: {
    bill_id: string;
    id: string;
    name: string;
    quantity: number;
    price_cents: Money;
    shared: Flag;
    position: number;
  };
  participants: Sequenced & {
    bill_id: string;
    id: string;
    user_id: string | null;
    guest_token_hash: string | null;
    display_name: string;
    is_host: Flag;
    paid: Flag;
    paid_at: string | null;
    paid_cents: Money<null>;
    payer_id: string | null;
    treated: Flag;
    vacant: Flag;
    withdrawn: Flag;
    joined_at: string;
  };
  claims: Sequenced & {
    bill_id: string;
    item_id: string;
    participant_id: string;
    portions: number | null;
  };
  departures: {
    bill_id: string;
    /** A user's id, or the hash of a guest's token. */
    owner: string;
    user_id: string | null;
    kind: Notice['kind'];
    heir_id: string | null;
    /** The owner now acts as the heir. */
    carries_on: Flag;
    version: number;
  };
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
