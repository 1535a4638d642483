import { applyEvents, decide, newBill, reckon } from '@receipt-splitting/core';

export const NOW = '2027-01-01T20:00:00.000Z';
export const HOST = { participantId: 'host', signedIn: true };

export const claim = (itemId, participantId, rest = {}) => ({
  type: 'claim',
  itemId,
  participantId,
  ...rest,
});

export const viewOf = (bill, viewerId) => ({
  ...bill,
  ...reckon(bill),
  viewerId,
  notice: null,
  shareUrl: 'http://localhost/b/code',
});

/** The bill after the host has run these commands. */
export function after(bill, ...commands) {
  for (const command of commands) {
    const decision = decide(bill, HOST, command, NOW);
    if (!decision.ok) throw new Error(decision.refusal.reason);
    bill = applyEvents(bill, decision.events);
  }
  return viewOf(bill, bill.viewerId ?? null);
}

/** An open $80 bill with Ana hosting, seen by Sam. A person's id is their name in lower case. */
export function dinner({ guests = ['Sam', 'Kim'], currency = 'USD', ...contents } = {}) {
  const host = { id: 'host', displayName: 'Ana' };
  const draft = newBill({
    id: 'b',
    shareCode: 'code',
    title: 'Dinner',
    currency,
    payHandle: '@ana',
    host,
    now: NOW,
  });
  const items = [
    { id: 'nachos', name: 'Nachos', quantity: 1, priceCents: 1200 },
    { id: 'drinks', name: 'Margaritas', quantity: 4, priceCents: 4800 },
    { id: 'steak', name: 'Steak', quantity: 1, priceCents: 2000 },
  ];
  return after(
    { ...draft, viewerId: 'sam' },
    {
      type: 'setContents',
      contents: { items, taxCents: 800, tipCents: 1600, tipMode: 'proportional', ...contents },
    },
    { type: 'setStatus', status: 'open' },
    ...guests.map((displayName) => ({
      type: 'addPerson',
      id: displayName.toLowerCase(),
      displayName,
    })),
  );
}
