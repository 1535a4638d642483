import type { FastifyInstance, FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

type Fields = { err?: Error } & Partial<Record<'req' | 'status' | 'ms', unknown>>;

/**
 * Libraries log too: a request's headers among the fields, a URL in the text, or a bare error, whose
 * message then becomes the text. So a line keeps only the fields that are known to be safe.
 */
function withoutData([first, second]: unknown[]): [Fields, string] {
  const { err, req, status, ms }: Fields = first instanceof Error ? { err: first } : Object(first);
  const text = [first, second].find((part) => typeof part === 'string');
  const usable = text !== undefined && text !== err?.message;
  return [{ err, req, status, ms }, usable ? text.replace(/\/\S+/g, '/…') : 'failed'];
}

/**
 * A share code opens a bill, so logs hold a route's pattern and never its URL. An error's message
 * may quote data, so only its kind and its stack frames are kept.
 */
export function loggerOptions(level: string, stream?: LogStream): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    hooks: {
      logMethod(parts, log) {
        log.apply(this, withoutData(parts));
      },
    },
    serializers: {
      req: (request: FastifyRequest) => ({
        method: request.method,
        route: request.routeOptions?.url,
      }),
      err: ({ name, code, message, stack }) => ({
        type: name,
        message: code ?? '',
        stack: (stack?.replace(message, '').match(/^ {4}at .*$/gm) ?? []).join('\n'),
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
