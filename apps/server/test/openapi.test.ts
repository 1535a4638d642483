import { expect, test } from 'vitest';
import { z } from 'zod';
import { answerTo, requestOf, setScene, startWholeServer } from './routeCalls';
import { CALLS } from './routeTable';

const API_CALLS = CALLS.filter(({ pattern }) => /^\/(api|healthz)/.test(pattern));
const pathOf = (pattern) => pattern.replace(/:(\w+)/g, '{$1}');

async function startDescribedServer() {
  const server = await startWholeServer();
  const document = (await server.call(null, 'GET', '/openapi.json')).body;
  const operationOf = ({ method, pattern }) =>
    document.paths[pathOf(pattern)][method.toLowerCase()];

  /** Checks a value against the served JSON Schema, not against the source that it came from. */
  function expectValid(schema, value) {
    const whole = JSON.stringify({ ...schema, $defs: document.components.schemas });
    const local = JSON.parse(whole.replaceAll('#/components/schemas/', '#/$defs/'));
    expect(z.fromJSONSchema(local).safeParse(value).error?.issues).toBeUndefined();
  }

  function expectDeclared(call, { status, type, text }) {
    const declared = operationOf(call).responses[status];
    expect(declared, `${call.route} answering ${status}`).toBeDefined();
    expect(Object.keys(declared.content ?? {})).toEqual(text ? [type] : []);
    if (type === 'application/json') expectValid(declared.content[type].schema, JSON.parse(text));
  }

  return { server, document, operationOf, expectValid, expectDeclared };
}

test('the document names and summarises every call, and no page', async () => {
  const { document } = await startDescribedServer();
  const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ path, method, ...operation })),
  );
  expect(new Set(operations.map(({ method, path }) => `${method.toUpperCase()} ${path}`))).toEqual(
    new Set(API_CALLS.map(({ route }) => pathOf(route))),
  );
  expect(new Set(operations.map(({ operationId }) => operationId)).size).toBe(operations.length);

  for (const { path, summary, parameters = [], responses } of operations) {
    expect(summary).toBeTruthy();
    const inPath = parameters.filter((parameter) => parameter.in === 'path');
    expect(inPath.map(({ name }) => `{${name}}`)).toEqual(path.match(/{\w+}/g) ?? []);
    for (const { description } of Object.values(responses))
      expect(description).not.toBe('Default Response');
  }
});

test.each(API_CALLS.map((call) => [call.route, call]))(
  '%s does as it declares',
  async (_, call) => {
    const { server, operationOf, expectValid, expectDeclared } = await startDescribedServer();
    const { requestBody, security = [{}] } = operationOf(call);
    // The host goes last, since the host's call may delete the bill.
    const schemes = { expired: null, anonymous: undefined, guest: 'guest', host: 'session' };

    for (const status of ['locked', 'open']) {
      const scene = await setScene(server, status);
      const json = requestBody?.content['application/json'];
      if (json) expectValid(json.schema, (await requestOf(scene, call, 'host')).payload);

      for (const [role, scheme] of Object.entries(schemes)) {
        const answer = await answerTo(scene, call, role);
        expectDeclared(call, answer);
        if (status === 'locked' || role === 'expired') continue;
        const offered = security.some((way) => [undefined, scheme].includes(Object.keys(way)[0]));
        if (answer.status < 400) expect(offered, `security for ${role}`).toBe(true);
      }
    }
  },
);

test('so do the answers that need a history', async () => {
  const { server, expectDeclared } = await startDescribedServer();
  const scene = await setScene(server, 'open');
  const { bill, people } = scene;
  async function check(route, role, changes = {}) {
    const call = { ...CALLS.find((each) => each.route === route), ...changes };
    const answer = await answerTo(scene, call, role);
    expectDeclared(call, answer);
    return JSON.parse(answer.text);
  }
  const claim = 'PUT /api/bills/:shareCode/items/:itemId/claims/:participantId';

  expect((await check(claim, 'guest', { params: { itemId: 'b' }, body: {} })).claimedBy).toBe(
    'Patricia',
  );
  expect((await check(claim, 'guest', { body: { portions: 0 } })).field).toBe('portions');
  expect((await check(claim, 'guest', { params: { itemId: 'z' } })).code).toBe('item_not_found');
  expect((await check(claim, 'guest', { body: { a: 'a'.repeat(300_000) } })).code).toBe(
    'too_large',
  );

  await check(claim, 'member');
  await check('PUT /api/bills/:shareCode/status', 'host');
  await bill.call(bill.host, 'PUT', `/participants/${people.member.id}/paid`, { paid: true });
  await server.call(people.member, 'DELETE', '/me');
  const { participants } = await check('GET /api/bills/:shareCode', 'guest');
  expect(participants).toContainEqual(expect.objectContaining({ withdrawn: true, paid: true }));

  await check('POST /api/bills', 'host');
  expect((await check('GET /api/bills', 'host')).nextCursor).toBeTruthy();
});
