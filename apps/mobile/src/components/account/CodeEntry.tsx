import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal, useSignInRequest } from '@/api/signIn';
import { PillButton, TextField, Txt } from '@/components/common';
import { useErrorText } from '@/hooks/useErrorText';
import { ErrorLine } from './ErrorLine';

/** The new device's half of signing in by code. A code from a link still waits for a tap. */
export function CodeEntry({ initialCode }: { initialCode: string }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const [typed, setTyped] = useState(initialCode);
  const [code, setCode] = useState<string | null>(null);
  const { data, error, isFetching, refetch } = useSignInRequest(code);
  const problem = useErrorText(error);

  if (data && !isRefusal(error)) {
    return (
      <>
        <Txt>{t('code.enterThere', { name: data.displayName })}</Txt>
        <Txt variant="amount" className="py-4 text-center tracking-widest">
          {data.checkNumber}
        </Txt>
        <ErrorLine error={error} />
      </>
    );
  }

  function submit(): void {
    if (typed === code) void refetch();
    else if (typed.trim()) setCode(typed);
  }
  return (
    <>
      <TextField
        label={t('code.label')}
        hint={t('code.whereToFind')}
        error={typed === code ? problem : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        maxLength={40}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
      />
      <PillButton
        label={t('code.ask')}
        disabled={!typed.trim()}
        loading={isFetching}
        onPress={submit}
      />
    </>
  );
}
