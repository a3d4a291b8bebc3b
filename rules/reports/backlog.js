import { DAY, MINUTE, SECOND } from '../time/units.js';
import {
  FURTHEST_BACK,
  isCurrent,
  likeliestError,
  LONGEST_RETRY,
  REPORTED_WITHIN,
  SAME,
  STEADY_FOR,
} from './senderClock.js';

// What a sender has delivered since a silence, kept to find where its clock jumped meanwhile.
//   since, heardAt  when its first part and its latest part arrived
//   before     {errorMs, seenAt, isSure}: the clock as the silence began; null at a first report
//   direction  1 if it comes oldest first, -1 if newest first, or 0 while that is not known
//   runs       {from, until, isLive, cleanings}: stretches of stated time with no jump in them
//   gaps       [from, until]: stretches of stated time that a clock put forward may have skipped
//   lastPart   {first, last, count, runs}: its times, and the runs that a retry of it starts from
//   hasSentAt  whether that part had one
// A run's `cleanings` tell by ID whether each may have been made in it, or was only carried into it.

const SILENCE = 10 * MINUTE;
// These bound what is stored. Past them, times are dated without the backlog's help.
const MOST_RUNS = 100;
const MOST_GAPS = 100;
const MOST_CLEANINGS = 300;

/** Whether a time is that of a clock which was not set after it started. */
export const isUnset = (stated, now) => stated < now - FURTHEST_BACK;

export const isInstant = ({ from, until }) => from === until;

export const spans = ({ from, until }, stated, slack = REPORTED_WITHIN) =>
  stated >= from - slack && stated <= until + slack;

const isShort = (step) => step >= 0 && step <= REPORTED_WITHIN;

/** How long after the silence began a time would be, had the clock not changed. */
export const intoSilence = ({ before }, stated) => stated - before?.errorMs - before?.seenAt;

/** A part that is sent again may have grown or shrunk at its end. */
function isRetry({ lastPart, runs }, times) {
  if (times.length === 0 || lastPart?.first !== times[0]) return false;
  if (times.length >= lastPart.count) return times[lastPart.count - 1] === lastPart.last;
  const step = times[0] - runs.at(-1)?.until;
  return step === 0 || !isShort(step);
}

/**
 * The backlog that a request belongs to, or null. `old` is the clock before that request, and
 * `hasJumped` says that its sentAt shows another.
 */
export function backlogOf(old, lastHeartbeat, times, hasJumped, now) {
  const { backlog, known, doubt } = old;
  if (backlog) {
    const pause = now - backlog.heardAt;
    const goesOn = pause <= REPORTED_WITHIN && !hasJumped;
    if (goesOn || (pause <= LONGEST_RETRY && isRetry(backlog, times))) return backlog;
  }
  const seenAt = Math.max(known.seenAt, lastHeartbeat);
  if (seenAt === 0 ? !isUnset(times[0], now) : now - seenAt <= SILENCE) return null;
  const errorMs = known.seenAt ? known.errorMs : likeliestError(old);
  const before = seenAt ? { errorMs, seenAt, isSure: !doubt } : null;
  return { since: now, heardAt: now, before, direction: 0, runs: [], gaps: null, lastPart: null };
}

const stepFrom = (run, stated, direction) =>
  direction < 0 ? run?.from - stated : stated - run?.until;

/** One time that interrupts a run is a stray, or a live report between two parts. */
function dropStray({ runs, direction, since }, stated) {
  const [earlier, last] = [runs.at(-2), runs.at(-1)];
  if (!earlier || !isInstant(last) || isShort(stepFrom(last, stated, direction))) return;
  const isFarOff = spans(earlier, stated, DAY) && !spans(last, stated, DAY);
  const mayBeBoot = isUnset(last.from, since) && last.from <= earlier.from + REPORTED_WITHIN;
  if (isFarOff || (!mayBeBoot && isShort(stepFrom(earlier, stated, direction)))) runs.pop();
}

/** The first short step shows it. That may have been the jump, so the next can turn it round. */
function findDirection(backlog, stated) {
  const { runs, direction } = backlog;
  const step = stated - runs.at(-1)?.from;
  if (step === 0 || !isShort(Math.abs(step)) || !isInstant(runs.at(-1))) return;
  const hasJustBegun = runs.length === 2 && isShort(runs[0].until - runs[0].from);
  if (direction === 0 || (hasJustBegun && backlog.hasSentAt)) backlog.direction = Math.sign(step);
}

