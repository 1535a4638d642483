import fc from 'fast-check';
import { beforeEach, expect, test, vi } from 'vitest';
import { requestOf, send, setScene, startWholeServer } from './routeCalls';
import { CALLS, PHOTO } from './routeTable';

// For a longer search: SEED=1000 RUNS=500 npx vitest run malformed
const SEED = Number(process.env.SEED ?? 1);
const RUNS = Number(process.env.RUNS ?? 80);

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date'] });
  return () => vi.useRealTimers();
});

const oddText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud83d',
    'a\udc00',
    '\u202e',
    '__proto__',
    'constructor',
    "'; --",
    '%',
    '../..',
    'x'.repeat(101),
    'é'.repeat(5000),
    'a',
    'pat',
    'passkey',
    'google',
  ),
  fc.string({ unit: 'binary' }),
);

/** JSON as text, since some of it has no JavaScript value. */
const oddJson = fc.oneof(
  oddText.map((text) => JSON.stringify(text)),
  fc.constantFrom(
    'null',
    'true',
    '[]',
    '{}',
    '-0',
    '-1',
    '0.5',
    '1e-400',
    '1e999',
    '2147483648',
    '100000000000',
    '9007199254740991',
    '9'.repeat(400),
    '{"toString":1}',
    '{"length":1e9}',
    '{"constructor":{"prototype":1}}',
    '['.repeat(50_000) + ']'.repeat(50_000),
    `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`,
  ),
  fc.json({ maxDepth: 2 }),
);

/** The path to every value in a body, the body itself included. */
function pathsIn(value) {
  if (typeof value !== 'object' || value === null) return [[]];
  const inner = Object.entries(value).flatMap(([key, child]) =>
    pathsIn(child).map((path) => [key, ...path]),
  );
  return [[], ...inner];
}

/** A good body with one value replaced, so that the rest gets past validation. */
function spoiled(body, place, json) {
  const holder = { body: structuredClone(body) };
  const paths = pathsIn(body);
  const path = ['body', ...paths[place % paths.length]];
  path.slice(0, -1).reduce((parent, key) => parent[key], holder)[path.at(-1)] = 'SPOILED';
  return JSON.stringify(holder.body).replace('"SPOILED"', () => json);
}

const escaped = (text) => encodeURIComponent(text.toWellFormed());
const oddSegment = fc.oneof(
  oddText.map(escaped),
  fc.constantFrom('%', '%zz', '%c0%af', '%ed%a0%80', '%2e%2e%2f', '%5c'),
);
const cursor = fc
  .tuple(
    fc.constantFrom('9999-99-99T::::::::::::Z', '2027-01-01T00:00:00.000Z', ''),
    fc.oneof(fc.constant('AAAAAAAAAA'), oddText),
  )
  .map((parts) => Buffer.from(parts.join(' ')).toString('base64url'));
const oddQuery = fc.array(
  fc.tuple(
    fc.constantFrom('role', 'limit', 'cursor', 'moveClaimsTo', '__proto__', 'limit[]'),
    fc.oneof(oddSegment, cursor, fc.constantFrom('0', '-1', '1e99', 'NaN', '1.5')),
  ),
  { minLength: 1, maxLength: 2 },
);

const oddHeader = fc.tuple(
  fc.constantFrom(
    'authorization',
    'x-guest-token',
    'content-type',
    'content-length',
    'content-encoding',
    'accept-encoding',
    'accept-language',
    'cookie',
    'host',
    'origin',
    'range',
    'if-modified-since',
    'if-match',
    'x-forwarded-for',
    'x-forwarded-host',
  ),
  fc.oneof(
    fc.constantFrom(
      'Bearer',
      'Bearer ',
      'bearer é',
      'a'.repeat(4000),
      ';',
      ',,',
      '[',
      '[::',
      '::',
      '1::2::3',
      '-1',
      '1',
      'bytes=9-1',
      'bytes=999-',
      'gzip',
      '*',
      'multipart/form-data',
      'multipart/form-data; boundary=',
      'application/json; charset=utf-16',
    ),
    // What Node's parser lets through.
    fc.stringMatching(/^[ -~\xa0-\xff]{1,20}$/),
  ),
);

