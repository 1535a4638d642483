import { makeRedirectUri, type AuthSessionResult } from 'expo-auth-session';
import { failureOfAnswer, SignInFailure, type Provider } from './failure';

export const appRedirectUri = (): string =>
  makeRedirectUri({ native: 'receipt-splitting://sign-in' });

/** What the provider sent back, once the library has matched its `state`. */
export function returnedParams(
  result: AuthSessionResult,
  provider: Provider,
): Record<string, string> {
  if (result.type === 'success') return result.params;
  if (result.type === 'error') throw failureOfAnswer(provider, result.params.error);
  throw new SignInFailure(result.type === 'locked' ? 'failed' : 'cancelled', provider);
}
