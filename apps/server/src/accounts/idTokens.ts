import { checkText, LIMITS } from '@receipt-splitting/core';
import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import type { Db } from '../db/tables';
import type { Settings } from '../settings';
import { exchangeAppleCode } from './apple';
import { spendChallenge, spendIdToken } from './challenges';
import type { Issuer } from '../providerSettings';
import {
  causeOf,
  notConfigured,
  PROVIDER_NAMES,
  ProviderFault,
  providerUnreachable,
  signInFailed,
  type TokenProvider,
} from './refusals';
import type { Identity } from './store';

export interface ProviderCredentials {
  provider: TokenProvider;
  idToken: string;
  nonce?: string;
  deviceKey?: string;
  authorizationCode?: string;
  displayName?: string;
}

const AUDIENCE_SETTINGS = {
  google: 'GOOGLE_CLIENT_IDS',
  apple: 'APP_ID or APPLE_SERVICES_ID',
  microsoft: 'MICROSOFT_CLIENT_ID',
};
const GUID = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const keySets = new WeakMap<Issuer, ReturnType<typeof createRemoteJWKSet>>();

function keysOf(issuer: Issuer): ReturnType<typeof createRemoteJWKSet> {
  if (!keySets.has(issuer))
    keySets.set(issuer, createRemoteJWKSet(new URL(issuer.keysUrl), { cooldownDuration: 1000 }));
  return keySets.get(issuer)!;
}

/** Claims are read only after the signature has passed, so the audience is the provider's word. */
function refusalOf(provider: TokenProvider, error: unknown): Error {
  const name = PROVIDER_NAMES[provider];
  if (error instanceof errors.JWTClaimValidationFailed && error.claim === 'aud') {
    const detail = `${name} issued a token for ${error.payload.aud}, which is not in ${AUDIENCE_SETTINGS[provider]}`;
    return new ProviderFault(signInFailed('providerNotSetUp', { provider: name }), detail);
  }
  if (error instanceof errors.JWTExpired) {
    const detail = `A token from ${name} had expired. If all do, check this server's clock`;
    return new ProviderFault(signInFailed(), detail);
  }
  return error instanceof ProviderFault ? error : signInFailed();
}

async function verify(
  provider: TokenProvider,
  issuer: Issuer,
  idToken: string,
): Promise<JWTPayload & { sub: string; exp: number }> {
  const keys = keysOf(issuer);
  const findKey: JWTVerifyGetKey = (header, token) =>
    keys(header, token).catch((error: unknown) => {
      if (
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
      )
        throw error;
      const detail = `The keys of ${PROVIDER_NAMES[provider]} could not be fetched: ${causeOf(error)}`;
      throw new ProviderFault(providerUnreachable(), detail);
    });
  const { payload, protectedHeader } = await jwtVerify<{ sub: string; exp: number }>(
    idToken,
    findKey,
    {
      algorithms: ['RS256'],
      audience: issuer.audiences,
      requiredClaims: ['sub', 'exp', 'iss'],
    },
  ).catch((error: unknown) => {
    throw refusalOf(provider, error);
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
  { providers, publicUrl = '' }: Settings,
  credentials: ProviderCredentials,
): Promise<Identity> {
  const { provider, idToken, nonce } = credentials;
  const issuer = providers[provider];
  if (!issuer) throw notConfigured(provider);
  const claims = await verify(provider, issuer, idToken);
  // Google's library for phones cannot set a nonce.
  if (provider !== 'google' || nonce) {
    if (!nonce || claims.nonce !== nonce) throw signInFailed();
    await spendChallenge(db, nonce);
  }
  await spendIdToken(db, credentials, new Date(claims.exp * 1000));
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
            `${publicUrl}/api/apple/callback`,
          )
        : undefined,
  };
}
