import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../../rules/test/support/seeded.js';
import { DAY } from '../../rules/time/units.js';
import { packTallies, STORED_FIGURES, TallyReader } from '../compliance/tallyBlocks.js';

const byDay = (tallies) => new Map(tallies.map((tally) => [tally.day, { ...tally }]));

test('stored days come back whole, whatever their gaps and the order of their rows', () => {
  const figure = fc.constantFrom(0, 1, 2, DAY, 400 * DAY, -1, 0.25);
  const figures = STORED_FIGURES.map((name) => [name, figure]);
  const day = fc.integer({ min: 20_800, max: 20_830 });
  const tallies = fc.uniqueArray(fc.record({ day, ...Object.fromEntries(figures) }), {
    selector: (tally) => tally.day,
    maxLength: 25,
    size: 'max',
  });
  holds(
    fc.property(tallies, day, day, (all, from, to) => {
      const inOrder = all.toSorted((a, b) => a.day - b.day);
      const rows = packTallies(inOrder.map((tally) => ({ ...tally, placement: { id: 1 } })));
      const joined = rows.map((row) => row.tallies).reverse();
      assert.deepEqual(
        byDay(new TallyReader().read(joined.join(), from, to)),
        byDay(all.filter((tally) => tally.day >= from && tally.day <= to)),
      );
    }),
  );
});

test('a row of format 2, which names each of its days, reads as it did', () => {
  const row = '170590817,0,57600000,57000000,1,170599500,0,0,86400000,1';
  const tallies = new TallyReader().read(row, 0, Infinity);
  assert.deepEqual(
    tallies.map(({ day, expected, offlineMs }) => [day, expected, offlineMs]),
    [
      [20_824, 0, 57_000_000],
      [20_825, 1, DAY],
    ],
  );
});
