import { newBillSchema } from '@receipt-splitting/core/schemas';
import type { Words } from '@receipt-splitting/words';
import type { z } from 'zod';

export const newBillFormSchema = newBillSchema.pick({ title: true, currency: true });

export type NewBillValues = z.infer<typeof newBillFormSchema>;

/** Each meal, with the hour at which it ends. */
const MEALS = [
  ['breakfast', 11],
  ['lunch', 16],
  ['dinner', 24],
] as const;
/** A bill that is paid after midnight is still last night's dinner. */
const DAY_STARTS_AT = 4;

function titlesOn(when: Date, words: Words): string[] {
  const day = new Date(when);
  day.setHours(when.getHours() - DAY_STARTS_AT);
  const date = words.date(day, { day: 'numeric', month: 'short' });
  return MEALS.map(([meal]) => words.say(`editor.newBill.${meal}`, { date }));
}

/** "Dinner, 10 Jan". */
export function suggestedTitle(now: Date, words: Words): string {
  const hour = now.getHours() < DAY_STARTS_AT ? 23 : now.getHours();
  return titlesOn(now, words)[MEALS.findIndex(([, ends]) => hour < ends)]!;
}

/** Whether a bill still has the title that it arrived with. */
export function isSuggestedTitle(title: string, createdAt: Date, words: Words): boolean {
  return titlesOn(createdAt, words).includes(title);
}
