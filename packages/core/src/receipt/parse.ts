import { LIMITS } from '../limits';
import { sum } from '../money/allocate';
import { amountReader, readEntries } from './entries';
import { toItem } from './items';
import { bestReading } from './readings';
import { buildRows, likelyTilts, neighbours, toBoxes } from './rows';
import type { ReceiptDraft, RecognizedLine } from './types';
import type { Kind } from './vocabulary';

/** How much less a reading is believed for each step down the list of likely tilts. */
const TILT_DOUBT = 0.6;

/** Turns recognised lines into a draft bill. With nothing to read, the draft has no items. */
export function parseReceipt(lines: readonly RecognizedLine[], currency: string): ReceiptDraft {
  const boxes = toBoxes(lines);
  const pairs = neighbours(boxes);
  const reader = amountReader(boxes, currency);
  const reading = likelyTilts(boxes, pairs)
    .map((slope, rank) => {
      const candidate = bestReading(readEntries(buildRows(boxes, pairs, slope), reader), currency);
      return { ...candidate, score: candidate.score - Math.sqrt(rank) * TILT_DOUBT };
    })
    .reduce((best, next) => (next.score > best.score ? next : best));

  const items = reading.items.slice(0, LIMITS.items).map(toItem);
  const charge = (kind: Kind, most: number = LIMITS.amountCents): number => {
    const cents = sum(
      reading.charges.filter((entry) => entry.kind === kind).map((entry) => entry.cents),
    );
    return items.length > 0 && cents <= most ? cents : 0;
  };
  return {
    items,
    adjustments: [],
    merchant: null,
    guessed: false,
    taxCents: charge('tax'),
    tipCents: charge('tip'),
    serviceCents: charge('service'),
    discountCents: charge(
      'discount',
      Math.min(LIMITS.amountCents, sum(items.map((item) => item.priceCents))),
    ),
    totalCents: reading.total?.cents ?? null,
  };
}
