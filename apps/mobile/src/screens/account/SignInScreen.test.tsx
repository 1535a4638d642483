import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { restoreSession, useSession } from '@/store/session';
import { readVault } from '@/store/tokenVault';
import { answerRequests, renderWithProviders, testUser } from '../../../test/render';
import { SignInScreen } from './SignInScreen';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

const { create, get } = NativeModules.Passkey;

const OPTIONS = {
  signUp: true,
  local: true,
  passkey: { rpId: 'localhost' },
  google: null,
  apple: null,
  microsoft: { clientId: 'web' },
};

async function openSignIn(answerSession, options = {}) {
  answerRequests((request) => {
    if (request.path === '/api/sign-in-options') return [200, { ...OPTIONS, ...options }];
    return request.path === '/api/challenges'
      ? [200, { challenge: 'abc' }]
      : answerSession(request);
  });
  const view = renderWithProviders(<SignInScreen />, { user: null });
  await screen.findByLabelText('Your name');
  return view;
}

test('what works comes first, and what is not set up is disabled', async () => {
  await openSignIn();
  const buttons = screen.getAllByRole('button', { name: /^Sign in with/ });
  expect(
    buttons.map(({ props }) => [props.accessibilityLabel, props.accessibilityState.disabled]),
  ).toEqual([
    ['Sign in with Microsoft', false],
    ['Sign in with a passkey', false],
    ['Sign in with Google', true],
    ['Sign in with Apple', true],
  ]);
  expect(screen.getByText('Not set up here')).toBeOnTheScreen();
});

test('with sign-up closed, no new passkey is offered', async () => {
  await openSignIn(undefined, { signUp: false });
  expect(screen.queryByRole('button', { name: /New here/ })).toBeNull();
  expect(screen.getByText('This server isn’t taking new accounts.')).toBeOnTheScreen();
});

test.each([
  ['no passkey', () => Promise.reject({ code: 'NoCredentials' }), /has no passkey for this app/],
  ['a deleted account’s passkey', async () => '{"id":"key"}', /belongs to no account/],
])('a device with %s is told so, and not to try again', async (_, answer, message) => {
  get.mockImplementationOnce(answer);
  await openSignIn(() => [401, { code: 'sign_in_failed', reason: 'passkeyUnknown', message: '' }]);
  press('Sign in with a passkey');
  await screen.findByText(message);
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('a sign-up that never reached the server is sent again, with the same passkey', async () => {
  create.mockResolvedValueOnce('{"id":"key"}');
  const answers = [
    () => Promise.reject(new Error()),
    () => [200, { token: 'new', user: testUser }],
  ];
  await openSignIn(({ path }) =>
    path === '/api/passkeys'
      ? answers.shift()()
      : [200, { challenge: 'abc', user: { id: 'dXNlcg' } }],
  );
  press('New here? Create a passkey');
  type('Name on your bills', 'Noor');
  press('Create passkey');
  await screen.findByText(/No connection/);
  press('Create passkey');
  await waitFor(() => expect(useSession.getState().token).toBe('new'));
  expect(create).toHaveBeenCalledTimes(1);
});

test('a cancelled passkey is shown inline, and a retry signs in', async () => {
  get.mockRejectedValueOnce({ code: 'UserCancelled' }).mockResolvedValueOnce('{"id":"key"}');
  await openSignIn(({ body }) => [
    200,
    { token: `${body.challenge} ${body.credential.id}`, user: testUser },
  ]);
  press('Sign in with a passkey');
  await screen.findByText('Passkey sign-in was cancelled.');
  press('Try again');
  await waitFor(() => expect(useSession.getState().token).toBe('abc key'));
});

test('keeps the token in the keychain alone, and restores it at the next start', async () => {
  const { unmount } = await openSignIn(({ body }) => [
    200,
    { token: 'secret', user: { ...testUser, id: body.subject } },
  ]);
  type('Your name', ' Alex ');
  press('Continue');
  await waitFor(async () => expect(await readVault('session')).toBe('secret'));
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain('secret');

  unmount();
  useSession.setState({ user: null, token: null });
  await restoreSession();
  expect(useSession.getState()).toMatchObject({ token: 'secret', user: { id: 'Alex' } });
});

test('asks for a name before it calls the server', async () => {
  const answer = jest.fn();
  await openSignIn(answer);
  press('Continue');
  await screen.findByRole('alert');
  expect(answer).not.toHaveBeenCalled();
});

test('shows a refusal, and keeps the name', async () => {
  await openSignIn(() => [403, { code: 'forbidden', message: 'Set LOCAL_SIGN_IN' }]);
  type('Your name', 'Alex');
  press('Continue');
  await screen.findByText('Set LOCAL_SIGN_IN');
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Alex');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});
