import { effectsOf, type LiveBill, type Person } from '@receipt-splitting/client';
import type { BillView } from '@receipt-splitting/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GiftIcon } from 'react-native-heroicons/outline';
import { Card, PillButton, Sheet, Txt } from '@/components/common';
import { useCommand } from '@/hooks/bill/useCommand';
import { useLocale } from '@/hooks/useLocale';
import { AmountLine } from './AmountLine';
import { Refusal } from './Refusal';

interface TreatSheetProps {
  bill: BillView;
  person: Person;
  live: LiveBill;
  onClose: () => void;
}

export function TreatSheet({ bill, person, live, onClose }: TreatSheetProps): ReactElement {
  const { t } = useTranslation('bill');
  const { send, pending, error } = useCommand(live, onClose);
  const command = { type: 'setTreated', treated: true, participantId: person.id } as const;
  const effects = effectsOf(bill, command, useLocale());
  return (
    <Sheet
      visible
      icon={GiftIcon}
      title={t('treat.title', { name: person.name })}
      onClose={onClose}
    >
      <Txt tone="muted">{t('treat.message')}</Txt>
      {effects.length > 0 && (
        <Card padded={false} className="px-4 py-1">
          {effects.map(({ key, ...line }) => (
            <AmountLine key={key} {...line} />
          ))}
        </Card>
      )}
      <Refusal message={error} />
      <PillButton
        label={t('treat.confirm')}
        loading={pending !== null}
        onPress={() => void send(command)}
      />
      <PillButton variant="plain" label={t('goBack')} onPress={onClose} />
    </Sheet>
  );
}
