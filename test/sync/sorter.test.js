import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import createSorter from '../../app/sync/createSorter.js';
import { holds } from '../../rules/test/support/seeded.js';

const byRank = (a, b) => a.rank - b.rank || a.id - b.id;

test('whatever was added, removed or moved since, the result is that of a whole sort', () => {
  const records = Array.from({ length: 30 }, (_, id) => ({ id, rank: (id * 7) % 5 }));
  const lists = fc.array(fc.oneof(fc.subarray(records), fc.shuffledSubarray(records)));
  const check = (all) => {
    const sort = createSorter(byRank);
    const results = all.map((list) => sort(Object.freeze(list)));
    all.forEach((list, index) => assert.deepEqual(results[index], list.toSorted(byRank)));
  };
  holds(fc.property(lists, check));
});

test('a replaced record is compared with a few others, not with all', () => {
  let comparisons = 0;
  const sort = createSorter((a, b) => (comparisons++, byRank(a, b)));
  const fleet = Array.from({ length: 1024 }, (_, id) => ({ id, rank: (id * 7919) % 100 }));
  sort(fleet);
  comparisons = 0;

  const worst = { id: 500, rank: -1 };
  assert.equal(sort([worst, ...fleet.toSpliced(500, 1)])[0], worst);
  assert.ok(comparisons <= 11, `${comparisons} comparisons`);
});
