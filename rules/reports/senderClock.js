import { DAY, HOUR, MINUTE, SECOND } from '../time/units.js';

// What is known of the clock that dates one machine's reports, be it the machine's or a relay's.
//   known   {errorMs, since, seenAt}: how far ahead it is, and when that was first and last seen
//   before  what was known until then, since a backlog may reach back past the change; or null
//   doubt   {errorMs, since, seenAt, count, isLikely, hasGuessed}: an error not yet proved; or null
//   backlog what has been delivered since a silence (see backlog.js), while more may come
// Times are dated by a doubt only if it `isLikely`, which an old time alone never is, because a
// backlog looks the same. `hasGuessed` says that some were, since the clock was last known.

/** Two clocks this close are the same. */
export const SAME = 30 * SECOND;
/** A current report may have been this long on its way. */
const LONGEST_DELAY = 2 * MINUTE;
/** No true time is older. */
export const FURTHEST_BACK = 730 * DAY;
/** A clock that shows an earlier time was never set. */
export const NEVER_SET_BEFORE = Date.UTC(2015, 0);
/** How long after something happened a machine that is in touch reports it. */
export const REPORTED_WITHIN = 15 * MINUTE;
/** The same times after this long are a new day of a clock that restarts, and no longer a retry. */
export const LONGEST_RETRY = 12 * HOUR;
export const STEADY_FOR = 45 * SECOND;

/** Such a clock counts from a fixed date at each start, so it states the same times again. */
export const isRestarting = (errorMs) => errorMs < -DAY;

/** A clock that was right at `seenAt`, or with 0 is only assumed to be. */
export const rightClock = (seenAt) => ({
  known: { errorMs: 0, since: 0, seenAt },
  before: null,
  doubt: null,
});

/** Whether `rightClock` says as much, so that nothing need be stored. */
export const isSimplyRight = ({ known, before, doubt, backlog }, now) =>
  known.errorMs === 0 && !doubt && !backlog && (!before || now - known.since > DAY);

export const likeliestError = ({ known, doubt }) => (doubt?.isLikely ? doubt : known).errorMs;

/** The error worth telling people about, or 0. */
export function noticeableError(clock) {
  const errorMs = likeliestError(clock);
  return Math.abs(errorMs) > LONGEST_DELAY ? errorMs : 0;
}

const isPossible = (time, until) => time <= until + SAME && time > until - FURTHEST_BACK;
export const isCurrent = (time, now) => time <= now + SAME && time >= now - LONGEST_DELAY;
const rounded = (errorMs, within = SAME) => (Math.abs(errorMs) <= within ? 0 : errorMs);

const confirmed = ({ known, before, doubt }, errorMs, now) => ({
  clock: { known: { errorMs, since: known.since, seenAt: now }, before, doubt: null },
  isRevised: doubt?.hasGuessed ?? false,
});

const changed = ({ known }, errorMs, since, now) => ({
  clock: {
    known: { errorMs, since, seenAt: now },
    before: known.seenAt ? known : null,
    doubt: null,
  },
  isRevised: true,
});

function observeSentAt(clock, sentAt, now) {
  const { known } = clock;
  // A narrower bound on the way back keeps an error near the bound from coming and going.
  const errorMs = rounded(sentAt - now, known.errorMs === 0 ? SAME : SAME / 3);
  if (Math.abs(errorMs - known.errorMs) <= SAME) return confirmed(clock, errorMs, now);
  const isRetry = sentAt - known.errorMs === known.seenAt && now - known.seenAt < LONGEST_RETRY;
  if (isRetry && isRestarting(known.errorMs)) return { clock, isRevised: false };
  return changed(clock, errorMs, now, now);
}

