import type { BillEvent, Decision } from '../protocol';
import { claimsByItem, splitItem } from '../split';
import type { Bill, Claim, Item } from '../types';
import {
  accept,
  canClaim,
  claimAdded,
  claimRemoved,
  findLine,
  noSuchItem,
  noSuchPerson,
  refuse,
  sharing,
  type CommandOf,
} from './outcome';

/** In joining order. */
export function peopleWithClaims(bill: Bill): string[] {
  const claiming = new Set(bill.claims.map((claim) => claim.participantId));
  return bill.participants.filter((p) => claiming.has(p.id) && !p.withdrawn).map((p) => p.id);
}

/** Each item starts with another person, so that leftover cents do not pile on one. */
export function rotate(people: string[], item: Item): string[] {
  const start = item.position % people.length;
  return [...people.slice(start), ...people.slice(0, start)];
}

function shareAmong(item: Item, people: string[]): BillEvent[] {
  return [
    ...sharing(item, true),
    ...rotate(people, item).map((id) => claimAdded(item.id, id, null)),
  ];
}

export function setClaimers(bill: Bill, command: CommandOf<'setClaimers'>): Decision {
  const { item, claims } = findLine(bill, command.itemId);
  if (!item) return noSuchItem();
  const chosen = new Set(command.participantIds);
  if (!command.participantIds.every((id) => canClaim(bill, id))) return noSuchPerson();

  const people = bill.participants.map((person) => person.id).filter((id) => chosen.has(id));
  const newcomers = rotate(people, item).filter(
    (id) => !claims.some((c) => c.participantId === id),
  );
  return accept([
    ...claims.filter((claim) => !chosen.has(claim.participantId)).map(claimRemoved),
    ...sharing(item, item.shared || chosen.size > 1),
    ...newcomers.map((id) => claimAdded(item.id, id, null)),
  ]);
}

/** Gives plain claims the counts that they pay for now, so that freed units do not fall to them. */
function pinCounts(claims: Claim[], units: number[]): BillEvent[] {
  return claims.flatMap(({ itemId, participantId, portions }, place) =>
    portions === null && Number.isInteger(units[place])
      ? claimAdded(itemId, participantId, units[place]!)
      : [],
  );
}

export function treat(bill: Bill, { participantId }: CommandOf<'treat'>): Decision {
  if (!canClaim(bill, participantId)) return noSuchPerson();
  const others = peopleWithClaims(bill).filter((id) => id !== participantId);
  if (others.length === 0) {
    return refuse('conflict', 'Nobody else has claimed anything yet, so there is nobody to pay');
  }
  const groups = claimsByItem(bill.claims);
  return accept(
    bill.items.flatMap((item) => {
      const claims = groups.get(item.id) ?? [];
      const own = claims.find((claim) => claim.participantId === participantId);
      if (!own) return [];
      const { units, unclaimedUnits } = splitItem(item, claims);
      if (claims.length === 1 && unclaimedUnits === 0) {
        return [claimRemoved(own), ...shareAmong(item, others)];
      }
      const freesUnits = item.quantity > 1 && own.portions !== null;
      return [claimRemoved(own), ...(freesUnits ? pinCounts(claims, units) : [])];
    }),
  );
}
