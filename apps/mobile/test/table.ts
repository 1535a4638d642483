import { ApiError } from '@receipt-splitting/client';
import { applyEvents, decide, newBill, reckon } from '@receipt-splitting/core';
import { act } from '@testing-library/react-native';
import { api } from '@/api/client';
import { answerRequests } from './render';

export const shareCode = 'Abc123Xyz0';
const NOW = '2026-01-01T19:00:00.000Z';

const ITEMS = [
  { id: 'steak', name: 'Steak', quantity: 1, priceCents: 2000 },
  { id: 'salad', name: 'Salad', quantity: 1, priceCents: 1000 },
];

/** Serves one open bill through the real rules, with Alex as host and Sam as guest. */
export function serveTable({ items = ITEMS, viewerId = 'alex' as string | null } = {}) {
  const sockets = [];
  let bill = newBill({
    id: 'bill',
    shareCode,
    title: 'Dinner',
    currency: 'USD',
    payHandle: '@alex',
    host: { id: 'alex', displayName: 'Alex' },
    now: NOW,
  });

  function apply(command, participantId = 'alex') {
    const decision = decide(bill, { participantId, signedIn: true }, command, NOW);
    if (!decision.ok) throw new ApiError(decision.refusal.status, decision.refusal);
    if (decision.events.length > 0)
      bill = { ...applyEvents(bill, decision.events), version: bill.version + 1 };
    return { version: bill.version, events: decision.events };
  }
  const isSeated = () => bill.participants.some(({ id }) => id === viewerId);
  const view = () => ({
    ...bill,
    ...reckon(bill),
    viewerId: isSeated() ? viewerId : null,
    notice: viewerId && !isSeated() ? { kind: 'removed' } : null,
    shareUrl: `https://split.test/b/${shareCode}`,
  });

  apply({
    type: 'setContents',
    contents: { items, taxCents: 300, tipCents: 600, tipMode: 'proportional' },
  });
  apply({ type: 'setStatus', status: 'open' });
  apply({ type: 'addPerson', id: 'sam', displayName: 'Sam' });

  answerRequests(({ path }) => (path.endsWith('/photos') ? [200, { photos: [] }] : [404, {}]));
  jest.spyOn(api, 'getBill').mockImplementation(async () => view());
  jest.spyOn(api, 'send').mockImplementation(async (_code, command) => apply(command, viewerId));
  jest.spyOn(api, 'join').mockImplementation(async () => {
    apply({ type: 'join', id: 'visitor', displayName: 'Kim' }, null);
    viewerId = 'visitor';
    return view();
  });
  globalThis.WebSocket = jest.fn((url, _protocols, options) => {
    const listeners = {};
    const socket = {
      url,
      options,
      listeners,
      closed: false,
      addEventListener: (type, listener) => (listeners[type] = listener),
      close: () => (socket.closed = true),
    };
    sockets.push(socket);
    return socket;
  });

  return {
    sockets,
    read: view,
    /** Changes the bill as the host would on another phone, and tells the open sockets. */
    async happen(...commands) {
      for (const command of commands) {
        const data = JSON.stringify(apply(command));
        await act(async () =>
          sockets
            .filter(({ closed }) => !closed)
            .forEach(({ listeners }) => listeners.message({ data })),
        );
      }
    },
  };
}

export const claim = (itemId, participantId, more = {}) => ({
  type: 'claim',
  itemId,
  participantId,
  ...more,
});
