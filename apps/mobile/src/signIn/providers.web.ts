import type { Credentials } from '@receipt-splitting/client';
import type { SignInOptions } from '@receipt-splitting/core';
import { SignInFailure, type Provider } from './failure';

/** The web build loads nothing from another host, so these providers are the phone app's alone. */
export function providerCredentials(
  provider: Exclude<Provider, 'passkey'>,
  options: SignInOptions,
): Promise<Credentials> {
  return Promise.reject(
    new SignInFailure(options[provider] ? 'phoneOnly' : 'notConfigured', provider),
  );
}
