import { randomLcg } from 'd3-random';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '../../time/units.js';

// One machine's true history, and the requests in which a bad clock and a bad network tell it.

export const INTERVAL_HOURS = 6;
const LENGTH = 36 * HOUR;
const ACT = 9 * HOUR;
const CLEANS_AFTER_BOOT = 10 * MINUTE;

function diceOf(seed) {
  // Neighbouring seeds would otherwise start alike.
  const random = randomLcg(Math.abs(Math.sin(seed)));
  const between = (least, most) => least + Math.floor(random() * (most - least));
  const pick = (...choices) => choices[between(0, choices.length)];
  const shuffled = (list) =>
    list
      .map((item) => [random(), item])
      .sort(([a], [b]) => a - b)
      .map(([, item]) => item);
  return { between, pick, shuffled, chance: (odds) => random() < odds };
}

/** How far ahead a clock is after it is set at `at`: right, off, nudged, or back in 1970. */
function nextError({ between, pick }, at, error, least) {
  const off = pick(-1, 1) * between(least, pick(HOUR, 12 * HOUR));
  const next = pick(0, off, off, -at, error > -DAY ? error + pick(-1, 1) * least : 0);
  return Math.abs(next - error) < least ? -at : next;
}

/** The power fails several times in one outage, and the clock starts from 1970 each time. */
function planReboots(dice, outage, { sendsSentAt, order }) {
  const { between, chance } = dice;
  const [settings, powerCuts] = [[], []];
  // Only their order can tell apart cleanings that state the same time.
  const isInOrder = order === 'oldest first' || (sendsSentAt && order === 'newest first');
  const cleansAtBoot = isInOrder && chance(0.7);
  for (let from = outage.from + between(0, HOUR); from < outage.until - HOUR;) {
    const at = from + between(MINUTE, 30 * MINUTE);
    powerCuts.push({ from, until: at });
    settings.push({ at, error: -at, cleansAtBoot });
    from = at + between(25 * MINUTE, 2 * HOUR);
  }
  // The network brings the time back with it.
  if (chance(0.5)) settings.push({ at: outage.until, error: 0 });
  return { settings, powerCuts };
}

/** Each act may hold an outage, power cuts in it, and changes of the clock. */
function planMishaps(dice, start, habits) {
  const { between, chance, pick } = dice;
  const { isRight, sendsSentAt } = habits;
  // Without sentAt, a small or short-lived lag is no different from a report that came late.
  const [least, lasts] = sendsSentAt ? [3 * MINUTE, 5 * MINUTE] : [20 * MINUTE, 30 * MINUTE];
  const settings = [{ at: start, error: isRight ? 0 : nextError(dice, start, -Infinity, least) }];
  const [outages, powerCuts] = [[], []];
  for (let act = start; act < start + LENGTH; act += ACT) {
    const from = act + between(80 * MINUTE, 2 * HOUR);
    const outage = { from, until: from + (chance(0.7) ? between(15 * MINUTE, 6 * HOUR) : 0) };
    outages.push(outage);
    const change = (at) =>
      settings.push({ at, error: nextError(dice, at, settings.at(-1).error, least) });
    const sometimes = (odds) => !isRight && chance(odds);
    if (sometimes(0.2)) change(from - between(lasts, 50 * MINUTE));
    if (sometimes(0.15)) {
      const reboots = planReboots(dice, outage, habits);
      settings.push(...reboots.settings);
      powerCuts.push(...reboots.powerCuts);
    } else {
      const cut = between(from, outage.until);
      const until = chance(0.2) ? between(cut, outage.until) : cut;
      powerCuts.push({ from: cut, until });
      if (sometimes(0.5)) change(pick(until, between(from, outage.until)));
    }
    if (sometimes(0.2)) change(outage.until + between(lasts, 35 * MINUTE));
  }
  return { outages, powerCuts, settings };
}

