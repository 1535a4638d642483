// Kept out of the package's index, so that zod stays out of the guest page.
import { createWords } from '@receipt-splitting/words';
import english from '@receipt-splitting/words/en';
import { z } from 'zod';
import { LIMITS } from './limits';
import { CURRENCY_CODES } from './money/currencies';
import { checkText } from './text';

const words = createWords(english, 'en');

function readText(typed: string, maxLength: number, context: z.RefinementCtx): string {
  const reading = checkText(typed, maxLength);
  if (reading.ok) return reading.text;
  const { cause: reason, values } = reading;
  const message = words.say(`refusal.${reason}`, values);
  context.addIssue({ code: 'custom', message, params: { reason, values } });
  return z.NEVER;
}

export const textSchema = (maxLength: number): z.ZodType<string, string> =>
  z
    .string('Enter some text')
    .meta({ minLength: 1, maxLength })
    .transform((typed, context) => readText(typed, maxLength, context));

/** zod checks every entry before the length, so a list past its limit is cut to one too many. */
export const listSchema = <Entry extends z.ZodType>(
  entry: Entry,
  max: number,
  tooMany: string,
): z.ZodType<z.output<Entry>[]> =>
  z.preprocess(
    (list) => (Array.isArray(list) ? list.slice(0, max + 1) : list),
    z.array(entry).max(max, tooMany),
  );

const wholeNumber = (min: number, max: number): z.ZodInt =>
  z.int(`Use a whole number from ${min} to ${max}`).min(min).max(max);

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, 'Use 1 to 64 letters, digits, - or _');
export const titleSchema = textSchema(LIMITS.title);
export const displayNameSchema = textSchema(LIMITS.displayName);
export const itemNameSchema = textSchema(LIMITS.itemName);
const centsSchema = wholeNumber(0, LIMITS.amountCents);
/** Room for the total of the largest bill. */
export const paidCentsSchema = wholeNumber(0, LIMITS.amountCents * 1000);
export const portionsSchema = wholeNumber(1, LIMITS.portions);

export const payHandleSchema = z
  .string()
  .meta({ maxLength: LIMITS.payHandle })
  .nullable()
  .describe('Blank or null clears it')
  .transform((typed, context) =>
    typed?.trim() ? readText(typed, LIMITS.payHandle, context) : null,
  );

export const currencySchema = z
  .string()
  .refine((code) => CURRENCY_CODES.includes(code), 'Use an ISO 4217 currency code, such as USD')
  .meta({ description: 'An ISO 4217 code', examples: ['USD'] });

const percentSchema = z
  .number(`Use a percent from 0 to ${LIMITS.tipPercent}`)
  .min(0)
  .max(LIMITS.tipPercent)
  .refine((percent) => Math.round(percent * 100) / 100 === percent, 'Use at most 2 decimals');

const itemSchema = z.object({
  id: idSchema,
  name: itemNameSchema,
  quantity: wholeNumber(1, LIMITS.quantity),
  priceCents: centsSchema,
});

const hasOwnIds = (entries: { id: string }[]): boolean =>
  new Set(entries.map((entry) => entry.id)).size === entries.length;

const TOO_MANY_ITEMS = `A bill holds at most ${LIMITS.items} items`;

const adjustmentSchema = z.object({
  id: idSchema,
  kind: z.enum(['discount', 'tax', 'service']),
  cents: centsSchema,
  itemIds: listSchema(idSchema, LIMITS.items, TOO_MANY_ITEMS).refine(
    (ids) => ids.length > 0,
    'Choose at least one item',
  ),
  label: itemNameSchema.optional(),
});

export const contentsSchema = z.object({
  items: listSchema(itemSchema, LIMITS.items, TOO_MANY_ITEMS).refine(
    hasOwnIds,
    'Give each item its own id',
  ),
  adjustments: listSchema(
    adjustmentSchema,
    LIMITS.adjustments,
    `A bill holds at most ${LIMITS.adjustments} adjustments`,
  )
    .refine(hasOwnIds, 'Give each adjustment its own id')
    .optional()
    .describe('Discounts, taxes and charges on some items only. Left out, they are kept'),
  taxCents: centsSchema,
  tipCents: centsSchema,
  tipMode: z.enum(['even', 'proportional']),
  tipPercent: percentSchema.nullable().optional(),
  serviceCents: centsSchema.optional(),
  discountCents: centsSchema.optional(),
  receiptTotalCents: centsSchema.nullable().optional(),
  contentsVersion: z.int().min(0).optional(),
});

export const newBillSchema = z.object({
  id: idSchema,
  title: titleSchema,
  currency: currencySchema,
});
