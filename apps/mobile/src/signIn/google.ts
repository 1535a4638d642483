import { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { Credentials } from '@receipt-splitting/client';
import { getAndroidId } from 'expo-application';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';
import { Platform } from 'react-native';
import { SignInFailure } from './failure';

export const iosClientId = (): string | undefined => Constants.expoConfig?.extra?.googleIosClientId;

/**
 * Android hands out the same token for an hour, even to a reinstalled app, and the server takes it
 * again only with the same key. The key differs for each token, so it does not identify the phone.
 */
function deviceKeyFor(idToken: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, getAndroidId() + idToken, {
    encoding: CryptoEncoding.HEX,
  });
}

/** This library cannot set a nonce. */
export async function googleCredentials(webClientId: string): Promise<Credentials> {
  GoogleSignin.configure({ webClientId, iosClientId: iosClientId() });
  await GoogleSignin.hasPlayServices();
  // Otherwise Google skips the account chooser.
  await GoogleSignin.signOut();
  const { data } = await GoogleSignin.signIn();
  if (!data) throw new SignInFailure('cancelled', 'google');
  const { idToken } = data;
  if (!idToken) throw new SignInFailure('failed', 'google');
  const deviceKey = Platform.OS === 'android' ? await deviceKeyFor(idToken) : undefined;
  return { provider: 'google', idToken, deviceKey };
}
