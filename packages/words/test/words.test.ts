import { expect, test } from 'vitest';
import { createWords } from '../src';

const words = createWords(
  { table: { hello: 'Hello, {{name}}', heads_one: 'one person', heads_other: '{{count}} people' } },
  'en-US',
);

test('a count picks the plural form', () => {
  expect([1, 2].map((count) => words.say('table.heads', { count }))).toEqual([
    'one person',
    '2 people',
  ]);
});

test('a value stays text, whatever it looks like', () => {
  expect(words.say('table.hello', { name: '{{name}} $&' })).toBe('Hello, {{name}} $&');
});

test('lists are the language’s own', () => {
  expect(words.list(['Ana', 'Ben'])).toBe('Ana and Ben');
  expect(createWords({}, 'de-DE', 'de').list(['Ana', 'Ben'], 'disjunction')).toBe('Ana oder Ben');
});

test.each([
  ['en-GB', 'en', '9 March'],
  ['en-US', 'en', 'March 9'],
  ['en-US', 'de', '9. März'],
  ['de-DE', 'en', '9 March'],
  ['zh-Hant-TW', 'fr', '9 mars'],
  ['th-TH-u-nu-thai', 'es', '9 de marzo'],
])('a device in %s that is read in %s dates a bill %s', (locale, language, date) => {
  const options = { day: 'numeric', month: 'long' };
  expect(createWords({}, locale, language).date(new Date(2027, 2, 9), options)).toBe(date);
});
