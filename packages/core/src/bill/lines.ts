import { allocate } from '../money/allocate';
import { EXTRAS, extrasByItem, type Extras } from './adjustments';
import { claimsByItem, splitItem } from './itemSplit';
import type { Adjustment, Claim, Item, Participant } from './types';

/** What people said and what the host decided. */
export interface Claimed {
  items: readonly Pick<Item, 'id' | 'quantity' | 'priceCents'>[];
  participants: readonly (Pick<Participant, 'id' | 'withdrawn'> & { treated?: boolean })[];
  claims: readonly Claim[];
  adjustments?: readonly Adjustment[];
  splitUnclaimed?: boolean;
}

/** Who pays which cents of an item, with the adjustments that follow those cents, and why. */
export interface Line extends Extras {
  itemId: string;
  /** Null where it falls to nobody. */
  participantId: string | null;
  cents: number;
  /** Of the whole item, unreduced. */
  fraction: [numerator: number, denominator: number];
  reason: 'own' | 'treat' | 'unclaimed';
}

export interface Lines {
  /** Together they are every cent of every item. */
  lines: Line[];
  /** What treated people had. The `treat` lines carry it. */
  gifts: Line[];
  /** Everyone who has a claim and is not being treated, in joining order. */
  table: string[];
}

/** Divides amounts equally. Odd cents go round, starting where the last amount's left off. */
function createDealer(seats: number): (cents: number) => (seat: number) => number {
  let next = 0;
  return (cents) => {
    const odd = cents % seats;
    const each = (cents - odd) / seats;
    const first = next;
    next = (next + odd) % seats;
    return (seat) => each + Number((seat - first + seats) % seats < odd);
  };
}

/** Makes the function that gives everyone at the table an equal part of a line. */
function createSpreader(table: string[]): (line: Line) => Line[] {
  if (table.length === 0) return (line) => [line];
  const deal = { net: createDealer(table.length), discount: createDealer(table.length) };
  const dealCharge = { tax: createDealer(table.length), service: createDealer(table.length) };
  return (line) => {
    // The price goes round in two parts, so that nobody's discount exceeds their part of it.
    const net = deal.net(line.cents - line.discountCents);
    const discount = deal.discount(line.discountCents);
    const tax = dealCharge.tax(line.taxCents);
    const service = dealCharge.service(line.serviceCents);
    const fraction: Line['fraction'] = [line.fraction[0], line.fraction[1] * table.length];
    return table.map((participantId, seat) => ({
      itemId: line.itemId,
      participantId,
      cents: net(seat) + discount(seat),
      fraction,
      reason: line.reason,
      discountCents: discount(seat),
      taxCents: tax(seat),
      serviceCents: service(seat),
    }));
  };
}

/** A line for each claim, then one for what is unclaimed. */
export function itemLines(
  item: Claimed['items'][number],
  claims: Claim[],
  extras: Extras | undefined,
): Line[] {
  const { cents, weights, whole } = splitItem(item, claims);
  const [discounts, taxes, services] = EXTRAS.map(
    (kind) => extras && allocate(extras[kind], item.priceCents > 0 ? cents : weights),
  );
  return weights.map((weight, place) => ({
    itemId: item.id,
    participantId: claims[place]?.participantId ?? null,
    cents: cents[place]!,
    fraction: [weight, whole],
    reason: place < claims.length ? 'own' : 'unclaimed',
    discountCents: discounts?.[place] ?? 0,
    taxCents: taxes?.[place] ?? 0,
    serviceCents: services?.[place] ?? 0,
  }));
}

function addToTreat(treat: Line | undefined, gift: Line): Line {
  if (!treat) return { ...gift, participantId: null, reason: 'treat' };
  treat.cents += gift.cents;
  treat.fraction = [treat.fraction[0] + gift.fraction[0], gift.fraction[1]];
  for (const kind of EXTRAS) treat[kind] += gift[kind];
  return treat;
}

/** The one pass that says who pays for each item. Every amount on every screen comes from it. */
export function linesOf(bill: Claimed): Lines {
  const claiming = new Set<string>();
  for (const claim of bill.claims) {
    if (claiming.add(claim.participantId).size === bill.participants.length) break;
  }
  const treated = new Set(bill.participants.filter((p) => p.treated).map((p) => p.id));
  const table = bill.participants
    .map((person) => person.id)
    .filter((id) => claiming.has(id) && !treated.has(id));
  const spread = createSpreader(table);
  const groups = claimsByItem(bill.claims);
  const extras = extrasByItem(bill.items, bill.adjustments ?? []);

  const lines: Line[] = [];
  const gifts: Line[] = [];
  for (const item of bill.items) {
    const claimed = itemLines(item, groups.get(item.id) ?? [], extras.get(item.id));
    const unclaimed = claimed.pop()!;
    let treat: Line | undefined;
    for (const line of claimed) {
      const isGift = treated.size > 0 && treated.has(line.participantId!);
      (isGift ? gifts : lines).push(line);
      if (isGift) treat = addToTreat(treat, line);
    }
    if (treat) lines.push(...spread(treat));
    if (unclaimed.fraction[0] > 0) {
      lines.push(...(bill.splitUnclaimed ? spread(unclaimed) : [unclaimed]));
    }
  }
  return { lines, gifts, table };
}
