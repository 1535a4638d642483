import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { revokeRetiredTokens } from '@/api/signOut';
import { useConnection } from '@/store/connection';
import { restoreRetiredTokens } from '@/store/retiredTokens';
import { useSession } from '@/store/session';
import { readVault, writeVault } from '@/store/tokenVault';
import { unsavedPrefix } from '@/store/unsavedEdits';
import {
  answerRequests as answerAll,
  press,
  renderWithProviders,
  testUser,
} from '../../../test/render';
import { SettingsScreen } from './SettingsScreen';

const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const button = (name) => screen.getByRole('button', { name });

const answerRequests = (handler) =>
  answerAll((request) =>
    request.path === '/api/sign-in-options'
      ? [200, { passkey: { rpId: 'localhost' } }]
      : handler(request),
  );
const writes = () =>
  fetch.mock.calls.map(([, init]) => init).filter(({ method }) => method !== 'GET');

async function show(options) {
  const { queryClient } = renderWithProviders(<SettingsScreen />, options);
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
  for (const name of ['Save changes', 'Add a passkey', 'Sign in another device', 'Delete account'])
    expect(button(name)).toBeDisabled();
  expect(button('Sign out')).toBeEnabled();
});

test('an empty name is not sent', async () => {
  answerRequests(() => [200, testUser]);
  await show();
  await type('Your name', ' ');
  await press('button', 'Save changes');
  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(writes()).toEqual([]);
});

test('saves the handle, and sends nothing that was not edited', async () => {
  answerRequests(({ body }) => [200, { ...testUser, defaultPayHandle: body ? '@alex' : null }]);
  await show();
  await type('Default payment handle', '@alex');
  await press('button', 'Save changes');
  await screen.findByText('Changes saved');
  await waitFor(() => expect(useSession.getState().user.defaultPayHandle).toBe('@alex'));
  expect(writes().map(({ body }) => body)).toEqual(['{"defaultPayHandle":"@alex"}']);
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

test('"No connection" goes when the connection is back', async () => {
  answerRequests(({ method }) =>
    method === 'GET' ? [200, testUser] : Promise.reject(new Error()),
  );
  await show();
  await type('Your name', 'Alexandra');
  await press('button', 'Save changes');
  await screen.findByText(/No connection/);
  act(() => useConnection.getState().setOffline(false));
  expect(screen.queryByText(/No connection/)).toBeNull();
});

test('signing out asks nothing, empties the keychain and ends the session', async () => {
  await writeVault('session', 'test-token');
  answerRequests(({ method }) => (method === 'GET' ? [200, testUser] : [204]));
  await show();
  await press('button', 'Sign out');
  await waitFor(() => expect(NativeModules.RNKeychainManager.entries.size).toBe(0));
  expect(writes()).toMatchObject([{ headers: { Authorization: 'Bearer test-token' } }]);
  expect(useSession.getState()).toEqual({ user: null, token: null, ending: 'signedOut' });
});

test('signing out offline warns, and the token is revoked after a restart', async () => {
  await show();
  await press('button', 'Sign out');
  expect(screen.getByText(/can’t sign back in yet/)).toBeOnTheScreen();
  await press('button', 'Sign out anyway');
  expect(useSession.getState().token).toBeNull();
  expect(await readVault('retired')).toBe('test-token');

  answerRequests(() => [204]);
  await restoreRetiredTokens().then(revokeRetiredTokens);
  expect(writes()).toMatchObject([{ headers: { Authorization: 'Bearer test-token' } }]);
  expect(await readVault('retired')).toBeNull();
});

test('signing out warns of this account’s half-typed bills, and erases no other’s', async () => {
  const [own, others] = [testUser.id, 'user-2'].map((id) => `${unsavedPrefix(id)}bill`);
  await AsyncStorage.multiSet([
    [own, '{}'],
    [others, '{}'],
  ]);
  answerRequests(({ method }) => (method === 'GET' ? [200, testUser] : [204]));
  await show();
  await press('button', 'Sign out');
  expect(screen.getByText(/aren’t saved/)).toBeOnTheScreen();
  expect(await AsyncStorage.getItem(own)).toBe('{}');
  await press('button', 'Sign out anyway');
  expect(await AsyncStorage.getAllKeys()).toEqual([others]);
});

test.each([
  ['UserCancelled', 'Passkey sign-in was cancelled.'],
  ['CredentialAlreadyExists', 'This device already has a passkey for your account.'],
])('a passkey that ends in %s says so', async (code, message) => {
  const options = { challenge: 'abc', user: { id: 'dXNlcg' } };
  answerRequests(({ method }) => [200, method === 'GET' ? testUser : options]);
  NativeModules.Passkey.create.mockRejectedValueOnce({ code });
  await show();
  await press('button', 'Add a passkey');
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test.each([
  ['passkey', 1, true],
  ['passkey', 2, false],
  ['google', 1, false],
])('a %s account with %i passkeys is warned of losing it: %s', async (provider, count, warned) => {
  const user = { ...testUser, provider };
  answerRequests(({ path }) => [200, path === '/api/passkeys' ? { count } : user]);
  await show({ user });
  expect(screen.queryByText(/your only way in/) !== null).toBe(warned);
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
