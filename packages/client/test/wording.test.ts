import { expect, test } from 'vitest';
import {
  breakdownOf,
  effectsOf,
  initials,
  lockPrompt,
  paidText,
  peopleRows,
  progressOf,
  summaryText,
  totalCaveat,
} from '../src';
import { after, claim, dinner, viewOf } from './bills';

const nachosForAll = {
  type: 'setClaimers',
  itemId: 'nachos',
  participantIds: ['host', 'sam', 'kim'],
};
const samPaid = { type: 'setPaid', participantId: 'sam', paid: true };
const lock = { type: 'setStatus', status: 'locked' };
const texts = (lines) => lines.map(({ label, detail, amount }) => [label, detail, amount]);

test('a breakdown can be checked by eye', () => {
  const bill = after(
    dinner({ serviceCents: 400, discountCents: 1000 }),
    nachosForAll,
    claim('drinks', 'sam', { portions: 3 }),
  );
  const { items, charges, person, copyAmount } = breakdownOf(bill, 'sam', 'en-US');
  expect(texts([...items, ...charges])).toEqual([
    ['⅓ of Nachos', '$12.00 in all', '$4.00'],
    ['3 of 4 Margaritas', '$48.00 in all', '$36.00'],
    ['Items', '50% of the bill', '$40.00'],
    ['Tax', '50% of $8.00', '$4.00'],
    ['Tip', '50% of $16.00', '$8.00'],
    ['Service charge', '50% of $4.00', '$2.00'],
    ['Discount', '50% of $10.00', '−$5.00'],
  ]);
  expect([person.amount, copyAmount]).toEqual(['$49.00', '49.00']);
  expect(breakdownOf(bill, 'nobody', 'en-US')).toBeNull();
});

test('odd fractions, whole lines and an even tip', () => {
  const bill = after(
    dinner({ tipMode: 'even' }),
    nachosForAll,
    claim('nachos', 'sam', { portions: 5 }),
    { ...nachosForAll, itemId: 'drinks' },
    claim('steak', 'sam'),
  );
  const { items, charges } = breakdownOf(bill, 'sam', 'en-US');
  expect(items.map((line) => line.label)).toEqual([
    '5/7 of Nachos',
    '⅓ of 4 × Margaritas',
    'Steak',
  ]);
  expect(charges.map((line) => line.key)).toEqual(['items', 'tax', 'tip']);
  expect(charges[2].detail).toBe('$16.00 split evenly, 3 people');
});

test.each([
  ['JPY', 'en-US', '¥2,600', '2600'],
  ['KWD', 'en-US', 'KWD 2.600', '2.600'],
  ['EUR', 'de-DE', '26,00 €', '26,00'],
])('a breakdown in %s', (currency, locale, amount, copyAmount) => {
  const breakdown = breakdownOf(after(dinner({ currency }), claim('steak', 'sam')), 'sam', locale);
  expect([breakdown.person.amount.replace(/\s/g, ' '), breakdown.copyAmount]).toEqual([
    amount,
    copyAmount,
  ]);
});

test('paid, then the bill changes', () => {
  const paid = after(dinner(), claim('steak', 'sam'), claim('drinks', 'kim'), samPaid);
  const balance = (bill) => peopleRows(bill, 'en-US')[1].balance;
  expect(paidText(paid)).toBe('1/2 paid');
  expect(balance(paid)).toBeNull();
  expect(balance(after(paid, claim('nachos', 'sam')))).toBe('$15.60 still due');
  expect(balance(after(paid, claim('steak', 'kim', { share: true })))).toBe('$13.00 overpaid');
});

test('progress, and what may still move a total', () => {
  const bill = after(dinner(), claim('steak', 'sam'));
  expect(progressOf(bill, 'en-US')).toMatchObject({ text: '$60.00 unclaimed', fraction: 0.25 });
  expect(progressOf(after(bill, lock), 'en-US').text).toBe('$60.00 unassigned');
  expect(totalCaveat(bill, 'sam')).toBeNull();
  const moving = after(dinner({ tipMode: 'even' }), nachosForAll);
  expect(totalCaveat(moving, 'sam')).toBe(
    'May change if more people join a shared item or the even tip',
  );
  expect(totalCaveat(after(moving, lock), 'sam')).toBeNull();
});

