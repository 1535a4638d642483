import { lockPrompt, type LiveBill } from '@receipt-splitting/client';
import type { BillView } from '@receipt-splitting/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LockClosedIcon } from 'react-native-heroicons/outline';
import { PillButton, Sheet, Txt } from '@/components/common';
import { useCommand } from '@/hooks/bill/useCommand';
import { useLocale } from '@/hooks/useLocale';
import { Refusal } from './Refusal';

interface LockSheetProps {
  bill: BillView;
  live: LiveBill;
  onClose: () => void;
}

/** Follows the bill while it is open, since someone may claim the rest in the meantime. */
export function LockSheet({ bill, live, onClose }: LockSheetProps): ReactElement {
  const { t } = useTranslation('bill');
  const prompt = lockPrompt(bill, useLocale());
  const { send, pending, error } = useCommand(live, onClose);
  const [chosen, setChosen] = useState<string>();
  const choices = prompt?.choices ?? [
    {
      key: 'leave',
      label: t('live.lock'),
      command: { type: 'setStatus', status: 'locked' },
    } as const,
  ];

  return (
    <Sheet
      visible
      icon={LockClosedIcon}
      title={prompt?.title ?? t('live.allClaimed')}
      onClose={onClose}
    >
      {prompt && (
        <Txt tone="muted">{[prompt.message, prompt.tipNote].filter(Boolean).join(' ')}</Txt>
      )}
      <Refusal message={error} />
      {choices.map(({ key, label, command }, place) => (
        <PillButton
          key={key}
          variant={place === 0 ? 'primary' : 'outline'}
          label={label}
          loading={pending !== null && chosen === key}
          disabled={pending !== null && chosen !== key}
          onPress={() => {
            setChosen(key);
            void send(command);
          }}
        />
      ))}
      <PillButton variant="plain" label={t('goBack')} onPress={onClose} />
    </Sheet>
  );
}
