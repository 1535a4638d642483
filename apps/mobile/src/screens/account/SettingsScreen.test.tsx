import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { create } from 'react-native-passkeys';
import { useSession } from '@/store/session';
import { readToken, writeToken } from '@/store/tokenVault';
import { unsavedPrefix } from '@/store/unsavedEdits';
import { answerRequests, press, renderWithProviders, testUser } from '../../../test/render';
import { SettingsScreen } from './SettingsScreen';

const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const button = (name) => screen.getByRole('button', { name });

async function show() {
  const { queryClient } = renderWithProviders(<SettingsScreen />);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

test('shows the remembered account while it loads, then the server’s', async () => {
  let answer;
  answerRequests(() => new Promise((resolve) => (answer = resolve)));
  renderWithProviders(<SettingsScreen />);
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Alex');
  await act(async () => answer([200, { ...testUser, displayName: 'Alexa' }]));
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Alexa');
});

test('offline, only signing out is on offer', async () => {
  await show();
  await type('Your name', 'Alexandra');
  expect(screen.getByText('You’re offline. Reconnecting…')).toBeOnTheScreen();
  for (const name of ['Save changes', 'Add a passkey', 'Delete account'])
    expect(button(name)).toBeDisabled();
  expect(button('Sign out')).toBeEnabled();
});

test('an empty name is not sent', async () => {
  answerRequests(() => [200, testUser]);
  await show();
  await type('Your name', ' ');
  await press('button', 'Save changes');
  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('saves the default payment handle', async () => {
  answerRequests(({ body }) => [200, { ...testUser, ...body }]);
  await show();
  await type('Default payment handle', ' @alex ');
  await press('button', 'Save changes');
  await screen.findByText('Changes saved');
  await waitFor(() => expect(useSession.getState().user.defaultPayHandle).toBe('@alex'));
  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

test('a failed save is shown and keeps what was typed', async () => {
  answerRequests(({ method }) =>
    method === 'GET' ? [200, testUser] : [429, { code: 'limited', message: 'Wait a minute' }],
  );
  await show();
  await type('Your name', 'Alexandra');
  await press('button', 'Save changes');
  await screen.findByText('Wait a minute');
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Alexandra');
});

test('signing out empties the keychain', async () => {
  await writeToken('secret');
  answerRequests(() => [200, testUser]);
  await show();
  await press('button', 'Sign out');
  await waitFor(async () => expect(await readToken()).toBeNull());
  expect(useSession.getState()).toEqual({ user: null, token: null, expired: false });
});

test('signing out erases this account’s half-typed bills, and no other’s', async () => {
  const [own, others] = [testUser.id, 'user-2'].map((id) => `${unsavedPrefix(id)}bill`);
  await AsyncStorage.multiSet([
    [own, '{}'],
    [others, '{}'],
  ]);
  await show();
  await press('button', 'Sign out');
  expect(await AsyncStorage.getAllKeys()).toEqual([others]);
});

test('a passkey that is cancelled says so', async () => {
  answerRequests(({ method }) => [200, method === 'GET' ? testUser : { challenge: 'abc' }]);
  create.mockRejectedValueOnce(new Error('UserCancelled'));
  await show();
  await press('button', 'Add a passkey');
  expect(await screen.findByText('Passkey sign-in was cancelled.')).toBeOnTheScreen();
});

test('deleting needs the word, and a failure keeps the account', async () => {
  const deletions = [[500, { code: 'internal', message: 'It broke' }], [204]];
  answerRequests(({ method }) => (method === 'DELETE' ? deletions.shift() : [200, testUser]));
  await show();
  await press('button', 'Delete account');
  expect(button('Delete my account')).toBeDisabled();
  await type('Type DELETE to confirm', 'DELETE');
  await press('button', 'Delete my account');
  await screen.findByText('It broke');
  expect(useSession.getState().user).toEqual(testUser);
  await press('button', 'Delete my account');
  await waitFor(() => expect(useSession.getState().user).toBeNull());
});
