import { randomUUID } from 'node:crypto';
import type { BillMessage, Command } from '@receipt-splitting/core';
import { contentsSchema } from '@receipt-splitting/core/schemas';
import type { FastifyRequest } from 'fastify';
import { badInput, signInRequired } from '../http/errors';
import type { Routes } from '../services';
import { billOf, readersOnly, viewOf } from './access';
import * as shapes from './requests';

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

  app.get(BILL, async (request) => viewOf(services, billOf(request), request.caller));

  app.patch(BILL, { schema: { body: shapes.detailsBody } }, (request) =>
    run(request, { type: 'setDetails', ...request.body }),
  );

  app.delete(BILL, (request) => run(request, { type: 'delete' }));

  app.put(`${BILL}/contents`, { schema: { body: contentsSchema } }, (request) =>
    run(request, { type: 'setContents', contents: request.body }),
  );

  app.put(`${BILL}/status`, { schema: { body: shapes.statusBody } }, (request) =>
    run(request, { type: 'setStatus', ...request.body }),
  );

  app.put(`${BILL}/membership`, { schema: { body: shapes.membershipBody } }, async (request) => {
    const { caller } = request;
    if (!caller) throw signInRequired('Sign in, or send an X-Guest-Token, to join');
    const displayName = request.body.displayName ?? caller.user?.displayName;
    if (displayName === undefined) throw badInput('displayName', 'Enter your name');
    await limits.count('join', request);
    const command: Command = { type: 'join', id: randomUUID(), displayName };
    const { stored } = await bills.run(billOf(request).bill.shareCode, caller, command);
    return viewOf(services, stored, caller);
  });

  app.post(`${BILL}/participants`, { schema: { body: shapes.personBody } }, (request) =>
    run(request, { type: 'addPerson', ...request.body }),
  );

  app.delete(
    PERSON,
    { schema: { params: shapes.personParams, querystring: shapes.removalQuery } },
    (request) => run(request, { type: 'removePerson', ...request.params, ...request.query }),
  );

  app.put(
    `${PERSON}/paid`,
    { schema: { params: shapes.personParams, body: shapes.paidBody } },
    (request) => run(request, { type: 'setPaid', ...request.params, ...request.body }),
  );

  app.put(`${PERSON}/treated`, { schema: { params: shapes.personParams } }, (request) =>
    run(request, { type: 'treat', ...request.params }),
  );

  app.put(
    `${ITEM}/shared`,
    { schema: { params: shapes.itemParams, body: shapes.sharedBody } },
    (request) => run(request, { type: 'setShared', ...request.params, ...request.body }),
  );

  app.put(
    `${ITEM}/claimers`,
    { schema: { params: shapes.itemParams, body: shapes.claimersBody } },
    (request) => run(request, { type: 'setClaimers', ...request.params, ...request.body }),
  );

  app.put(CLAIM, { schema: { params: shapes.claimParams, body: shapes.claimBody } }, (request) =>
    run(request, { type: 'claim', ...request.params, ...request.body }),
  );

  app.delete(CLAIM, { schema: { params: shapes.claimParams } }, (request) =>
    run(request, { type: 'unclaim', ...request.params }),
  );
};
