import { LIMITS } from '@receipt-splitting/core';
import {
  currencySchema,
  displayNameSchema,
  idSchema,
  payHandleSchema,
  portionsSchema,
  titleSchema,
} from '@receipt-splitting/core/schemas';
import { z } from 'zod';

/** For calls whose fields are all optional, no body means `{}`. */
function optionalBody<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.preprocess((body) => body ?? {}, z.object(shape));
}

export const itemParams = z.object({ itemId: idSchema });
export const personParams = z.object({ participantId: idSchema });
export const claimParams = z.object({ itemId: idSchema, participantId: idSchema });
export const removalQuery = z.object({ moveClaimsTo: idSchema.optional() });

export const detailsBody = z.object({
  title: titleSchema.optional(),
  payHandle: payHandleSchema.nullable().optional(),
  currency: currencySchema.optional(),
});
export const statusBody = z.object({
  status: z.enum(['open', 'locked']),
  splitUnclaimed: z.boolean().optional(),
});
export const membershipBody = optionalBody({ displayName: displayNameSchema.optional() });
export const personBody = z.object({ id: idSchema, displayName: displayNameSchema });
export const paidBody = z.object({ paid: z.boolean() });
export const sharedBody = z.object({ shared: z.boolean() });
export const claimBody = optionalBody({
  portions: portionsSchema.nullable().optional(),
  share: z.boolean().optional(),
});
export const claimersBody = z.object({
  participantIds: z
    .array(idSchema)
    .max(LIMITS.participants, `A bill has at most ${LIMITS.participants} people`),
});
