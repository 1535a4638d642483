import {
  amountText,
  decimalMark,
  LIMITS,
  parseAmount,
  type AmountReading,
} from '@receipt-splitting/core';

/** How typed amounts are read and shown. */
export interface Notation {
  currency: string;
  locale: string;
}

/** A phone's number format can differ from its language's, and the keypad follows the former. */
export function typingLocale(languageTag: string, deviceMark: string | null | undefined): string {
  if (deviceMark !== '.' && deviceMark !== ',') return languageTag;
  if (deviceMark === decimalMark(languageTag)) return languageTag;
  return deviceMark === ',' ? 'de' : 'en';
}

/** Large whole amounts, as rupiah prices are, leave out their zero decimals. */
export function priceText(cents: number, { currency, locale }: Notation): string {
  return amountText(cents, currency, locale).replace(/^(\d{4,})[.,]0+$/, '$1');
}

/** Blank where there is none. */
export const chargeText = (cents: number, notation: Notation): string =>
  cents === 0 ? '' : priceText(cents, notation);

const MAX_KNOWN = 2000;
const known = new Map<string, AmountReading>();

/** Remembers its answers: every keystroke adds up all the rows, though it changes at most one. */
export function readAmount(text: string, { currency, locale }: Notation): AmountReading {
  const key = `${currency} ${locale} ${text}`;
  const reading = known.get(key) ?? parseAmount(text, currency, locale);
  if (known.size >= MAX_KNOWN) known.clear();
  known.set(key, reading);
  return reading;
}

/** What a negative amount takes off, or null for any other text. */
export function amountOff(text: string, notation: Notation): number | null {
  const reading = readAmount(text, notation);
  return reading.ok ? null : (reading.unsignedCents ?? null);
}

export function readQuantity(text: string, locale: string): number | null {
  if (!text.trim()) return 1;
  if (/[.,a-z]/i.test(text)) return null;
  // Yen have no decimals, so this reads a whole number in whichever digits the keypad types.
  const reading = readAmount(text, { currency: 'JPY', locale });
  return reading.ok && reading.cents >= 1 && reading.cents <= LIMITS.quantity
    ? reading.cents
    : null;
}
