import type { BillEvent, BillFields, Decision } from '../protocol';
import type { Bill } from '../types';
import { needsAnItem } from './contents';
import { differences } from './differences';
import { accept, refuse, type CommandOf } from './outcome';

function changed(bill: Bill, wanted: BillFields): BillEvent[] {
  const fields = differences(bill, wanted);
  return Object.keys(fields).length > 0 ? [{ type: 'bill.changed', fields }] : [];
}

export function setDetails(bill: Bill, command: CommandOf<'setDetails'>): Decision {
  const { title, payHandle, currency = bill.currency, joiningClosed } = command;
  if (currency !== bill.currency && bill.status !== 'draft') {
    return refuse('conflict', 'currencyFixed', { field: 'currency' });
  }
  return accept(changed(bill, { title, payHandle, currency, joiningClosed }));
}

export function setStatus(bill: Bill, command: CommandOf<'setStatus'>, now: string): Decision {
  const { status, splitUnclaimed = false, payHandle, version = bill.version } = command;
  const isDraft = bill.status === 'draft';
  if (status === 'locked' && bill.status === 'locked') return accept();
  if (isDraft && status === 'locked') return refuse('conflict', 'lockDraft');
  if (isDraft && bill.items.length === 0) return needsAnItem();

  const events = changed(bill, { splitUnclaimed, payHandle, ...(isDraft && { status }) });
  if (status === 'locked') events.push({ type: 'bill.locked', lockedAt: now });
  if (bill.status === 'locked') events.unshift({ type: 'bill.unlocked' });
  return events.length > 0 && version !== bill.version
    ? refuse('conflict', 'billMoved')
    : accept(events);
}
