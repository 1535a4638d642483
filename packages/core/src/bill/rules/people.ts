import { LIMITS } from '../../limits';
import { newParticipant } from '../create';
import type { Decision } from '../protocol';
import type { Bill } from '../types';
import { releaseAll } from './claims';
import { merge } from './merge';
import {
  accept,
  findEntry,
  findPerson,
  noSuchPerson,
  peopleChanged,
  refuse,
  type CommandOf,
} from './outcome';

export function addPerson(
  bill: Bill,
  command: CommandOf<'join' | 'addPerson'>,
  now: string,
): Decision {
  if (findEntry(bill, command.id)) return accept();
  if (bill.participants.length >= LIMITS.participants) {
    return refuse('bill_full', 'billFull', { values: { limit: LIMITS.participants } });
  }
  const participant = { ...newParticipant(command, now), vacant: command.type === 'addPerson' };
  return accept([{ type: 'participant.joined', participant }]);
}

/** `ownId` is the entry that the actor has already, if any. */
export function takeOver(bill: Bill, participantId: string, ownId: string | null): Decision {
  if (ownId === participantId) return accept();
  if (ownId) return refuse('conflict', 'alreadyJoined');
  if (!findPerson(bill, participantId)?.vacant) return refuse('conflict', 'entryTaken');
  return accept(peopleChanged(bill, ({ id }) => id === participantId && { vacant: false }));
}

export function rename(bill: Bill, { participantId, displayName }: CommandOf<'rename'>): Decision {
  if (!findPerson(bill, participantId)) return noSuchPerson();
  return accept(peopleChanged(bill, ({ id }) => id === participantId && { displayName }));
}

export function setTreated(
  bill: Bill,
  { participantId, treated }: CommandOf<'setTreated'>,
): Decision {
  if (!(treated ? findPerson : findEntry)(bill, participantId)) return noSuchPerson();
  return accept(peopleChanged(bill, ({ id }) => id === participantId && { treated }));
}

export function removePerson(bill: Bill, command: CommandOf<'removePerson'>): Decision {
  const { participantId, moveClaimsTo } = command;
  const leaver = findEntry(bill, participantId);
  if (!leaver) return accept();
  if (leaver.isHost) return refuse('conflict', 'hostStays');
  if (moveClaimsTo !== undefined) return merge(bill, leaver, moveClaimsTo);
  if (leaver.paidCents) return refuse('conflict', 'hasPaid');
  return accept([
    ...peopleChanged(bill, ({ payerId }) => payerId === participantId && { payerId: null }),
    // The removal takes the claims with it.
    ...releaseAll(bill, participantId).filter(({ type }) => type !== 'claim.removed'),
    { type: 'participant.removed', participantId },
  ]);
}
