import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ArrowRightStartOnRectangleIcon,
  FingerPrintIcon,
  TrashIcon,
} from 'react-native-heroicons/outline';
import { signOut, useAddPasskey, useDeleteAccount } from '@/api/account';
import { useFailureText } from '@/api/signIn';
import { PillButton, Sheet, TextField, Txt } from '@/components/common';
import { useConnection } from '@/store/connection';
import { showToast } from '@/store/toast';

function DeleteForm(): ReactElement {
  const { t } = useTranslation('account');
  const [typed, setTyped] = useState('');
  const deletion = useDeleteAccount();
  return (
    <>
      <Txt variant="small" tone="muted">
        {t('deleteWarning')}
      </Txt>
      <TextField
        label={t('deleteConfirmation')}
        error={deletion.error?.message}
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
        onPress={() => deletion.mutate()}
      />
    </>
  );
}

export function AccountActions(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const offline = useConnection((state) => state.offline);
  const passkey = useAddPasskey();
  const problem = useFailureText(passkey.error);
  const [deleting, setDeleting] = useState(false);
  return (
    <View className="gap-3">
      <Txt role="heading" variant="section" className="px-2">
        {t('section')}
      </Txt>
      <PillButton
        variant="outline"
        icon={FingerPrintIcon}
        label={t('addPasskey')}
        disabled={offline}
        loading={passkey.isPending}
        onPress={() => passkey.mutate(undefined, { onSuccess: () => showToast(t('passkeyAdded')) })}
      />
      {problem ? (
        <Txt role="alert" variant="small" tone="danger">
          {problem}
        </Txt>
      ) : null}
      <PillButton
        variant="outline"
        icon={ArrowRightStartOnRectangleIcon}
        label={t('common:settings.signOut')}
        onPress={signOut}
      />
      <PillButton
        variant="danger"
        icon={TrashIcon}
        label={t('delete')}
        disabled={offline}
        onPress={() => setDeleting(true)}
      />
      <Sheet
        visible={deleting}
        title={t('delete')}
        icon={TrashIcon}
        onClose={() => setDeleting(false)}
      >
        <DeleteForm />
      </Sheet>
    </View>
  );
}
