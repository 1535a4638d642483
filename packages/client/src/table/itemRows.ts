import { claimsByItem, extrasByItem, type BillView } from '@receipt-splitting/core';
import type { Words } from '@receipt-splitting/words';
import { extrasText } from './adjustments';
import { buildRow, type ItemRow, type RowContext, type RowSource } from './itemRow';
import { moneyOf } from './money';
import { peopleOf, type Person } from './people';

/** `subjectId` is the viewer, unless the host is claiming for someone else. */
export type ItemRowsOf = (bill: BillView, words: Words, subjectId?: string | null) => ItemRow[];

function isSameSource(a: RowSource, b: RowSource): boolean {
  return (
    a.note === b.note &&
    a.item.name === b.item.name &&
    a.item.quantity === b.item.quantity &&
    a.item.priceCents === b.item.priceCents &&
    a.item.shared === b.item.shared &&
    a.claims.length === b.claims.length &&
    a.claims.every(
      ({ participantId, portions }, at) =>
        participantId === b.claims[at]!.participantId && portions === b.claims[at]!.portions,
    )
  );
}

/** A newcomer or a leaver changes no row by themself. */
function looksTheSame(before: Map<string, Person>, now: Map<string, Person>): boolean {
  return (
    before === now ||
    [...now.values()].every(
      (person) => JSON.stringify(before.get(person.id) ?? person) === JSON.stringify(person),
    )
  );
}

function isSameContext(a: RowContext, b: RowContext): boolean {
  return (
    a.words === b.words &&
    a.subjectId === b.subjectId &&
    a.open === b.open &&
    a.splitUnclaimed === b.splitUnclaimed &&
    looksTheSame(a.people, b.people)
  );
}

/**
 * Make one per list. A row keeps its identity until its own content changes, even across a
 * refetch, so a memoised row component redraws only the row that was tapped.
 */
export function createItemRows(): ItemRowsOf {
  let built = new Map<string, { source: RowSource; row: ItemRow }>();
  let last: RowContext | undefined;
  let rows: ItemRow[] = [];

  return (bill, words, subjectId = bill.viewerId) => {
    const context: RowContext = {
      words,
      money: moneyOf(bill, words),
      people: peopleOf(bill, words),
      subjectId,
      open: bill.status === 'open',
      splitUnclaimed: bill.splitUnclaimed,
    };
    const reusable = last && isSameContext(last, context) ? built : null;
    last = context;
    built = new Map();

    const groups = claimsByItem(bill.claims);
    const allExtras = extrasByItem(bill.items, bill.adjustments);
    const next = bill.items.map((item) => {
      const extras = allExtras.get(item.id);
      const note = extrasText(bill.adjustments, item.id, extras, context);
      const source = { item, claims: groups.get(item.id) ?? [], extras, note };
      const old = reusable?.get(item.id);
      const row = old && isSameSource(old.source, source) ? old.row : buildRow(source, context);
      built.set(item.id, { source, row });
      return row;
    });
    if (next.length !== rows.length || next.some((row, at) => row !== rows[at])) rows = next;
    return rows;
  };
}
