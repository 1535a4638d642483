import type { User } from '@receipt-splitting/core';
import type { FastifyRequest } from 'fastify';
import { hashToken } from '../secrets';
import type { Foundation } from '../http/foundation';
import { endedByDeletion } from './deletion';
import { LOCAL_PROVIDER, localSignInBar } from './localSignIn';
import { invalid, unauthorized } from './refusals';
import { userOfSession } from './store';

/** Someone who sent a token. A guest has no `user`. */
export interface Caller {
  tokenHash: string;
  user?: User;
}

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

const GUEST_TOKEN = /^[A-Za-z0-9_-]{32,256}$/;

/**
 * Reads the request's token. A session wins over a guest token; a dead session is refused.
 * `isDiner` lets a session through from a network on which someone is guessing them.
 */
export async function identify(
  services: Foundation,
  request: FastifyRequest,
  isDiner?: (caller: Caller) => Promise<boolean>,
): Promise<Caller | null> {
  const { authorization, 'x-guest-token': guestToken } = request.headers;
  if (authorization !== undefined && /^Bearer\b/i.test(authorization)) {
    const tokenHash = hashToken(authorization.slice('Bearer'.length).trim());
    const user = await userOfSession(services.db, tokenHash);
    await services.limits.screen('unknownToken', request, {
      secret: tokenHash,
      outcome: user ? 'right' : 'wrong',
      isNoGuess: user && isDiner && (() => isDiner({ tokenHash, user })),
    });
    if (!user) {
      const deleted = await endedByDeletion(services.db, tokenHash);
      throw unauthorized(deleted ? 'accountDeleted' : 'sessionEnded');
    }
    const reason = user.provider === LOCAL_PROVIDER && localSignInBar(services.settings, request);
    if (reason) throw unauthorized(reason);
    return { tokenHash, user };
  }
  if (guestToken === undefined) return null;
  if (typeof guestToken !== 'string' || !GUEST_TOKEN.test(guestToken)) {
    throw invalid('X-Guest-Token', 'guestTokenMalformed');
  }
  return { tokenHash: hashToken(guestToken) };
}

export function memberOf({ caller }: FastifyRequest): Required<Caller> {
  if (!caller?.user) throw unauthorized('accountNeeded');
  return { tokenHash: caller.tokenHash, user: caller.user };
}

/** An `onRequest` hook for routes that need an account. */
export function membersOnly(services: Foundation): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    request.caller = await identify(services, request);
    await services.limits.count(request.caller?.user ? 'caller' : 'stranger', request);
    memberOf(request);
  };
}
