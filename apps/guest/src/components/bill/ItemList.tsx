import {
  createRowFilter,
  filtersFor,
  progressOf,
  type ItemFilter,
} from '@receipt-splitting/client/table';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { useWords } from '../../hooks/useWords';
import { Segments } from '../common/Segments';
import { ItemCard } from './ItemCard';
import type { BillProps } from './billProps';

interface Props extends BillProps {
  onOpen: (itemId: string) => void;
}

export function ItemList({ bill, rows, alerts, state, live, onOpen }: Props): VNode {
  const words = useWords();
  const [applyFilter] = useState(createRowFilter);
  const [chosen, setChosen] = useState<ItemFilter>('all');
  const filters = bill.viewerId ? filtersFor(rows.length, words) : [];
  const filter = filters.find(({ value }) => value === chosen);
  const shown = applyFilter(rows, filter?.value ?? 'all');
  const progress = progressOf(bill, words);

  return (
    <section class="item-list">
      <div class="mb-3 px-1">
        <div class="stacks-when-tight flex items-baseline justify-between gap-x-3">
          <h2 class="shrink-0 text-small font-semibold">
            {words.say(rows[0]?.tap ? 'table.tapHint' : 'guest.bill.items')}
          </h2>
          <p class={`progress-text ${progress.done ? 'text-accent' : 'text-muted'}`}>
            {progress.text}
          </p>
        </div>
        <progress aria-hidden="true" value={progress.fraction} class="claimed-bar mt-2" />
      </div>
      {filter && (
        <Segments
          label={words.say('table.filter.label')}
          options={filters}
          value={chosen}
          onChange={setChosen}
        />
      )}
      {shown.length > 0 ? (
        <ul class="-mb-2 mt-3">
          {shown.map((row) => (
            <ItemCard
              key={row.id}
              row={row}
              alert={row.tap ? alerts.get(row.id) : undefined}
              slow={state.slowItemIds.has(row.id)}
              unsaved={state.unsavedItemIds.has(row.id)}
              offline={state.offline}
              live={live}
              onOpen={onOpen}
            />
          ))}
        </ul>
      ) : (
        <p class="mt-3 rounded-card border border-dashed border-divider px-6 py-10 text-center text-small text-muted">
          {filter?.empty}
        </p>
      )}
    </section>
  );
}
