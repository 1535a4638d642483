import type { Catalogue, Key, Reason, Values } from './keys';

/** One reader's language, for code that runs where i18next would weigh too much. */
export interface Words {
  /** The reader's own, for amounts and dates. Its language may not be the catalogue's. */
  locale: string;
  /** The catalogue's. */
  language: string;
  say(key: Key, values?: Values): string;
  /** "Ana, Ben and Pat", or with `disjunction`, "Ana, Ben or Pat". */
  list(parts: string[], type?: Intl.ListFormatType): string;
  /** With the months in the language being read, and in the order of the reader's region. */
  date(day: Date, options: Intl.DateTimeFormatOptions): string;
}

type Section = { [name: string]: Section | string | undefined };

/** The reader's locale, put into a language: "en-GB" in German is "de-GB". */
function localeIn(language: string, locale: string): string {
  if (locale.split('-')[0] === language) return locale;
  return language + (/^\w+(?:-\w{4})?(-[a-z]{2}|-\d{3})\b/i.exec(locale)?.[1] ?? '');
}

/** The catalogue needs only the sections that are used. */
export function createWords(
  catalogue: Partial<Catalogue>,
  locale: string,
  language: string = 'en',
): Words {
  const find = (key: string): string | undefined =>
    key
      .split('.')
      .reduce<Section[string]>(
        (section, name) => (section as Section | undefined)?.[name],
        catalogue as Section,
      ) as string | undefined;
  let plurals: Intl.PluralRules | undefined;
  const pluralOf = (key: Key, count: number): string | undefined => {
    plurals ??= new Intl.PluralRules(language);
    return find(`${key}_${plurals.select(count)}`) ?? find(`${key}_other`);
  };

  const lists = new Map<string | undefined, Intl.ListFormat>();

  return {
    locale,
    language,
    say: (key, values = {}) =>
      (find(key) ?? pluralOf(key, Number(values.count)) ?? key).replace(
        /\{\{(\w+)\}\}/g,
        (_, name: string) => String(values[name]),
      ),
    list(parts, type) {
      if (!lists.has(type)) lists.set(type, new Intl.ListFormat(language, { type }));
      return lists.get(type)!.format(parts);
    },
    date: (day, options) => day.toLocaleDateString(localeIn(language, locale), options),
  };
}

/** Why something failed. A reading of typed input names its reason `cause`. */
export type Failure =
  | { cause: Reason; values?: Values; ok: false }
  | { reason?: Reason; values?: Values; message: string };

/** A failure in the reader's language, or in the server's English if its reason is unknown. */
export function errorText(words: Words, failure: Failure): string {
  const key: Key = `refusal.${('ok' in failure ? failure.cause : failure.reason) ?? 'unexpected'}`;
  const text = words.say(key, failure.values);
  return 'ok' in failure || (failure.reason && text !== key) ? text : failure.message;
}
