import { errorCodes, type FastifyInstance } from 'fastify';

/**
 * Accepts JSON bodies only. An empty one is none, whatever its type: some clients label every request
 * JSON, and some proxies send every request in chunks.
 */
export function acceptJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') done(null, undefined);
      else void parse(request, body, done);
    },
  );
  app.addContentTypeParser('*', (_request, body, done) => {
    const accept = (): void => done(null, undefined);
    body.once('end', accept).once('data', () => {
      body.off('end', accept);
      done(new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE());
    });
  });
}
