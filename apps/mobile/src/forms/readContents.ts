import {
  checkText,
  extrasByItem,
  isolateName,
  LIMITS,
  parsePercent,
  subtotalOf,
  sum,
  tipFromPercent,
  totalOf,
  type Adjustment,
  type Contents,
  type ItemInput,
} from '@receipt-splitting/core';
import type { Key, Reason, Values } from '@receipt-splitting/words';
import {
  adjustmentKey,
  ALL_ROWS,
  cellKey,
  isBlankRow,
  type AdjustmentValues,
  type ContentsValues,
  type RowValues,
} from './contents';
import { amountOff, readAmount, readQuantity, type Notation } from './notation';

export type TypedContents = Required<Omit<Contents, 'contentsVersion'>>;

/** Something to say, worded when it is shown. */
export interface Phrase {
  sentence: Key;
  values?: Values;
}

/** What the fields come to. One that cannot be read counts as nothing, and has a problem. */
export interface Reading {
  notation: Notation;
  title: string;
  contents: TypedContents;
  subtotalCents: number;
  totalCents: number;
  /** By field key, from the top of the screen down. */
  problems: ReadonlyMap<string, Phrase>;
}

const refused = ({ cause, values }: { cause: Reason; values?: Values }): Phrase => ({
  sentence: `refusal.${cause}`,
  values,
});

class FieldReader {
  readonly problems = new Map<string, Phrase>();

  constructor(readonly notation: Notation) {}

  report(key: string, problem: Phrase): void {
    if (!this.problems.has(key)) this.problems.set(key, problem);
  }

  text(key: string, typed: string, maxLength: number): string {
    const reading = checkText(typed, maxLength);
    if (reading.ok) return reading.text;
    this.report(key, refused(reading));
    return typed;
  }

  amount(key: string, typed: string): number {
    if (!typed.trim()) return 0;
    const reading = readAmount(typed, this.notation);
    if (reading.ok) return reading.cents;
    this.report(key, refused(reading));
    return 0;
  }

  /** Receipts print a discount as "-10.00", "10.00-" or "(10.00)". */
  discount(key: string, typed: string): number {
    return amountOff(typed, this.notation) ?? this.amount(key, typed);
  }

  percent(key: string, typed: string): number | null {
    if (!typed.trim()) return null;
    const reading = parsePercent(typed);
    if (reading.ok) return reading.percent;
    this.report(key, refused(reading));
    return null;
  }
}

function readRow(row: RowValues, read: FieldReader): ItemInput {
  const { id } = row;
  if (!row.name.trim()) read.report(cellKey(id, 'name'), { sentence: 'editor.invalid.name' });
  const name = read.text(cellKey(id, 'name'), row.name, LIMITS.itemName);

  const quantity = readQuantity(row.quantity, read.notation.locale);
  if (quantity === null) {
    const values = { limit: LIMITS.quantity };
    read.report(cellKey(id, 'quantity'), { sentence: 'editor.invalid.quantity', values });
  }
  const price = cellKey(id, 'price');
  if (!row.price.trim()) read.report(price, { sentence: 'editor.invalid.price' });
  if (amountOff(row.price, read.notation) !== null) {
    read.report(price, { sentence: 'editor.invalid.negativePrice' });
  }
  return { id, name, quantity: quantity ?? 1, priceCents: read.amount(price, row.price) };
}

/** Gives those that the bill can take. One whose rows have all gone is gone too. */
function readAdjustments(
  typed: AdjustmentValues[],
  items: ItemInput[],
  read: FieldReader,
): Adjustment[] {
  const left = new Map(items.map(({ id, priceCents }) => [id, priceCents]));
  return typed.flatMap(({ id, kind, amount, itemIds: chosen, label: typedLabel }) => {
    const key = adjustmentKey(id);
    const itemIds = chosen.filter((itemId) => left.has(itemId));
    if (chosen.length > 0 && itemIds.length === 0) return [];
    if (chosen.length === 0) read.report(key, { sentence: 'editor.invalid.noneChosen' });
    if (!amount.trim()) read.report(key, refused({ cause: 'emptyAmount' }));
    const cents = kind === 'discount' ? read.discount(key, amount) : read.amount(key, amount);
    const label = typedLabel.trim() && read.text(key, typedLabel, LIMITS.itemName);
    const adjustment = { id, kind, cents, itemIds, ...(label && { label }) };
    if (read.problems.has(key)) return [];
    if (kind !== 'discount') return adjustment;

    const parts = [...extrasByItem(items, [adjustment])];
    const over = parts.find(([itemId, part]) => part.discountCents > left.get(itemId)!);
    if (over) {
      const name = isolateName(items.find((item) => item.id === over[0])!.name);
      read.report(key, refused({ cause: 'discountOverItem', values: { name } }));
      return [];
    }
    for (const [itemId, part] of parts) left.set(itemId, left.get(itemId)! - part.discountCents);
    return adjustment;
  });
}

export function readContents(values: ContentsValues, locale: string): Reading {
  const notation = { currency: values.currency, locale };
  const read = new FieldReader(notation);
  const items = values.items.filter((row) => !isBlankRow(row)).map((row) => readRow(row, read));
  if (items.length === 0) read.report(ALL_ROWS, refused({ cause: 'noItems' }));
  if (items.length > LIMITS.items) {
    read.report(ALL_ROWS, { sentence: 'editor.items.full', values: { limit: LIMITS.items } });
  }
  const subtotalCents = subtotalOf(items);
  const adjustments = readAdjustments(values.adjustments, items, read);

  const taxCents = read.amount('tax', values.tax);
  const inPercent = values.tipKind === 'percent';
  const tipPercent = inPercent ? read.percent('tipPercent', values.tipPercent) : null;
  const tipCents = inPercent
    ? tipFromPercent(subtotalCents, tipPercent ?? 0)
    : read.amount('tipAmount', values.tipAmount);
  const serviceCents = read.amount('service', values.service);
  const discountCents = read.discount('discount', values.discount);
  const payable =
    subtotalCents - sum(adjustments.map(({ kind, cents }) => (kind === 'discount' ? cents : 0)));
  if (discountCents > payable) read.report('discount', refused({ cause: 'discountOverSubtotal' }));
  const printed = read.amount('receiptTotal', values.receiptTotal);
  const hasTotal = values.receiptTotal.trim() && !read.problems.has('receiptTotal');

  const contents = {
    items,
    adjustments,
    taxCents,
    tipCents,
    tipPercent,
    tipMode: values.tipMode,
    serviceCents,
    discountCents: Math.min(discountCents, payable),
    receiptTotalCents: hasTotal ? printed : null,
  };
  return {
    notation,
    title: read.text('title', values.title, LIMITS.title),
    contents,
    subtotalCents,
    totalCents: totalOf(contents),
    problems: read.problems,
  };
}

export interface Mismatch {
  kind: 'over' | 'under' | 'plusTip';
  cents: number;
}

/** How the total differs from the receipt's, when that is by more than one minor unit. */
export function mismatchOf({ contents, totalCents }: Reading): Mismatch | null {
  if (contents.receiptTotalCents === null) return null;
  const gap = totalCents - contents.receiptTotalCents;
  if (Math.abs(gap) <= 1) return null;
  if (Math.abs(gap - contents.tipCents) <= 1) return { kind: 'plusTip', cents: gap };
  return { kind: gap > 0 ? 'over' : 'under', cents: Math.abs(gap) };
}
