import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { renderScreen } from '../../../test/render';
import { serveTable, shareCode } from '../../../test/table';
import { ShareScreen } from './ShareScreen';

async function show() {
  renderScreen(ShareScreen, { name: 'Share', params: { shareCode } });
  await screen.findByLabelText('QR code');
}
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('hands the link to the share sheet', async () => {
  const table = serveTable();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await show();
  await press('Share link');
  expect(share).toHaveBeenCalledWith({ message: table.read().shareUrl });
});

test('saves a typed handle on the way to the bill', async () => {
  const table = serveTable();
  await show();
  fireEvent.changeText(screen.getByLabelText('Payment handle'), ' @alex-pays ');
  await press('Go to bill');
  expect(table.read().payHandle).toBe('@alex-pays');
  expect(screen.getByText(`At BillLive ${shareCode}`)).toBeOnTheScreen();
});

test('a bad handle stays in its field, with the reason', async () => {
  const table = serveTable();
  await show();
  fireEvent.changeText(screen.getByLabelText('Payment handle'), 'x'.repeat(500));
  await press('Go to bill');
  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Payment handle')).toHaveDisplayValue('x'.repeat(500));
  expect(table.read().payHandle).toBe('@alex');
});
