import { billOf, readersOnly } from '../bills/access';
import { readVersions } from '../bills/read';
import { billNotFound, Refused } from '../http/errors';
import type { Routes } from '../services';
import { Audience } from './audience';

/** Ten tabs for each of 50 people. Anyone past it still follows the bill by polling. */
const MAX_SOCKETS_PER_BILL = 500;

export const liveRoutes: Routes = async (app, { services }) => {
  const audience = new Audience(services.rooms, (codes) => readVersions(services.db, codes));
  const timer = setInterval(() => {
    audience.heartbeat().catch((err: unknown) => app.log.error({ err }, 'heartbeat failed'));
  }, services.settings.heartbeatMs).unref();
  app.addHook('onClose', async () => clearInterval(timer));

  app.route({
    method: 'GET',
    url: '/bills/:shareCode/live',
    onRequest: readersOnly(services),
    preHandler: async (request) => {
      const { bill } = billOf(request);
      if (bill.status === 'draft') throw billNotFound();
      if (audience.sizeOf(bill.shareCode) >= MAX_SOCKETS_PER_BILL) {
        const message = `A bill has at most ${MAX_SOCKETS_PER_BILL} live connections`;
        throw new Refused({ status: 429, code: 'rate_limited', message });
      }
    },
    handler: async () => {
      throw new Refused({ status: 426, code: 'invalid', message: 'Connect with a WebSocket' });
    },
    wsHandler: (socket, request) => {
      const { shareCode } = billOf(request).bill;
      // The request lives as long as its socket, and must not hold a whole bill for that long.
      request.stored = null;
      return audience.admit(shareCode, socket);
    },
  });
};
