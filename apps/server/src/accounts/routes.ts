import type { Routes } from '../services';
import { revokeAppleGrant } from './apple';
import { memberOf, membersOnly } from './caller';
import * as calls from './calls';
import { appleGrantOf, changeUser, endSession } from './store';

export const accountRoutes: Routes = async (app, { services }) => {
  const { db, bills, settings } = services;
  app.addHook('onRequest', membersOnly(services));

  app.delete('/sessions/current', { schema: calls.signOut }, async (request, reply) => {
    await endSession(db, memberOf(request).tokenHash);
    return reply.code(204).send();
  });

  app.get('/me', { schema: calls.getAccount }, async (request) => memberOf(request).user);

  app.patch('/me', { schema: calls.changeAccount }, async (request) =>
    changeUser(db, memberOf(request).user, request.body),
  );

  app.delete('/me', { schema: calls.deleteAccount }, async (request, reply) => {
    const { id } = memberOf(request).user;
    const grant = await appleGrantOf(db, id);
    if (grant && settings.providers.apple) await revokeAppleGrant(settings.providers.apple, grant);
    await bills.eraseAccount(id);
    return reply.code(204).send();
  });
};
