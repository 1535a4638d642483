import { ApiError, type Credentials } from '@receipt-splitting/client';
import type { SignInOptions } from '@receipt-splitting/core';
import { appleCredentials } from './apple';
import { SignInFailure, type Provider } from './failure';
import { googleCredentials } from './google';
import { microsoftCredentials } from './microsoft';

const FLOWS = {
  google: googleCredentials,
  apple: appleCredentials,
  microsoft: microsoftCredentials,
};

export async function providerCredentials(
  provider: Exclude<Provider, 'passkey'>,
  options: SignInOptions,
): Promise<Credentials> {
  try {
    return await FLOWS[provider](options);
  } catch (error) {
    if (error instanceof SignInFailure || error instanceof ApiError) throw error;
    const cancelled = (error as { code?: string }).code === 'ERR_REQUEST_CANCELED';
    throw new SignInFailure(cancelled ? 'cancelled' : 'failed', provider);
  }
}
