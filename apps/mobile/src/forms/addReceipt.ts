import { joinReceipts, type ReceiptAmounts, type ReceiptDraft } from '@receipt-splitting/core';
import { isBlankRow, rowOf, type ContentsValues } from './contents';
import type { Edit } from './edits';
import { chargeText, priceText } from './notation';
import type { Reading } from './readContents';

export interface AddedReceipt {
  values: ContentsValues;
  /** Takes the scan back, and leaves what was typed since. */
  revert: Edit;
  added: number;
  repeated: number;
  merchant: string | null;
}

const CHARGES = [
  ['tax', 'taxCents'],
  ['tipAmount', 'tipCents'],
  ['service', 'serviceCents'],
  ['discount', 'discountCents'],
] as const;

function asReceipt({ contents }: Reading): ReceiptAmounts {
  const places = new Map(contents.items.map(({ id }, place) => [id, place]));
  return {
    ...contents,
    adjustments: contents.adjustments.map((adjustment) => ({
      ...adjustment,
      itemIndexes: adjustment.itemIds.map((id) => places.get(id)!),
    })),
    tipCents: contents.tipPercent === null ? contents.tipCents : 0,
    totalCents: contents.receiptTotalCents,
  };
}

/** Adds a scan to what is typed, leaving out the rows that an earlier photo showed. */
export function addReceipt(
  values: ContentsValues,
  reading: Reading,
  receipt: ReceiptDraft,
  createId: () => string,
): AddedReceipt {
  const { notation, contents } = reading;
  const atHand = asReceipt(reading);
  const joined = joinReceipts(atHand, receipt);
  const rows = joined.items.slice(atHand.items.length).map((item) => ({
    ...rowOf({ ...item, id: createId() }, notation),
    ...(item.doubtful && { doubtful: true }),
  }));
  const ids = [...contents.items, ...rows].map(({ id }) => id);
  const adjustments = joined.adjustments.slice(atHand.adjustments.length).map((adjustment) => ({
    id: createId(),
    kind: adjustment.kind,
    amount: priceText(adjustment.cents, notation),
    itemIds: adjustment.itemIndexes.map((place) => ids[place]!),
    label: adjustment.label ?? '',
  }));

  // Marked rows say for themselves that there is something to check.
  const guessed = joined.guessed && !rows.some((row) => row.doubtful);
  const fields: Partial<ContentsValues> = {
    scan: joined.totalCents === null ? 'noTotal' : guessed ? 'guessed' : 'read',
  };
  for (const [field, cents] of CHARGES) {
    if (joined[cents] !== atHand[cents]) fields[field] = chargeText(joined[cents], notation);
  }
  if (fields.tipAmount && contents.tipPercent === null) fields.tipKind = 'amount';
  if (joined.totalCents !== atHand.totalCents) {
    fields.receiptTotal = joined.totalCents === null ? '' : priceText(joined.totalCents, notation);
  }

  const fresh = new Set([...rows, ...adjustments].map(({ id }) => id));
  const before = Object.entries(values).filter(([field]) => field in fields);
  return {
    values: {
      ...values,
      ...fields,
      items: [...values.items.filter((row) => !isBlankRow(row)), ...rows],
      adjustments: [...values.adjustments, ...adjustments],
    },
    revert: (now) => ({
      ...now,
      ...Object.fromEntries(before),
      items: now.items.filter(({ id }) => !fresh.has(id)),
      adjustments: now.adjustments.filter(({ id }) => !fresh.has(id)),
    }),
    added: rows.length,
    repeated: joined.repeated,
    merchant: joined.merchant,
  };
}
