import { applyEvents, decide } from '@receipt-splitting/core';
import { vi } from 'vitest';
import { ApiError, createLiveBill } from '../src';
import { unreachable } from '../src/api/error';
import { dinner, HOST, NOW, viewOf } from './bills';

export const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

/** A live bill on an in-memory server, over a network that the test controls through `net`. */
export function createTable({ viewerId = 'sam', ...options } = {}) {
  const net = { down: false, sockets: 'work', replyMs: 10, loseRequests: 0, loseReplies: 0 };
  const server = { bill: dinner(), viewerId, deleted: false };
  const sockets = [];

  const broadcast = (message) => {
    if (net.sockets === 'work')
      sockets.forEach((socket) => socket.emit('message', JSON.stringify(message)));
  };

  function write(command, actor = HOST) {
    const decision = decide(server.bill, actor, command, NOW);
    if (!decision.ok) throw new ApiError(decision.refusal.status, decision.refusal);
    const { events } = decision;
    const version = server.bill.version + (events.length ? 1 : 0);
    server.bill = { ...applyEvents(server.bill, events), version };
    server.deleted ||= command.type === 'delete';
    if (events.length) broadcast({ version, events });
    return { version, events };
  }

  function view() {
    const entry = server.bill.participants.find(({ id }) => id === server.viewerId);
    const notice = server.viewerId && !entry ? { kind: 'removed' } : null;
    return { ...viewOf(server.bill, entry?.id ?? null), notice };
  }

  async function call(handle) {
    const { replyMs } = net;
    await new Promise((resolve) => setTimeout(resolve, 10));
    if (net.down || net.loseRequests-- > 0) throw unreachable();
    if (server.deleted)
      throw new ApiError(404, { code: 'bill_not_found', message: 'Bill not found' });
    const answer = handle();
    await new Promise((resolve) => setTimeout(resolve, replyMs));
    if (net.loseReplies-- > 0) throw unreachable();
    return answer;
  }

  const actor = () => ({ participantId: view().viewerId, signedIn: false });
  const api = {
    socketUrl: () => 'ws://localhost',
    getBill: vi.fn(() => call(view)),
    send: vi.fn((_, command) => call(() => write(command, actor()))),
    join: (_, displayName) =>
      call(() => {
        write({ type: 'join', id: 'new', displayName }, actor());
        server.viewerId = 'new';
        return view();
      }),
  };

  function openSocket() {
    if (net.sockets === 'throw') throw new Error('Blocked');
    const listeners = {};
    const socket = {
      closed: false,
      addEventListener: (type, listener) => (listeners[type] = listener),
      emit: (type, data) => socket.closed || listeners[type]({ data }),
      close: () => (socket.closed = true),
    };
    sockets.push(socket);
    setTimeout(() => {
      if (net.down) socket.emit('close');
      else if (net.sockets === 'work')
        socket.emit('message', JSON.stringify({ version: server.bill.version, events: [] }));
    }, 5);
    return socket;
  }

  const device = { taps: '[]' };
  const outbox = {
    load: () => JSON.parse(device.taps),
    save: (taps) => (device.taps = JSON.stringify(taps)),
  };
  const openTab = () =>
    createLiveBill({
      api,
      shareCode: 'code',
      initial: view(),
      openSocket,
      outbox,
      timers: globalThis,
      random: () => 1,
      ...options,
    });
  const live = openTab();
  const claimers = (itemId, tab = live) =>
    tab
      .getState()
      .bill.claims.filter((c) => c.itemId === itemId)
      .map((c) => c.participantId);
  return {
    live,
    openTab,
    device,
    api,
    net,
    server,
    sockets,
    write,
    broadcast,
    claimers,
    state: live.getState,
  };
}

export async function startTable(options = {}, net = {}) {
  const table = createTable(options);
  Object.assign(table.net, net);
  table.live.start();
  await pass(50);
  table.api.getBill.mockClear();
  return table;
}
