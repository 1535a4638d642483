import type { Reason } from '@receipt-splitting/words';
import type { FastifyRequest } from 'fastify';
import { isLoopbackAddress, isLoopbackHostname } from '../addresses';
import type { Db } from '../db/tables';
import { Refused } from '../http/errors';
import type { Settings } from '../settings';

export const LOCAL_PROVIDER = 'local';

const FORWARDING_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip|.*-(client|connecting)-ip)$/;
const HOME_NETWORK = /^(10\.\d+|172\.(1[6-9]|2\d|3[01])|192\.168)\.\d+\.\d+$/;

/** Whether the settings show a proxy or a public address. The server's own port at home is neither. */
export function isPublished({ trustProxy, publicUrl, port }: Settings): boolean {
  if (trustProxy) return true;
  if (!publicUrl) return false;
  const { protocol, hostname } = new URL(publicUrl);
  if (protocol !== 'http:') return true;
  const atHome =
    HOME_NETWORK.test(hostname) && publicUrl === new URL(`http://${hostname}:${port}`).origin;
  return !atHome && !isLoopbackHostname(hostname);
}

/**
 * A proxy or tunnel on this machine also connects from loopback, and so does a page from another
 * site that is open in a local browser. The headers give those away. nginx with only `proxy_pass`
 * adds none, but speaks HTTP/1.0, which no browser does.
 */
function isDirectLoopback({ headers, socket, raw }: FastifyRequest): boolean {
  const address = `http://${headers.host ?? ''}`;
  if (!isLoopbackAddress(socket.remoteAddress ?? '') || !URL.canParse(address)) return false;
  const { hostname, origin } = new URL(address);
  return (
    raw.httpVersion === '1.1' &&
    isLoopbackHostname(hostname) &&
    (headers.origin === undefined || headers.origin === origin) &&
    !Object.keys(headers).some((name) => FORWARDING_HEADER.test(name))
  );
}

/** Why this request can neither sign in by name nor use such an account. Null if it can. */
export function localSignInBar(settings: Settings, request: FastifyRequest): Reason | null {
  if (settings.localSignIn === 'network') return null;
  if (settings.localSignIn === 'off') return 'localSignInOff';
  if (isPublished(settings)) return 'localSignInPublished';
  return isDirectLoopback(request) ? null : 'localSignInElsewhere';
}

/** The stand-in accepts any subject, so it must never be open to strangers. */
export function guardLocalSignIn(settings: Settings, request: FastifyRequest): void {
  const reason = localSignInBar(settings, request);
  if (reason) throw new Refused({ status: 403, code: 'local_sign_in_refused', reason });
}

/** The subject for a typed name: itself, or else that of the oldest account renamed to it. */
export async function subjectOfName(db: Db, name: string): Promise<string> {
  const accounts = await db
    .selectFrom('users')
    .select('auth_subject as subject')
    .where('provider', '=', LOCAL_PROVIDER)
    .where((eb) => eb.or({ auth_subject: name, display_name: name }))
    .orderBy('created_at')
    .execute();
  return accounts.some(({ subject }) => subject === name) ? name : (accounts[0]?.subject ?? name);
}
