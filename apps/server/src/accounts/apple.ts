// Apple requires an app to revoke its access when an account is deleted.
import { importPKCS8, SignJWT } from 'jose';
import type { AppleSettings } from '../providerSettings';
import { causeOf, ProviderFault, providerUnreachable, signInFailed } from './refusals';

export interface AppleGrant {
  clientId: string;
  refreshToken: string;
}

/** Apple's answer, or null if it calls the code or token spent. Anything else is a fault. */
async function callApple(
  apple: AppleSettings,
  path: string,
  clientId: string,
  fields: Record<string, string>,
): Promise<{ refresh_token?: string } | null> {
  const secret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: apple.keyId })
    .setIssuer(apple.teamId)
    .setSubject(clientId)
    .setAudience('https://appleid.apple.com')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(apple.privateKey, 'ES256'));
  const unreachable = (cause: string): ProviderFault =>
    new ProviderFault(providerUnreachable(), `Apple did not answer: ${cause}`);
  const response = await fetch(apple.authUrl + path, {
    method: 'POST',
    body: new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields }),
    signal: AbortSignal.timeout(5000),
  }).catch((error: unknown) => {
    throw unreachable(causeOf(error));
  });
  const answer = Object(await response.json().catch(() => null));
  if (response.ok) return answer;
  if (response.status >= 500 || !answer.error) throw unreachable(`status ${response.status}`);
  if (answer.error === 'invalid_grant') return null;
  throw new ProviderFault(
    signInFailed('providerNotSetUp', { provider: 'Apple' }),
    `Apple answered ${answer.error} for ${clientId}. Check APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY`,
  );
}

/** A code from a browser is good only with the address that it was sent to. */
export async function exchangeAppleCode(
  apple: AppleSettings,
  clientId: string,
  code: string,
  callbackUrl: string,
): Promise<AppleGrant> {
  const fromBrowser = clientId === apple.servicesId;
  const answer = await callApple(apple, '/token', clientId, {
    grant_type: 'authorization_code',
    code,
    ...(fromBrowser && { redirect_uri: callbackUrl }),
  });
  if (answer?.refresh_token) return { clientId, refreshToken: answer.refresh_token };
  const hint = fromBrowser ? ', or PUBLIC_URL is not the address that the app uses' : '';
  throw new ProviderFault(signInFailed(), `Apple refused a code: it was used or expired${hint}`);
}

/** Resolves once the token is dead, whether by this call or before it. */
export async function revokeAppleGrant(apple: AppleSettings, grant: AppleGrant): Promise<void> {
  await callApple(apple, '/revoke', grant.clientId, {
    token: grant.refreshToken,
    token_type_hint: 'refresh_token',
  });
}
