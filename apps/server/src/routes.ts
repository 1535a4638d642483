import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { accountRoutes } from './accounts/routes';
import { signInRoutes } from './accounts/signInRoutes';
import { dashboardRoutes } from './bills/dashboardRoutes';
import { billRoutes } from './bills/routes';
import { liveRoutes } from './live/routes';
import { describeApi } from './openapi/document';
import { photoRoutes } from './photos/routes';
import type { Services } from './services';
import { appPages } from './web/appPages';
import { associations } from './web/associations';
import { guestPage } from './web/guestPage';

const API = [signInRoutes, accountRoutes, photoRoutes, dashboardRoutes, billRoutes, liveRoutes];
const PAGES = [associations, guestPage, appPages];

const health = {
  operationId: 'getHealth',
  tags: ['Server'],
  summary: 'Check that the server and its database answer',
  response: { 200: z.object({ status: z.literal('ok') }).describe('They do') },
};

/** Every address that the server answers. */
export async function registerRoutes(app: FastifyInstance, services: Services): Promise<void> {
  await describeApi(app, services);
  app.get('/healthz', { schema: health }, async () => {
    await services.db.selectFrom('bills').select('id').limit(1).execute();
    return { status: 'ok' };
  });
  for (const routes of API) await app.register(routes, { prefix: '/api', services });
  for (const routes of PAGES) await app.register(routes, { services });
}
