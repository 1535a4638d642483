import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import {
  amountText,
  checkText,
  currencySign,
  formatAmount,
  parseAmount,
  parsePercent,
  tipFromPercent,
} from '../src';
import amounts from './cases/amounts.json';

describe('typed amounts', () => {
  test.each(amounts)(
    '$text in $currency, $locale',
    ({ text, currency, locale, cents, refused }) => {
      expect(parseAmount(text, currency, locale)).toMatchObject(
        refused ? { ok: false, reason: expect.any(String) } : { ok: true, cents },
      );
    },
  );

  test.each([
    ['$.50', 'USD', 50],
    ['Rs.50', 'INR', 5000],
    ['Rs. 1,200', 'INR', 120000],
    ['45 kr.', 'DKK', 4500],
    ['12,-', 'EUR', 1200],
    ['12€50', 'EUR', 1250],
    ['usd 12', 'USD', 1200],
    ['R$ 9,90', 'BRL', 990],
    ['1200円', 'JPY', 1200],
    ['0,500', 'KWD', 500],
    ['१२.५०', 'INR', 1250],
    ['1.250 د.ك', 'KWD', 1250],
    ['S/. 25', 'PEN', 2500],
    ['MXN 12', 'MXN', 1200],
    ['2x500 XOF', 'XOF', 1000],
    ['$6.50 × 2 + $1', 'USD', 1400],
    ['12.- + 3.-', 'CHF', 1500],
    ['0.5*9.99', 'USD', 500],
    ['1.5*1,000', 'JPY', 1500],
  ])('reads %s in %s', (text, currency, cents) => {
    expect(parseAmount(text, currency, 'en-US')).toEqual({ ok: true, cents });
  });

  test.each([
    ['12 50', /digits/],
    ['1,2,3', /digits/],
    ['$', /digits/],
    ['18%', /not a percent/],
    ['45k', /in full/],
    ['6.00-', /Discount/],
    ['(6.00)', /Discount/],
    ['0,500', /2 decimals/],
    ['2*12.500', /2 decimals/],
    ['12-5', /digits/],
    ['-12+5', /digits/],
    ['2**3', /digits/],
    ['999999*999999', /The most is \$1,000,000,000.00/],
  ])('refuses %s', (text, reason) => {
    expect(parseAmount(text, 'USD', 'en-US')).toMatchObject({
      ok: false,
      reason: expect.stringMatching(reason),
    });
  });

  test.each(['-6', '−$6.00', '$-6', '6,00-', '(6.00)', '-2*3', '-6.-'])(
    '%s is refused with the amount that a discount would take',
    (text) => {
      expect(parseAmount(text, 'USD', 'en-US')).toMatchObject({
        cause: 'negativeAmount',
        unsignedCents: 600,
      });
    },
  );

  test('a refusal names its cause and values, for other languages', () => {
    expect(parseAmount('1.2345', 'KWD', 'en-US')).toEqual({
      ok: false,
      reason: 'KWD has 3 decimals. If you meant thousands, leave out the separator',
      cause: 'tooManyDecimals',
      values: { currency: 'KWD', places: 3 },
    });
    expect(parsePercent('x')).toMatchObject({ cause: 'notAPercent', values: { most: 100 } });
  });

  test.each([
    ['12,500', 'fr-TN', 12_500],
    ['12,500', 'en-US', 12_500_000],
    ['12.500', 'en-US', 12_500],
    ['12.500', 'de-DE', 12_500_000],
  ])('%s dinars follow the decimal mark of %s', (text, locale, cents) => {
    expect(parseAmount(text, 'TND', locale)).toEqual({ ok: true, cents });
  });

  test('reads back whatever a field shows', () => {
    const currencies = fc.constantFrom('USD', 'JPY', 'KWD', 'IDR', 'EUR');
    const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'ar-EG', 'id-ID', 'de-CH');
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 1e11 }),
        currencies,
        locales,
        (cents, currency, locale) => {
          expect(parseAmount(amountText(cents, currency, locale), currency, locale)).toEqual({
            ok: true,
            cents,
          });
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

test('formats with the decimals of ISO 4217', () => {
  expect(formatAmount(1200, 'JPY', 'en-US')).toBe('¥1,200');
  expect(formatAmount(1250, 'IQD', 'en-US')).toBe('IQD\u00a01.250');
  expect(formatAmount(5500050, 'IDR', 'id-ID')).toBe('Rp\u00a055.000,50');
  expect(currencySign('EUR', 'de-DE')).toBe('€');
});

test('a tip in percent rounds half up', () => {
  expect(parsePercent('12,5 %')).toEqual({ ok: true, percent: 12.5 });
  expect(parsePercent('101').ok).toBe(false);
  expect(tipFromPercent(1004, 12.5)).toBe(126);
  expect(tipFromPercent(12445, 18)).toBe(2240);
});

test('text is trimmed, composed and measured in code points', () => {
  expect(checkText(' Jose\u0301 ', 4)).toEqual({ ok: true, text: 'José' });
  expect(checkText('🎂🎂', 2).ok).toBe(true);
  for (const bad of ['', '\u200b', '\u2800', '\u0301', 'a\nb', 'a\u202eb', '\ud800', 'toolong']) {
    expect(checkText(bad, 4).ok).toBe(false);
  }
});

test('overlong input is refused before it is normalised, which takes quadratic time', () => {
  const accents = 'a' + '\u0301'.repeat(60_000) + '\u0316'.repeat(60_000);
  const normalize = vi.spyOn(String.prototype, 'normalize');
  expect(checkText(accents, 30)).toEqual({
    ok: false,
    cause: 'textTooLong',
    values: { count: 30 },
  });
  expect(parseAmount(accents, 'USD', 'en-US').ok).toBe(false);
  expect(parsePercent(accents).ok).toBe(false);
  expect(normalize.mock.contexts.filter((text) => text.length > 1000)).toEqual([]);
  normalize.mockRestore();
});

test('a name whose every letter is typed in parts still fits', () => {
  const name = 'ᾂ'.repeat(30);
  expect(checkText(name.normalize('NFD'), 30)).toEqual({ ok: true, text: name });
});