const part = (disposition, content) =>
  Buffer.concat([
    Buffer.from(`--x\r\nContent-Disposition: ${disposition}\r\n\r\n`),
    content,
    Buffer.from('\r\n'),
  ]);
const PHOTO_PART = part('form-data; name="photo"; filename="a.png"', PHOTO);
const END = Buffer.from('--x--\r\n');
const multipart = fc.constantFrom(
  [PHOTO_PART, END],
  [PHOTO_PART, PHOTO_PART, END],
  [part('form-data; name="photo"', PHOTO), END],
  [part('form-data; name="note"', Buffer.from('hi')), PHOTO_PART, END],
  [part('form-data; name="__proto__"; filename="a"', PHOTO), END],
  [part('form-data; name="photo"; filename="a"', PHOTO.subarray(0, 60)), END],
  [part('form-data; name="photo"; filename="a"', Buffer.from('<svg width="9" height="9"/>')), END],
  [part('nonsense', PHOTO), END],
  [END],
);
/** Cut short, or with a byte changed, or both. */
const brokenMultipart = fc
  .tuple(multipart, fc.option(fc.nat(250), { freq: 2 }), fc.option(fc.nat(250), { freq: 2 }))
  .map(([parts, cut, flip]) => {
    const bytes = Buffer.concat(parts);
    if (flip !== null) bytes[flip] ^= 0x55;
    return bytes.subarray(0, cut ?? undefined);
  });

const withBody = (request, type, payload) => ({
  ...request,
  headers: { ...request.headers, 'content-type': type },
  payload,
});

/** Functions that each spoil one part of a good request. */
function damageTo({ method, pattern, body }) {
  const kinds = [
    oddQuery.map((pairs) => (request) => ({
      ...request,
      query: undefined,
      pattern: `${pattern}?${pairs.map((pair) => pair.join('=').replaceAll('*', '%2a')).join('&')}`,
    })),
    oddHeader.map(([name, value]) => (request) => ({
      ...request,
      headers: { ...request.headers, [name]: value },
    })),
  ];
  for (const name of pattern.match(/(?<=:)\w+|\*/g) ?? []) {
    kinds.push(
      oddSegment.map((value) => (request) => ({
        ...request,
        params: { ...request.params, [name]: value },
      })),
    );
  }
  if (method !== 'GET') {
    kinds.push(
      fc
        .uint8Array()
        .map(
          (bytes) => (request) =>
            withBody(
              request,
              request.headers['content-type'] ?? 'application/json',
              Buffer.from(bytes),
            ),
        ),
    );
  }
  if (body) {
    const arbitrary = /\/photos?$/.test(pattern)
      ? brokenMultipart.map(
          (bytes) => (request) => withBody(request, 'multipart/form-data; boundary=x', bytes),
        )
      : fc.tuple(fc.nat(), oddJson).map(
          ([place, json]) =>
            (request) =>
              withBody(request, 'application/json', spoiled(request.payload, place, json)),
        );
    kinds.push({ arbitrary, weight: 6 });
  }
  return fc.oneof(...kinds);
}

test.each(CALLS.map((call) => [call.route, call]))(
  '%s never fails on bad input',
  async (route, call) => {
    const server = await startWholeServer({
      TRUST_PROXY: 'true',
      RATE_LIMITS: 'on',
      LOCAL_SIGN_IN: 'network',
    });
    let scene;
    const damages = fc.sample(damageTo(call), { seed: SEED + CALLS.indexOf(call), numRuns: RUNS });
    for (const damage of damages) {
      // The rate limits read the forged addresses too, but must not answer in the route's place.
      vi.advanceTimersByTime(60_000);
      scene ??= await setScene(server, 'open');
      const request = damage(await requestOf(scene, call, 'host'));
      const reply = await send(server, request);
      const sent = JSON.stringify(request).slice(0, 600);

      expect(reply.statusCode, `${sent}\n${server.logs.join('')}`).toBeLessThan(500);
      if (reply.statusCode >= 400 && route.includes(' /api/')) {
        expect(reply.json(), sent).toMatchObject({
          code: expect.any(String),
          message: expect.any(String),
          reason: expect.any(String),
        });
      }
      // The rest would otherwise meet only a missing bill or session.
      if (call.method === 'DELETE' && !(await scene.bill.read()).viewerId) scene = undefined;
    }
  },
);
