import { currencySchema, idSchema } from '@receipt-splitting/core/schemas';
import { z } from 'zod';
import type { UnsavedEdit } from '@/store/unsavedEdits';

const text = z.string().catch('');

/** A damaged entry is left out, and the rest of the list is kept. */
const soundEntries = <Entry>(entry: z.ZodType<Entry>): z.ZodType<Entry[]> =>
  z.array(z.unknown()).transform((list) => list.flatMap((one) => entry.safeParse(one).data ?? []));

const editSchema = z.object({
  values: z.object({
    items: soundEntries(z.object({ id: idSchema, name: text, quantity: text, price: text })),
    tax: text,
    tipKind: z.enum(['amount', 'percent']).catch('amount'),
    tipAmount: text,
    tipPercent: text,
    tipMode: z.enum(['even', 'proportional']).catch('proportional'),
    service: text,
    discount: text,
  }),
  currency: currencySchema,
  contentsVersion: z.int(),
});

/** What can be used of an edit read from the device, which must never keep a bill from opening. */
export function checkedEdit(stored: unknown): UnsavedEdit | null {
  return editSchema.safeParse(stored).data ?? null;
}
