import { applyEvents, decide, newBill, reckon } from '@receipt-splitting/core';
import { createWords } from '@receipt-splitting/words';
import english from '@receipt-splitting/words/en';
import { claimChanges } from './claimChanges';
import { valuesOf } from './contents';
import { createEditForm } from './editForm';
import { applyToWholeBill, oneMore, rowToDiscount } from './edits';
import { isSuggestedTitle, suggestedTitle } from './newBill';
import { typingLocale } from './notation';
import { storable } from './storable';

const NOW = '2026-01-01T19:00:00.000Z';
const dish = (id, priceCents, quantity = 1) => ({ id, name: id, quantity, priceCents });

function billWith(contents, ...commands) {
  const host = { id: 'ann', displayName: 'Ann' };
  let bill = newBill({ id: 'b', shareCode: 'c', title: 'T', currency: 'USD', host, now: NOW });
  for (const command of [
    { type: 'setContents', contents: { taxCents: 0, tipCents: 0, tipMode: 'even', ...contents } },
    { type: 'setStatus', status: 'open' },
    { type: 'addPerson', id: 'bob', displayName: 'Bob' },
    ...commands,
  ]) {
    const decision = decide(bill, { participantId: 'ann', signedIn: true }, command, NOW);
    bill = applyEvents(bill, decision.events);
  }
  return { ...bill, ...reckon(bill), viewerId: 'ann' };
}

let ids = 0;
const formOf = (bill, locale = 'en-US') =>
  createEditForm(valuesOf(bill, locale), locale, () => `new-${ids++}`);
const read = (form) => form.view.getState().reading;

test('another currency keeps face values, and switching back loses nothing', () => {
  const items = [dish('a', 1200), dish('b', 4090)];
  const form = formOf(billWith({ items, receiptTotalCents: 5290 }));
  form.setCurrency('JPY');
  expect(read(form).contents).toMatchObject({
    items: [{ priceCents: 12 }, {}],
    receiptTotalCents: 53,
  });
  expect([...form.view.getState().shown]).toEqual(['b.price']);

  form.setCurrency('KWD');
  expect(read(form).totalCents).toBe(52_900);
  form.setCurrency('USD');
  expect(read(form).contents).toMatchObject({ items, receiptTotalCents: 5290 });
  expect(form.view.getState().shown.size).toBe(0);
});

test('the keypad’s decimal mark decides how dinars are read', () => {
  const bill = { ...billWith({ items: [dish('a', 1)] }), currency: 'KWD' };
  const filsFor = (mark) => {
    const form = formOf(bill, typingLocale('en-US', mark));
    form.type('a.price', '12,500');
    return read(form).totalCents;
  };
  expect([filsFor(','), filsFor('.'), filsFor(null)]).toEqual([12_500, 12_500_000, 12_500_000]);
});

test('discounts on an item stop at its price, and leave less for the bill’s', () => {
  const form = formOf(billWith({ items: [dish('a', 1000), dish('b', 500)] }));
  const [spare] = form.view.getState().rowIds.slice(-1);
  form.type(`${spare}.price`, '-6');
  form.change(rowToDiscount(spare));
  expect(read(form).problems.get(`${spare}.adjustment`).sentence).toBe('refusal.discountOverItem');

  form.type('b.price', '6');
  form.type('discount', '10.01');
  expect([...read(form).problems.keys()]).toEqual(['discount']);
  form.type('discount', '-4');
  form.change(applyToWholeBill(spare));
  expect(read(form).contents).toMatchObject({ adjustments: [], discountCents: 1000 });
});

describe('another round', () => {
  const claim = (participantId, portions) => ({
    type: 'claim',
    itemId: 'a',
    participantId,
    portions,
    share: true,
  });
  test.each([
    ['a lone claim', 1, [claim('ann', null)], []],
    ['counts of the units', 3, [claim('ann', 2), claim('bob', 1)], []],
    ['portions of one dish', 1, [claim('ann', 2), claim('bob', 1)], ['moved']],
    ['a shared bottle', 1, [claim('ann', null), claim('bob', null)], ['moved']],
  ])('on %s asks only where an amount would move', (_, quantity, claims, kinds) => {
    const bill = billWith({ items: [dish('a', 900 * quantity, quantity)] }, ...claims);
    const form = formOf(bill);
    form.change(oneMore('a'));
    const { contents } = read(form);
    expect(contents.items).toEqual([dish('a', 900 * (quantity + 1), quantity + 1)]);
    expect(claimChanges(bill, contents).map(({ kind }) => kind)).toEqual(kinds);
  });

  test('leaves a row whose price cannot be read, which would give two for the price of one', () => {
    const form = formOf(billWith({ items: [dish('a', 900)] }));
    form.type('a.price', '9+');
    form.change(oneMore('a'));
    expect(form.values().items[0]).toMatchObject({ quantity: '1', price: '9+' });
  });

  test('on a comped dish asks, since the comp would then cover both', () => {
    const adjustments = [{ id: 'comp', kind: 'discount', cents: 900, itemIds: ['a'] }];
    const bill = billWith({ items: [dish('a', 900, 1)], adjustments }, claim('ann', null));
    const form = formOf(bill);
    form.change(oneMore('a'));
    expect(claimChanges(bill, read(form).contents)).toMatchObject([{ kind: 'moved' }]);
  });
});

test('a draft keeps its currency on the server until every price can be written in the new one', () => {
  const bill = billWith({ items: [dish('a', 1250), dish('b', 300)] });
  const form = formOf(bill);
  const sent = () => {
    const { notation, contents } = storable(form.values(), read(form), bill);
    return [notation.currency, ...contents.items.map(({ priceCents }) => priceCents)];
  };
  form.setCurrency('JPY');
  expect(sent()).toEqual(['USD', 1250, 300]);
  form.type('a.price', '13');
  expect(sent()).toEqual(['JPY', 13, 3]);
});

test('a bill paid after midnight is last night’s dinner', () => {
  const words = createWords(english, 'en-GB');
  const titleAt = (day, hour) => suggestedTitle(new Date(2027, 0, day, hour), words);
  expect([titleAt(10, 9), titleAt(10, 13), titleAt(10, 20), titleAt(11, 1)]).toEqual([
    'Breakfast, 10 Jan',
    'Lunch, 10 Jan',
    'Dinner, 10 Jan',
    'Dinner, 10 Jan',
  ]);
  expect(isSuggestedTitle('Lunch, 10 Jan', new Date(2027, 0, 10, 16), words)).toBe(true);
  expect(isSuggestedTitle('Lunch', new Date(2027, 0, 10, 13), words)).toBe(false);
});
