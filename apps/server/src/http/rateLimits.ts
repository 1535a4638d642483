import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refused } from './errors';
import { Guesses, MINUTE_MS } from './guesses';
import { networkOf } from './network';

/** A whole restaurant shares one address, so those allowances hold several tables of 50. */
export const ALLOWANCES = {
  caller: { perMinute: 1200, reason: 'tooManyRequests' },
  stranger: { perMinute: 3000, reason: 'tooManyNetworkRequests' },
  signIn: { perMinute: 200, reason: 'tooManySignIns' },
  join: { perMinute: 300, reason: 'tooManyJoins' },
  unknownToken: { perMinute: 300, reason: 'tooManyExpiredSignIns' },
  unknownCode: { perMinute: 300, reason: 'tooManyUnknownLinks' },
} as const;

type Allowance = keyof typeof ALLOWANCES;
type Secret = 'unknownToken' | 'unknownCode';
type Counted = Exclude<Allowance, Secret>;

export interface Attempt {
  secret: string;
  /** `private` is right for this caller alone, so the rest of their network gains nothing by it. */
  outcome: 'right' | 'private' | 'wrong';
  /** Whether the caller has other proof, such as a place on the bill in question. */
  isNoGuess?(): boolean | Promise<boolean>;
}

/** Both calls throw a 429 once the allowance is used up. */
export interface RateLimits {
  count(allowance: Counted, request: FastifyRequest): Promise<void>;
  /** Past the allowance, right and wrong secrets get the same answer, so guessing shows nothing. */
  screen(allowance: Secret, request: FastifyRequest, attempt: Attempt): Promise<void>;
}

function tooMany(allowance: Allowance, seconds: number): Refused {
  const { perMinute, reason } = ALLOWANCES[allowance];
  return new Refused({
    status: 429,
    code: 'rate_limited',
    reason,
    values: { perMinute, seconds },
    retryAfterSeconds: seconds,
  });
}

/** A flood on one bill leaves the pages and sockets of the next table alone. */
function networkAndBill(request: FastifyRequest): string {
  const { shareCode = '' } = request.params as { shareCode?: string };
  return `${networkOf(request)} ${shareCode}`;
}

export async function createRateLimits(
  app: FastifyInstance,
  enabled: boolean,
): Promise<RateLimits> {
  if (!enabled) return { count: async () => {}, screen: async () => {} };
  await app.register(rateLimit, { global: false, timeWindow: MINUTE_MS });
  const counter = (allowance: Counted, keyGenerator: (request: FastifyRequest) => string) =>
    app.createRateLimit({ max: ALLOWANCES[allowance].perMinute, keyGenerator });
  const counters = {
    caller: counter('caller', ({ caller }) => caller!.tokenHash),
    stranger: counter('stranger', networkAndBill),
    signIn: counter('signIn', networkOf),
    join: counter('join', networkAndBill),
  };
  const tried = {
    unknownToken: new Guesses(ALLOWANCES.unknownToken.perMinute),
    unknownCode: new Guesses(ALLOWANCES.unknownCode.perMinute),
  };

  return {
    async count(allowance, request) {
      const state = await counters[allowance](request);
      if (!state.isAllowed && state.isExceeded) throw tooMany(allowance, state.ttlInSeconds);
    },
    async screen(allowance, request, { secret, outcome, isNoGuess }) {
      const [guesses, network] = [tried[allowance], networkOf(request)];
      const seconds = guesses.secondsToWait(network, secret);
      if (seconds > 0 && !(await isNoGuess?.())) throw tooMany(allowance, seconds);
      if (outcome === 'right') guesses.wasRight(network, secret);
      if (outcome === 'wrong') guesses.wasWrong(network, secret);
    },
  };
}
