// What the sign-in libraries resolve with. The compiler checks this file against their types.
import type { SignInResponse } from '@react-native-google-signin/google-signin';
import type { AppleAuthenticationCredential } from 'expo-apple-authentication';
import type { WebBrowserAuthSessionResult, WebBrowserResultType } from 'expo-web-browser';

export const googleCancelled: SignInResponse = { type: 'cancelled', data: null };

export const googleSignedIn = (idToken: string | null): SignInResponse => ({
  type: 'success',
  data: {
    idToken,
    scopes: [],
    serverAuthCode: null,
    user: {
      id: '1',
      email: 'alex@example.com',
      name: 'Alex Kim',
      givenName: 'Alex',
      familyName: 'Kim',
      photo: null,
    },
  },
});

export const appleSignedIn = (identityToken: string | null): AppleAuthenticationCredential => ({
  identityToken,
  authorizationCode: 'apple-code',
  user: '1',
  state: null,
  email: null,
  realUserStatus: 1,
  fullName: {
    givenName: 'Alex',
    familyName: 'Kim',
    middleName: null,
    namePrefix: null,
    nameSuffix: null,
    nickname: null,
  },
});

export const browserClosed: WebBrowserAuthSessionResult = {
  type: 'cancel' as WebBrowserResultType.CANCEL,
};

/** A provider's redirect back to the app. It echoes the request's `state`, unless given another. */
export const browserReturns =
  (params: Record<string, string>) =>
  async (request: string, returnUrl: string): Promise<WebBrowserAuthSessionResult> => {
    const state = new URL(request).searchParams.get('state') ?? '';
    return { type: 'success', url: `${returnUrl}?${new URLSearchParams({ state, ...params })}` };
  };
