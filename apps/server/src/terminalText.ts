import { isIPv6 } from 'node:net';
import { isPublished } from './accounts/localSignIn';
import { relyingPartyId } from './accounts/passkeys';
import { isLoopbackAddress, publicOrigin } from './addresses';
import type { Settings } from './settings';

const USAGE = `Usage: receipt-splitting                   Serve the API, the app and the guest page
       receipt-splitting backup <file>     Copy the SQLite database, even while it is in use
       receipt-splitting copy-to-postgres  Copy it into the empty database at DATABASE_URL
       receipt-splitting --help | --version`;

export const HELP = `${USAGE}

Settings are environment variables:
  PORT            Port to listen on (3000)
  HOST            Address to listen on (all; loopback when PUBLIC_URL is)
  DATA_DIR        Folder for the SQLite database (your user's data folder)
  DATABASE_URL    A postgres:// address, to use PostgreSQL instead
  PUBLIC_URL      Address in share links (this machine's network address)
  LOCAL_SIGN_IN   Sign-in by name, with no password: off, loopback or network (off)
  SIGN_UP         open, or closed to new accounts (open)
  TRUST_PROXY     true, or the addresses of your proxies (false)
  RATE_LIMITS     on or off (on)
  LOG_LEVEL       silent, error, warn or info (warn)

Quotas:
  ACCOUNT_BILLS     Bills that one account may host (10000)
  ACCOUNT_PHOTO_MB  Megabytes of photos for one account (1000)
  SERVER_PHOTO_MB   Megabytes of photos in all (as the disk allows)

Sign-in providers and app links, each off until set:
  GOOGLE_CLIENT_IDS, MICROSOFT_CLIENT_ID, APP_ID, ANDROID_CERTIFICATES,
  APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY, APPLE_SERVICES_ID`;

export function usageFailure(words: string[]): string {
  const problem =
    words[0] === 'backup'
      ? 'Name one file to back up to.'
      : `Unknown arguments: ${words.join(' ')}`;
  return `${problem}\n\n${USAGE}`;
}

const SIGN_IN_NOTES: Record<Settings['localSignIn'], string> = {
  off: 'not by name. Set LOCAL_SIGN_IN=loopback to sign in by name on this computer',
  loopback: 'by name, on this computer only (LOCAL_SIGN_IN=loopback)',
  network: 'by name. Anyone who reaches this server can sign in as anyone (LOCAL_SIGN_IN=network)',
};

function signInMethods(settings: Settings): string {
  const { google, apple, microsoft } = settings.providers;
  const domain = relyingPartyId(settings);
  const methods = [
    domain && `passkeys at ${domain}`,
    google && 'Google',
    apple && 'Apple',
    microsoft && 'Microsoft',
    settings.localSignIn === 'loopback' && isPublished(settings)
      ? 'not by name: LOCAL_SIGN_IN=loopback has no effect with a proxy or a public address'
      : SIGN_IN_NOTES[settings.localSignIn],
  ];
  return methods.filter(Boolean).join('; ');
}

function browsableHost(host: string): string {
  if (host === '0.0.0.0' || host === '::' || isLoopbackAddress(host)) return 'localhost';
  return isIPv6(host) ? `[${host}]` : host;
}

export function startNotice(settings: Settings, port: number): string {
  return `Receipt Splitting is running.
  App          http://${browsableHost(settings.host)}:${port}
  Share links  ${publicOrigin(settings.publicUrl, port)}
  Data         ${settings.databaseUrl ? 'PostgreSQL (DATABASE_URL)' : settings.dataDir}
  Sign-in      ${signInMethods(settings)}`;
}

/** Why the server did not start, and which setting to change. */
export function startFailure(error: unknown): string {
  const { code, syscall, message } = error as NodeJS.ErrnoException;
  if (code === 'EADDRINUSE')
    return 'That port is in use. Choose another with PORT, such as PORT=3001.';
  if (message.includes('Could not locate the bindings file')) {
    return 'SQLite was not built, since npm skipped the install script of better-sqlite3. Allow that script and install again.';
  }
  if (syscall === 'listen' || syscall === 'getaddrinfo') return `Check HOST and PORT: ${message}`;
  if (syscall === 'mkdir' || code === 'ENOSPC' || code?.startsWith('SQLITE_'))
    return `Check DATA_DIR: ${message}`;
  return message;
}
