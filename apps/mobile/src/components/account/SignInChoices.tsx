import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DevicePhoneMobileIcon, FingerPrintIcon } from 'react-native-heroicons/outline';
import { isAvailable, useSignIn, useSignInOptions, type SignInAttempt } from '@/api/signIn';
import { PillButton, Sheet, Spinner, Txt } from '@/components/common';
import type { Provider } from '@/signIn/failure';
import { takeArrival } from '@/signIn/providers';
import { useSession } from '@/store/session';
import { CodeEntry } from './CodeEntry';
import { ErrorLine } from './ErrorLine';
import { NameForm } from './NameForm';
import { AppleLogo, GoogleLogo, MicrosoftLogo } from './ProviderLogos';

const LOGOS = {
  google: GoogleLogo,
  apple: AppleLogo,
  microsoft: MicrosoftLogo,
  passkey: FingerPrintIcon,
};
const PROVIDERS = Object.keys(LOGOS) as Provider[];

/** The ways in that work here come first. The rest follow, disabled. */
export function SignInChoices(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const ending = useSession((state) => state.ending);
  const { data: options, isFetched } = useSignInOptions();
  const { mutate, reset, error, variables, isPending, isIdle } = useSignIn();
  const [naming, setNaming] = useState(false);
  const [code, setCode] = useState<string | null>(null);

  useEffect(() => {
    const arrival = takeArrival();
    if (arrival && 'code' in arrival) setCode(arrival.code);
    else if (arrival) mutate({ method: arrival.provider, returned: arrival.credentials });
  }, [mutate]);

  if (!isFetched) return <Spinner />;

  // While the server cannot be asked, every way is offered.
  const works = (provider: Provider): boolean => !options || isAvailable(provider, options);
  const unavailable = PROVIDERS.filter((provider) => !works(provider));
  const onlyPasskeys = !options?.local && unavailable.length === PROVIDERS.length - 1;
  const busy = (method: SignInAttempt['method']) => isPending && variables.method === method;
  const errorOf = (method: SignInAttempt['method']) =>
    variables?.method === method ? error : null;
  const button = (method: Provider): ReactElement => (
    <View key={method} className="gap-1">
      <PillButton
        variant="outline"
        icon={LOGOS[method]}
        label={t(`signInWith.${method}`)}
        loading={busy(method)}
        disabled={!works(method) || (isPending && !busy(method))}
        onPress={() => mutate({ method })}
      />
      <ErrorLine error={errorOf(method)} onRetry={() => mutate({ method })} />
    </View>
  );

  return (
    <View className="gap-3">
      {isIdle && (ending === 'expired' || ending === 'deleted') && (
        <Txt
          role="alert"
          variant="small"
          weight="medium"
          className="rounded-card bg-tint p-3 text-center"
        >
          {ending === 'deleted' ? t('deleted') : t('common:signIn.expired')}
        </Txt>
      )}
      {options?.local && (
        <NameForm
          label={t('common:signIn.name')}
          hint={t('common:signIn.nameHint')}
          action={t('common:signIn.submit')}
          busy={busy('local')}
          onName={(name) => mutate({ method: 'local', name })}
        />
      )}
      <ErrorLine error={errorOf('local')} />
      {PROVIDERS.filter(works).map(button)}
      <View className="gap-1">
        {works('passkey') && options?.signUp !== false && (
          <PillButton
            variant={onlyPasskeys ? 'primary' : 'plain'}
            label={t('newAccount')}
            disabled={isPending}
            onPress={() => {
              reset();
              setNaming(true);
            }}
          />
        )}
        <PillButton
          variant="plain"
          label={t('code.use')}
          disabled={isPending}
          onPress={() => setCode('')}
        />
      </View>
      {options?.signUp === false && (
        <Txt variant="small" tone="muted" className="text-center">
          {t('signUpClosed')}
        </Txt>
      )}
      {unavailable.length > 0 && (
        <Txt role="heading" variant="section" className="border-t border-divider pt-4 text-center">
          {t('unavailable')}
        </Txt>
      )}
      {unavailable.map(button)}
      {options?.passkey && !works('passkey') && (
        <Txt variant="caption" tone="muted" className="text-center">
          {t('passkeysElsewhere', { domain: options.passkey.rpId })}
        </Txt>
      )}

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
          onName={(name) => mutate({ method: 'newPasskey', name })}
        />
        <ErrorLine error={errorOf('newPasskey')} />
      </Sheet>
      <Sheet
        visible={code !== null}
        title={t('code.useTitle')}
        icon={DevicePhoneMobileIcon}
        onClose={() => setCode(null)}
      >
        <CodeEntry initialCode={code ?? ''} />
      </Sheet>
    </View>
  );
}
