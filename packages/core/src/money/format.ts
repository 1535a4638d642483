import { minorUnits } from './currencies';

const MAX_FORMATS = 200;
const formats = new Map<string, Intl.NumberFormat>();

/** An amount with its currency: "$12.50", "12,50 €". */
export function formatAmount(cents: number, currency: string, locale: string): string {
  const decimals = minorUnits(currency);
  const key = currency + locale;
  let format = formats.get(key);
  if (!format) {
    format = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    // The server formats for whatever languages browsers name.
    if (formats.size >= MAX_FORMATS) formats.clear();
    formats.set(key, format);
  }
  // Hermes formats neither BigInt nor strings. Totals stay under 15 digits, so this prints exactly.
  return format.format(cents / 10 ** decimals);
}

let last: { locale: string; mark: '.' | ',' } | undefined;

export function decimalMark(locale: string): '.' | ',' {
  // A list of prices asks for each, and a device has one locale.
  if (last?.locale !== locale) {
    last = { locale, mark: (1.5).toLocaleString(locale).includes(',') ? ',' : '.' };
  }
  return last.mark;
}

/** An amount as a field or a payment app takes it: "12.50", "12,50". */
export function amountText(cents: number, currency: string, locale: string): string {
  const decimals = minorUnits(currency);
  if (decimals === 0) return String(cents);
  const digits = String(cents).padStart(decimals + 1, '0');
  return digits.slice(0, -decimals) + decimalMark(locale) + digits.slice(-decimals);
}

export function currencySign(currency: string, locale: string): string {
  // Hermes on iOS has no formatToParts.
  return formatAmount(0, currency, locale)
    .replace(/\p{Nd}(?:[.,٫]\p{Nd}+)?|\p{Cf}/gu, '')
    .trim();
}
