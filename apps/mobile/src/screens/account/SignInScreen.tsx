import { zodResolver } from '@hookform/resolvers/zod';
import { displayNameSchema } from '@receipt-splitting/core/schemas';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';
import { useLocalSignIn } from '@/api/account';
import { ReceiptArt } from '@/components/account/ReceiptArt';
import { PillButton, TextField, Txt } from '@/components/common';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { useSession } from '@/store/session';

const formSchema = z.object({ name: displayNameSchema });

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardShown = useKeyboardShown();
  const expired = useSession((state) => state.expired);
  const signIn = useLocalSignIn();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '' },
  });
  const submit = handleSubmit(({ name }) => {
    if (!signIn.isPending) signIn.mutate(name);
  });
  const problem = signIn.error?.message ?? (expired ? t('signIn.expired') : null);

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        className="flex-1 bg-panel"
        style={{ paddingTop: insets.top, paddingBottom: keyboardShown ? 0 : insets.bottom }}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow gap-6 px-6 py-8"
        >
          <Txt role="heading" aria-label={t('appName')} variant="title" className="text-center">
            {t('signIn.wordmarkStart')}
            <Txt variant="title" tone="accent">
              {t('signIn.wordmarkEnd')}
            </Txt>
          </Txt>
          {!keyboardShown && (
            <View className="grow justify-center gap-2">
              <ReceiptArt />
              <Txt variant="title" className="mt-4 text-center">
                {t('signIn.headline')}
              </Txt>
              <Txt tone="muted" className="text-center">
                {t('signIn.pitch')}
              </Txt>
            </View>
          )}
          <View className="gap-4">
            <Controller
              control={control}
              name="name"
              render={({ field, fieldState }) => (
                <TextField
                  ref={field.ref}
                  label={t('signIn.name')}
                  hint={t('signIn.nameHint')}
                  error={fieldState.error?.message}
                  value={field.value}
                  onChangeText={field.onChange}
                  onSubmitEditing={() => void submit()}
                  autoCapitalize="words"
                  autoComplete="name"
                  autoCorrect={false}
                  returnKeyType="go"
                />
              )}
            />
            {problem ? (
              <Txt role="alert" variant="small" tone="danger">
                {problem}
              </Txt>
            ) : null}
            <PillButton
              label={signIn.isError ? t('retry') : t('signIn.submit')}
              loading={signIn.isPending}
              onPress={submit}
            />
          </View>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}
