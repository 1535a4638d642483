import type { FastifyInstance, FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/**
 * A share code opens a bill, so logs hold a route's pattern and never its URL. An error's message
 * may quote data, so only its kind and its stack frames are kept.
 */
export function loggerOptions(level: string, stream?: LogStream): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    redact: { paths: ['path', 'url'], remove: true },
    serializers: {
      req: (request: FastifyRequest) => ({
        method: request.method,
        route: request.routeOptions?.url,
      }),
      err: (error) => ({
        type: error.name,
        message: error.code ?? '',
        stack: (error.stack?.match(/^ {4}at .*$/gm) ?? []).join('\n'),
      }),
    },
  };
}

export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', async (request, reply) => {
    const ms = Math.round(reply.elapsedTime);
    request.log.info({ req: request, status: reply.statusCode, ms }, 'request');
  });
}
