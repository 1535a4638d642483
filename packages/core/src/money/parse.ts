import { createWords, type Reason, type Values } from '@receipt-splitting/words';
import english from '@receipt-splitting/words/en';
import { LIMITS } from '../limits';
import { minorUnits } from './currencies';
import { formatAmount } from './format';
import { namesCurrency, readDecimal, toPlainDigits, type Decimal } from './numerals';

export interface InputRefusal {
  ok: false;
  /** In English. `cause` and `values` word it in any language. */
  reason: string;
  cause: Reason;
  values: Values;
}

export type AmountReading =
  | { ok: true; cents: number }
  | (InputRefusal & {
      /** With the cause `negativeAmount`: what was typed, without its sign. */
      unsignedCents?: number;
    });
export type PercentReading = { ok: true; percent: number } | InputRefusal;

/** "-6", "$-6", "6.00-" and "(6.00)", with what is left of each once the sign is gone. */
const NEGATIVES = [/^(\D*)[-−–]([^+]+)$/, /^([^+]+)[-−–](\D*)$/, /^(\D*)\(([^+)]+)\)?$/];

function refuse(cause: Reason, values: Values = {}): InputRefusal {
  const reason = createWords(english, 'en').say(`refusal.${cause}`, values);
  return { ok: false, reason, cause, values };
}

/** Three decimals may be thousands under the other decimal mark, so they are never rounded away. */
function hasTooManyDecimals(factors: Decimal[], places: number): boolean {
  return factors.some(
    ({ decimals }) =>
      decimals.length > places &&
      (decimals.length >= 3 || (factors.length === 1 && /[1-9]/.test(decimals.slice(places)))),
  );
}

/** In minor units, rounded half up. */
function product(factors: Decimal[], places: number): bigint {
  let exact = BigInt(10 ** places);
  let divisor = 1n;
  for (const { whole, decimals } of factors) {
    exact *= BigInt(whole + decimals);
    divisor *= BigInt(10 ** decimals.length);
  }
  return (2n * exact + divisor) / (2n * divisor);
}

function readSum(text: string, currency: string, locale: string): AmountReading {
  const places = minorUnits(currency);
  let cents = 0n;
  // An x among letters belongs to a currency: "MXN 12".
  for (const term of text.replace(/(^|\P{L})[xх](?!\p{L})/giu, '$1*').split('+')) {
    const factors = term.split(/[*×]/).map((factor) => readDecimal(factor, currency, locale));
    if (!factors.every((factor) => factor !== null)) return refuse('notAnAmount');
    if (hasTooManyDecimals(factors, places)) {
      return refuse(places === 0 ? 'noDecimals' : 'tooManyDecimals', { currency, places });
    }
    cents += product(factors, places);
  }
  return cents > BigInt(LIMITS.amountCents)
    ? refuse('amountTooLarge', { most: formatAmount(LIMITS.amountCents, currency, locale) })
    : { ok: true, cents: Number(cents) };
}

/** Reads an amount, a sum or a product as people type it. A refusal is fit to show by the field. */
export function parseAmount(typed: string, currency: string, locale: string): AmountReading {
  if (typed.length > LIMITS.typedAmount) return refuse('notAnAmount');
  // "12,-" is twelve with no cents.
  const text = toPlainDigits(typed).replace(/(\d)[.,][-–—]+/g, '$1');
  if (text === '') return refuse('emptyAmount');
  if (/[%٪]/.test(text)) return refuse('percentForAmount');
  if (/\d ?(k|rb)$/i.test(text) && !namesCurrency('k', currency, locale)) {
    return refuse('abbreviatedThousands');
  }

  const negative = NEGATIVES.find((pattern) => pattern.test(text));
  if (!negative) return readSum(text, currency, locale);
  const unsigned = readSum(text.replace(negative, '$1$2'), currency, locale);
  return unsigned.ok ? { ...refuse('negativeAmount'), unsignedCents: unsigned.cents } : unsigned;
}

/** Reads "18", "12,5" or "20 %". */
export function parsePercent(typed: string): PercentReading {
  const text = toPlainDigits(typed.length > LIMITS.typedAmount ? '' : typed)
    .replace(/^[%٪]\s*|\s*[%٪]$/, '')
    .replace(/[,٫]/, '.');
  return /^(?:\d+\.?|\d*\.\d{1,2})$/.test(text) && Number(text) <= LIMITS.tipPercent
    ? { ok: true, percent: Number(text) }
    : refuse('notAPercent', { most: LIMITS.tipPercent });
}
