import { zodResolver } from '@hookform/resolvers/zod';
import { ApiError } from '@receipt-splitting/client';
import { useLocales } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { CameraIcon, PencilSquareIcon } from 'react-native-heroicons/outline';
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

  const [next, setNext] = useState<'Scan' | 'EditItems'>('EditItems');
  const submit = (route: typeof next) =>
    handleSubmit((values) => {
      if (offline || create.isPending) return;
      setNext(route);
      create.mutate(values, {
        onSuccess: ({ shareCode }) => navigation.replace(route, { shareCode }),
      });
    })();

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
            label={t('heading', { ns: 'scan' })}
            icon={CameraIcon}
            loading={create.isPending && next === 'Scan'}
            disabled={offline}
            onPress={() => void submit('Scan')}
          />
          <PillButton
            variant="outline"
            label={t('newBill.manual')}
            icon={PencilSquareIcon}
            loading={create.isPending && next === 'EditItems'}
            disabled={offline}
            onPress={() => void submit('EditItems')}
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
          onSubmitEditing={() => void submit('EditItems')}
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
