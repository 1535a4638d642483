import { ApiError } from '@receipt-splitting/client';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { api } from '@/api/client';
import { useConnection } from '@/store/connection';
import { press, renderScreen } from '../../../test/render';
import { serveTable, shareCode } from '../../../test/table';
import { ShareScreen } from './ShareScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function show() {
  renderScreen(ShareScreen, { name: 'Share', params: { shareCode } });
  await screen.findByLabelText('QR code');
}

test('hands the link to the share sheet', async () => {
  const table = serveTable();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await show();
  await press('button', 'Share link');
  expect(share).toHaveBeenCalledWith({ message: table.read().shareUrl });
});

test('saves a typed handle on the way to the bill', async () => {
  const table = serveTable();
  await show();
  fireEvent.changeText(screen.getByLabelText('Payment handle'), ' @alex-pays ');
  await press('button', 'Go to bill');
  expect(table.read().payHandle).toBe('@alex-pays');
  expect(screen.getByText(`At BillLive ${shareCode}`)).toBeOnTheScreen();
});

test('a bad handle stays in its field, with the reason', async () => {
  const table = serveTable();
  await show();
  fireEvent.changeText(screen.getByLabelText('Payment handle'), 'x'.repeat(500));
  await press('button', 'Go to bill');
  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Payment handle')).toHaveDisplayValue('x'.repeat(500));
  expect(table.read().payHandle).toBe('@alex');
});

test('copies the link when the share sheet fails, and says so when copying fails too', async () => {
  const table = serveTable();
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No share sheet'));
  await show();
  await press('button', 'Share link');
  expect(setStringAsync).toHaveBeenCalledWith(table.read().shareUrl);
  expect(screen.getByText('Link copied')).toBeOnTheScreen();
  setStringAsync.mockRejectedValueOnce(new Error('Denied'));
  await press('button', 'Copy link');
  expect(screen.getByText(/^Couldn’t copy/)).toBeOnTheScreen();
});

test('counts who has joined, and invites friends while nobody has', async () => {
  const table = serveTable();
  await show();
  expect(screen.getByText('1 person has joined')).toBeOnTheScreen();
  await table.happen({ type: 'removePerson', participantId: 'sam' });
  expect(screen.getByText('Friends need no app and no account.')).toBeOnTheScreen();
});

test('a handle that the server refuses holds the screen once', async () => {
  serveTable();
  await show();
  api.send.mockRejectedValue(new ApiError(429, { code: 'limited', message: 'Wait a minute' }));
  fireEvent.changeText(screen.getByLabelText('Payment handle'), '@new');
  await press('button', 'Go to bill');
  expect(screen.getByText('Wait a minute')).toBeOnTheScreen();
  await press('button', 'Go to bill');
  expect(screen.getByText(`At BillLive ${shareCode}`)).toBeOnTheScreen();
});

test('offline, the code still shows and the handle cannot be changed', async () => {
  serveTable();
  await show();
  act(() => useConnection.getState().setOffline(true));
  expect(screen.getByLabelText('QR code')).toBeOnTheScreen();
  expect(screen.getByLabelText('Payment handle')).toBeDisabled();
});

test('a locked bill freezes the handle', async () => {
  const table = serveTable();
  await table.happen({ type: 'setStatus', status: 'locked' });
  await show();
  expect(screen.getByText('Scan to see what you owe')).toBeOnTheScreen();
  expect(screen.getByLabelText('Payment handle')).toBeDisabled();
});
