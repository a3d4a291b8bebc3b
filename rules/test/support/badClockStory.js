import { randomLcg } from 'd3-random';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '../../time/units.js';

// One machine's true history, and the requests in which a bad clock and a bad network tell it.

export const INTERVAL_HOURS = 6;
const LENGTH = 36 * HOUR;
// Mishaps are this far apart, so that the clock is seen at rest between two of them.
const ACT = 9 * HOUR;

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

/** How far ahead a clock is after it is set at `at`: right, off, or back in 1970. */
function nextError({ between, pick }, at, error) {
  const off = pick(-1, 1) * between(20 * MINUTE, pick(HOUR, 12 * HOUR));
  const next = pick(0, off, off, -at);
  return Math.abs(next - error) < 20 * MINUTE ? -at : next;
}

/** Each act may hold an outage and a change of the clock. Returns `{outages, settings}`. */
function planMishaps(dice, start, isRight) {
  const { between, chance } = dice;
  const settings = [{ at: start, error: isRight ? 0 : nextError(dice, start, Infinity) }];
  const outages = [];
  for (let act = start; act < start + LENGTH; act += ACT) {
    const from = act + between(HOUR, 2 * HOUR);
    const outage = chance(0.6) && { from, until: from + between(15 * MINUTE, 6 * HOUR) };
    if (outage) outages.push(outage);
    if (isRight || chance(0.5)) continue;
    const at = act + between(HOUR, 8 * HOUR);
    const isUnseen = outage && at > from - 30 * MINUTE && at < outage.until + 30 * MINUTE;
    settings.push({ at, error: nextError(dice, at, settings.at(-1).error), isUnseen });
  }
  return { outages, settings };
}

/** What the machine did and wrote down: `{cleanings, levels, written}`. */
function live(dice, start, stated, habits) {
  const { between, pick, chance } = dice;
  const [cleanings, levels, written] = [[], [], []];
  const every = between(3 * MINUTE, 4.5 * MINUTE);
  let [nextCleaning, quantityPct, last] = [start + between(1, 3 * HOUR), 100, null];
  for (let at = start; at < start + LENGTH; at += every) {
    const mayStray = habits.hasStrays && at > start && written.at(-1).isSound;
    const isSound = !(mayStray && chance(0.01));
    if (isSound && chance(0.02)) quantityPct = pick(0, 80, 100);
    levels.push({ at, quantityPct });
    const slots = [{ slot: 1, flavorName: 'Mocha', quantityPct }];
    const report = { at: toIso(stated(at)), slots };
    const isDone = at >= nextCleaning;
    if (isDone) {
      const result = chance(0.15) ? 'aborted' : 'complete';
      // The duration tells the cleanings apart.
      last = { at: toIso(stated(nextCleaning)), durationMin: cleanings.length, result };
      cleanings.push({ ...last, at: nextCleaning, reportedAt: at });
      nextCleaning += between(HOUR, 12 * HOUR);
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
  while (left.length > 0) pieces.push(left.splice(0, dice.between(1, dice.pick(5, 40, 200))));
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
 * Returns the truth (`cleanings`, `levels`, `outages`, the clock's `settings`) and the `requests`,
 * each `{arrivedAt, reports}`. One that leaves nothing unsent `bringsUpTo` a true time.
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
  const { outages, settings } = planMishaps(dice, start, isRight);
  // Up to 9 seconds a day, as a cheap crystal has it, or ten times that.
  const drift = isRight ? 0 : (between(-100, 100) * pick(1, 1, 10)) / 1e6;
  function stated(at) {
    const setting = settings.findLast((each) => each.at <= at);
    return Math.round(at + setting.error + (at - setting.at) * drift);
  }
  const { cleanings, levels, written } = live(dice, start, stated, habits);
  const requests = send(dice, written, outages, stated, habits);
  return { ...habits, start, cleanings, levels, outages, settings, requests };
}
