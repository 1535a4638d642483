// Finds the amounts in one printed row. Cells are a tab apart.
import { lettersOf } from './letters';

export interface Notation {
  places: number;
  /** Whether a number without decimals is an amount like any other. */
  whole: boolean;
}

export interface Figure {
  cents: number;
  printed: string;
  /** The row's text on either side. */
  head: string;
  tail: string;
  /** `bare` is digits alone; `smudged` has too many decimals, and `short` too few. */
  form: 'amount' | 'bare' | 'smudged' | 'short';
}

const GROUPED = "\\d{1,3}(?:[.,'’]\\d{3})+";
/** Not the start of a longer number, a date or a rate. */
const ENDS = '(?!\\d| ?%|[.,/:]\\d)';
const CURRENCY_WORD = /^(?:euros?|eur[a-z]|rupiah|baht|kron[ao]r|руб[а-я]*)$/;
const DIGIT_FOR: Record<string, string> = { O: '0', o: '0', I: '1', l: '1', B: '8', S: '5' };

const asDigits = (text: string): string => text.replace(/[OoIlBS]/g, (slip) => DIGIT_FOR[slip]!);

/** Undoes the recogniser's usual slips inside amounts, and writes "24.-" out. */
export function tidy(row: string): string {
  return row
    .replace(/ {2,}/g, '\t')
    .replace(/(\d)[.,][-–—]{1,2}(?!\d)/g, '$1,00')
    .replace(/(\d[.,])\s(\d{2,3}\D{0,4})$/, '$1$2')
    .replace(/(\d)\s([.,]\d{2,3}\D{0,4})$/, '$1$2')
    .replace(/[\dOo][.,](?:[OoIBS]\d|\d[OoB]|[Oo]{2})[Oo]?(?![a-z])(?=\D{0,3}$)/, asDigits)
    .replace(/\d[OoIlB]\d?[.,]\d\d(?=\D{0,3}$)|[oO][.,]\d\d$|\t[IlB]\d?[.,]\d\d$/, asDigits)
    .replace(/(\d\.\d\d)(?!0\.00)(?=\d+\.\d\d\D{0,3}$)/, '$1 ')
    .replace(/(\t\p{Sc}?\d{1,3})[ :;](\d\d)$/u, '$1$2');
}

/** A line's price ends its row, give or take a currency, a tax class or a tax rate. */
export function endsRow({ tail }: Figure): boolean {
  const letters = lettersOf(tail);
  return (
    (letters.length <= 3 || CURRENCY_WORD.test(letters)) &&
    !/\d{3}/.test(tail.replace(/[\d.,]+ ?%/, '')) &&
    !/^ ?(?:oz|lbs?|kg|[cm]?l|lt|gr?|[ap]m)\b/i.test(tail)
  );
}

export function figuresIn(row: string, { places, whole }: Notation): Figure[] {
  const unit = 10 ** places;
  const decimals = places || 2;
  const at = (index: number, printed: string, cents: number, form: Figure['form']): Figure => ({
    cents,
    printed,
    form,
    head: row.slice(0, index),
    tail: row.slice(index + printed.length),
  });
  const digits = (printed: string): number => Number(printed.replace(/\D/g, ''));

  const decimal = `((?:${GROUPED}|\\d*)[.,]\\d{${decimals}})${ENDS}`;
  const pattern = new RegExp(whole ? `${decimal}|${GROUPED}${ENDS}` : decimal, 'g');
  const figures = [...row.matchAll(pattern)]
    .map(({ 0: printed, 1: withDecimals, index }) => {
      const cents = Math.round((digits(printed) * unit) / (withDecimals ? 10 ** decimals : 1));
      return at(index, printed, cents, 'amount');
    })
    // The dot of "No.50" or of a line of leaders is no decimal mark.
    .filter(
      ({ head, printed }) =>
        !/\d[.,/]?$/.test(head) && !(/^\D/.test(printed) && /[\p{L}.]$/u.test(head)),
    );

  const rest = figures[figures.length - 1]?.tail ?? row;
  const start = row.length - rest.length;
  const smudged = whole ? null : /(\d+[.,]\d\d)\d\d?(?=[^\d%]{0,3}$)/.exec(rest);
  if (smudged && !/\d[.,/]$/.test(rest.slice(0, smudged.index))) {
    return [...figures, at(start + smudged.index, smudged[0], digits(smudged[1]!), 'smudged')];
  }
  const short = /(^|[^\d.,])(\d+[.,]\d)\s?\p{Sc}?$/u.exec(rest);
  if (short && figures.length === 0) {
    return [
      at(
        short.index + short[1]!.length,
        short[2]!,
        Math.round((digits(short[2]!) * unit) / 10),
        'short',
      ),
    ];
  }
  const bare =
    /(^|[\s\p{Sc}\\*=]-?|\D:|R[pM]\.?|\.\.)([1-9]\d{0,8}|0\d{0,2})(?=[^\d%]{0,5}$)/u.exec(rest);
  if (!bare) return figures;
  // After an amount, a number is a tax class or a code, unless it is that amount times a count.
  const isProduct = figures.some(({ printed }) => digits(bare[2]!) % digits(printed) === 0);
  if (figures.length > 0 && (bare[2]!.length < 3 || !(whole || isProduct))) return figures;
  const index = start + bare.index + bare[1]!.length;
  return [...figures, at(index, bare[2]!, digits(bare[2]!) * unit, 'bare')];
}

/** The figure with the groups before it, where a space may part thousands: "1 180,00". */
export function withSpacedThousands(figure: Figure, { places }: Notation): Figure | null {
  const groups = /(^|[^\d.,/])([1-9]\d{0,2}(?: \d{3})*\s)$/.exec(figure.head)?.[2];
  if (!groups || !/^\d{3}(?:[.,]\d\d)?$/.test(figure.printed)) return null;
  return {
    ...figure,
    cents: Number(groups.replace(/\D/g, '')) * 1000 * 10 ** places + figure.cents,
    printed: groups + figure.printed,
    head: figure.head.slice(0, -groups.length),
  };
}

/** Whether one misread, lost or added digit turns one number into the other. */
export function oneSlipApart(first: number, second: number): boolean {
  const [a, b] = [String(Math.max(first, second)), String(Math.min(first, second))];
  const without = (text: string, at: number): string => text.slice(0, at) + text.slice(at + 1);
  return [...a].some((_, at) => without(a, at) === (a.length === b.length ? without(b, at) : b));
}
