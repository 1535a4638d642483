import type { LiveBill, Person } from '@receipt-splitting/client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GiftIcon } from 'react-native-heroicons/outline';
import { PillButton, Sheet, Txt } from '@/components/common';
import { useCommand } from '@/hooks/bill/useCommand';
import { Refusal } from './Refusal';

interface TreatSheetProps {
  person: Person;
  live: LiveBill;
  onClose: () => void;
}

export function TreatSheet({ person, live, onClose }: TreatSheetProps): ReactElement {
  const { t } = useTranslation('bill');
  const { send, pending, error } = useCommand(live, onClose);
  return (
    <Sheet
      visible
      icon={GiftIcon}
      title={t('treat.title', { name: person.name })}
      onClose={onClose}
    >
      <Txt tone="muted">{t('treat.message')}</Txt>
      <Refusal message={error} />
      <PillButton
        label={t('treat.confirm')}
        loading={pending !== null}
        onPress={() => void send({ type: 'treat', participantId: person.id })}
      />
      <PillButton variant="plain" label={t('goBack')} onPress={onClose} />
    </Sheet>
  );
}
