import {
  claimsByItem,
  formatAmount,
  isolateName,
  LIMITS,
  splitItem,
  sum,
} from '@receipt-splitting/core';
import type { BillView, Claim, Item } from '@receipt-splitting/core';
import { peopleOf, type Person } from './people';

/** As many names as fit a phone’s row uncut. The rest become "+9". */
const MAX_CHIPS = 2;

export interface Chip extends Person {
  /** "Sam", or "Sam ×2" on a counted line. "Sam ×2+" also pays for what the lock split. */
  label: string;
}

/** The stepper that a claimed row offers. Pass its new value to `countCommand`. */
export interface CountChoice {
  kind: 'units' | 'portions';
  /** "How many did you have?" or "Portions". */
  label: string;
  value: number;
  min: number;
  max: number;
  /** False while the claim is plain, when `value` is only the nearest whole count. */
  stated: boolean;
}

/** One line of the bill, as seen by or for one person: the subject. */
export interface ItemRow {
  id: string;
  name: string;
  /** "4 × Margarita", or just the name. */
  title: string;
  quantity: number;
  price: string;
  shared: boolean;
  subjectId: string | null;
  /** The subject has a claim. */
  mine: boolean;
  /** What the line costs the subject, when that is only part of it. */
  myAmount: string | null;
  /** Someone else has it and it is not shared: a tap is refused, then `shareCommand` splits it. */
  taken: boolean;
  /** All or some of it is nobody's. */
  unclaimed: boolean;
  /** People have counted more units than there are, which makes each one cheaper. */
  overcounted: boolean;
  /** In claim order. */
  claimerIds: string[];
  /** The subject's chip comes first, so it is never among the collapsed ones. */
  chips: Chip[];
  /** "+9". */
  more: string | null;
  /** With the collapsed ones. Made on demand, since a bill can hold 10,000. */
  allChips(): Chip[];
  /** "Unclaimed", "3 of 4 taken" or "Split 3 ways". */
  status: string | null;
  /** Price, claimers and status in one sentence, for a screen reader. */
  description: string;
  count: CountChoice | null;
  /** The bill is open and there is a subject. */
  editable: boolean;
}

/** `subjectId` is the viewer, unless the host is claiming for someone else. */
export type ItemRowsOf = (bill: BillView, locale: string, subjectId?: string | null) => ItemRow[];

interface Context {
  people: Map<string, Person>;
  subjectId: string | null;
  open: boolean;
  money(cents: number): string;
}

function countChoice(item: Item, own: Claim, paidFor: number): CountChoice | null {
  const units = item.quantity > 1;
  if (!units && !item.shared) return null;
  const value = Math.max(1, Math.round(paidFor));
  return {
    kind: units ? 'units' : 'portions',
    label: units ? 'How many did you have?' : 'Portions',
    value,
    min: 1,
    max: Math.max(value, units ? item.quantity : LIMITS.portions),
    stated: own.portions !== null,
  };
}

function chipLabel(name: string, { portions }: Claim, units: number | null): string {
  const count = units ?? (portions === 1 ? null : portions);
  return Number.isInteger(count) ? `${name} ×${count}` : name;
}

