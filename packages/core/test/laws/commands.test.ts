// The laws about what a command may change, on every step of random evenings.
import { describe, expect, test } from 'vitest';
import { linesOf, reckon, splitBill } from '../../src';
import { after, as, claim, contents, link, pay, remove, treat, UNLOCK } from '../table';
import { expectWithin, slackOf, withAccounts } from './checks';
import { forEachBill, forEachStep, run } from './histories';
import { PARTS } from './oracle';

const status = (bill, changes) => ({
  type: 'setStatus',
  status: bill.status,
  splitUnclaimed: bill.splitUnclaimed,
  ...changes,
});
const opened = (bill) => after(bill, status(bill, { status: 'open' }));
const sharesById = (bill) =>
  Object.fromEntries(splitBill(bill).shares.map((share) => [share.participantId, share]));

test('Order: the same claims and switches give the same amounts, however they were made', () => {
  forEachBill((entered) => {
    const bill = withAccounts(opened(entered));
    const blank = {
      ...bill,
      claims: [],
      splitUnclaimed: false,
      participants: bill.participants.map((person) => ({ ...person, treated: false })),
    };
    const switches = [status(bill), ...bill.participants.map((p) => treat(p.id, p.treated))];
    const claims = bill.claims
      .map(({ itemId, participantId, portions }) =>
        claim(itemId, participantId, { portions, share: true }),
      )
      .reverse();
    const shares = sharesById(bill);
    for (const cut of [0, claims.length >> 1, claims.length]) {
      const again = after(blank, ...claims.slice(cut), ...switches, ...claims.slice(0, cut));
      for (const [id, share] of Object.entries(sharesById(again))) {
        if (share.totalCents === shares[id].totalCents) continue;
        const slack = slackOf(bill, id);
        for (const part of PARTS) {
          expectWithin(share[part], shares[id][part], slack[part].times(2), `${id}’s ${part}`);
        }
      }
    }
  });
});

test('Undo: a switch turned and turned back, or a lock and an unlock, gives the same bill', () => {
  forEachBill((entered) => {
    const bill = opened(entered);
    const { id, treated } = bill.participants.findLast((person) => !person.withdrawn);
    for (const [there, back] of [
      [treat(id, !treated), treat(id, treated)],
      [status(bill, { splitUnclaimed: !bill.splitUnclaimed }), status(bill)],
      [status(bill, { status: 'locked' }), status(bill)],
    ]) {
      expect(after(bill, there)).not.toEqual(bill);
      expect(after(bill, there, back)).toEqual(bill);
    }
    expect(splitBill(bill)).toEqual(splitBill(entered));
  });
});

test('Mine: only its owner or the host changes or removes a claim', () => {
  forEachStep(({ before, actor, command, bill }) => {
    const isDeletion = command.type === 'deleteAccount';
    if (actor.participantId === 'host' && !isDeletion) return;
    const own = isDeletion ? command.participantId : actor.participantId;
    const others = ({ claims }) => claims.filter((one) => one.participantId !== own);
    expect(others(bill)).toEqual(others(before));
  });
});

test('Another round: more of a line costs the same to those who counted or had it alone', () => {
  forEachBill((entered) => {
    const round = (bill, more) =>
      after(
        bill,
        contents(
          entered.items.map((item) => ({
            ...item,
            quantity: item.quantity + more,
            priceCents: Math.floor(item.priceCents / item.quantity) * (item.quantity + more),
          })),
          { adjustments: [] },
        ),
      );
    const ownCents = (bill) => {
      const { lines, gifts } = linesOf(bill);
      const own = [...lines, ...gifts].filter((line) => line.reason === 'own');
      return Object.fromEntries(own.map((l) => [`${l.itemId} ${l.participantId}`, l.cents]));
    };
    const bill = round(opened(entered), 0);
    const more = round(bill, 1 + (bill.claims.length % 3));
    const [was, is] = [ownCents(bill), ownCents(more)];
    for (const { id, quantity } of bill.items) {
      const claims = bill.claims.filter((one) => one.itemId === id);
      const counted = claims.reduce((units, one) => units + (one.portions ?? 0), 0);
      const hasSharers = claims.some((one) => one.portions === null);
      const arePortions = counted + +hasSharers > quantity && (claims.length > 1 || quantity > 1);
      if (arePortions) {
        expect(more.claims.filter((one) => one.itemId === id)).toEqual(claims);
        continue;
      }
      for (const { participantId, portions } of claims) {
        const key = `${id} ${participantId}`;
        if (portions !== null || claims.length === 1) expect(is[key], key).toBe(was[key]);
      }
    }
  });
});

