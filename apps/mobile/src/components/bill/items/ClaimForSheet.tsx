import type { Person } from '@receipt-splitting/client/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '@/components/common';
import { PersonChoice } from '../people/PersonChoice';

interface ClaimForSheetProps {
  people: Person[];
  subjectId: string | undefined;
  onChoose: (participantId: string) => void;
  onClose: () => void;
}

export function ClaimForSheet({
  people,
  subjectId,
  onChoose,
  onClose,
}: ClaimForSheetProps): ReactElement {
  const { t } = useTranslation('bill');
  function choose(id: string): void {
    onChoose(id);
    onClose();
  }
  return (
    <Sheet visible title={t('claimFor.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('claimFor.title')} className="gap-2">
        {people.map((person) => (
          <PersonChoice
            key={person.id}
            person={person}
            kind="radio"
            chosen={person.id === subjectId}
            onPress={() => choose(person.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
