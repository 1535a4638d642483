// Finds the restaurant's name at the top of a receipt. It takes two signs to be sure of one.
import { LIMITS } from '../limits';
import { toName } from './items';
import { hasWords, kindOf, mentions } from './labels';
import { lettersOf } from './letters';
import { COLUMN_TITLES, HEADINGS, type Terms } from './vocabulary';

const TOP_ROWS = 6;
/** A run of capitals this long has lost its spaces. */
const RUN_TOGETHER = /\p{Lu}{13}/u;

const VENUE =
  /restaurante?|restoran|ristorante|trattoria|pizzeria|osteria|taqueria|brasserie|bistro|caf[eé]|coffee|grille?|\bbar\b|\bpub\b|tavern|diner|kitchen|buffet|bakery|brewery|brewing|steak ?house|sushi|ramen|cuisine|pastelaria|gasthaus|warung/gi;
const LEGAL_FORM =
  /[\s,.-]*(?:sdn\.? ?bhd|s\/b|gmbh|llc|\binc|\bltd|\blda|\bs\.?r\.?l|\bs\.[al])\b.*$/i;
const GREETING = /^\W*(?:welcome ?to|bienvenue (?:à|au|chez)|willkommen (?:im|bei))\s*/i;
const ADDRESS =
  /^\d{1,5} ?\p{L}.{4}|\d{3}\W{1,2}\d{3}\W\d{3}|^(?:tel|phone|rua|av|jl|jalan|via|calle|rue|lot|no)\b.*\d|\p{L}{4}.*\d{4,5}$|stra(?:ss|ß|B)e ?\d/iu;
const NOT_NAMES: Terms = {
  within: `welcome thank receipt invoice copy$ ^guest dinein takeout takeaway togo$ forhere placeyour cardhere
    ^www ^http ^original ^duplica ^reprint simplificada consulta ^rechnung ^quittung 領収`,
};

function asName(row: string): string | null {
  const text = row
    .split('\t')[0]!
    .replace(GREETING, '')
    .replace(LEGAL_FORM, '')
    .replace(/\([^)]*$/, '');
  const isName =
    hasWords(text) &&
    !/^\P{L}*\p{Ll}|[:@#]|\d{3}|^\d|\p{L}\d/u.test(text) &&
    kindOf(text) === 'item' &&
    ![NOT_NAMES, HEADINGS, COLUMN_TITLES].some((terms) => mentions(text, terms));
  const spaced = text.replace(/(\p{Ll}{2})(\p{Lu})/gu, '$1 $2').replace(/RESTAURANTE?/, ' $& ');
  return isName && !RUN_TOGETHER.test(spaced) ? toName(spaced, LIMITS.title) : null;
}

/** `firstItem` is the row at which the heading has surely ended. */
export function merchantOf(rows: string[], firstItem: number): string | null {
  const heading = rows.slice(0, firstItem).filter((row) => /[\p{L}\d]{2}/u.test(row));
  const address = heading.findIndex((row) => ADDRESS.test(row.split('\t')[0]!));
  const top = heading.slice(0, address < 0 ? TOP_ROWS : Math.min(address, TOP_ROWS));
  const letters = rows.map(lettersOf);
  const names = top.map(asName);
  const first = names.findIndex((name) => name !== null);
  // A logo that lost its first letters: the rows under it only describe the place.
  const underLogo = top.some((row, at) => at < first && /^\p{Ll}+$/u.test(row));

  let best: { name: string | null; signs: number } = { name: null, signs: 1 };
  names.forEach((name, at) => {
    // "Family Restaurant" says what the place is, and the row above it which one.
    const own = lettersOf(name?.replace(VENUE, '') ?? '');
    if (!name || own.length < 3) return;
    const isVenue = (text: string = ''): boolean => text.search(VENUE) >= 0;
    const isEchoed = own.length > 4 && letters.filter((row) => row.includes(own)).length > 1;
    if (underLogo && !isEchoed) return;
    const signs = [
      at === first,
      at === address - 1,
      isVenue(name) || (at === first && own.length > 3 && isVenue(top[at + 1])),
      GREETING.test(top[at]!) || (at === first && LEGAL_FORM.test(top[at]!)),
      isEchoed,
    ].filter(Boolean).length;
    if (signs > best.signs) best = { name, signs };
  });
  return best.name;
}
