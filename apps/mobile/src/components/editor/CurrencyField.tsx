import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { ChevronDownIcon } from 'react-native-heroicons/outline';
import { Glyph, Txt } from '@/components/common';
import { currencyName } from '@/forms/currencies';
import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';
import { CurrencySheet } from './CurrencySheet';

interface CurrencyFieldProps {
  value: string;
  onChange: (currency: string) => void;
}

export function CurrencyField({ value, onChange }: CurrencyFieldProps): ReactElement {
  const { t } = useTranslation('editor');
  const { language } = useWords();
  const palette = usePalette();
  const [open, setOpen] = useState(false);
  return (
    <View className="gap-1">
      <Txt aria-hidden variant="small" weight="medium">
        {t('currency.label')}
      </Txt>
      <Pressable
        role="button"
        aria-label={t('currency.current', { code: value, name: currencyName(value, language) })}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        className="min-h-14 flex-row items-center gap-3 rounded-card border border-field bg-card px-4 active:opacity-70"
      >
        <Txt weight="bold" tone="accent">
          {value}
        </Txt>
        <Txt className="flex-1">{currencyName(value, language)}</Txt>
        <Glyph icon={ChevronDownIcon} color={palette.muted} size={20} />
      </Pressable>
      {open && (
        <CurrencySheet
          chosen={value}
          onClose={() => setOpen(false)}
          onChoose={(currency) => {
            onChange(currency);
            setOpen(false);
          }}
        />
      )}
    </View>
  );
}
