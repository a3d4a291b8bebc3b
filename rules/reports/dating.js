import { DAY, MINUTE, SECOND, toIso } from '../time/units.js';
import { BacklogTimes } from './backlogTimes.js';
import { bestTime, FURTHEST_BACK, NEVER_SET_BEFORE, SAME } from './senderClock.js';
import { addWarning } from './warnings.js';

// Puts the readings of one request, and their cleanings, on the server's clock.

/** A report's time, or null if no error of the sender's clock explains it. */
function dateReport(statedAt, inBacklog, clock, state, now) {
  if (statedAt === null) return now;
  if (state.clock === null && statedAt <= now && statedAt > now - DAY) return statedAt;
  const best = inBacklog ?? bestTime(clock, statedAt, now);
  if (best?.timing !== 'estimated' || !clock.doubt?.isLikely) return best?.at ?? null;
  // Each part of a backlog is guessed to end now, and must still come after the part before.
  return Math.min(now, Math.max(best.at, state.lastHeartbeat));
}

const isStray = ({ at }) => at === null;

/** A time that no clock explains takes its place from its neighbours, and never moves them. */
function dateStrays(readings, now) {
  const lastDated = readings.filter((reading) => !isStray(reading)).at(-1);
  let next = { at: lastDated?.at ?? now, wasStray: false };
  for (const reading of [...readings].reverse()) {
    const wasStray = isStray(reading);
    if (wasStray) {
      const gap = next.wasStray ? next.statedAt - reading.statedAt : 0;
      reading.at = next.at - (gap > 0 && gap < DAY ? gap : 0);
      addWarning(reading, 'at', `at cannot be ${toIso(reading.statedAt)}, so it was estimated`);
    }
    next = { ...reading, wasStray };
  }
}

/** For a time that no clock explains. Returns null if the cleaning is not to be kept. */
function guessCleaningTime({ statedAt, receivedAt: now }, reading, backlog) {
  const dated = `A cleaning is dated ${toIso(statedAt)}`;
  if (statedAt >= NEVER_SET_BEFORE && statedAt <= now - FURTHEST_BACK) {
    addWarning(reading, 'cleanings', `${dated}, over 2 years ago, and was not stored`);
    return null;
  }
  addWarning(reading, 'cleanings', `${dated}, which cannot be right, so its time was estimated`);
  const age = (reading.statedAt ?? -Infinity) - statedAt;
  let at = reading.at - (age > 0 && age < DAY ? age : 0);
  const silentFrom = backlog?.before?.seenAt;
  if (at < silentFrom + MINUTE) at = Math.round((silentFrom + backlog.since) / 2);
  return { at, timing: 'estimated', isGuess: true };
}

function dateCleanings(reading, clock, times, runOf) {
  reading.cleanings = reading.cleanings.flatMap((cleaning) => {
    Object.assign(cleaning, times?.identify(cleaning, runOf.get(cleaning)));
    const dated =
      times?.timeOf(cleaning) ??
      bestTime(clock, cleaning.statedAt, cleaning.receivedAt) ??
      guessCleaningTime(cleaning, reading, clock.backlog);
    return dated ? Object.assign(cleaning, dated) : [];
  });
}

/** Those that cannot be the live report: strays, and what comes newest first from behind a jump. */
function olderReadings(readings, runOf, { direction, runs: [first] }) {
  const isBehindJump = (reading) => direction < 0 && (runOf.get(reading) ?? first) !== first;
  return new Set(readings.filter((reading) => isStray(reading) || isBehindJump(reading)));
}

/** Whatever is guessed of the rest of a backlog, the report that states `sentAt` is the newest. */
function keepLiveReportNewest(readings, older, { before, since }, sentAt, request) {
  const { arrivedAt: now, fromRelay } = request;
  for (const reading of readings) {
    const age = sentAt - reading.statedAt;
    const isLive = age > -SECOND && age < SAME;
    if (isLive && reading === readings.at(-1) && !older.has(reading)) reading.at = now;
    else if (older.has(reading) || (reading.at === now && reading.statedAt > sentAt + SECOND)) {
      reading.at = Math.max(before?.seenAt ?? 0, Math.min(reading.at, since - MINUTE));
    }
    if (fromRelay) reading.heartbeat = isLive ? now - Math.max(0, age) : reading.at;
  }
}

/** `runOf` is that of `followBacklog`, if the request is part of a backlog. */
export function dateReadings(readings, request, sentAt, clock, runOf, state) {
  const { arrivedAt: now, fromRelay } = request;
  const times = runOf && new BacklogTimes(clock);
  for (const reading of readings) {
    const inBacklog = times?.timeIn(runOf.get(reading), reading.statedAt, now);
    reading.at = dateReport(reading.statedAt, inBacklog, clock, state, now);
  }
  const older = times && olderReadings(readings, runOf, clock.backlog);
  if (readings.some(isStray)) dateStrays(readings, now);
  if (fromRelay) for (const reading of readings) reading.heartbeat = reading.at;
  if (times && sentAt !== null)
    keepLiveReportNewest(readings, older, clock.backlog, sentAt, request);
  for (const reading of readings) {
    if (reading.cleanings.length > 0) dateCleanings(reading, clock, times, runOf);
  }
}
