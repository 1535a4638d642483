import type english from './languages/en';

type English = typeof english;

type PluralsOf<Name> = Name extends `${infer Stem}_other`
  ? `${Stem}_${Intl.LDMLPluralRule}`
  : never;

/** Every key of the English. Beside `_other`, a plural has the forms that its language needs. */
type Translated<Section> = {
  [Name in Exclude<keyof Section, `${string}_one`>]: Section[Name] extends string
    ? string
    : Translated<Section[Name]>;
} & { [Name in PluralsOf<keyof Section>]?: string };

/** A language's sentences by section, in i18next's format: `{{value}}`, and `_one` or `_other`. */
export type Catalogue = Translated<English>;

type Singular<Name> = Name extends `${infer Stem}_${'one' | 'other'}` ? Stem : Name;

type PathsOf<Section> = {
  [Name in keyof Section & string]: Section[Name] extends string
    ? Singular<Name>
    : `${Name}.${PathsOf<Section[Name]>}`;
}[keyof Section & string];

/** The path to a sentence, such as `table.row.unclaimed`. */
export type Key = PathsOf<English>;

/** Why something was refused: a key of the `refusal` section. */
export type Reason = PathsOf<English['refusal']>;

/** What fills a sentence's placeholders. `count` also picks its plural form. */
export type Values = Record<string, string | number>;
