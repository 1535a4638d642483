import type { BillView, Claim } from '@receipt-splitting/core';
import type { Key, Words } from '@receipt-splitting/words';
import { moneyOf } from './money';
import { peopleOf } from './people';

/** What stands at the foot of the screen. It grows upwards, so its news never moves a row. */
export interface Total {
  label: string;
  amount: string;
  /** The host's switches that are on, a sentence each. */
  switches: string[];
  /** What may still move the total or, if nothing may, what it includes. */
  caveat: string | null;
}

/** A service charge usually stands for the tip, and a tip of 0% is a decision. */
export function awaitsTip({ status, tipCents, tipPercent, serviceCents }: BillView): boolean {
  return status === 'open' && tipCents + serviceCents === 0 && tipPercent === null;
}

export function switchesOf(bill: BillView, words: Words): string[] {
  const treated = [...peopleOf(bill, words).values()].filter((person) => person.treated);
  const others = treated.filter((person) => !person.isViewer).map((person) => person.name);
  return [
    others.length < treated.length && words.say('table.total.youAreTreated'),
    others.length > 0 && words.say('table.total.treating', { names: words.list(others) }),
    bill.splitUnclaimed && words.say('table.total.splitting'),
  ].filter((sentence) => sentence !== false);
}

/** Whether someone who taps next would take a part of what this claim pays for. */
function mayShrink({ items }: BillView, { itemId, portions }: Claim): boolean {
  const { shared, quantity } = items.find(({ id }) => id === itemId)!;
  return shared && (portions === null || quantity === 1);
}

export function caveatOf(bill: BillView, participantId: string, words: Words): string | null {
  const seat = bill.participants.findIndex(({ id }) => id === participantId);
  const own = bill.claims.filter((claim) => claim.participantId === participantId);
  if (own.length === 0 || bill.participants[seat]!.treated) return null;

  const causes: (Key | false)[] = [
    own.some((claim) => mayShrink(bill, claim)) && 'table.total.sharedItem',
    bill.participants.some(({ treated }) => treated) && 'table.total.treat',
    bill.splitUnclaimed && 'table.total.rest',
    bill.tipMode === 'even' && bill.tipCents > 0 && 'table.total.evenTip',
    awaitsTip(bill) && 'table.total.lateTip',
  ];
  const named = causes.filter((key) => key !== false).map((key) => words.say(key));
  if (bill.status === 'open' && named.length > 0) {
    return words.say('table.total.mayChange', { causes: words.list(named, 'disjunction') });
  }
  const { taxCents, tipCents } = bill.shares[seat]!;
  if (!taxCents) return tipCents ? words.say('table.total.withTip') : null;
  return words.say(tipCents ? 'table.total.withTaxAndTip' : 'table.total.withTax');
}

/** Null if they are not on the bill. */
export function totalFor(bill: BillView, participantId: string | null, words: Words): Total | null {
  const share = bill.shares.find((one) => one.participantId === participantId);
  if (!share) return null;
  const { name, isViewer } = peopleOf(bill, words).get(share.participantId)!;
  return {
    label: words.say(isViewer ? 'table.total.yours' : 'table.total.theirs', { name }),
    amount: moneyOf(bill, words)(share.totalCents),
    switches: switchesOf(bill, words),
    caveat: caveatOf(bill, share.participantId, words),
  };
}
