import { parsePercent } from '@receipt-splitting/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { PillButton, Txt } from '@/components/common';
import { setFields, tipAsAmount } from '@/forms/edits';
import type { Editor } from '@/hooks/editor/useEditor';
import { useLastBill } from '@/hooks/editor/useLastBill';
import { useLocale } from '@/hooks/useLocale';

const PERCENTS = [15, 18, 20];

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

export function TipChips({ editor }: { editor: Editor }): ReactElement {
  const { form, focus, shareCode } = editor;
  const { t } = useTranslation('editor');
  const locale = useLocale();
  const [kind, typed, amount] = useWatch({
    control: form.control,
    name: ['tipKind', 'tipPercent', 'tipAmount'],
  });
  const reading = parsePercent(typed);
  const percent = kind === 'percent' && reading.ok ? reading.percent : null;
  const common = percent !== null && PERCENTS.includes(percent);
  const lastPercent = useLastBill(shareCode, kind === 'amount' && amount === '')?.tipPercent;

  const choose = (option: number | null): void => {
    const text = option?.toLocaleString(form.current().reading.notation.locale) ?? '';
    form.change(setFields({ tipKind: 'percent', tipPercent: text }));
  };

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('charges.tipAs')}
        className="flex-row flex-wrap gap-1.5"
      >
        <Chip
          label={t('charges.asAmount')}
          chosen={kind === 'amount'}
          onPress={() => {
            form.change(tipAsAmount);
            focus.moveTo('tipAmount');
          }}
        />
        {PERCENTS.map((option) => (
          <Chip
            key={option}
            label={t('charges.percentChip', { percent: option.toLocaleString(locale) })}
            chosen={percent === option}
            onPress={() => choose(option)}
          />
        ))}
        <Chip
          label={t('charges.otherPercent')}
          chosen={kind === 'percent' && !common}
          onPress={() => {
            if (kind === 'amount' || common) choose(null);
            focus.moveTo('tipPercent');
          }}
        />
      </View>
      {lastPercent ? (
        <PillButton
          variant="plain"
          label={t('charges.lastTip', { percent: lastPercent.toLocaleString(locale) })}
          className="-ml-3 self-start"
          onPress={() => choose(lastPercent)}
        />
      ) : null}
    </>
  );
}
