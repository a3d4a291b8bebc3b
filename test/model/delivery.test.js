import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startWorld } from '../../server/test/support/world.js';
import playStory from './playStory.js';

// The real server and the real sync routine on two phones, through lost replies, crashes and long
// gaps. For a long run: VMM_MODEL_SEEDS=10000 node --test test/model/delivery.test.js
const SEEDS = Number(process.env.VMM_MODEL_SEEDS ?? 40);
const FIRST_SEED = Number(process.env.VMM_MODEL_FIRST_SEED ?? 1);
const SEEDS_A_DATABASE = 100;
const ENOUGH_TO_MEET_EVERYTHING = 40;

const MUST_COME_UP = [
  ...['delivered', 'throttled', 'quiet_hours', 'not_needed'].map((how) => `alert ${how}`),
  ...['lose', 'crash', 'refuse', 'sleep'].map((what) => `fault ${what}`),
  ...['offline', 'cleaning_overdue', 'flavor_low'].map((type) => `rang ${type}`),
];

test('the four promises of delivery hold', async (t) => {
  const seeds = Array.from({ length: SEEDS }, (_, index) => FIRST_SEED + index);
  const tally = {};
  while (seeds.length > 0) {
    const batch = seeds.splice(0, SEEDS_A_DATABASE);
    await t.test(`seeds ${batch[0]} to ${batch.at(-1)}`, async (subtest) => {
      const world = await startWorld(subtest);
      for (const seed of batch) {
        const seen = await playStory(world, seed).catch((cause) => {
          const replay = `VMM_MODEL_FIRST_SEED=${seed} VMM_MODEL_SEEDS=1`;
          throw new Error(`${cause.message}\nTo play it again: ${replay}`, { cause });
        });
        for (const name of seen) tally[name] = (tally[name] ?? 0) + 1;
      }
    });
  }
  t.diagnostic(JSON.stringify(tally));
  if (SEEDS < ENOUGH_TO_MEET_EVERYTHING) return;
  assert.deepEqual(
    MUST_COME_UP.filter((name) => !tally[name]),
    [],
  );
});

test('a warning that is confirmed after it was held back still rings on the other device', async (t) => {
  const world = await startWorld(t);
  // In the first story the throttle holds it back, and in the second quiet hours do.
  for (const seed of [2017, 7554]) await playStory(world, seed);
});
