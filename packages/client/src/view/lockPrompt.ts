import { formatAmount, isolateName, type BillView } from '@receipt-splitting/core';
import type { BillCommand } from '../api/routes';
import { createItemRows } from './itemRows';
import { headCount } from './people';
import { progressOf } from './progress';

export interface LockPrompt {
  /** "$38.50 is still unclaimed". */
  title: string;
  message: string;
  /** Who carries an even tip. */
  tipNote: string | null;
  /** `split` is absent while nobody has a claim. */
  choices: { key: 'split' | 'leave'; label: string; command: BillCommand }[];
}

const lock = { type: 'setStatus', status: 'locked' } as const;

function overcounts(bill: BillView, locale: string): string {
  return createItemRows()(bill, locale)
    .filter((row) => row.overcounted)
    .map((row) => `${isolateName(row.name)}: ${row.status}. `)
    .join('');
}

/** What to ask before locking. Null when the claims match the receipt: lock without asking. */
export function lockPrompt(bill: BillView, locale: string): LockPrompt | null {
  const progress = progressOf(bill, locale);
  const excess = overcounts(bill, locale);
  if (progress.done) {
    if (!excess) return null;
    return {
      title: 'More was counted than ordered',
      message: `${excess}The price is divided by those counts.`,
      tipNote: null,
      choices: [{ key: 'leave', label: 'Lock anyway', command: lock }],
    };
  }

  const money = (cents: number): string => formatAmount(cents, bill.currency, locale);
  const claimers = new Set(bill.claims.map((claim) => claim.participantId)).size;
  const { totalCents } = bill.unassigned;
  const withCharges =
    totalCents === progress.unclaimedCents
      ? ''
      : `With its part of the charges, that is ${money(totalCents)}. `;
  const idle = bill.participants.filter((person) => !person.withdrawn).length - claimers;
  const waitingFor = idle ? `${headCount(idle)} ${idle > 1 ? 'have' : 'has'} claimed nothing.` : '';
  const choices: LockPrompt['choices'] = [
    { key: 'leave', label: 'Leave it unassigned', command: lock },
  ];
  if (claimers) {
    choices.unshift({
      key: 'split',
      label: claimers > 1 ? `Split it among ${claimers} people` : 'Give it to the only claimer',
      command: { ...lock, splitUnclaimed: true },
    });
  }
  return {
    title: `${progress.amount} is still unclaimed`,
    message:
      `${withCharges}Left unassigned, it is in nobody’s share. ${excess}${waitingFor}`.trim(),
    tipNote:
      bill.tipMode === 'even' && bill.tipCents && claimers
        ? `${headCount(claimers)} will carry the whole ${money(bill.tipCents)} tip.`
        : null,
    choices,
  };
}