/** The time of a request that says most about the clock now. One stray time says nothing. */
function witnessOf(times, { errorMs }, now) {
  const last = times.at(-1);
  if (times.length === 1 || isCurrent(last - errorMs, now)) return last;
  if (isRestarting(errorMs) && isCurrent(last, now)) return last;
  const possible = times.filter((time) => isPossible(time - errorMs, now));
  const impossible = times.filter((time) => !isPossible(time - errorMs, now));
  const witnesses = impossible.length > 1 ? impossible : possible;
  const falls = witnesses.filter((time, index) => time < witnesses[index - 1]).length;
  const hasRestarted = isRestarting(witnesses[0] - now) && 2 * falls < witnesses.length;
  return hasRestarted ? witnesses.at(-1) : Math.max(...witnesses);
}

function isLikelyWrong(stated, known, now) {
  const time = stated - known.errorMs;
  if (!isPossible(time, now) || isCurrent(stated, now)) return true;
  const slack = now - time > LONGEST_RETRY ? REPORTED_WITHIN : -REPORTED_WITHIN;
  return isRestarting(known.errorMs) && time < known.seenAt + slack;
}

function newDoubt({ doubt }, errorMs, isLikely, now) {
  const hasGuessed = isLikely || Boolean(doubt?.hasGuessed);
  return { errorMs, since: now, seenAt: now, count: 1, isLikely, hasGuessed };
}

/** A backlog's lag shrinks and a retry's grows. Only a wrong clock's stays as it is. */
function nextDoubt(clock, stated, now) {
  const { known, doubt } = clock;
  const leeway = doubt && Math.min(MINUTE, Math.max(SAME / 2, (now - doubt.since) / 4));
  if (!doubt || Math.abs(stated - now - doubt.errorMs) > leeway) {
    return newDoubt(clock, stated - now, isLikelyWrong(stated, known, now), now);
  }
  return now - doubt.seenAt < SAME / 3 ? doubt : { ...doubt, seenAt: now, count: doubt.count + 1 };
}

function isSteady({ known, doubt }) {
  // A lag that is long, or was seen on both sides of a silence, could be a backlog's.
  const [lag, seenFor] = [known.errorMs - doubt.errorMs, doubt.seenAt - doubt.since];
  const mayBeBacklog = !doubt.isLikely && Math.max(lag, seenFor) > REPORTED_WITHIN;
  return seenFor >= STEADY_FOR && doubt.count >= (mayBeBacklog ? 3 : 2);
}

function observeAgreement(clock, stated, times, now) {
  const { known, doubt } = clock;
  const agreedBefore = doubt?.errorMs === known.errorMs;
  const isFirstReport = known.seenAt === 0 && times.length === 1 && !doubt;
  const isInTouch = now - known.seenAt <= REPORTED_WITHIN || isFirstReport;
  if (isInTouch || (agreedBefore && now - doubt.since >= STEADY_FOR)) {
    // Delay only ever makes a clock look slower.
    const errorMs = rounded(stated - now) && rounded(Math.max(known.errorMs, stated - now));
    return confirmed(clock, errorMs, now);
  }
  // After a silence, part of a backlog can look current by chance.
  const fresh = agreedBefore ? doubt : newDoubt(clock, known.errorMs, false, now);
  return { clock: { ...clock, doubt: fresh }, isRevised: false };
}

/**
 * Learns from one request that arrived at `now`, and returns `{clock, isRevised}`. `times` are its
 * reports' own, in the order sent. `isRelayRight` and `relayErrorMs` are what a relay's reports for
 * other machines show of its clock. With `isRevised`, what was dated since the old clock's
 * `known.seenAt` should be dated again.
 */
