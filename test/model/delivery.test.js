import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startWorld } from '../../server/test/support/world.js';
import { inMemory, onServer } from './backends.js';
import playStory from './playStory.js';

// The real sync routine on two phones, through lost replies, crashes and long gaps. One seed in 20
// is played on the real server, and the others on the stand-in.
// For a long run: VMM_MODEL_SEEDS=10000 node --test test/model/delivery.test.js
const SEEDS = Number(process.env.VMM_MODEL_SEEDS ?? 40);
const FIRST_SEED = Number(process.env.VMM_MODEL_FIRST_SEED ?? 1);
const SEEDS_A_DATABASE = 500;
const ENOUGH_TO_MEET_EVERYTHING = 40;

const TAGS = ['delivered', 'in_summary', 'throttled', 'quiet_hours', 'not_needed'];
const MUST_COME_UP = [
  ...TAGS.map((how) => `alert ${how}`),
  ...['lose', 'crash', 'refuse', 'sleep'].map((what) => `fault ${what}`),
  ...['offline', 'cleaning_overdue', 'flavor_low'].map((type) => `rang ${type}`),
  'told in time',
];

test('the five promises of delivery hold', async (t) => {
  const seeds = Array.from({ length: SEEDS }, (_, index) => FIRST_SEED + index);
  const tally = {};
  while (seeds.length > 0) {
    const batch = seeds.splice(0, SEEDS_A_DATABASE);
    await t.test(`seeds ${batch[0]} to ${batch.at(-1)}`, async (subtest) => {
      const server = onServer(await startWorld(subtest));
      for (const seed of batch) {
        const seen = await playStory(seed % 20 === 0 ? server : inMemory(), seed).catch((cause) => {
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
