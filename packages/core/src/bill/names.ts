import type { Participant } from './types';

/** Each participant's name as every screen shows it: a later Sam is "Sam (2)". */
export function uniqueNames(
  participants: readonly Pick<Participant, 'id' | 'displayName'>[],
): Map<string, string> {
  const taken = new Set<string>();
  return new Map(
    participants.map(({ id, displayName }) => {
      let name = displayName;
      for (let n = 2; taken.has(name.toLowerCase()); n += 1) name = `${displayName} (${n})`;
      taken.add(name.toLowerCase());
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