function buildRow(item: Item, claims: Claim[], context: Context): ItemRow {
  const { people, subjectId, money } = context;
  const { cents, weights, whole } = splitItem(item, claims);
  const allCounted = sum(claims.map((claim) => claim.portions ?? 0)) >= item.quantity;
  const split = {
    cents,
    units: weights
      .slice(0, -1)
      .map((weight) => (allCounted ? weight : (weight * item.quantity) / whole)),
    unclaimedUnits: weights[claims.length]!,
  };
  const counted = item.quantity > 1 && claims.some((claim) => claim.portions);
  const unitsTaken = Math.round(sum(split.units));
  const place = claims.findIndex((claim) => claim.participantId === subjectId);
  const own = claims[place];
  const others = claims.filter(
    (claim) => claim !== own && !people.get(claim.participantId)!.withdrawn,
  );
  const visible = own ? [own, ...others] : others;
  const chipOf = (claim: Claim): Chip => {
    const person = people.get(claim.participantId)!;
    const units = counted ? split.units[claims.indexOf(claim)]! : null;
    return { ...person, label: chipLabel(person.name, claim, units) };
  };
  const chips = visible.slice(0, MAX_CHIPS).map(chipOf);
  const hidden = visible.length - chips.length;
  const price = money(item.priceCents);
  const ways = claims.length > 1 ? `Split ${claims.length} ways` : null;
  const claimed = counted ? `${unitsTaken} of ${item.quantity} taken` : ways;
  const status = visible.length ? claimed : 'Unclaimed';
  const claimers =
    chips.map((chip) => chip.label).join(', ') + (hidden ? ` and ${hidden} more` : '');
  const editable = context.open && !!subjectId;
  const myCents = split.cents[place] ?? item.priceCents;
  return {
    id: item.id,
    name: item.name,
    title: item.quantity > 1 ? `${item.quantity} × ${isolateName(item.name)}` : item.name,
    quantity: item.quantity,
    price,
    shared: item.shared,
    subjectId,
    mine: !!own,
    myAmount: myCents === item.priceCents ? null : money(myCents),
    taken: !own && !item.shared && others.length > 0,
    unclaimed: !visible.length || split.unclaimedUnits > 0,
    overcounted: counted && unitsTaken > item.quantity,
    claimerIds: claims.map((claim) => claim.participantId),
    chips,
    more: hidden ? `+${hidden}` : null,
    allChips: () => visible.map(chipOf),
    status,
    description: [price, claimers && `Claimed by ${claimers}`, status].filter(Boolean).join('. '),
    count: own && editable ? countChoice(item, own, split.units[place]!) : null,
    editable,
  };
}

const sameItem = (a: Item, b: Item): boolean =>
  a.name === b.name &&
  a.quantity === b.quantity &&
  a.priceCents === b.priceCents &&
  a.shared === b.shared;

const sameClaims = (a: Claim[], b: Claim[]): boolean =>
  a.length === b.length &&
  a.every(
    (claim, at) =>
      claim.participantId === b[at]!.participantId && claim.portions === b[at]!.portions,
  );

/**
 * Make one per list. A row keeps its identity until its own content changes, even across a
 * refetch, so a memoised row component redraws only the row that was tapped.
 */
export function createItemRows(): ItemRowsOf {
  let cache = new Map<string, { item: Item; claims: Claim[]; row: ItemRow }>();
  let people = new Map<string, Person>();
  let setting = '';
  let rows: ItemRow[] = [];

  return (bill, locale, subjectId = bill.viewerId) => {
    const before = people;
    people = peopleOf(bill);
    const open = bill.status === 'open';
    const nextSetting = [bill.currency, locale, open, subjectId, bill.viewerId].join();
    const relabelled = [...people.values()].some(({ id, name, colorIndex, withdrawn }) => {
      const was = before.get(id);
      return (
        was && (was.name !== name || was.colorIndex !== colorIndex || was.withdrawn !== withdrawn)
      );
    });
    const reusable = setting === nextSetting && !relabelled ? cache : null;
    setting = nextSetting;
    cache = new Map();

    const money = (cents: number): string => formatAmount(cents, bill.currency, locale);
    const groups = claimsByItem(bill.claims);
    const next = bill.items.map((item) => {
      const claims = groups.get(item.id) ?? [];
      const old = reusable?.get(item.id);
      const row =
        old && sameItem(old.item, item) && sameClaims(old.claims, claims)
          ? old.row
          : buildRow(item, claims, { people, subjectId, open, money });
      cache.set(item.id, { item, claims, row });
      return row;
    });
    if (next.length !== rows.length || next.some((row, at) => row !== rows[at])) rows = next;
    return rows;
  };
}
