import { readEntries } from './context';
import { CLOSE_CALL, COST } from './costs';
import { customsOf, type Customs } from './customs';
import { stepsAs, toAmounts } from './draft';
import type { Entry } from './entries';
import { tidy, type Notation } from './figures';
import { merchantOf } from './merchant';
import { likelyRows } from './rows';
import { bestReadings, type Reading } from './search';
import type { Step } from './tally';
import type { ReceiptDraft, RecognizedLine } from './types';

interface Candidate extends Reading {
  rows: string[];
}

/** How much less a reading is believed for each step down the list of likely tilts. */
const TILT_DOUBT = 0.6;
/** How many times over that counts where the reading does not plainly add up. */
const UNPROVEN = 3;

/** Amounts with decimals, or in whole units: the one that this receipt shows more of comes first. */
function notationsOf(rows: string[], { places, wholePrices }: Customs): Notation[] {
  if (wholePrices) return [{ places, whole: true }];
  const count = (pattern: RegExp): number => rows.filter((row) => pattern.test(row)).length;
  const decimals = count(new RegExp(`\\d[.,]\\d{${places}}\\D{0,4}$`));
  const whole = 2 * decimals < Math.max(1, count(/\d[.,]\d{3}\D{0,4}$/));
  return [whole, !whole].map((is) => ({ places, whole: is }));
}

/** A price with nothing beside it suggests that the rows were paired one off. */
function pairingDoubt({ steps, totalCents }: Reading): number {
  const isOrphan = ({ entry, role }: Step): boolean => {
    const exceedsTotal =
      entry.kind === 'item' && entry.spare === null && entry.cents > (totalCents ?? 0);
    return entry.label === '' && (role === 'item' || exceedsTotal);
  };
  return steps.some(isOrphan) ? COST.unusual : 0;
}

/** A small whole number among prices with decimals is more likely a table's or a guest count. */
function notationDoubt(reading: Reading): number {
  const items = stepsAs('item', reading);
  const bare = items.filter(({ entry }) => entry.bare).length;
  return bare > 0 && 2 * bare < items.length ? COST.guess : 0;
}

/** The reading's own cost, with that of its layout and what can only be judged of the whole. */
function costOf(reading: Reading, layoutDoubt: number, isUsualNotation: boolean): number {
  const guesses = reading.steps.filter((step) => step.guess).length;
  // Without the arithmetic's plain support, there is little reason to leave the likeliest layout.
  const isProven = reading.addsUp && guesses === 0;
  return (
    reading.cost +
    layoutDoubt * (isProven ? 1 : UNPROVEN) +
    Math.max(0, guesses - 1) * COST.odd +
    pairingDoubt(reading) +
    (isUsualNotation ? 0 : notationDoubt(reading))
  );
}

/** Readings under every likely tilt and notation, best first. */
function candidates(lines: readonly RecognizedLine[], customs: Customs): Candidate[] {
  const layouts = likelyRows(lines).flatMap((printed, rank) => {
    const rows = printed.map(tidy);
    return notationsOf(rows, customs).map((notation, other) => {
      let entries: Entry[] | undefined;
      return {
        rows,
        isUsual: other === 0,
        doubt: Math.sqrt(rank) * TILT_DOUBT + other * COST.odd,
        entries: () => (entries ??= readEntries(rows, notation, customs)),
      };
    });
  });

  const found: Candidate[] = [];
  // Most receipts read at little cost, which a first, narrow pass finds quickly.
  for (let limit of [COST.unexplained, Infinity]) {
    for (const { rows, isUsual, doubt, entries } of layouts) {
      if (doubt > limit) continue;
      for (const reading of bestReadings(entries(), customs, limit - doubt)) {
        const cost = costOf(reading, doubt, isUsual);
        if (cost <= limit) found.push({ ...reading, rows, cost });
        limit = Math.min(limit, cost + CLOSE_CALL);
      }
    }
    if (found.length > 0) break;
  }
  return found.sort((a, b) => a.cost - b.cost);
}

const itemPrices = (reading: Reading): number[] =>
  stepsAs('item', reading)
    .map(({ cents }) => cents)
    .sort((a, b) => a - b);

/** Turns recognised lines into a draft bill. With nothing to read, the draft has no items. */
export function parseReceipt(lines: readonly RecognizedLine[], currency: string): ReceiptDraft {
  const nothing = {
    steps: [],
    rows: [],
    totalCents: null,
    totalInDoubt: false,
    addsUp: false,
    cost: 0,
  };
  const [best = nothing, ...others]: Candidate[] = candidates(lines, customsOf(currency));
  const amounts = toAmounts(best);
  const isCloseCall = others.some(
    (other) =>
      other.cost <= best.cost + CLOSE_CALL &&
      `${other.totalCents} ${itemPrices(other)}` !== `${best.totalCents} ${itemPrices(best)}`,
  );
  return {
    ...amounts,
    merchant: merchantOf(best.rows, stepsAs('item', best)[0]?.entry.row ?? 0),
    guessed:
      isCloseCall ||
      (best.cost >= COST.mismatch && best.addsUp) ||
      best.totalInDoubt ||
      best.steps.some((step) => step.guess) ||
      amounts.items.some((item) => item.doubtful),
  };
}
