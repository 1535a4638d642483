import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { renderScreen } from '../../../test/render';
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
const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));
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

test('a locked bill offers neither', async () => {
  await showSam(claim('steak', 'sam'), { type: 'setStatus', status: 'locked' });
  expect(screen.queryByRole('button', { name: /Treat|Remove/ })).toBeNull();
});