/** What the machine did and wrote down: `{cleanings, levels, written}`. */
function live(dice, start, stated, habits, { powerCuts, settings }) {
  const { between, pick, chance } = dice;
  const [cleanings, levels, written] = [[], [], []];
  const every = pick(4 * MINUTE, between(3 * MINUTE, 4.5 * MINUTE));
  let [nextCleaning, quantityPct, last] = [start + between(1, 3 * HOUR), 100, null];
  let bootCleaningAt;
  for (let at = start; at < start + LENGTH; at += every) {
    const cut = powerCuts.find(
      ({ from, until }) => at - every < from && from <= at && from < until,
    );
    if (cut) {
      at = cut.until + SECOND;
      const { cleansAtBoot } = settings.find((setting) => setting.at === cut.until) ?? {};
      if (nextCleaning < at) nextCleaning = at + between(0, HOUR);
      if (cleansAtBoot) {
        nextCleaning = bootCleaningAt = cut.until + CLEANS_AFTER_BOOT;
        last = null;
      }
      powerCuts = powerCuts.filter((other) => other !== cut);
    }
    const mayStray = habits.hasStrays && at > start && written.at(-1).isSound;
    const isSound = !(mayStray && chance(0.01));
    if (isSound && chance(0.02)) quantityPct = pick(0, 80, 100);
    levels.push({ at, quantityPct });
    const slots = [{ slot: 1, flavorName: 'Mocha', quantityPct }];
    const report = { at: toIso(stated(at)), slots };
    const isDone = at >= nextCleaning;
    if (isDone) {
      const result = chance(0.15) ? 'aborted' : 'complete';
      // The duration lets a test tell cleanings apart, but not those that state the same time.
      const durationMin = nextCleaning === bootCleaningAt ? 999 : cleanings.length;
      last = { at: toIso(stated(nextCleaning)), durationMin, result };
      cleanings.push({ ...last, at: nextCleaning, reportedAt: at });
      nextCleaning += between(HOUR, pick(4, 12) * HOUR);
    }
    if (last && (isDone || habits.repeatsCleaning)) report.cleanings = [last];
    if (!isSound) report.at = toIso(pick(Date.UTC(2099, 0), Date.UTC(1980, 0), at + 2 * DAY));
    written.push({ at, report, isSound });
  }
  return { cleanings, levels, written };
}

/** A backlog as requests: cut at random, and in the order of the machine's habit. */
function cutUp(dice, backlog, order) {
  const pieces = [];
  const left = order === 'newest first' ? [...backlog].reverse() : [...backlog];
  while (left.length > 0) {
    const piece = left.splice(0, dice.between(1, dice.pick(5, 40, 200)));
    // Another boot's piece that starts with the very same time is the twin of a retry.
    if (piece[0].at === pieces.at(-1)?.[0].at) pieces.at(-1).push(...piece);
    else pieces.push(piece);
  }
  return order === 'shuffled' ? dice.shuffled(pieces.map(dice.shuffled)) : pieces;
}

function send(dice, written, outages, stated, habits) {
  const requests = [];
  let [queue, acknowledged] = [[], []];
  for (const { at, report, isSound } of written) {
    // Nothing could tell where in a backlog a stray report's level belongs.
    const isHeld = outages.some(({ from, until }) => at >= from && at < until);
    queue.push(isSound || (!isHeld && queue.length === 0) ? report : { ...report, slots: [] });
    if (isHeld) continue;
    const pieces = cutUp(dice, queue, habits.order);
    // A reply that was lost, or a copy that was held up on the way.
    if (dice.chance(0.03)) pieces.push(pieces.at(-1));
    if (dice.chance(0.01) && acknowledged.length > 0) pieces.push(acknowledged);
    let sentAt = at;
    for (const piece of pieces) {
      const stamp = habits.sendsSentAt && { sentAt: toIso(stated(sentAt)) };
      const arrivedAt = sentAt + dice.between(1, SECOND);
      const reports = piece.map((each) => ({ ...each, ...stamp }));
      requests.push({ arrivedAt, reports });
      sentAt = arrivedAt;
    }
    requests.at(-1).bringsUpTo = at;
    [queue, acknowledged] = [[], isSound ? pieces[0] : []];
  }
  return requests;
}

/**
 * Returns the truth (`cleanings`, `levels`, `outages`, the clock's `settings`, what it `stated`
 * at a time, the reports as `written`) and the `requests`, each `{arrivedAt, reports}`. One that leaves nothing unsent `bringsUpTo` a true time.
 */
export function badClockStory(seed, start) {
  const dice = diceOf(seed);
  const { between, pick, chance } = dice;
  const isRight = chance(0.25);
  const sendsSentAt = chance(0.5);
  const habits = {
    isRight,
    sendsSentAt,
    fromRelay: chance(0.4),
    hasStrays: chance(0.3),
    repeatsCleaning: chance(0.3),
    order: pick('oldest first', 'oldest first', 'newest first', 'shuffled'),
  };
  const mishaps = planMishaps(dice, start, habits);
  const { outages, settings } = mishaps;
  // Up to 9 seconds a day, as a cheap crystal has it, or ten times that.
  const drift = isRight ? 0 : (between(-100, 100) * pick(1, 1, 10)) / 1e6;
  function stated(at) {
    const setting = settings.findLast((each) => each.at <= at);
    return Math.round(at + setting.error + (at - setting.at) * drift);
  }
  const { cleanings, levels, written } = live(dice, start, stated, habits, mishaps);
  const requests = send(dice, written, outages, stated, habits);
  return { ...habits, start, cleanings, levels, outages, settings, stated, written, requests };
}
