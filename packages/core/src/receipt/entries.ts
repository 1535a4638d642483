// Stage 2: read each row's amount and label, and say what kind of row it is.
import { LIMITS } from '../limits';
import { sum } from '../money/allocate';
import { minorUnits } from '../money/currencies';
import type { Box } from './rows';
import { DISHES, SUGGESTIONS, VOCABULARY, type Kind } from './vocabulary';

export interface Entry {
  kind: Kind;
  label: string;
  cents: number;
  /** Amounts printed before the last one, such as a unit price. */
  earlier: number[];
  /** The unpriced rows next to it, which may hold its name or its count. */
  above: string;
  below: string;
}

const anyOf = (patterns: string[]): RegExp => new RegExp(patterns.join('|'));
const KINDS = /* @__PURE__ */ VOCABULARY.map(([kind, words]) => ({ kind, pattern: anyOf(words) }));
const DISH = /* @__PURE__ */ anyOf(DISHES);
const SUGGESTION = /* @__PURE__ */ anyOf(SUGGESTIONS);

function lettersOf(label: string): string {
  return label
    .toLowerCase()
    .replace(/\d\d?:\d\d\s*[ap]m/, '')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/(t|ta)1/g, '$1l')
    .replace(/(t)0/g, '$1o')
    .replace(/\P{L}/gu, '');
}

function kindOf(label: string): Kind {
  const letters = lettersOf(label);
  if (DISH.test(letters)) return 'item';
  return KINDS.find(({ pattern }) => pattern.test(letters))?.kind ?? 'item';
}

/** Matches amounts as this receipt prints them: with the currency's decimals, or in whole units. */
export function amountReader(boxes: Box[], currency: string): { pattern: RegExp; unit: number } {
  const places = minorUnits(currency);
  const decimal = `(?:\\d{1,3}(?:[.,']\\d{3})+|\\d*)[.,] ?\\d{${places}}(?![\\d%]|[.,/:]\\d)`;
  const whole = `\\d{1,3}(?:[.,]\\d{3})+(?!\\d)|(?<=[¥₩\\\\] ?)\\d+|\\d+(?=[円원])|(?<=\\t)\\d{2,6}$`;
  const count = (pattern: string): number =>
    boxes.filter((box) => new RegExp(pattern).test(box.text)).length;
  return places > 0 && count(decimal) >= count('\\d[.,]\\d{3}$')
    ? { pattern: new RegExp(decimal, 'g'), unit: 1 }
    : { pattern: new RegExp(whole, 'g'), unit: 10 ** places };
}

/** Undoes the recogniser's usual slips inside amounts. */
function tidy(text: string): string {
  return text
    .replace(/[oO](?=[.,]\d\d$)|(?<=\d[.,]\d?)[oO](?=[\doO]?$)/g, '0')
    .replace(/(\d[.,])\t(\d\d)$/, '$1$2')
    .replace(/(\d\.\d\d)(?=\d+\.\d\d$)/, '$1 ');
}

export function readEntries(
  rows: Box[][],
  { pattern, unit }: ReturnType<typeof amountReader>,
): Entry[] {
  const texts = rows.map((row) => tidy(row.map((box) => box.text).join('\t')));
  const entries: Entry[] = [];
  let above = '';
  let previous: Entry | null = null;
  for (const text of texts) {
    if (entries.length > 1 && SUGGESTION.test(lettersOf(text))) {
      if (entries.some((entry) => entry.kind === 'total')) break;
    }
    const matches = [...text.matchAll(pattern)];
    const last = matches[matches.length - 1];
    const tail = last ? text.slice(last.index + last[0].length) : '';
    // A line's price ends its row, give or take a currency or a tax class.
    const priced =
      last &&
      lettersOf(tail).length <= 3 &&
      !/\d\d/.test(tail) &&
      !/^\s*(?:oz|lb|l\b|%)/i.test(tail);
    const head = last ? text.slice(0, last.index) : text;
    const isUnitPrice =
      /(?:@|^\d+\s*[x×*])\s*\p{Sc}?$/iu.test(head) ||
      /^\s*(?:\/|ea)/i.test(tail) ||
      (/\)/.test(tail) && /\p{L}.*\([^)]*$/u.test(head));
    if (!priced || isUnitPrice) {
      if (previous) previous.below = text;
      [above, previous] = [text, null];
      continue;
    }

    const amounts = matches.map((match) => Number(match[0].replace(/\D/g, '')) * unit);
    const cents = amounts.pop()!;
    const label = head.replace(/[\s:(*-]*(?:\p{Sc}|(?<=[\sa-z])S)?[\s-]*$/u, '');
    const negative = /(?:^|[\s:\p{Sc}])[-(]\s?\p{Sc}?$/u.test(head) || /^-/.test(tail);
    const named = kindOf(lettersOf(label).length > 0 ? label : above);
    // A row of a VAT table: net and tax, then their sum.
    const isVatRow =
      amounts.length > 1 && sum(amounts.slice(-2)) === cents && !/\p{L}{4}/u.test(label);
    const kind = isVatRow ? 'includedTax' : negative && named === 'item' ? 'discount' : named;
    previous = { kind, label, cents, earlier: amounts, above, below: '' };
    if (cents > 0 && cents <= LIMITS.amountCents) entries.push(previous);
    above = '';
  }
  return entries;
}
