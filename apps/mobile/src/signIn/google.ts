import { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { Credentials } from '@receipt-splitting/client';
import type { SignInOptions } from '@receipt-splitting/core';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { SignInFailure } from './failure';

/** This library cannot set a nonce. The server still accepts each token only once. */
export async function googleCredentials({ google }: SignInOptions): Promise<Credentials> {
  const iosClientId: string | undefined = Constants.expoConfig?.extra?.googleIosClientId;
  if (!google || (Platform.OS === 'ios' && !iosClientId))
    throw new SignInFailure('notConfigured', 'google');

  GoogleSignin.configure({ webClientId: google.clientId, iosClientId });
  await GoogleSignin.hasPlayServices();
  // Otherwise Google skips the account chooser and returns the token that was already used.
  await GoogleSignin.signOut();
  const { data } = await GoogleSignin.signIn();
  if (!data) throw new SignInFailure('cancelled', 'google');
  if (!data.idToken) throw new SignInFailure('failed', 'google');
  return { provider: 'google', idToken: data.idToken };
}
