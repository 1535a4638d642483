import type { LiveBill } from '@receipt-splitting/client';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TrashIcon } from 'react-native-heroicons/outline';
import { PillButton, Sheet, Txt } from '@/components/common';
import { useCommand } from '@/hooks/bill/useCommand';
import { useConnection } from '@/store/connection';

interface DeleteDraftProps {
  live: LiveBill;
  onDeleted: () => void;
}

export function DeleteDraft({ live, onDeleted }: DeleteDraftProps): ReactElement {
  const { t } = useTranslation('editor');
  const offline = useConnection((state) => state.offline);
  const [asking, setAsking] = useState(false);
  const { send, pending, error } = useCommand(live, onDeleted);
  return (
    <>
      <PillButton
        variant="plain"
        icon={TrashIcon}
        label={t('draft.delete')}
        disabled={offline}
        onPress={() => setAsking(true)}
      />
      <Sheet
        visible={asking}
        title={t('draft.question')}
        icon={TrashIcon}
        onClose={() => setAsking(false)}
      >
        <Txt variant="small" tone={error ? 'danger' : 'muted'}>
          {error ?? t('draft.warning')}
        </Txt>
        <PillButton
          variant="danger"
          label={t('draft.confirm')}
          loading={pending !== null}
          onPress={() => void send({ type: 'delete' })}
        />
      </Sheet>
    </>
  );
}
