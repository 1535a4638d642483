import { LIMITS } from '../../limits';
import type { BillFields, Decision } from '../protocol';
import { subtotalOf, tipFromPercent } from '../totals';
import type { Bill, Item } from '../types';
import { releaseLeftovers, splitUnclaimed } from './leftovers';
import { accept, claimRemoved, refuse, type CommandOf } from './outcome';

const needsAnItem = (): Decision => refuse('invalid', 'Add at least one item', { field: 'items' });

/** The fields that are given and differ from the bill's. */
function differences(bill: Bill, fields: Omit<BillFields, 'items' | 'claims'>): BillFields {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([key, value]) => value !== undefined && value !== bill[key as keyof Bill],
    ),
  );
}

const sameLine = (a: Item, b: Item | undefined): boolean =>
  a.id === b?.id && a.name === b.name && a.quantity === b.quantity && a.priceCents === b.priceCents;

export function setContents(bill: Bill, { contents }: CommandOf<'setContents'>): Decision {
  if (bill.status === 'open' && contents.items.length === 0) return needsAnItem();
  const subtotal = subtotalOf(contents.items);
  const {
    taxCents,
    tipMode,
    tipPercent = null,
    serviceCents = 0,
    discountCents = 0,
    receiptTotalCents,
  } = contents;
  if (discountCents > subtotal) {
    return refuse('invalid', 'The discount can’t be more than the subtotal', {
      field: 'discountCents',
    });
  }
  const tipCents = tipPercent === null ? contents.tipCents : tipFromPercent(subtotal, tipPercent);
  if (tipCents > LIMITS.amountCents) {
    return refuse('invalid', 'That percent makes a tip over the largest amount', {
      field: 'tipPercent',
    });
  }

  const fields = differences(bill, {
    taxCents,
    tipCents,
    tipMode,
    tipPercent,
    serviceCents,
    discountCents,
    receiptTotalCents,
  });
  const sharedIds = new Set(bill.items.filter((item) => item.shared).map((item) => item.id));
  const items = contents.items.map(({ id, name, quantity, priceCents }, position) => ({
    id,
    name,
    quantity,
    priceCents,
    shared: sharedIds.has(id),
    position,
  }));
  if (
    items.length !== bill.items.length ||
    !items.every((item, at) => sameLine(item, bill.items[at]))
  ) {
    fields.items = items;
  }
  if (Object.keys(fields).length === 0) return accept();

  if ((contents.contentsVersion ?? bill.contentsVersion) !== bill.contentsVersion) {
    return refuse('stale_contents', 'The items were changed elsewhere while you were editing');
  }
  return accept([
    { type: 'bill.changed', fields: { ...fields, contentsVersion: bill.contentsVersion + 1 } },
  ]);
}

export function setDetails(
  bill: Bill,
  { title, payHandle, currency }: CommandOf<'setDetails'>,
): Decision {
  const fields = differences(bill, { title, payHandle, currency });
  if (fields.currency && bill.status !== 'draft') {
    return refuse('conflict', 'The currency can’t change once the bill is shared', {
      field: 'currency',
    });
  }
  return accept(Object.keys(fields).length > 0 ? [{ type: 'bill.changed', fields }] : []);
}

export function setStatus(bill: Bill, command: CommandOf<'setStatus'>, now: string): Decision {
  if (command.status === bill.status) return accept();
  if (bill.status === 'draft') {
    if (command.status === 'locked') return refuse('conflict', 'Share the bill before locking it');
    if (bill.items.length === 0) return needsAnItem();
    return accept([{ type: 'bill.changed', fields: { status: 'open' } }]);
  }
  if (command.status === 'open') {
    const withdrawn = new Set(bill.participants.filter((p) => p.withdrawn).map((p) => p.id));
    const lapsed = bill.claims.filter((claim) => withdrawn.has(claim.participantId));
    return accept([
      { type: 'bill.unlocked' },
      ...releaseLeftovers(bill),
      ...lapsed.map(claimRemoved),
    ]);
  }
  const before = command.splitUnclaimed ? splitUnclaimed(bill) : accept();
  return before.ok ? accept([...before.events, { type: 'bill.locked', lockedAt: now }]) : before;
}
