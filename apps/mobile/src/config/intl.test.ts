// Hermes has only these.
const HERMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
globalThis.Intl = Object.fromEntries(HERMES.map((name) => [name, Intl[name]]));
require('./intl');

test.each([
  ['en', 'Ana and Ben', 'other'],
  ['de', 'Ana und Ben', 'other'],
  ['de-AT', 'Ana und Ben', 'other'],
  ['es', 'Ana y Ben', 'other'],
  ['fr', 'Ana et Ben', 'one'],
  ['hi', 'Ana और Ben', 'one'],
])('%s has its own lists and plurals', (language, list, zero) => {
  expect(new Intl.ListFormat(language).format(['Ana', 'Ben'])).toBe(list);
  expect([0, 1, 2].map((count) => new Intl.PluralRules(language).select(count))).toEqual([
    zero,
    'one',
    'other',
  ]);
});
