import { allocate, sum } from '../money/allocate';
import type { Claim, Item } from './types';

type Sized = Pick<Item, 'quantity' | 'priceCents'>;

/** Each list has an entry for each claim, then one for what is unclaimed. */
export interface ItemSplit {
  cents: number[];
  weights: number[];
  /** The sum of the weights. */
  whole: number;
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

function weigh(quantity: number, claims: readonly Claim[]): number[] {
  let unitsLeft = quantity;
  let sharers = 0;
  for (const { portions } of claims) {
    if (portions === null) sharers += 1;
    else unitsLeft -= portions;
  }
  const sharingTheRest = unitsLeft > 0 && sharers > 0;
  const weights = claims.map(({ portions }) => {
    if (!sharingTheRest) return portions ?? 1;
    return portions === null ? unitsLeft : portions * sharers;
  });
  weights.push(sharingTheRest ? 0 : Math.max(unitsLeft, 0));
  return weights;
}

/** Divides one item's price among its claims, given in claim order. */
export function splitItem(item: Sized, claims: readonly Claim[]): ItemSplit {
  const weights = weigh(item.quantity, claims);
  return { cents: allocate(item.priceCents, weights), weights, whole: sum(weights) };
}

/** How many units the claims stand for. Past the quantity, each unit gets cheaper. */
export function unitsTaken(quantity: number, claims: readonly Pick<Claim, 'portions'>[]): number {
  const counted = sum(claims.map(({ portions }) => portions ?? 0));
  const sharers = claims.filter(({ portions }) => portions === null).length;
  return sharers > 0 && counted < quantity ? quantity : counted + sharers;
}
