import type { Credentials } from '@receipt-splitting/client';
import type { SignInOptions } from '@receipt-splitting/core';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { AuthRequest } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { api } from '@/api/client';
import { serverUrl } from '@/config/server';
import { appRedirectUri, returnedParams } from './browserFlow';
import { SignInFailure } from './failure';

/** Apple gives the name only at the first sign-in, and outside the token. */
interface Grant {
  idToken?: string | null;
  code?: string | null;
  name?: string | null;
}

async function nativeGrant(nonce: string): Promise<Grant> {
  const answer = await signInAsync({
    nonce,
    requestedScopes: [AppleAuthenticationScope.FULL_NAME],
  });
  return {
    idToken: answer.identityToken,
    code: answer.authorizationCode,
    name: answer.fullName?.givenName,
  };
}

/** Apple posts its answer to our server, which hands it on to the app's own address. */
async function browserGrant(nonce: string, clientId: string): Promise<Grant> {
  const request = new AuthRequest({
    clientId,
    redirectUri: `${serverUrl}/api/apple/callback`,
    responseType: 'code id_token',
    scopes: ['name'],
    usePKCE: false,
    extraParams: { nonce, response_mode: 'form_post' },
  });
  const url = await request.makeAuthUrlAsync({
    authorizationEndpoint: 'https://appleid.apple.com/auth/authorize',
  });
  const result = await openAuthSessionAsync(url, appRedirectUri());
  if (result.type !== 'success') throw new SignInFailure('cancelled', 'apple');
  const params = returnedParams(request.parseReturnUrl(result.url), 'apple');
  const user = JSON.parse(params.user ?? '{}') as { name?: { firstName?: string } };
  return { idToken: params.id_token, code: params.code, name: user.name?.firstName };
}

export async function appleCredentials({ apple }: SignInOptions): Promise<Credentials> {
  const native = Platform.OS === 'ios';
  if (!apple || (!native && !apple.servicesId)) throw new SignInFailure('notConfigured', 'apple');
  const { challenge: nonce } = await api.challenge();
  const { idToken, code, name } = await (native
    ? nativeGrant(nonce)
    : browserGrant(nonce, apple.servicesId!));
  if (!idToken || !code) throw new SignInFailure('failed', 'apple');
  return {
    provider: 'apple',
    idToken,
    nonce,
    authorizationCode: code,
    displayName: name ?? undefined,
  };
}
