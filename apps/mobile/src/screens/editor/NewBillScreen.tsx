import { zodResolver } from '@hookform/resolvers/zod';
import { ApiError } from '@receipt-splitting/client';
import { useLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { PencilSquareIcon } from 'react-native-heroicons/outline';
import { Frame, PillButton, TextField, Txt } from '@/components/common';
import { CurrencyField } from '@/components/editor/CurrencyField';
import { defaultCurrency } from '@/forms/currencies';
import { newBillFormSchema, type NewBillValues } from '@/forms/newBill';
import { useCreateBill } from '@/hooks/editor/useCreateBill';
import type { SignedInProps } from '@/navigation/types';
import { useConnection } from '@/store/connection';

export function NewBillScreen({ navigation }: SignedInProps<'NewBill'>): ReactElement {
  const { t } = useTranslation('editor');
  const [deviceLocale] = useLocales();
  const offline = useConnection((state) => state.offline);
  const create = useCreateBill();
  const { control, handleSubmit } = useForm<NewBillValues>({
    defaultValues: { title: '', currency: defaultCurrency(deviceLocale) },
    resolver: zodResolver(newBillFormSchema),
  });
  const {
    field: { ref: titleRef, value: title, onChange: setTitle },
    fieldState: { error: titleError },
  } = useController({ control, name: 'title' });
  const { field: currency } = useController({ control, name: 'currency' });

  const submit = handleSubmit((values) => {
    if (offline || create.isPending) return;
    create.mutate(values, {
      onSuccess: ({ shareCode }) => navigation.replace('EditItems', { shareCode }),
    });
  });

  return (
    <Frame
      title={t('newBill.heading')}
      onBack={() => navigation.popTo('Tabs')}
      footer={
        <>
          {create.error && (
            <Txt role="alert" variant="small" tone="danger">
              {create.error instanceof ApiError ? create.error.message : t('save.failed')}
            </Txt>
          )}
          <PillButton
            label={t('newBill.manual')}
            icon={PencilSquareIcon}
            loading={create.isPending}
            disabled={offline}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-5 p-6">
        <TextField
          ref={titleRef}
          label={t('newBill.title')}
          placeholder={t('newBill.titleHint')}
          value={title}
          error={titleError?.message}
          onChangeText={setTitle}
          onSubmitEditing={() => void submit()}
          autoFocus
          autoComplete="off"
          returnKeyType="go"
        />
        <CurrencyField value={currency.value} onChange={currency.onChange} />
        <Txt variant="small" tone="muted">
          {t('newBill.how')}
        </Txt>
      </ScrollView>
    </Frame>
  );
}
