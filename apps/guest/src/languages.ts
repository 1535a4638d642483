// Only the server's half of the page imports this. A browser fetches one language, as data.
import type { Catalogue } from '@receipt-splitting/words';
import en from '@receipt-splitting/words/en';

const CATALOGUES: Record<string, Catalogue> = { en };

interface Language {
  code: string;
  /** Only the sections that the page uses. */
  catalogue: Partial<Catalogue>;
  /** Named after its contents, so that it is cached for good. */
  file: { name: string; text: string };
}

async function languageOf([code, whole]: [string, Catalogue]): Promise<Language> {
  const { refusal, table, pay, breakdown, guest } = whole;
  const catalogue = { refusal, table, pay, breakdown, guest };
  const text = JSON.stringify(catalogue);
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  const name = `assets/words-${code}-${new DataView(digest).getUint32(0).toString(36)}.json`;
  return { code, catalogue, file: { name, text } };
}

export const LANGUAGES: Language[] = await Promise.all(Object.entries(CATALOGUES).map(languageOf));

/** The reader's language if there is a catalogue for it, and otherwise the first. */
export function languageFor(locale: string): Language {
  const [wanted] = locale.toLowerCase().split('-');
  return LANGUAGES.find(({ code }) => code === wanted) ?? LANGUAGES[0]!;
}
