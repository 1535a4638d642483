import type { Credentials } from '@receipt-splitting/client';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { api } from '@/api/client';
import { appRedirectUri, returnedParams } from './browserFlow';
import { SignInFailure } from './failure';

const AUTHORITY = 'https://login.microsoftonline.com/common/oauth2/v2.0';
const ENDPOINTS = {
  authorizationEndpoint: `${AUTHORITY}/authorize`,
  tokenEndpoint: `${AUTHORITY}/token`,
};

/** The authorization code flow with PKCE, for personal and work accounts alike. */
export async function microsoftCredentials(clientId: string): Promise<Credentials> {
  const { challenge: nonce } = await api.challenge();
  const client = {
    clientId,
    redirectUri: appRedirectUri(),
    scopes: ['openid', 'profile'],
  };
  const request = new AuthRequest({
    ...client,
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  });
  const { code = '' } = returnedParams(await request.promptAsync(ENDPOINTS), 'microsoft');
  const { idToken } = await exchangeCodeAsync(
    { ...client, code, extraParams: { code_verifier: request.codeVerifier ?? '' } },
    ENDPOINTS,
  );
  if (!idToken) throw new SignInFailure('failed', 'microsoft');
  return { provider: 'microsoft', idToken, nonce };
}
