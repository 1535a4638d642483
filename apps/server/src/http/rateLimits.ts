import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refused } from './errors';

/** A whole restaurant shares one address, so those allowances hold several tables of 50. */
export const ALLOWANCES = {
  caller: { perMinute: 1200, by: 'caller', what: 'requests' },
  stranger: { perMinute: 3000, by: 'address', what: 'requests from this network' },
  signIn: { perMinute: 200, by: 'address', what: 'sign-ins from this network' },
  join: { perMinute: 300, by: 'address', what: 'joins from this network' },
  unknownToken: { perMinute: 300, by: 'address', what: 'expired sign-ins from this network' },
  unknownCode: { perMinute: 300, by: 'address', what: 'unknown links from this network' },
} as const;

export type Allowance = keyof typeof ALLOWANCES;

export interface RateLimits {
  /** Counts the request, and throws a 429 once the allowance is used up. */
  count(allowance: Allowance, request: FastifyRequest): Promise<void>;
}

type Counter = ReturnType<FastifyInstance['createRateLimit']>;

export async function createRateLimits(
  app: FastifyInstance,
  enabled: boolean,
): Promise<RateLimits> {
  if (!enabled) return { count: async () => {} };
  await app.register(rateLimit, { global: false });
  const counters = Object.fromEntries(
    Object.entries(ALLOWANCES).map(([name, { perMinute, by }]) => [
      name,
      app.createRateLimit({
        max: perMinute,
        timeWindow: 60_000,
        keyGenerator: (request) => (by === 'caller' && request.caller?.tokenHash) || request.ip,
      }),
    ]),
  ) as Record<Allowance, Counter>;

  return {
    async count(allowance, request) {
      const state = await counters[allowance](request);
      if (state.isAllowed || !state.isExceeded) return;
      const { perMinute, what } = ALLOWANCES[allowance];
      throw new Refused({
        status: 429,
        code: 'rate_limited',
        message: `Too many ${what} (${perMinute} a minute). Try again in ${state.ttlInSeconds} s.`,
        retryAfterSeconds: state.ttlInSeconds,
      });
    },
  };
}
