import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { serveBill, SHARE_CODE } from '../../../test/billServer';
import { renderScreen } from '../../../test/render';
import { NewBillScreen } from './NewBillScreen';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const open = (options = {}) => renderScreen(NewBillScreen, { name: 'NewBill', ...options });

beforeEach(() => AsyncStorage.clear());

test('arrives filled in, with the currency of the last bill', async () => {
  const server = serveBill();
  server.earlier = [{ shareCode: 'earlier', currency: 'CHF' }];
  open();
  await screen.findByRole('button', { name: 'Currency: CHF, Swiss Franc' });
  press('Enter manually');
  await screen.findByText(`At EditItems ${SHARE_CODE}`);
  expect(server.bill.currency).toBe('CHF');
  expect(server.bill.title).toMatch(/^(Breakfast|Lunch|Dinner), \w{3} \d+$/);
});

test('creates a draft in a currency found by search', async () => {
  const server = serveBill();
  server.earlier = [{ shareCode: 'earlier', currency: 'CHF' }];
  open();
  fireEvent.changeText(screen.getByLabelText('Title'), '  Ramen night ');
  press('Currency: USD, US Dollar');
  fireEvent.changeText(screen.getByLabelText('Search by name or code'), 'yen');
  fireEvent.press(screen.getByRole('radio', { name: 'JPY, Japanese Yen' }));
  // The last bill's currency arrives only now, and must not replace the choice.
  await act(() => new Promise((done) => setTimeout(done, 20)));
  press('Enter manually');

  await screen.findByText(`At EditItems ${SHARE_CODE}`);
  expect(server.bill).toMatchObject({ title: 'Ramen night', currency: 'JPY', status: 'draft' });
});

test.each(['', 'x'.repeat(61)])('refuses the title "%s" and keeps it', async (title) => {
  const server = serveBill();
  open();
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  press('Enter manually');

  await screen.findByRole('alert');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(title);
  expect(server.createdIds).toEqual([]);
});

test('a retry asks for the same bill', async () => {
  const server = serveBill();
  server.failing.add('bills');
  open();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Lunch');
  press('Enter manually');
  await screen.findByRole('alert');

  server.failing.clear();
  press('Enter manually');
  await screen.findByText(`At EditItems ${SHARE_CODE}`);
  expect(server.createdIds).toEqual([server.bill.id, server.bill.id]);
});

test('cannot create a bill offline', () => {
  open({ offline: true });
  expect(screen.getByRole('button', { name: 'Enter manually' })).toBeDisabled();
});
