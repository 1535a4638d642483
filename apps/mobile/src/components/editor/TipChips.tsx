import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Txt } from '@/components/common';
import type { ContentsValues } from '@/forms/contents';
import type { FieldFocus } from '@/forms/fieldFocus';
import type { ContentsForm } from '@/hooks/editor/useContentsEditor';

const PERCENTS = ['15', '18', '20'];

function Chip(props: { label: string; chosen: boolean; onPress: () => void }): ReactElement {
  const { label, chosen, onPress } = props;
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      onPress={onPress}
      className={`min-h-11 grow items-center justify-center rounded-full border px-3 active:opacity-70 ${chosen ? 'border-brand bg-brand' : 'border-divider bg-card'}`}
    >
      <Txt variant="small" weight="medium" tone={chosen ? 'onBrand' : 'accent'}>
        {label}
      </Txt>
    </Pressable>
  );
}

export function TipChips({ form, focus }: { form: ContentsForm; focus: FieldFocus }): ReactElement {
  const { t } = useTranslation('editor');
  const [kind, percent] = useWatch({ control: form.control, name: ['tipKind', 'tipPercent'] });
  const common = PERCENTS.includes(percent);

  const choose = (tipKind: ContentsValues['tipKind'], tipPercent: string) => {
    form.setValue('tipKind', tipKind);
    form.setValue('tipPercent', tipPercent, { shouldValidate: true });
  };

  return (
    <View role="radiogroup" aria-label={t('charges.tipAs')} className="flex-row flex-wrap gap-1.5">
      <Chip
        label={t('charges.asAmount')}
        chosen={kind === 'amount'}
        onPress={() => {
          choose('amount', percent);
          focus.moveTo('tipAmount');
        }}
      />
      {PERCENTS.map((option) => (
        <Chip
          key={option}
          label={t('charges.percentChip', { percent: option })}
          chosen={kind === 'percent' && percent === option}
          onPress={() => choose('percent', option)}
        />
      ))}
      <Chip
        label={t('charges.otherPercent')}
        chosen={kind === 'percent' && !common}
        onPress={() => {
          choose('percent', common ? '' : percent);
          focus.moveTo('tipPercent');
        }}
      />
    </View>
  );
}
