import type { ItemRow } from './itemRows';

export type ItemFilter = 'all' | 'unclaimed' | 'mine';

export const ITEM_FILTERS: { value: ItemFilter; label: string; empty: string }[] = [
  { value: 'all', label: 'All', empty: 'This bill has no items.' },
  { value: 'unclaimed', label: 'Unclaimed', empty: 'Everything is claimed.' },
  { value: 'mine', label: 'Mine', empty: 'Nothing yet. Choose All and tap what you had.' },
];

/** A short bill fits on the screen and needs no filter. */
export function offersFilters(itemCount: number): boolean {
  return itemCount > 8;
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
