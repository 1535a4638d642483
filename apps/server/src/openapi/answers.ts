// What the API answers. `toZod` refuses to compile a schema that differs from its type.
import type {
  Adjustment,
  Amounts,
  Balance,
  Bill,
  BillMessage,
  BillSummary,
  BillView,
  Claim,
  Item,
  Notice,
  Participant,
  Share,
  SignInOptions,
  User,
} from '@receipt-splitting/core';
import type { Reason } from '@receipt-splitting/words';
import { z } from 'zod';
import type { Session } from '../accounts/store';
import type { BillPage } from '../bills/list';
import type { Problem } from '../http/errors';

const id = z.string();
const count = z.int().min(0);
const cents = count.describe('In the currency’s minor unit');
const time = z.string().meta({ format: 'date-time' });

const item = z
  .toZod<Item>()(
    z.object({
      id,
      name: z.string(),
      quantity: count,
      priceCents: count.describe('The price of the whole line, in the currency’s minor unit'),
      shared: z.boolean(),
      position: count,
    }),
  )
  .meta({ id: 'Item' });

const paidMark = {
  paid: z.boolean(),
  paidAt: time.nullable(),
  paidCents: cents.nullable().describe('All that the person has put in'),
};

const participant = z
  .toZod<Participant>()(
    z.object({
      id,
      displayName: z.string(),
      isHost: z.boolean(),
      ...paidMark,
      payerId: id.nullable().describe('Who pays for this person'),
      treated: z.boolean().describe('The table carries what their claims cost'),
      vacant: z.boolean().describe('The host added it, and no device holds it'),
      withdrawn: z.boolean().describe('The account was deleted, and its share is unassigned'),
      joinedAt: time,
    }),
  )
  .meta({ id: 'Participant' });

const claim = z
  .toZod<Claim>()(
    z.object({
      itemId: id,
      participantId: id,
      portions: count.nullable().describe('A stated count, or null for a plain claim'),
    }),
  )
  .meta({ id: 'Claim' });

const adjustment = z
  .toZod<Adjustment>()(
    z.object({
      id,
      kind: z.enum(['discount', 'tax', 'service']),
      cents,
      itemIds: z.array(id),
      label: z.string().optional(),
    }),
  )
  .meta({ id: 'Adjustment' });

const dueCents = z.int().describe('Owed minus paid. Below 0, the host owes them');
const balance = z
  .toZod<Balance>()(z.object({ participantId: id, owedCents: cents, paidCents: cents, dueCents }))
  .meta({ id: 'Balance', description: 'Those whom a person pays for count in their balance' });
const settlement = {
  toCollectCents: cents,
  settled: z.boolean().describe('Locked, with nothing to collect and nothing to pay back'),
};

const notice = z.toZod<Notice>()(
  z.union([
    z.object({ kind: z.enum(['removed', 'left']) }),
    z.object({ kind: z.literal('merged'), intoId: id }),
  ]),
);

const charges = { taxCents: cents, tipCents: cents, serviceCents: cents, discountCents: cents };
const amounts = z
  .toZod<Amounts>()(z.object({ itemsCents: cents, ...charges, totalCents: cents }))
  .meta({ id: 'Amounts' });
const share = z
  .toZod<Share>()(amounts.extend({ participantId: id }))
  .meta({ id: 'Share' });

const heading = {
  shareCode: z.string(),
  title: z.string(),
  currency: z.string(),
  status: z.enum(['draft', 'open', 'locked']),
  createdAt: time,
};

const bill = z.toZod<Bill>()(
  z.object({
    id,
    ...heading,
    ...charges,
    tipMode: z.enum(['even', 'proportional']),
    tipPercent: z.number().nullable(),
    receiptTotalCents: cents.nullable(),
    payHandle: z.string().nullable(),
    splitUnclaimed: z.boolean().describe('Whatever is unclaimed divides among the table'),
    joiningClosed: z.boolean(),
    rulesVersion: count.describe('A client that knows only a lower one must not compute amounts'),
    lockedAt: time.nullable(),
    version: count.describe('Raised by every write that changes something'),
    contentsVersion: count.describe('Raised only by saving the contents'),
    items: z.array(item),
    adjustments: z.array(adjustment),
    participants: z.array(participant).describe('In joining order'),
    claims: z.array(claim).describe('In claim order'),
  }),
);

