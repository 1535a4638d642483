import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { publicOrigin } from './addresses';
import { BillService } from './bills/service';
import { openDataFolder } from './db/dataFolder';
import { openPostgres } from './db/postgres';
import { remoteStorage } from './db/storage';
import { compressAnswers } from './http/compression';
import { answerError, BODY_LIMIT_BYTES } from './http/errors';
import { protectAnswers } from './http/headers';
import { acceptJson } from './http/json';
import { loggerOptions, logRequests, type LogStream } from './http/logging';
import { trustedProxies, warnOfProxyMismatch } from './http/proxy';
import { createRateLimits } from './http/rateLimits';
import { openPostgresRooms } from './live/postgresRooms';
import { createMemoryRooms } from './live/rooms';
import { acceptSockets } from './live/sockets';
import { registerRoutes } from './routes';
import type { Services } from './services';
import type { Settings } from './settings';

// A log that cannot be written, as on a full disk, must not end the process.
process.stdout.on('error', () => {});

export function listeningPort(app: FastifyInstance): number | undefined {
  const address = app.server.address();
  return typeof address === 'object' ? address?.port : undefined;
}

/** Opens the database and builds the server, which does not listen yet. `close()` releases both. */
export async function buildServer(
  settings: Settings,
  logStream: LogStream = process.stdout,
): Promise<FastifyInstance> {
  const { databaseUrl } = settings;
  const storage = databaseUrl
    ? remoteStorage(await openPostgres(databaseUrl))
    : await openDataFolder(settings.dataDir);
  const { db } = storage;
  const app = Fastify({
    logger: loggerOptions(settings.logLevel, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies(settings),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 60_000,
    // An answer that nobody reads would stay in memory. Sockets have their heartbeat instead.
    connectionTimeout: 60_000,
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: answerError,
  });
  const rooms = databaseUrl
    ? await openPostgresRooms(db, databaseUrl, app.log)
    : createMemoryRooms(db);
  app.addHook('onClose', () => rooms.close().then(() => storage.close()));
  app.decorateRequest('caller', null);
  app.decorateRequest('stored', null);
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(answerError);
  acceptJson(app);
  logRequests(app);
  warnOfProxyMismatch(app, settings);
  await compressAnswers(app);
  await acceptSockets(app);
  await protectAnswers(app, settings.publicUrl?.startsWith('https:') ?? false);

  const services: Services = {
    settings,
    db,
    storage,
    rooms,
    bills: new BillService(storage, rooms, settings.quotas.accountBills),
    limits: await createRateLimits(app, settings.rateLimits),
    shareUrl: (shareCode) =>
      `${publicOrigin(settings.publicUrl, listeningPort(app) ?? settings.port)}/b/${shareCode}`,
  };

  await registerRoutes(app, services);
  return app;
}
