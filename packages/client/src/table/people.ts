import { isolateName, uniqueNames, type BillView } from '@receipt-splitting/core';
import type { Words } from '@receipt-splitting/words';

const AVATAR_COLORS = 8;

type Table = Pick<BillView, 'participants' | 'viewerId'>;

/** How one participant appears anywhere. */
export interface Person {
  id: string;
  /** "Sam (2)", safe to put in a sentence. */
  name: string;
  /** The name in two parts, where it may be cut short: "Sam" can be, and " (2)" never is. */
  stem: string;
  suffix: string;
  initials: string;
  /** 0–7, for the theme's `avatar-n`. */
  colorIndex: number;
  isViewer: boolean;
  isHost: boolean;
  treated: boolean;
  withdrawn: boolean;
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

function describePeople({ participants, viewerId }: Table, words: Words): Map<string, Person> {
  const entries = participants.map((entry) =>
    entry.withdrawn ? { ...entry, displayName: words.say('table.deletedUser') } : entry,
  );
  const names = uniqueNames(entries);
  const colorsInUse = new Set<number>();
  return new Map(
    entries.map(({ id, displayName, isHost, treated, withdrawn }) => {
      // No colour comes twice until all have come once.
      if (colorsInUse.size === AVATAR_COLORS) colorsInUse.clear();
      let colorIndex = avatarColorIndex(id);
      while (colorsInUse.has(colorIndex)) colorIndex = (colorIndex + 1) % AVATAR_COLORS;
      colorsInUse.add(colorIndex);
      const stem = isolateName(displayName);
      const suffix = names.get(id)!.slice(displayName.length);
      const looks = { name: stem + suffix, stem, suffix, initials: initials(displayName) };
      return [
        id,
        { id, ...looks, colorIndex, isViewer: id === viewerId, isHost, treated, withdrawn },
      ];
    }),
  );
}

const described = new WeakMap<
  Table['participants'],
  { viewerId: Table['viewerId']; words: Words; people: Map<string, Person> }
>();

/** By id, in joining order. A claim leaves the participants alone, and so gets the same map. */
export function peopleOf(bill: Table, words: Words): Map<string, Person> {
  const { participants, viewerId } = bill;
  const known = described.get(participants);
  if (known?.viewerId === viewerId && known.words === words) return known.people;
  const people = describePeople(bill, words);
  described.set(participants, { viewerId, words, people });
  return people;
}

export function hostOf(bill: Table, words: Words): Person {
  return [...peopleOf(bill, words).values()].find((person) => person.isHost)!;
}

/** A deleted account takes no seat. */
export function headCount({ participants }: Table): number {
  return participants.filter(({ withdrawn }) => !withdrawn).length;
}
