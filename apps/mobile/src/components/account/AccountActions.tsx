import type { User } from '@receipt-splitting/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FingerPrintIcon } from 'react-native-heroicons/outline';
import { useAddPasskey, useHasOneWayIn } from '@/api/account';
import { isAvailable, useSignInOptions } from '@/api/signIn';
import { PillButton, Txt } from '@/components/common';
import { useConnection } from '@/store/connection';
import { showToast } from '@/store/toast';
import { DeleteAccount } from './DeleteAccount';
import { ErrorLine } from './ErrorLine';
import { OtherDevice } from './OtherDevice';
import { SignOut } from './SignOut';

export function AccountActions({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('account');
  const offline = useConnection((state) => state.offline);
  const options = useSignInOptions().data;
  const oneWayIn = useHasOneWayIn(user);
  const passkey = useAddPasskey();
  return (
    <View className="gap-3">
      <Txt role="heading" variant="section" className="px-2">
        {t('section')}
      </Txt>
      {oneWayIn && (
        <Txt variant="small" tone="warning" className="rounded-card bg-warning-tint p-4">
          {t('onePasskey')}
        </Txt>
      )}
      {(!options || isAvailable('passkey', options)) && (
        <PillButton
          variant="outline"
          icon={FingerPrintIcon}
          label={t('addPasskey')}
          disabled={offline}
          loading={passkey.isPending}
          onPress={() =>
            passkey.mutate(undefined, { onSuccess: () => showToast(t('passkeyAdded')) })
          }
        />
      )}
      <ErrorLine error={passkey.error} />
      <OtherDevice />
      <SignOut userId={user.id} />
      <DeleteAccount />
    </View>
  );
}
