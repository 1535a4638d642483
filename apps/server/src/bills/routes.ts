import { randomUUID } from 'node:crypto';
import type { BillMessage, Command } from '@receipt-splitting/core';
import type { FastifyRequest } from 'fastify';
import { badInput, signInRequired } from '../http/errors';
import type { Routes } from '../services';
import { billOf, hasJoined, readersOnly, viewOf } from './access';
import * as calls from './calls';

const BILL = '/bills/:shareCode';
const PERSON = `${BILL}/participants/:participantId`;
const ITEM = `${BILL}/items/:itemId`;
const CLAIM = `${ITEM}/claims/:participantId`;

/** The calls under one bill. Each write only turns its request into a command. */
export const billRoutes: Routes = async (app, { services }) => {
  const { bills, limits } = services;
  app.addHook('onRequest', readersOnly(services));

  async function run(request: FastifyRequest, command: Command): Promise<BillMessage> {
    return (await bills.run(billOf(request).bill.shareCode, request.caller, command)).message;
  }

  app.get(BILL, { schema: calls.getBill }, async (request) =>
    viewOf(services, billOf(request), request.caller),
  );

  app.patch(BILL, { schema: calls.setDetails }, (request) =>
    run(request, { type: 'setDetails', ...request.body }),
  );

  app.delete(BILL, { schema: calls.deleteBill }, (request) => run(request, { type: 'delete' }));

  app.put(`${BILL}/contents`, { schema: calls.setContents }, (request) =>
    run(request, { type: 'setContents', contents: request.body }),
  );

  app.put(`${BILL}/status`, { schema: calls.setStatus }, (request) =>
    run(request, { type: 'setStatus', ...request.body }),
  );

  app.put(`${BILL}/membership`, { schema: calls.join }, async (request) => {
    const { caller } = request;
    if (!caller) throw signInRequired('Sign in, or send an X-Guest-Token, to join');
    const displayName = request.body.displayName ?? caller.user?.displayName;
    if (displayName === undefined) throw badInput('displayName', 'Enter your name');
    if (!hasJoined(billOf(request), caller)) await limits.count('join', request);
    const command: Command = { type: 'join', id: randomUUID(), displayName };
    const { stored } = await bills.run(billOf(request).bill.shareCode, caller, command);
    return viewOf(services, stored, caller);
  });

  app.post(`${BILL}/participants`, { schema: calls.addPerson }, (request) =>
    run(request, { type: 'addPerson', ...request.body }),
  );

  app.delete(PERSON, { schema: calls.removePerson }, (request) =>
    run(request, { type: 'removePerson', ...request.params, ...request.query }),
  );

  app.put(`${PERSON}/paid`, { schema: calls.setPaid }, (request) =>
    run(request, { type: 'setPaid', ...request.params, ...request.body }),
  );

  app.put(`${PERSON}/treated`, { schema: calls.treat }, (request) =>
    run(request, { type: 'treat', ...request.params }),
  );

  app.put(`${ITEM}/shared`, { schema: calls.setShared }, (request) =>
    run(request, { type: 'setShared', ...request.params, ...request.body }),
  );

  app.put(`${ITEM}/claimers`, { schema: calls.setClaimers }, (request) =>
    run(request, { type: 'setClaimers', ...request.params, ...request.body }),
  );

  app.put(CLAIM, { schema: calls.claim }, (request) =>
    run(request, { type: 'claim', ...request.params, ...request.body }),
  );

  app.delete(CLAIM, { schema: calls.unclaim }, (request) =>
    run(request, { type: 'unclaim', ...request.params }),
  );
};
