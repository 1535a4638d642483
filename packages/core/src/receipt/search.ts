// Finds the roles for the rows that explain the most printed amounts, by a beam search.
import { sum } from '../money/allocate';
import { COST } from './costs';
import type { Customs } from './customs';
import type { Entry } from './entries';
import { waysOn } from './roles';
import { settingOf, type Setting } from './setting';
import { EMPTY, keyOf, stepsOf, type Step, type Tally, type Witness } from './tally';

export interface Reading {
  steps: Step[];
  totalCents: number | null;
  /** The total is only a sum that nothing confirms as the last one. */
  totalInDoubt: boolean;
  addsUp: boolean;
  cost: number;
}

/** The beam narrows on long receipts, so that the work stays within this many tallies. */
const TALLIES = 4000;
const WIDEST_BEAM = 150;
const READINGS_KEPT = 3;

const WITNESS_COST: Record<Witness, number> = {
  total: 0,
  payment: COST.slight,
  subtotal: COST.unusual,
  amount: COST.odd,
};

type Verdict = Omit<Reading, 'steps'>;

/** What the end of the receipt makes of a tally: its total, and the cost of how that was found. */
function verdictOn(tally: Tally, { customs, namesTotal, lostTax }: Setting): Verdict {
  const { announced, running, items, missing, tax } = tally;
  const cost = tally.cost + (items === missing ? COST.odd : 0);
  const unproven = { totalInDoubt: false, addsUp: false };
  if (announced && announced !== running) {
    return { ...unproven, totalCents: announced, cost: cost + COST.mismatch };
  }
  const witness = announced ? 'total' : tally.witness;
  const beforeTax = (witness === 'subtotal' || witness === 'amount') && tax === 0;
  if (!witness || (beforeTax && customs.taxOnTop)) {
    // Where the receipt names a total, doing without it explains no more than a mismatch does.
    return {
      ...unproven,
      totalCents: null,
      cost: cost + (namesTotal ? COST.mismatch : COST.unexplained),
    };
  }
  // Charges that lead to an amount vouch for it, whatever it is called.
  const isLedTo = witness === 'amount' && running !== items;
  return {
    totalCents: running,
    totalInDoubt: beforeTax || (lostTax && tax === 0),
    addsUp: missing === 0,
    cost: cost + (isLedTo ? COST.slight : WITNESS_COST[witness]),
  };
}

/** Rows left out between the last charge and a payment of the whole sum were rightly left out. */
function vouchedByPayment(steps: Step[]): Step[] {
  let paid = false;
  let counted = false;
  return steps.reduceRight<Step[]>((later, step) => {
    paid ||= step.role === 'paid';
    counted ||= step.role !== 'paid' && step.role !== 'none';
    return [paid && !counted && !step.amongItems ? { ...step, guess: false } : step, ...later];
  }, []);
}

/** Ranks tallies by their cost and the mismatch that the rows still ahead cannot save them from. */
function outlook(ahead: Entry[], { namesTotal }: Setting): (tally: Tally) => number {
  const amounts = (entries: Entry[]): number[] => entries.map(({ cents }) => cents);
  const totalAhead = ahead.some(({ kind, cents }) => kind === 'total' && cents > 0);
  const off = ahead.filter(
    ({ kind, negative }) => negative || kind === 'discount' || kind === 'rounding',
  );
  const most =
    Math.max(...amounts(ahead.filter(({ kind }) => kind !== 'item'))) + sum(amounts(off));
  return ({ cost, stage, items, discount, witness, announced }) => {
    const isLost = totalAhead
      ? stage === 'items' && items - discount > most
      : namesTotal && !witness && !announced;
    return cost + (isLost ? COST.mismatch : 0);
  };
}

/** The most believable readings that cost no more than the limit, best first. */
export function bestReadings(entries: Entry[], customs: Customs, limit: number): Reading[] {
  const setting = settingOf(entries, customs);
  const width = Math.min(WIDEST_BEAM, Math.ceil(TALLIES / entries.length));

  let beam = [EMPTY];
  for (const [at, entry] of entries.entries()) {
    const rank = outlook(entries.slice(at + 1), setting);
    const cheapest = new Map<string, Tally>();
    for (const next of beam.flatMap((tally) => waysOn(tally, entry, setting))) {
      if (next.cost > limit) continue;
      const key = keyOf(next);
      if (next.cost < (cheapest.get(key)?.cost ?? Infinity)) cheapest.set(key, next);
    }
    beam = [...cheapest.values()].sort((a, b) => rank(a) - rank(b)).slice(0, width);
  }
  return beam
    .filter((tally) => !tally.unread)
    .map((tally) => ({ tally, ...verdictOn(tally, setting) }))
    .filter(({ cost }) => cost <= limit)
    .sort((a, b) => a.cost - b.cost)
    .slice(0, READINGS_KEPT)
    .map(({ tally, ...reading }) => ({ ...reading, steps: vouchedByPayment(stepsOf(tally)) }));
}
