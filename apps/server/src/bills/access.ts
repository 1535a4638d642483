import { reckon, type BillView } from '@receipt-splitting/core';
import type { FastifyRequest } from 'fastify';
import { identify, type Caller } from '../accounts/caller';
import { billNotFound } from '../http/errors';
import type { Services } from '../services';
import { actorOn, noticeFor, type StoredBill } from './stored';

declare module 'fastify' {
  interface FastifyRequest {
    /** The bill that the route's `:shareCode` names, as it was when the request arrived. */
    stored: StoredBill | null;
  }
}

function shareCodeOf(request: FastifyRequest): string {
  return (request.params as { shareCode: string }).shareCode;
}

export function hasJoined(stored: StoredBill | undefined, caller: Caller | null): boolean {
  return stored !== undefined && actorOn(stored, caller).participantId !== null;
}

/** Finds the bill that the URL names and counts the request: for page, API and socket alike. */
export async function lookUpBill(
  { bills, limits }: Services,
  request: FastifyRequest,
): Promise<StoredBill | undefined> {
  const { caller } = request;
  const stored = await bills.find(shareCodeOf(request), caller);
  const joined = hasJoined(stored, caller);
  await limits.screen('unknownCode', request, {
    secret: shareCodeOf(request),
    outcome: !stored ? 'wrong' : stored.bill.status === 'draft' ? 'private' : 'right',
    isNoGuess: () => joined,
  });
  // Anyone can invent a guest token, so it earns its own allowance only once it has joined.
  if (stored) await limits.count(caller?.user || joined ? 'caller' : 'stranger', request);
  return stored;
}

/** An `onRequest` hook for the API routes under one bill. */
export function readersOnly(services: Services): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    request.caller = await identify(services, request, async (caller) =>
      hasJoined(await services.bills.find(shareCodeOf(request), caller), caller),
    );
    request.stored = (await lookUpBill(services, request)) ?? null;
    billOf(request);
  };
}

export function billOf(request: FastifyRequest): StoredBill {
  if (!request.stored) throw billNotFound();
  return request.stored;
}

export function viewOf(services: Services, stored: StoredBill, caller: Caller | null): BillView {
  return {
    ...stored.bill,
    ...reckon(stored.bill),
    viewerId: actorOn(stored, caller).participantId,
    notice: noticeFor(stored, caller),
    shareUrl: services.shareUrl(stored.bill.shareCode),
  };
}
