import { amountText, isolateName, linesOf, subtotalOf, sum } from '@receipt-splitting/core';
import type { AdjustmentKind, BillView, Item, Line, Share } from '@receipt-splitting/core';
import type { Words } from '@receipt-splitting/words';
import { extrasText, KINDS, labelOf, signedCents } from './adjustments';
import { moneyOf, type Money } from './money';
import { paymentOf, type Payment } from './payment';
import { peopleOf } from './people';
import { personRow, type PersonRow } from './personRows';
import { caveatOf } from './total';

export interface AmountLine {
  key: string;
  /** "⅓ of Nachos", "3 of 4 Margaritas", "Tax". */
  label: string;
  /** What the amount is a part of: "$12.00 in all", "25% of $8.00". */
  detail: string | null;
  amount: string;
}

export interface Breakdown {
  person: PersonRow;
  /** The bill's: "10 January 2027". */
  date: string;
  /** What they had, then their parts of a treat and of what nobody claimed. */
  items: AmountLine[];
  /** Item subtotal, tax and tip, and whatever other charges and discounts reach them. */
  charges: AmountLine[];
  /** Their own share, which the lines add up to. */
  total: string;
  /** The total as a payment app takes it: "26.00". */
  copyTotal: string;
  /** After the total: the shares of those whom they pay for, and what has been paid. */
  settling: AmountLine[];
  payment: Payment | null;
  caveat: string | null;
}

interface Context {
  bill: BillView;
  words: Words;
  money: Money;
  person: PersonRow;
  share: Share;
  /** The person's own. */
  lines: Line[];
  tableSize: number;
}

/** By denominator, then numerator. */
const FRACTION_GLYPHS: Record<number, string> = { 2: '½', 3: '⅓⅔', 4: '¼ ¾' };

const gcd = (a: number, b: number): number => (b ? gcd(b, a % b) : a);
const itemOf = (bill: BillView, { itemId }: Line): Item => bill.items.find((i) => i.id === itemId)!;

function itemLabel(
  { name: typed, quantity }: Item,
  [part, whole]: Line['fraction'],
  words: Words,
): string {
  const name = isolateName(typed);
  const title = quantity > 1 ? `${quantity} × ${name}` : name;
  if (part === whole) return title;
  const units = (quantity * part) / whole;
  if (Number.isInteger(units)) return words.say('breakdown.units', { units, quantity, name });
  const divisor = gcd(part, whole);
  const [top, bottom] = [part / divisor, whole / divisor];
  const fraction = FRACTION_GLYPHS[bottom]?.[top - 1] ?? `${top}/${bottom}`;
  return words.say('breakdown.fraction', { fraction, title });
}

function ownLine(line: Line, context: Context): AmountLine {
  const { bill, words, money, person } = context;
  const item = itemOf(bill, line);
  const isPart = line.fraction[0] !== line.fraction[1];
  const details = person.treated
    ? [words.say('breakdown.gift', { amount: money(line.cents - line.discountCents) })]
    : [
        isPart && words.say('breakdown.inAll', { amount: money(item.priceCents) }),
        extrasText(bill.adjustments, item.id, line, context),
      ];
  return {
    key: item.id,
    label: itemLabel(item, line.fraction, words),
    detail: details.filter(Boolean).join(' · ') || null,
    amount: money(person.treated ? 0 : line.cents),
  };
}

function itemNames(lines: Line[], { bill, words }: Context): string {
  return words.list([...new Set(lines.map((line) => isolateName(itemOf(bill, line).name)))]);
}

/** One line for all that a switch has spread over the table. */
function spreadLine(reason: 'treat' | 'unclaimed', gifts: Line[], context: Context): AmountLine[] {
  const { bill, words, money, person, tableSize } = context;
  const lines = context.lines.filter((line) => line.reason === reason);
  if (lines.length === 0) return [];
  const people = peopleOf(bill, words);
  const treated = [...new Set(gifts.map((gift) => people.get(gift.participantId!)!.name))];
  const label = words.say(`breakdown.${reason}.${person.isViewer ? 'yours' : 'theirs'}`, {
    names: words.list(treated),
  });
  const detail = words.say('breakdown.spread', {
    count: tableSize,
    items: itemNames(lines, context),
  });
  return [{ key: `:${reason}`, label, detail, amount: money(sum(lines.map((l) => l.cents))) }];
}

function extraLine(kind: AdjustmentKind, context: Context): AmountLine[] {
  const { bill, words, money } = context;
  const lines = context.lines.filter((line) => line[`${kind}Cents`] > 0);
  if (lines.length === 0) return [];
  const itemIds = lines.map((line) => line.itemId);
  return [
    {
      key: `item-${kind}`,
      label: labelOf(bill.adjustments, kind, itemIds) ?? words.say(`breakdown.onItems.${kind}`),
      detail: words.say('breakdown.on', { items: itemNames(lines, context) }),
      amount: money(sum(lines.map((line) => signedCents(line, kind)))),
    },
  ];
}

