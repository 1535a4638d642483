import swagger, { type SwaggerTransform, type SwaggerTransformObject } from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../../../../package.json';
import { SHARE_CODE } from '../secrets';
import type { Services } from '../services';
import { problemAnswer } from './answers';
import { ANY_TOKEN_OR_NONE, SECURITY_SCHEMES } from './security';

const REFUSALS = {
  400: 'Bad input; `field` names it',
  401: 'A session is missing or has ended, or the sign-in was refused',
  403: 'The caller may not do this',
  404: 'No such bill, item, person or photo. A draft is found only by its host',
  409: 'The bill’s state or a quota does not allow it; `code` says why',
  413: 'The body is too large',
  414: 'A code or id in the path is far too long',
  415: 'The body is of another type',
  423: 'The bill is locked',
  424: 'The sign-in provider did not answer',
  426: 'The request is not a WebSocket upgrade',
  429: 'Past a limit; `Retry-After` gives the seconds to wait',
  503: 'The server cannot do this now. Repeat the call later',
  507: 'The server has no room for more of these',
};

type Status = keyof typeof REFUSALS;

declare module 'fastify' {
  interface FastifySchema {
    /** The refusals of this call alone. Those that follow from its shape are added to them. */
    refusals?: readonly Status[];
  }
}

const component = (name: string) => ({ $ref: `#/components/schemas/${name}` });
const problem = component(problemAnswer.meta()!.id!);
const shareCode = { type: 'string', pattern: SHARE_CODE.source } as const;

/** Adds what whole groups of routes have in common, so that no route repeats it. */
const describeRoute: SwaggerTransform = (input) => {
  const { schema, url } = jsonSchemaTransform(input);
  if (!schema?.tags) return { schema, url };
  const onBill = url.includes(':shareCode');
  const statuses: Status[] = [400, 429, 503, ...(schema.refusals ?? [])];
  if (schema.security) statuses.push(401);
  if (input.route.method !== 'GET') statuses.push(413, 415);
  if (onBill) statuses.push(404, 414);

  const refusals = statuses.map((status) => [
    status,
    { ...problem, description: REFUSALS[status] },
  ]);
  // A named schema becomes a bare reference, which leaves the answer without its description.
  const declared = input.schema.response as Record<string, { description?: string }>;
  const answers = Object.entries(schema.response as Record<string, object>).map(
    ([status, answer]) => [status, { ...answer, description: declared[status]?.description }],
  );
  schema.response = Object.fromEntries([...answers, ...refusals]);
  if (onBill) {
    const { properties } = (schema.params ?? {}) as { properties?: object };
    schema.params = { type: 'object', properties: { shareCode, ...properties } };
  }
  return { schema, url };
};

/** Every named schema is emitted a second time, as an input, and no request uses one. */
const withAnswerSchemas: SwaggerTransformObject = (input) => {
  const document = jsonSchemaTransformObject(input);
  const { schemas } = (document as { components: { schemas: Record<string, unknown> } }).components;
  for (const name of Object.keys(schemas)) if (name.endsWith('Input')) delete schemas[name];
  return document;
};

const asJson = (description: string, schema: { $ref: string }) => ({
  description,
  content: { 'application/json': { schema } },
});

/** OpenAPI has no words for a WebSocket, so this describes the handshake and what follows it. */
const LIVE_OPERATION = {
  operationId: 'followBill',
  tags: ['Bill'],
  summary: 'Follow a bill over a WebSocket',
  security: ANY_TOKEN_OR_NONE,
  parameters: [{ name: 'shareCode', in: 'path', required: true, schema: shareCode }],
  responses: {
    101: asJson(
      'Each text frame is a message. Heartbeats have no events',
      component('BillMessage'),
    ),
    ...Object.fromEntries(
      ([400, 401, 404, 426, 429, 503] as const).map((status) => [
        status,
        asJson(REFUSALS[status], problem),
      ]),
    ),
  },
};

/** Serves an OpenAPI document of the tagged routes that are registered after this call. */
export async function describeApi(app: FastifyInstance, { limits }: Services): Promise<void> {
  // Answer schemas are checked by the compiler and the tests, at no cost to a 10,000-claim bill.
  app.setSerializerCompiler(() => JSON.stringify);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Receipt Splitting',
        version: manifest.version,
        description: `${manifest.description}. Later releases may add fields to answers.`,
      },
      components: { securitySchemes: SECURITY_SCHEMES },
      paths: { '/api/bills/{shareCode}/live': { get: LIVE_OPERATION } },
    },
    hideUntagged: true,
    transform: describeRoute,
    transformObject: withAnswerSchemas,
  });

  const schema = {
    operationId: 'getOpenApi',
    tags: ['Server'],
    summary: 'Read this document',
    response: { 200: z.looseObject({ openapi: z.string() }).describe('An OpenAPI 3.1 document') },
  };
  app.get('/api/openapi.json', { schema }, async (request) => {
    await limits.count('stranger', request);
    return app.swagger();
  });
}
