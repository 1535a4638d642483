import {
  decideAsDiner,
  isDinerCommand,
  isolateName,
  type BillView,
  type Decision,
  type DinerCommand,
  type Refusal,
} from '@receipt-splitting/core';
import { errorText, type Words } from '@receipt-splitting/words';
import type { RefusedTap } from '../live/types';
import type { Choice, ItemRow } from './itemRow';

/** What a refused tap leaves on its row: a question with the one tap that answers it, or news. */
export interface RowAlert {
  text: string;
  action: Choice | null;
}

/** Refusals that the bill itself explains, and that end when it changes. */
const isContest = ({ error }: RefusedTap): boolean =>
  ['alreadyClaimed', 'noneLeft', 'sharedByMany', 'sharedByCount'].includes(error.reason ?? '');

/** Once one has stopped being true it stays gone, even if the item is taken again. */
const ended = new WeakSet<RefusedTap>();

function contestAlert(
  bill: BillView,
  row: ItemRow,
  command: DinerCommand,
  refusal: Refusal,
  words: Words,
): RowAlert {
  const text = words.say(`refusal.${refusal.reason}`, refusal.values);
  if (command.type !== 'claim') return { text, action: null };

  const sharing = { ...command, share: true };
  const fits = decideAsDiner(bill, { participantId: bill.viewerId, signedIn: false }, sharing).ok;
  if (fits) return { text, action: { label: words.say('table.alert.share'), command: sharing } };

  const { quantity } = bill.items.find(({ id }) => id === row.id)!;
  const names = words.list(row.allChips().map((chip) => chip.name));
  return {
    text: words.say('table.alert.noneLeft', { quantity, names }),
    action: {
      label: words.say('table.alert.anyway', { count: command.portions ?? 1 }),
      command: { ...sharing, ifLeft: undefined },
    },
  };
}

/** `now` is what the rules would make of the same tap on the bill as it stands. */
function isOver(refused: RefusedTap, now: Decision): boolean {
  if (isContest(refused)) return now.ok || now.refusal.reason === 'tapOvertaken';
  return now.ok && now.events.length === 0;
}

function alertOf(bill: BillView, row: ItemRow, refused: RefusedTap, words: Words): RowAlert | null {
  const { command, error } = refused;
  const actor = { participantId: bill.viewerId, signedIn: false };
  const asIfOpen = { ...bill, status: 'open' as const };
  const now = isDinerCommand(command) ? decideAsDiner(asIfOpen, actor, command) : null;
  if (now && isOver(refused, now)) ended.add(refused);
  if (ended.has(refused)) return null;

  if (isContest(refused)) {
    if (bill.status !== 'open' || !now || now.ok || !isDinerCommand(command)) return null;
    return contestAlert(bill, row, command, now.refusal, words);
  }
  const name = isolateName(row.name);
  const unlockedSince = error.code === 'locked' && bill.status === 'open';
  const text = unlockedSince
    ? words.say('table.alert.notSaved', { name })
    : words.say('table.alert.notSavedBecause', { name, why: errorText(words, error) });
  return { text, action: null };
}

/** By item id, the refusals that are still true. */
export function rowAlerts(
  bill: BillView,
  rows: ItemRow[],
  refusedTaps: readonly RefusedTap[],
  words: Words,
): Map<string, RowAlert> {
  const alerts = new Map<string, RowAlert>();
  for (const refused of refusedTaps) {
    const { command } = refused;
    const row = rows.find(({ id }) => 'itemId' in command && id === command.itemId);
    const alert = row && alertOf(bill, row, refused, words);
    if (alert) alerts.set(row.id, alert);
  }
  return alerts;
}
