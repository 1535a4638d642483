import { applyEvents, decide, newBill, splitBill } from '../src';

export const NOW = '2027-01-01T20:00:00.000Z';
export const as = (id) => ({ participantId: id, signedIn: id === 'host' });

export const claim = (itemId, participantId, more = {}) => ({
  type: 'claim',
  itemId,
  participantId,
  ...more,
});
export const contents = (items, more = {}) => ({
  type: 'setContents',
  contents: { items, taxCents: 0, tipCents: 0, tipMode: 'proportional', ...more },
});
export const treat = (participantId, treated = true) => ({
  type: 'setTreated',
  participantId,
  treated,
});
export const pay = (participantId, paidCents) => ({
  type: 'setPaid',
  participantId,
  paid: true,
  paidCents,
});
export const link = (participantId, payerId) => ({ type: 'setPayer', participantId, payerId });
export const remove = (participantId, moveClaimsTo) => ({
  type: 'removePerson',
  participantId,
  moveClaimsTo,
});
export const LOCK = { type: 'setStatus', status: 'locked' };
export const UNLOCK = { type: 'setStatus', status: 'open' };

export const MENU = [
  { id: 'steak', name: 'Steak', quantity: 1, priceCents: 3000 },
  { id: 'nachos', name: 'Nachos', quantity: 1, priceCents: 1000 },
  { id: 'drinks', name: 'Margarita', quantity: 4, priceCents: 4800 },
];

/** The bill after the host has run these commands. */
export function after(bill, ...commands) {
  return commands.reduce((current, command) => {
    const decision = decide(current, as('host'), command, NOW);
    if (!decision.ok) throw new Error(decision.refusal.reason);
    return applyEvents(current, decision.events);
  }, bill);
}

export const draft = newBill({
  id: 'b',
  shareCode: 'c',
  title: 'Dinner',
  currency: 'USD',
  payHandle: null,
  host: { id: 'host', displayName: 'Maya' },
  now: NOW,
});

/** An open bill of the menu, with the host, Sam and another Sam. */
export const table = after(
  draft,
  contents(MENU),
  UNLOCK,
  { type: 'addPerson', id: 'sam', displayName: 'Sam' },
  { type: 'addPerson', id: 'sam2', displayName: 'sam' },
);

export const owed = (bill) => splitBill(bill).shares.map((share) => share.totalCents);
export const refusal = (bill, who, command) => decide(bill, as(who), command, NOW).refusal;
