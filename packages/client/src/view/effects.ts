import {
  applyEvents,
  decide,
  formatAmount,
  splitBill,
  type BillView,
} from '@receipt-splitting/core';
import type { BillCommand } from '../api/routes';
import type { BreakdownLine } from './breakdown';
import { peopleOf } from './people';

/** The totals that the viewer's command would move, and by how much. None if it would be refused. */
export function effectsOf(bill: BillView, command: BillCommand, locale: string): BreakdownLine[] {
  const actor = { participantId: bill.viewerId, signedIn: true };
  const decision = decide(bill, actor, command, new Date().toISOString());
  if (!decision.ok) return [];

  const money = (cents: number): string => formatAmount(cents, bill.currency, locale);
  const change = (key: string, label: string, from: number, to: number): BreakdownLine[] => {
    const amount = (to > from ? '+' : '−') + money(Math.abs(to - from));
    return from === to ? [] : [{ key, label, detail: `${money(to)} in all`, amount }];
  };
  const people = peopleOf(bill);
  const before = new Map(bill.shares.map((share) => [share.participantId, share.totalCents]));
  const { shares, unassigned } = splitBill(applyEvents(bill, decision.events));
  return [
    ...shares.flatMap(({ participantId: id, totalCents }) =>
      change(id, people.get(id)!.name, before.get(id)!, totalCents),
    ),
    ...change('', 'Unclaimed', bill.unassigned.totalCents, unassigned.totalCents),
  ];
}
