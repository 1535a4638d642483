import type { FastifyRequest } from 'fastify';
import { billOf, readersOnly } from '../bills/access';
import { readVersions } from '../bills/read';
import { billNotFound, Refused } from '../http/errors';
import { networkOf } from '../http/network';
import type { Routes } from '../services';
import { Audience, HEARTBEAT_SHIFTS } from './audience';
import { Seats, type Seat } from './seats';

function seatOf(request: FastifyRequest): Seat {
  return { bill: billOf(request).bill.shareCode, address: networkOf(request) };
}

export const liveRoutes: Routes = async (app, { services }) => {
  const seats = new Seats(services.settings.socketLimits);
  const audience = new Audience((codes) => readVersions(services.db, codes));
  services.rooms.subscribe(audience);
  const timer = setInterval(() => {
    audience.heartbeat().catch((err: unknown) => app.log.error({ err }, 'heartbeat failed'));
  }, services.settings.heartbeatMs / HEARTBEAT_SHIFTS).unref();
  app.addHook('onClose', async () => clearInterval(timer));

  app.route({
    method: 'GET',
    url: '/bills/:shareCode/live',
    onRequest: readersOnly(services),
    // Not async: no other socket may come between this check and the taking of the seat.
    preHandler: (request, _reply, done) =>
      done(
        billOf(request).bill.status === 'draft' ? billNotFound() : seats.refusal(seatOf(request)),
      ),
    handler: async () => {
      throw new Refused({ status: 426, code: 'invalid', reason: 'webSocketOnly' });
    },
    wsHandler: (socket, request) => {
      const seat = seatOf(request);
      socket.on('close', seats.take(seat));
      // The request lives as long as its socket, and must not hold a whole bill for that long.
      request.stored = null;
      return audience.admit(seat.bill, socket);
    },
  });
};
