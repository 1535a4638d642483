import { isolateName, uniqueNames } from '../names';
import type { Decision } from '../protocol';
import type { Bill } from '../types';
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

export function claim(bill: Bill, command: CommandOf<'claim'>): Decision {
  const { item, claims } = findLine(bill, command.itemId);
  if (!item) return noSuchItem();
  if (!canClaim(bill, command.participantId)) return noSuchPerson();

  const own = claims.find((other) => other.participantId === command.participantId);
  const rival = claims.find((other) => other !== own);
  const openToAll = item.shared || command.share === true;
  if (rival && !openToAll) {
    const claimedBy = uniqueNames(bill.participants).get(rival.participantId)!;
    const message = `Already claimed by ${isolateName(claimedBy)} — mark as shared to split`;
    return refuse('already_claimed', message, { claimedBy });
  }

  const stated = command.portions === undefined ? (own?.portions ?? null) : command.portions;
  // Taking every unit of an unshared item is a plain claim; any other count shares the item.
  const portions = !openToAll && stated === item.quantity ? null : stated;
  const events = sharing(item, openToAll || portions !== null);
  if (own?.portions !== portions) events.push(claimAdded(item.id, command.participantId, portions));
  return accept(events);
}

export function unclaim(bill: Bill, command: CommandOf<'unclaim'>): Decision {
  const { item, claims } = findLine(bill, command.itemId);
  if (!item) return noSuchItem();
  return accept(claims.filter((c) => c.participantId === command.participantId).map(claimRemoved));
}

export function setShared(bill: Bill, { itemId, shared }: CommandOf<'setShared'>): Decision {
  const { item, claims } = findLine(bill, itemId);
  if (!item) return noSuchItem();
  if (shared) return accept(sharing(item, true));
  if (claims.length > 1) {
    return refuse('conflict', `${claims.length} people have claimed this, so it stays shared`);
  }
  const counted = claims.filter((lone) => lone.portions !== null);
  return accept([
    ...sharing(item, false),
    ...counted.map((lone) => claimAdded(itemId, lone.participantId, null)),
  ]);
}
