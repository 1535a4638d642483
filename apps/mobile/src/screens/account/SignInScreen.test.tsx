import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { get } from 'react-native-passkeys';
import { restoreSession, useSession } from '@/store/session';
import { readToken } from '@/store/tokenVault';
import { answerRequests, renderWithProviders, testUser } from '../../../test/render';
import { SignInScreen } from './SignInScreen';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

const OPTIONS = {
  local: true,
  passkey: { rpId: 'localhost' },
  google: { clientId: 'web' },
  apple: null,
  microsoft: null,
};

async function openSignIn(answerSession) {
  answerRequests((request) => {
    if (request.path === '/api/sign-in-options') return [200, OPTIONS];
    return request.path === '/api/challenges'
      ? [200, { challenge: 'abc' }]
      : answerSession(request);
  });
  const view = renderWithProviders(<SignInScreen />, { user: null });
  await screen.findByLabelText('Your name');
  return view;
}

test('a provider that is not set up says so', async () => {
  await openSignIn();
  press('Sign in with Microsoft');
  expect(await screen.findByText('Microsoft sign-in isn’t set up on this server.')).toBeTruthy();
});

test('a cancelled passkey is shown inline, and a retry signs in', async () => {
  get.mockRejectedValueOnce(new Error('UserCancelled')).mockResolvedValueOnce({ id: 'key' });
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
  await waitFor(async () => expect(await readToken()).toBe('secret'));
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

test('shows a refusal, keeps the name and offers a retry', async () => {
  await openSignIn(() => [403, { code: 'forbidden', message: 'Set LOCAL_SIGN_IN' }]);
  type('Your name', 'Alex');
  press('Continue');
  await screen.findByText('Set LOCAL_SIGN_IN');
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Alex');
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});
