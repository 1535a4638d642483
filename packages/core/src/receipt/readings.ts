// Stage 3: let the receipt's arithmetic choose which rows count. Amounts are never altered.
import { sum } from '../money/allocate';
import type { Entry } from './entries';
import { TAX_ON_TOP, type Kind } from './vocabulary';

export interface Reading {
  items: Entry[];
  charges: Entry[];
  total: Entry | undefined;
  /** Higher is more believable. */
  score: number;
}

const CHARGES: Kind[] = ['tax', 'tip', 'service', 'discount'];
const SUMMARY: Kind[] = ['subtotal', 'total', 'tax', 'includedTax'];
const MAX_TAX_RATE = 0.3;
const MAX_CHARGES = 8;
const MAX_TOTALS = 12;

const centsOf = (entries: Entry[]): number => sum(entries.map((entry) => entry.cents));
const signed = (charge: Entry): number =>
  charge.kind === 'discount' ? -charge.cents : charge.cents;
const ofKind = (entries: Entry[], ...kinds: Kind[]): Entry[] =>
  entries.filter((entry) => kinds.includes(entry.kind));

/** A price with no name beside it suggests that the rows were paired one off. */
const nameless = (items: Entry[]): number => (items.some((item) => item.label === '') ? 1 : 0);

function summaryStart(entries: Entry[]): number {
  const firstItem = entries.findIndex((entry) => entry.kind === 'item');
  const start = entries.findIndex((entry, at) => at > firstItem && SUMMARY.includes(entry.kind));
  return start < 0 ? entries.length : start;
}

/** Ways to tell items from charges among the rows above a total, each with a cost for its doubt. */
function* layouts(body: Entry[]): Generator<{ items: Entry[]; charges: Entry[]; cost: number }> {
  const start = summaryStart(body);
  const items = ofKind(body.slice(0, start), 'item');
  const strays = ofKind(body.slice(start), 'item');
  const charges = ofKind(body, ...CHARGES);
  const as = (kind: Kind, entries: Entry[]): Entry[] =>
    entries.map((entry) => ({ ...entry, kind }));

  yield { items, charges, cost: Math.min(strays.length / 2, 1) };
  if (strays.length > 0) {
    // Seats with their own subtotals, or taxes and offers under a local name.
    yield { items: [...items, ...strays], charges, cost: 1 };
    yield { items, charges: [...charges, ...as('tax', strays)], cost: 0.5 };
    yield { items, charges: [...charges, ...as('discount', strays)], cost: 1.5 };
  }
  // A subtotal under a name that we do not know: the rows after it are charges.
  const unnamed = items.findIndex(
    (entry, at) => at > 1 && entry.cents === centsOf(items.slice(0, at)),
  );
  if (unnamed > 0) {
    const rest = as('tax', [...items.slice(unnamed + 1), ...strays]);
    yield { items: items.slice(0, unnamed), charges: [...charges, ...rest], cost: 1 };
  }
  // A dish that reads like a charge or a payment, or a speck that reads like a minus.
  const above = body.slice(0, start);
  if (above.length > items.length)
    yield { items: as('item', above), charges: ofKind(body.slice(start), ...CHARGES), cost: 2 };
  for (const odd of items) {
    const others = items.filter((entry) => entry !== odd);
    // A price that another line already includes, or an unsigned discount.
    yield { items: others, charges, cost: 3 };
    yield { items: others, charges: [...charges, ...as('discount', [odd])], cost: 3.5 };
  }
}

/** The most charges that come to exactly this amount. */
function chargesMaking(cents: number, charges: Entry[]): Entry[] | undefined {
  let best: Entry[] | undefined;
  const search = (at: number, left: number, chosen: Entry[]): void => {
    const charge = charges[at];
    if (!charge) {
      if (left === 0 && chosen.length > (best?.length ?? -1)) best = chosen;
      return;
    }
    search(at + 1, left - signed(charge), [...chosen, charge]);
    search(at + 1, left, chosen);
  };
  search(0, cents, []);
  return best;
}

function agreesWithSubtotal(entries: Entry[], items: Entry[], charges: Entry[]): boolean {
  const itemsCents = centsOf(items);
  const running = [
    itemsCents,
    ...CHARGES.filter((kind) => kind !== 'tax').map(
      (kind) => itemsCents + sum(ofKind(charges, kind).map(signed)),
    ),
  ];
  const printed = ofKind(entries, 'subtotal');
  return (
    printed.some((entry) => running.includes(entry.cents)) || running.includes(centsOf(printed))
  );
}

/** The rows as labelled, for a receipt that no choice of rows makes add up. */
function plainReading(entries: Entry[], currency: string): Reading {
  const start = summaryStart(entries);
  const totals = ofKind(entries, 'total');
  const total = totals.find((entry) => totals.every((other) => other.cents <= entry.cents));
  const body = total ? entries.slice(0, entries.indexOf(total)) : entries;
  const items = ofKind(entries.slice(0, start), 'item');
  const taxInside =
    !TAX_ON_TOP.includes(currency) && total !== undefined && centsOf(items) >= total.cents;
  const charges = ofKind(body, ...CHARGES).filter(
    (charge) => !(taxInside && charge.kind === 'tax'),
  );
  const score =
    Number(agreesWithSubtotal(entries, items, charges)) + Number(total !== undefined) - 10;
  return { items, charges, total, score };
}

export function bestReading(entries: Entry[], currency: string): Reading {
  let best = plainReading(entries, currency);
  const largest = best.total?.cents ?? 0;
  const start = summaryStart(entries);
  const hasSubtotal = entries.some((entry) => entry.kind === 'subtotal');
  const candidates = entries
    .filter(
      (entry, at) =>
        ['total', 'payment'].includes(entry.kind) || at >= Math.min(start, entries.length - 1),
    )
    .filter((entry) => !CHARGES.includes(entry.kind) && entry.kind !== 'note')
    .slice(0, MAX_TOTALS);

  for (const total of candidates) {
    const at = entries.indexOf(total);
    // A subtotal, or a total that a larger one follows, proves the items but not the charges.
    if (total.cents < largest || (total.kind === 'subtotal' && total.cents !== largest)) continue;
    if (entries[at + 1]?.kind === 'tax' && TAX_ON_TOP.includes(currency) && total.kind !== 'total')
      continue;
    for (const { items, charges: printed, cost } of layouts(entries.slice(0, at))) {
      const charges = chargesMaking(total.cents - centsOf(items), printed.slice(0, MAX_CHARGES));
      if (!charges || items.length === 0) continue;
      if (centsOf(ofKind(charges, 'tax')) > MAX_TAX_RATE * centsOf(items)) continue;
      const unused = printed.filter((charge) => !charges.includes(charge));
      const doubt = unused.filter(
        (charge) => charge.kind !== 'tax' || TAX_ON_TOP.includes(currency),
      ).length;
      const support = hasSubtotal ? (agreesWithSubtotal(entries, items, charges) ? 2 : -2) : 0;
      const score =
        support + (total.kind === 'total' ? 1 : 0) - cost - Math.min(doubt, 2) - nameless(items);
      if (score > best.score) best = { items, charges, total, score };
    }
  }
  return best;
}