test('Locked: no share of a locked bill moves by a cent', () => {
  forEachStep(({ before, actor, command }) => {
    // Each command meets a locked bill, whether or not the evening's was.
    const locked = { ...before, status: 'locked' };
    const { bill } = run(locked, actor, command);
    if (bill.status !== 'locked') return;
    const owing = (one) => splitBill(withAccounts(one)).shares.filter((s) => s.totalCents > 0);
    expect(owing(bill)).toEqual(owing(locked));
    const shares = sharesById(locked);
    for (const [id, share] of Object.entries(sharesById(bill))) {
      const isDeleted = command.type === 'deleteAccount' && id === command.participantId;
      if (id in shares && !isDeleted) expect(share).toEqual(shares[id]);
    }
  });
});

describe('Kept', () => {
  const paidIn = (list) => list.reduce((cents, entry) => cents + (entry.paidCents ?? 0), 0);

  test('a payment stays in a balance until the host restates it', () => {
    forEachStep(({ before, actor, command, bill }) => {
      expect(paidIn(reckon(bill).balances)).toBe(paidIn(bill.participants));
      const restated = command.type === 'setPaid' && actor.participantId === 'host';
      const others = ({ participants }) =>
        participants.filter(({ id }) => !restated || id !== command.participantId);
      expect(paidIn(others(bill))).toBe(paidIn(others(before)));
    });
  });

  test('whoever is removed or merged, no payment goes with them', () => {
    forEachBill((entered) => {
      const before = opened(entered);
      for (const { id } of before.participants) {
        for (const heir of [undefined, before.participants.at(-1).id, 'host']) {
          const { bill } = run(before, as('host'), remove(id, heir));
          expect(paidIn(bill.participants)).toBe(paidIn(before.participants));
        }
      }
    });
  });

  /** One person covers all the others, and one of them has put in what they all owe. */
  function paidTogether(bill) {
    const people = bill.participants.filter((person) => !person.withdrawn).reverse();
    const payer = people[bill.claims.length % people.length];
    const group = people.filter((person) => person === payer || !person.isHost);
    const linked = after(
      bill,
      ...people.map(({ id }) => link(id, null)),
      ...people.map(({ id }) => ({ type: 'setPaid', participantId: id, paid: false })),
      ...group.filter((person) => person !== payer).map(({ id }) => link(id, payer.id)),
    );
    const { owedCents } = reckon(linked).balances.find((b) => b.participantId === payer.id);
    return payer.isHost
      ? after(linked, { ...UNLOCK, status: 'locked' })
      : run(linked, as('host'), pay(group[0].id, owedCents)).bill;
  }

  test('a deleted account moves no share, and has nothing asked for again', () => {
    forEachBill((entered) => {
      for (const before of [entered, paidTogether(entered)]) {
        if (before.status !== 'locked' && !before.participants.some((p) => p.paid)) continue;
        const was = reckon(before);
        for (const { id, isHost, withdrawn } of before.participants) {
          if (isHost || withdrawn) continue;
          const is = reckon(run(before, null, { type: 'deleteAccount', participantId: id }).bill);
          const others = ({ shares }) => shares.filter((share) => share.participantId !== id);
          expect(others(is)).toEqual(others(was));
          // The three cents that counted as rounding may fall to someone who has paid nothing.
          expect(is.toCollectCents, id).toBeLessThanOrEqual(was.toCollectCents + 3);
        }
      }
    });
  });
});

test('a repeat changes nothing', () => {
  forEachStep(({ actor, command, decision, bill }) => {
    if (!decision.ok || command.type === 'deleteAccount') return;
    const joins = command.type === 'join' || command.type === 'takeOver';
    const id = actor.participantId ?? (joins ? (command.id ?? command.participantId) : null);
    const participantId = bill.participants.some((person) => person.id === id) ? id : null;
    expect(run(bill, { ...actor, participantId }, command).decision).toEqual({
      ok: true,
      events: [],
    });
  });
});

test('no command leaves a bill that makes no sense', () => {
  forEachBill(({ items, participants, claims, adjustments }) => {
    const people = new Map(participants.map((person) => [person.id, person]));
    const lines = new Map(items.map((item) => [item.id, item]));
    const keys = claims.map((one) => `${one.itemId} ${one.participantId}`);
    expect(new Set(keys).size).toBe(keys.length);
    for (const { itemId, participantId, portions } of claims) {
      expect(people.has(participantId)).toBe(true);
      const { shared, quantity } = lines.get(itemId);
      const isAlone = claims.filter((one) => one.itemId === itemId).length === 1;
      expect(shared || (isAlone && (portions ?? quantity) >= quantity)).toBe(true);
    }
    expect(adjustments.flatMap((a) => a.itemIds).filter((id) => !lines.has(id))).toEqual([]);
    for (const { payerId, paid, paidCents } of participants) {
      if (payerId) expect(people.get(payerId)).toMatchObject({ payerId: null, withdrawn: false });
      expect(paidCents !== null).toBe(paid);
    }
  });
});