export const billAnswer = z
  .toZod<BillView>()(
    bill.extend({
      shares: z.array(share),
      unassigned: amounts,
      balances: z.array(balance),
      ...settlement,
      notice: notice.nullable().describe('What became of the entry that the caller had'),
      viewerId: id.nullable().describe('The caller’s participant id'),
      shareUrl: z.string(),
    }),
  )
  .meta({ id: 'Bill', description: 'The bill' });

const event = <const Type extends string, Fields extends z.ZodRawShape>(
  type: Type,
  fields: Fields,
) => z.object({ type: z.literal(type), ...fields });

const billFields = bill
  .omit({ id: true, shareCode: true, createdAt: true, version: true })
  .partial();

const billEvent = z
  .discriminatedUnion('type', [
    event('claim.added', claim.shape),
    event('claim.removed', { itemId: id, participantId: id }),
    event('item.changed', { item }),
    event('bill.locked', { lockedAt: time }),
    event('bill.unlocked', {}),
    event('paid.changed', { participantId: id, ...paidMark }),
    event('participant.joined', { participant }),
    event('participant.removed', { participantId: id, mergedInto: id.optional() }),
    event('bill.deleted', {}),
    event('bill.changed', {
      fields: billFields.optional().describe('They replace the bill’s. Without them, refetch'),
    }),
  ])
  .meta({ id: 'BillEvent' });

export const messageAnswer = z
  .toZod<BillMessage>()(z.object({ version: count, events: z.array(billEvent) }))
  .meta({ id: 'BillMessage', description: 'What changed. A repeat has no events' });

const summary = z
  .toZod<BillSummary>()(
    z.object({
      ...heading,
      totalCents: cents,
      paidCount: count,
      payerCount: count,
      ...settlement,
      shareCents: cents.describe('The caller’s own share'),
      owedCents: cents,
      dueCents,
    }),
  )
  .meta({ id: 'BillSummary' });

export const pageAnswer = z
  .toZod<BillPage>()(z.object({ bills: z.array(summary), nextCursor: z.string().nullable() }))
  .describe('One page of bills');

export const userAnswer = z
  .toZod<User>()(
    z.object({
      id,
      displayName: z.string(),
      provider: z.enum(['local', 'passkey', 'google', 'apple', 'microsoft']),
      defaultPayHandle: z.string().nullable(),
    }),
  )
  .meta({ id: 'User', description: 'The account' });

export const sessionAnswer = z
  .toZod<Session>()(z.object({ token: z.string(), user: userAnswer }))
  .meta({ id: 'Session', description: 'A bearer token and its account' });

const oauthClient = z.object({ clientId: z.string() }).nullable();

export const signInOptionsAnswer = z
  .toZod<SignInOptions>()(
    z.object({
      signUp: z.boolean().describe('Whether new accounts can be made'),
      local: z.boolean(),
      passkey: z.object({ rpId: z.string() }).nullable(),
      google: oauthClient,
      apple: z.object({ servicesId: z.string().nullable() }).nullable(),
      microsoft: oauthClient,
    }),
  )
  .describe('Null is a way that this server is not set up for');

export const problemAnswer = z
  .toZod<Omit<Problem, 'status' | 'retryAfterSeconds'>>()(
    z.object({
      code: z.string(),
      message: z.string().describe('The reason in English, fit to show'),
      reason: (z.string() as unknown as z.ZodType<Reason>)
        .optional()
        .describe('Names the cause more exactly than `code`, for wording in another language'),
      values: z
        .record(z.string(), z.union([z.string(), z.number()]))
        .optional()
        .describe('What the reason’s sentence mentions'),
      field: z.string().optional().describe('The input at fault, such as `items.2.priceCents`'),
      claimedBy: z.string().optional().describe('With `already_claimed`: the claimer’s name'),
    }),
  )
  .meta({ id: 'Problem' });

export const noAnswer = z.undefined().describe('Done');
