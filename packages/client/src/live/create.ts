import { decide, decideAsDiner, isDinerCommand } from '@receipt-splitting/core';
import { followBill } from './liveBill';
import type { LiveBill, LiveBillOptions } from './types';

/** A live bill for anyone, the host included. */
export function createLiveBill(options: LiveBillOptions & { signedIn?: boolean }): LiveBill {
  const { signedIn = false } = options;
  return followBill(options, (bill, command) =>
    decide(bill, { participantId: bill.viewerId, signedIn }, command, new Date().toISOString()),
  );
}

/** The same for someone with no account. A bundle that uses only this leaves out the host's rules. */
export function createGuestBill(options: LiveBillOptions): LiveBill {
  return followBill(options, (bill, command) =>
    isDinerCommand(command)
      ? decideAsDiner(bill, { participantId: bill.viewerId, signedIn: false }, command)
      : null,
  );
}
