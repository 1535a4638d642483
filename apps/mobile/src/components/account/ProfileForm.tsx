import { checkText, LIMITS, type User } from '@receipt-splitting/core';
import { useEffect, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveAccount } from '@/api/account';
import { Card, PillButton, TextField } from '@/components/common';
import { errorText } from '@/i18n';
import { useConnection } from '@/store/connection';
import { showToast } from '@/store/toast';
import { ErrorLine } from './ErrorLine';

function faultIn(typed: string, maxLength: number): string | undefined {
  const reading = checkText(typed, maxLength);
  return reading.ok ? undefined : errorText(reading);
}

const NAME_RULES = { validate: (typed: string) => faultIn(typed, LIMITS.displayName) };
const HANDLE_RULES = {
  validate: (typed: string) => (typed.trim() ? faultIn(typed, LIMITS.payHandle) : undefined),
};

const fieldsOf = (user: User) => ({
  displayName: user.displayName,
  defaultPayHandle: user.defaultPayHandle ?? '',
});

export function ProfileForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const offline = useConnection((state) => state.offline);
  const save = useSaveAccount();
  const { control, handleSubmit, formState, setFocus, reset, trigger } = useForm({
    values: fieldsOf(user),
    resetOptions: { keepDirtyValues: true },
  });
  // A field's error is kept as text, so a new language, which brings a new `t`, words it again.
  const { isSubmitted } = formState;
  useEffect(() => void (isSubmitted && trigger()), [t, isSubmitted, trigger]);
  // Only what was edited here is sent: another device may have changed the other field.
  const { displayName: nameEdited, defaultPayHandle: handleEdited } = formState.dirtyFields;
  const submit = handleSubmit(({ displayName, defaultPayHandle }) =>
    save.mutate(
      { ...(nameEdited && { displayName }), ...(handleEdited && { defaultPayHandle }) },
      {
        onSuccess: (saved) => {
          reset(fieldsOf(saved), { keepDirtyValues: false });
          showToast(t('settings.saved'));
        },
      },
    ),
  );

  return (
    <Card className="gap-4">
      <Controller
        control={control}
        name="displayName"
        rules={NAME_RULES}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('settings.name')}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => setFocus('defaultPayHandle')}
            autoCapitalize="words"
            autoComplete="name"
            returnKeyType="next"
          />
        )}
      />
      <Controller
        control={control}
        name="defaultPayHandle"
        rules={HANDLE_RULES}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('settings.payHandle')}
            placeholder={t('settings.payHandleExample')}
            hint={t('settings.payHandleHint')}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => void submit()}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
          />
        )}
      />
      <ErrorLine error={save.error} />
      <PillButton
        label={t('settings.save')}
        loading={save.isPending}
        disabled={offline || !formState.isDirty}
        onPress={submit}
      />
    </Card>
  );
}
