import { afterEach, expect, test, vi } from 'vitest';
import { ApiError, createApi } from '../src';
import { claim } from './bills';

afterEach(() => void vi.useRealTimers());

const apiOn = (fetch) =>
  createApi({
    baseUrl: 'https://localhost',
    fetch,
    headers: () => ({ 'X-Guest-Token': 'token' }),
    timers: globalThis,
    createAbort: () => new AbortController(),
  });
const answering = (status, body) => vi.fn(async () => new Response(body, { status }));

test('sends the token, and a content type only with a body', async () => {
  const fetch = answering(200, '{"version":1,"events":[]}');
  const api = apiOn(fetch);
  await api.send('code', claim('steak', 'sam', { portions: null }));
  await api.send('code', { type: 'removePerson', participantId: 'a', moveClaimsTo: 'b' });
  expect(
    fetch.mock.calls.map(([url, { method, body, headers }]) => [method, url, body, headers]),
  ).toEqual([
    [
      'PUT',
      'https://localhost/api/bills/code/items/steak/claims/sam',
      '{"portions":null}',
      { 'X-Guest-Token': 'token', 'Content-Type': 'application/json' },
    ],
    [
      'DELETE',
      'https://localhost/api/bills/code/participants/a?moveClaimsTo=b',
      undefined,
      { 'X-Guest-Token': 'token' },
    ],
  ]);
  expect(api.socketUrl('code')).toBe('wss://localhost/api/bills/code/live');
});

test.each([
  [
    409,
    '{"code":"already_claimed","message":"No","claimedBy":"Kim"}',
    { status: 409, message: 'No', claimedBy: 'Kim' },
  ],
  [400, '{"code":"invalid","message":"No","field":"title"}', { status: 400, field: 'title' }],
  [200, '<html>Wi-Fi sign-in</html>', { status: 0 }],
  [502, 'Bad gateway', { status: 0 }],
  [503, '{"message":"Service Unavailable"}', { status: 0 }],
  [503, '{"code":"unavailable","message":"Disk full"}', { status: 503, message: 'Disk full' }],
  [404, '<html>Not here</html>', { status: 404, code: 'unexpected' }],
  [500, 'null', { status: 500, code: 'unexpected' }],
])('turns %i %s into an error fit to show', async (status, body, expected) => {
  const error = await apiOn(answering(status, body))
    .getBill('code')
    .catch((thrown) => thrown);
  expect(error).toBeInstanceOf(ApiError);
  expect(error).toMatchObject(expected);
});

test('times out and aborts a call whose body never ends', async () => {
  vi.useFakeTimers();
  const fetch = vi.fn(async () => ({ status: 200, text: () => new Promise(() => {}) }));
  const error = apiOn(fetch)
    .me()
    .catch((thrown) => thrown);
  await vi.advanceTimersByTimeAsync(8000);
  expect(await error).toMatchObject({ status: 0, code: 'unreachable' });
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});
