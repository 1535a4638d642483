import type { Participant } from './types';

/** Names that differ only in case, spacing or invisible characters are the same name. */
export function nameKey(name: string): string {
  return name
    .replace(/[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu, '')
    .normalize('NFKC')
    .replace(/[\s\u2800]+/g, ' ')
    .trim()
    .toUpperCase()
    .toLowerCase();
}

/** Each participant's name as every screen shows it: a later Sam is "Sam (2)". */
export function uniqueNames(
  participants: readonly Pick<Participant, 'id' | 'displayName'>[],
): Map<string, string> {
  const taken = new Set<string>();
  return new Map(
    participants.map(({ id, displayName }) => {
      let name = displayName;
      for (let n = 2; taken.has(nameKey(name)); n += 1) name = `${displayName} (${n})`;
      taken.add(nameKey(name));
      return [id, name];
    }),
  );
}

/** Keeps a right-to-left name from reordering the sentence around it. */
export function isolateName(name: string): string {
  const rightToLeft =
    /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;
  return rightToLeft.test(name) ? `\u2068${name}\u2069` : name;
}
