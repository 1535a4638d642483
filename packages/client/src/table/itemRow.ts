import {
  isolateName,
  itemLines,
  LIMITS,
  sum,
  unitsTaken,
  type Claim,
  type DinerCommand,
  type Extras,
  type Item,
} from '@receipt-splitting/core';
import type { Words } from '@receipt-splitting/words';
import type { Money } from './money';
import type { Person } from './people';

/** As many names as fit a phone's row. The rest become "+9". */
const MAX_CHIPS = 2;

/** A claimer. Its `suffix` ends with their count, as in " (2) ×3". */
export type Chip = Person;

/** A button. Without a command it is disabled. */
export interface Choice {
  label: string;
  command: DinerCommand | null;
  chosen?: boolean;
}

export interface Stepper {
  /** Names the group, for a screen reader or a sheet. */
  label: string;
  /** Null while the subject shares units rather than counts them. */
  value: number | null;
  less: Choice;
  more: Choice;
}

/** One line of the bill, as seen by or for one person: the subject. */
export interface ItemRow {
  id: string;
  name: string;
  /** "4 × Margarita", or just the name. */
  title: string;
  price: string;
  /** Its discounts and charges: "Comp −$30.00". */
  note: string | null;
  subjectId: string | null;
  /** The disc at the row's start. Someone who only looks has none. */
  mark: 'mine' | 'free' | 'taken' | 'nobody' | null;
  /** The subject has a claim. */
  mine: boolean;
  /** All or some of it is nobody's. */
  unclaimed: boolean;
  shared: boolean;
  /** In claim order. */
  claimerIds: string[];
  /** The subject's chip comes first, so it is never among the collapsed ones. */
  chips: Chip[];
  /** "+9". Pressing it shows `allChips`, and never claims. */
  more: string | null;
  /** Made on demand, since a bill can hold 10,000. */
  allChips(): Chip[];
  /** Stands where the chips would: "Unclaimed". */
  vacancy: string | null;
  /** The one thing worth saying beside the chips: "$12.00 yours", "3 of 4 taken". */
  remark: string | null;
  /** The remark is a warning: more units are counted than there were. */
  overcounted: boolean;
  /** All of the above in one sentence, for a screen reader. */
  description: string;
  /** What a tap on the row does. Null when the row takes none. */
  tap: DinerCommand | null;
  toggleShared: DinerCommand | null;
  /**
   * A line of several has this band for as long as it takes taps, so that no claim changes its
   * height. It holds the hint until the subject has a claim, and the controls after.
   */
  units: {
    hint: string;
    controls: { stepper: Stepper; all: Choice; shared: Choice } | null;
  } | null;
  /** For the item's sheet: the subject's portions of one shared dish. */
  portions: Stepper | null;
}

export interface RowContext {
  words: Words;
  money: Money;
  people: Map<string, Person>;
  subjectId: string | null;
  open: boolean;
  splitUnclaimed: boolean;
}

export interface RowSource {
  item: Item;
  claims: Claim[];
  extras: Extras | undefined;
  note: string | null;
}

type Count = (portions: number | null) => DinerCommand;

function stepperOf(label: string, value: number | null, count: Count, words: Words): Stepper {
  const step = (key: 'less' | 'more', to: number): Choice => ({
    label: words.say(`table.row.${key}`, { label }),
    command: to >= 1 && to <= LIMITS.portions ? count(to) : null,
  });
  return {
    label,
    value,
    less: step('less', (value ?? 0) - 1),
    more: step('more', (value ?? 0) + 1),
  };
}

function unitControls(
  { item, claims }: RowSource,
  own: Claim,
  count: Count,
  words: Words,
): NonNullable<ItemRow['units']>['controls'] {
  const others = claims.filter((claim) => claim !== own);
  const rest = item.quantity - sum(others.map(({ portions }) => portions ?? 0));
  const value = own.portions ?? (item.shared ? null : item.quantity);
  const label = words.say('table.row.count', { name: isolateName(item.name) });
  return {
    stepper: stepperOf(label, value, count, words),
    all: {
      label: words.say(others.length > 0 ? 'table.row.rest' : 'table.row.all'),
      command: rest > 0 ? count(rest) : null,
      chosen: value === item.quantity,
    },
    shared: {
      label: words.say('table.row.weShared'),
      command: count(null),
      chosen: value === null,
    },
  };
}

