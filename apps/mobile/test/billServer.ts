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

/**
 * Answers the editor's calls with core's own rules, over a socket that says nothing. `failing` holds
 * paths that answer 500, and `earlier` the bills on the dashboard.
 */
export function serveBill(fields = {}) {
  const server = {
    bill: { ...draft({}), ...fields },
    failing: new Set(),
    createdIds: [],
    earlier: [],
    photoAnswer: [200, { photos: [] }],
  };
  const view = () => ({
    ...server.bill,
    ...reckon(server.bill),
    viewerId: 'host',
    shareUrl: '',
  });

  answerRequests(({ method, path, body }) => {
    const last = path.split('/').pop();
    if (last === 'photos') return server.photoAnswer;
    if (last === 'bills' && method === 'GET') {
      return [200, { bills: server.earlier, nextCursor: null }];
    }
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
    const version = server.bill.version + Math.min(decision.events.length, 1);
    server.bill = { ...applyEvents(server.bill, decision.events), version };
    return [200, { version, events: decision.events }];
  });
  globalThis.WebSocket = jest.fn(() => ({ addEventListener() {}, close() {} }));
  return server;
}
