// What is read from the device is checked, since a bad entry must never keep a bill from opening.
import type { Bill } from '@receipt-splitting/core';
import { currencySchema, idSchema } from '@receipt-splitting/core/schemas';
import { z } from 'zod';
import { SCAN_OUTCOMES } from './contents';
import { freshEdit, type StoredEdit } from './storedEdit';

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
