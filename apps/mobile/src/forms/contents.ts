import {
  amountText,
  LIMITS,
  parseAmount,
  parsePercent,
  tipFromPercent,
  totalOf,
  subtotalOf,
  type Bill,
  type Contents,
  type ItemInput,
  type TipMode,
} from '@receipt-splitting/core';
import { itemNameSchema } from '@receipt-splitting/core/schemas';
import type { TFunction } from 'i18next';
import { z } from 'zod';

/** How typed amounts are read and shown. */
export interface Notation {
  currency: string;
  locale: string;
}

export interface RowValues {
  id: string;
  name: string;
  /** Blank means one. */
  quantity: string;
  price: string;
}

/** The editor's fields, exactly as typed. */
export interface ContentsValues {
  items: RowValues[];
  tax: string;
  tipKind: 'amount' | 'percent';
  tipAmount: string;
  tipPercent: string;
  tipMode: TipMode;
  service: string;
  discount: string;
}

export type TypedContents = Required<
  Omit<Contents, 'receiptTotalCents' | 'contentsVersion' | 'adjustments'>
>;

export interface Totals extends TypedContents {
  subtotalCents: number;
  totalCents: number;
}

type Path = (string | number)[];
type Rule = 'noItems' | 'name' | 'price' | 'quantity' | 'discount';
/** Either one of the editor's own rules, or a message from core. */
type Report = (path: Path, problem: { rule: Rule } | { message: string }) => void;

export const blankRow = (id: string): RowValues => ({ id, name: '', quantity: '', price: '' });

export const isBlankRow = (row: RowValues): boolean => !row.name.trim() && !row.price.trim();

/** The rows end in a blank one while there is room, so that Next has somewhere to go. */
export const lacksSpareRow = (rows: RowValues[]): boolean =>
  rows.length < LIMITS.items && !rows.slice(-1).some(isBlankRow);

export const withSpareRow = (values: ContentsValues, id: string): ContentsValues =>
  lacksSpareRow(values.items) ? { ...values, items: [...values.items, blankRow(id)] } : values;

export function valuesOf(bill: Bill, locale: string): ContentsValues {
  const text = (cents: number) => amountText(cents, bill.currency, locale);
  const optional = (cents: number) => (cents === 0 ? '' : text(cents));
  return {
    items: bill.items.map(({ id, name, quantity, priceCents }) => ({
      id,
      name,
      quantity: String(quantity),
      price: text(priceCents),
    })),
    tax: optional(bill.taxCents),
    tipKind: bill.tipPercent === null ? 'amount' : 'percent',
    tipAmount: bill.tipPercent === null ? optional(bill.tipCents) : '',
    tipPercent: bill.tipPercent === null ? '' : String(bill.tipPercent),
    tipMode: bill.tipMode,
    service: optional(bill.serviceCents),
    discount: optional(bill.discountCents),
  };
}

function readAmount(text: string, notation: Notation, path: Path, report?: Report): number {
  if (!text.trim()) return 0;
  const parsed = parseAmount(text, notation.currency, notation.locale);
  if (parsed.ok) return parsed.cents;
  report?.(path, { message: parsed.reason });
  return 0;
}

function readQuantity(text: string, locale: string): number | null {
  if (!text.trim()) return 1;
  if (/[.,a-z]/i.test(text)) return null;
  // Yen have no decimals, so this reads a whole number in whichever digits the keypad types.
  const parsed = parseAmount(text, 'JPY', locale);
  return parsed.ok && parsed.cents >= 1 && parsed.cents <= LIMITS.quantity ? parsed.cents : null;
}

function readRow(row: RowValues, index: number, notation: Notation, report: Report): ItemInput {
  const at = (field: keyof RowValues) => ['items', index, field];
  const name = itemNameSchema.safeParse(row.name);
  if (!row.name.trim()) report(at('name'), { rule: 'name' });
  else if (!name.success) report(at('name'), { message: name.error.issues[0]?.message ?? '' });

  const quantity = readQuantity(row.quantity, notation.locale);
  if (quantity === null) report(at('quantity'), { rule: 'quantity' });
  if (!row.price.trim()) report(at('price'), { rule: 'price' });

  return {
    id: row.id,
    name: name.data ?? row.name,
    quantity: quantity ?? 1,
    priceCents: readAmount(row.price, notation, at('price'), report),
  };
}

