import { ApiError } from '@receipt-splitting/client';
import { act, screen } from '@testing-library/react-native';
import { api } from '@/api/client';
import { useConnection } from '@/store/connection';
import { press, renderScreen } from '../../../test/render';
import { serveTable, shareCode } from '../../../test/table';
import { BillLiveScreen } from './BillLiveScreen';
import { BreakdownScreen } from './BreakdownScreen';
import { ShareScreen } from './ShareScreen';

describe.each([
  ['BillLive', BillLiveScreen],
  ['Share', ShareScreen],
  ['Breakdown', BreakdownScreen],
])('%s', (name, Screen) => {
  const show = () => renderScreen(Screen, { name, params: { shareCode, participantId: 'sam' } });

  test('shows a spinner until the bill arrives', async () => {
    const table = serveTable();
    let answer;
    api.getBill.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
    show();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    await act(async () => answer(table.read()));
    expect(screen.getByText('Dinner')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Loading')).toBeNull();
  });

  test('a failed load gives the reason and can be retried', async () => {
    serveTable();
    api.getBill.mockRejectedValueOnce(new ApiError(500, { code: 'internal', message: 'It broke' }));
    show();
    expect(await screen.findByText('It broke')).toBeOnTheScreen();
    await press('button', 'Try again');
    expect(screen.getByText('Dinner')).toBeOnTheScreen();
  });

  test('opened offline, it loads once the connection returns', async () => {
    serveTable();
    api.getBill.mockRejectedValueOnce(new ApiError(0, { code: 'offline', message: 'No answer' }));
    show();
    expect(await screen.findByText('You’re offline. Reconnecting…')).toBeOnTheScreen();
    await act(async () => useConnection.getState().setOffline(false));
    expect(screen.getByText('Dinner')).toBeOnTheScreen();
  });

  test('a bill deleted elsewhere turns to "Bill not found"', async () => {
    const table = serveTable();
    show();
    await screen.findByText('Dinner');
    await table.happen({ type: 'delete' });
    expect(screen.getByText('Bill not found')).toBeOnTheScreen();
    await press('button', 'Back to bills');
    expect(screen.getByText('At Tabs')).toBeOnTheScreen();
  });
});
