import { sum } from '../money/allocate';
import { amountsBySeat, sharesOf } from './split';
import type { Balance, Bill, Participant, Reckoning } from './types';

/** After a payment, a difference of up to this many minor units is rounding. */
const ROUNDING = 3;

/** Owed minus paid, whoever's balance it is. */
export function gapOf({ owedCents, paidCents }: Omit<Balance, 'dueCents'>): number {
  const gap = owedCents - paidCents;
  return paidCents > 0 && Math.abs(gap) <= ROUNDING ? 0 : gap;
}

/** The shares, and where each person stands with the host, who paid the restaurant. */
export function reckon(bill: Bill): Reckoning {
  const { participants } = bill;
  const amounts = amountsBySeat(bill);
  const balances = participants.map(({ id }) => ({
    participantId: id,
    owedCents: 0,
    paidCents: 0,
    dueCents: 0,
  }));
  participants.forEach(({ payerId, paidCents }, seat) => {
    const balance = balances[payerId ? participants.findIndex(({ id }) => id === payerId) : seat]!;
    balance.owedCents += amounts[seat]!.totalCents;
    balance.paidCents += paidCents ?? 0;
  });

  let toCollectCents = amounts[participants.length]!.totalCents;
  participants.forEach(({ isHost, withdrawn }, seat) => {
    if (isHost) return;
    const gap = gapOf(balances[seat]!);
    toCollectCents += Math.max(gap, 0);
    if (!withdrawn) balances[seat]!.dueCents = gap;
  });

  return {
    ...sharesOf(participants, amounts),
    balances,
    toCollectCents,
    settled:
      bill.status === 'locked' && toCollectCents === 0 && balances.every((b) => b.dueCents === 0),
  };
}

/** "1/2 paid": those who owe something or are marked paid, and which of them are paid in full. */
export function paidTally(
  participants: readonly Participant[],
  { shares, balances }: Pick<Reckoning, 'shares' | 'balances'>,
): { paidCount: number; payerCount: number } {
  const payers = participants.filter(({ paid }, seat) => paid || shares[seat]!.totalCents > 0);
  const marked = new Set(participants.filter((p) => p.paid).map((p) => p.payerId ?? p.id));
  const paidUp = new Set(
    balances
      .filter((b) => marked.has(b.participantId) && gapOf(b) <= 0)
      .map((b) => b.participantId),
  );
  return {
    paidCount: sum(payers.map(({ id, payerId }) => Number(paidUp.has(payerId ?? id)))),
    payerCount: payers.length,
  };
}
