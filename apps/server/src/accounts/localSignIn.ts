import type { FastifyRequest } from 'fastify';
import { isLoopbackAddress, isLoopbackHostname } from '../addresses';
import { Refused } from '../http/errors';
import type { Settings } from '../settings';

export const LOCAL_PROVIDER = 'local';

const FORWARDING_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip|.*-(client|connecting)-ip)$/;

/**
 * A proxy or tunnel on this machine also connects from loopback, and so does a page from another
 * site that is open in a local browser. The headers give those away.
 */
function isDirectLoopback({ headers, socket }: FastifyRequest): boolean {
  const address = `http://${headers.host ?? ''}`;
  if (!isLoopbackAddress(socket.remoteAddress ?? '') || !URL.canParse(address)) return false;
  const { hostname, origin } = new URL(address);
  return (
    isLoopbackHostname(hostname) &&
    (headers.origin === undefined || headers.origin === origin) &&
    !Object.keys(headers).some((name) => FORWARDING_HEADER.test(name))
  );
}

export function offersLocalSignIn(mode: Settings['localSignIn'], request: FastifyRequest): boolean {
  return mode === 'network' || (mode === 'loopback' && isDirectLoopback(request));
}

/** The stand-in accepts any subject, so it must never be open to strangers. */
export function guardLocalSignIn(mode: Settings['localSignIn'], request: FastifyRequest): void {
  if (offersLocalSignIn(mode, request)) return;
  throw new Refused({
    status: 403,
    code: 'local_sign_in_refused',
    message:
      mode === 'off'
        ? 'Sign-in by name is off. Start the server with LOCAL_SIGN_IN=loopback to turn it on.'
        : 'Sign-in by name works only at localhost on the computer that runs the server. ' +
          'Start it with LOCAL_SIGN_IN=network to sign in from another device.',
  });
}
