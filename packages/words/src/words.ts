import type { Catalogue, Key, Values } from './keys';

/** One reader's language, for code that runs where i18next would weigh too much. */
export interface Words {
  /** The reader's own, for amounts and dates. Its language may not be the catalogue's. */
  locale: string;
  say(key: Key, values?: Values): string;
  /** "Ana, Ben and Pat", or with `disjunction`, "Ana, Ben or Pat". */
  list(parts: string[], type?: Intl.ListFormatType): string;
}

type Section = { [name: string]: Section | string | undefined };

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

  return {
    locale,
    say: (key, values = {}) =>
      (find(key) ?? pluralOf(key, Number(values.count)) ?? key).replace(
        /\{\{(\w+)\}\}/g,
        (_, name: string) => String(values[name]),
      ),
    list: (parts, type) => new Intl.ListFormat(language, { type }).format(parts),
  };
}
