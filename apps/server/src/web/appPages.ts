import { join } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Refused } from '../http/errors';
import type { Routes } from '../services';
import { notBuilt, readIndex } from './builds';
import { contentPolicy, inlineHashes } from './policy';

/** Expo names its scripts and fonts after their contents. */
const HASHED_NAME = /^[^?]*[.-][\da-f]{32}\.\w+$/;

/** The app routes in the browser: any other path that is not a file's is one of its screens. */
function isScreen({ method, url }: FastifyRequest): boolean {
  const path = url.replace(/\?.*/, '');
  return ['GET', 'HEAD'].includes(method) && !/^\/(api|b)(\/|$)|\.\w+$/.test(path);
}

/** The app's web build, and the answer to every address that nothing else serves. */
export const appPages: Routes = async (app, { services }) => {
  const root = join(services.settings.webDir, 'app');
  const index = readIndex(root);
  const sources = {
    'script-src': ["'self'", ...inlineHashes(index ?? '', 'script')],
    // react-native-web writes its styles as it runs.
    'style-src': ["'self'", "'unsafe-inline'"],
    // A chosen or captured photo is read back from its local address.
    'connect-src': ['data:', 'blob:'],
    'font-src': ["'self'", 'data:'],
    'manifest-src': ["'self'"],
    'img-src': ["'self'", 'data:', 'blob:'],
  };

  async function sendIndex(request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
    if (!index) throw notBuilt('The app');
    return reply
      .code(200)
      .type('text/html; charset=utf-8')
      .header('content-security-policy', contentPolicy(request, sources))
      .send(index);
  }

  // A worker obeys the policy of its own file. The recogniser's loads its models and compiles them.
  app.addHook('onRequest', async (request, reply) => {
    if (request.url.startsWith('/scanner/')) {
      reply.header(
        'content-security-policy',
        contentPolicy(request, { 'script-src': ["'self'", "'wasm-unsafe-eval'"] }),
      );
    }
  });
  app.addHook('onSend', async (request, reply) => {
    // A worker obeys the policy of its own file, and this one fetches the app from here.
    if (request.url === '/sw.js')
      reply.header('content-security-policy', contentPolicy(request, {}));
    reply.header('vary', 'accept-encoding');
    if (reply.statusCode === 200 && HASHED_NAME.test(request.url)) {
      reply.header('cache-control', 'public, max-age=31536000, immutable');
    }
  });
  if (index) await app.register(staticFiles, { root, index: false, preCompressed: true });
  app.get('/', sendIndex);
  app.get('/index.html', sendIndex);
  app.setNotFoundHandler(async (request, reply) => {
    if (isScreen(request)) return sendIndex(request, reply);
    throw new Refused({ status: 404, code: 'not_found', reason: 'nothingHere' });
  });
};
