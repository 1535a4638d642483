import { createApi, isGatewayFailure } from '@receipt-splitting/client';
import { getRandomValues } from 'expo-crypto';
import { serverUrl } from '@/config/server';
import { useConnection } from '@/store/connection';
import { endSession, useSession } from '@/store/session';

export function authHeaders(): Record<string, string> {
  const { token } = useSession.getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Every call tells the app whether the server is reachable and whether the session still holds. */
async function observedFetch(url: string, init?: RequestInit): Promise<Response> {
  const { token } = useSession.getState();
  const { setOffline } = useConnection.getState();
  const response = await fetch(url, init).catch((error: unknown) => {
    setOffline(true);
    throw error;
  });
  // The server's own 503, unlike a proxy's, says when to try again.
  setOffline(isGatewayFailure(response.status) && !response.headers.has('retry-after'));
  // A late answer to an earlier session must not end the present one.
  if (response.status === 401 && token && token === useSession.getState().token) {
    endSession({ expired: true });
  }
  return response;
}

/** For a body or an answer that is not JSON. `path` is under `/api`. */
export function fetchFile(
  path: string,
  init?: Pick<RequestInit, 'method' | 'body'>,
): Promise<Response> {
  return observedFetch(`${serverUrl}/api${path}`, { ...init, headers: authHeaders() });
}

export const api = createApi({
  baseUrl: serverUrl,
  fetch: observedFetch,
  headers: authHeaders,
  timers: globalThis,
  createAbort: () => new AbortController(),
});

/** Not `randomUUID`, which a browser withholds from a plain-HTTP page on a home network. */
export function createId(): string {
  return Array.from(getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}
