import { ApiError } from '@receipt-splitting/client';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Modal } from 'react-native';
import { api } from '@/api/client';
import { useConnection } from '@/store/connection';
import { showToast } from '@/store/toast';
import { press, renderScreen } from '../../../test/render';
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

// The list of people catches up on a timer, which then runs only while a test waits for it.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllMocks());

test('a tap claims an item, is felt, and moves the total', async () => {
  serveTable();
  await show();
  await press('checkbox', 'Steak');
  expect(screen.getByRole('checkbox', { name: 'Steak' })).toBeChecked();
  expect(screen.getByRole('button', { name: /Your total \$26\.00/ })).toBeOnTheScreen();
  expect(await screen.findByText('$13.00 unclaimed')).toBeOnTheScreen();
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
});

test('the socket carries the session, brings claims, and closes with the screen', async () => {
  const table = serveTable();
  await show();
  await table.happen(claim('salad', 'sam'));
  expect(await screen.findByRole('button', { name: 'Sam, $13.00' })).toBeOnTheScreen();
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
  await press('button', 'Share it');
  expect(table.read().shares.map((share) => share.itemsCents)).toEqual([1000, 1000]);
});

test('a claim that the server refuses rolls back with the reason', async () => {
  serveTable();
  await show();
  api.send.mockRejectedValueOnce(new ApiError(423, { code: 'locked', reason: 'locked' }));
  await press('checkbox', 'Steak');
  expect(screen.getByText('Steak was not saved')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Steak' })).not.toBeChecked();
});

describe('a line of several units', () => {
  const serveDrinks = () =>
    serveTable({ items: [{ id: 'drinks', name: 'Margarita', quantity: 4, priceCents: 4800 }] });
  const counts = (table) => table.read().claims.map(({ portions }) => portions);

  test('a tap takes one, and the row then holds the stepper', async () => {
    const table = serveDrinks();
    await show();
    await press('checkbox', 'Margarita');
    expect(screen.getByText('$12.00 yours')).toBeOnTheScreen();
    await press('button', 'Count of Margarita: one more');
    expect(counts(table)).toEqual([2]);
    await press('button', 'All');
    expect(screen.getByRole('button', { name: 'All' })).toBeSelected();
    await press('button', 'We shared it');
    expect(counts(table)).toEqual([null]);
  });

  test('one more than there were is asked about first', async () => {
    const table = serveDrinks();
    await table.happen(claim('drinks', 'sam', { portions: 4 }));
    await show();
    await press('checkbox', 'Margarita');
    expect(screen.getByText('There were only 4, taken by Sam ×4.')).toBeOnTheScreen();
    expect(api.send).not.toHaveBeenCalled();
    await press('button', 'Take 1 anyway');
    expect(screen.getByText('5 of 4')).toBeOnTheScreen();
  });
});

test('a filter that matches nothing says so', async () => {
  const items = Array.from({ length: 9 }, (_, at) => ({
    id: `dish-${at}`,
    name: `Dish ${at}`,
    quantity: 1,
    priceCents: 100,
  }));
  serveTable({ items });
  await show();
  await press('radio', 'Mine');
  expect(screen.queryByRole('checkbox')).toBeNull();
  expect(screen.getByText(/^Nothing yet/)).toBeOnTheScreen();
});

test('a toast shows inside an open sheet, and outlasts it', async () => {
  serveTable();
  await show();
  await press('button', 'Bill options');
  act(() => showToast('Too slow'));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Too slow')).toBeOnTheScreen();
  expect(screen.getAllByText('Too slow', { includeHiddenElements: true })).toHaveLength(1);
  await press('button', 'Close');
  expect(screen.getByText('Too slow')).toBeOnTheScreen();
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
  expect(screen.getByText('$13.00 is still unclaimed')).toBeOnTheScreen();
  await press('button', 'Give it to the only claimer');
  expect(await screen.findByRole('button', { name: 'Sam, $39.00' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Salad' })).toBeDisabled();
  await press('button', 'Unlock');
  expect(screen.getByRole('checkbox', { name: 'Salad' })).toBeEnabled();
  expect(table.read().shares[1].totalCents).toBe(3900);
});

test('a paid mark remembers its amount', async () => {
  const table = serveTable();
  await table.happen(claim('salad', 'sam'));
  await show();
  await press('switch', 'Paid: Sam');
  await table.happen(claim('steak', 'sam'));
  expect(await screen.findByText('$26.00 still due')).toBeOnTheScreen();
});

test('a signed-in visitor joins, gets no host controls, and is told of removal', async () => {
  const table = serveTable({ viewerId: null });
  await table.happen(claim('salad', 'sam'));
  await show();
  await screen.findByText('Kim');
  expect(screen.queryByRole('button', { name: /Lock bill|Bill options|Add a person/ })).toBeNull();
  expect(screen.queryByRole('switch', { name: 'Paid: Sam' })).toBeNull();
  await table.happen({ type: 'removePerson', participantId: 'visitor' });
  expect(screen.getByText('The host removed you from this bill.')).toBeOnTheScreen();
  expect(api.join).toHaveBeenCalledTimes(1);
});

test('a bill that needs newer arithmetic shows the server’s amounts, and asks for an update', async () => {
  const table = serveTable();
  const { shares, ...bill } = table.read();
  api.getBill.mockResolvedValue({
    ...bill,
    rulesVersion: 99,
    shares: [shares[0], { ...shares[1], totalCents: 777 }],
  });
  await show();
  expect(screen.getByText(/^Update the app/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sam, $7.77')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('claims are disabled until the connection returns', async () => {
  serveTable();
  await show();
  act(() => useConnection.getState().setOffline(true));
  expect(screen.getByRole('checkbox', { name: 'Steak' })).toBeDisabled();
  act(() => useConnection.getState().setOffline(false));
  await waitFor(() => expect(screen.getByRole('checkbox', { name: 'Steak' })).toBeEnabled());
});
