import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { Refused } from '../http/errors';
import { networkOf } from '../http/network';
import type { Settings } from '../settings';

/** A campus or a mobile network can share one address, and guests need no account. */
export const ACCOUNTS_PER_DAY = 100;
const DAY_MS = 24 * 60 * 60_000;

/** Who may make an account. Both calls throw a refusal. */
export interface SignUpGate {
  /** Asks ahead, so that a device is not left holding a passkey for an account that was refused. */
  check(request: FastifyRequest): void;
  /** Counts a new account against the request's network. */
  admit(request: FastifyRequest): void;
}

export function guardSignUpOpen({ signUp }: Settings): void {
  if (!signUp) throw new Refused({ status: 403, code: 'sign_up_closed', reason: 'signUpClosed' });
}

export function createSignUpGate(settings: Settings): SignUpGate {
  const made = new LRUCache<string, number>({ max: 50_000, ttl: DAY_MS, noUpdateTTL: true });

  function check(request: FastifyRequest): void {
    guardSignUpOpen(settings);
    const network = networkOf(request);
    if (!settings.rateLimits || (made.get(network) ?? 0) < ACCOUNTS_PER_DAY) return;
    throw new Refused({
      status: 429,
      code: 'rate_limited',
      reason: 'tooManyAccounts',
      values: { limit: ACCOUNTS_PER_DAY },
      retryAfterSeconds: Math.ceil(made.getRemainingTTL(network) / 1000),
    });
  }

  return {
    check,
    admit(request) {
      check(request);
      made.set(networkOf(request), (made.get(networkOf(request)) ?? 0) + 1);
    },
  };
}
