import { createHash } from 'node:crypto';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { screen, waitFor } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { getAndroidId } from 'expo-application';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { useSession } from '@/store/session';
import { answerRequests, press, renderWithProviders, testUser } from '../../test/render';
import {
  appleSignedIn,
  browserClosed,
  browserReturns,
  googleCancelled,
  googleSignedIn,
} from '../../test/signInAnswers';

// expo-auth-session is the real one, so its state check and PKCE run. Only the browser stands in.
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { FULL_NAME: 0 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ExecutionEnvironment: { Bare: 'bare', Standalone: 'standalone' },
  default: { executionEnvironment: 'bare', expoConfig: { extra: { googleIosClientId: 'ios-id' } } },
}));

const OPTIONS = {
  local: false,
  passkey: null,
  google: { clientId: 'google-id' },
  apple: { servicesId: 'apple-id' },
  microsoft: { clientId: 'microsoft-id' },
};
const coded = (code) => Object.assign(new Error(code), { code });
const opened = () =>
  Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);

let sent;
let exchange;

async function signInWith(
  provider,
  {
    token = [200, { id_token: 'ms-token', access_token: 'unused' }],
    session = [200, { token: 'session', user: testUser }],
  } = {},
) {
  sent = [];
  answerRequests(({ path, body }) => {
    if (path === '/api/sign-in-options') return [200, OPTIONS];
    if (path === '/api/challenges') return [200, { challenge: 'nonce' }];
    if (path.endsWith('/v2.0/token')) {
      exchange = Object.fromEntries(new URLSearchParams(body));
      return token;
    }
    sent.push(body);
    return session;
  });
  renderWithProviders(<SignInScreen />, { user: null });
  await screen.findByText(`Sign in with ${provider}`);
  await press('button', `Sign in with ${provider}`);
}

async function expectSignedIn(credentials) {
  await waitFor(() => expect(useSession.getState().token).toBe('session'));
  expect(sent).toEqual([credentials]);
}

async function expectEnded(provider, how) {
  expect(await screen.findByText(`${provider} sign-in ${how}.`)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  expect(sent).toEqual([]);
}

describe('Google', () => {
  test('sends its token', async () => {
    GoogleSignin.signIn.mockResolvedValueOnce(googleSignedIn('google-token'));
    await signInWith('Google');
    // Android repeats its token, so it sends a key that only this phone can repeat with it.
    const key = createHash('sha256').update(`${getAndroidId()}google-token`).digest('hex');
    const deviceKey = Platform.OS === 'android' ? key : undefined;
    await expectSignedIn({ provider: 'google', idToken: 'google-token', deviceKey });
    expect(GoogleSignin.configure).toHaveBeenCalledWith({
      webClientId: 'google-id',
      iosClientId: 'ios-id',
    });
  });

  test.each([
    ['a closed chooser', 'was cancelled', async () => googleCancelled],
    ['an answer without a token', 'didn’t work', async () => googleSignedIn(null)],
    ['an error', 'didn’t work', () => Promise.reject(coded('IN_PROGRESS'))],
  ])('%s %s', async (_, how, answer) => {
    GoogleSignin.signIn.mockImplementationOnce(answer);
    await signInWith('Google');
    await expectEnded('Google', how);
  });

  test('a token that our server refuses shows its reason', async () => {
    GoogleSignin.signIn.mockResolvedValueOnce(googleSignedIn('old'));
    await signInWith('Google', {
      session: [401, { code: 'unauthorized', message: 'Token expired' }],
    });
    expect(await screen.findByText('Token expired')).toBeOnTheScreen();
    expect(useSession.getState().token).toBeNull();
  });
});

describe('Apple', () => {
  const native = Platform.OS === 'ios';
  const kit = native ? signInAsync : openAuthSessionAsync;

  test('sends its token, code and name, with the nonce that it was given', async () => {
    kit.mockImplementationOnce(
      native
        ? async () => appleSignedIn('apple-token')
        : browserReturns({
            id_token: 'apple-token',
            code: 'apple-code',
            user: '{"name":{"firstName":"Alex"}}',
          }),
    );
    await signInWith('Apple');
    await expectSignedIn({
      provider: 'apple',
      idToken: 'apple-token',
      authorizationCode: 'apple-code',
      nonce: 'nonce',
      displayName: 'Alex',
    });
    expect(native ? signInAsync.mock.lastCall[0] : opened()).toMatchObject({ nonce: 'nonce' });
  });

  test.each(
    native
      ? [
          ['a closed sheet', 'was cancelled', () => Promise.reject(coded('ERR_REQUEST_CANCELED'))],
          ['an error', 'didn’t work', () => Promise.reject(coded('ERR_REQUEST_FAILED'))],
          ['an answer without a token', 'didn’t work', async () => appleSignedIn(null)],
        ]
      : [
          ['a closed browser', 'was cancelled', async () => browserClosed],
          [
            'a declined request',
            'was cancelled',
            browserReturns({ error: 'user_cancelled_authorize' }),
          ],
          [
            'another request’s answer',
            'didn’t work',
            browserReturns({ id_token: 'x', code: 'y', state: 'other' }),
          ],
        ],
  )('%s %s', async (_, how, answer) => {
    kit.mockImplementationOnce(answer);
    await signInWith('Apple');
    await expectEnded('Apple', how);
  });
});

describe('Microsoft', () => {
  test('trades its code for a token, with the verifier of its challenge', async () => {
    openAuthSessionAsync.mockImplementationOnce(browserReturns({ code: 'ms-code' }));
    await signInWith('Microsoft');
    await expectSignedIn({ provider: 'microsoft', idToken: 'ms-token', nonce: 'nonce' });
    expect(exchange).toMatchObject({ code: 'ms-code', client_id: 'microsoft-id' });
    expect(opened()).toMatchObject({
      nonce: 'nonce',
      redirect_uri: 'receipt-splitting://sign-in',
      code_challenge: createHash('sha256').update(exchange.code_verifier).digest('base64url'),
    });
  });

  test.each([
    ['a closed browser', 'was cancelled', async () => browserClosed],
    ['a declined request', 'was cancelled', browserReturns({ error: 'access_denied' })],
    ['an error', 'didn’t work', browserReturns({ error: 'server_error' })],
    ['another request’s answer', 'didn’t work', browserReturns({ code: 'y', state: 'other' })],
  ])('%s %s', async (_, how, answer) => {
    openAuthSessionAsync.mockImplementationOnce(answer);
    await signInWith('Microsoft');
    await expectEnded('Microsoft', how);
  });

  test('an app that is registered wrongly is not offered again', async () => {
    openAuthSessionAsync.mockImplementationOnce(browserReturns({ error: 'unauthorized_client' }));
    await signInWith('Microsoft');
    await screen.findByText('Microsoft sign-in isn’t set up on this server.');
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  test('a code that is refused ends the attempt', async () => {
    openAuthSessionAsync.mockImplementationOnce(browserReturns({ code: 'used' }));
    await signInWith('Microsoft', { token: [400, { error: 'invalid_grant' }] });
    await expectEnded('Microsoft', 'didn’t work');
  });
});
