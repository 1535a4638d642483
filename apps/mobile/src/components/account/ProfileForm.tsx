import { zodResolver } from '@hookform/resolvers/zod';
import type { User } from '@receipt-splitting/core';
import { displayNameSchema, payHandleSchema } from '@receipt-splitting/core/schemas';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSaveAccount } from '@/api/account';
import { Card, PillButton, TextField } from '@/components/common';
import { useConnection } from '@/store/connection';
import { showToast } from '@/store/toast';
import { ErrorLine } from './ErrorLine';

const formSchema = z.object({ displayName: displayNameSchema, defaultPayHandle: payHandleSchema });

const fieldsOf = (user: User): z.input<typeof formSchema> => ({
  displayName: user.displayName,
  defaultPayHandle: user.defaultPayHandle ?? '',
});

export function ProfileForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const offline = useConnection((state) => state.offline);
  const save = useSaveAccount();
  const { control, handleSubmit, formState, setFocus, reset } = useForm({
    resolver: zodResolver(formSchema),
    values: fieldsOf(user),
    resetOptions: { keepDirtyValues: true },
  });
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
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('settings.payHandle')}
            placeholder={t('settings.payHandleExample')}
            hint={t('settings.payHandleHint')}
            error={fieldState.error?.message}
            value={field.value ?? ''}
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
