import { currencySign } from '@receipt-splitting/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View } from 'react-native';
import { BanknotesIcon } from 'react-native-heroicons/outline';
import { CheckCircleIcon } from 'react-native-heroicons/solid';
import { Glyph, Sheet, TextField, Txt } from '@/components/common';
import { currencyName, searchCurrencies } from '@/forms/currencies';
import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';

/** A steady height keeps the search field still while the matches thin out. */
const LIST = { height: 400, flexShrink: 1 };

interface CurrencySheetProps {
  chosen: string;
  onChoose: (currency: string) => void;
  onClose: () => void;
}

export function CurrencySheet({ chosen, onChoose, onClose }: CurrencySheetProps): ReactElement {
  const { t } = useTranslation('editor');
  const { locale, language } = useWords();
  const palette = usePalette();
  const [query, setQuery] = useState('');
  const matches = searchCurrencies(query, chosen, language);
  return (
    <Sheet
      visible
      title={t('currency.label')}
      icon={BanknotesIcon}
      scrolls={false}
      onClose={onClose}
    >
      <TextField
        hideLabel
        label={t('currency.search')}
        placeholder={t('currency.search')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => matches[0] && onChoose(matches[0])}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FlatList
        role="radiogroup"
        aria-label={t('currency.label')}
        style={LIST}
        data={matches}
        keyExtractor={(code) => code}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Txt variant="small" tone="muted" className="py-6 text-center">
            {t('currency.none')}
          </Txt>
        }
        renderItem={({ item: code }) => (
          <Pressable
            role="radio"
            aria-label={`${code}, ${currencyName(code, language)}`}
            aria-checked={code === chosen}
            onPress={() => onChoose(code)}
            className={`mb-2 min-h-16 flex-row items-center gap-3 rounded-card border px-4 py-2 active:opacity-70 ${code === chosen ? 'border-accent bg-tint' : 'border-divider'}`}
          >
            <Txt weight="bold" tone="accent" className="min-w-12 text-center">
              {currencySign(code, locale)}
            </Txt>
            <View className="flex-1">
              <Txt weight="bold">{code}</Txt>
              <Txt variant="caption" tone="muted">
                {currencyName(code, language)}
              </Txt>
            </View>
            {code === chosen && <Glyph icon={CheckCircleIcon} color={palette.accent} />}
          </Pressable>
        )}
      />
    </Sheet>
  );
}
