import { nameKey, type BillView } from '@receipt-splitting/core';
import type { Words } from '@receipt-splitting/words';
import { peopleOf, type Person } from './people';

/** What became of the viewer's entry, if anything did. */
export function noticeOf(bill: BillView, words: Words): string | null {
  const { notice, viewerId } = bill;
  if (notice?.kind !== 'merged') return notice && words.say(`table.notice.${notice.kind}`);
  const name = peopleOf(bill, words).get(notice.intoId)?.name;
  if (!name) return null;
  return words.say(viewerId ? 'table.notice.merged' : 'table.notice.mergedAway', { name });
}

/** The entries that the host added and no device holds: "Are you Sam?". */
export function vacantEntries(bill: BillView, words: Words): Person[] {
  const people = peopleOf(bill, words);
  return bill.participants.filter(({ vacant }) => vacant).map(({ id }) => people.get(id)!);
}

/** The vacant entry that someone of this name probably is: "Sam", for "sam" or "Sam Lee". */
export function likelyEntryId({ participants }: BillView, name: string): string | undefined {
  const firstName = (whole: string): string | undefined => nameKey(whole).split(' ')[0];
  return participants.find((p) => p.vacant && firstName(p.displayName) === firstName(name))?.id;
}
