import type { BillEvent, Decision } from '../protocol';
import { claimsByItem, splitItem } from '../split';
import type { Bill } from '../types';
import { peopleWithClaims, rotate } from './bulk';
import { accept, claimAdded, claimRemoved, refuse, sharing } from './outcome';

/** Divides whatever is unclaimed among everyone who has a claim. Counted units stay as counted. */
export function splitUnclaimed(bill: Bill): Decision {
  const people = peopleWithClaims(bill);
  if (people.length === 0) {
    return refuse('conflict', 'Nobody has claimed anything yet, so there is nobody to split among');
  }
  const groups = claimsByItem(bill.claims);
  return accept(
    bill.items.flatMap((item) => {
      const claims = groups.get(item.id) ?? [];
      if (splitItem(item, claims).unclaimedUnits === 0) return [];
      const parts = rotate(people, item).map((participantId): BillEvent => {
        const portions = claims.find((c) => c.participantId === participantId)?.portions ?? null;
        return { type: 'claim.added', itemId: item.id, participantId, portions, leftover: true };
      });
      return [...sharing(item, true), ...parts];
    }),
  );
}

/** Undoes `splitUnclaimed`, so that whoever had those items can claim them. */
export function releaseLeftovers(bill: Bill): BillEvent[] {
  const groups = claimsByItem(bill.claims.filter((claim) => claim.leftover));
  return bill.items.flatMap((item) => {
    const claims = groups.get(item.id);
    if (!claims) return [];
    const counted = claims.some((claim) => claim.portions !== null);
    return [
      ...claims.map((claim) =>
        claim.portions === null
          ? claimRemoved(claim)
          : claimAdded(item.id, claim.participantId, claim.portions),
      ),
      ...sharing(item, counted),
    ];
  });
}
