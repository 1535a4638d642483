import { CURRENCY_CODES } from '@receipt-splitting/core';

const CODES: readonly string[] = CURRENCY_CODES;
const COMMON = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'JPY', 'INR'];

/** Regions whose currency's code does not start with the region's own, or is one of several. */
const REGIONS: Record<string, string> = {
  EUR: 'AD AT AX BE BG CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MQ MT NL PT RE SI SK SM VA XK',
  USD: 'AS EC FM GU MH MP PR PW SV TC TL US VG VI',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XAF: 'CF CG CM GA GQ TD',
  XCD: 'AG AI DM GD KN LC MS VC',
  XPF: 'NC PF WF',
  CHF: 'CH LI',
  DKK: 'FO GL',
  GBP: 'GG IM JE',
  CLP: 'CL',
  COP: 'CO',
  MXN: 'MX',
  UYU: 'UY',
  VES: 'VE',
};

export interface DeviceLocale {
  currencyCode?: string | null;
  regionCode?: string | null;
}

/** Phones name their currency; browsers give only a region. */
export function defaultCurrency({ currencyCode, regionCode }: DeviceLocale): string {
  if (currencyCode && CODES.includes(currencyCode)) return currencyCode;
  if (!regionCode) return 'USD';
  const listed = Object.entries(REGIONS).find(([, list]) => list.split(' ').includes(regionCode));
  return listed?.[0] ?? CODES.find((code) => code.startsWith(regionCode)) ?? 'USD';
}

const namers: Record<string, Intl.DisplayNames> = {};

export function currencyName(code: string, language: string): string {
  namers[language] ??= new Intl.DisplayNames(language, { type: 'currency' });
  return namers[language].of(code) ?? code;
}

const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Matching codes: an exact code first, then the chosen currency and the common ones. */
export function searchCurrencies(query: string, chosen: string, language: string): string[] {
  const wanted = fold(query.trim());
  const exact = CODES.filter((code) => fold(code) === wanted);
  return [...new Set([...exact, chosen, ...COMMON, ...CODES])].filter((code) =>
    fold(`${code} ${currencyName(code, language)}`).includes(wanted),
  );
}
