import { expect, test } from 'vitest';
import { BillCache } from '../src/bills/cache';

const stored = (shareCode) => ({
  bill: { shareCode, version: 1, items: [], participants: [], claims: Array(90) },
});

test('the cache serves only the current version and drops the least recently used bill', () => {
  const cache = new BillCache(250);
  cache.keep(stored('a'));
  cache.keep(stored('b'));
  expect(cache.get('b', 2)).toBeUndefined();
  cache.get('a', 1);
  cache.keep(stored('c'));
  expect(['a', 'b', 'c'].filter((code) => cache.get(code, 1))).toEqual(['a', 'c']);
});
