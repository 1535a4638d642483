import type { LiveBill } from '@receipt-splitting/client';
import { effectsOf, peopleOf, type PersonRow } from '@receipt-splitting/client/table';
import type { BillView } from '@receipt-splitting/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { UserMinusIcon } from 'react-native-heroicons/outline';
import { PillButton, Sheet, Txt } from '@/components/common';
import { useCommand } from '@/hooks/bill/useCommand';
import { useWords } from '@/hooks/useWords';
import { Effects } from '../Effects';
import { Refusal } from '../Refusal';
import { PersonChoice } from './PersonChoice';

interface RemoveSheetProps {
  bill: BillView;
  person: PersonRow;
  live: LiveBill;
  onRemoved: () => void;
  onClose: () => void;
}

export function RemoveSheet({
  bill,
  person,
  live,
  onRemoved,
  onClose,
}: RemoveSheetProps): ReactElement {
  const { t } = useTranslation('bill');
  const words = useWords();
  const [heirId, setHeirId] = useState<string | null>(null);
  const { send, pending, error } = useCommand(live, onRemoved);
  const others = [...peopleOf(bill, words).values()].filter(
    ({ id, withdrawn }) => id !== person.id && !withdrawn,
  );
  const heir = others.find(({ id }) => id === heirId);
  const command = {
    type: 'removePerson',
    participantId: person.id,
    moveClaimsTo: heir?.id,
  } as const;
  const losesPayment = person.paidCents > 0 && !heir;
  const { name } = person;

  return (
    <Sheet
      visible
      scrolls={false}
      icon={UserMinusIcon}
      title={t(heir ? 'remove.mergeTitle' : 'remove.title', { name })}
      onClose={onClose}
    >
      <ScrollView className="shrink" contentContainerClassName="gap-2">
        <Txt variant="small" tone="muted">
          {t('remove.message')}
        </Txt>
        <View role="radiogroup" aria-label={t('remove.heir')} className="gap-2">
          {others.map((other) => (
            <PersonChoice
              key={other.id}
              person={other}
              kind="radio"
              chosen={other === heir}
              onPress={() => setHeirId(other === heir ? null : other.id)}
            />
          ))}
        </View>
      </ScrollView>
      {/* Apart from the people, so that a long table cannot push it out of sight. */}
      <ScrollView className="max-h-48 shrink-0 grow-0">
        {losesPayment ? (
          <Txt variant="small" tone="warning">
            {t('remove.paid', { name })}
          </Txt>
        ) : (
          <Effects lines={effectsOf(bill, command, words)} />
        )}
      </ScrollView>
      <Refusal message={error} />
      <PillButton
        variant={heir ? 'primary' : 'danger'}
        label={
          heir
            ? t('remove.merge', { name: heir.name })
            : t(person.hasClaim ? 'remove.release' : 'remove.plain')
        }
        loading={pending !== null}
        disabled={losesPayment}
        onPress={() => void send(command)}
      />
    </Sheet>
  );
}
