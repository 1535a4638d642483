// The schemas of the calls about bills. They validate requests and make the OpenAPI document.
import { LIMITS } from '@receipt-splitting/core';
import {
  contentsSchema,
  currencySchema,
  displayNameSchema,
  idSchema,
  listSchema,
  newBillSchema,
  payHandleSchema,
  paidCentsSchema,
  portionsSchema,
  titleSchema,
} from '@receipt-splitting/core/schemas';
import { z } from 'zod';
import { billAnswer, messageAnswer, pageAnswer } from '../openapi/answers';
import { ANY_TOKEN, ANY_TOKEN_OR_NONE, SESSION } from '../openapi/security';
import { listQuerySchema } from './list';

/** For calls whose fields are all optional, no body means `{}`. */
function optionalBody<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.preprocess((body) => body ?? {}, z.object(shape));
}

const itemParams = z.object({ itemId: idSchema });
const personParams = z.object({ participantId: idSchema });
const claimParams = z.object({ itemId: idSchema, participantId: idSchema });

const dashboard = { tags: ['Dashboard'], security: SESSION };
const write = { tags: ['Bill'], response: { 200: messageAnswer } };
const byHost = { ...write, security: SESSION, refusals: [403, 409, 423] as const };
const byParticipant = { ...byHost, security: ANY_TOKEN };

export const listBills = {
  ...dashboard,
  operationId: 'listBills',
  summary: 'List the bills that the caller hosts or has joined, newest first',
  querystring: listQuerySchema,
  response: { 200: pageAnswer },
};

export const createBill = {
  ...dashboard,
  operationId: 'createBill',
  summary: 'Create a draft. A repeat returns it to its host',
  body: newBillSchema,
  response: { 200: billAnswer },
  refusals: [409, 507] as const,
};

export const getBill = {
  operationId: 'getBill',
  tags: ['Bill'],
  summary: 'Read a bill with everyone’s share',
  security: ANY_TOKEN_OR_NONE,
  response: { 200: billAnswer },
};

export const setDetails = {
  ...byHost,
  operationId: 'setDetails',
  summary: 'Change the title, the payment handle, who may join or, in a draft, the currency',
  body: z.object({
    title: titleSchema.optional(),
    payHandle: payHandleSchema.optional(),
    currency: currencySchema.optional(),
    joiningClosed: z.boolean().optional().describe('A newcomer then gets 403'),
  }),
};

export const deleteBill = {
  ...byHost,
  operationId: 'deleteBill',
  summary: 'Delete the bill and its photos',
  refusals: [403] as const,
};

export const setContents = {
  ...byHost,
  operationId: 'setContents',
  summary: 'Replace the items and charges. Items that remain keep their claims',
  body: contentsSchema,
};

export const setStatus = {
  ...byHost,
  operationId: 'setStatus',
  summary: 'Open, lock or unlock the bill, and say whether what is unclaimed is split',
  body: z.object({
    status: z.enum(['open', 'locked']),
    splitUnclaimed: z
      .boolean()
      .optional()
      .describe('Whatever is unclaimed divides among the table. Off if absent'),
    version: z.int().min(0).optional().describe('409 if the bill is at another'),
    payHandle: payHandleSchema.optional(),
  }),
  refusals: [403, 409] as const,
};

export const join = {
  ...byParticipant,
  operationId: 'join',
  summary: 'Join as the caller. A guest must give a name, or take over an entry',
  body: optionalBody({
    displayName: displayNameSchema.optional(),
    participantId: idSchema.optional().describe('An added entry that no device holds'),
  }),
  response: { 200: billAnswer },
  refusals: [403, 409, 423] as const,
};

export const addPerson = {
  ...byHost,
  operationId: 'addPerson',
  summary: 'Add a person by name',
  body: z.object({ id: idSchema, displayName: displayNameSchema }),
};

export const removePerson = {
  ...byParticipant,
  operationId: 'removePerson',
  summary: 'Leave or, as the host, remove a person or merge them into another',
  params: personParams,
  querystring: z.object({ moveClaimsTo: idSchema.optional() }),
};

export const setPaid = {
  ...byHost,
  operationId: 'setPaid',
  summary: 'Mark a person paid or unpaid',
  params: personParams,
  body: z.object({
    paid: z.boolean(),
    paidCents: paidCentsSchema
      .optional()
      .describe('What they have paid in all. A new mark defaults to what they owe'),
  }),
  refusals: [403] as const,
};

export const rename = {
  ...byParticipant,
  operationId: 'rename',
  summary: 'Rename oneself or, as the host, anyone',
  params: personParams,
  body: z.object({ displayName: displayNameSchema }),
  refusals: [403, 423] as const,
};

export const setPayer = {
  ...byParticipant,
  operationId: 'setPayer',
  summary: 'Say who pays for a person, or with null that they pay for themself',
  params: personParams,
  body: z.object({ payerId: idSchema.nullable() }),
  refusals: [403, 409] as const,
};

export const setTreated = {
  ...byHost,
  operationId: 'treat',
  summary: 'Have the table carry what a person had, or no longer',
  params: personParams,
  body: optionalBody({ treated: z.boolean().optional().describe('True if absent') }),
  refusals: [403, 423] as const,
};

export const setShared = {
  ...byParticipant,
  operationId: 'setShared',
  summary: 'Mark an item shared or not',
  params: itemParams,
  body: z.object({ shared: z.boolean() }),
};

export const setClaimers = {
  ...byHost,
  operationId: 'setClaimers',
  summary: 'Make exactly these people the claimers of an item',
  params: itemParams,
  body: z.object({
    participantIds: listSchema(
      idSchema,
      LIMITS.participants,
      `A bill has at most ${LIMITS.participants} people`,
    ),
  }),
};

export const claim = {
  ...byParticipant,
  operationId: 'claim',
  summary: 'Claim an item for oneself or, as the host, for anyone',
  params: claimParams,
  body: optionalBody({
    portions: portionsSchema
      .nullable()
      .optional()
      .describe('Absent keeps a count already stated, and null clears it'),
    share: z.boolean().optional().describe('Mark the item shared in the same step'),
    ifLeft: z
      .boolean()
      .optional()
      .describe(
        '409 if too few units are left for the count or, without one, unless the line is shared and uncounted',
      ),
    ifPriceCents: z
      .int()
      .min(0)
      .optional()
      .describe('409 for a new claim if the line has another price'),
  }),
};

export const unclaim = {
  ...byParticipant,
  operationId: 'unclaim',
  summary: 'Release a claim',
  params: claimParams,
  refusals: [403, 423] as const,
};
