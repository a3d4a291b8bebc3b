import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MonitoredMachine } from '../../memory/monitoredMachine.js';
import { HOUR, MINUTE } from '../time/units.js';
import { badClockStory, INTERVAL_HOURS } from './support/badClockStory.js';
import { MACHINE, START } from './support/timeline.js';
import { hasTwin, shuffledChanges } from './support/twinHistory.js';

const SEEDS = Number(process.env.VMM_MODEL_SEEDS ?? 200);
const FIRST_SEED = Number(process.env.VMM_MODEL_FIRST_SEED ?? 1);

/** By type, each `{from, until}` in which the problem truly held. */
function trueProblems({ start, cleanings, levels }) {
  const done = [start, ...cleanings.filter((c) => c.result === 'complete').map((c) => c.at)];
  const lateBy = (hours) =>
    done
      .map((at, index) => ({ from: at + hours * HOUR, until: done[index + 1] ?? Infinity }))
      .filter(({ from, until }) => from < until);
  const empty = [];
  for (const { at, quantityPct } of levels) {
    const isOpen = empty.at(-1)?.until === Infinity;
    if (quantityPct === 0 && !isOpen) empty.push({ from: at, until: Infinity });
    if (quantityPct > 0 && isOpen) empty.at(-1).until = at;
  }
  return {
    cleaning_due: lateBy(INTERVAL_HOURS),
    cleaning_overdue: lateBy(INTERVAL_HOURS + 4),
    flavor_empty: empty,
  };
}

/** Plays the requests, and notes what is open and what was raised whenever nothing is unsent. */
function play({ requests, fromRelay }) {
  let lastId = 0;
  const machine = { ...MACHINE, cleaningIntervalHours: INTERVAL_HOURS };
  const entry = new MonitoredMachine(machine, () => ++lastId);
  const moments = [];
  let raised = [];
  for (const { arrivedAt, reports, bringsUpTo } of requests) {
    const own = reports.map((report) => ({ machineId: MACHINE.id, ...report }));
    const { changes } = entry.monitor(entry.read(own, arrivedAt, { fromRelay }), arrivedAt);
    raised.push(...changes.filter((change) => change.raised).map(({ type }) => type));
    if (bringsUpTo === undefined) continue;
    moments.push({ at: bringsUpTo, raised, open: entry.state.problems.map(({ type }) => type) });
    raised = [];
  }
  return { entry, moments };
}

/** Returns the cleanings at their true times, or where those cannot be known, as estimated. */
function checkCleanings(story, entry) {
  const idOf = ({ durationMin, result }) => `${durationMin} ${result}`;
  const inOrder = (list) => [...list].sort((a, b) => idOf(a).localeCompare(idOf(b)) || a.at - b.at);
  const [stored, made] = [inOrder(entry.cleanings.values()), inOrder(story.cleanings)];
  assert.deepEqual(stored.map(idOf), made.map(idOf), 'each is stored once');
  return stored.map(({ at, timing }, index) => {
    const truth = made[index];
    const isKnowable = story.isRight || (story.sendsSentAt && !hasTwin(story, truth));
    const error = Math.abs(at - truth.at);
    const text = `cleaning ${index} is ${timing}, and off by ${error} ms`;
    // Without sentAt, 2 minutes of lag may be the network's.
    if (isKnowable) assert.ok(error <= MINUTE, text);
    else if (timing !== 'estimated') assert.ok(error <= (story.sendsSentAt ? 1 : 3) * MINUTE, text);
    if (story.isRight) assert.equal(timing, 'stated', text);
    const { bringsUpTo } = story.requests.find((request) => request.bringsUpTo >= truth.at) ?? {};
    return isKnowable ? truth : { ...truth, at: Math.min(at, bringsUpTo) };
  });
}

function checkAlerts(story, moments) {
  const truth = Object.entries(trueProblems(story));
  moments.forEach(({ at, raised, open }, index) => {
    const before = moments[index - 1]?.at ?? at;
    const wasOffline = at - before > 10 * MINUTE;
    const count = (type) => raised.filter((each) => each === type).length;
    assert.equal(
      count('offline'),
      Number(wasOffline),
      `offline alerts by minute ${(at - START) / MINUTE}`,
    );
    assert.ok(!open.includes('offline'));
    for (const [type, stretches] of truth) {
      const hidden =
        type === 'flavor_empty' ? shuffledChanges(story, moments[index - 2]?.at, at) : [];
      if (hidden.some((setting) => setting.error === -setting.at)) continue;
      const text = `${type} at minute ${(at - START) / MINUTE}`;
      const isNear = (time) => type !== 'flavor_empty' && Math.abs(time - at) < 2 * MINUTE;
      const holds = stretches.some(({ from, until }) => from <= at && at < until);
      if (!stretches.some(({ from }) => isNear(from)))
        assert.equal(open.includes(type), holds, text);
      // A deadline may pass while the cleaning that met it is still unsent.
      const isStart = ({ from }) => from > before - 2 * MINUTE && from < at + 2 * MINUTE;
      const isEnd = ({ at: cleanedAt }) => cleanedAt > before && cleanedAt <= at;
      const mayMiss = type === 'flavor_empty' ? hidden.length : story.cleanings.some(isEnd);
      assert.ok(count(type) <= stretches.filter(isStart).length + mayMiss, `alerts for ${text}`);
    }
  });
}

function checkPastProblems(story, entry, end) {
  const truth = trueProblems(story);
  const isLong = ({ from, until }) => Math.min(until, end) - from > 5 * MINUTE;
  const isSame = (a) => (b) =>
    Math.abs(a.from - b.from) <= MINUTE &&
    (a.until === b.until || Math.abs(a.until - b.until) <= MINUTE);
  for (const type of ['cleaning_due', 'cleaning_overdue']) {
    const stored = [...entry.problems]
      .filter((problem) => problem.type === type)
      .map(({ startedAt, endedAt }) => ({ from: startedAt, until: endedAt ?? Infinity }));
    for (const real of truth[type].filter(isLong))
      assert.ok(stored.some(isSame(real)), `a ${type} is missing`);
    for (const kept of stored.filter(isLong))
      assert.ok(truth[type].some(isSame(kept)), `a ${type} never was`);
  }
}

test(`${SEEDS} machines with bad clocks and networks lose and misdate nothing`, () => {
  const failures = [];
  for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed++) {
    const story = badClockStory(seed, START);
    const { entry, moments } = play(story);
    try {
      story.cleanings = checkCleanings(story, entry).sort((a, b) => a.at - b.at);
      if (!story.isRight && !story.sendsSentAt) continue;
      checkAlerts(story, moments);
      checkPastProblems(story, entry, moments.at(-1).at);
    } catch (error) {
      failures.push(`Seed ${seed}: ${error.message.split('\n')[0]}`);
    }
  }
  assert.equal(failures.join('\n'), '');
});
