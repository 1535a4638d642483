import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { useScanned } from '@/store/scans';
import { forgetBill } from '@/store/seenBills';
import { endSession, useSession } from '@/store/session';
import { accountPrefix, keysUnder } from '@/store/deviceData';
import { editKey, hasUnsavedEdits, unsavedPrefix } from '@/store/unsavedEdits';
import { serveBill, SHARE_CODE } from '../../../test/billServer';
import { renderScreen, testUser } from '../../../test/render';
import { EditItemsScreen } from './EditItemsScreen';

jest.mock('@/scan/photoFile', () => ({ photoFile: () => Promise.reject(new Error('Unreadable')) }));

const item = (name, priceCents, position = 0) => ({
  id: `item-${position}`,
  name,
  quantity: 1,
  priceCents,
  shared: false,
  position,
});
const OPEN = { status: 'open', items: [item('Nachos', 1200)] };

const field = (label) => screen.getByLabelText(label);
const type = (label, text) => act(async () => fireEvent.changeText(field(label), text));
async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
const total = () => screen.getByTestId('editor-total');
const shared = () => screen.findByText(`At Share ${SHARE_CODE}`);
const saved = () => screen.findByText(`At BillLive ${SHARE_CODE}`);
const ownKeys = () => keysUnder([accountPrefix(testUser.id), unsavedPrefix(testUser.id)]);
const nothingKept = () => waitFor(async () => expect(await ownKeys()).toEqual([]));
const render = (options) =>
  renderScreen(EditItemsScreen, {
    name: 'EditItems',
    params: { shareCode: SHARE_CODE },
    ...options,
  });

async function open(options) {
  const rendered = render(options);
  await screen.findByLabelText('Item 1 name', {}, { timeout: 10_000 });
  return rendered;
}

async function typeRow(row, name, price) {
  await screen.findByLabelText(`Item ${row} name`);
  await type(`Item ${row} name`, name);
  await type(`Item ${row} price`, price);
}

beforeEach(() => {
  forgetBill(testUser.id, SHARE_CODE);
  return AsyncStorage.clear();
});

test('Next selects what the next field holds', async () => {
  // React Native's own stand-in lacks this method of the real input.
  const setSelection = (TextInput.prototype.setSelection = jest.fn());
  serveBill(OPEN);
  await open();
  fireEvent(field('Item 1 quantity'), 'submitEditing');
  expect(setSelection.mock.calls).toEqual([[0, '12.00'.length]]);
  expect(setSelection.mock.contexts[0].props['aria-label']).toBe('Item 1 price');
});

test('typed rows and tax open the bill, without the blank last row', async () => {
  const server = serveBill();
  await open();
  await typeRow(1, 'Margarita', '48');
  await type('Item 1 quantity', '4');
  await typeRow(2, 'Nachos', '12.50');
  await type('Tax', '5');
  expect(field('Item 1 price')).toHaveProp('inputMode', 'decimal');
  expect(total()).toHaveTextContent('$65.50');

  await press('Save & share');
  await shared();
  expect(server.bill).toMatchObject({
    status: 'open',
    taxCents: 500,
    items: [
      { name: 'Margarita', quantity: 4, priceCents: 4800 },
      { name: 'Nachos', quantity: 1, priceCents: 1250 },
    ],
  });
  await nothingKept();
});

test('a saved tip percent comes back and follows the items', async () => {
  const server = serveBill({ ...OPEN, tipPercent: 18, tipCents: 216 });
  await open();
  expect(screen.getByRole('radio', { name: '18%' })).toBeChecked();
  await type('Item 1 price', '50');
  expect(total()).toHaveTextContent('$59.00');

  await press('20%', 'radio');
  await press('Even', 'radio');
  await press('Save');
  await saved();
  expect(server.bill).toMatchObject({ tipPercent: 20, tipCents: 1000, tipMode: 'even' });
});

test('service and discount appear on demand, and a discount stays within the subtotal', async () => {
  const server = serveBill(OPEN);
  await open();
  expect(screen.queryByLabelText('Discount')).toBeNull();
  await press('Add discount');
  await press('Add service charge');
  await type('Service charge', '1.50');
  await type('Discount', '13');
  await press('Save');
  await screen.findByText('The discount can’t be more than the subtotal');

  await type('Discount', '-2.00');
  await press('Save');
  await saved();
  expect(server.bill).toMatchObject({ serviceCents: 150, discountCents: 200 });
});

