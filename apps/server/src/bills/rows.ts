import {
  RULES_VERSION,
  type Bill,
  type Claim,
  type Item,
  type Participant,
} from '@receipt-splitting/core';
import type { Insertable, Selectable } from 'kysely';
import type { Tables } from '../db/tables';
import { summarise } from './summary';

type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
type NewRow<Table extends keyof Tables> = Insertable<Tables[Table]>;

const optionalAmount = (value: number | string | null) => (value === null ? null : Number(value));

/** The columns that a write may change, with the summary that the dashboard lists. */
export function billColumns(
  bill: Bill,
): Omit<NewRow<'bills'>, 'id' | 'share_code' | 'host_user_id' | 'created_at'> {
  return {
    title: bill.title,
    currency: bill.currency,
    status: bill.status,
    tax_cents: bill.taxCents,
    tip_cents: bill.tipCents,
    tip_mode: bill.tipMode,
    tip_percent: bill.tipPercent,
    service_cents: bill.serviceCents,
    discount_cents: bill.discountCents,
    receipt_total_cents: bill.receiptTotalCents,
    pay_handle: bill.payHandle,
    locked_at: bill.lockedAt,
    version: bill.version,
    contents_version: bill.contentsVersion,
    split_unclaimed: Number(bill.splitUnclaimed),
    joining_closed: Number(bill.joiningClosed),
    adjustments: JSON.stringify(bill.adjustments),
    summary: summarise(bill),
  };
}

export function billFromRow(row: Row<'bills'>): Omit<Bill, 'items' | 'participants' | 'claims'> {
  return {
    id: row.id,
    shareCode: row.share_code,
    title: row.title,
    currency: row.currency,
    status: row.status,
    taxCents: Number(row.tax_cents),
    tipCents: Number(row.tip_cents),
    tipMode: row.tip_mode,
    tipPercent: row.tip_percent,
    serviceCents: Number(row.service_cents),
    discountCents: Number(row.discount_cents),
    receiptTotalCents: optionalAmount(row.receipt_total_cents),
    payHandle: row.pay_handle,
    splitUnclaimed: row.split_unclaimed === 1,
    joiningClosed: row.joining_closed === 1,
    rulesVersion: RULES_VERSION,
    createdAt: row.created_at,
    lockedAt: row.locked_at,
    version: row.version,
    contentsVersion: row.contents_version,
    adjustments: JSON.parse(row.adjustments),
  };
}

export function itemColumns(item: Item): Omit<NewRow<'items'>, 'bill_id' | 'id'> {
  return {
    name: item.name,
    quantity: item.quantity,
    price_cents: item.priceCents,
    shared: Number(item.shared),
    position: item.position,
  };
}

export function itemFromRow(row: Row<'items'>): Item {
  return {
    id: row.id,
    name: row.name,
    quantity: row.quantity,
    priceCents: Number(row.price_cents),
    shared: row.shared === 1,
    position: row.position,
  };
}

export function participantColumns(
  person: Participant,
): Omit<NewRow<'participants'>, 'bill_id' | 'id' | 'added_in_version' | 'ordinal'> {
  return {
    display_name: person.displayName,
    is_host: Number(person.isHost),
    paid: Number(person.paid),
    paid_at: person.paidAt,
    paid_cents: person.paidCents,
    payer_id: person.payerId,
    treated: Number(person.treated),
    vacant: Number(person.vacant),
    withdrawn: Number(person.withdrawn),
    joined_at: person.joinedAt,
  };
}

export function participantFromRow(row: Row<'participants'>): Participant {
  return {
    id: row.id,
    displayName: row.display_name,
    isHost: row.is_host === 1,
    paid: row.paid === 1,
    paidAt: row.paid_at,
    paidCents: optionalAmount(row.paid_cents),
    payerId: row.payer_id,
    treated: row.treated === 1,
    vacant: row.vacant === 1,
    withdrawn: row.withdrawn === 1,
    joinedAt: row.joined_at,
  };
}

export function claimFromRow(
  row: Omit<Row<'claims'>, 'bill_id' | 'added_in_version' | 'ordinal'>,
): Claim {
  return { itemId: row.item_id, participantId: row.participant_id, portions: row.portions };
}
