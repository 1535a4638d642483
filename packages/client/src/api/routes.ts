import type { Command } from '@receipt-splitting/core';
import type { Method } from './request';

/** Joining answers with the whole bill, so it has a call of its own. */
export type BillCommand = Exclude<Command, { type: 'join' | 'takeOver' }>;

/** The call that carries a command, with its path relative to the bill's. */
export function routeOf(command: BillCommand): [method: Method, path: string, body?: object] {
  const item = 'itemId' in command ? `/items/${command.itemId}` : '';
  const personId = 'participantId' in command ? command.participantId : '';
  const claim = `${item}/claims/${personId}`;
  const person = `/participants/${personId}`;
  switch (command.type) {
    case 'claim':
      return [
        'PUT',
        claim,
        { ...command, type: undefined, itemId: undefined, participantId: undefined },
      ];
    case 'unclaim':
      return ['DELETE', claim];
    case 'setShared':
      return ['PUT', `${item}/shared`, { shared: command.shared }];
    case 'setClaimers':
      return ['PUT', `${item}/claimers`, { participantIds: command.participantIds }];
    case 'addPerson':
      return ['POST', '/participants', { id: command.id, displayName: command.displayName }];
    case 'removePerson':
      return [
        'DELETE',
        person + (command.moveClaimsTo ? `?moveClaimsTo=${command.moveClaimsTo}` : ''),
      ];
    case 'setPaid':
      return ['PUT', `${person}/paid`, { paid: command.paid, paidCents: command.paidCents }];
    case 'rename':
      return ['PATCH', person, { displayName: command.displayName }];
    case 'setPayer':
      return ['PUT', `${person}/payer`, { payerId: command.payerId }];
    case 'setTreated':
      return ['PUT', `${person}/treated`, { treated: command.treated }];
    case 'setStatus':
      return ['PUT', '/status', { ...command, type: undefined }];
    case 'setContents':
      return ['PUT', '/contents', command.contents];
    case 'setDetails':
      return ['PATCH', '', { ...command, type: undefined }];
    case 'delete':
      return ['DELETE', ''];
  }
}
