import { countCommand, type ItemRow, type LiveBill, type Person } from '@receipt-splitting/client';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { PillButton, Sheet, Stepper, Txt } from '@/components/common';
import { useCommand } from '@/hooks/bill/useCommand';
import { PersonChoice } from './PersonChoice';
import { Refusal } from './Refusal';

interface ItemSheetProps {
  row: ItemRow;
  people: Person[];
  hosting: boolean;
  live: LiveBill;
  onClose: () => void;
}

/** Sets the subject's units or portions of an item and, for the host, everyone who had it. */
export function ItemSheet({ row, people, hosting, live, onClose }: ItemSheetProps): ReactElement {
  const { t } = useTranslation('bill');
  // Only the host's own changes are held, so a claim that arrives meanwhile is not overwritten.
  const [changes, setChanges] = useState<ReadonlyMap<string, boolean>>(new Map());
  const [portions, setPortions] = useState<number | null>(null);
  const { send, pending, error } = useCommand(live, onClose);

  const had = (id: string): boolean => changes.get(id) ?? row.claimerIds.includes(id);
  const participantIds = people.map(({ id }) => id).filter(had);
  const everyone = participantIds.length === people.length;
  const subject = people.find(({ id }) => id === row.subjectId && had(id));
  const count = subject ? row.count : null;

  function save(): void {
    void send(
      ...(changes.size > 0
        ? [{ type: 'setClaimers', itemId: row.id, participantIds } as const]
        : []),
      ...(count && portions !== null ? [countCommand(row, portions)] : []),
    );
  }

  return (
    <Sheet visible scrolls={false} title={t('item.options', { name: row.name })} onClose={onClose}>
      {hosting && (
        <ScrollView className="shrink" contentContainerClassName="gap-2">
          {people.length > 1 && (
            <PersonChoice
              person="everyone"
              kind="checkbox"
              chosen={everyone}
              onPress={() => setChanges(new Map(people.map(({ id }) => [id, !everyone])))}
            />
          )}
          {people.map((person) => (
            <PersonChoice
              key={person.id}
              person={person}
              kind="checkbox"
              chosen={had(person.id)}
              onPress={() => setChanges(new Map(changes).set(person.id, !had(person.id)))}
            />
          ))}
        </ScrollView>
      )}
      {count && subject && (
        <View className="flex-row items-center gap-2">
          <Txt className="min-w-0 flex-1">
            {t(count.kind === 'units' ? 'item.theirCount' : 'item.portionsFor', {
              name: subject.name,
            })}
          </Txt>
          <Stepper
            label={count.label}
            value={portions ?? count.value}
            min={count.min}
            max={count.max}
            onChange={setPortions}
          />
        </View>
      )}
      <Refusal message={error} />
      <PillButton label={t('item.save')} loading={pending !== null} onPress={save} />
    </Sheet>
  );
}
