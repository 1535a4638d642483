import { makeRedirectUri, type AuthSessionResult } from 'expo-auth-session';
import { SignInFailure, type Provider } from './failure';

export const appRedirectUri = (): string =>
  makeRedirectUri({ native: 'receipt-splitting://sign-in' });

/** What the provider sent back, once the library has matched its `state`. */
export function returnedParams(
  result: AuthSessionResult,
  provider: Provider,
): Record<string, string> {
  if (result.type === 'success') return result.params;
  const refused =
    result.type === 'error' && !/access_denied|user_cancelled/.test(result.params.error ?? '');
  throw new SignInFailure(refused || result.type === 'locked' ? 'failed' : 'cancelled', provider);
}