/** Adds a report's time to the run that it goes on from, or to a new one, and returns that run. */
function extend(backlog, stated, isLive, now) {
  dropStray(backlog, stated);
  const { runs, before } = backlog;
  const run = runs.at(-1);
  findDirection(backlog, stated);
  const step = stepFrom(run, stated, backlog.direction);
  if (!isShort(step)) {
    const isLateCopy = run && Math.abs(intoSilence(backlog, stated)) <= SAME;
    const silence = before ? now - before.seenAt : FURTHEST_BACK;
    const isPause = step > 0 && step < silence && !run.isLive;
    if (isLateCopy || (isPause && isLive)) return null;
    if (!isPause) {
      runs.push({ from: stated, until: stated, isLive, cleanings: {} });
      return runs.at(-1);
    }
  }
  if (step > 0) backlog.direction ||= 1;
  const [from, until] = [Math.min(run.from, stated), Math.max(run.until, stated)];
  return Object.assign(run, { from, until, isLive: run.isLive && isLive });
}

/** Notes in `runOf`, and in the runs, where each of a reading's cleanings was seen. */
function noteCleanings(backlog, { statedAt: reportedAt, cleanings }, runOf) {
  const { runs } = backlog;
  const [earlier, last] = [runs.at(-2), runs.at(-1)];
  const mayBeStray = earlier && !(Math.abs(intoSilence(backlog, reportedAt)) < DAY);
  let room = MOST_CLEANINGS - runs.flatMap((run) => Object.keys(run.cleanings)).length;
  for (const cleaning of cleanings) {
    const { id, statedAt } = cleaning;
    const isOfEarlier = mayBeStray && spans(earlier, statedAt) && !spans(last, statedAt, DAY);
    const run = isOfEarlier ? earlier : last;
    if (!(id in run.cleanings) && room-- <= 0) continue;
    const isAhead = !isOfEarlier && statedAt > reportedAt + SECOND;
    run.cleanings[id] = run.cleanings[id] !== false && !isAhead;
    runOf.set(cleaning, run);
  }
}

/** A clock that was put forward by `jump` never showed the times that it skipped. */
function narrowGaps({ before, since, gaps }, jump, times) {
  let left = gaps ?? [[before.seenAt + before.errorMs, since + before.errorMs + jump]];
  for (const time of times) {
    const split = ([from, until]) => [
      [from, Math.min(time, until)],
      [Math.max(time, from), until],
    ];
    left = left.flatMap(split).filter(([from, until]) => until - from >= jump - SAME);
    if (left.length > MOST_GAPS) return [];
  }
  return left;
}

/**
 * Follows the readings of one request, from which `clock` has learnt already. Returns the `backlog`
 * with them, and `runOf`: a Map from readings and cleanings to their runs.
 */
export function followBacklog(earlier, clock, readings, hasSentAt, now) {
  const errorMs = likeliestError(clock);
  const isLive = (stated) => !clock.doubt && isCurrent(stated - errorMs, now);
  const isAfterSilence = (stated) => isLive(stated) && stated - errorMs > earlier.since + SAME;
  const late = readings.filter(({ statedAt }) => statedAt !== null && !isAfterSilence(statedAt));
  const runOf = new Map();
  if (late.length === 0) return { backlog: earlier, runOf };

  const times = late.map(({ statedAt }) => statedAt);
  const { runs: start } = isRetry(earlier, times) ? earlier.lastPart : earlier;
  const lastPart = { first: times[0], last: times.at(-1), count: times.length, runs: start };
  const runs = start.map((run) => ({ ...run, cleanings: { ...run.cleanings } }));
  const backlog = { ...earlier, runs, lastPart, hasSentAt };
  for (const reading of late) {
    const { statedAt, cleanings } = reading;
    const run = runs.length < MOST_RUNS && extend(backlog, statedAt, isLive(statedAt), now);
    if (run) runOf.set(reading, run);
    if (run && cleanings.length > 0) noteCleanings(backlog, reading, runOf);
  }
  const jump = errorMs - earlier.before?.errorMs;
  if (hasSentAt && jump > MINUTE) backlog.gaps = narrowGaps(earlier, jump, times);
  if (!times.every(isLive)) backlog.heardAt = now;
  return { backlog, runOf };
}

/** Whether the sender has caught up, or had nothing to catch up on, and sends live reports again. */
export function isOver({ known, backlog: { before, runs, heardAt } }, now) {
  if (now - heardAt < STEADY_FOR) return false;
  const late = runs.filter(({ isLive }) => !isLive);
  if (late.length === 0) return known.errorMs === before?.errorMs;
  return late.some(({ until }) => until - known.errorMs >= heardAt - REPORTED_WITHIN);
}

export const hasLateReports = (clock) => clock?.backlog?.runs.some(({ isLive }) => !isLive);

export const hasCleanings = ({ runs }) => runs.some((run) => Object.keys(run.cleanings).length > 0);
