import { createApi, isGatewayFailure, type Api } from '@receipt-splitting/client';
import { getRandomValues } from 'expo-crypto';
import { serverUrl } from '@/config/server';
import { useConnection } from '@/store/connection';
import { endSession, useSession } from '@/store/session';

export function authHeaders(): Record<string, string> {
  const { token } = useSession.getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Whether something has answered in our server's place: a proxy, or a Wi-Fi network's login page. */
export function isStandIn({ status, headers }: Response): boolean {
  // The server's own 503, unlike a proxy's, says when to try again.
  if (isGatewayFailure(status)) return !headers.has('retry-after');
  const ours =
    status === 204 || /^(application\/json|image)\b/.test(headers.get('content-type') ?? '');
  return status === 511 || (status < 400 && !ours);
}

/** Every call tells the app whether the server is reachable and whether the session still holds. */
async function observedFetch(url: string, init?: RequestInit): Promise<Response> {
  const { token } = useSession.getState();
  const { setOffline } = useConnection.getState();
  const response = await fetch(url, init).catch((error: unknown) => {
    setOffline(true);
    throw error;
  });
  setOffline(isStandIn(response));
  if (response.status === 401 && token) {
    const problem = await response
      .clone()
      .json()
      .catch(() => null);
    // A late answer to an earlier session must not end the present one.
    if (problem?.code === 'unauthorized' && token === useSession.getState().token)
      endSession(problem.reason === 'accountDeleted' ? 'deleted' : 'expired');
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

const transport = {
  baseUrl: serverUrl,
  timers: globalThis,
  createAbort: () => new AbortController(),
};

export const api = createApi({ ...transport, fetch: observedFetch, headers: authHeaders });

/** For a token other than the present session's. */
export function apiFor(token: string): Api {
  return createApi({ ...transport, fetch, headers: () => ({ Authorization: `Bearer ${token}` }) });
}

/** Not `randomUUID`, which a browser withholds from a plain-HTTP page on a home network. */
export function createId(): string {
  return Array.from(getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}
