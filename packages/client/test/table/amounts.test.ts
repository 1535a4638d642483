import { createWords } from '@receipt-splitting/words';
import english from '@receipt-splitting/words/en';
import { describe, expect, test } from 'vitest';
import {
  breakdownOf,
  collectionOf,
  effectsOf,
  lockPrompt,
  paidText,
  payerAction,
  paymentOf,
  personRow,
  progressOf,
  reminderText,
  settleCommand,
  summaryText,
  totalFor,
} from '../../src/table';
import { after, claim, dinner, viewOf } from '../bills';
import { everyoneOn, link, LOCK, pay, texts, treat, words } from './support';

const linesFor = (bill, id = 'sam') => {
  const { items, charges } = breakdownOf(bill, id, words);
  return texts([...items, ...charges]);
};
const asHost = (bill) => viewOf(bill, 'host');

describe('a breakdown', () => {
  test('can be checked by eye', () => {
    const bill = after(
      dinner({ serviceCents: 400, discountCents: 1000 }),
      everyoneOn('nachos'),
      claim('drinks', 'sam', { portions: 3 }),
    );
    expect(linesFor(bill)).toEqual([
      ['⅓ of Nachos', '$12.00 in all', '$4.00'],
      ['3 of 4 Margaritas', '$48.00 in all', '$36.00'],
      ['Items', null, '$40.00'],
      ['Tax', '50% of $8.00', '$4.00'],
      ['Tip', '50% of $16.00', '$8.00'],
      ['Service charge', '50% of $4.00', '$2.00'],
      ['Discount', '50% of $10.00', '−$5.00'],
    ]);
    expect(breakdownOf(bill, 'sam', words)).toMatchObject({
      total: '$49.00',
      copyTotal: '49.00',
      date: expect.stringContaining('2027'),
    });
    expect(breakdownOf(bill, 'nobody', words)).toBeNull();
  });

  test('names odd fractions, whole lines and an even tip', () => {
    const bill = after(
      dinner({ tipMode: 'even' }),
      everyoneOn('nachos'),
      claim('nachos', 'sam', { portions: 5 }),
      everyoneOn('drinks'),
      claim('steak', 'sam'),
    );
    const lines = linesFor(bill);
    expect(lines.slice(0, 3).map(([label]) => label)).toEqual([
      '5/7 of Nachos',
      '⅓ of 4 × Margaritas',
      'Steak',
    ]);
    expect(lines.at(-1)[1]).toBe('$16.00 split evenly, 3 people');
  });

  test('says why someone pays for what they did not have', () => {
    const bill = after(
      dinner(),
      claim('steak', 'kim'),
      claim('drinks', 'sam', { portions: 2 }),
      claim('drinks', 'host', { portions: 2 }),
      treat('kim'),
      { ...LOCK, splitUnclaimed: true },
    );
    expect(linesFor(bill).slice(1, 4)).toEqual([
      ['Your part of Kim’s treat', 'Steak, split 2 ways', '$10.00'],
      ['Your part of what nobody claimed', 'Nachos, split 2 ways', '$6.00'],
      ['Items', null, '$40.00'],
    ]);
    expect(linesFor(bill, 'kim')[0]).toEqual(['Steak', 'The table pays $20.00', '$0.00']);
  });

  test('shows a comp, and the tip on it', () => {
    const adjustments = [
      { id: 'c', kind: 'discount', cents: 2000, itemIds: ['steak'], label: 'Comp' },
    ];
    expect(linesFor(after(dinner({ adjustments }), claim('steak', 'sam')))).toEqual([
      ['Steak', 'Comp −$20.00', '$20.00'],
      ['Items', null, '$20.00'],
      ['Comp', 'On Steak', '−$20.00'],
      ['Tax', null, '$0.00'],
      ['Tip', '25% of $16.00', '$4.00'],
    ]);
  });

  test.each([
    ['JPY', 'en-US', '¥2,600', '2600'],
    ['KWD', 'en-US', 'KWD 2.600', '2.600'],
    ['EUR', 'de-DE', '26,00 €', '26,00'],
  ])('in %s', (currency, locale, amount, copied) => {
    const bill = after(dinner({ currency }), claim('steak', 'sam'));
    const { total, copyTotal } = breakdownOf(bill, 'sam', createWords(english, locale));
    expect([total.replace(/\s/g, ' '), copyTotal]).toEqual([amount, copied]);
  });
});

test('a total says what may still move it, and claims no tip of 0', () => {
  const caveat = (bill) => totalFor(bill, 'sam', words).caveat;
  const steak = claim('steak', 'sam');
  expect(caveat(after(dinner(), steak))).toBe('Includes tax and tip');
  expect(caveat(after(dinner({ tipCents: 0 }), steak))).toBe(
    'May still change with a tip not added yet',
  );
  expect(caveat(after(dinner({ tipCents: 0 }), steak, LOCK))).toBe('Includes tax');
  expect(caveat(after(dinner({ tipMode: 'even' }), everyoneOn('nachos')))).toBe(
    'May still change with a shared item or the even tip',
  );
});

test('everyone is told of a treat, the treated too', () => {
  const bill = after(dinner(), treat('sam'));
  expect([bill, asHost(bill)].map((view) => totalFor(view, view.viewerId, words).switches)).toEqual(
    [['You’re being treated: the table pays for what you had.'], ['The table is treating Sam.']],
  );
});