/** What the subject's claim costs them, unless that is simply the row's price. */
function ownCost(source: RowSource, own: Claim, context: RowContext): string | null {
  const { item, claims, extras } = source;
  const { words, money } = context;
  const { isViewer, treated } = context.people.get(own.participantId)!;
  if (treated) return words.say('table.row.treated');
  const { cents, discountCents } = itemLines(item, claims, extras)[claims.indexOf(own)]!;
  if (cents - discountCents === item.priceCents && item.quantity === 1) return null;
  const amount = money(cents - discountCents);
  return words.say(isViewer ? 'table.row.yours' : 'table.row.theirs', { amount });
}

export function buildRow(source: RowSource, context: RowContext): ItemRow {
  const { item, claims, note } = source;
  const { words, money, people, subjectId, open } = context;
  const { id: itemId, quantity, shared } = item;
  const several = quantity > 1;
  const own = claims.find((claim) => claim.participantId === subjectId);
  const others = claims.filter((one) => one !== own && !people.get(one.participantId)!.withdrawn);
  const visible = own ? [own, ...others] : others;
  const counted = several && claims.some((claim) => claim.portions !== null);
  const taken = unitsTaken(quantity, claims);
  const overcounted = counted && taken > quantity;

  const chipOf = ({ participantId, portions }: Claim): Chip => {
    const person = people.get(participantId)!;
    const count = portions && (several || portions > 1) ? ` ×${portions}` : '';
    return { ...person, name: person.name + count, suffix: person.suffix + count };
  };
  const chips = visible.slice(0, MAX_CHIPS).map(chipOf);
  const hidden = visible.length - chips.length;

  const restIsSplit = context.splitUnclaimed && taken < quantity;
  const nobody = claims.length > 0 ? 'unassigned' : restIsSplit ? 'splitByTable' : 'unclaimed';
  const vacancy = visible.length > 0 ? null : words.say(`table.row.${nobody}`);
  const tally = words.say(
    `table.row.${overcounted ? 'over' : restIsSplit ? 'restSplit' : 'taken'}`,
    {
      taken,
      quantity,
      count: quantity - taken,
    },
  );
  const cost = own ? ownCost(source, own, context) : null;
  const state = counted ? tally : shared ? words.say('table.row.shared') : null;
  const remark = overcounted ? tally : (cost ?? state);

  const participantId = open ? subjectId : null;
  const target = { itemId, participantId: participantId! };
  const count: Count = (portions) => ({
    type: 'claim',
    ...target,
    portions,
    ...(portions === null ? { share: true } : { ifLeft: true }),
  });
  const weigh: Count = (portions) => ({
    type: 'claim',
    ...target,
    portions: portions === 1 ? null : portions,
  });
  const takesOne = several && (counted || !shared);
  const take: DinerCommand = {
    type: 'claim',
    ...target,
    ...(takesOne && { portions: 1 }),
    ...(several && { ifLeft: true }),
    ifPriceCents: item.priceCents,
  };
  const free = taken < quantity || (shared && !counted);
  const each = money(
    Math.round((item.priceCents - (source.extras?.discountCents ?? 0)) / quantity),
  );
  const price = money(item.priceCents);
  const names = chips.map((chip) => chip.name);
  if (hidden) names.push(words.say('table.row.others', { count: hidden }));

  return {
    id: itemId,
    name: item.name,
    title: several ? `${quantity} × ${isolateName(item.name)}` : item.name,
    price,
    note,
    subjectId,
    mark: !subjectId ? null : own ? 'mine' : open && free ? 'free' : vacancy ? 'nobody' : 'taken',
    mine: !!own,
    unclaimed: taken < quantity,
    shared,
    claimerIds: claims.map((claim) => claim.participantId),
    chips,
    more: hidden ? `+${hidden}` : null,
    allChips: () => visible.map(chipOf),
    vacancy,
    remark,
    overcounted,
    description: [
      several ? words.say('table.row.priceOfSeveral', { quantity, price }) : price,
      note,
      vacancy ?? words.say('table.row.claimedBy', { names: names.join(', ') }),
      state,
      cost,
    ]
      .filter(Boolean)
      .join('. '),
    tap: participantId ? (own ? { type: 'unclaim', ...target } : take) : null,
    toggleShared: participantId ? { type: 'setShared', itemId, shared: !shared } : null,
    units:
      participantId && several
        ? {
            hint: words.say(`table.row.${!free ? 'each' : takesOne ? 'takeOne' : 'joinIn'}`, {
              each,
            }),
            controls: own ? unitControls(source, own, count, words) : null,
          }
        : null,
    portions:
      participantId && own && shared && !several
        ? stepperOf(words.say('table.row.portions'), own.portions ?? 1, weigh, words)
        : null,
  };
}
