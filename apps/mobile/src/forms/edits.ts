// Changes to the editor's values that are more than typing in one field.
import { LIMITS, minorUnits } from '@receipt-splitting/core';
import {
  AMOUNT_FIELDS,
  isBlankRow,
  type AdjustmentValues,
  type ContentsValues,
  type RowValues,
} from './contents';
import { amountOff, chargeText, priceText, readAmount, readQuantity } from './notation';
import type { Reading } from './readContents';

export type Edit = (values: ContentsValues, reading: Reading) => ContentsValues;

const patched = <Entry extends { id: string }>(
  list: Entry[],
  id: string,
  patch: Partial<Entry>,
): Entry[] => list.map((entry) => (entry.id === id ? { ...entry, ...patch } : entry));

const without = <Entry extends { id: string }>(list: Entry[], id: string): Entry[] =>
  list.filter((entry) => entry.id !== id);

/** `cents × times ÷ over`, rounded half up. */
const scaled = (cents: number, times: number, over: number): number =>
  Math.floor((2 * cents * times + over) / (2 * over));

export const setFields =
  (fields: Partial<ContentsValues>): Edit =>
  (values) => ({ ...values, ...fields });

export const patchRow =
  (id: string, patch: Partial<RowValues>): Edit =>
  (values) => ({ ...values, items: patched(values.items, id, patch) });

export const removeRow =
  (id: string): Edit =>
  (values) => ({ ...values, items: without(values.items, id) });

export const insertRow =
  (row: RowValues, index: number): Edit =>
  (values) => {
    const others = without(values.items, row.id);
    const items = [...others.slice(0, index), row, ...others.slice(index)];
    const crowded = items.length > LIMITS.items;
    return { ...values, items: crowded ? items.filter((one) => !isBlankRow(one)) : items };
  };

/** Another one at the same unit price. */
export const oneMore =
  (id: string): Edit =>
  (values, reading) => {
    const { notation } = reading;
    const row = values.items.find((one) => one.id === id);
    const quantity = row && readQuantity(row.quantity, notation.locale);
    if (!quantity || quantity >= LIMITS.quantity) return values;
    const line = readAmount(row.price, notation);
    if (!line.ok && row.price.trim()) return values;
    const price = line.ok
      ? priceText(scaled(line.cents, quantity + 1, quantity), notation)
      : row.price;
    return patchRow(id, { quantity: String(quantity + 1), price })(values, reading);
  };

export const tipAsAmount: Edit = (values, { contents, notation }) =>
  values.tipKind === 'amount'
    ? values
    : { ...values, tipKind: 'amount', tipAmount: chargeText(contents.tipCents, notation) };

/**
 * Amounts keep their face value: 12.00 dollars become 12 yen. One that the new currency cannot
 * write stays as typed, for the host to correct. The receipt's total is only a check, so it rounds.
 */
export const switchCurrency =
  (currency: string): Edit =>
  (values, { notation }) => {
    const [from, to] = [10 ** minorUnits(notation.currency), 10 ** minorUnits(currency)];
    const convert = (text: string, rounding = false): string => {
      const amount = readAmount(text, notation);
      if (!amount.ok || (!rounding && (amount.cents * to) % from !== 0)) return text;
      return priceText(scaled(amount.cents, to, from), { ...notation, currency });
    };
    const next = {
      ...values,
      currency,
      items: values.items.map((row) => ({ ...row, price: convert(row.price) })),
      adjustments: values.adjustments.map((one) => ({ ...one, amount: convert(one.amount) })),
    };
    for (const field of AMOUNT_FIELDS) next[field] = convert(next[field], field === 'receiptTotal');
    return next;
  };

export const addAdjustment =
  (adjustment: AdjustmentValues): Edit =>
  (values) => ({ ...values, adjustments: [...values.adjustments, adjustment] });

export const patchAdjustment =
  (id: string, patch: Partial<AdjustmentValues>): Edit =>
  (values) => ({ ...values, adjustments: patched(values.adjustments, id, patch) });

export const removeAdjustment =
  (id: string): Edit =>
  (values) => ({ ...values, adjustments: without(values.adjustments, id) });

/** A row with a negative price becomes a discount, with its id, on the row above it. */
export const rowToDiscount =
  (id: string): Edit =>
  (values, reading) => {
    const index = values.items.findIndex((row) => row.id === id);
    const row = values.items[index];
    const cents = row ? amountOff(row.price, reading.notation) : null;
    if (!row || cents === null) return values;
    const above = values.items.slice(0, index).filter((one) => !isBlankRow(one));
    return addAdjustment({
      id,
      kind: 'discount',
      amount: priceText(cents, reading.notation),
      itemIds: above.slice(-1).map((one) => one.id),
      label: row.name,
    })(removeRow(id)(values, reading), reading);
  };

/** Moves an adjustment's amount into the bill's own field of that kind. */
export const applyToWholeBill =
  (id: string): Edit =>
  (values, reading) => {
    const { notation } = reading;
    const adjustment = values.adjustments.find((one) => one.id === id);
    if (!adjustment) return values;
    const typed = [values[adjustment.kind], adjustment.amount].filter((text) => text.trim());
    const unsigned = typed.map((text) => {
      const off = adjustment.kind === 'discount' ? amountOff(text, notation) : null;
      return off === null ? text : priceText(off, notation);
    });
    const both = readAmount(unsigned.join('+'), notation);
    const text = both.ok ? priceText(both.cents, notation) : unsigned.join('+');
    return { ...removeAdjustment(id)(values, reading), [adjustment.kind]: text };
  };

/** A row under a new id is a new dish, which nobody has claimed. */
export const renewRows =
  (newIds: ReadonlyMap<string, string>): Edit =>
  (values) => {
    const idOf = (id: string): string => newIds.get(id) ?? id;
    return {
      ...values,
      items: values.items.map((row) => ({ ...row, id: idOf(row.id) })),
      adjustments: values.adjustments.map((one) => ({ ...one, itemIds: one.itemIds.map(idOf) })),
    };
  };