test('the lock prompt names the amount and offers only what works', () => {
  expect(lockPrompt(dinner(), 'en-US').choices.map((choice) => choice.key)).toEqual(['leave']);
  const bill = after(dinner({ tipMode: 'even' }), nachosForAll);
  const prompt = lockPrompt(bill, 'en-US');
  expect(prompt).toMatchObject({
    title: '$68.00 is still unclaimed',
    tipNote: '3 people will carry the whole $16.00 tip.',
  });
  expect(prompt.message).toContain('$74.80');
  expect(lockPrompt(after(bill, prompt.choices[0].command), 'en-US')).toBeNull();
});

test('the lock prompt counts those who have claimed nothing', () => {
  const messageAfter = (...commands) => lockPrompt(after(dinner(), ...commands), 'en-US').message;
  expect(messageAfter(claim('steak', 'sam'))).toContain('2 people have claimed nothing.');
  expect(messageAfter(claim('steak', 'sam'), claim('nachos', 'kim'))).toContain(
    '1 person has claimed nothing.',
  );
  expect(messageAfter(nachosForAll)).not.toContain('claimed nothing');
});

test('locking asks about counts past the quantity', () => {
  const drinks = [claim('drinks', 'sam', { portions: 3 }), claim('drinks', 'kim', { portions: 2 })];
  const bill = after(dinner(), ...drinks);
  expect(lockPrompt(bill, 'en-US').message).toContain('Margaritas: 5 of 4 taken.');
  expect(lockPrompt(after(bill, nachosForAll, claim('steak', 'sam')), 'en-US')).toMatchObject({
    title: 'More was counted than ordered',
    choices: [{ command: lock }],
  });
});

test('after a payment, the difference is copied, and someone short does not count as paid', () => {
  const paid = after(dinner(), claim('steak', 'sam'), samPaid);
  const short = after(paid, claim('nachos', 'sam'));
  const over = after(paid, claim('steak', 'kim', { share: true, portions: 3 }));
  expect([paid, short, over].map(paidText)).toEqual(['1/1 paid', '0/1 paid', '1/2 paid']);
  expect([short, over].map((bill) => breakdownOf(bill, 'sam', 'en-US'))).toMatchObject([
    { payment: { label: 'Still due', amount: '$15.60' }, copyAmount: '15.60' },
    { payment: { label: 'Overpaid', amount: '$19.50' }, copyAmount: '19.50' },
  ]);
});

test('a treat’s effects name every total that it moves', () => {
  const treat = { type: 'setTreated', treated: true, participantId: 'sam' };
  const alone = after(dinner(), claim('steak', 'sam'), claim('drinks', 'sam', { portions: 1 }));
  expect(effectsOf(viewOf(alone, 'host'), treat, 'en-US')).toEqual([]);
  const bill = viewOf(after(alone, claim('nachos', 'kim')), 'host');
  expect(texts(effectsOf(bill, treat, 'en-US'))).toEqual([
    ['Sam', '$0.00 in all', '−$41.60'],
    ['Kim', '$41.60 in all', '+$26.00'],
    ['Unclaimed', '$62.40 in all', '+$15.60'],
  ]);
});

test('the summary isolates right-to-left names and no others', () => {
  const bill = after(
    dinner({ guests: ['Sam', 'נועה'] }),
    claim('steak', 'sam'),
    claim('nachos', 'נועה'),
    samPaid,
    lock,
  );
  expect(summaryText(bill, 'en-US').split('\n')).toEqual([
    'Dinner: $104.00',
    '',
    'Sam: $26.00 (paid)',
    '\u2068נועה\u2069: $15.60',
    'Unassigned: $62.40',
    '',
    'Pay @ana',
    'http://localhost/b/code',
  ]);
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
