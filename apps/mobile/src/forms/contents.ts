import {
  LIMITS,
  type AdjustmentKind,
  type Bill,
  type ItemInput,
  type TipMode,
} from '@receipt-splitting/core';
import { chargeText, priceText, type Notation } from './notation';

export interface RowValues {
  id: string;
  name: string;
  /** Blank means one. */
  quantity: string;
  price: string;
  /** The scan was unsure of it, and the host has not looked yet. */
  doubtful?: boolean;
}

export interface AdjustmentValues {
  id: string;
  kind: AdjustmentKind;
  amount: string;
  /** It may name rows that were removed, so that they come back with it. */
  itemIds: string[];
  label: string;
}

export const SCAN_OUTCOMES = ['none', 'read', 'guessed', 'noTotal'] as const;

/** The editor's fields, exactly as typed. */
export interface ContentsValues {
  title: string;
  currency: string;
  items: RowValues[];
  adjustments: AdjustmentValues[];
  tax: string;
  tipKind: 'amount' | 'percent';
  tipAmount: string;
  tipPercent: string;
  tipMode: TipMode;
  service: string;
  discount: string;
  receiptTotal: string;
  scan: (typeof SCAN_OUTCOMES)[number];
}

export const AMOUNT_FIELDS = ['tax', 'tipAmount', 'service', 'discount', 'receiptTotal'] as const;

export type Cell = 'name' | 'quantity' | 'price';
export type AmountField = (typeof AMOUNT_FIELDS)[number];
export type BillField = AmountField | 'tipPercent' | 'title';

/** Fields are known by keys that hold no row's place, so a late event cannot hit another row. */
export const cellKey = (rowId: string, cell: Cell): string => `${rowId}.${cell}`;
export const adjustmentKey = (id: string): string => `${id}.adjustment`;
export const rowIdOf = (key: string): string => key.slice(0, Math.max(key.indexOf('.'), 0));
export const isAmountKey = (key: string): boolean =>
  key.endsWith('.price') || AMOUNT_FIELDS.some((field) => field === key);
/** The key of a problem with the list as a whole. */
export const ALL_ROWS = 'items';

export const blankRow = (id: string): RowValues => ({ id, name: '', quantity: '', price: '' });

export const isBlankRow = (row: RowValues): boolean => !row.name.trim() && !row.price.trim();

/** The rows end in a blank one while there is room, so that Next has somewhere to go. */
export const lacksSpareRow = (rows: RowValues[]): boolean =>
  rows.length < LIMITS.items && !rows.slice(-1).some(isBlankRow);

export function rowOf(item: ItemInput, notation: Notation): RowValues {
  const { id, name, quantity, priceCents } = item;
  return { id, name, quantity: String(quantity), price: priceText(priceCents, notation) };
}

export function valuesOf(bill: Bill, locale: string): ContentsValues {
  const { title, currency, tipPercent, tipMode, receiptTotalCents } = bill;
  const notation = { currency, locale };
  return {
    title,
    currency,
    items: bill.items.map((item) => rowOf(item, notation)),
    adjustments: bill.adjustments.map(({ id, kind, cents, itemIds, label = '' }) => ({
      id,
      kind,
      amount: priceText(cents, notation),
      itemIds,
      label,
    })),
    tax: chargeText(bill.taxCents, notation),
    tipKind: tipPercent === null ? 'amount' : 'percent',
    tipAmount: tipPercent === null ? chargeText(bill.tipCents, notation) : '',
    tipPercent: tipPercent?.toLocaleString(locale) ?? '',
    tipMode,
    service: chargeText(bill.serviceCents, notation),
    discount: chargeText(bill.discountCents, notation),
    receiptTotal: receiptTotalCents === null ? '' : priceText(receiptTotalCents, notation),
    scan: receiptTotalCents === null ? 'none' : 'read',
  };
}
