import type { Actor, Command, Decision, DinerCommand } from './protocol';
import { setClaimers, treat } from './rules/bulk';
import { claim, setShared, unclaim } from './rules/claims';
import { setContents, setDetails, setStatus } from './rules/editing';
import { accept, refuse } from './rules/outcome';
import { addPerson, removePerson, setPaid } from './rules/people';
import type { Bill, Participant } from './types';

const entryOf = (bill: Bill, actor: Actor): Participant | undefined =>
  bill.participants.find((person) => person.id === actor.participantId);

/** A draft is the host's alone; any other bill is open to whoever has its code. */
export function canRead(bill: Bill, actor: Actor): boolean {
  return bill.status !== 'draft' || entryOf(bill, actor)?.isHost === true;
}

export function isDinerCommand(command: Command): command is DinerCommand {
  return command.type === 'claim' || command.type === 'unclaim' || command.type === 'setShared';
}

function deny(bill: Bill, actor: Actor, command: Command): Decision | null {
  if (!canRead(bill, actor)) return refuse('bill_not_found', 'Bill not found');
  const entry = entryOf(bill, actor);
  const { type } = command;

  if (type !== 'join' && !entry?.isHost) {
    if (!isDinerCommand(command)) return refuse('forbidden', 'Only the host can do that');
    if (!entry) return refuse('not_joined', 'Join the bill first');
    if (command.type !== 'setShared' && command.participantId !== entry.id) {
      return refuse('forbidden', 'Only the host can claim for someone else');
    }
  }

  const worksWhenLocked =
    type === 'join'
      ? actor.signedIn || entry !== undefined
      : type === 'setPaid' || type === 'setStatus' || type === 'delete';
  return bill.status === 'locked' && !worksWhenLocked
    ? refuse('locked', 'This bill is locked')
    : null;
}

/**
 * `decide` for the commands that anyone at the table may give. The guest page calls it by itself,
 * which leaves the host's rules out of its script.
 */
export function decideAsDiner(bill: Bill, actor: Actor, command: DinerCommand): Decision {
  const denial = deny(bill, actor, command);
  if (denial) return denial;
  if (command.type === 'setShared') return setShared(bill, command);
  return command.type === 'claim' ? claim(bill, command) : unclaim(bill, command);
}

/**
 * The one place that says whether an actor may do something to a bill, and what follows.
 * The server runs it inside a transaction; the front ends run it to show a tap at once.
 */
export function decide(bill: Bill, actor: Actor, command: Command, now: string): Decision {
  if (isDinerCommand(command)) return decideAsDiner(bill, actor, command);
  const denial = deny(bill, actor, command);
  if (denial) return denial;
  switch (command.type) {
    case 'join':
      return entryOf(bill, actor) ? accept() : addPerson(bill, command, now);
    case 'addPerson':
      return addPerson(bill, command, now);
    case 'removePerson':
      return removePerson(bill, command);
    case 'setPaid':
      return setPaid(bill, command, now);
    case 'setClaimers':
      return setClaimers(bill, command);
    case 'treat':
      return treat(bill, command);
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
