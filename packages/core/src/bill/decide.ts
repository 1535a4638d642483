import type { Actor, Command, Decision, DinerCommand } from './protocol';
import { claim, setClaimers, setShared, unclaim } from './rules/claims';
import { setContents } from './rules/contents';
import { accept, findEntry, refuse } from './rules/outcome';
import { setPaid, setPayer } from './rules/paying';
import { addPerson, removePerson, rename, setTreated, takeOver } from './rules/people';
import { setDetails, setStatus } from './rules/status';
import type { Bill, Participant } from './types';

const locked = (): Decision => refuse('locked', 'locked');
const notJoined = (): Decision => refuse('not_joined', 'notJoined');

/** A draft is the host's alone; any other bill is open to whoever has its code. */
export function canRead(bill: Bill, actor: Actor): boolean {
  return bill.status !== 'draft' || findEntry(bill, actor.participantId)?.isHost === true;
}

export function isDinerCommand(command: Command): command is DinerCommand {
  return command.type === 'claim' || command.type === 'unclaim' || command.type === 'setShared';
}

/**
 * `decide` for the commands about one item that anyone at the table may give. The guest page calls
 * it by itself, which leaves the other rules out of its script.
 */
export function decideAsDiner(bill: Bill, actor: Actor, command: DinerCommand): Decision {
  const entry = findEntry(bill, actor.participantId);
  if (!entry) return notJoined();
  if (command.type !== 'setShared' && command.participantId !== entry.id && !entry.isHost) {
    return refuse('forbidden', 'claimForOther');
  }
  if (bill.status === 'locked') return locked();
  if (command.type === 'setShared') return setShared(bill, command);
  return command.type === 'claim' ? claim(bill, command) : unclaim(bill, command);
}

function denyNewcomer(bill: Bill, { signedIn }: Actor): Decision | null {
  if (bill.status === 'locked' && !signedIn) return locked();
  return bill.joiningClosed ? refuse('forbidden', 'joiningClosed') : null;
}

function isLeaving(entry: Participant | undefined, command: Command): boolean {
  return (
    command.type === 'removePerson' &&
    command.participantId === entry?.id &&
    command.moveClaimsTo === undefined
  );
}

function deny(bill: Bill, actor: Actor, command: Command): Decision | null {
  const entry = findEntry(bill, actor.participantId);
  const { type } = command;
  if (type === 'join' || type === 'takeOver') return entry ? null : denyNewcomer(bill, actor);
  if (type === 'setPayer') return entry ? null : notJoined();

  const leaving = isLeaving(entry, command);
  const ownBusiness = leaving || (type === 'rename' && command.participantId === entry?.id);
  if (!entry?.isHost && !ownBusiness) {
    // Someone who has left may not have heard so, and ask again.
    const isRepeat = !entry && type === 'removePerson' && !findEntry(bill, command.participantId);
    return isRepeat ? accept() : refuse('forbidden', 'hostOnly');
  }

  const worksWhenLocked = leaving
    ? !bill.claims.some(({ participantId }) => participantId === entry?.id)
    : type === 'setPaid' || type === 'setStatus' || type === 'delete';
  return bill.status === 'locked' && !worksWhenLocked ? locked() : null;
}

/**
 * The one place that says whether an actor may do something to a bill, and what follows.
 * The server runs it inside a transaction; the front ends run it to show a tap at once.
 */
export function decide(bill: Bill, actor: Actor, command: Command, now: string): Decision {
  if (!canRead(bill, actor)) return refuse('bill_not_found', 'billNotFound');
  if (isDinerCommand(command)) return decideAsDiner(bill, actor, command);
  const denial = deny(bill, actor, command);
  if (denial) return denial;
  const entry = findEntry(bill, actor.participantId);
  switch (command.type) {
    case 'join':
      return entry ? accept() : addPerson(bill, command, now);
    case 'takeOver':
      return takeOver(bill, command.participantId, entry?.id ?? null);
    case 'addPerson':
      return addPerson(bill, command, now);
    case 'rename':
      return rename(bill, command);
    case 'removePerson':
      return removePerson(bill, command);
    case 'setPaid':
      return setPaid(bill, command, now);
    case 'setPayer':
      return setPayer(bill, entry!, command);
    case 'setClaimers':
      return setClaimers(bill, command);
    case 'setTreated':
      return setTreated(bill, command);
    case 'setStatus':
      return setStatus(bill, command, now);
    case 'setContents':
      return setContents(bill, command);
    case 'setDetails':
      return setDetails(bill, command);
    case 'delete':
      return accept([{ type: 'bill.deleted' }]);
  }
}
