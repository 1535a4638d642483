import { ApiError } from '@receipt-splitting/client';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { api } from '@/api/client';
import { useConnection } from '@/store/connection';
import { renderScreen } from '../../../test/render';
import { claim, serveTable, shareCode } from '../../../test/table';
import { BillLiveScreen } from './BillLiveScreen';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: {},
  NotificationFeedbackType: {},
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

async function show() {
  renderScreen(BillLiveScreen, { name: 'BillLive', params: { shareCode } });
  await screen.findByText('Dinner');
}
const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));

afterEach(() => jest.clearAllMocks());

test('a tap claims an item, is felt, and moves the total', async () => {
  serveTable();
  await show();
  await press('checkbox', 'Steak');
  expect(screen.getByRole('checkbox', { name: 'Steak' })).toBeChecked();
  expect(screen.getByRole('button', { name: /Your total \$26\.00/ })).toBeOnTheScreen();
  expect(screen.getByText('$10.00 unclaimed')).toBeOnTheScreen();
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
});

test('the socket carries the session, brings claims, and closes with the screen', async () => {
  const table = serveTable();
  await show();
  await table.happen(claim('salad', 'sam'));
  expect(screen.getByRole('button', { name: 'Sam, $13.00' })).toBeOnTheScreen();
  expect(table.sockets.map(({ options }) => options.headers)).toEqual([
    { Authorization: 'Bearer test-token' },
  ]);
  screen.unmount();
  expect(table.sockets[0].closed).toBe(true);
});

test('a refused claim offers to share in one tap', async () => {
  const table = serveTable();
  await table.happen(claim('steak', 'sam'));
  await show();
  await press('checkbox', 'Steak');
  expect(screen.getByText('Already claimed by Sam — mark as shared to split')).toBeOnTheScreen();
  await press('button', 'Mark as shared and claim');
  expect(table.read().shares.map((share) => share.itemsCents)).toEqual([1000, 1000]);
});

test('a claim that the server refuses rolls back with the reason', async () => {
  serveTable();
  await show();
  api.send.mockRejectedValueOnce(
    new ApiError(423, { code: 'locked', message: 'This bill is locked' }),
  );
  await press('checkbox', 'Steak');
  expect(screen.getByText('This bill is locked')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Steak' })).not.toBeChecked();
});

test('fewer than all units leaves the rest unclaimed', async () => {
  serveTable({ items: [{ id: 'drinks', name: 'Margarita', quantity: 4, priceCents: 4800 }] });
  await show();
  await press('checkbox', 'Margarita');
  await press('button', 'Decrease count of Margarita');
  expect(screen.getByText('3 of 4 taken')).toBeOnTheScreen();
  expect(screen.getByText('$12.00 unclaimed')).toBeOnTheScreen();
});

test('the host adds a person and claims for them', async () => {
  const table = serveTable();
  await show();
  await press('button', 'Add a person');
  await press('button', 'Add');
  expect(api.send).not.toHaveBeenCalled();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Gran');
  await press('button', 'Add');
  await press('checkbox', 'Salad');
  expect(screen.getByRole('button', { name: /Total for Gran \$13\.00/ })).toBeOnTheScreen();
  expect(table.read().shares.map((share) => share.totalCents)).toEqual([0, 0, 1300]);
});

test('locking with items unclaimed asks first, and can split them', async () => {
  const table = serveTable();
  await table.happen(claim('steak', 'sam'));
  await show();
  await press('button', 'Lock bill');
  expect(screen.getByText('$10.00 is still unclaimed')).toBeOnTheScreen();
  await press('button', 'Give it to the only claimer');
  expect(screen.getByRole('button', { name: 'Sam, $39.00' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Salad' })).toBeDisabled();
  await press('button', 'Unlock');
  expect(screen.getByRole('checkbox', { name: 'Salad' })).toBeEnabled();
});

test('a paid mark remembers its amount', async () => {
  const table = serveTable();
  await table.happen(claim('salad', 'sam'));
  await show();
  await press('switch', 'Paid: Sam');
  await table.happen(claim('steak', 'sam'));
  expect(screen.getByText('$26.00 still due')).toBeOnTheScreen();
});

test('a signed-in visitor joins, gets no host controls, and is told of removal', async () => {
  const table = serveTable({ viewerId: null });
  await table.happen(claim('salad', 'sam'));
  await show();
  await screen.findByText('Kim (you)');
  expect(screen.queryByRole('button', { name: /Lock bill|Bill options|Add a person/ })).toBeNull();
  expect(screen.queryByRole('switch', { name: 'Paid: Sam' })).toBeNull();
  await table.happen({ type: 'removePerson', participantId: 'visitor' });
  expect(screen.getByText('The host removed you from this bill.')).toBeOnTheScreen();
  expect(api.join).toHaveBeenCalledTimes(1);
});

test('claims are disabled until the connection returns', async () => {
  serveTable();
  await show();
  act(() => useConnection.getState().setOffline(true));
  expect(screen.getByRole('checkbox', { name: 'Steak' })).toBeDisabled();
  act(() => useConnection.getState().setOffline(false));
  await waitFor(() => expect(screen.getByRole('checkbox', { name: 'Steak' })).toBeEnabled());
});

test('a bill deleted elsewhere turns to "Bill not found"', async () => {
  const table = serveTable();
  await show();
  await table.happen({ type: 'delete' });
  expect(screen.getByText('Bill not found')).toBeOnTheScreen();
});
