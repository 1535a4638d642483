import { ApiError, type Credentials } from '@receipt-splitting/client';
import type { SignInOptions } from '@receipt-splitting/core';
import { applicationId } from 'expo-application';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { appleCredentials } from './apple';
import type { Arrival } from './arrival';
import { SignInFailure, type TokenProvider } from './failure';
import { googleCredentials, iosClientId } from './google';
import { microsoftCredentials } from './microsoft';

const FLOWS = {
  google: googleCredentials,
  apple: appleCredentials,
  microsoft: microsoftCredentials,
};

/** The id under which this device asks the provider. Without one, it cannot. */
export function clientIdOf(provider: TokenProvider, options: SignInOptions): string | undefined {
  const ios = Platform.OS === 'ios';
  if (provider === 'google' && ios && !iosClientId()) return undefined;
  if (provider !== 'apple') return options[provider]?.clientId;
  if (ios && Constants.expoConfig?.ios?.usesAppleSignIn === false) return undefined;
  return (ios ? options.apple && applicationId : options.apple?.servicesId) ?? undefined;
}

export async function providerCredentials(
  provider: TokenProvider,
  clientId: string,
): Promise<Credentials> {
  try {
    return await FLOWS[provider](clientId);
  } catch (error) {
    if (error instanceof SignInFailure || error instanceof ApiError) throw error;
    const cancelled = (error as { code?: string }).code === 'ERR_REQUEST_CANCELED';
    throw new SignInFailure(cancelled ? 'cancelled' : 'failed', provider);
  }
}

/** On a phone, each answer comes back to the call that asked for it. */
export const takeArrival = (): Arrival | null => null;
