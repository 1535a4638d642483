import { applyEvents, decide, newBill, reckon } from '@receipt-splitting/core';
import { answerRequests } from './render';

export const SHARE_CODE = 'abcdefghij';
const NOW = '2026-01-01T19:00:00.000Z';
const HOST = { participantId: 'host', signedIn: true };

const draft = (details) =>
  newBill({
    id: 'bill-1',
    shareCode: SHARE_CODE,
    title: 'Dinner',
    currency: 'USD',
    payHandle: null,
    host: { id: 'host', displayName: 'Alex' },
    now: NOW,
    ...details,
  });

/** Answers the editor's calls with core's own rules. `failing` holds paths that answer 500. */
export function serveBill(fields = {}) {
  const server = {
    bill: { ...draft({}), ...fields },
    failing: new Set(),
    createdIds: [],
    photoStatus: 404,
  };
  const view = () => ({
    ...server.bill,
    ...reckon(server.bill),
    viewerId: 'host',
    shareUrl: '',
  });

  answerRequests(({ method, path, body }) => {
    const last = path.split('/').pop();
    if (last === 'photo') return [server.photoStatus, {}];
    if (method === 'POST') server.createdIds.push(body.id);
    if (server.failing.has(last)) return [500, { code: 'internal', message: 'The server failed' }];
    if (method === 'POST') server.bill = draft(body);
    if (method === 'POST' || method === 'GET') return [200, view()];

    const command = {
      contents: { type: 'setContents', contents: body },
      status: { type: 'setStatus', ...body },
      [SHARE_CODE]: { type: 'setDetails', ...body },
    }[last];
    const decision = decide(server.bill, HOST, command, NOW);
    if (!decision.ok) return [decision.refusal.status, decision.refusal];
    server.bill = applyEvents(server.bill, decision.events);
    return [200, { version: 1, events: decision.events }];
  });
  return server;
}
