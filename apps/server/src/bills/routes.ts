import { randomUUID } from 'node:crypto';
import type { BillMessage, Command } from '@receipt-splitting/core';
import type { FastifyRequest } from 'fastify';
import type { Caller } from '../accounts/caller';
import { Refused } from '../http/errors';
import type { Routes } from '../services';
import { billOf, hasJoined, readersOnly, viewOf } from './access';
import * as schemas from './schemas';

const BILL = '/bills/:shareCode';
const PERSON = `${BILL}/participants/:participantId`;
const ITEM = `${BILL}/items/:itemId`;
const CLAIM = `${ITEM}/claims/:participantId`;

function joinCommand(
  body: { displayName?: string; participantId?: string },
  caller: Caller,
): Command {
  const { participantId, displayName = caller.user?.displayName } = body;
  if (participantId) return { type: 'takeOver', participantId };
  if (displayName) return { type: 'join', id: randomUUID(), displayName };
  throw new Refused({ status: 400, code: 'invalid', field: 'displayName', reason: 'nameNeeded' });
}

/** The calls under one bill. Each write only turns its request into a command. */
export const billRoutes: Routes = async (app, { services }) => {
  const { bills, limits } = services;
  app.addHook('onRequest', readersOnly(services));

  async function run(request: FastifyRequest, command: Command): Promise<BillMessage> {
    return (await bills.run(billOf(request).bill.shareCode, request.caller, command)).message;
  }

  app.get(BILL, { schema: schemas.getBill }, async (request) =>
    viewOf(services, billOf(request), request.caller),
  );

  app.patch(BILL, { schema: schemas.setDetails }, (request) =>
    run(request, { type: 'setDetails', ...request.body }),
  );

  app.delete(BILL, { schema: schemas.deleteBill }, (request) => run(request, { type: 'delete' }));

  app.put(`${BILL}/contents`, { schema: schemas.setContents }, (request) =>
    run(request, { type: 'setContents', contents: request.body }),
  );

  app.put(`${BILL}/status`, { schema: schemas.setStatus }, (request) =>
    run(request, { type: 'setStatus', ...request.body }),
  );

  app.put(`${BILL}/membership`, { schema: schemas.join }, async (request) => {
    const { caller } = request;
    if (!caller) throw new Refused({ status: 401, code: 'unauthorized', reason: 'tokenNeeded' });
    const command = joinCommand(request.body, caller);
    if (!hasJoined(billOf(request), caller)) await limits.count('join', request);
    const { stored } = await bills.run(billOf(request).bill.shareCode, caller, command);
    return viewOf(services, stored, caller);
  });

  app.post(`${BILL}/participants`, { schema: schemas.addPerson }, (request) =>
    run(request, { type: 'addPerson', ...request.body }),
  );

  app.delete(PERSON, { schema: schemas.removePerson }, (request) =>
    run(request, { type: 'removePerson', ...request.params, ...request.query }),
  );

  app.put(`${PERSON}/paid`, { schema: schemas.setPaid }, (request) =>
    run(request, { type: 'setPaid', ...request.params, ...request.body }),
  );

  app.patch(PERSON, { schema: schemas.rename }, (request) =>
    run(request, { type: 'rename', ...request.params, ...request.body }),
  );

  app.put(`${PERSON}/payer`, { schema: schemas.setPayer }, (request) =>
    run(request, { type: 'setPayer', ...request.params, ...request.body }),
  );

  app.put(`${PERSON}/treated`, { schema: schemas.setTreated }, (request) =>
    run(request, { type: 'setTreated', ...request.params, treated: request.body.treated ?? true }),
  );

  app.put(`${ITEM}/shared`, { schema: schemas.setShared }, (request) =>
    run(request, { type: 'setShared', ...request.params, ...request.body }),
  );

  app.put(`${ITEM}/claimers`, { schema: schemas.setClaimers }, (request) =>
    run(request, { type: 'setClaimers', ...request.params, ...request.body }),
  );

  app.put(CLAIM, { schema: schemas.claim }, (request) =>
    run(request, { type: 'claim', ...request.params, ...request.body }),
  );

  app.delete(CLAIM, { schema: schemas.unclaim }, (request) =>
    run(request, { type: 'unclaim', ...request.params }),
  );
};
