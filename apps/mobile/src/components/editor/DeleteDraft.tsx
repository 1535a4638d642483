import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TrashIcon } from 'react-native-heroicons/outline';
import { billKeys } from '@/api/bills';
import { api } from '@/api/client';
import { PillButton, Sheet, Txt } from '@/components/common';

interface DeleteDraftProps {
  shareCode: string;
  disabled: boolean;
  onDeleted: () => void;
}

export function DeleteDraft({ shareCode, disabled, onDeleted }: DeleteDraftProps): ReactElement {
  const { t } = useTranslation('editor');
  const queryClient = useQueryClient();
  const [asking, setAsking] = useState(false);
  const deletion = useMutation({
    mutationFn: () => api.send(shareCode, { type: 'delete' }),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: billKeys.all });
      setAsking(false);
      onDeleted();
    },
  });
  return (
    <>
      <PillButton
        variant="plain"
        icon={TrashIcon}
        label={t('draft.delete')}
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      <Sheet
        visible={asking}
        title={t('draft.question')}
        icon={TrashIcon}
        onClose={() => setAsking(false)}
      >
        <Txt variant="small" tone={deletion.error ? 'danger' : 'muted'}>
          {deletion.error?.message ?? t('draft.warning')}
        </Txt>
        <PillButton
          variant="danger"
          label={t('draft.confirm')}
          loading={deletion.isPending}
          onPress={() => deletion.mutate()}
        />
      </Sheet>
    </>
  );
}
