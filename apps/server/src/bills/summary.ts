import { paidTally, reckon, totalOf, type Bill, type BillSummary } from '@receipt-splitting/core';

type Amounts = Omit<BillSummary, 'shareCode' | 'title' | 'currency' | 'status' | 'createdAt'>;

interface Summary extends Omit<Amounts, 'shareCents' | 'owedCents' | 'dueCents'> {
  /** For those with any amount. */
  people: [participantId: string, shareCents: number, owedCents: number, dueCents: number][];
}

/** What a list shows of a bill's amounts, as the text that is stored with each write. */
export function summarise(bill: Bill): string {
  const reckoning = reckon(bill);
  const people = reckoning.balances.map((balance, seat): Summary['people'][number] => [
    balance.participantId,
    reckoning.shares[seat]!.totalCents,
    balance.owedCents,
    balance.dueCents,
  ]);
  return JSON.stringify({
    totalCents: totalOf(bill),
    ...paidTally(bill.participants, reckoning),
    toCollectCents: reckoning.toCollectCents,
    settled: reckoning.settled,
    people: people.filter(([, ...amounts]) => amounts.some((cents) => cents !== 0)),
  } satisfies Summary);
}

export function amountsFor(summary: string, participantId: string): Amounts {
  const { people, ...amounts } = JSON.parse(summary) as Summary;
  const [, shareCents = 0, owedCents = 0, dueCents = 0] =
    people.find(([id]) => id === participantId) ?? [];
  return { ...amounts, shareCents, owedCents, dueCents };
}
