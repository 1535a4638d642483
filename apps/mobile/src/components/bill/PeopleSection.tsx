import {
  paidText,
  type BillCommand,
  type LiveState,
  type PersonRow,
} from '@receipt-splitting/client';
import { totalOf, type BillView } from '@receipt-splitting/core';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UserPlusIcon } from 'react-native-heroicons/outline';
import { PillButton, Txt } from '@/components/common';
import { useMoney } from '@/hooks/bill/useMoney';
import { AmountLine } from './AmountLine';
import { PersonCard } from './PersonCard';

interface PeopleSectionProps {
  bill: BillView;
  state: LiveState;
  people: PersonRow[];
  hosting: boolean;
  onOpen: (participantId: string) => void;
  onCommand: (command: BillCommand) => void;
  onAdd: () => void;
}

export function PeopleSection({
  bill,
  state,
  people,
  hosting,
  onOpen,
  onCommand,
  onAdd,
}: PeopleSectionProps): ReactElement {
  const { t } = useTranslation('bill');
  const money = useMoney(bill.currency);
  const open = bill.status === 'open';
  const { itemsCents, totalCents } = bill.unassigned;
  // One tap can change everybody's total. The tapped row paints first, and these cards after it.
  const cards = useDeferredValue(people);

  return (
    <View className="gap-2 pt-4">
      <View className="flex-row items-center justify-between px-2">
        <Txt role="heading" variant="section">
          {t('people.title')}
        </Txt>
        <Txt variant="small" tone="muted">
          {people.some((person) => person.paid || person.totalCents > 0) ? paidText(bill) : ' '}
        </Txt>
      </View>
      {cards.map((person) => (
        <PersonCard
          key={person.id}
          {...person}
          hosting={hosting}
          slow={state.slowPersonIds.has(person.id)}
          offline={state.offline}
          onOpen={onOpen}
          onCommand={onCommand}
        />
      ))}
      {hosting && open && (
        <PillButton
          variant="plain"
          icon={UserPlusIcon}
          label={t('addPerson.title')}
          disabled={state.offline}
          onPress={onAdd}
        />
      )}
      <View className="mx-2 border-t border-divider pt-1">
        {totalCents > 0 && (
          <AmountLine
            label={t(open ? 'people.unclaimed' : 'people.unassigned')}
            detail={
              totalCents === itemsCents
                ? null
                : t('people.withCharges', { amount: money(itemsCents) })
            }
            amount={money(totalCents)}
          />
        )}
        <AmountLine strong label={t('people.billTotal')} amount={money(totalOf(bill))} />
      </View>
    </View>
  );
}
