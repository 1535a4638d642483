import { displayNameSchema, payHandleSchema } from '@receipt-splitting/core/schemas';
import { z } from 'zod';
import type { Routes } from '../services';
import { revokeAppleGrant } from './apple';
import { memberOf, membersOnly } from './caller';
import { appleGrantOf, changeUser, endSession } from './store';

const accountBody = z.object({
  displayName: displayNameSchema.optional(),
  defaultPayHandle: payHandleSchema.nullable().optional(),
});

export const accountRoutes: Routes = async (app, { services }) => {
  const { db, bills, settings } = services;
  app.addHook('onRequest', membersOnly(services));

  app.delete('/sessions/current', async (request, reply) => {
    await endSession(db, memberOf(request).tokenHash);
    return reply.code(204).send();
  });

  app.get('/me', async (request) => memberOf(request).user);

  app.patch('/me', { schema: { body: accountBody } }, async (request) =>
    changeUser(db, memberOf(request).user, request.body),
  );

  app.delete('/me', async (request, reply) => {
    const { id } = memberOf(request).user;
    const grant = await appleGrantOf(db, id);
    if (grant && settings.providers.apple) await revokeAppleGrant(settings.providers.apple, grant);
    await bills.eraseAccount(id);
    return reply.code(204).send();
  });
};
