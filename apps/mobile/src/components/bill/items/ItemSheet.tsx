import { effectsOf, type ItemRow, type Person } from '@receipt-splitting/client/table';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Avatar, PillButton, Sheet, Txt } from '@/components/common';
import { useTable, useTableView } from '@/hooks/bill/useTable';
import { Effects } from '../Effects';
import { PersonChoice } from '../people/PersonChoice';
import { CountStepper } from './CountStepper';

interface ItemSheetProps {
  row: ItemRow;
  /** Whom the viewer may give the item to. Empty for anyone but the host of an open bill. */
  choosable: Person[];
  offline: boolean;
  onClose: () => void;
}

function Claimers({ row }: { row: ItemRow }): ReactElement {
  return (
    <>
      {row.vacancy && <Txt tone="muted">{row.vacancy}</Txt>}
      {row.allChips().map(({ id, name, stem, colorIndex }) => (
        <View key={id} className="min-h-10 flex-row items-center gap-3">
          <Avatar name={stem} colorIndex={colorIndex} size={32} />
          <Txt className="min-w-0 flex-1">{name}</Txt>
        </View>
      ))}
    </>
  );
}

/** Everyone who had an item. The host chooses them here, and anyone sets their portions of a dish. */
export function ItemSheet({ row, choosable, offline, onClose }: ItemSheetProps): ReactElement {
  const { t } = useTranslation('bill');
  const { tap, words } = useTable();
  // Only the host's own changes are held, so a claim that arrives meanwhile is not overwritten.
  const [changes, setChanges] = useState<ReadonlyMap<string, boolean>>(new Map());
  const had = (id: string): boolean => changes.get(id) ?? row.claimerIds.includes(id);
  const participantIds = choosable.map(({ id }) => id).filter(had);
  const everyone = participantIds.length === choosable.length;
  const counted = new Map(row.allChips().map((chip) => [chip.id, chip]));

  const bill = useTableView((view) => view.bill);
  const command = { type: 'setClaimers', itemId: row.id, participantIds } as const;

  function save(): void {
    if (changes.size > 0) tap(command);
    onClose();
  }

  return (
    <Sheet
      visible
      scrolls={false}
      title={words.say('table.row.whoHad', { name: row.title })}
      onClose={onClose}
    >
      <ScrollView className="shrink" contentContainerClassName="gap-2">
        {choosable.length === 0 && <Claimers row={row} />}
        {choosable.length > 1 && (
          <PersonChoice
            person="everyone"
            kind="checkbox"
            chosen={everyone}
            onPress={() => setChanges(new Map(choosable.map(({ id }) => [id, !everyone])))}
          />
        )}
        {choosable.map((person) => (
          <PersonChoice
            key={person.id}
            person={counted.get(person.id) ?? person}
            kind="checkbox"
            chosen={had(person.id)}
            onPress={() => setChanges(new Map(changes).set(person.id, !had(person.id)))}
          />
        ))}
      </ScrollView>
      {row.units && choosable.length > 0 && (
        // Of one height, so that the people above stay put while they are ticked.
        <ScrollView className="h-32 shrink-0 grow-0" contentContainerClassName="gap-2">
          {changes.size > 0 ? (
            <Effects lines={effectsOf(bill, command, words)} />
          ) : (
            <Txt variant="small" tone="muted">
              {t('item.severalHint')}
            </Txt>
          )}
        </ScrollView>
      )}
      {row.portions && (
        <View className="flex-row items-center gap-2">
          <Txt className="min-w-0 flex-1">
            {t('item.portionsFor', { name: counted.get(row.subjectId ?? '')?.stem ?? '' })}
          </Txt>
          <CountStepper stepper={row.portions} held={offline} />
        </View>
      )}
      {choosable.length > 0 && <PillButton label={t('save')} disabled={offline} onPress={save} />}
    </Sheet>
  );
}
