import type { LiveBill, Person, PersonRow } from '@receipt-splitting/client';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { UserMinusIcon } from 'react-native-heroicons/outline';
import { PillButton, Sheet, Txt } from '@/components/common';
import { useCommand } from '@/hooks/bill/useCommand';
import { PersonChoice } from './PersonChoice';
import { Refusal } from './Refusal';

interface RemoveSheetProps {
  person: PersonRow;
  others: Person[];
  live: LiveBill;
  onRemoved: () => void;
  onClose: () => void;
}

export function RemoveSheet({
  person,
  others,
  live,
  onRemoved,
  onClose,
}: RemoveSheetProps): ReactElement {
  const { t } = useTranslation('bill');
  const [heirId, setHeirId] = useState<string | null>(null);
  const { send, pending, error } = useCommand(live, onRemoved);
  const mergeable = person.hasClaim || person.paid;
  const heir = others.find(({ id }) => id === heirId);
  const release = t(mergeable ? 'remove.release' : 'remove.plain');

  return (
    <Sheet
      visible
      scrolls={false}
      icon={UserMinusIcon}
      title={t('remove.title', { name: person.name })}
      onClose={onClose}
    >
      {mergeable && (
        <ScrollView
          role="radiogroup"
          aria-label={t('remove.heir')}
          className="shrink"
          contentContainerClassName="gap-2"
        >
          <Txt variant="small" tone="muted">
            {t('remove.message')}
          </Txt>
          {others.map((other) => (
            <PersonChoice
              key={other.id}
              person={other}
              kind="radio"
              chosen={other === heir}
              onPress={() => setHeirId(other === heir ? null : other.id)}
            />
          ))}
        </ScrollView>
      )}
      {!mergeable && <Txt tone="muted">{t('remove.harmless')}</Txt>}
      {person.paid && !heir && (
        <Txt variant="small" tone="warning">
          {t('remove.paid', { name: person.name })}
        </Txt>
      )}
      <Refusal message={error} />
      <PillButton
        variant={heir ? 'primary' : 'danger'}
        label={heir ? t('remove.merge', { name: heir.name }) : release}
        loading={pending !== null}
        onPress={() =>
          void send({ type: 'removePerson', participantId: person.id, moveClaimsTo: heir?.id })
        }
      />
    </Sheet>
  );
}
