import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FingerPrintIcon } from 'react-native-heroicons/outline';
import { useFailureText, useSignIn, useSignInOptions, type SignInAttempt } from '@/api/signIn';
import { PillButton, Sheet, Txt } from '@/components/common';
import { useSession } from '@/store/session';
import { NameForm } from './NameForm';

const PROVIDERS = ['google', 'apple', 'microsoft', 'passkey'] as const;

export function SignInChoices(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const expired = useSession((state) => state.expired);
  const options = useSignInOptions();
  const { mutate, error, variables, isPending } = useSignIn();
  const [naming, setNaming] = useState(false);
  const problem = useFailureText(error) ?? (expired ? t('common:signIn.expired') : null);
  const busy = (method: SignInAttempt['method']) => isPending && variables.method === method;

  return (
    <View className="gap-3">
      {problem ? (
        <View className="flex-row items-center gap-2">
          <Txt role="alert" variant="small" tone="danger" className="flex-1">
            {problem}
          </Txt>
          {error && variables.method !== 'local' && (
            <PillButton
              variant="plain"
              label={t('common:retry')}
              onPress={() => mutate(variables)}
            />
          )}
        </View>
      ) : null}
      {options?.local && (
        <NameForm
          label={t('common:signIn.name')}
          hint={t('common:signIn.nameHint')}
          action={t(
            error && variables.method === 'local' ? 'common:retry' : 'common:signIn.submit',
          )}
          busy={busy('local')}
          onName={(name) => mutate({ method: 'local', name })}
        />
      )}
      {PROVIDERS.map((method) => (
        <PillButton
          key={method}
          variant="outline"
          icon={method === 'passkey' ? FingerPrintIcon : undefined}
          label={t(`signInWith.${method}`)}
          loading={busy(method)}
          disabled={isPending && !busy(method)}
          onPress={() => mutate({ method })}
        />
      ))}
      <PillButton
        variant="plain"
        label={t('newAccount')}
        loading={busy('newPasskey')}
        onPress={() => setNaming(true)}
      />
      <Sheet
        visible={naming}
        title={t('newAccountTitle')}
        icon={FingerPrintIcon}
        onClose={() => setNaming(false)}
      >
        <NameForm
          label={t('newAccountName')}
          hint={t('newAccountHint')}
          action={t('createPasskey')}
          busy={isPending}
          onName={(name) => {
            setNaming(false);
            mutate({ method: 'newPasskey', name });
          }}
        />
      </Sheet>
    </View>
  );
}
