import {
  createRowFilter,
  ITEM_FILTERS,
  offersFilters,
  progressOf,
  type ItemFilter,
  type ItemRow,
  type LiveState,
} from '@receipt-splitting/client';
import type { BillView } from '@receipt-splitting/core';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { Segments } from '../common/Segments';
import { ItemCard } from './ItemCard';

interface Props {
  bill: BillView;
  rows: ItemRow[];
  state: LiveState;
  locale: string;
  onTap: (row: ItemRow) => void;
  onOpen: (itemId: string) => void;
}

export function ItemList({ bill, rows, state, locale, onTap, onOpen }: Props): VNode {
  const [applyFilter] = useState(createRowFilter);
  const [chosen, setChosen] = useState<ItemFilter>('all');
  const filterable = !!bill.viewerId && offersFilters(rows.length);
  const filter = filterable ? chosen : 'all';
  const shown = applyFilter(rows, filter);
  const progress = progressOf(bill, locale);

  return (
    <section class="item-list">
      <div class="mb-3 px-1">
        <div class="stacks-when-tight flex items-baseline justify-between gap-x-3">
          <h2 class="shrink-0 text-small font-semibold">
            {bill.status === 'open' ? 'Tap what you had' : 'Items'}
          </h2>
          <p
            class={`max-w-full truncate text-caption ${progress.done ? 'text-accent' : 'text-muted'}`}
          >
            {progress.text}
          </p>
        </div>
        <progress aria-hidden="true" value={progress.fraction} class="claimed-bar mt-2" />
      </div>
      {filterable && (
        <Segments label="Show" options={ITEM_FILTERS} value={filter} onChange={setChosen} />
      )}
      {shown.length > 0 ? (
        <ul class="-mb-2 mt-3">
          {shown.map((row) => (
            <ItemCard
              key={row.id}
              row={row}
              slow={state.slowItemIds.has(row.id)}
              offline={state.offline}
              onTap={onTap}
              onOpen={onOpen}
            />
          ))}
        </ul>
      ) : (
        <p class="mt-3 rounded-card border border-dashed border-divider px-6 py-10 text-center text-small text-muted">
          {ITEM_FILTERS.find(({ value }) => value === filter)?.empty}
        </p>
      )}
    </section>
  );
}
