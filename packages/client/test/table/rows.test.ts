import { applyEvents, decide, withdrawal } from '@receipt-splitting/core';
import { describe, expect, test } from 'vitest';
import { ApiError } from '../../src';
import { createItemRows, createRowFilter, initials, peopleOf, rowAlerts } from '../../src/table';
import { after, claim, dinner, NOW, viewOf } from '../bills';
import { everyoneOn, LOCK, treat, words } from './support';

const rowOf = (bill, id, subjectId) =>
  createItemRows()(bill, words, subjectId).find((row) => row.id === id);
const names = (row) => row.chips.map((chip) => chip.name);
const samOwes = (bill) => bill.shares[1].itemsCents;

describe('a line of several', () => {
  test('a tap takes one, and the row then holds the stepper', () => {
    const untouched = rowOf(dinner(), 'drinks');
    expect(untouched.units).toEqual({ hint: '$12.00 each. Tap to take one', controls: null });
    const bill = after(dinner(), untouched.tap);
    const row = rowOf(bill, 'drinks');
    expect([names(row), row.remark]).toEqual([['Sam ×1'], '$12.00 yours']);
    const { stepper, all, shared } = row.units.controls;
    expect(stepper.less.command).toBeNull();
    expect([stepper.more, all].map(({ command }) => samOwes(after(bill, command)))).toEqual([
      2400, 4800,
    ]);
    expect(after(bill, shared.command).claims).toMatchObject([{ portions: null }]);
  });

  test('after someone takes one and thinks again, the next tap still takes one', () => {
    const bill = after(dinner(), claim('drinks', 'kim', { portions: 1 }));
    const dropped = after(bill, rowOf(bill, 'drinks', 'kim').tap);
    expect(samOwes(after(dropped, rowOf(dropped, 'drinks').tap))).toBe(1200);
  });

  test('nor does an undone "We shared it" leave the next tap with every unit', () => {
    const bill = after(dinner(), claim('drinks', 'kim', { share: true }));
    const dropped = after(bill, rowOf(bill, 'drinks', 'kim').tap);
    expect(samOwes(after(dropped, rowOf(dropped, 'drinks').tap))).toBe(1200);
  });

  test.each([
    ['someone has counted since', claim('drinks', 'kim', { portions: 1 })],
    ['the sharers have gone since', { type: 'unclaim', itemId: 'drinks', participantId: 'kim' }],
  ])('a stale tap to join the sharers takes nothing if %s', (_, meanwhile) => {
    const seen = after(dinner(), claim('drinks', 'kim', { share: true }));
    expect(() => after(seen, meanwhile, rowOf(seen, 'drinks').tap)).toThrow('tapOvertaken');
  });

  test('on a shared line with no counts, a tap joins the sharers', () => {
    const bill = after(dinner(), claim('drinks', 'kim', { share: true }));
    expect(samOwes(after(bill, rowOf(bill, 'drinks').tap))).toBe(2400);
  });

  test('beside other counts, "All" is the rest', () => {
    const bill = after(
      dinner(),
      claim('drinks', 'kim', { portions: 1 }),
      claim('drinks', 'sam', { portions: 1 }),
    );
    const { all } = rowOf(bill, 'drinks').units.controls;
    expect([all.label, samOwes(after(bill, all.command))]).toEqual(['The rest', 3600]);
  });
});

test('a stale tap does not claim the dish that has taken its row', () => {
  const items = [{ id: 'nachos', name: 'Lobster', quantity: 1, priceCents: 9000 }];
  expect(() => after(dinner({ items }), rowOf(dinner(), 'nachos').tap)).toThrow('tapOvertaken');
});

describe('alerts', () => {
  function refused(bill, command) {
    const { refusal } = decide(bill, { participantId: 'sam', signedIn: false }, command, NOW);
    return { command, error: new ApiError(refusal.status, refusal) };
  }
  const alertsOf = (bill, ...taps) => rowAlerts(bill, createItemRows()(bill, words), taps, words);

  test('a tap on a fully counted line asks first, naming who has them', () => {
    const bill = after(
      dinner(),
      claim('drinks', 'kim', { portions: 3 }),
      claim('drinks', 'host', { portions: 1 }),
    );
    const alert = alertsOf(bill, refused(bill, rowOf(bill, 'drinks').tap)).get('drinks');
    expect(alert.text).toBe('There were only 4, taken by Kim ×3 and Ana ×1.');
    const row = rowOf(after(bill, alert.action.command), 'drinks');
    expect(row).toMatchObject({ remark: '5 of 4', overcounted: true });
  });

  test('one who has all of a line is asked about, not silently shared with', () => {
    const bill = after(dinner(), claim('drinks', 'kim', { portions: 4 }));
    const alert = alertsOf(bill, refused(bill, rowOf(bill, 'drinks').tap)).get('drinks');
    expect(alert.action.label).toBe('Take 1 anyway');
  });

  test('each lost race shows on its row, until it stops being true', () => {
    const bill = after(dinner(), claim('steak', 'kim'), claim('nachos', 'host'));
    const taps = ['steak', 'nachos'].map((id) => refused(bill, claim(id, 'sam')));
    const alerts = alertsOf(bill, ...taps);
    expect([...alerts.values()].map(({ text }) => text)).toEqual([
      'Already claimed by Kim — mark as shared to split',
      'Already claimed by Ana — mark as shared to split',
    ]);
    expect(samOwes(after(bill, alerts.get('steak').action.command))).toBe(1000);
    const freed = after(bill, { type: 'unclaim', itemId: 'steak', participantId: 'kim' });
    expect([...alertsOf(freed, ...taps).keys()]).toEqual(['nachos']);
    expect([...alertsOf(bill, ...taps).keys()]).toEqual(['nachos']);
  });

  test('a tap that the lock overtook says so, until it is made good', () => {
    const locked = after(dinner(), LOCK);
    const tap = refused(locked, claim('nachos', 'sam'));
    expect(alertsOf(locked, tap).get('nachos').text).toBe(
      'Nachos was not saved. This bill is locked',
    );
    expect(alertsOf(dinner(), tap).get('nachos').text).toBe('Nachos was not saved');
    expect(alertsOf(after(dinner(), claim('nachos', 'sam')), tap).size).toBe(0);
  });
});

