import { summaryText } from '@receipt-splitting/client/table';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChatBubbleLeftRightIcon,
  NoSymbolIcon,
  PencilSquareIcon,
  Square2StackIcon,
  TrashIcon,
  UserPlusIcon,
} from 'react-native-heroicons/outline';
import { PillButton, Sheet, Txt } from '@/components/common';
import { useCommand } from '@/hooks/bill/useCommand';
import { useHandOff } from '@/hooks/bill/useHandOff';
import { useTable, useTableView } from '@/hooks/bill/useTable';
import { showToast } from '@/store/toast';
import { ChangeSheet } from '../ChangeSheet';
import { MenuRow } from '../MenuRow';
import { Refusal } from '../Refusal';

interface BillMenuSheetProps {
  onEdit: () => void;
  onDeleted: () => void;
  onClose: () => void;
}

function DeleteSheet({ onDeleted, onClose }: Omit<BillMenuSheetProps, 'onEdit'>): ReactElement {
  const { t } = useTranslation('bill');
  const { send, pending, error } = useCommand(useTable().live, onDeleted);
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

export function BillMenuSheet({ onEdit, onDeleted, onClose }: BillMenuSheetProps): ReactElement {
  const { t } = useTranslation('bill');
  const { live, words } = useTable();
  const { bill, locked, offline } = useTableView((view) => view);
  const { share } = useHandOff();
  const [step, setStep] = useState<'delete' | 'split' | 'unsplit' | null>(null);
  const joining = bill.joiningClosed ? 'openJoining' : 'closeJoining';
  const split = bill.splitUnclaimed ? 'unsplit' : 'split';
  const { send, pending, error } = useCommand(live, () => {
    showToast(t(`${joining}.done`));
    onClose();
  });

  if (step === 'delete') return <DeleteSheet onDeleted={onDeleted} onClose={onClose} />;
  if (step && !locked) {
    // With the version, a screen that has not heard of a lock cannot undo it.
    const { version } = bill;
    return (
      <ChangeSheet
        bill={bill}
        live={live}
        icon={Square2StackIcon}
        command={{ type: 'setStatus', status: 'open', splitUnclaimed: step === 'split', version }}
        wording={t(step, { returnObjects: true })}
        onDone={onClose}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet visible title={t('menu.title')} onClose={onClose}>
      <MenuRow
        icon={PencilSquareIcon}
        label={t('menu.edit')}
        hint={locked ? t('menu.unlockFirst') : undefined}
        disabled={locked || offline}
        onPress={() => {
          onClose();
          onEdit();
        }}
      />
      {!locked && (bill.splitUnclaimed || bill.unassigned.totalCents > 0) && (
        <MenuRow
          icon={Square2StackIcon}
          label={t(`${split}.action`)}
          disabled={offline}
          onPress={() => setStep(split)}
        />
      )}
      {!locked && (
        <MenuRow
          icon={bill.joiningClosed ? UserPlusIcon : NoSymbolIcon}
          label={t(`${joining}.action`)}
          hint={t(`${joining}.hint`)}
          disabled={offline || pending !== null}
          onPress={() => void send({ type: 'setDetails', joiningClosed: !bill.joiningClosed })}
        />
      )}
      <Refusal message={error} />
      <MenuRow
        icon={ChatBubbleLeftRightIcon}
        label={t('menu.summary')}
        hint={t('menu.summaryHint')}
        onPress={() => void share(summaryText(bill, words), t('menu.summaryCopied')).then(onClose)}
      />
      <MenuRow
        danger
        icon={TrashIcon}
        label={t('menu.delete')}
        disabled={offline}
        onPress={() => setStep('delete')}
      />
    </Sheet>
  );
}
