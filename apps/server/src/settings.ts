import { isIP } from 'node:net';
import { basename, dirname, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import { z } from 'zod';
import { providerSettings, providerVariables, type ProviderSettings } from './providerSettings';
import { isLoopbackHostname } from './addresses';

export interface SocketLimits {
  bill: number;
  address: number;
  process: number;
}

export interface Quotas {
  accountBills: number;
  accountPhotoMegabytes: number;
  serverPhotoMegabytes: number | undefined;
}

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  /** PostgreSQL, in place of SQLite in `dataDir`. It may hold a password, so never print it. */
  databaseUrl: string | undefined;
  /** An origin, without a trailing slash. */
  publicUrl: string | undefined;
  trustProxy: boolean | string[];
  rateLimits: boolean;
  quotas: Quotas;
  localSignIn: 'off' | 'loopback' | 'network';
  /** Whether new accounts can be made. */
  signUp: boolean;
  providers: ProviderSettings;
  logLevel: string;
  /** Holds the web builds, `guest` and `app`. */
  webDir: string;
  heartbeatMs: number;
  socketLimits: SocketLimits;
}

function isOrigin(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const url = new URL(text);
  return /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`;
}

function isAddressRange(text: string): boolean {
  const [, address = '', bits = '1'] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  const family = isIP(address);
  return family !== 0 && Number(bits) >= 1 && Number(bits) <= (family === 4 ? 32 : 128);
}

function readTrustProxy(text: string): Settings['trustProxy'] {
  if (text === 'true' || text === 'false') return text === 'true';
  return text.split(',').map((part) => part.trim());
}

function oneOf<const T extends [string, ...string[]]>(...values: T) {
  return z.enum(values, `must be one of ${values.join(', ')}`);
}

const wholeNumber = z
  .string()
  .regex(/^\d{1,9}$/, 'must be a whole number')
  .transform(Number);

const environmentSchema = providerVariables.extend({
  PORT: z
    .string()
    .refine((text) => /^\d+$/.test(text) && Number(text) < 65536, 'must be from 0 to 65535')
    .transform(Number)
    .default(3000),
  HOST: z.string().optional(),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@host/bills')
    .optional(),
  PUBLIC_URL: z
    .string()
    .refine(isOrigin, 'must be an address with no path, such as https://split.example.com')
    .transform((text) => new URL(text).origin)
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform(readTrustProxy)
    .refine(
      (value) => !Array.isArray(value) || value.every(isAddressRange),
      'must be true, false, or the addresses of your proxies separated by commas',
    )
    .default(false),
  ACCOUNT_BILLS: wholeNumber.default(10_000),
  ACCOUNT_PHOTO_MB: wholeNumber.default(1000),
  SERVER_PHOTO_MB: wholeNumber.optional(),
  RATE_LIMITS: oneOf('on', 'off').default('on'),
  LOCAL_SIGN_IN: oneOf('off', 'loopback', 'network').default('off'),
  SIGN_UP: oneOf('open', 'closed').default('open'),
  LOG_LEVEL: oneOf('silent', 'error', 'warn', 'info').default('warn'),
});

/** A server whose links point at loopback has no reason to listen to the network. */
function defaultHost(publicUrl: string | undefined): string {
  const hostname = publicUrl ? new URL(publicUrl).hostname : '';
  if (!isLoopbackHostname(hostname)) return '0.0.0.0';
  return hostname === 'localhost' ? '127.0.0.1' : hostname.replace(/^\[|\]$/g, '');
}

/** This module runs bundled in `dist/server`, or from `apps/server/src`. */
function defaultWebDir(): string {
  const here = dirname(fileURLToPath(import.meta.url));
  return resolve(here, basename(here) === 'src' ? '../../../dist' : '..');
}

/** Throws an error that names every bad variable. An empty variable counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const parsed = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (!parsed.success) {
    const problems = parsed.error.issues.map((issue) => `${issue.path.join()} ${issue.message}.`);
    throw new Error(problems.join('\n'));
  }
  const given = parsed.data;
  const rateLimits = given.RATE_LIMITS === 'on';
  return {
    port: given.PORT,
    host: given.HOST ?? defaultHost(given.PUBLIC_URL),
    dataDir: resolve(given.DATA_DIR ?? envPaths('receipt-splitting', { suffix: '' }).data),
    databaseUrl: given.DATABASE_URL,
    publicUrl: given.PUBLIC_URL,
    trustProxy: given.TRUST_PROXY,
    rateLimits,
    quotas: {
      accountBills: given.ACCOUNT_BILLS,
      accountPhotoMegabytes: given.ACCOUNT_PHOTO_MB,
      serverPhotoMegabytes: given.SERVER_PHOTO_MB,
    },
    localSignIn: given.LOCAL_SIGN_IN,
    signUp: given.SIGN_UP === 'open',
    providers: providerSettings(given),
    logLevel: given.LOG_LEVEL,
    webDir: defaultWebDir(),
    heartbeatMs: 15_000,
    // Ten tabs for each of a bill's 50 people; twenty full tables behind one address.
    socketLimits: { bill: 500, address: rateLimits ? 1000 : Infinity, process: 15_000 },
  };
}
