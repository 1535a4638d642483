import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

export interface Issuer {
  /** The ids that a token may be addressed to. The app is told the first. */
  audiences: string[];
  /** `{tenantid}` stands for the token's own tenant. */
  issuers: string[];
  keysUrl: string;
}

export interface AppleSettings extends Issuer {
  servicesId: string | undefined;
  teamId: string;
  keyId: string;
  privateKey: string;
  /** Holds `/token` and `/revoke`. */
  authUrl: string;
}

export interface ProviderSettings {
  google?: Issuer;
  apple?: AppleSettings;
  microsoft?: Issuer;
  /** The phone builds that may open share links and use passkeys. */
  apps: { id?: string; appleTeamId?: string; androidCertificates: string[] };
}

const list = z.string().transform((text) => text.split(',').map((part) => part.trim()));
const FINGERPRINT = /^(?:[0-9A-F]{2}:){31}[0-9A-F]{2}$/;

function isAppleKey(text: string): boolean {
  try {
    const curve = createPrivateKey(text).asymmetricKeyDetails?.namedCurve;
    return curve === 'prime256v1' && text.startsWith('-----BEGIN PRIVATE KEY');
  } catch {
    return false;
  }
}

export const providerVariables = z.object({
  APP_ID: z.string().optional(),
  ANDROID_CERTIFICATES: list
    .refine(
      (prints) => prints.every((print) => FINGERPRINT.test(print)),
      'must be SHA-256 fingerprints, as AB:CD:…',
    )
    .default([]),
  GOOGLE_CLIENT_IDS: list.optional(),
  MICROSOFT_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_SERVICES_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z
    .string()
    // An environment file often holds the key on one line.
    .transform((text) => text.replaceAll('\\n', '\n').trim())
    .refine(isAppleKey, 'must be the text of the .p8 file')
    .optional(),
});

type Variables = z.output<typeof providerVariables>;

function appleSettings(given: Variables): AppleSettings | undefined {
  const {
    APP_ID: appId,
    APPLE_SERVICES_ID: servicesId,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY: privateKey,
  } = given;
  if (!keyId && !privateKey) return undefined;
  if (!appId || !teamId || !keyId || !privateKey) {
    throw new Error(
      'Apple sign-in needs APP_ID, APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY',
    );
  }
  return {
    audiences: servicesId ? [appId, servicesId] : [appId],
    issuers: ['https://appleid.apple.com'],
    keysUrl: 'https://appleid.apple.com/auth/keys',
    authUrl: 'https://appleid.apple.com/auth',
    servicesId,
    teamId,
    keyId,
    privateKey,
  };
}

export function providerSettings(given: Variables): ProviderSettings {
  return {
    google: given.GOOGLE_CLIENT_IDS && {
      audiences: given.GOOGLE_CLIENT_IDS,
      issuers: ['https://accounts.google.com', 'accounts.google.com'],
      keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    },
    microsoft: given.MICROSOFT_CLIENT_ID
      ? {
          audiences: [given.MICROSOFT_CLIENT_ID],
          issuers: ['https://login.microsoftonline.com/{tenantid}/v2.0'],
          keysUrl: 'https://login.microsoftonline.com/common/discovery/v2.0/keys',
        }
      : undefined,
    apple: appleSettings(given),
    apps: {
      id: given.APP_ID,
      appleTeamId: given.APPLE_TEAM_ID,
      androidCertificates: given.ANDROID_CERTIFICATES,
    },
  };
}
