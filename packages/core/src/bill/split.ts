import { allocate, scale, sum } from '../money/allocate';
import { subtotalOf, withCharges } from './totals';
import type { Amounts, Charges, Claim, Item, Participant, Split } from './types';

type Line = Pick<Item, 'quantity' | 'priceCents'>;

export interface Splittable extends Charges {
  items: readonly (Line & { id: string })[];
  participants: readonly Pick<Participant, 'id' | 'withdrawn'>[];
  claims: readonly Claim[];
}

export interface ItemSplit {
  /** By claim. */
  cents: number[];
  /** Each claim's part of the line, unreduced. */
  fractions: [numerator: number, denominator: number][];
  /** Each claim's count, or the units that fall to it without one. These may be fractions. */
  units: number[];
  unclaimedCents: number;
  unclaimedUnits: number;
}

export function claimsByItem(claims: readonly Claim[]): Map<string, Claim[]> {
  const groups = new Map<string, Claim[]>();
  for (const claim of claims) {
    const group = groups.get(claim.itemId);
    if (group) group.push(claim);
    else groups.set(claim.itemId, [claim]);
  }
  return groups;
}

const sharesRest = (claim: Claim): boolean => claim.portions === null || !!claim.leftover;

/** A weight for each claim, then one for the units that nobody has taken. */
function weigh(line: Line, claims: readonly Claim[]): number[] {
  let unitsLeft = line.quantity;
  let sharers = 0;
  for (const claim of claims) {
    if (sharesRest(claim)) sharers += 1;
    unitsLeft -= claim.portions ?? 0;
  }
  const sharingTheRest = unitsLeft > 0 && sharers > 0;
  const weights = claims.map((claim) => {
    if (!sharingTheRest) return claim.portions ?? 1;
    return (claim.portions ?? 0) * sharers + (sharesRest(claim) ? unitsLeft : 0);
  });
  weights.push(sharingTheRest ? 0 : Math.max(unitsLeft, 0));
  return weights;
}

/** Divides one line among its claims, given in claim order. */
export function splitItem(line: Line, claims: readonly Claim[]): ItemSplit {
  const weights = weigh(line, claims);
  const whole = sum(weights);
  const cents = allocate(line.priceCents, weights);
  const unclaimedCents = cents.pop()!;
  const unclaimedUnits = weights.pop()!;
  const allCounted = sum(claims.map((claim) => claim.portions ?? 0)) >= line.quantity;
  return {
    cents,
    fractions: weights.map((weight) => [weight, whole]),
    units: allCounted ? weights : weights.map((weight) => (weight * line.quantity) / whole),
    unclaimedCents,
    unclaimedUnits,
  };
}

/** What each participant owes, and what is nobody's yet. Together they are the bill's total. */
export function splitBill(bill: Splittable): Split {
  const seats = new Map(bill.participants.map((person, seat) => [person.id, seat]));
  const spent = bill.participants.map(() => 0);
  const hasClaim = bill.participants.map(() => 0);
  const groups = claimsByItem(bill.claims);
  for (const item of bill.items) {
    const claims = groups.get(item.id) ?? [];
    const cents = allocate(item.priceCents, weigh(item, claims));
    claims.forEach((claim, index) => {
      const seat = seats.get(claim.participantId)!;
      spent[seat]! += cents[index]!;
      hasClaim[seat] = 1;
    });
  }

  const subtotal = subtotalOf(bill.items);
  const evenly = (cents: number): number[] => allocate(cents, hasClaim);
  const bySpending = (cents: number): number[] =>
    subtotal === 0 ? evenly(cents) : allocate(scale(cents, sum(spent), subtotal), spent);
  const tax = bySpending(bill.taxCents);
  const tip = (bill.tipMode === 'even' ? evenly : bySpending)(bill.tipCents);
  const service = bySpending(bill.serviceCents);
  const discount = bySpending(bill.discountCents);

  const amounts = (pick: (parts: number[], whole: number) => number): Amounts => {
    const itemsCents = pick(spent, subtotal);
    const charges = {
      taxCents: pick(tax, bill.taxCents),
      tipCents: pick(tip, bill.tipCents),
      serviceCents: pick(service, bill.serviceCents),
      discountCents: pick(discount, bill.discountCents),
    };
    return { itemsCents, ...charges, totalCents: withCharges(itemsCents, charges) };
  };
  // A withdrawn entry takes part in the division, so that nobody else's amount moves.
  const owed = (parts: number[], seat: number): number =>
    bill.participants[seat]!.withdrawn ? 0 : parts[seat]!;

  return {
    shares: bill.participants.map((person, seat) => ({
      participantId: person.id,
      ...amounts((parts) => owed(parts, seat)),
    })),
    unassigned: amounts((parts, whole) => whole - sum(parts.map((_, seat) => owed(parts, seat)))),
  };
}
