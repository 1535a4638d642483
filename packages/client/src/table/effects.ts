import { applyEvents, decide, reckon, type BillView } from '@receipt-splitting/core';
import type { Words } from '@receipt-splitting/words';
import type { BillCommand } from '../api/routes';
import type { AmountLine } from './breakdown';
import { moneyOf } from './money';
import { peopleOf } from './people';
import { leftCentsOf } from './progress';

/** Every total that the viewer's command would move, and by how much. None if it would be refused. */
export function effectsOf(bill: BillView, command: BillCommand, words: Words): AmountLine[] {
  const actor = { participantId: bill.viewerId, signedIn: true };
  const decision = decide(bill, actor, command, new Date().toISOString());
  if (!decision.ok) return [];

  const money = moneyOf(bill, words);
  const change = (key: string, label: string, from: number, to: number): AmountLine[] => {
    const detail = words.say('host.fromTo', { from: money(from), to: money(to) });
    const amount = (to > from ? '+' : '') + money(to - from);
    return from === to ? [] : [{ key, label, detail, amount }];
  };
  const people = peopleOf(bill, words);
  const changed = applyEvents(bill, decision.events);
  const next = { ...changed, ...reckon(changed) };
  const after = new Map(next.shares.map((share) => [share.participantId, share.totalCents]));
  return [
    ...bill.shares.flatMap(({ participantId: id, totalCents }) =>
      change(id, people.get(id)!.name, totalCents, after.get(id) ?? 0),
    ),
    ...change('', words.say('table.row.unclaimed'), leftCentsOf(bill), leftCentsOf(next)),
  ];
}
