import websocket from '@fastify/websocket';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { publicOrigin } from './addresses';
import { BillService } from './bills/service';
import { openSqlite } from './db/sqlite';
import { compressAnswers } from './http/compression';
import { answerError, BODY_LIMIT_BYTES } from './http/errors';
import { protectAnswers } from './http/headers';
import { acceptJson } from './http/json';
import { loggerOptions, logRequests, type LogStream } from './http/logging';
import { createRateLimits } from './http/rateLimits';
import { createMemoryRooms } from './live/rooms';
import { registerRoutes } from './routes';
import type { Services } from './services';
import type { Settings } from './settings';

/** How long a stopping server waits for open requests and sockets. */
const CLOSE_GRACE_MS = 1000;

export function listeningPort(app: FastifyInstance): number | undefined {
  const address = app.server.address();
  return typeof address === 'object' ? address?.port : undefined;
}

async function acceptSockets(app: FastifyInstance): Promise<void> {
  await app.register(websocket, {
    // Clients only listen.
    options: { maxPayload: 1024 },
    preClose(done) {
      const { clients } = app.websocketServer;
      for (const socket of clients) socket.close(1001);
      // A phone that has lost its signal never answers the goodbye.
      const cutOff = setTimeout(() => {
        for (const socket of clients) socket.terminate();
        app.server.closeAllConnections();
      }, CLOSE_GRACE_MS).unref();
      app.server.once('close', () => clearTimeout(cutOff));
      done();
    },
  });
}

/** Opens the database and builds the server, which does not listen yet. `close()` releases both. */
export async function buildServer(
  settings: Settings,
  logStream?: LogStream,
): Promise<FastifyInstance> {
  const db = await openSqlite(settings.dataDir);
  const app = Fastify({
    logger: loggerOptions(settings.logLevel, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 60_000,
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: answerError,
  });
  app.addHook('onClose', () => db.destroy());
  app.decorateRequest('caller', null);
  app.decorateRequest('stored', null);
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(answerError);
  acceptJson(app);
  logRequests(app);
  compressAnswers(app);
  await acceptSockets(app);
  await protectAnswers(app, settings.publicUrl?.startsWith('https:') ?? false);

  const rooms = createMemoryRooms();
  const services: Services = {
    settings,
    db,
    rooms,
    bills: new BillService(db, rooms),
    limits: await createRateLimits(app, settings.rateLimits),
    shareUrl: (shareCode) =>
      `${publicOrigin(settings.publicUrl, listeningPort(app) ?? settings.port)}/b/${shareCode}`,
  };

  await registerRoutes(app, services);
  return app;
}
