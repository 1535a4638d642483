// Stage 4: take an item's count and name from its label.
import { LIMITS } from '../limits';
import { checkText } from '../text';
import type { Entry } from './entries';
import type { ReceiptItem } from './types';

const UNIT_PRICE = /(?:@\s*|\s[aA]\s?|\s)\p{Sc}?\d+[.,]\d\d\s*$/u;
const COUNTS = [
  /^(\d\d?)\s*[x×](?!\d*[.,])\s*/,
  /\s*\((\d\d?)\s*@[^)]*\)/,
  /\s*[x×]\s?(\d\d?)$/,
  /\t(\d\d?)$/,
  /^(\d\d?)(?:\s+|(?=[*(#$]|\p{L}))(?!oz|pc|in\b)/iu,
];
const COUNT_ROW = /^\(?(\d\d?)\s*[x×@]\s*\p{Sc}?\d/iu;

const hasWords = (text: string): boolean => /\p{L}{2}/u.test(text);

function splitCount(label: string): { name: string; count: number } {
  const pattern = COUNTS.find((candidate) => candidate.test(label));
  return pattern
    ? { name: label.replace(pattern, ''), count: Number(pattern.exec(label)![1]) }
    : { name: label, count: 1 };
}

export function toItem({ label, cents, earlier, above, below }: Entry): ReceiptItem {
  const own = splitCount(label.replace(UNIT_PRICE, '').trim());
  const unitCents = earlier.find((amount) => amount > 0 && cents % amount === 0);
  const countAbove = Number(COUNT_ROW.exec(above)?.[1]);
  // A count that does not divide the price is more often part of the name: "13 Shrimp Roll".
  const counted = own.count > 0 && cents % own.count === 0;
  const count = unitCents ? cents / unitCents : countAbove || (counted ? own.count : 1);

  const printed = counted || own.count < 10 ? own.name : label;
  const name = [printed, below, above].find(hasWords) ?? 'Item';
  const reading = checkText(
    [...name.replace(/^[\s*>+]+|[\s*:]+$/g, '').replace(/\s+/g, ' ')]
      .slice(0, LIMITS.itemName)
      .join(''),
    LIMITS.itemName,
  );
  return {
    name: reading.ok ? reading.text : 'Item',
    quantity: count <= LIMITS.quantity ? count : 1,
    priceCents: cents,
  };
}
