// Hermes has only these.
const HERMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
const full = Intl;
globalThis.Intl = Object.fromEntries(HERMES.map((name) => [name, Intl[name]]));
require('./intl');
const { LANGUAGES, loadCatalogue } = require('@receipt-splitting/words/languages');

const sample = (intl, language) => ({
  list: new intl.ListFormat(language).format(['Ana', 'Ben']),
  plurals: [0, 1, 2].map((count) => new intl.PluralRules(language).select(count)),
  currency: new intl.DisplayNames(language, { type: 'currency' }).of('CHF'),
});

test.each(LANGUAGES)('%s brings its own lists, plurals and currency names', async (language) => {
  await loadCatalogue(language);
  expect(Intl.ListFormat).not.toBe(full.ListFormat);
  expect(sample(Intl, language)).toEqual(sample(full, language));
});