function readCharges(
  values: ContentsValues,
  items: ItemInput[],
  notation: Notation,
  report?: Report,
): TypedContents {
  const amount = (field: 'tax' | 'tipAmount' | 'service') =>
    readAmount(values[field], notation, [field], report);
  const subtotal = subtotalOf(items);

  let tipPercent: number | null = null;
  if (values.tipKind === 'percent' && values.tipPercent.trim()) {
    const parsed = parsePercent(values.tipPercent);
    if (parsed.ok) tipPercent = parsed.percent;
    else report?.(['tipPercent'], { message: parsed.reason });
  }
  // Receipts print a discount as "-10.00", "10.00-" or "(10.00)".
  const discount = values.discount.replace(/^(\D*)[-−–(]/, '$1').replace(/[-−–)]\s*$/, '');
  const discountCents = readAmount(discount, notation, ['discount'], report);
  if (discountCents > subtotal) report?.(['discount'], { rule: 'discount' });

  return {
    items,
    taxCents: amount('tax'),
    tipCents:
      values.tipKind === 'amount' ? amount('tipAmount') : tipFromPercent(subtotal, tipPercent ?? 0),
    tipPercent,
    tipMode: values.tipMode,
    serviceCents: amount('service'),
    discountCents: Math.min(discountCents, subtotal),
  };
}

/** Turns what was typed into a bill's contents, with an issue on each field that is wrong. */
export function contentsFormSchema(
  notation: Notation,
  t: TFunction<'editor'>,
): z.ZodType<TypedContents, ContentsValues> {
  return z.custom<ContentsValues>().transform((values, context) => {
    const report: Report = (path, problem) => {
      const message =
        'rule' in problem
          ? t(`invalid.${problem.rule}`, { limit: LIMITS.quantity })
          : problem.message;
      context.addIssue({ code: 'custom', path, message });
    };
    const items = values.items.flatMap((row, index) =>
      isBlankRow(row) ? [] : [readRow(row, index, notation, report)],
    );
    if (items.length === 0) report(['items', 0, 'name'], { rule: 'noItems' });
    return readCharges(values, items, notation, report);
  });
}

/** Every keystroke adds up all the rows, though it changes at most one price. */
const knownPrices = new WeakMap<Notation, Map<string, number>>();

function readPrice(text: string, notation: Notation): number {
  const known = knownPrices.get(notation) ?? new Map<string, number>();
  const cents = known.get(text) ?? readAmount(text, notation, []);
  knownPrices.set(notation, known.set(text, cents));
  return cents;
}

/** The running totals while typing. A field that cannot be read yet counts as nothing. */
export function totalsOf(values: ContentsValues, notation: Notation): Totals {
  const items = values.items.map(({ id, name, price }) => ({
    id,
    name,
    quantity: 1,
    priceCents: readPrice(price, notation),
  }));
  const contents = readCharges(values, items, notation);
  return { ...contents, subtotalCents: subtotalOf(items), totalCents: totalOf(contents) };
}

export interface Mismatch {
  kind: 'over' | 'under' | 'overByTip' | 'underByTip';
  cents: number;
}

/** How the total differs from the receipt's, when that is by more than one minor unit. */
export function mismatchOf(totals: Totals, receiptTotalCents: number | null): Mismatch | null {
  if (receiptTotalCents === null) return null;
  const cents = Math.abs(totals.totalCents - receiptTotalCents);
  if (cents <= 1) return null;
  const side = totals.totalCents > receiptTotalCents ? 'over' : 'under';
  return { kind: cents === totals.tipCents ? `${side}ByTip` : side, cents };
}

/** Whether two states of the form say the same, blank rows aside. */
export function sameValues(a: ContentsValues, b: ContentsValues): boolean {
  const print = (values: ContentsValues) =>
    JSON.stringify([
      values.items
        .filter((row) => !isBlankRow(row))
        .map((row) => [row.id, row.name, row.quantity, row.price]),
      [values.tax, values.service, values.discount],
      [values.tipKind, values.tipAmount, values.tipPercent, values.tipMode],
    ]);
  return print(a) === print(b);
}
