import { getLocales } from 'expo-localization';
import { createContext, useContext } from 'react';

/** Reading the device's locales is slow, so the root follows them once for every screen. */
export const LocaleContext = createContext(getLocales()[0].languageTag);

/** The device's language tag, such as "en-US", which decides how amounts and dates are written. */
export function useLocale(): string {
  return useContext(LocaleContext);
}
