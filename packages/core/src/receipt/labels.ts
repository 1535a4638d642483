// Says what a label means, by the vocabulary.
import { lettersOf } from './letters';
import { DISHES, VOCABULARY, type Kind, type Terms } from './vocabulary';

const compiled = new Map<Terms, { within: RegExp | null; words: string[] }>();

function compile(terms: Terms): { within: RegExp | null; words: string[] } {
  const known = compiled.get(terms) ?? {
    within: terms.within ? new RegExp(terms.within.trim().replace(/\s+/g, '|')) : null,
    words: terms.words?.split(' ') ?? [],
  };
  compiled.set(terms, known);
  return known;
}

/** A test of one label against any terms. */
function matcher(label: string): (terms: Terms) => boolean {
  const text = label
    .replace(/\d\d?:\d\d\s*[ap][mh]?/i, '')
    .replace(/(ta?|inc|exc|[a-z](?=1[a-z]))1/gi, '$1l')
    .replace(/(t)0/gi, '$1o');
  const letters = lettersOf(text);
  const own = text.split(/[^\p{L}\p{M}]+/u).map(lettersOf);
  return (terms) => {
    const { within, words } = compile(terms);
    return !!within?.test(letters) || words.some((word) => word === letters || own.includes(word));
  };
}

export const mentions = (label: string, terms: Terms): boolean => matcher(label)(terms);

export function kindOf(label: string): Kind {
  const matches = matcher(label);
  if (matches(DISHES)) return 'item';
  return VOCABULARY.find(([, terms]) => matches(terms))?.[0] ?? 'item';
}

/** Whether there is a name here, and not only figures, units and a currency. */
export const hasWords = (text: string): boolean =>
  /\p{L}{3}|[\u2e80-\ud7ff]/u.test(text.replace(/\b(?:eur|pcs|pax|uni?[dt]?|rp|rm)\b/gi, ''));

/** The percent that a label states. */
export function rateOf(label: string): number | null {
  const rate = /(\d{1,3}(?:[.,]\d{1,3})?) ?%/.exec(label)?.[1];
  return rate ? Number(rate.replace(',', '.')) : null;
}
