import { LIMITS } from '../limits';
import { minorUnits } from './currencies';
import { currencySign, decimalMark, formatAmount } from './format';

export type AmountReading = { ok: true; cents: number } | { ok: false; reason: string };
export type PercentReading = { ok: true; percent: number } | { ok: false; reason: string };

const NOT_AN_AMOUNT = 'Enter an amount, using digits and one decimal mark';

// Written without dots and in lower case. A bare "k" is left out: it usually means thousands.
const ABBREVIATIONS =
  'rp rs re rm kr fr sfr zł zl kč kc ft lei лв руб р грн din дин kd bd jd dt dh dhs sr qr le tl r ' +
  's/ bs gs q ksh tsh ush tk d đ euro euros yen baht rmb cfa fcfa 円 元 원 บาท';

const isDigit = (codePoint: number): boolean => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

/** Unicode keeps every script's digits in runs of ten that start at zero. */
function digitValue(digit: string): string {
  const codePoint = digit.codePointAt(0)!;
  let first = codePoint;
  while (isDigit(first - 1)) first -= 1;
  return String((codePoint - first) % 10);
}

function toPlainDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, digitValue)
    .replace(/٬/g, "'")
    .trim();
}

function namesCurrency(affix: string, currency: string, locale: string): boolean {
  const bare = (text: string): string => toPlainDigits(text).toLowerCase().replace(/[.\s]/g, '');
  const name = bare(affix).replace(currency.toLowerCase(), '');
  return (
    /^(?:[a-z]{0,3}\p{Sc})?$/u.test(name) ||
    ABBREVIATIONS.split(' ').includes(name) ||
    [locale, 'ar'].some((where) => name === bare(currencySign(currency, where)))
  );
}

/** Separates whole units from decimals, or gives null where the marks make no number. */
function splitDecimals(number: string, locale: string): { whole: string; decimals: string } | null {
  const marks: string[] = number.match(/[.,٫]/g) ?? [];
  const last = marks[marks.length - 1];
  let [whole, decimals] = [number, ''];
  if (last && marks.indexOf(last) === marks.length - 1) {
    const at = number.indexOf(last);
    const couldGroup = /^[1-9]\d{0,2}[.,]\d{3}$/.test(number);
    if (!couldGroup || last === decimalMark(locale)) {
      [whole, decimals] = [number.slice(0, at), number.slice(at + 1)];
    }
  }
  const grouped = /^[1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\1)*\d{3}$/;
  if (!/^\d*$/.test(decimals) || !(/^\d*$/.test(whole) || grouped.test(whole))) return null;
  return { whole: whole.replace(/\D/g, ''), decimals };
}

/** Reads an amount as people type it. A refusal's reason is fit to show beside the field. */
export function parseAmount(typed: string, currency: string, locale: string): AmountReading {
  const refuse = (reason: string): AmountReading => ({ ok: false, reason });
  if (typed.length > LIMITS.typedAmount) return refuse(NOT_AN_AMOUNT);
  // "12,-" is twelve with no cents, and "12€50" twelve and a half.
  const text = toPlainDigits(typed)
    .replace(/(\d)[.,][-–—]+/, '$1')
    .replace(/^(\d+) ?\p{Sc} ?(\d\d)$/u, '$1.$2');
  if (text === '') return refuse('Enter an amount');
  if (/^\D*[-−–(]\D*\d|\d\D*[-−–]\D*$/.test(text)) {
    return refuse('An amount can’t be negative. Put money off in the Discount field');
  }
  if (/[%٪]/.test(text)) return refuse('Enter an amount here, not a percent');
  if (/\d ?(k|rb)$/i.test(text) && !namesCurrency('k', currency, locale)) {
    return refuse('Write thousands in full, such as 45000');
  }

  // A dot after letters ends an abbreviation ("Rs.50"); elsewhere it is a decimal mark ("$.50").
  const parts = /^([^\d.,٫]*)([.,٫]?\d(?:.*\d)?[.,٫]?)(\D*)$/u.exec(
    text.replace(/([\p{L}/])\./gu, '$1 '),
  );
  if (!parts) return refuse(NOT_AN_AMOUNT);
  const [, before = '', number = '', after = ''] = parts;
  const split = splitDecimals(number, locale);
  if (!split || ![before, after].every((affix) => namesCurrency(affix, currency, locale))) {
    return refuse(NOT_AN_AMOUNT);
  }

  const places = minorUnits(currency);
  const excess = split.decimals.slice(places);
  if (/[1-9]/.test(excess) || (excess !== '' && split.decimals.length >= 3)) {
    const allowed = places === 0 ? 'no decimals' : `${places} decimals`;
    return refuse(`${currency} has ${allowed}. If you meant thousands, leave out the separator`);
  }
  const cents = Number(split.whole + split.decimals.slice(0, places).padEnd(places, '0'));
  if (cents > LIMITS.amountCents) {
    return refuse(`The most is ${formatAmount(LIMITS.amountCents, currency, locale)}`);
  }
  return { ok: true, cents };
}

/** Reads "18", "12,5" or "20 %". */
export function parsePercent(typed: string): PercentReading {
  const text = toPlainDigits(typed.length > LIMITS.typedAmount ? '' : typed)
    .replace(/^[%٪]\s*|\s*[%٪]$/, '')
    .replace(/[,٫]/, '.');
  if (!/^(?:\d+\.?|\d*\.\d{1,2})$/.test(text) || Number(text) > LIMITS.tipPercent) {
    return {
      ok: false,
      reason: `Enter a percent from 0 to ${LIMITS.tipPercent}, with at most 2 decimals`,
    };
  }
  return { ok: true, percent: Number(text) };
}
