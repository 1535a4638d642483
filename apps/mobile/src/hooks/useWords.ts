import { createWords, type Words } from '@receipt-splitting/words';
import { useMemo } from 'react';
import { useLanguage } from '@/i18n/language';
import { useLocale } from './useLocale';

/** The app's language and the device's locale, as the shared view model takes them. */
export function useWords(): Words {
  const locale = useLocale();
  const { catalogue, shown } = useLanguage();
  return useMemo(() => createWords(catalogue, locale, shown), [catalogue, locale, shown]);
}
