// The browser leaves for the provider and comes back to /sign-in with a token in the fragment,
// so the page loads no script of theirs.
import type { Credentials } from '@receipt-splitting/client';
import type { SignInOptions } from '@receipt-splitting/core';
import { api, createId } from '@/api/client';
import { APPLE_CALLBACK, APPLE_ENDPOINT, appleExtras } from './appleInBrowser';
import type { Arrival } from './arrival';
import { failureOfAnswer, SignInFailure, type TokenProvider } from './failure';

const RETURN_PATH = '/sign-in';
// Not in sessionStorage: an installed app may get its answer in another window.
const DEPARTURE_KEY = 'receipt-splitting.departure';

interface Departure {
  provider: TokenProvider;
  state: string;
  nonce: string;
  /** The link that the visitor had opened. */
  path: string;
}

const OPENID = {
  response_type: 'id_token',
  response_mode: 'fragment',
  scope: 'openid profile',
  prompt: 'select_account',
  redirect_uri: location.origin + RETURN_PATH,
};

const REQUESTS = {
  google: ['https://accounts.google.com/o/oauth2/v2/auth', OPENID],
  microsoft: ['https://login.microsoftonline.com/common/oauth2/v2.0/authorize', OPENID],
  apple: [
    APPLE_ENDPOINT,
    {
      response_type: 'code id_token',
      response_mode: 'form_post',
      scope: 'name',
      redirect_uri: APPLE_CALLBACK,
    },
  ],
} as const;

export function clientIdOf(provider: TokenProvider, options: SignInOptions): string | undefined {
  return (
    (provider === 'apple' ? options.apple?.servicesId : options[provider]?.clientId) ?? undefined
  );
}

/** Settles only if Back brings this very page back. */
export async function providerCredentials(
  provider: TokenProvider,
  clientId: string,
): Promise<Credentials> {
  const { challenge: nonce } = await api.challenge();
  // The prefix tells our server where to hand Apple's answer.
  const state = `web.${createId()}`;
  const departure: Departure = { provider, state, nonce, path: location.pathname };
  localStorage.setItem(DEPARTURE_KEY, JSON.stringify(departure));
  const [endpoint, fields] = REQUESTS[provider];
  const query = new URLSearchParams({ ...fields, client_id: clientId, state, nonce });
  // Apple reads a plus as itself.
  location.assign(`${endpoint}?${String(query).replaceAll('+', '%20')}`);
  await new Promise((back) => addEventListener('pageshow', back, { once: true }));
  throw new SignInFailure('cancelled', provider);
}

/** Reads what the address brought, once, and takes it out of the address bar and the history. */
export function takeArrival(): Arrival | null {
  if (location.pathname !== RETURN_PATH) return null;
  const answer = Object.fromEntries(new URLSearchParams(location.hash.slice(1)));
  history.replaceState(null, '', '/');
  if (answer.device) return { code: answer.device };

  const departure: Departure | null = JSON.parse(localStorage.getItem(DEPARTURE_KEY) ?? 'null');
  if (!departure) return null;
  localStorage.removeItem(DEPARTURE_KEY);
  const { provider, state, nonce, path } = departure;
  history.replaceState(null, '', location.origin + path);
  return {
    provider,
    credentials() {
      // An answer that this browser did not ask for would sign it in to someone else's account.
      if (answer.state !== state || !answer.id_token) throw failureOfAnswer(provider, answer.error);
      const extras = provider === 'apple' && appleExtras(answer);
      return { provider, idToken: answer.id_token, nonce, ...extras };
    },
  };
}
