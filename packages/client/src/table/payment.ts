import { amountText, type BillView } from '@receipt-splitting/core';
import type { Words } from '@receipt-splitting/words';
import { moneyOf } from './money';
import { hostOf, peopleOf } from './people';
import { guestsOf, personRow } from './personRows';

/** What passes between one person and the host. It leads a locked bill, and ends a breakdown. */
export interface Payment {
  /** "Pay Pat", "Pat owes you $12.00", "You’re paid up", "Alex pays for you". */
  headline: string;
  /** "With Jo", "$30.00 of $40.00 paid". */
  detail: string | null;
  /** Only while there is something to pay. `copyAmount` is as a payment app takes it: "26.00". */
  due: { amount: string; copyAmount: string; handle: string | null } | null;
}

/** Null for the host, a deleted account and someone who is not on the bill. */
export function paymentOf(
  bill: BillView,
  participantId: string | null,
  words: Words,
): Payment | null {
  const person = personRow(bill, participantId, words);
  if (!person || person.isHost || person.withdrawn) return null;
  const money = moneyOf(bill, words);
  const seat = bill.participants.findIndex(({ id }) => id === person.id);
  const { owedCents, paidCents, dueCents } = bill.balances[seat]!;
  const host = hostOf(bill, words);
  const payer = peopleOf(bill, words).get(bill.participants[seat]!.payerId ?? '');
  const guests = guestsOf(bill, person.id, words).map(({ name }) => name);

  const reader = person.isViewer ? 'own' : host.isViewer ? 'host' : 'other';
  const state = dueCents > 0 ? 'due' : (person.standing as 'nothing' | 'covered' | 'paid' | 'over');
  const amount = money(Math.abs(dueCents));
  const names = { name: person.name, host: host.name, payer: payer?.name ?? '' };
  const details = [
    guests.length > 0 && words.say('table.person.with', { names: words.list(guests) }),
    paidCents > 0 && words.say('pay.paidOf', { paid: money(paidCents), owed: money(owedCents) }),
  ];
  return {
    headline: words.say(`pay.${reader}.${state}`, { ...names, amount }),
    detail: details.filter(Boolean).join(' · ') || null,
    due:
      dueCents > 0
        ? {
            amount,
            copyAmount: amountText(dueCents, bill.currency, words.locale),
            handle: bill.payHandle,
          }
        : null,
  };
}
