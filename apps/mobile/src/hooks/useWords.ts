import { createWords, type Words } from '@receipt-splitting/words';
import en from '@receipt-splitting/words/en';
import { useMemo } from 'react';
import { useLocale } from './useLocale';

/** The app's language and the device's locale, as the shared view model takes them. */
export function useWords(): Words {
  const locale = useLocale();
  return useMemo(() => createWords(en, locale), [locale]);
}
