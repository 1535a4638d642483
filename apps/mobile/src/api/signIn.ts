import {
  ApiError,
  type Credentials,
  type Session,
  type SignInRequest,
} from '@receipt-splitting/client';
import type { SignInOptions } from '@receipt-splitting/core';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import i18next from 'i18next';
import { servesDomain } from '@/signIn/authenticator';
import { SignInFailure, type Provider, type TokenProvider } from '@/signIn/failure';
import { signInWithPasskey, signUpWithPasskey } from '@/signIn/passkeys';
import { clientIdOf, providerCredentials } from '@/signIn/providers';
import { beginSession } from '@/store/session';
import { showToast } from '@/store/toast';
import { api, createId } from './client';

/** How often each of two devices looks whether the other has done its part. */
export const CODE_POLL_MS = 1500;

export type SignInAttempt =
  | { method: 'passkey' }
  | { method: 'local' | 'newPasskey'; name: string }
  | { method: TokenProvider; returned?: () => Credentials };

const optionsQuery = { queryKey: ['sign-in-options'], queryFn: () => api.signInOptions() };

export function useSignInOptions(): UseQueryResult<SignInOptions> {
  return useQuery(optionsQuery);
}

/** Whether this device can sign in that way to this server. */
export function isAvailable(provider: Provider, options: SignInOptions): boolean {
  if (provider !== 'passkey') return clientIdOf(provider, options) !== undefined;
  return options.passkey !== null && servesDomain(options.passkey.rpId);
}

async function sessionFor(attempt: SignInAttempt, options: SignInOptions): Promise<Session> {
  const { method } = attempt;
  if (method === 'local') {
    // With the stand-in, the typed name is also the account's subject.
    const { name } = attempt;
    return api.signIn({ provider: 'local', subject: name, displayName: name, orRenamed: true });
  }
  const provider = method === 'newPasskey' ? 'passkey' : method;
  if (!isAvailable(provider, options)) throw new SignInFailure('notConfigured', provider);
  if (method === 'passkey') return signInWithPasskey(options.passkey!.rpId);
  if (method === 'newPasskey') return signUpWithPasskey(options.passkey!.rpId, attempt.name);
  const returned = 'returned' in attempt && attempt.returned?.();
  return api.signIn(returned || (await providerCredentials(method, clientIdOf(method, options)!)));
}

export function useSignIn(): UseMutationResult<Session, Error, SignInAttempt> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (attempt: SignInAttempt) =>
      sessionFor(attempt, await queryClient.ensureQueryData(optionsQuery)),
    onSuccess: beginSession,
  });
}

export const isRefusal = (error: unknown): boolean =>
  error instanceof ApiError && [400, 401, 403].includes(error.status);

/** One for each run of the app, so that closing the sheet does not give up its place. */
let secret: string | undefined;

/** Asks with another device's code, and signs in as soon as that device has agreed. */
export function useSignInRequest(code: string | null): UseQueryResult<SignInRequest> {
  return useQuery({
    queryKey: ['sign-in-request', code],
    enabled: code !== null,
    gcTime: 0,
    refetchInterval: ({ state }) => !isRefusal(state.error) && CODE_POLL_MS,
    queryFn: () => ask(code!),
  });
}

async function ask(code: string): Promise<SignInRequest> {
  secret ??= createId();
  const request = await api.askToSignIn({ code, secret });
  if (!request.approved) return request;
  const session = await api.signIn({ provider: 'code', code, secret });
  beginSession(session);
  if (session.user.provider === 'passkey')
    showToast(i18next.t('code.addPasskeyHere', { ns: 'account' }));
  return request;
}
