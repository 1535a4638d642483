import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { FastifyInstance } from 'fastify';

/** Anything shorter fits in one packet as it is. */
const MIN_LENGTH = 1400;

const toBrotli = promisify(brotliCompress);
const toGzip = promisify(gzip);

/** Best first. Browsers offer Brotli only over HTTPS and on localhost. */
const ENCODERS = [
  {
    name: 'br',
    encode: (text: string) => toBrotli(text, { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } }),
  },
  { name: 'gzip', encode: (text: string) => toGzip(text) },
];

function acceptedEncodings(header = ''): string[] {
  return header
    .split(',')
    .filter((entry) => !/;\s*q=0(\.0*)?\s*$/.test(entry))
    .map((entry) => entry.replace(/;.*/, '').trim().toLowerCase());
}

/** Compresses the pages and JSON that the server writes, off the event loop. */
export function compressAnswers(app: FastifyInstance): void {
  app.addHook('onSend', (request, reply, payload, done) => {
    if (typeof payload !== 'string' || payload.length < MIN_LENGTH) return done(null, payload);
    reply.header('vary', 'accept-encoding');
    const accepted = acceptedEncodings(request.headers['accept-encoding']);
    const encoder = ENCODERS.find(({ name }) => accepted.includes(name));
    if (!encoder) return done(null, payload);
    encoder.encode(payload).then((bytes) => {
      reply.header('content-encoding', encoder.name);
      done(null, bytes);
    }, done);
  });
}
