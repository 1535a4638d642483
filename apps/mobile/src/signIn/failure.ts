import { ApiError } from '@receipt-splitting/client';
import type { Reason } from '@receipt-splitting/words';

export type TokenProvider = 'google' | 'apple' | 'microsoft';
export type Provider = TokenProvider | 'passkey';

export type FailureKind =
  'cancelled' | 'failed' | 'notConfigured' | 'noPasskey' | 'passkeyHeld' | 'passkeysUnsupported';

/** A sign-in that ended before the server was asked. */
export class SignInFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    readonly provider: Provider,
  ) {
    super(`${provider}: ${kind}`);
  }
}

const PASSING: (Reason | undefined)[] = ['signInFailed', 'passkeyRefused'];

/** Whether doing the same again can end differently. */
export function isWorthRetrying(error: Error): boolean {
  if (error instanceof SignInFailure) return ['cancelled', 'failed'].includes(error.kind);
  if (!(error instanceof ApiError) || PASSING.includes(error.reason)) return true;
  return ![400, 401, 403].includes(error.status) && error.reason !== 'tooManyAccounts';
}

/** What a provider means by the `error` that it sends back through a browser. */
export function failureOfAnswer(provider: Provider, error = ''): SignInFailure {
  if (/access_denied|user_cancelled/.test(error)) return new SignInFailure('cancelled', provider);
  const wronglyRegistered = /^(invalid|unauthorized|unsupported)_/.test(error);
  return new SignInFailure(wronglyRegistered ? 'notConfigured' : 'failed', provider);
}
