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
  expect(screen.getByText('$10.00 unclaimed')).toBeOnTheScreen();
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

describe('a line of several units', () => {
  const QUESTION = 'How many did you have?';
  const serveDrinks = (quantity, viewerId = 'alex') =>
    serveTable({
      items: [{ id: 'drinks', name: 'Margarita', quantity, priceCents: quantity * 1200 }],
      viewerId,
    });

  test('takes a count in one tap, and leaves the rest unclaimed', async () => {
    serveDrinks(4);
    await show();
    expect(screen.queryByLabelText(QUESTION)).toBeNull();
    await press('checkbox', 'Margarita');
    expect(within(screen.getByLabelText(QUESTION)).getAllByRole('button')).toHaveLength(4);
    expect(screen.getByRole('button', { name: '4' })).toBeSelected();
    await press('button', '1');
    expect(screen.getByRole('button', { name: '1' })).toBeSelected();
    expect(screen.getByText('1 of 4 taken')).toBeOnTheScreen();
    expect(screen.getByText('$36.00 unclaimed')).toBeOnTheScreen();
    await press('checkbox', 'Margarita');
    expect(screen.queryByLabelText(QUESTION)).toBeNull();
  });

  test('has a stepper beyond six', async () => {
    serveDrinks(7);
    await show();
    await press('checkbox', 'Margarita');
    await press('button', 'Decrease count of Margarita');
    expect(screen.getByText('6 of 7 taken')).toBeOnTheScreen();
  });

  test('does not unfold when the host claims it, and is counted from its options', async () => {
    const table = serveDrinks(4, 'sam');
    await show();
    await table.happen(claim('drinks', 'sam'));
    expect(screen.getByRole('checkbox', { name: 'Margarita' })).toBeChecked();
    expect(screen.queryByLabelText(QUESTION)).toBeNull();
    await press('button', 'Who had Margarita?');
    await press('button', `Decrease ${QUESTION}`);
    await press('button', 'Save');
    expect(screen.getByText('3 of 4 taken')).toBeOnTheScreen();
  });

  test('does not fold when the host drops the claim, and a count claims it again', async () => {
    const table = serveDrinks(4, 'sam');
    await show();
    await press('checkbox', 'Margarita');
    await table.happen({ type: 'unclaim', itemId: 'drinks', participantId: 'sam' });
    expect(screen.queryByRole('button', { selected: true })).toBeNull();
    await press('button', '2');
    expect(table.read().shares.map((share) => share.itemsCents)).toEqual([0, 2400]);
  });

  test('folds again when the claim is refused', async () => {
    serveDrinks(4);
    await show();
    api.send.mockRejectedValueOnce(new ApiError(423, { code: 'locked', message: 'Locked' }));
    await press('checkbox', 'Margarita');
    expect(screen.queryByLabelText(QUESTION)).toBeNull();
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
  expect(screen.getByText('$10.00 is still unclaimed')).toBeOnTheScreen();
  await press('button', 'Give it to the only claimer');
  expect(await screen.findByRole('button', { name: 'Sam, $39.00' })).toBeOnTheScreen();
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
  expect(await screen.findByText('$26.00 still due')).toBeOnTheScreen();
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
