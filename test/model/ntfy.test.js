import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { NTFY_MISSING, startLine, startNtfy } from '../../server/test/support/ntfy.js';
import { startWorld } from '../../server/test/support/world.js';
import { onServer } from './backends.js';
import { Play } from './playStory.js';
import * as promises from './promises.js';
import ShakyNtfy from './ShakyNtfy.js';
import { storyOf } from './story.js';

// The stories of delivery.test.js, with ntfy as a third device that has its turn after every step.
const SEEDS = Number(process.env.VMM_MODEL_SEEDS ?? 10);
const FIRST_SEED = Number(process.env.VMM_MODEL_FIRST_SEED ?? 1);
const ENOUGH_TO_MEET_EVERYTHING = 10;

const FAULTS = ['down', 'loseReply', 'crashBefore', 'crashAfter'];
const LONGEST_FAULT = 6;

/** The fault for each step. One lasts several steps, so an outage may take hours. */
function faultsOf(seed, numRuns) {
  const spell = fc.tuple(
    fc.constantFrom(null, null, ...FAULTS),
    fc.integer({ min: 1, max: LONGEST_FAULT }),
  );
  return fc
    .sample(spell, { seed, numRuns, unbiased: true })
    .flatMap(([fault, steps]) => new Array(steps).fill(fault));
}

async function playWithNtfy(world, line, seed) {
  const play = new Play(onServer(world), seed);
  await play.start();
  const ntfy = new ShakyNtfy(world, line, [...play.phones]);
  play.phones.push(ntfy);
  await play.ask('put', '/preferences', { ntfy: true });

  const story = storyOf(seed);
  const faults = faultsOf(seed, story.length);
  for (const [index, step] of story.entries()) {
    await play[step.kind](step);
    await ntfy.sync(faults[index]);
    await play.checkThrottled();
  }
  await play.catchUp();

  const [alerts, { phones }] = [await play.alerts(), play];
  promises.assertNotTooMany(phones);
  promises.assertToldMeansShown(alerts, phones);
  promises.assertNoneLost(alerts, phones, play.everMuted, world.clock.now());
  phones.forEach(promises.assertNoneTwice);
  await play.ask('put', '/preferences', { ntfy: false });
  return ntfy.struck;
}

test(
  'the promises hold with ntfy, through crashes and outages',
  { skip: NTFY_MISSING },
  async (t) => {
    const world = await startWorld(t);
    const line = await startLine(t, (await startNtfy(t)).url);
    const struck = new Set();
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed++) {
      const faults = await playWithNtfy(world, line, seed).catch((cause) => {
        const replay = `VMM_MODEL_FIRST_SEED=${seed} VMM_MODEL_SEEDS=1`;
        throw new Error(`${cause.message}\nTo play it again: ${replay}`, { cause });
      });
      for (const fault of faults) struck.add(fault);
    }
    if (SEEDS >= ENOUGH_TO_MEET_EVERYTHING) assert.deepEqual(struck, new Set(FAULTS));
  },
);
