import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useLaterTableView, useTableView } from '@/hooks/bill/useTable';
import { useScreenful } from '@/hooks/useScreenful';
import { ItemCard } from '../items/ItemCard';
import { ItemsHeading } from '../items/ItemsHeading';
import { LockedHeading } from '../paying/LockedHeading';
import { PeopleHeading } from '../people/PeopleHeading';
import { PersonCard } from '../people/PersonCard';
import type { TableSheet } from './TableSheets';
import { TableTotals } from './TableTotals';

interface TableListProps {
  onOpenPerson: (participantId: string) => void;
  onSheet: (sheet: TableSheet) => void;
}

interface Entry {
  kind: 'lockedHeading' | 'itemsHeading' | 'item' | 'peopleHeading' | 'person' | 'totals';
  id: string;
}

const SHORTEST_ROW = 76;

const entryKey = ({ kind, id }: Entry): string => `${kind} ${id}`;
const entriesOf = (kind: Entry['kind'], ids = ['']): Entry[] => ids.map((id) => ({ kind, id }));

/**
 * Items and people in one list, so that only those near the screen are mounted. It holds ids
 * alone: a claim renders its own row and leaves the list be. A locked bill leads with its people.
 */
export function TableList({ onOpenPerson, onSheet }: TableListProps): ReactElement {
  const screenful = useScreenful(SHORTEST_ROW);
  const { shownIds, locked } = useTableView(({ shownIds, locked }) => ({ shownIds, locked }));
  const personIds = useLaterTableView((view) => view.personIds);
  const items = [...entriesOf('itemsHeading'), ...entriesOf('item', shownIds)];
  const people = [
    ...entriesOf('peopleHeading'),
    ...entriesOf('person', personIds),
    ...entriesOf('totals'),
  ];
  const openItem = (id: string): void => onSheet({ kind: 'item', id });
  const openPayment = (id: string): void => onSheet({ kind: 'payment', id });
  const addPerson = (): void => onSheet({ kind: 'addPerson' });
  const pickSubject = (): void => onSheet({ kind: 'claimFor' });

  function renderEntry({ item: { kind, id } }: { item: Entry }): ReactElement {
    switch (kind) {
      case 'lockedHeading':
        return <LockedHeading />;
      case 'itemsHeading':
        return <ItemsHeading onPickSubject={pickSubject} />;
      case 'item':
        return <ItemCard id={id} onOptions={openItem} />;
      case 'peopleHeading':
        return <PeopleHeading />;
      case 'person':
        return <PersonCard id={id} onOpen={onOpenPerson} onPayment={openPayment} />;
      case 'totals':
        return <TableTotals onAdd={addPerson} />;
    }
  }

  return (
    <FlatList
      // A lock or an unlock starts the list again from its top.
      key={String(locked)}
      data={locked ? [...entriesOf('lockedHeading'), ...people, ...items] : [...items, ...people]}
      keyExtractor={entryKey}
      renderItem={renderEntry}
      initialNumToRender={screenful}
      // Small batches, so that a tap never waits long behind rows that are not yet in view.
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={16}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-4 pb-4 pt-2 web:plain-flow"
    />
  );
}
