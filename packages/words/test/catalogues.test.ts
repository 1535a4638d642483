import { readdirSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { bestLanguage, LANGUAGES, loadCatalogue } from '../src/languageList';
import english from '../src/languages/en';

const sentencesOf = (section, path = '') =>
  Object.entries(section).flatMap(([name, value]) =>
    typeof value === 'string' ? [[path + name, value]] : sentencesOf(value, `${path}${name}.`),
  );
const placeholdersOf = (text) => [...new Set(text.match(/\{+[^{}]*\}*|\}+/g))].sort();

const ENGLISH = new Map(sentencesOf(english));
const PLURAL = /_(zero|one|two|few|many|other)$/;

test('every file is in the list', () => {
  const files = readdirSync(new URL('../src/languages', import.meta.url));
  expect(files.sort()).toEqual(LANGUAGES.map((language) => `${language}.ts`).sort());
});

describe.each(LANGUAGES)('%s', (language) => {
  test('has each sentence, in each of its own plural forms', async () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const needed = [...ENGLISH.keys()].flatMap((key) =>
      PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
    );
    const written = sentencesOf(await loadCatalogue(language)).filter(([, text]) => text.trim());
    expect(written.map(([key]) => key).sort()).toEqual([...new Set(needed)].sort());
  });

  test('has the placeholders of the English', async () => {
    for (const [key, text] of sentencesOf(await loadCatalogue(language))) {
      const model = ENGLISH.get(key) ?? ENGLISH.get(key.replace(PLURAL, '_other'));
      expect(placeholdersOf(text), key).toEqual(placeholdersOf(model));
    }
  });
});

test.each([
  [['de-AT', 'en'], 'de'],
  [['nl-BE', 'FR-be', 'en'], 'fr'],
  [['es-419'], 'es'],
  [['hi_IN@posix'], 'hi'],
  [['en-IN', 'hi-IN'], 'en'],
  [['fry', 'constructor', '*'], 'en'],
  [[], 'en'],
])('a reader of %j gets %s', (wanted, language) => {
  expect(bestLanguage(wanted)).toBe(language);
});
