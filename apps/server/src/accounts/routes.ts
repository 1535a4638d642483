import type { Routes } from '../services';
import { memberOf, membersOnly } from './caller';
import { prepareDeletion } from './deletion';
import { passkeyIdsOf } from './passkeys';
import * as schemas from './routeSchemas';
import { approveCode, issueCode, stateOfCode, withdrawCode } from './signInCodes';
import { changeUser, endSession } from './store';
import { scheduleUpkeep } from './upkeep';

export const accountRoutes: Routes = async (app, { services }) => {
  const { db, bills, settings } = services;
  const startUpkeep = scheduleUpkeep(app, db, settings.providers.apple);
  app.addHook('onRequest', membersOnly(services));

  app.delete('/sessions/current', { schema: schemas.signOut }, async (request, reply) => {
    await endSession(db, memberOf(request).tokenHash);
    return reply.code(204).send();
  });

  app.get('/me', { schema: schemas.getAccount }, async (request) => memberOf(request).user);

  app.patch('/me', { schema: schemas.changeAccount }, async (request) =>
    changeUser(db, memberOf(request).user.id, request.body),
  );

  app.delete('/me', { schema: schemas.deleteAccount }, async (request, reply) => {
    const { id, provider } = memberOf(request).user;
    await services.storage.erase(() => prepareDeletion(db, id));
    await bills.eraseAccount(id);
    if (provider === 'apple') startUpkeep();
    return reply.code(204).send();
  });

  app.get('/passkeys', { schema: schemas.countPasskeys }, async (request) => ({
    count: (await passkeyIdsOf(db, memberOf(request).user.id)).length,
  }));

  app.post('/sign-in-code', { schema: schemas.createSignInCode }, async (request) => {
    const code = await issueCode(db, memberOf(request).tokenHash);
    // A fragment reaches no server's log.
    return { code, url: new URL(`/sign-in#device=${code}`, services.shareUrl('')).href };
  });

  app.get('/sign-in-code', { schema: schemas.getSignInCode }, async (request) => ({
    state: await stateOfCode(db, memberOf(request).tokenHash),
  }));

  app.put('/sign-in-code/approval', { schema: schemas.approveSignIn }, async (request, reply) => {
    await approveCode(db, memberOf(request).tokenHash, request.body.checkNumber);
    return reply.code(204).send();
  });

  app.delete('/sign-in-code', { schema: schemas.deleteSignInCode }, async (request, reply) => {
    await withdrawCode(db, memberOf(request).tokenHash);
    return reply.code(204).send();
  });
};