test('bad fields are named, kept and not sent', async () => {
  const server = serveBill();
  await open();
  await press('Save & share');
  await screen.findByText('Add at least one item');

  await typeRow(1, 'Soup', '4.999');
  await type('Item 1 quantity', '100');
  await press('Save & share');
  await screen.findByText(/from 1 to 99\s+USD has 2 decimals/);
  expect(field('Item 1 price')).toHaveDisplayValue('4.999');
  expect(server.bill.items).toEqual([]);
});

test('warns of a difference from the receipt beyond one cent', async () => {
  serveBill({ ...OPEN, receiptTotalCents: 1201 });
  await open();
  expect(screen.queryByText(/than the receipt/)).toBeNull();
  await type('Item 1 price', '10');
  screen.getByText('$2.01 less than the receipt');
  await type('Item 1 price', '12.01');
  await type('Tip', '3');
  screen.getByText('Matches the receipt, plus the tip');
  await type('Receipt total', '');
  expect(screen.queryByText(/the receipt(,|$)/)).toBeNull();
});

test('a removed row can be put back with its claims', async () => {
  const claims = [{ itemId: 'item-0', participantId: 'host', portions: null }];
  const server = serveBill({ ...OPEN, claims });
  await open();
  await press('Remove item 1');
  screen.getByText('Removed Nachos.');
  expect(total()).toHaveTextContent('$0.00');

  await press('Undo');
  await press('Save');
  await saved();
  expect(server.bill).toMatchObject({ items: OPEN.items, claims });
});

test('typing survives leaving the screen, until it is discarded', async () => {
  serveBill(OPEN);
  const first = await open();
  await typeRow(2, 'Half a thou', '');
  first.unmount();

  await open();
  expect(field('Item 2 name')).toHaveDisplayValue('Half a thou');
  expect(await hasUnsavedEdits(testUser.id)).toBe(true);
  await press('Discard');
  expect(field('Item 2 name')).toHaveDisplayValue('Half a thou');
  await press('Discard changes');
  expect(field('Item 2 name')).toHaveDisplayValue('');
  expect(await hasUnsavedEdits(testUser.id)).toBe(false);
});

test('a draft saves by itself, and keeps on the device what the server cannot take', async () => {
  const server = serveBill({ items: [item('Nachos', 1200)] });
  const { unmount } = await open();
  await type('Item 1 price', '12+');
  await typeRow(2, 'Soup', '2*3.50');
  await typeRow(3, 'Half a thou', '');
  await type('Title', 'Late lunch');
  await waitFor(() => expect(server.bill.title).toBe('Late lunch'), { timeout: 5000 });
  expect(server.bill).toMatchObject({
    status: 'draft',
    items: [item('Nachos', 1200), { name: 'Soup', priceCents: 700 }],
  });
  unmount();

  await open();
  expect(field('Item 1 price')).toHaveDisplayValue('12+');
  expect(field('Item 3 name')).toHaveDisplayValue('Half a thou');
});

test('a scan that is waiting as the editor opens fills the draft, and names it', async () => {
  const createdAt = new Date(2026, 0, 1, 20);
  const server = serveBill({ title: 'Dinner, Jan 1', createdAt: createdAt.toISOString() });
  const receipt = {
    items: [
      { name: 'Tacos', quantity: 2, priceCents: 900 },
      { name: '?', quantity: 1, priceCents: 400, doubtful: true },
    ],
    adjustments: [{ kind: 'discount', cents: 400, itemIndexes: [1], label: 'Comp' }],
    ...{ taxCents: 72, tipCents: 0, serviceCents: 0, discountCents: 0, totalCents: 972 },
    merchant: 'Harbour Cafe',
    guessed: true,
  };
  useScanned.setState({ waiting: { shareCode: SHARE_CODE, receipt, photoUri: 'file:///a.jpg' } });
  await open();
  await screen.findByText('1 row to check');
  await screen.findByText(/will save without this photo/);
  await type('Item 2 name', 'Flan');
  expect(screen.queryByText(/to check|hard to read|than the receipt/)).toBeNull();

  await press('Save & share');
  await shared();
  expect(server.bill).toMatchObject({
    title: 'Harbour Cafe',
    items: [{ name: 'Tacos', quantity: 2 }, { name: 'Flan' }],
    adjustments: [{ cents: 400, label: 'Comp', itemIds: [server.bill.items[1].id] }],
    receiptTotalCents: 972,
  });
});

test('a draft that was saved here shows what another device has made of it since', async () => {
  const server = serveBill({ items: [item('Nachos', 1200)] });
  (await open()).unmount();
  server.bill = { ...server.bill, items: [item('Soup', 900)], contentsVersion: 3, version: 3 };
  await open();
  await screen.findByDisplayValue('Soup');
  expect(await hasUnsavedEdits(testUser.id)).toBe(false);
});

