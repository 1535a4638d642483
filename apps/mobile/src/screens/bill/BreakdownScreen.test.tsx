import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { useConnection } from '@/store/connection';
import { press, renderScreen } from '../../../test/render';
import { claim, serveTable, shareCode } from '../../../test/table';
import { BreakdownScreen } from './BreakdownScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function showSam(...commands) {
  const table = serveTable();
  await table.happen(...commands);
  renderScreen(BreakdownScreen, { name: 'Breakdown', params: { shareCode, participantId: 'sam' } });
  await screen.findByText('Sam');
  return table;
}
const totals = (table) => table.read().shares.map((share) => share.totalCents);

test('shows fractions, tax and tip, and copies the amount and the handle', async () => {
  await showSam(claim('steak', 'sam'), claim('steak', 'alex', { share: true }));
  for (const line of [
    /^½ of Steak, \$10\.00/,
    /^Tax, \$1\.00/,
    /^Tip, \$2\.00/,
    /^Total, \$13\.00/,
  ]) {
    expect(screen.getByLabelText(line)).toBeOnTheScreen();
  }
  await press('button', 'Copy amount');
  await press('button', 'Copy payment handle');
  expect(setStringAsync.mock.calls).toEqual([['13.00'], ['@alex']]);
});

test('a treat is refused until someone else has a claim', async () => {
  const table = await showSam(claim('steak', 'sam'));
  await press('button', 'Treat Sam');
  await press('button', 'Share their items');
  expect(screen.getByText(/nobody to pay/)).toBeOnTheScreen();
  await table.happen(claim('salad', 'alex'));
  expect(screen.getByLabelText('Alex, +$26.00, $39.00 in all')).toBeOnTheScreen();
  await press('button', 'Share their items');
  expect(totals(table)).toEqual([3900, 0]);
});

test('removing a person releases their claims', async () => {
  const table = await showSam(claim('steak', 'sam'));
  await press('button', 'Remove or merge');
  await press('button', 'Remove and release claims');
  expect(totals(table)).toEqual([0]);
  expect(screen.getByText(`At BillLive ${shareCode}`)).toBeOnTheScreen();
});

test('removing someone who has paid says that the payment goes too', async () => {
  await showSam(claim('steak', 'sam'), { type: 'setPaid', participantId: 'sam', paid: true });
  await press('button', 'Remove or merge');
  expect(screen.getByText(/forgets that payment/)).toBeOnTheScreen();
  await press('radio', 'Alex');
  expect(screen.queryByText(/forgets that payment/)).toBeNull();
});

test('a locked bill offers neither', async () => {
  await showSam(claim('steak', 'sam'), { type: 'setStatus', status: 'locked' });
  expect(screen.queryByRole('button', { name: /Treat|Remove/ })).toBeNull();
});

test('someone with no claim owes nothing, and cannot be treated', async () => {
  await showSam();
  expect(screen.getByLabelText(/^Total, \$0\.00/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Treat Sam' })).toBeNull();
});

test('a bill without a payment handle leads the host to add one', async () => {
  await showSam({ type: 'setDetails', payHandle: null });
  await press('button', 'Add a payment handle');
  expect(screen.getByText(`At Share ${shareCode}`)).toBeOnTheScreen();
});

test('offline, the amounts stay and the host’s actions wait', async () => {
  await showSam(claim('steak', 'sam'));
  act(() => useConnection.getState().setOffline(true));
  expect(screen.getByLabelText(/^Total, \$26\.00/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Treat Sam' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Remove or merge' })).toBeDisabled();
});

test('says so when the person is removed from another phone', async () => {
  const table = await showSam();
  await table.happen({ type: 'removePerson', participantId: 'sam' });
  expect(screen.getByText('This person is no longer on the bill')).toBeOnTheScreen();
});