describe('before a bulk change', () => {
  test('every amount that would move shows, a bystander’s too', () => {
    const bill = asHost(after(dinner({ taxCents: 0, tipCents: 0 }), everyoneOn('drinks')));
    const merge = { type: 'removePerson', participantId: 'kim', moveClaimsTo: 'sam' };
    expect(texts(effectsOf(bill, merge, words))).toEqual([
      ['Ana', 'From $16.00 to $24.00', '+$8.00'],
      ['Sam', 'From $16.00 to $24.00', '+$8.00'],
      ['Kim', 'From $16.00 to $0.00', '−$16.00'],
    ]);
  });

  test('the lock asks about the one unclaimed figure, and offers only what works', () => {
    expect(lockPrompt(asHost(dinner()), words).choices).toHaveLength(1);
    const bill = asHost(after(dinner({ tipMode: 'even' }), claim('steak', 'sam')));
    const { title, sentences, choices } = lockPrompt(bill, words);
    expect([title, progressOf(bill, words).text]).toEqual([
      '$66.00 is still unclaimed',
      '$66.00 unclaimed',
    ]);
    expect(sentences.slice(1)).toEqual([
      'Ana and Kim have claimed nothing.',
      '1 person will carry the whole $16.00 tip.',
    ]);
    expect(after(bill, choices[0].command).unassigned.totalCents).toBe(0);
  });

  test('the lock asks about counts past the quantity, and for a handle', () => {
    const all = asHost(
      after(
        dinner(),
        everyoneOn('nachos'),
        claim('steak', 'sam'),
        claim('drinks', 'kim', { portions: 4 }),
      ),
    );
    expect(lockPrompt(all, words).nothingToAsk).toBe(true);
    expect(lockPrompt({ ...all, payHandle: null }, words)).toMatchObject({
      nothingToAsk: false,
      asksForHandle: true,
    });
    const over = after(all, claim('drinks', 'sam', { portions: 1, share: true }));
    expect(lockPrompt(over, words).sentences).toEqual([
      'Margaritas: 5 of 4. Its price is divided by those counts.',
    ]);
  });
});

describe('paying', () => {
  // Sam owes $26.00, Kim $62.40 and the host $15.60.
  const locked = after(
    dinner(),
    claim('steak', 'sam'),
    claim('drinks', 'kim'),
    claim('nachos', 'host'),
    LOCK,
  );
  const samsPayment = (...commands) => paymentOf(after(locked, ...commands), 'sam', words);

  test('a guest reads whom to pay and what is left', () => {
    expect(samsPayment(pay('sam', 2000))).toEqual({
      headline: 'Pay Ana',
      detail: '$20.00 of $26.00 paid',
      due: { amount: '$6.00', copyAmount: '6.00', handle: '@ana' },
    });
    expect(samsPayment(pay('sam', 3800))).toMatchObject({
      headline: 'Ana owes you $12.00',
      due: null,
    });
    expect(samsPayment(pay('sam', 2599))).toMatchObject({ headline: 'You’re paid up', due: null });
    expect(samsPayment(link('sam', 'kim'))).toMatchObject({
      headline: 'Kim pays for you',
      due: null,
    });
    expect(samsPayment(link('kim', 'sam'))).toMatchObject({
      detail: 'With Kim',
      due: { amount: '$88.40' },
    });
  });

  test('a mark records what the screen showed, for a couple too', () => {
    const couple = after(locked, pay('kim', 2000), link('kim', 'sam'));
    const row = personRow(couple, 'sam', words);
    expect(row).toMatchObject({ amount: '$88.40', note: 'With Kim · $68.40 still due' });
    const paid = after(couple, settleCommand(row));
    expect([collectionOf(paid, words).headline, paidText(paid, words)]).toEqual([
      'Settled',
      '2/3 paid',
    ]);
  });

  test('the host reads what is to collect, and what to pay back', () => {
    expect(collectionOf(after(locked, pay('sam', 3800)), words)).toEqual({
      headline: '$62.40 to collect',
      detail: '$12.00 to pay back',
    });
    expect(collectionOf(after(dinner(), claim('steak', 'sam'), LOCK), words)).toEqual({
      headline: '$104.00 to collect',
      detail: '$78.00 of it is in nobody’s share',
    });
  });

  test('a guest is offered only the links that the rules allow', () => {
    const offer = (bill, id) => payerAction(bill, id, words)?.label;
    expect(['host', 'sam', 'kim'].map((id) => offer(locked, id))).toEqual([
      undefined,
      undefined,
      'Pay for Kim',
    ]);
    expect(offer(after(locked, link('kim', 'sam')), 'kim')).toBe('Stop paying for Kim');
    expect(offer(after(locked, link('sam', 'kim')), 'sam')).toBe('Pay for myself');
    expect(offer(after(locked, link('sam', 'kim'), pay('kim')), 'sam')).toBeUndefined();
  });

  test('a reminder has the balance, the handle and the link', () => {
    const bill = asHost(after(locked, pay('sam', 2000)));
    expect(reminderText(bill, personRow(bill, 'sam', words), words)).toBe(
      'Hi Sam, you have $6.00 to pay for Dinner.\n$20.00 of $26.00 paid\n\nPay @ana\nhttp://localhost/b/code',
    );
  });
});

test('the summary isolates right-to-left names and no others', () => {
  const bill = after(
    dinner({ guests: ['Sam', 'נועה'] }),
    claim('steak', 'sam'),
    claim('nachos', 'נועה'),
    pay('sam'),
    LOCK,
  );
  expect(summaryText(bill, words).split('\n')).toEqual([
    'Dinner: $104.00',
    '',
    'Sam: $26.00 (Paid)',
    '\u2068נועה\u2069: $15.60',
    'Unassigned: $62.40',
    '',
    'Pay @ana',
    'http://localhost/b/code',
  ]);
});
