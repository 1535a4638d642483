import { claimsByItem, unitsTaken } from '../itemSplit';
import { isolateName, uniqueNames } from '../names';
import type { BillEvent, Decision } from '../protocol';
import type { Bill, Claim, Item } from '../types';
import {
  accept,
  claimAdded,
  claimRemoved,
  findLine,
  findPerson,
  noSuchItem,
  noSuchPerson,
  refuse,
  sharing,
  type CommandOf,
} from './outcome';

export function leavesUnits(item: Pick<Item, 'quantity'>, { portions }: Claim): boolean {
  return portions !== null && portions < item.quantity;
}

/** The tap was made on a row that has since come to mean something else. */
function isOvertaken(item: Item, others: Claim[], command: CommandOf<'claim'>): boolean {
  const { ifPriceCents = item.priceCents, ifLeft, portions } = command;
  const sharedWhole = item.shared && others.every((other) => other.portions === null);
  return ifPriceCents !== item.priceCents || (!!ifLeft && portions === undefined && !sharedWhole);
}

export function claim(bill: Bill, command: CommandOf<'claim'>): Decision {
  const { item, claims } = findLine(bill, command.itemId);
  if (!item) return noSuchItem();
  if (!findPerson(bill, command.participantId)) return noSuchPerson();

  const own = claims.find((other) => other.participantId === command.participantId);
  const others = claims.filter((other) => other !== own);
  if (!own && isOvertaken(item, others, command)) return refuse('conflict', 'tapOvertaken');
  const openToAll = item.shared || command.share === true;
  if (others[0] && !openToAll) {
    const claimedBy = uniqueNames(bill.participants).get(others[0].participantId)!;
    const values = { name: isolateName(claimedBy) };
    return refuse('already_claimed', 'alreadyClaimed', { claimedBy, values });
  }

  const portions = command.portions === undefined ? (own?.portions ?? null) : command.portions;
  const allowed = Math.max(item.quantity, unitsTaken(item.quantity, claims));
  if (command.ifLeft && unitsTaken(item.quantity, [...others, { portions }]) > allowed) {
    return refuse('conflict', 'noneLeft');
  }
  const events = sharing(item, openToAll || (portions ?? item.quantity) !== item.quantity);
  if (own?.portions !== portions) events.push(claimAdded(item.id, command.participantId, portions));
  return accept(events);
}

/**
 * Removes some of an item's claims. A line of several loses its shared mark with the last of them,
 * or the next tap would take every unit.
 */
function release(item: Item, claims: Claim[], going: Claim[]): BillEvent[] {
  const unmark = item.quantity > 1 && going.length > 0 && going.length === claims.length;
  return [...going.map(claimRemoved), ...(unmark ? sharing(item, false) : [])];
}

/** Removes every claim of one person. */
export function releaseAll(bill: Bill, participantId: string): BillEvent[] {
  const groups = claimsByItem(bill.claims);
  return bill.items.flatMap((item) => {
    const claims = groups.get(item.id) ?? [];
    const own = claims.filter((one) => one.participantId === participantId);
    return release(item, claims, own);
  });
}

export function unclaim(bill: Bill, { itemId, participantId }: CommandOf<'unclaim'>): Decision {
  const { item, claims } = findLine(bill, itemId);
  if (!item) return noSuchItem();
  const own = claims.filter((one) => one.participantId === participantId);
  if (own.length > 0 && !findPerson(bill, participantId)) return noSuchPerson();
  return accept(release(item, claims, own));
}

export function setShared(bill: Bill, { itemId, shared }: CommandOf<'setShared'>): Decision {
  const { item, claims } = findLine(bill, itemId);
  if (!item) return noSuchItem();
  if (!shared && claims.length > 1) {
    return refuse('conflict', 'sharedByMany', { values: { count: claims.length } });
  }
  if (!shared && claims.some((one) => leavesUnits(item, one))) {
    return refuse('conflict', 'sharedByCount');
  }
  return accept(sharing(item, shared));
}

export function setClaimers(bill: Bill, command: CommandOf<'setClaimers'>): Decision {
  const { item, claims } = findLine(bill, command.itemId);
  if (!item) return noSuchItem();
  const chosen = new Set(command.participantIds);
  if (!command.participantIds.every((id) => findPerson(bill, id))) return noSuchPerson();

  const going = claims.filter(
    ({ participantId }) => !chosen.has(participantId) && findPerson(bill, participantId),
  );
  if (chosen.size === 0) return accept(release(item, claims, going));

  // Each item starts with another person, so that leftover cents do not pile on one.
  const people = bill.participants.map((person) => person.id).filter((id) => chosen.has(id));
  const start = item.position % people.length;
  const newcomers = [...people.slice(start), ...people.slice(0, start)].filter(
    (id) => !claims.some((one) => one.participantId === id),
  );
  return accept([
    ...going.map(claimRemoved),
    ...sharing(item, item.shared || claims.length - going.length + newcomers.length > 1),
    ...newcomers.map((id) => claimAdded(item.id, id, null)),
  ]);
}
