import { isolateName, linesOf, type BillView } from '@receipt-splitting/core';
import type { Words } from '@receipt-splitting/words';
import type { BillCommand } from '../api/routes';
import type { AmountLine } from './breakdown';
import { effectsOf } from './effects';
import { createItemRows } from './itemRows';
import { moneyOf } from './money';
import { personRows } from './personRows';
import { leftCentsOf } from './progress';

type Lock = Extract<BillCommand, { type: 'setStatus' }>;

export interface LockPrompt {
  /** Lock at once, by the only choice. */
  nothingToAsk: boolean;
  title: string;
  sentences: string[];
  asksForHandle: boolean;
  /** What splitting the rest would move. */
  effects: AmountLine[];
  /** Each is for the version that this prompt shows. */
  choices: { label: string; command: Lock }[];
}

/** What to ask before locking. */
export function lockPrompt(bill: BillView, words: Words): LockPrompt {
  const money = moneyOf(bill, words);
  const { version, splitUnclaimed } = bill;
  const lock: Lock = { type: 'setStatus', status: 'locked', splitUnclaimed, version };
  const split = { ...lock, splitUnclaimed: true };
  const leftCents = leftCentsOf(bill);
  const effects = leftCents > 0 ? effectsOf(bill, split, words) : [];
  const count = linesOf(bill).table.length;
  const idle = personRows(bill, words).filter(({ hasClaim }) => !hasClaim);
  const excess = createItemRows()(bill, words)
    .filter((row) => row.overcounted)
    .map((row) => words.say('host.lock.over', { name: isolateName(row.name), tally: row.remark! }));
  const evenTip = bill.tipMode === 'even' && bill.tipCents > 0 && count > 0;
  const aboutTheRest = [
    words.say('host.lock.leftOver'),
    idle.length > 0 &&
      words.say('host.lock.idle', {
        count: idle.length,
        names: words.list(idle.map((p) => p.name)),
      }),
    evenTip && words.say('host.lock.evenTip', { count, amount: money(bill.tipCents) }),
  ].filter((sentence) => sentence !== false);
  const asksForHandle = !bill.payHandle;

  const matter = leftCents > 0 ? 'unclaimed' : excess.length > 0 ? 'overcounted' : 'ready';
  return {
    nothingToAsk: matter === 'ready' && !asksForHandle,
    title: words.say(`host.lock.title.${matter}`, { amount: money(leftCents) }),
    sentences: [...(leftCents > 0 ? aboutTheRest : []), ...excess],
    asksForHandle,
    effects,
    choices: [
      ...(effects.length > 0
        ? [{ label: words.say('host.lock.split', { count }), command: split }]
        : []),
      { label: words.say(`host.lock.confirm.${matter}`), command: lock },
    ],
  };
}
