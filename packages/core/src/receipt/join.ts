// Joins a further photo to the rows at hand: more of the same receipt, or another one.
import { receiptGap } from './gap';
import { readAlike } from './letters';
import type { JoinedReceipt, ReceiptAmounts, ReceiptDraft, ReceiptItem } from './types';

/** For each row that both photos show: its index in the further one, and its index at hand. */
type Overlap = Map<number, number>;

/** Rows that may be lost or garbled in a run, as at a photo's edge. */
const SLACK = 1;

type Likeness = (a: ReceiptItem, b: ReceiptItem) => boolean;

const samePrice: Likeness = (a, b) => a.priceCents === b.priceCents;
const sameRow: Likeness = (a, b) => samePrice(a, b) && readAlike(a.name, b.name);

const hasCharges = ({ taxCents, tipCents, serviceCents }: ReceiptAmounts): boolean =>
  taxCents + tipCents + serviceCents > 0;

/** Every run of rows that ends the upper photo and starts the lower, as [upper, lower] indexes. */
function runs(upper: ReceiptItem[], lower: ReceiptItem[], alike: Likeness): [number, number][][] {
  const same = upper.map((a) => lower.map((b) => alike(a, b)));
  const nextPair = (up: number, low: number): [number, number] | undefined => {
    for (let a = up; a <= up + SLACK; a++) {
      for (let b = low; b <= low + SLACK; b++) if (same[a]?.[b]) return [a, b];
    }
    // A row that the host has renamed since.
    const price = upper[up]?.priceCents;
    return low > 0 && price !== undefined && price === lower[low]?.priceCents
      ? [up, low]
      : undefined;
  };
  return upper.flatMap((_, start) => {
    const run: [number, number][] = [];
    for (let pair = nextPair(start, 0); pair; pair = nextPair(pair[0] + 1, pair[1] + 1)) {
      run.push(pair);
    }
    const last = run[run.length - 1];
    const reachesEnd =
      last && (last[0] >= upper.length - 1 - SLACK || last[1] === lower.length - 1);
    return reachesEnd ? [run] : [];
  });
}

/** The longest first, and last none at all. The bottom of a receipt may have been taken first. */
function overlaps(atHand: ReceiptAmounts, further: ReceiptAmounts, alike: Likeness): Overlap[] {
  const below = runs(atHand.items, further.items, alike).map(
    (run): Overlap => new Map(run.map(([held, added]) => [added, held])),
  );
  const above =
    atHand.totalCents === null
      ? []
      : runs(further.items, atHand.items, alike).map((run) => new Map(run));
  return [...below, ...above, new Map()].sort((a, b) => b.size - a.size);
}

function combine(
  atHand: ReceiptAmounts,
  further: ReceiptDraft,
  overlap: Overlap,
  sameReceipt: boolean,
): JoinedReceipt {
  const items = [...atHand.items];
  const placeOf = further.items.map((item, at) => overlap.get(at) ?? items.push(item) - 1);
  const adjustments = further.adjustments
    .map((added) => ({ ...added, itemIndexes: added.itemIndexes.map((at) => placeOf[at]!) }))
    .filter(
      (added) =>
        !atHand.adjustments.some(
          (held) => held.cents === added.cents && `${held.itemIndexes}` === `${added.itemIndexes}`,
        ),
    );
  const both = (held: number, added: number): number =>
    sameReceipt && held === added ? held : held + added;
  const totals = [further.totalCents, atHand.totalCents].filter((total) => total !== null);
  const sumOfTotals = totals.length === 2 ? totals[0]! + totals[1]! : null;
  return {
    items,
    adjustments: [...atHand.adjustments, ...adjustments],
    taxCents: both(atHand.taxCents, further.taxCents),
    tipCents: both(atHand.tipCents, further.tipCents),
    serviceCents: both(atHand.serviceCents, further.serviceCents),
    discountCents: both(atHand.discountCents, further.discountCents),
    totalCents: sameReceipt ? (totals[0] ?? null) : sumOfTotals,
    merchant: atHand.items.length === 0 ? further.merchant : null,
    guessed: further.guessed,
    repeated: overlap.size,
  };
}

/**
 * The rows and adjustments at hand come first, as they were, and the new ones follow. Rows that
 * both photos show count once; where several rows read alike, the total decides how many those are.
 */
export function joinReceipts(atHand: ReceiptAmounts, further: ReceiptDraft): JoinedReceipt {
  const asOne = (alike: Likeness): JoinedReceipt[] =>
    overlaps(atHand, further, alike).map((overlap) => combine(atHand, further, overlap, true));
  const asAnother = combine(atHand, further, new Map(), false);
  const [heldIsWhole, furtherIsWhole] = [
    receiptGap(atHand) === 0,
    receiptGap(further) === 0 && !further.guessed,
  ];
  const twoTotals = asAnother.totalCents !== null && atHand.totalCents !== further.totalCents;
  // The first photo may have ended at a subtotal, which then passed for its total.
  const mayBeCut = !hasCharges(atHand) && hasCharges(further);
  if (twoTotals && heldIsWhole && furtherIsWhole && !mayBeCut) return asAnother;

  const byName = asOne(sameRow);
  // Names can be read a row off. Prices alone will do where that is no coincidence.
  const byPrice = asOne(samePrice).filter(({ repeated }) => repeated > 1 || !furtherIsWhole);
  const proven = [...byName, ...byPrice].find((joined) => receiptGap(joined) === 0);
  if (proven) return proven;
  const longest = byName[0]!;
  const holdsTheOther = longest.repeated === Math.min(atHand.items.length, further.items.length);
  return twoTotals || ((heldIsWhole || furtherIsWhole) && !holdsTheOther) ? asAnother : longest;
}
