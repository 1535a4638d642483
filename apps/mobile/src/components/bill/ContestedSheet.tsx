import { shareCommand, type BillCommand, type ItemRow } from '@receipt-splitting/client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UsersIcon } from 'react-native-heroicons/outline';
import { PillButton, Sheet, Txt } from '@/components/common';

interface ContestedSheetProps {
  row: ItemRow;
  message: string;
  onCommand: (command: BillCommand) => void;
  onClose: () => void;
}

export function ContestedSheet({
  row,
  message,
  onCommand,
  onClose,
}: ContestedSheetProps): ReactElement {
  const { t } = useTranslation('bill');
  function split(): void {
    onClose();
    onCommand(shareCommand(row));
  }
  return (
    <Sheet visible icon={UsersIcon} title={row.title} onClose={onClose}>
      <Txt role="alert" tone="muted">
        {message}
      </Txt>
      <PillButton label={t('item.split')} onPress={split} />
      <PillButton variant="plain" label={t('goBack')} onPress={onClose} />
    </Sheet>
  );
}
