import type { BillEvent, BillMessage } from '@receipt-splitting/core';

/** Past this length, a refetch, which is compressed, costs a phone less than the events. */
const MAX_EVENTS_LENGTH = 64 * 1024;

export function messageOf(version: number, events: BillEvent[]): BillMessage {
  const fits = JSON.stringify(events).length <= MAX_EVENTS_LENGTH;
  return { version, events: fits ? events : [{ type: 'bill.changed' }] };
}
