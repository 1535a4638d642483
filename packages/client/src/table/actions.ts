import { decide, type BillView } from '@receipt-splitting/core';
import type { Words } from '@receipt-splitting/words';
import type { BillCommand } from '../api/routes';
import { peopleOf } from './people';

/** Whether the rules would take this from the viewer now. A control shows only when they would. */
export function allows(bill: BillView, command: BillCommand): boolean {
  return decide(bill, { participantId: bill.viewerId, signedIn: false }, command, '').ok;
}

/** On one person's breakdown: the viewer's way to start or stop paying for them, or being paid for. */
export function payerAction(
  bill: BillView,
  participantId: string,
  words: Words,
): { label: string; command: BillCommand } | null {
  const { viewerId } = bill;
  const payerId = bill.participants.find(({ id }) => id === participantId)?.payerId;
  const person = peopleOf(bill, words).get(participantId);
  const isParty = person?.isViewer || payerId === viewerId;
  if (!person || !viewerId || (payerId ? !isParty : person.isViewer)) return null;

  // Once the payer has paid, ending the link would ask for that money again: the host can.
  if (bill.participants.some(({ id, paidCents }) => id === payerId && paidCents)) return null;

  const command = { type: 'setPayer', participantId, payerId: payerId ? null : viewerId } as const;
  const key = !payerId ? 'payFor' : person.isViewer ? 'payMyOwn' : 'stopPayingFor';
  return allows(bill, command)
    ? { label: words.say(`pay.${key}`, { name: person.name }), command }
    : null;
}
