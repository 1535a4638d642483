import {
  amountText,
  claimsByItem,
  formatAmount,
  isolateName,
  splitItem,
  subtotalOf,
} from '@receipt-splitting/core';
import type { BillView, Item, Share } from '@receipt-splitting/core';
import { headCount, personRow, type PersonRow } from './people';
import { totalCaveat } from './progress';

export interface BreakdownLine {
  /** The item's id, or `items`, `tax`, `tip`, `service` or `discount`. */
  key: string;
  /** "⅓ of Nachos", "3 of 4 Margaritas", "Tax". */
  label: string;
  /** What the amount is a part of: "$12.00 in all", "25% of $8.00". */
  detail: string | null;
  amount: string;
}

export interface Breakdown {
  /** Its `amount` is the total. */
  person: PersonRow;
  items: BreakdownLine[];
  /** Item subtotal, tax and tip, then service charge and discount if the bill has them. */
  charges: BreakdownLine[];
  /** The money that has yet to change hands, or else the total. */
  payment: { label: 'Total' | 'Still due' | 'Overpaid'; amount: string };
  /** Its amount as a payment app takes it: "26.00". */
  copyAmount: string;
  caveat: string | null;
}

/** By denominator, then numerator. */
const FRACTION_GLYPHS: Record<number, string> = { 2: '½', 3: '⅓⅔', 4: '¼ ¾' };

const gcd = (a: number, b: number): number => (b ? gcd(b, a % b) : a);

function itemLabel({ name, quantity }: Item, [part, whole]: [number, number]): string {
  const safeName = isolateName(name);
  const title = quantity > 1 ? `${quantity} × ${safeName}` : safeName;
  if (part === whole) return title;
  const units = (quantity * part) / whole;
  if (Number.isInteger(units)) return `${units} of ${quantity} ${safeName}`;
  const divisor = gcd(part, whole);
  const [top, bottom] = [part / divisor, whole / divisor];
  return `${FRACTION_GLYPHS[bottom]?.[top - 1] ?? `${top}/${bottom}`} of ${title}`;
}

function chargeLines(bill: BillView, share: Share, locale: string): BreakdownLine[] {
  const money = (cents: number): string => formatAmount(cents, bill.currency, locale);
  const subtotal = subtotalOf(bill.items);
  const percent = (share.itemsCents / (subtotal || 1)).toLocaleString(locale, {
    style: 'percent',
    maximumFractionDigits: 1,
  });
  const claiming = new Set(bill.claims.map((claim) => claim.participantId));

  const line = (key: 'tax' | 'tip' | 'service' | 'discount', label: string): BreakdownLine => {
    const whole = bill[`${key}Cents`];
    const own = share[`${key}Cents`];
    const even = subtotal === 0 || (key === 'tip' && bill.tipMode === 'even');
    const detail = even
      ? `${money(whole)} split evenly, ${headCount(claiming.size)}`
      : `${percent} of ${money(whole)}`;
    return {
      key,
      label,
      detail: whole && claiming.has(share.participantId) ? detail : null,
      amount: (key === 'discount' && own ? '−' : '') + money(own),
    };
  };

  return [
    {
      key: 'items',
      label: 'Items',
      detail: share.itemsCents ? `${percent} of the bill` : null,
      amount: money(share.itemsCents),
    },
    line('tax', 'Tax'),
    line('tip', 'Tip'),
    ...(bill.serviceCents ? [line('service', 'Service charge')] : []),
    ...(bill.discountCents ? [line('discount', 'Discount')] : []),
  ];
}

/** One person's total, line by line. Null if they are not on the bill. */
export function breakdownOf(
  bill: BillView,
  participantId: string,
  locale: string,
): Breakdown | null {
  const person = personRow(bill, participantId, locale);
  const share = bill.shares.find((entry) => entry.participantId === participantId);
  if (!person || !share) return null;

  const money = (cents: number): string => formatAmount(cents, bill.currency, locale);
  const groups = claimsByItem(person.withdrawn ? [] : bill.claims);
  const items = bill.items.flatMap((item) => {
    const claims = groups.get(item.id) ?? [];
    const place = claims.findIndex((claim) => claim.participantId === participantId);
    if (place < 0) return [];
    const split = splitItem(item, claims);
    const fraction: [number, number] = [split.weights[place]!, split.whole];
    return {
      key: item.id,
      label: itemLabel(item, fraction),
      detail: fraction[0] === fraction[1] ? null : `${money(item.priceCents)} in all`,
      amount: money(split.cents[place]!),
    };
  });

  const cents = person.balance ? Math.abs(person.dueCents) : share.totalCents;
  const side = person.dueCents > 0 ? 'Still due' : 'Overpaid';
  return {
    person,
    items,
    charges: chargeLines(bill, share, locale),
    payment: { label: person.balance ? side : 'Total', amount: money(cents) },
    copyAmount: amountText(cents, bill.currency, locale),
    caveat: totalCaveat(bill, participantId),
  };
}
