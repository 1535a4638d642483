import { gapOf, paidTally, type BillView } from '@receipt-splitting/core';
import type { Words } from '@receipt-splitting/words';
import { moneyOf } from './money';
import { peopleOf, type Person } from './people';

/** `covered` has a payer, `short` has paid a part, and `over` is owed money back. */
export type Standing = 'nothing' | 'covered' | 'unpaid' | 'short' | 'paid' | 'over';

export interface PersonRow extends Person {
  /** What they answer for: their share, and those of the people whom they pay for. */
  amount: string;
  standing: Standing;
  /** "$10.00 still due", "Alex pays", "With Jo", "Host". */
  note: string | null;
  hasClaim: boolean;
  /** What is left to pay, whoever they are. Below 0, they have paid too much. */
  gapCents: number;
  /** Their own stored figure. */
  paidCents: number;
}

/** The people whom this one pays for. */
export function guestsOf(bill: BillView, payerId: string, words: Words): Person[] {
  const people = peopleOf(bill, words);
  return bill.participants.filter((p) => p.payerId === payerId).map(({ id }) => people.get(id)!);
}

function standingOf(bill: BillView, seat: number, gapCents: number): Standing {
  const { payerId, paid, isHost, withdrawn } = bill.participants[seat]!;
  if (payerId) return 'covered';
  if (gapCents > 0) return bill.balances[seat]!.paidCents > 0 && !isHost ? 'short' : 'unpaid';
  if (gapCents < 0 && !isHost && !withdrawn) return 'over';
  return paid || bill.balances[seat]!.paidCents > 0 ? 'paid' : 'nothing';
}

function rowAt(bill: BillView, seat: number, words: Words): PersonRow {
  const money = moneyOf(bill, words);
  const people = peopleOf(bill, words);
  const entry = bill.participants[seat]!;
  const balance = bill.balances[seat]!;
  const { totalCents } = bill.shares[seat]!;
  const gapCents = gapOf(balance);
  const standing = standingOf(bill, seat, gapCents);
  // Only a claim makes anyone owe, so most people need no search.
  const hasClaim = totalCents > 0 || bill.claims.some((one) => one.participantId === entry.id);
  const guests = guestsOf(bill, entry.id, words).map(({ name }) => name);
  const gap = { amount: money(Math.abs(gapCents)) };
  const notes = [
    entry.payerId && words.say('table.person.coveredBy', { name: people.get(entry.payerId)!.name }),
    guests.length > 0 && words.say('table.person.with', { names: words.list(guests) }),
    standing === 'short' &&
      words.say(entry.withdrawn ? 'table.unassigned' : 'table.person.stillDue', gap),
    standing === 'over' && words.say('table.person.owedBack', gap),
    entry.treated && words.say('table.person.treated'),
  ].filter(Boolean);
  const otherwise = entry.isHost ? 'host' : !hasClaim && 'noClaims';
  return {
    ...people.get(entry.id)!,
    amount: money(entry.payerId ? totalCents : balance.owedCents),
    standing,
    note: notes.join(' · ') || (otherwise ? words.say(`table.person.${otherwise}`) : null),
    hasClaim,
    gapCents,
    paidCents: entry.paidCents ?? 0,
  };
}

/** Undefined if they are not on the bill. */
export function personRow(bill: BillView, id: string | null, words: Words): PersonRow | undefined {
  const seat = bill.participants.findIndex((person) => person.id === id);
  return seat < 0 ? undefined : rowAt(bill, seat, words);
}

/** In joining order. A deleted account shows only while an amount of its own stands. */
export function personRows(bill: BillView, words: Words): PersonRow[] {
  return bill.participants
    .map((_, seat) => rowAt(bill, seat, words))
    .filter(({ withdrawn, hasClaim, paidCents }) => !withdrawn || hasClaim || paidCents > 0);
}

/** "1/2 paid", or null while nobody owes. */
export function paidText(bill: BillView, words: Words): string | null {
  const tally = paidTally(bill.participants, bill);
  return tally.payerCount > 0 ? words.say('table.paidTally', tally) : null;
}
