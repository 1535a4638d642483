import { RULES_VERSION } from './split';
import type { Bill, Participant } from './types';

type Person = Pick<Participant, 'id' | 'displayName'>;

export function newParticipant({ id, displayName }: Person, now: string): Participant {
  return {
    id,
    displayName,
    isHost: false,
    paid: false,
    paidAt: null,
    paidCents: null,
    payerId: null,
    treated: false,
    vacant: false,
    withdrawn: false,
    joinedAt: now,
  };
}

export function newBill({
  host,
  now,
  ...details
}: Pick<Bill, 'id' | 'shareCode' | 'title' | 'currency' | 'payHandle'> & {
  host: Person;
  now: string;
}): Bill {
  return {
    ...details,
    status: 'draft',
    taxCents: 0,
    tipCents: 0,
    tipMode: 'proportional',
    tipPercent: null,
    serviceCents: 0,
    discountCents: 0,
    receiptTotalCents: null,
    splitUnclaimed: false,
    joiningClosed: false,
    rulesVersion: RULES_VERSION,
    createdAt: now,
    lockedAt: null,
    version: 0,
    contentsVersion: 0,
    items: [],
    adjustments: [],
    participants: [{ ...newParticipant(host, now), isHost: true }],
    claims: [],
  };
}
