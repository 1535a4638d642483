import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useLaterTableView, useTableView } from '@/hooks/bill/useTable';
import { useScreenful } from '@/hooks/useScreenful';
import { ItemCard } from './ItemCard';
import { ItemsHeading } from './ItemsHeading';
import { PeopleHeading } from './PeopleHeading';
import { PersonCard } from './PersonCard';
import type { TableSheet } from './TableSheets';
import { TableTotals } from './TableTotals';

interface TableListProps {
  onOpenPerson: (participantId: string) => void;
  onSheet: (sheet: TableSheet) => void;
}

interface Entry {
  kind: 'item' | 'heading' | 'person' | 'totals';
  id: string;
}

const SHORTEST_ROW = 88;

const entryKey = ({ kind, id }: Entry): string => `${kind} ${id}`;

/**
 * Items and people in one list, so that only those near the screen are mounted. It holds ids
 * alone: a claim renders its own row and leaves the list be.
 */
export function TableList({ onOpenPerson, onSheet }: TableListProps): ReactElement {
  const screenful = useScreenful(SHORTEST_ROW);
  const shownIds = useTableView((view) => view.shownIds);
  const personIds = useLaterTableView((view) => view.personIds);
  const entries: Entry[] = [
    ...shownIds.map((id) => ({ kind: 'item', id }) as const),
    { kind: 'heading', id: '' },
    ...personIds.map((id) => ({ kind: 'person', id }) as const),
    { kind: 'totals', id: '' },
  ];
  const openItem = (itemId: string): void => onSheet({ itemId });
  const addPerson = (): void => onSheet('addPerson');

  function renderEntry({ item: { kind, id } }: { item: Entry }): ReactElement {
    if (kind === 'item') return <ItemCard id={id} onOptions={openItem} />;
    if (kind === 'person') return <PersonCard id={id} onOpen={onOpenPerson} />;
    return kind === 'heading' ? <PeopleHeading /> : <TableTotals onAdd={addPerson} />;
  }

  return (
    <FlatList
      data={entries}
      keyExtractor={entryKey}
      renderItem={renderEntry}
      initialNumToRender={screenful}
      // Small batches, so that a tap never waits long behind rows that are not yet in view.
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={16}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-4 pb-4 pt-2 web:plain-flow"
      ListHeaderComponent={<ItemsHeading onPickSubject={() => onSheet('claimFor')} />}
    />
  );
}
