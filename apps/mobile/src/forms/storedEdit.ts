// What is read from the device is checked, since a bad entry must never keep a bill from opening.
import type { Bill } from '@receipt-splitting/core';
import { currencySchema, idSchema } from '@receipt-splitting/core/schemas';
import { z } from 'zod';
import { SCAN_OUTCOMES, valuesOf, type ContentsValues } from './contents';

/** A bill's typing, with what is needed to tell this device's saves from another's. */
export interface StoredEdit {
  values: ContentsValues;
  /** The bill that the typing builds on. */
  base: Pick<Bill, 'contentsVersion' | 'title' | 'status'>;
  /** Fingerprints of the contents sent since, and the titles. Any may have arrived, unanswered. */
  sent: string[];
  sentTitles: string[];
  unsaved: boolean;
}

const text = z.string().catch('');

/** A damaged entry is left out, and the rest of the list is kept. */
const soundEntries = <Entry extends { id: string }>(entry: z.ZodType<Entry>): z.ZodType<Entry[]> =>
  z.array(z.unknown()).transform((list) => {
    const sound = list.flatMap((one) => entry.safeParse(one).data ?? []);
    return [...new Map(sound.map((one) => [one.id, one])).values()];
  });

const row = z.object({
  id: idSchema,
  name: text,
  quantity: text,
  price: text,
  doubtful: z.boolean().optional().catch(undefined),
});

const adjustment = z.object({
  id: idSchema,
  kind: z.enum(['discount', 'tax', 'service']),
  amount: text,
  itemIds: z.array(idSchema).catch([]),
  label: text,
});

const itemsAndCharges = z.object({
  items: soundEntries(row),
  tax: text,
  tipKind: z.enum(['amount', 'percent']).catch('amount'),
  tipAmount: text,
  tipPercent: text,
  tipMode: z.enum(['even', 'proportional']).catch('proportional'),
  service: text,
  discount: text,
});

const editSchema = z.object({
  values: itemsAndCharges.extend({
    title: text,
    currency: currencySchema,
    adjustments: soundEntries(adjustment).catch([]),
    receiptTotal: text,
    scan: z.enum(SCAN_OUTCOMES).catch('none'),
  }),
  base: z.object({
    contentsVersion: z.int(),
    title: text,
    status: z.enum(['draft', 'open', 'locked']),
  }),
  sent: z.array(z.string()).catch([]),
  sentTitles: z.array(z.string()).catch([]),
  unsaved: z.boolean().catch(true),
});

/** As version 0.2.0 stored it. */
const olderEditSchema = z.object({
  values: itemsAndCharges,
  currency: currencySchema,
  contentsVersion: z.int(),
});

export function checkedEdit(stored: unknown): StoredEdit | null {
  return editSchema.safeParse(stored).data ?? null;
}

export function freshEdit(bill: Bill, locale: string): StoredEdit {
  const { contentsVersion, title, status } = bill;
  const base = { contentsVersion, title, status };
  return { values: valuesOf(bill, locale), base, sent: [], sentTitles: [], unsaved: false };
}

/** An edit that version 0.2.0 stored, completed from the bill. */
export function upgradedEdit(stored: unknown, bill: Bill, locale: string): StoredEdit | null {
  const older = olderEditSchema.safeParse(stored).data;
  if (!older) return null;
  const { values, base } = freshEdit(bill, locale);
  return {
    values: { ...values, ...older.values, currency: older.currency },
    base: { ...base, contentsVersion: older.contentsVersion },
    sent: [],
    sentTitles: [],
    unsaved: true,
  };
}
