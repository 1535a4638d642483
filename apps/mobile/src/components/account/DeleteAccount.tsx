import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TrashIcon } from 'react-native-heroicons/outline';
import { useDeleteAccount } from '@/api/account';
import { PillButton, Sheet, TextField, Txt } from '@/components/common';
import { useConnection } from '@/store/connection';
import { ErrorLine } from './ErrorLine';

function DeleteForm(): ReactElement {
  const { t } = useTranslation('account');
  const [typed, setTyped] = useState('');
  const deletion = useDeleteAccount();
  return (
    <>
      <Txt variant="small">{t('deleteWarning')}</Txt>
      <Txt variant="small" tone="muted">
        {t('deleteElsewhere')}
      </Txt>
      <TextField
        label={t('deleteConfirmation')}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PillButton
        variant="danger"
        label={t('deleteForGood')}
        disabled={typed.trim() !== 'DELETE'}
        loading={deletion.isPending}
        onPress={deletion.mutate}
      />
      <ErrorLine error={deletion.error} />
    </>
  );
}

export function DeleteAccount(): ReactElement {
  const { t } = useTranslation('account');
  const offline = useConnection((state) => state.offline);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <PillButton
        variant="danger"
        icon={TrashIcon}
        label={t('delete')}
        disabled={offline}
        onPress={() => setAsking(true)}
      />
      <Sheet visible={asking} title={t('delete')} icon={TrashIcon} onClose={() => setAsking(false)}>
        <DeleteForm />
      </Sheet>
    </>
  );
}
