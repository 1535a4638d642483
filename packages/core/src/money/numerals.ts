// One number as people write it: any script's digits, either decimal mark, a currency beside it.
import { currencySign, decimalMark } from './format';

export interface Decimal {
  whole: string;
  decimals: string;
}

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

export function toPlainDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, digitValue)
    .replace(/٬/g, "'")
    .trim();
}

export function namesCurrency(affix: string, currency: string, locale: string): boolean {
  const bare = (text: string): string => toPlainDigits(text).toLowerCase().replace(/[.\s]/g, '');
  const name = bare(affix).replace(currency.toLowerCase(), '');
  return (
    /^(?:[a-z]{0,3}\p{Sc})?$/u.test(name) ||
    ABBREVIATIONS.split(' ').includes(name) ||
    [locale, 'ar'].some((where) => name === bare(currencySign(currency, where)))
  );
}

/** Separates whole units from decimals, or gives null where the marks make no number. */
function splitDecimals(number: string, locale: string): Decimal | null {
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

/** Gives null for anything but one unsigned number, with or without its currency. */
export function readDecimal(plain: string, currency: string, locale: string): Decimal | null {
  const text = plain
    .trim()
    // "12€50" is twelve and a half.
    .replace(/^(\d+) ?\p{Sc} ?(\d\d)$/u, '$1.$2')
    // A dot after letters ends an abbreviation ("Rs.50"); elsewhere it is a decimal mark ("$.50").
    .replace(/([\p{L}/])\./gu, '$1 ');
  const parts = /^([^\d.,٫]*)([.,٫]?\d(?:.*\d)?[.,٫]?)(\D*)$/u.exec(text);
  if (!parts) return null;
  const [, before = '', number = '', after = ''] = parts;
  return [before, after].every((affix) => namesCurrency(affix, currency, locale))
    ? splitDecimals(number, locale)
    : null;
}
