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

test('the cache follows a claim, and gives a bill up at a gap or any other change', () => {
  const claim = { itemId: 'pie', participantId: 'ana', portions: null };
  const after = (...messages) => {
    const cache = new BillCache();
    cache.keep({ bill: { ...stored('a').bill, claims: [] } });
    for (const [version, type] of messages)
      cache.follow('a', { version, events: [{ type, ...claim }] });
    return [1, 2, 3].flatMap((version) => cache.get('a', version)?.bill ?? []);
  };
  expect(after([2, 'claim.added'], [2, 'claim.removed'])).toMatchObject([
    { version: 2, claims: [claim] },
  ]);
  expect(after([3, 'claim.added'])).toEqual([]);
  expect(after([2, 'participant.removed'])).toEqual([]);
});
