import { useLocales } from 'expo-localization';

/** The device's language tag, such as "en-US", which decides how amounts and dates are written. */
export function useLocale(): string {
  return useLocales()[0].languageTag;
}
