import { DAY, HOUR, MINUTE } from '../time/units.js';
import { intoSilence, isInstant, isUnset } from './backlog.js';
import { isRestarting, REPORTED_WITHIN, SAME } from './senderClock.js';

// Which setting of the clock each part of `clock.backlog` was stated under: the one before the
// silence, the one after, or that of a boot in between. A setting is `{errorMs, isSure}`, or null
// where the backlog adds nothing to what a time says by itself.

/** A run of a clock that restarts may be an earlier boot's, if it stops short of the present. */
const reachesPresent = ({ until }, errorMs, { since }) =>
  !isRestarting(errorMs) || until - errorMs >= since - REPORTED_WITHIN;

/** The runs that show the clock's past, oldest first. */
export function tellingRuns(clock) {
  const { runs, direction, before, since } = clock.backlog;
  const ends = [before?.seenAt + before?.errorMs, since + clock.known.errorMs, since];
  const isStray = (run) => {
    const others = runs.filter((other) => other !== run).map(({ from }) => from);
    return ![...ends, ...others].some((time) => Math.abs(time - run.from) < DAY);
  };
  const telling = runs.filter((run) => !isInstant(run) || !isStray(run));
  if (direction < 0) return telling.reverse();
  // A live report that went ahead of the backlog is no part of its order.
  return telling[0]?.isLive ? telling.slice(1) : telling;
}

/** With no jump in it, a run is on one side if the other cannot explain one of its ends. */
function settingOfOnlyRun(run, { known: { errorMs }, doubt, backlog }) {
  const { before, heardAt, direction } = backlog;
  const hasGoneBack = !before || errorMs < before.errorMs - MINUTE;
  if (doubt || !hasGoneBack) return null;
  const startsAfter = intoSilence(backlog, run.from);
  const endsBefore = heardAt - (run.until - errorMs);
  const [mayBeOld, mayBeNew] = [startsAfter >= -SAME, endsBefore >= -SAME];
  if (!mayBeOld) {
    const isSure = (before?.isSure ?? true) && reachesPresent(run, errorMs, backlog);
    return mayBeNew ? { errorMs, isSure } : null;
  }
  if (!mayBeNew) return before;
  const isJumpToCome = direction >= 0 && startsAfter <= REPORTED_WITHIN && endsBefore > MINUTE;
  return isJumpToCome ? { ...before, isSure: false } : null;
}

/** Boots in which nothing was sent share the time from `start` to `end`, if there is room. */
function spreadBoots(boots, epoch, start, end) {
  const uptimes = boots.map(({ until }) => until - epoch);
  const spare = end - start - uptimes.reduce((sum, uptime) => sum + uptime, 0);
  if (spare < -SAME) return null;
  const pause = Number.isFinite(spare) ? spare / (boots.length + 1) : 0;
  let bootedAt = end;
  const settings = uptimes.reverse().map((uptime) => {
    bootedAt -= pause + uptime;
    return { errorMs: Math.round(epoch - bootedAt), isSure: false };
  });
  return settings.reverse();
}

/** The setting of each of the `tellingRuns`, or null if their order is not that of the clock. */
export function settingsOf(runs, clock) {
  const { known, doubt, backlog } = clock;
  const { before, since, heardAt, direction, hasSentAt } = backlog;
  const [first, last] = [runs[0], runs.at(-1)];
  const isPastBoot = first && isUnset(first.from, since) && !doubt && !isRestarting(known.errorMs);
  if (runs.length <= 1 && !isPastBoot) return runs.map((run) => settingOfOnlyRun(run, clock));
  const epoch = Math.min(...runs.map(({ from }) => from));
  const hasRestarted = isUnset(epoch, since);
  // With nothing to explain them, falls in time are only reports that came out of order.
  const hasGoneBack = !doubt && known.errorMs < before?.errorMs;
  if (!(hasRestarted || hasGoneBack) || (direction < 0 && !hasSentAt)) return null;

  const silentFrom = before?.seenAt ?? -Infinity;
  const fits = ({ from, until }, errorMs, end) =>
    from - errorMs >= silentFrom - SAME && until - errorMs <= end + SAME;
  const isBoot = (run) =>
    hasRestarted && run.from - epoch <= (isInstant(run) ? REPORTED_WITHIN : HOUR);
  // Until the clock is known again, its last run is taken to end now.
  const errorMs = doubt ? last.until - heardAt : known.errorMs;
  const isFirstOld = before !== null && fits(first, before.errorMs, since);
  const isLastNew = fits(last, errorMs, Math.max(heardAt, known.seenAt));
  const head = isFirstOld ? [before] : isBoot(first) || !hasRestarted ? [] : [null];
  const boots = runs.slice(head.length, isLastNew ? -1 : runs.length);
  const start = isFirstOld ? first.until - before.errorMs : silentFrom;
  const end = isLastNew ? last.from - errorMs : heardAt;
  const between = boots.every(isBoot) && spreadBoots(boots, epoch, start, end);
  if (!between) return null;
  if (!isLastNew) return [...head, ...between];

  const isSure = !doubt && (before?.isSure ?? true) && reachesPresent(last, errorMs, backlog);
  const mayBeRight = doubt && !isUnset(last.from, since);
  return [...head, ...between, mayBeRight ? null : { errorMs, isSure }];
}

/** For a clock that was put forward: whether there is room for the jump after a time, or before. */
export function settingByGaps({ known, backlog }, stated) {
  const { before, gaps, direction, runs } = backlog;
  if (!gaps?.length || isRestarting(before.errorMs) || intoSilence(backlog, stated) < 0)
    return null;
  const least = known.errorMs - before.errorMs - SAME;
  const mayBeOld = gaps.some(([from, until]) => until - Math.max(from, stated) >= least);
  const mayBeNew = gaps.some(([from, until]) => Math.min(until, stated) - from >= least);
  if (!mayBeOld && !mayBeNew) return null;
  // What comes in order after a gap has probably crossed the jump.
  const isOld = mayBeOld && (!mayBeNew || (direction < 0 && runs.length <= 2));
  return { errorMs: (isOld ? before : known).errorMs, isSure: mayBeOld !== mayBeNew };
}
