import type english from './en';

/** A language's sentences by section, in i18next's format: `{{value}}`, and `_one` or `_other`. */
export type Catalogue = typeof english;

type Singular<Name> = Name extends `${infer Stem}_${'one' | 'other'}` ? Stem : Name;

type PathsOf<Section> = {
  [Name in keyof Section & string]: Section[Name] extends string
    ? Singular<Name>
    : `${Name}.${PathsOf<Section[Name]>}`;
}[keyof Section & string];

/** The path to a sentence, such as `table.row.unclaimed`. */
export type Key = PathsOf<Catalogue>;

/** Why something was refused: a key of the `refusal` section. */
export type Reason = PathsOf<Catalogue['refusal']>;

/** What fills a sentence's placeholders. `count` also picks its plural form. */
export type Values = Record<string, string | number>;
