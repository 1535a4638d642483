import { createWords, type Words } from '@receipt-splitting/words';
import type { LanguageLink, WordsFile } from '../pageData';
import { loadTypeface } from './typeface';

const COOKIE_SECONDS = 365 * 24 * 60 * 60;

/** Changes language with no reload, which would lose a typed name, or an unremembered guest. */
export async function switchLanguage({ code, path }: LanguageLink, locale: string): Promise<Words> {
  const answer = await fetch(import.meta.env.BASE_URL + path);
  if (!answer.ok) throw new Error(`${path}: ${answer.status}`);
  const { catalogue } = (await answer.json()) as WordsFile;
  const words = createWords(catalogue, locale, code);
  // The server draws this and every later bill in the language that this cookie names.
  document.cookie = `language=${code}; path=/b; max-age=${COOKIE_SECONDS}; samesite=lax`;
  document.documentElement.lang = code;
  document.title = words.say('guest.title');
  void loadTypeface();
  return words;
}
