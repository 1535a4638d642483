import { CURRENCY_CODES } from '@receipt-splitting/core';
import { currencyName, defaultCurrency, searchCurrencies } from './currencies';

test.each([
  [{ currencyCode: 'KWD', regionCode: 'US' }, 'KWD'],
  [{ currencyCode: null, regionCode: 'DE' }, 'EUR'],
  [{ regionCode: 'JP' }, 'JPY'],
  [{ regionCode: 'CH' }, 'CHF'],
  [{ currencyCode: 'ZZZ', regionCode: null }, 'USD'],
])('the default for %j is %s', (locale, code) => {
  expect(defaultCurrency(locale)).toBe(code);
});

test('every currency has a name to search by', () => {
  expect(CURRENCY_CODES.filter((code) => currencyName(code, 'en') === code)).toEqual([]);
});

test('search ignores case and accents, and puts an exact code first', () => {
  expect(searchCurrencies('RUPIAH', 'USD', 'en')).toEqual(['IDR']);
  expect(searchCurrencies('colon', 'USD', 'en')).toContain('CRC');
  expect(searchCurrencies('all', 'USD', 'en')[0]).toBe('ALL');
  expect(searchCurrencies('', 'THB', 'en')[0]).toBe('THB');
});

test('names, and so the search, are in the reader’s language', () => {
  expect(currencyName('CHF', 'de')).toBe('Schweizer Franken');
  expect(searchCurrencies('livre sterling', 'USD', 'fr')).toEqual(['GBP']);
});
