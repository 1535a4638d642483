import { LIMITS, type Bill } from '@receipt-splitting/core';
import {
  ALL_ROWS,
  AMOUNT_FIELDS,
  cellKey,
  isBlankRow,
  valuesOf,
  type ContentsValues,
} from './contents';
import { readContents, type Reading, type TypedContents } from './readContents';

/** Equal for contents that say the same, whether typed or stored. */
export function fingerprint(contents: TypedContents): string {
  return JSON.stringify([
    contents.items.map(({ id, name, quantity, priceCents }) => [id, name, quantity, priceCents]),
    contents.adjustments.map(({ id, kind, cents, itemIds, label = '' }) => [
      [id, kind, cents, label],
      [...itemIds].sort(),
    ]),
    [contents.taxCents, contents.serviceCents, contents.discountCents, contents.receiptTotalCents],
    [contents.tipCents, contents.tipPercent, contents.tipMode],
  ]);
}

const isSound = ({ problems }: Reading): boolean =>
  [...problems.keys()].every((key) => key === ALL_ROWS);

/** Whether the bill holds all that is typed. */
export function holdsAll(bill: Bill, reading: Reading): boolean {
  const { title, notation, contents } = reading;
  return (
    isSound(reading) &&
    title === bill.title &&
    notation.currency === bill.currency &&
    fingerprint(contents) === fingerprint(bill)
  );
}

/** The typing as far as the server can take it. A half-typed field keeps what the bill has. */
export function storable(values: ContentsValues, reading: Reading, bill: Bill): Reading {
  const { problems, notation } = reading;
  if (problems.size === 0) return reading;
  const stored = valuesOf(bill, notation.locale);
  const rows = values.items.flatMap((row) => {
    if (isBlankRow(row)) return [];
    const cells = (['name', 'quantity', 'price'] as const).map((cell) => cellKey(row.id, cell));
    if (!cells.some((key) => problems.has(key))) return row;
    return stored.items.find(({ id }) => id === row.id) ?? [];
  });
  const sound = { ...values, items: rows.slice(0, LIMITS.items) };
  for (const field of [...AMOUNT_FIELDS, 'tipPercent', 'title'] as const) {
    if (problems.has(field)) sound[field] = stored[field];
  }
  const kept = readContents(sound, notation.locale);
  // What the bill has may not be writable in a new currency, and must not become 0.
  const unwritable = notation.currency !== bill.currency && !isSound(kept);
  return unwritable ? readContents(stored, notation.locale) : kept;
}
