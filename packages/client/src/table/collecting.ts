import { isolateName, sum, totalOf, type BillView } from '@receipt-splitting/core';
import type { Words } from '@receipt-splitting/words';
import type { BillCommand } from '../api/routes';
import { moneyOf } from './money';
import { paymentOf } from './payment';
import { personRows, type PersonRow } from './personRows';
import { leftCentsOf } from './progress';
import { switchesOf } from './total';

/** What heads the host's locked bill: "$62.07 to collect", "$12.00 to pay back" or "Settled". */
export function collectionOf(
  bill: BillView,
  words: Words,
): { headline: string; detail: string | null } {
  const money = moneyOf(bill, words);
  const backCents = -sum(bill.balances.map(({ dueCents }) => Math.min(dueCents, 0)));
  const nobodysCents = leftCentsOf(bill);
  const [headline = words.say('host.settled'), ...details] = [
    bill.toCollectCents > 0 && words.say('host.toCollect', { amount: money(bill.toCollectCents) }),
    nobodysCents > 0 && words.say('host.ofThatUnassigned', { amount: money(nobodysCents) }),
    backCents > 0 && words.say('host.toPayBack', { amount: money(backCents) }),
  ].filter((part) => part !== false);
  return { headline, detail: details.join(' · ') || null };
}

/** Records the figure that evens this row as it is shown, whatever the server's bill says by now. */
export function settleCommand({ id, paidCents, gapCents }: PersonRow): BillCommand {
  return {
    type: 'setPaid',
    participantId: id,
    paid: true,
    paidCents: Math.max(paidCents + gapCents, 0),
  };
}

function joinParagraphs(...paragraphs: (string | false | null)[][]): string {
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

function howToPay(
  { status, payHandle, shareUrl }: BillView,
  words: Words,
): (string | false | null)[] {
  return [
    status !== 'locked' && words.say('host.summary.stillOpen'),
    payHandle && words.say('host.summary.payTo', { handle: isolateName(payHandle) }),
    shareUrl,
  ];
}

/** Who owes what, as plain text for the group chat. */
export function summaryText(bill: BillView, words: Words): string {
  const money = moneyOf(bill, words);
  const leftCents = leftCentsOf(bill);
  const people = personRows(bill, words)
    .filter(({ withdrawn, standing }) => !withdrawn && standing !== 'nothing')
    .map(({ name, amount, note, standing, isHost }) => {
      const remark = standing === 'paid' ? words.say('table.person.paid') : !isHost && note;
      return `${name}: ${amount}${remark ? ` (${remark})` : ''}`;
    });
  const left = words.say(bill.status === 'locked' ? 'table.row.unassigned' : 'table.row.unclaimed');
  return joinParagraphs(
    [`${isolateName(bill.title)}: ${money(totalOf(bill))}`],
    [...people, leftCents > 0 && `${left}: ${money(leftCents)}`],
    switchesOf({ ...bill, viewerId: null }, words),
    howToPay(bill, words),
  );
}

/** One person's balance, the handle and the link, for a message to them. Null if nothing is due. */
export function reminderText(bill: BillView, person: PersonRow, words: Words): string | null {
  const payment = paymentOf(bill, person.id, words);
  if (!payment?.due) return null;
  const values = { name: person.stem, title: isolateName(bill.title), amount: payment.due.amount };
  return joinParagraphs(
    [words.say('host.reminder', values), payment.detail],
    howToPay(bill, words),
  );
}
