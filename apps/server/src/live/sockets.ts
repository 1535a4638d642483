import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';

/** A phone that has lost its signal never answers a goodbye. */
const GOODBYE_GRACE_MS = 1000;
/** Well within the 10 s after which a container is killed. */
const REQUEST_GRACE_MS = 5000;
const SWEEP_EVERY_MS = 50;

/** Sends sockets away, so that their clients reconnect, and lets open requests finish. */
function drain({ server, websocketServer }: FastifyInstance): void {
  const began = performance.now();
  // Repeated, because a request under way may yet become a socket or an idle connection.
  const sweeper = setInterval(() => {
    const waited = performance.now() - began;
    for (const socket of websocketServer.clients) {
      if (waited > GOODBYE_GRACE_MS && socket.readyState === socket.CLOSING) socket.terminate();
      else socket.close(1001);
    }
    if (waited > REQUEST_GRACE_MS) server.closeAllConnections();
    else server.closeIdleConnections();
  }, SWEEP_EVERY_MS).unref();
  server.once('close', () => clearInterval(sweeper));
}

export async function acceptSockets(app: FastifyInstance): Promise<void> {
  await app.register(websocket, {
    // Clients only listen.
    options: { maxPayload: 1024 },
    preClose: async () => drain(app),
  });
}
