import type { BillCommand, LiveBill } from '@receipt-splitting/client';
import { effectsOf } from '@receipt-splitting/client/table';
import type { BillView } from '@receipt-splitting/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton, Sheet, Txt, type IconType } from '@/components/common';
import { useCommand } from '@/hooks/bill/useCommand';
import { useWords } from '@/hooks/useWords';
import { Effects } from './Effects';
import { Refusal } from './Refusal';

interface ChangeSheetProps {
  bill: BillView;
  live: LiveBill;
  command: BillCommand;
  icon: IconType;
  wording: { title: string; message: string; confirm: string };
  danger?: boolean;
  onDone: () => void;
  onClose: () => void;
}

/** Asks before a change that reaches other people, showing what it would move as the bill stands. */
export function ChangeSheet(props: ChangeSheetProps): ReactElement {
  const { bill, live, command, icon, wording, danger, onDone, onClose } = props;
  const { t } = useTranslation('bill');
  const { send, pending, error } = useCommand(live, onDone);
  const words = useWords();
  return (
    <Sheet visible icon={icon} title={wording.title} onClose={onClose}>
      <Txt tone="muted">{wording.message}</Txt>
      <Effects lines={effectsOf(bill, command, words)} />
      <Refusal message={error} />
      <PillButton
        variant={danger ? 'danger' : 'primary'}
        label={wording.confirm}
        loading={pending !== null}
        onPress={() => void send(command)}
      />
      <PillButton variant="plain" label={t('goBack')} onPress={onClose} />
    </Sheet>
  );
}
