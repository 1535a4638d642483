import { createAlarm, type Timers } from '../timers';
import { ApiError, unexpected, unreachable } from './error';

const REQUEST_TIMEOUT_MS = 8000;

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
export type Request = <Answer>(method: Method, path: string, body?: object) => Promise<Answer>;

export interface ApiOptions<Signal = undefined> {
  /** The server's origin, without `/api`. */
  baseUrl: string;
  fetch: (
    url: string,
    init: { method: string; headers: Record<string, string>; body?: string; signal?: Signal },
  ) => Promise<{ status: number; text(): Promise<string> }>;
  /** Read before every call: the bearer or guest token. */
  headers: () => Record<string, string>;
  timers: Timers;
  /** `() => new AbortController()`, so that a call that timed out frees its connection. */
  createAbort?: () => { signal: Signal; abort(): void };
}

/** What a proxy answers for a server that is down. */
export const isGatewayFailure = (status: number): boolean => status >= 502 && status <= 504;

function readAnswer(status: number, text: string): unknown {
  if (status === 204) return undefined;
  let body;
  try {
    body = JSON.parse(text);
  } catch {
    // Not our server speaking: a proxy, or a restaurant's Wi-Fi sign-in page.
    throw status < 400 || isGatewayFailure(status) ? unreachable() : unexpected(status);
  }
  if (status < 400) return body;
  if (isGatewayFailure(status) && body?.code !== 'unavailable') throw unreachable();
  throw typeof body?.message === 'string' ? new ApiError(status, body) : unexpected(status);
}

export function createRequest<Signal>(options: ApiOptions<Signal>): Request {
  const { baseUrl, fetch: send, headers, timers, createAbort } = options;

  return async <Answer>(method: Method, path: string, body?: object) => {
    const deadline = createAlarm(timers);
    const abort = createAbort?.();
    const exchange = async (): Promise<[number, string]> => {
      const response = await send(`${baseUrl}/api${path}`, {
        method,
        headers: { ...headers(), ...(body && { 'Content-Type': 'application/json' }) },
        body: body && JSON.stringify(body),
        signal: abort?.signal,
      });
      return [response.status, await response.text()];
    };
    const answer = await new Promise<[number, string]>((resolve, reject) => {
      const fail = (): void => {
        abort?.abort();
        reject(unreachable());
      };
      deadline.set(fail, REQUEST_TIMEOUT_MS);
      exchange().then(resolve, fail);
    }).finally(deadline.clear);
    return readAnswer(...answer) as Answer;
  };
}
