// Tells an item's count from its name.

// Between a name and its price there may be unit prices, a discount and a tax rate.
const MAX_FIGURES = 3;
const RATE = /\s\d\d?(?:[.,]0+)? ?%$/;
const UNIT_PRICE =
  /(?:\s*@\s*|\s[aAeE]\s?|\s|^)(?:\p{Sc}|R[Mp]\.? ?)?\d+(?:[.,]\d{3})*[.,]\d{2,3}\s*\p{Sc}?$|\s*@\s?\d+$|\s\d{2,}00$/u;
const COUNTS = [
  /^(\d\d?)\s*[x×](?!\d*[.,])\s*/i,
  /^\[(\d\d?)\]\s*/,
  /\s*\((\d\d?)\s*@[^)]*\)/,
  /(?:\s*[x×]|\sX)\s?(\d\d?)$/,
  /\s(\d\d?) ?(?:[x×]|un(?: ?[x×])?)$/i,
  /\t(\d\d?)$/,
  /^(\d\d?)(?:[.,]0+)?(?:\s+|$|(?=[*(#$]|\p{L}))(?!oz|pc|in\b| ?%)/iu,
];

/** The label without the figures that follow its name. */
export function withoutFigures(label: string): string {
  let text = label;
  for (let figures = 0; figures < MAX_FIGURES; figures++) {
    text = text.replace(RATE, '').replace(UNIT_PRICE, '').trim();
  }
  return text;
}

export function splitCount(label: string): { name: string; count: number | null } {
  const text = withoutFigures(label);
  const pattern = COUNTS.find((candidate) => candidate.test(text));
  return pattern
    ? {
        name: withoutFigures(text.replace(pattern, '')),
        count: Number(pattern.exec(text)![1]) || null,
      }
    : { name: text, count: null };
}
