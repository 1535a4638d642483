import { getLocales } from 'expo-localization';
import { createContext, useContext } from 'react';

/** The first tag that `Intl` takes. Some browsers give a POSIX name, such as "en_GB@posix" or "C". */
export function usableLocale(preferred: { languageTag: string }[]): string {
  for (const { languageTag } of preferred) {
    try {
      const [tag] = Intl.getCanonicalLocales(languageTag.replace(/[.@].*/, '').replace(/_/g, '-'));
      if (tag) return tag;
    } catch {
      continue;
    }
  }
  return 'en-US';
}

/** Reading the device's locales is slow, so the root follows them once for every screen. */
export const LocaleContext = createContext(usableLocale(getLocales()));

/** The device's language tag, such as "en-US", which decides how amounts and dates are written. */
export function useLocale(): string {
  return useContext(LocaleContext);
}
