import { expect, test } from 'vitest';
import { BillCache, stampAfter } from '../src/bills/cache';

const stored = (shareCode, claims = Array(90)) => ({
  bill: { shareCode, version: 1, items: [], participants: [], claims },
  stamp: 'first',
});
const FIRST = { version: 1, stamp: 'first' };

test('the cache serves only the current revision and drops the least recently used bill', () => {
  const cache = new BillCache(250);
  cache.set(stored('a'));
  cache.set(stored('b'));
  expect(cache.get('b', { ...FIRST, version: 2 })).toBeUndefined();
  expect(cache.get('b', { ...FIRST, stamp: 'another' })).toBeUndefined();
  cache.get('a', FIRST);
  cache.set(stored('c'));
  expect(['a', 'b', 'c'].filter((code) => cache.get(code, FIRST))).toEqual(['a', 'c']);
});

test('the cache follows a claim, and gives a bill up at a gap or any other change', () => {
  const claim = { itemId: 'pie', participantId: 'ana', portions: null };
  const before = stored('a', []);
  const written = stampAfter(before, [{ type: 'claim.added', ...claim }]);
  const revisions = [FIRST, ...[2, 3].map((version) => ({ version, stamp: written }))];
  const after = (...messages) => {
    const cache = new BillCache();
    cache.set(before);
    for (const [version, type] of messages)
      cache.follow('a', { version, events: [{ type, ...claim }] });
    return revisions.flatMap((revision) => cache.get('a', revision)?.bill ?? []);
  };
  expect(after([2, 'claim.added'], [2, 'claim.removed'])).toMatchObject([
    { version: 2, claims: [claim] },
  ]);
  expect(after([3, 'claim.added'])).toEqual([]);
  expect(after([2, 'participant.removed'])).toEqual([]);
});