test('the subject’s chip leads, and "(2)" and the count stand apart from the name', () => {
  const guests = [{ type: 'addPerson', id: 'twin', displayName: 'sam' }];
  const bill = after(
    dinner(),
    ...guests,
    ...['host', 'kim', 'twin'].map((id) => claim('drinks', id, { portions: 1 })),
  );
  const row = rowOf(bill, 'drinks', 'twin');
  expect(row.chips[0]).toMatchObject({ stem: 'sam', suffix: ' (2) ×1' });
  expect([row.more, row.allChips().length, row.remark]).toEqual(['+1', 3, '$12.00 theirs']);
});

test('a comp, a treat and the split all show on the row', () => {
  const adjustments = [
    { id: 'c', kind: 'discount', cents: 2000, itemIds: ['steak'], label: 'Comp' },
  ];
  const bill = after(
    dinner({ adjustments }),
    claim('steak', 'sam'),
    claim('drinks', 'kim', { portions: 1 }),
  );
  expect(rowOf(bill, 'steak')).toMatchObject({ note: 'Comp −$20.00', remark: '$0.00 yours' });
  expect(rowOf(after(bill, treat('sam')), 'steak')).toMatchObject({
    mine: true,
    remark: 'Treated',
  });
  const split = after(bill, { ...LOCK, splitUnclaimed: true });
  expect(rowOf(split, 'nachos')).toMatchObject({ vacancy: 'Split by the table', tap: null });
  expect(rowOf(split, 'drinks')).toMatchObject({ remark: 'The table splits 3', units: null });
});

test('portions of one dish are weights, and one portion is a plain claim', () => {
  const bill = after(dinner(), everyoneOn('nachos'));
  const doubled = after(bill, rowOf(bill, 'nachos').portions.more.command);
  expect([samOwes(doubled), names(rowOf(doubled, 'nachos'))]).toEqual([600, ['Sam ×2', 'Ana']]);
  expect(after(doubled, rowOf(doubled, 'nachos').portions.less.command)).toEqual(bill);
});

test('a deleted account’s claim is hidden', () => {
  const locked = after(dinner(), claim('steak', 'kim'), LOCK);
  const bill = viewOf(applyEvents(locked, withdrawal(locked, 'kim')), 'sam');
  expect(rowOf(bill, 'steak')).toMatchObject({ chips: [], vacancy: 'Unassigned' });
});

test('a row keeps its identity until its own content changes', () => {
  const rowsOf = createItemRows();
  const before = rowsOf(after(dinner(), claim('nachos', 'kim')), words);
  const joined = after(dinner({ guests: ['Sam', 'Kim', 'Lou'] }), claim('nachos', 'kim'));
  expect(rowsOf(joined, words)).toBe(before);
  const tapped = rowsOf(after(joined, claim('steak', 'sam')), words);
  expect(tapped.map((row, at) => row === before[at])).toEqual([true, true, false]);
  const renamed = after(joined, { type: 'rename', participantId: 'kim', displayName: 'Kimi' });
  expect(names(rowsOf(renamed, words)[0])).toEqual(['Kimi']);
});

test('under a filter, a row that stops matching stays and a new one goes last', () => {
  const [rowsOf, filter] = [createItemRows(), createRowFilter()];
  const shown = (bill) => filter(rowsOf(bill, words), 'unclaimed').map((row) => row.id);
  expect(shown(after(dinner(), claim('nachos', 'kim')))).toEqual(['drinks', 'steak']);
  expect(shown(after(dinner(), claim('steak', 'sam')))).toEqual(['drinks', 'steak', 'nachos']);
});

test.each([
  ['sam', 'S'],
  ['Mary Jane Watson', 'MW'],
  ['Sam (2)', 'S'],
  ['\u2068נועה\u2069', 'נ'],
  ['👩🏽‍🍳 chef', '👩🏽‍🍳C'],
  ['🇧🇷', '🇧🇷'],
  ['', ''],
])('initials of %s', (name, expected) => expect(initials(name)).toBe(expected));

test('no two of eight people share a colour, and a newcomer changes nobody’s', () => {
  const guests = ['Sam', 'Kim', 'Lee', 'Max', 'Ida', 'Bo', 'Uma'];
  const colors = (bill) => [...peopleOf(bill, words).values()].map((person) => person.colorIndex);
  const eight = colors(dinner({ guests }));
  expect([...eight].sort()).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
  expect(colors(dinner({ guests: [...guests, 'Zed'] })).slice(0, 8)).toEqual(eight);
});