test('a row removed just after a field was left does not break the form', async () => {
  const server = serveBill(OPEN);
  await open();
  await typeRow(2, 'Soup', '4');
  fireEvent(field('Item 3 name'), 'blur');
  await press('Remove item 1');
  await act(() => new Promise((done) => setTimeout(done, 400)));
  await press('Save');
  await saved();
  expect(server.bill.items).toMatchObject([{ name: 'Soup' }]);
});

test('an edit that 0.2.0 stored opens, with what can be read of it', async () => {
  const server = serveBill();
  const items = [{ id: 'a', name: 'Soup', quantity: '', price: '4' }, null, { name: '' }];
  await AsyncStorage.setItem(
    'unsaved-edit.v2.user-1.bill-1',
    JSON.stringify({ values: { items, tax: 5 }, currency: 'EUR', contentsVersion: 0 }),
  );
  await open();
  expect(total()).toHaveTextContent('€4.00');
  await press('Save & share');
  await shared();
  expect(server.bill).toMatchObject({ title: 'Dinner', currency: 'EUR', items: [{ id: 'a' }] });
  await nothingKept();
});

test.each(['{', '7', '{"values":{"items":7}}'])(
  'the stored edit %s traps nothing',
  async (json) => {
    serveBill(OPEN);
    await AsyncStorage.setItem(editKey(testUser.id, SHARE_CODE), json);
    await open();
    expect(field('Item 1 name')).toHaveDisplayValue('Nachos');
  },
);

test('typing outlasts an expired session, for the same account alone', async () => {
  serveBill(OPEN);
  const leave = ({ unmount }, ending) =>
    act(async () => {
      endSession(ending);
      unmount();
    });
  const first = await open();
  await type('Item 1 name', 'Secret nachos');
  await leave(first, 'expired');

  // This server takes everyone for the host, so only the device's own keys keep them apart.
  const other = await open({ user: { ...testUser, id: 'user-2' } });
  expect(field('Item 1 name')).toHaveDisplayValue('Nachos');
  await leave(other, 'signedOut');

  await open();
  expect(field('Item 1 name')).toHaveDisplayValue('Secret nachos');
});

test('a refused token on the photo ends the session, like any other call', async () => {
  const server = serveBill(OPEN);
  server.photoAnswer = [401, { code: 'unauthorized' }];
  await open();
  await waitFor(() => expect(useSession.getState().ending).toBe('expired'));
});

test('a save that stops halfway can be edited and sent again', async () => {
  const server = serveBill();
  server.failing.add('status');
  await open();
  await typeRow(1, 'Soup', '4');
  await press('Save & share');
  await screen.findByRole('alert');

  server.failing.clear();
  await type('Item 1 price', '5');
  await press('Save & share');
  await shared();
  expect(server.bill).toMatchObject({ status: 'open', items: [{ priceCents: 500 }] });
});

describe('when another device has saved', () => {
  async function collide() {
    const server = serveBill(OPEN);
    await open();
    await type('Item 1 name', 'Mine');
    server.bill = { ...server.bill, items: [item('Theirs', 900)], contentsVersion: 7, version: 7 };
    await press('Save');
    await screen.findByText('This bill changed elsewhere');
    expect(server.bill.items[0].name).toBe('Theirs');
    return server;
  }

  test('the host can keep what they typed', async () => {
    const server = await collide();
    await press('Save my version');
    await saved();
    expect(server.bill.items[0].name).toBe('Mine');
  });

  test('or load the other version', async () => {
    await collide();
    await press('Discard mine and load theirs');
    await screen.findByDisplayValue('Theirs');
  });
});

test('200 items mount a screenful of rows and are all saved', async () => {
  const items = Array.from({ length: 200 }, (_, at) => item(`Dish ${at}`, 100, at));
  const server = serveBill({ ...OPEN, items });
  await open();
  expect(screen.getAllByLabelText(/^Item \d+ name$/).length).toBeLessThan(40);
  await screen.findByText('A bill holds up to 200 items.');
  await type('Item 1 price', '2');
  await press('Save');
  await saved();
  expect(server.bill.items).toEqual([item('Dish 0', 200), ...items.slice(1)]);
});

test('a locked bill says how to edit it', async () => {
  serveBill({ ...OPEN, status: 'locked' });
  render();
  await screen.findByText('Unlock it to change its items.');
});
