import { formatAmount, isolateName, paidTally, uniqueNames } from '@receipt-splitting/core';
import type { BillView, Participant } from '@receipt-splitting/core';

const AVATAR_COLORS = 8;

type Table = Pick<BillView, 'participants' | 'viewerId'>;

/** How one participant appears anywhere. */
export interface Person {
  id: string;
  /** "Sam (2)", safe to put in a sentence. */
  name: string;
  initials: string;
  /** 0–7, for the theme's `avatar-n`. */
  colorIndex: number;
  isViewer: boolean;
  isHost: boolean;
  withdrawn: boolean;
}

export interface PersonRow extends Person {
  totalCents: number;
  amount: string;
  hasClaim: boolean;
  paid: boolean;
  /** The total less what they have paid. Negative when they overpaid. */
  dueCents: number;
  /** "$2.00 still due" or "$2.00 overpaid", when the bill changed after the paid mark. */
  balance: string | null;
}

/** A letter with its marks, a flag, or a whole emoji sequence. Hermes has no `Intl.Segmenter`. */
const FIRST_GLYPH = /^(?:[\u{1f1e6}-\u{1f1ff}]{2}|.(?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|\u200d.)*)/u;

/** Of the first and last word, leaving out a "(2)". */
export function initials(name: string): string {
  const words = name
    .replace(/[\u2068\u2069]| \(\d+\)/g, '')
    .trim()
    .split(/\s+/);
  return words
    .filter((_, index) => index === 0 || index === words.length - 1)
    .map((word) => FIRST_GLYPH.exec(word)?.[0] ?? '')
    .join('')
    .toUpperCase();
}

/** A person's first choice of colour: from the id alone, so that it stays with them. */
function avatarColorIndex(participantId: string): number {
  let hash = 0;
  for (const character of participantId) hash = (hash * 31 + character.charCodeAt(0)) % 65_521;
  return hash % AVATAR_COLORS;
}

function describePeople({ participants, viewerId }: Table): Map<string, Person> {
  const names = uniqueNames(participants);
  const colorsInUse = new Set<number>();
  return new Map(
    participants.map(({ id, displayName, isHost, withdrawn }) => {
      // No colour comes twice until all have come once.
      if (colorsInUse.size === AVATAR_COLORS) colorsInUse.clear();
      let colorIndex = avatarColorIndex(id);
      while (colorsInUse.has(colorIndex)) colorIndex = (colorIndex + 1) % AVATAR_COLORS;
      colorsInUse.add(colorIndex);
      const name = isolateName(names.get(id) ?? displayName);
      const isViewer = id === viewerId;
      return [
        id,
        { id, name, initials: initials(displayName), colorIndex, isViewer, isHost, withdrawn },
      ];
    }),
  );
}

const described = new WeakMap<
  Table['participants'],
  { viewerId: Table['viewerId']; people: Map<string, Person> }
>();

/** By id, in joining order. A claim leaves the participants alone, and so gets the same map. */
export function peopleOf(bill: Table): Map<string, Person> {
  const { participants, viewerId } = bill;
  const known = described.get(participants);
  if (known?.viewerId === viewerId) return known.people;
  const people = describePeople(bill);
  described.set(participants, { viewerId, people });
  return people;
}

function rowOf(bill: BillView, entry: Participant, locale: string): PersonRow {
  const money = (cents: number): string => formatAmount(cents, bill.currency, locale);
  const isTheirs = ({ participantId }: { participantId: string }): boolean =>
    participantId === entry.id;
  const totalCents = bill.shares.find(isTheirs)?.totalCents ?? 0;
  const dueCents = entry.withdrawn ? 0 : totalCents - (entry.paidCents ?? 0);
  const balance = (): string =>
    `${money(Math.abs(dueCents))} ${dueCents > 0 ? 'still due' : 'overpaid'}`;
  return {
    ...peopleOf(bill).get(entry.id)!,
    totalCents,
    amount: money(totalCents),
    // Only a claim makes anyone owe, so most people need no search.
    hasClaim: totalCents > 0 || bill.claims.some(isTheirs),
    paid: entry.paid,
    dueCents,
    balance: entry.paid && dueCents ? balance() : null,
  };
}

/** Undefined if they are not on the bill. */
export function personRow(
  bill: BillView,
  id: string | null,
  locale: string,
): PersonRow | undefined {
  const entry = bill.participants.find((person) => person.id === id);
  return entry && rowOf(bill, entry, locale);
}

/** In joining order. */
export function peopleRows(bill: BillView, locale: string): PersonRow[] {
  return bill.participants.map((entry) => rowOf(bill, entry, locale));
}

/** "1 person", "12 people". */
export function headCount(count: number): string {
  return `${count} ${count === 1 ? 'person' : 'people'}`;
}

/** "1/2 paid". */
export function paidText(bill: BillView): string {
  const { paidCount, payerCount } = paidTally(bill.participants, bill);
  return `${paidCount}/${payerCount} paid`;
}
