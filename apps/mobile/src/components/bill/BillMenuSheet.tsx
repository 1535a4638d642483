import type { LiveBill } from '@receipt-splitting/client';
import type { BillView } from '@receipt-splitting/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChatBubbleLeftRightIcon,
  PencilSquareIcon,
  TrashIcon,
} from 'react-native-heroicons/outline';
import { PillButton, Sheet, Txt } from '@/components/common';
import { useCommand } from '@/hooks/bill/useCommand';
import { MenuRow } from './MenuRow';
import { Refusal } from './Refusal';

interface BillMenuSheetProps {
  bill: BillView;
  live: LiveBill;
  offline: boolean;
  onEdit: () => void;
  onShareSummary: () => void;
  onDeleted: () => void;
  onClose: () => void;
}

export function BillMenuSheet({
  bill,
  live,
  offline,
  onEdit,
  onShareSummary,
  onDeleted,
  onClose,
}: BillMenuSheetProps): ReactElement {
  const { t } = useTranslation('bill');
  const [deleting, setDeleting] = useState(false);
  const { send, pending, error } = useCommand(live, onDeleted);
  const locked = bill.status === 'locked';

  if (deleting) {
    return (
      <Sheet visible icon={TrashIcon} title={t('menu.deleteTitle')} onClose={onClose}>
        <Txt tone="muted">{t('menu.deleteWarning')}</Txt>
        <Refusal message={error} />
        <PillButton
          variant="danger"
          label={t('menu.deleteConfirm')}
          loading={pending !== null}
          onPress={() => void send({ type: 'delete' })}
        />
        <PillButton variant="plain" label={t('menu.keep')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet visible title={t('menu.title')} onClose={onClose}>
      <MenuRow
        icon={PencilSquareIcon}
        label={t('menu.edit')}
        hint={locked ? t('menu.unlockFirst') : undefined}
        disabled={locked || offline}
        onPress={onEdit}
      />
      <MenuRow
        icon={ChatBubbleLeftRightIcon}
        label={t('menu.summary')}
        hint={t('menu.summaryHint')}
        onPress={onShareSummary}
      />
      <MenuRow
        danger
        icon={TrashIcon}
        label={t('menu.delete')}
        disabled={offline}
        onPress={() => setDeleting(true)}
      />
    </Sheet>
  );
}
