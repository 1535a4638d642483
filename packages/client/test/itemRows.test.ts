import { expect, test } from 'vitest';
import {
  countCommand,
  createItemRows,
  createRowFilter,
  peopleOf,
  shareCommand,
  sharedCommand,
  tapCommand,
} from '../src';
import { after, claim, dinner, viewOf } from './bills';

const rowOf = (bill, id, subjectId) =>
  createItemRows()(bill, 'en-US', subjectId).find((row) => row.id === id);

test('a tap claims, and a second one lets go', () => {
  const free = rowOf(dinner(), 'steak');
  expect(free).toMatchObject({ price: '$20.00', status: 'Unclaimed', mine: false, editable: true });
  const bill = after(dinner(), tapCommand(free));
  const mine = rowOf(bill, 'steak');
  expect(mine).toMatchObject({
    mine: true,
    count: null,
    myAmount: null,
    description: '$20.00. Claimed by Sam',
  });
  expect(after(bill, tapCommand(mine)).claims).toEqual([]);
});

test('one tap shares a taken item, which then offers portions', () => {
  let bill = after(dinner(), claim('nachos', 'kim'));
  expect(rowOf(bill, 'nachos').taken).toBe(true);
  bill = after(bill, shareCommand(rowOf(bill, 'nachos')));
  const row = rowOf(bill, 'nachos');
  expect(row).toMatchObject({
    status: 'Split 2 ways',
    myAmount: '$6.00',
    count: { kind: 'portions', value: 1 },
  });
  expect(sharedCommand(row).shared).toBe(false);
  const double = rowOf(after(bill, countCommand(row, 2)), 'nachos');
  expect(double.myAmount).toBe('$8.00');
  expect(double.chips.map((chip) => chip.label)).toEqual(['Sam ×2', 'Kim']);
  expect(countCommand(double, 1).portions).toBeNull();
});

test('"I had 2 of the 4", then the next person takes one', () => {
  let bill = after(dinner(), claim('drinks', 'sam'));
  expect(rowOf(bill, 'drinks').count).toMatchObject({
    kind: 'units',
    value: 4,
    max: 4,
    stated: false,
  });
  bill = after(bill, countCommand(rowOf(bill, 'drinks'), 2));
  bill = after(bill, tapCommand(rowOf(bill, 'drinks', 'kim')));
  expect(rowOf(bill, 'drinks')).toMatchObject({
    title: '4 × Margaritas',
    status: '3 of 4 taken',
    shared: true,
    unclaimed: true,
    myAmount: '$24.00',
  });
});

test('rows are read-only when locked or before joining', () => {
  const locked = after(dinner(), claim('drinks', 'sam'), { type: 'setStatus', status: 'locked' });
  expect(rowOf(locked, 'drinks')).toMatchObject({ editable: false, count: null });
  expect(rowOf(viewOf(dinner(), null), 'drinks').editable).toBe(false);
});

test('a deleted account’s claims are hidden', () => {
  const bill = after(dinner(), claim('steak', 'kim'));
  const participants = bill.participants.map((p) => ({ ...p, withdrawn: p.id === 'kim' }));
  expect(rowOf({ ...bill, participants }, 'steak')).toMatchObject({ chips: [], unclaimed: true });
});

test('on the largest bill chips collapse, and only a changed row is rebuilt', () => {
  const empty = dinner({
    guests: [...Array.from({ length: 48 }, (_, n) => `G${n}`), 'Sam'],
    items: Array.from({ length: 200 }, (_, n) => ({
      id: `i${n}`,
      name: 'Dish',
      quantity: 1,
      priceCents: 999,
    })),
  });
  const bill = {
    ...empty,
    items: empty.items.map((item) => ({ ...item, shared: true })),
    claims: empty.items.flatMap((item) =>
      empty.participants.map(({ id }) => ({ itemId: item.id, participantId: id, portions: null })),
    ),
  };
  const rowsOf = createItemRows();
  const rows = rowsOf(bill, 'en-US');
  expect(rows[0].chips.map((chip) => chip.label)).toEqual(['Sam', 'Ana']);
  expect(rows[0].more).toBe('+48');
  expect(rowsOf(structuredClone(bill), 'en-US')).toBe(rows);
  const next = rowsOf(after(bill, tapCommand(rows[7])), 'en-US');
  expect(next.filter((row, at) => row !== rows[at]).map((row) => row.id)).toEqual(['i7']);
});

test('a join rebuilds no row, but a changed name does', () => {
  const rowsOf = createItemRows();
  const bill = after(
    dinner({ guests: ['Kim', 'Sam'] }),
    { type: 'addPerson', id: 'kim2', displayName: 'Kim' },
    claim('steak', 'kim2'),
  );
  const rows = rowsOf(bill, 'en-US');
  expect(rows[2].chips[0].label).toBe('Kim (2)');
  expect(rowsOf(after(bill, { type: 'addPerson', id: 'lee', displayName: 'Lee' }), 'en-US')).toBe(
    rows,
  );
  expect(
    rowsOf(after(bill, { type: 'removePerson', participantId: 'kim' }), 'en-US')[2].chips[0].label,
  ).toBe('Kim');
});

test('a filter never moves a row until another is chosen', () => {
  const rowsOf = createItemRows();
  const filter = createRowFilter();
  const shown = (bill, choice) => filter(rowsOf(bill, 'en-US'), choice).map((row) => row.id);
  expect(shown(after(dinner(), claim('nachos', 'kim')), 'unclaimed')).toEqual(['drinks', 'steak']);
  const later = after(dinner(), claim('drinks', 'sam'));
  expect(shown(later, 'unclaimed')).toEqual(['drinks', 'steak', 'nachos']);
  expect(shown(later, 'mine')).toEqual(['drinks']);
  expect(shown(later, 'unclaimed')).toEqual(['nachos', 'steak']);
});

test('beside counts, a plain claim shows the units that it pays for', () => {
  const labels = (bill) =>
    rowOf(bill, 'drinks')
      .allChips()
      .map((chip) => chip.label);
  const bill = after(dinner(), claim('drinks', 'kim', { portions: 1 }), claim('drinks', 'sam'));
  expect(labels(bill)).toEqual(['Sam ×3', 'Kim ×1']);
  expect(labels(after(bill, claim('drinks', 'host')))).toEqual(['Sam', 'Kim ×1', 'Ana']);

  const over = after(bill, claim('drinks', 'host', { portions: 3 }));
  expect(labels(over)).toEqual(['Sam ×1', 'Kim ×1', 'Ana ×3']);
  expect(rowOf(over, 'drinks')).toMatchObject({ status: '5 of 4 taken', overcounted: true });
});

test('no two of eight people share a colour, and a newcomer changes nobody’s', () => {
  const guests = ['Sam', 'Kim', 'Lee', 'Max', 'Ida', 'Bo', 'Uma'];
  const colors = (bill) => [...peopleOf(bill).values()].map((person) => person.colorIndex);
  const eight = colors(dinner({ guests }));
  expect([...eight].sort()).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
  expect(colors(dinner({ guests: [...guests, 'Zed'] })).slice(0, 8)).toEqual(eight);
});
