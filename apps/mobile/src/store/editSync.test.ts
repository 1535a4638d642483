import { ApiError, createLiveBill } from '@receipt-splitting/client';
import { applyEvents, decide, newBill } from '@receipt-splitting/core';
import { createEditForm } from '@/forms/editForm';
import { holdsAll } from '@/forms/storable';
import { checkedEdit } from '@/forms/checkedEdit';
import { freshEdit } from '@/forms/storedEdit';
import { createEditSync } from './editSync';

const NOW = '2026-01-01T19:00:00.000Z';
const pause = (ms) => new Promise((done) => setTimeout(done, ms));

/** A draft behind a network that delays calls, and loses some of them and some of their answers. */
function serveDraft(random) {
  const host = { id: 'host', displayName: 'Alex' };
  const server = {
    loss: 0.25,
    bill: newBill({ id: 'b', shareCode: 'c', title: 'Dinner', currency: 'USD', host, now: NOW }),
  };
  async function cross() {
    await pause(random() * 900);
    if (random() < server.loss) throw new ApiError(0, { code: 'unreachable' });
  }
  async function call(answer) {
    await cross();
    const result = answer();
    await cross();
    return result;
  }
  server.api = {
    getBill: () => call(() => ({ ...server.bill, viewerId: 'host', notice: null })),
    send: (_, command) =>
      call(() => {
        const actor = { participantId: 'host', signedIn: true };
        const { ok, events, refusal } = decide(server.bill, actor, command, NOW);
        if (!ok) throw new ApiError(refusal.status, refusal);
        const version = server.bill.version + Math.min(events.length, 1);
        server.bill = { ...applyEvents(server.bill, events), version };
        return { version, events };
      }),
  };
  return server;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(Array.from({ length: Number(process.env.EDIT_RUNS ?? 20) }, (_, run) => run + 1))(
  'through lost calls and restarts, a draft ends as it was typed (seed %i)',
  async (seed) => {
    let state = seed * 7919;
    const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
    const pick = (list) => list[Math.floor(random() * list.length)];
    const server = serveDraft(random);
    let device = JSON.stringify(freshEdit(server.bill, 'en'));
    const firstSeen = { ...server.bill, viewerId: 'host', notice: null };
    let ids = 0;
    let visit;

    function open() {
      const initial = pick([null, firstSeen]);
      const live = createLiveBill({ api: server.api, shareCode: 'c', timers: globalThis, initial });
      const edit = checkedEdit(JSON.parse(device));
      const form = createEditForm(edit.values, 'en', () => `row-${ids++}`);
      const sync = createEditSync(live, form, edit, {
        isTakenOver: () => visit.form !== form,
        write: (kept) => visit.form === form && (device = JSON.stringify(kept)),
      });
      visit = { live, form, sync };
      live.start();
      visit.stop = sync.start();
    }
    function close() {
      void visit.stop();
      visit.live.stop();
    }

    open();
    const typed = new Map();
    for (let step = 0; step < 40; step++) {
      const id = pick(visit.form.current().rowIds);
      const fields = pick([
        { [`${id}.name`]: pick(['Soup', 'Tea']), [`${id}.price`]: pick(['4', '5']) },
        { tax: pick(['', '1']) },
        { title: pick(['Dinner', 'Supper']) },
      ]);
      for (const [key, text] of Object.entries(fields)) {
        // As in a browser, but slower: answers and the end of the visit may come before the reading.
        visit.form.keyIn(key, text);
        setTimeout(visit.form.current, random() * 2500);
        typed.set(key, text);
      }
      await jest.advanceTimersByTimeAsync(random() * 2500);
      expect(visit.sync.state.getState().conflict).toBe(false);
      if (random() < 0.15) {
        close();
        await jest.advanceTimersByTimeAsync(random() * 1000);
        open();
      }
    }

    server.loss = 0;
    await jest.advanceTimersByTimeAsync(30_000);
    expect(new Map([...typed.keys()].map((key) => [key, visit.form.text(key)]))).toEqual(typed);
    expect(holdsAll(server.bill, visit.form.current().reading)).toBe(true);
    expect(visit.sync.state.getState()).toMatchObject({ unsaved: false, failure: null });
    close();
  },
);
