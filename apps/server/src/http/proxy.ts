import type { FastifyInstance, FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

const FORWARDING_HEADERS = ['x-forwarded-for', 'x-real-ip', 'forwarded'];
const LIMITED_PATH = /^\/(api|b)\//;
const SHARED = 'so all its visitors share one rate limit';

/** `true` believes the nearest proxy alone: what comes before its entry is the client's own word. */
export function trustedProxies({ trustProxy }: Settings): FastifyServerOptions['trustProxy'] {
  return trustProxy === true ? (_address, hop) => hop === 0 : trustProxy;
}

function mismatchIn(request: FastifyRequest, { trustProxy }: Settings): string | undefined {
  const { headers } = request;
  if (!trustProxy) {
    if (!FORWARDING_HEADERS.some((name) => name in headers)) return undefined;
    return `A request came through a proxy and TRUST_PROXY is not set, ${SHARED}`;
  }
  if (!headers['x-forwarded-for'])
    return `TRUST_PROXY is set and a request had no X-Forwarded-For. If it came through your proxy, make that set the header: until then, visitors share one rate limit`;
  if (request.ips?.length === 1)
    return `A request came through a proxy at ${request.ip}, which TRUST_PROXY does not list, ${SHARED}`;
  return undefined;
}

/** Says when the settings and the proxy disagree: at start if that shows, and at the first request. */
export function warnOfProxyMismatch(app: FastifyInstance, settings: Settings): void {
  // The server speaks only HTTP, so an https address is a proxy's.
  if (settings.publicUrl?.startsWith('https:') && !settings.trustProxy)
    app.log.warn(`PUBLIC_URL is behind a proxy and TRUST_PROXY is not set, ${SHARED}`);

  let warned = false;
  app.addHook('onRequest', async (request) => {
    const mismatch = !warned && LIMITED_PATH.test(request.url) && mismatchIn(request, settings);
    if (!mismatch) return;
    warned = true;
    app.log.warn(mismatch);
  });
}
