// Only the server's half of the page imports this. A browser fetches one language, as data.
import type { Catalogue } from '@receipt-splitting/words';
import { LANGUAGES, loadCatalogue, nameOfLanguage } from '@receipt-splitting/words/languages';
import type { WordsFile } from './pageData';

function sectionsUsed({ refusal, table, pay, breakdown, guest }: Catalogue): Partial<Catalogue> {
  return { refusal, table, pay, breakdown, guest };
}

const catalogues = (await Promise.all(LANGUAGES.map(loadCatalogue))).map(sectionsUsed);
const names = LANGUAGES.map(nameOfLanguage);
// Each file names the others, so all are named after the contents of all, and cached for good.
const contents = new TextEncoder().encode(JSON.stringify([LANGUAGES, names, catalogues]));
const stamp = new DataView(await crypto.subtle.digest('SHA-256', contents)).getUint32(0);

const languages = LANGUAGES.map((code, index) => ({
  code,
  name: names[index]!,
  path: `assets/words-${code}-${stamp.toString(36)}.json`,
}));

export const WORDS_FILES = languages.map(({ code, path }, index) => {
  const file: WordsFile = { catalogue: catalogues[index]!, languages };
  return { code, path, file };
});
