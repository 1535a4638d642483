import { checkText } from '@receipt-splitting/core';
import { displayNameSchema, payHandleSchema } from '@receipt-splitting/core/schemas';
import { z } from 'zod';
import type { Routes } from '../services';
import { memberOf, membersOnly } from './caller';
import { guardLocalSignIn, LOCAL_PROVIDER } from './localSignIn';
import { changeUser, endSession, startSession } from './store';

const SUBJECT_LENGTH = 200;

const sessionBody = z.object({
  provider: z.literal(LOCAL_PROVIDER, 'This server does not offer that way to sign in'),
  subject: z.string().transform((text, context) => {
    const checked = checkText(text, SUBJECT_LENGTH);
    if (checked.ok) return checked.text;
    context.addIssue(checked.reason);
    return z.NEVER;
  }),
  displayName: displayNameSchema,
});

const accountBody = z.object({
  displayName: displayNameSchema.optional(),
  defaultPayHandle: payHandleSchema.nullable().optional(),
});

export const accountRoutes: Routes = async (app, { services }) => {
  const { db, limits, settings } = services;
  const onRequest = membersOnly(services);

  app.post(
    '/sessions',
    { onRequest: (request) => limits.count('signIn', request), schema: { body: sessionBody } },
    async (request) => {
      guardLocalSignIn(settings.localSignIn, request);
      return startSession(db, request.body);
    },
  );

  app.delete('/sessions/current', { onRequest }, async (request, reply) => {
    await endSession(db, memberOf(request).tokenHash);
    return reply.code(204).send();
  });

  app.get('/me', { onRequest }, async (request) => memberOf(request).user);

  app.patch('/me', { onRequest, schema: { body: accountBody } }, async (request) =>
    changeUser(db, memberOf(request).user, request.body),
  );
};
