import { zodResolver } from '@hookform/resolvers/zod';
import { checkText, LIMITS } from '@receipt-splitting/core';
import { useLocales } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { CameraIcon, PencilSquareIcon } from 'react-native-heroicons/outline';
import { useBillList } from '@/api/bills';
import { Frame, PillButton, TextField, Txt } from '@/components/common';
import { CurrencyField } from '@/components/editor/CurrencyField';
import { defaultCurrency } from '@/forms/currencies';
import { newBillFormSchema, suggestedTitle, type NewBillValues } from '@/forms/newBill';
import { useCreateBill } from '@/hooks/editor/useCreateBill';
import { useKeptText } from '@/hooks/editor/useKeptText';
import { useErrorText } from '@/hooks/useErrorText';
import { useWords } from '@/hooks/useWords';
import { errorText } from '@/i18n';
import type { SignedInProps } from '@/navigation/types';
import { useConnection } from '@/store/connection';

export function NewBillScreen({ navigation }: SignedInProps<'NewBill'>): ReactElement {
  const { t } = useTranslation('editor');
  const words = useWords();
  const [deviceLocale] = useLocales();
  const offline = useConnection((state) => state.offline);
  const create = useCreateBill();
  const failure = useErrorText(create.error);
  const [suggested] = useState(() => suggestedTitle(new Date(), words));
  const kept = useKeptText('new-bill-title');
  const lastCurrency = useBillList('hosted').data?.[0]?.currency;
  const { control, handleSubmit } = useForm<NewBillValues>({
    // These may arrive after the screen, and then fill in only what the host has not touched.
    values: {
      title: kept.text ?? suggested,
      currency: lastCurrency ?? defaultCurrency(deviceLocale),
    },
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
    resolver: zodResolver(newBillFormSchema),
  });
  const {
    field: { ref: titleRef, value: title, onChange: setTitle },
    fieldState: { invalid },
  } = useController({ control, name: 'title' });
  const { field: currency } = useController({ control, name: 'currency' });
  const titleReading = checkText(title, LIMITS.title);

  const [next, setNext] = useState<'Scan' | 'EditItems'>('EditItems');
  const submit = (route: typeof next) =>
    handleSubmit((values) => {
      if (offline || create.isPending) return;
      setNext(route);
      create.mutate(values, {
        onSuccess: ({ shareCode }) => {
          kept.forget();
          navigation.replace(route, { shareCode });
        },
      });
    })();
  const leave = (): void => {
    kept.forget();
    navigation.popTo('Tabs');
  };

  return (
    <Frame
      title={t('newBill.heading')}
      onBack={leave}
      footer={
        <>
          {failure && (
            <Txt role="alert" variant="small" tone="danger">
              {failure}
            </Txt>
          )}
          <PillButton
            label={t('newBill.scan')}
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
          label={t('fields.title')}
          placeholder={suggested}
          value={title}
          error={invalid && !titleReading.ok ? errorText(titleReading) : undefined}
          onChangeText={(text) => {
            setTitle(text);
            kept.type(text);
          }}
          onSubmitEditing={() => void submit('EditItems')}
          selectTextOnFocus={title === suggested}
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