export function observeClock(clock, request, now) {
  const { sentAt = null, times, isRelayRight = false, relayErrorMs = 0 } = request;
  if (sentAt !== null) return observeSentAt(clock, sentAt, now);
  if (times.length === 0) return { clock, isRevised: false };
  const { known } = clock;
  const stated = witnessOf(times, known, now);
  if (isCurrent(stated - known.errorMs, now)) return observeAgreement(clock, stated, times, now);
  if (relayErrorMs !== 0 && isCurrent(stated - relayErrorMs, now)) {
    return changed(clock, relayErrorMs, clock.doubt?.since ?? now, now);
  }
  const doubted = { ...clock, doubt: nextDoubt(clock, stated, now) };
  const { errorMs, since, isLikely } = doubted.doubt;
  if (isRelayRight && !isLikely && known.errorMs === 0) return { clock, isRevised: false };
  if (!isSteady(doubted)) return { clock: doubted, isRevised: false };
  const best = Math.max(errorMs, stated - now);
  return changed(clock, isCurrent(now + best, now) ? 0 : best, since, now);
}

/** Whether a request stated the very time of the one before, as a retry or a stopped clock does. */
export const hasStoodStill = ({ doubt: earlier }, { doubt }) =>
  Boolean(earlier && doubt?.isLikely) &&
  earlier.since + earlier.errorMs === doubt.since + doubt.errorMs;

/**
 * Each error that the clock may have had, likeliest first, with the stretch in which it may have had
 * it, and in `seen` the stretch in which it is known to have.
 */
function erasOf({ known, before, doubt }, now) {
  const after = (earlier) => (earlier?.seenAt ? earlier.seenAt - REPORTED_WITHIN : -Infinity);
  const era = (errorMs, from, until, seen) => ({ errorMs, from, until, seen });
  const eras = [era(known.errorMs, after(before), now, before && known)];
  if (doubt?.isLikely) eras.unshift({ ...era(doubt.errorMs, after(known), now), isDoubted: true });
  if (before) eras.push(era(before.errorMs, after(before), Math.min(known.since, now), before));
  if (isRestarting(known.errorMs)) eras.push(era(0, now, now));
  return eras;
}

/** Unseen, a clock that restarts may have done so more than once. */
function isSureOf({ errorMs, seen, isDoubted }, at, { backlog }) {
  if (!seen || !isRestarting(errorMs)) return !isDoubted;
  if (backlog?.runs.length > 2) return at > seen.since + SAME && at <= seen.seenAt;
  return at >= seen.since - REPORTED_WITHIN && at <= seen.seenAt + REPORTED_WITHIN;
}

/** After a restart, a time in a backlog that seems to lie before its silence is a later boot's. */
function isOfLaterBoot({ errorMs }, stated, { known, doubt, backlog }) {
  const silentFrom = backlog?.before?.seenAt;
  const isUnchanged = errorMs === known.errorMs && known.since <= silentFrom && !doubt;
  return isRestarting(errorMs) && !isUnchanged && stated - errorMs < silentFrom;
}

/** `timing` is `stated`, `corrected`, or `estimated` when the clock's error is not certain. */
export const timeUnder = ({ errorMs, isSure }, stated, now) => ({
  at: Math.min(stated - errorMs, now),
  timing: !isSure ? 'estimated' : errorMs === 0 ? 'stated' : 'corrected',
});

/** The best `{at, timing}` for a time that arrived at `now`, or null if it cannot have been. */
export function bestTime(clock, stated, now) {
  const possible = erasOf(clock, now).filter(
    (era) => isPossible(stated - era.errorMs, era.until) && !isOfLaterBoot(era, stated, clock),
  );
  if (possible.length === 0) return null;
  const fitsBy = (margin) => (era) => stated - era.errorMs >= era.from + margin;
  const fitting = possible.filter(fitsBy(0));
  const rivals = fitting.length > 0 ? fitting : possible;
  const best = rivals.find(fitsBy(REPORTED_WITHIN)) ?? rivals[0];
  const { errorMs } = best;
  const agrees = (era) => Math.abs(era.errorMs - errorMs) <= MINUTE;
  const isSure = isSureOf(best, stated - errorMs, clock) && rivals.every(agrees);
  return timeUnder({ errorMs, isSure }, stated, now);
}