/** The person's part of one of the whole bill's charges. */
function chargeLine(kind: AdjustmentKind | 'tip', context: Context): AmountLine {
  const { bill, words, money, share, lines, tableSize } = context;
  const isTip = kind === 'tip';
  const cents = share[`${kind}Cents`] - (isTip ? 0 : sum(lines.map((l) => l[`${kind}Cents`])));
  const discounts = bill.adjustments.filter((one) => one.kind === 'discount');
  const all = subtotalOf(bill.items) - (isTip ? 0 : sum(discounts.map((one) => one.cents)));
  const own = share.itemsCents - (isTip ? 0 : sum(lines.map((line) => line.discountCents)));
  const amount = money(bill[`${kind}Cents`]);
  const style = { style: 'percent', maximumFractionDigits: 1 } as const;
  const detail =
    all === 0 || (isTip && bill.tipMode === 'even')
      ? words.say('breakdown.evenly', { amount, count: tableSize })
      : words.say('breakdown.percentOf', {
          percent: (own / all).toLocaleString(words.locale, style),
          amount,
        });
  return {
    key: kind,
    label: words.say(`table.charge.${kind}`),
    detail: cents > 0 ? detail : null,
    amount: money(kind === 'discount' ? -cents : cents),
  };
}

function settlingLines({ bill, words, money, person }: Context): AmountLine[] {
  const people = peopleOf(bill, words);
  const line = (key: string, label: string, cents: number, detail: string | null = null) => ({
    key,
    label,
    detail,
    amount: money(cents),
  });
  const party = bill.participants.filter((p) => p.id === person.id || p.payerId === person.id);
  const shares = party.flatMap(({ id, payerId }) => {
    const { totalCents } = bill.shares.find((share) => share.participantId === id)!;
    const label = words.say('breakdown.shareOf', { name: people.get(id)!.name });
    return payerId === person.id ? line(id, label, totalCents) : [];
  });
  const payments = party.flatMap(({ id, paidCents, paidAt }) => {
    const { name } = people.get(id)!;
    const label = words.say(id === person.id ? 'breakdown.paid' : 'breakdown.paidBy', { name });
    return paidCents && paidAt ? line(`paid:${id}`, label, paidCents, dateOf(paidAt, words)) : [];
  });
  return [...shares, ...payments];
}

function dateOf(time: string, words: Words): string {
  return words.date(new Date(time), { day: 'numeric', month: 'long', year: 'numeric' });
}

/** One person's total, line by line. Null if they are not on the bill. */
export function breakdownOf(bill: BillView, participantId: string, words: Words): Breakdown | null {
  const person = personRow(bill, participantId, words);
  if (!person) return null;
  const money = moneyOf(bill, words);
  const seat = bill.participants.findIndex(({ id }) => id === participantId);
  const share = bill.shares[seat]!;
  const pass = linesOf(bill);
  // A deleted account's claims stay hidden: only what it owed and paid shows.
  const isOwn = (line: Line): boolean => line.participantId === participantId && !person.withdrawn;
  const lines = pass.lines.filter(isOwn);
  const context = { bill, words, money, person, share, lines, tableSize: pass.table.length };
  const had = person.treated ? pass.gifts.filter(isOwn) : lines.filter((l) => l.reason === 'own');
  const totalCents = person.withdrawn ? bill.balances[seat]!.owedCents : share.totalCents;
  const subtotal = { key: 'items', label: words.say('breakdown.items'), detail: null };

  return {
    person,
    date: dateOf(bill.createdAt, words),
    items: [
      ...had.map((line) => ownLine(line, context)),
      ...spreadLine('treat', pass.gifts, context),
      ...spreadLine('unclaimed', pass.gifts, context),
    ],
    charges: person.withdrawn
      ? []
      : [
          { ...subtotal, amount: money(share.itemsCents) },
          ...KINDS.flatMap((kind) => extraLine(kind, context)),
          ...(['tax', 'tip', 'service', 'discount'] as const)
            .filter((kind) => kind === 'tax' || kind === 'tip' || bill[`${kind}Cents`] > 0)
            .map((kind) => chargeLine(kind, context)),
        ],
    total: money(totalCents),
    copyTotal: amountText(totalCents, bill.currency, words.locale),
    settling: settlingLines(context),
    payment: paymentOf(bill, participantId, words),
    caveat:
      bill.status === 'open' && !person.withdrawn ? caveatOf(bill, participantId, words) : null,
  };
}
