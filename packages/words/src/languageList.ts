import type { Catalogue } from './keys';
import english from './languages/en';

interface Entry {
  /** In the language itself. */
  name: string;
  load(): Promise<{ default: Catalogue }>;
}

const ENTRIES = {
  en: { name: 'English', load: async () => ({ default: english }) },
  de: { name: 'Deutsch', load: () => import('./languages/de') },
  es: { name: 'Español', load: () => import('./languages/es') },
  fr: { name: 'Français', load: () => import('./languages/fr') },
  hi: { name: 'हिन्दी', load: () => import('./languages/hi') },
} satisfies Record<string, Entry>;

/** A language's code, which is also the name of its file. */
export type Language = keyof typeof ENTRIES;

export const LANGUAGES = Object.keys(ENTRIES) as Language[];

export const isLanguage = (code: unknown): code is Language => LANGUAGES.includes(code as Language);

export const nameOfLanguage = (language: Language): string => ENTRIES[language].name;

/** On the web, each language but English is a file that is fetched when it is first needed. */
export async function loadCatalogue(language: Language): Promise<Catalogue> {
  return (await ENTRIES[language].load()).default;
}

/** The first of a reader's tags, such as "de-AT", whose language we have. Otherwise English. */
export function bestLanguage(wanted: string[]): Language {
  return wanted.map((tag) => tag.toLowerCase().split(/[^a-z]/)[0]).find(isLanguage) ?? 'en';
}
