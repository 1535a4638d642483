import { checkText, LIMITS } from '@receipt-splitting/core';
import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import type { Db } from '../db/tables';
import { exchangeAppleCode } from './apple';
import { spendChallenge, spendIdToken } from './challenges';
import type { Issuer, ProviderSettings } from '../providerSettings';
import { notConfigured, providerUnreachable, signInFailed } from './refusals';
import type { Identity } from './store';

export interface ProviderCredentials {
  provider: 'google' | 'apple' | 'microsoft';
  idToken: string;
  nonce?: string;
  authorizationCode?: string;
  displayName?: string;
}

const GUID = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const keySets = new WeakMap<Issuer, ReturnType<typeof createRemoteJWKSet>>();

function keysOf(issuer: Issuer): ReturnType<typeof createRemoteJWKSet> {
  if (!keySets.has(issuer))
    keySets.set(issuer, createRemoteJWKSet(new URL(issuer.keysUrl), { cooldownDuration: 1000 }));
  return keySets.get(issuer)!;
}

async function verify(
  issuer: Issuer,
  idToken: string,
): Promise<JWTPayload & { sub: string; exp: number }> {
  const keys = keysOf(issuer);
  let unreachable = false;
  const findKey: JWTVerifyGetKey = (header, token) =>
    keys(header, token).catch((error: unknown) => {
      unreachable = !(
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
      );
      throw error;
    });
  const { payload, protectedHeader } = await jwtVerify<{ sub: string; exp: number }>(
    idToken,
    findKey,
    {
      algorithms: ['RS256'],
      audience: issuer.audiences,
      requiredClaims: ['sub', 'exp', 'iss'],
    },
  ).catch(() => {
    throw unreachable ? providerUnreachable() : signInFailed();
  });

  // Microsoft has an issuer for each tenant, and ties some of its keys to one of them.
  const tenant = GUID.test(String(payload.tid)) ? String(payload.tid) : null;
  const matches = (pattern: string): boolean =>
    pattern.includes('{tenantid}')
      ? tenant !== null && pattern.replace('{tenantid}', tenant) === payload.iss
      : pattern === payload.iss;
  const key = keys.jwks()?.keys.find(({ kid }) => kid === protectedHeader.kid) as
    { issuer?: string } | undefined;
  if (!issuer.issuers.some(matches) || (key?.issuer && !matches(key.issuer))) throw signInFailed();
  return payload;
}

/** A provider's name may be missing or too long, and neither may stop a sign-in. */
function nameFrom(candidates: unknown[]): string {
  for (const candidate of candidates) {
    if (typeof candidate !== 'string') continue;
    const reading = checkText(
      [...candidate].slice(0, LIMITS.displayName).join(''),
      LIMITS.displayName,
    );
    if (reading.ok) return reading.text;
  }
  return 'Friend';
}

/** Who a provider's token says the caller is. Accounts are keyed by subject, never by e-mail. */
export async function identityOfToken(
  db: Db,
  providers: ProviderSettings,
  credentials: ProviderCredentials,
): Promise<Identity> {
  const { provider, idToken, nonce } = credentials;
  const issuer = providers[provider];
  if (!issuer) throw notConfigured(provider);
  const claims = await verify(issuer, idToken);
  // Google's library cannot set a nonce.
  if (provider !== 'google') {
    if (!nonce || claims.nonce !== nonce) throw signInFailed();
    await spendChallenge(db, nonce);
  }
  await spendIdToken(db, idToken, new Date(claims.exp * 1000));
  return {
    provider,
    subject: provider === 'microsoft' ? `${String(claims.tid)}/${claims.sub}` : claims.sub,
    displayName: nameFrom([credentials.displayName, claims.given_name, claims.name]),
    appleGrant:
      provider === 'apple'
        ? await exchangeAppleCode(
            providers.apple!,
            String(claims.aud),
            credentials.authorizationCode ?? '',
          )
        : undefined,
  };
}
