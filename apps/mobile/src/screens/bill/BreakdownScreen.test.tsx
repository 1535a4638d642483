import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { printAsync } from 'expo-print';
import { useConnection } from '@/store/connection';
import { press, renderScreen } from '../../../test/render';
import { claim, serveTable, shareCode } from '../../../test/table';
import { BreakdownScreen } from './BreakdownScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));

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

test('a treat shows what it would move, and can be taken back', async () => {
  const table = await showSam(claim('steak', 'sam'));
  await press('button', 'Treat Sam');
  await table.happen(claim('salad', 'alex'));
  expect(screen.getByLabelText('Alex, +$26.00, From $13.00 to $39.00')).toBeOnTheScreen();
  await press('button', 'Treat');
  expect(totals(table)).toEqual([3900, 0]);
  await press('button', 'Stop treating Sam');
  await press('button', 'Stop treating');
  expect(totals(table)).toEqual([1300, 2600]);
});

test('prints as a page in which names stay text', async () => {
  await showSam(claim('steak', 'sam'), { type: 'setDetails', title: '<b>Dinner' });
  await press('button', 'Print or save as PDF');
  const [{ html }] = printAsync.mock.lastCall;
  expect(html).toMatch(/&lt;b&gt;Dinner.*2026.*Steak.*\$20\.00.*Total.*\$26\.00/s);
  expect(html).not.toContain('<b>');
});

test('removing a person releases their claims', async () => {
  const table = await showSam(claim('steak', 'sam'));
  await press('button', 'Remove or merge');
  await press('button', 'Remove and release claims');
  expect(totals(table)).toEqual([0]);
  expect(screen.getByText(`At BillLive ${shareCode}`)).toBeOnTheScreen();
});

test('someone who has paid can only be merged', async () => {
  await showSam(claim('steak', 'sam'), { type: 'setPaid', participantId: 'sam', paid: true });
  await press('button', 'Remove or merge');
  expect(screen.getByRole('button', { name: 'Remove and release claims' })).toBeDisabled();
  await press('radio', 'Alex');
  expect(screen.getByRole('button', { name: 'Merge into Alex' })).toBeEnabled();
});

test('a locked bill offers neither', async () => {
  await showSam(claim('steak', 'sam'), { type: 'setStatus', status: 'locked' });
  expect(screen.queryByRole('button', { name: /Treat|Remove/ })).toBeNull();
});

test('someone with no claim owes nothing, and can be treated already', async () => {
  await showSam();
  expect(screen.getByLabelText(/^Total, \$0\.00/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Treat Sam' })).toBeOnTheScreen();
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
