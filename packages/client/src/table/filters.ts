import type { Words } from '@receipt-splitting/words';
import type { ItemRow } from './itemRow';

export type ItemFilter = 'all' | 'unclaimed' | 'mine';

const FILTERS: ItemFilter[] = ['all', 'unclaimed', 'mine'];

/** None for a short bill, which fits on the screen. `empty` is what to say when no row passes. */
export function filtersFor(
  itemCount: number,
  words: Words,
): { value: ItemFilter; label: string; empty: string }[] {
  return (itemCount > 8 ? FILTERS : []).map((value) => ({
    value,
    label: words.say(`table.filter.${value}`),
    empty: words.say(value === 'mine' ? 'table.filter.noneMine' : 'table.allClaimed'),
  }));
}

/**
 * Make one per list. Rows never move under a finger: until another filter is chosen, a row that
 * stops matching stays where it is, and one that starts matching goes last.
 */
export function createRowFilter(): (rows: ItemRow[], filter: ItemFilter) => ItemRow[] {
  const shownIds = new Set<string>();
  let chosen = '';

  return (rows, filter) => {
    const choice = `${filter} ${rows[0]?.subjectId}`;
    if (choice !== chosen) shownIds.clear();
    chosen = choice;
    if (filter === 'all') return rows;
    for (const row of rows) if (row[filter]) shownIds.add(row.id);
    const byId = new Map(rows.map((row) => [row.id, row]));
    return [...shownIds].flatMap((id) => byId.get(id) ?? []);
  };
}
