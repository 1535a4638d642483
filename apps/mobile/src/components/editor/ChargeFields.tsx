import { amountText, currencySign } from '@receipt-splitting/core';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { PlusIcon } from 'react-native-heroicons/outline';
import { PillButton, Segments, TextField, Txt } from '@/components/common';
import type { Notation } from '@/forms/contents';
import type { FieldFocus } from '@/forms/fieldFocus';
import type { ContentsForm } from '@/hooks/editor/useContentsEditor';
import { useTextField } from '@/hooks/editor/useTextField';
import { TipChips } from './TipChips';

type Charge = 'tax' | 'tipAmount' | 'tipPercent' | 'service' | 'discount';

const EXTRAS = [
  { name: 'service', add: 'charges.addService' },
  { name: 'discount', add: 'charges.addDiscount' },
] as const;

interface ChargeFieldsProps {
  form: ContentsForm;
  focus: FieldFocus;
  notation: Notation;
}

function ChargeField(props: ChargeFieldsProps & { name: Charge; next?: Charge }): ReactElement {
  const { form, focus, notation, name, next } = props;
  const { t } = useTranslation('editor');
  const { input, error } = useTextField(form.control, focus, name);
  const percent = name === 'tipPercent';
  return (
    <TextField
      {...input}
      label={t(`charges.${name}`)}
      error={error}
      prefix={percent ? '%' : currencySign(notation.currency, notation.locale)}
      placeholder={percent ? '0' : amountText(0, notation.currency, notation.locale)}
      inputMode="decimal"
      returnKeyType={next ? 'next' : 'done'}
      onSubmitEditing={() => (next ? focus.moveTo(next) : Keyboard.dismiss())}
      className="min-w-36 flex-1"
    />
  );
}

export function ChargeFields(props: ChargeFieldsProps): ReactElement {
  const { form, focus } = props;
  const { t } = useTranslation('editor');
  const tipKind = useWatch({ control: form.control, name: 'tipKind' });
  const { field: tipMode } = useController({ control: form.control, name: 'tipMode' });
  const [asked, setAsked] = useState<Charge[]>(() =>
    EXTRAS.map(({ name }) => name).filter((name) => form.getValues(name) !== ''),
  );
  const tip = tipKind === 'amount' ? 'tipAmount' : 'tipPercent';
  const offered = EXTRAS.filter(({ name }) => !asked.includes(name));

  return (
    <View className="gap-3">
      <Txt role="heading" variant="section">
        {t('charges.heading')}
      </Txt>
      <View className="flex-row flex-wrap gap-3">
        <ChargeField {...props} name="tax" next={tip} />
        <ChargeField {...props} key={tip} name={tip} next={asked[0]} />
      </View>
      <TipChips form={form} focus={focus} />
      <View className="gap-1">
        <Txt aria-hidden variant="small" weight="medium">
          {t('charges.tipMode')}
        </Txt>
        <Segments
          label={t('charges.tipMode')}
          value={tipMode.value}
          onChange={tipMode.onChange}
          options={[
            { value: 'proportional', label: t('charges.proportional') },
            { value: 'even', label: t('charges.even') },
          ]}
        />
        <Txt variant="caption" tone="muted">
          {t(`charges.${tipMode.value}Help`)}
        </Txt>
      </View>
      {asked.length > 0 && (
        <View className="flex-row flex-wrap gap-3">
          {asked.map((name, index) => (
            <ChargeField {...props} key={name} name={name} next={asked[index + 1]} />
          ))}
        </View>
      )}
      {offered.length > 0 && (
        <View className="-mx-3 flex-row flex-wrap">
          {offered.map(({ name, add }) => (
            <PillButton
              key={name}
              variant="plain"
              icon={PlusIcon}
              label={t(`charges.${name}`)}
              aria-label={t(add)}
              onPress={() => {
                setAsked([...asked, name]);
                focus.moveTo(name);
              }}
            />
          ))}
        </View>
      )}
    </View>
  );
}
