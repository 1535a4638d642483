import type { Credentials } from '@receipt-splitting/client';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { AuthRequest } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { api } from '@/api/client';
import { APPLE_CALLBACK, APPLE_ENDPOINT, appleExtras } from './appleInBrowser';
import { appRedirectUri, returnedParams } from './browserFlow';
import { SignInFailure } from './failure';

interface Grant {
  idToken?: string | null;
  authorizationCode?: string | null;
  displayName?: string;
}

async function nativeGrant(nonce: string): Promise<Grant> {
  const answer = await signInAsync({
    nonce,
    requestedScopes: [AppleAuthenticationScope.FULL_NAME],
  });
  return {
    idToken: answer.identityToken,
    authorizationCode: answer.authorizationCode,
    displayName: answer.fullName?.givenName ?? undefined,
  };
}

async function browserGrant(nonce: string, clientId: string): Promise<Grant> {
  const request = new AuthRequest({
    clientId,
    redirectUri: APPLE_CALLBACK,
    responseType: 'code id_token',
    scopes: ['name'],
    usePKCE: false,
    extraParams: { nonce, response_mode: 'form_post' },
  });
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint: APPLE_ENDPOINT });
  const result = await openAuthSessionAsync(url, appRedirectUri());
  if (result.type !== 'success') throw new SignInFailure('cancelled', 'apple');
  const params = returnedParams(request.parseReturnUrl(result.url), 'apple');
  return { idToken: params.id_token, ...appleExtras(params) };
}

export async function appleCredentials(clientId: string): Promise<Credentials> {
  const { challenge: nonce } = await api.challenge();
  const { idToken, authorizationCode, displayName } = await (Platform.OS === 'ios'
    ? nativeGrant(nonce)
    : browserGrant(nonce, clientId));
  if (!idToken || !authorizationCode) throw new SignInFailure('failed', 'apple');
  return { provider: 'apple', idToken, nonce, authorizationCode, displayName };
}
