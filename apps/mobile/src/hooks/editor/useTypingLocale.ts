import { getLocales } from 'expo-localization';
import { typingLocale } from '@/forms/notation';
import { useLocale } from '@/hooks/useLocale';

const deviceMark = getLocales()[0].decimalSeparator;

/** The locale whose decimal mark is the one on this device's keypad. */
export const onThisKeypad = (locale: string): string => typingLocale(locale, deviceMark);

export function useTypingLocale(): string {
  return onThisKeypad(useLocale());
}
