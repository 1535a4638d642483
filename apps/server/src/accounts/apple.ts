// Apple requires an app to revoke its access when an account is deleted.
import { importPKCS8, SignJWT } from 'jose';
import type { AppleSettings } from '../providerSettings';
import { providerUnreachable, signInFailed } from './refusals';

export interface AppleGrant {
  clientId: string;
  refreshToken: string;
}

async function callApple(
  apple: AppleSettings,
  path: string,
  clientId: string,
  fields: Record<string, string>,
): Promise<Response> {
  const secret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: apple.keyId })
    .setIssuer(apple.teamId)
    .setSubject(clientId)
    .setAudience('https://appleid.apple.com')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(apple.privateKey, 'ES256'));
  const response = await fetch(apple.authUrl + path, {
    method: 'POST',
    body: new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields }),
    signal: AbortSignal.timeout(5000),
  }).catch(() => null);
  if (!response || response.status >= 500) throw providerUnreachable();
  return response;
}

export async function exchangeAppleCode(
  apple: AppleSettings,
  clientId: string,
  code: string,
): Promise<AppleGrant> {
  const response = await callApple(apple, '/token', clientId, {
    grant_type: 'authorization_code',
    code,
  });
  if (!response.ok) throw signInFailed();
  const { refresh_token: refreshToken } = (await response.json()) as { refresh_token: string };
  return { clientId, refreshToken };
}

/** A token that Apple refuses is already dead, so only an outage is an error. */
export async function revokeAppleGrant(apple: AppleSettings, grant: AppleGrant): Promise<void> {
  await callApple(apple, '/revoke', grant.clientId, {
    token: grant.refreshToken,
    token_type_hint: 'refresh_token',
  });
}
