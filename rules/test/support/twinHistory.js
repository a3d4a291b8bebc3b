import { MINUTE } from '../../time/units.js';

/**
 * Whether another history, with this cleaning at another time, gives the same requests as a
 * `badClockStory` that has sentAt. It goes by the truth alone, and shares no code with the rules.
 * rules/test/twinHistories.test.js spells out a pair of each kind.
 */
export function hasTwin({ settings, requests, written, stated, order }, cleaning) {
  const sentAt = requests.map(({ bringsUpTo }) => bringsUpTo).filter(Boolean);
  const from = sentAt.findLast((at) => at < cleaning.at);
  const until = sentAt.find((at) => at >= cleaning.at);
  const changes = settings.filter(({ at }) => at > from && at <= until);
  if (changes.length === 0) return false;

  // Nothing was sent under a setting that came and went, so nothing says when it began.
  const isOld = cleaning.at < changes[0].at;
  if (!isOld && cleaning.at < changes.at(-1).at) return true;

  const jump = stated(until) - until - (stated(from) - from);
  const otherTime = cleaning.at + (isOld ? -jump : jump);
  if (otherTime < from - MINUTE || otherTime > until + MINUTE) return false;

  const reports = written.filter(({ at, isSound }) => isSound && at >= from && at <= until);
  const times = reports.map(({ at }) => stated(at));
  const steps = times.slice(1).map((time, index) => time - times[index]);
  // A jump forward may hide in any pause that is as long. Only the order shows a jump back.
  if (jump > 0) return steps.filter((step) => step >= jump - MINUTE).length > 1;
  return order === 'shuffled' || steps.every((step) => step >= 0);
}

/**
 * The clock's changes between two times that a shuffled backlog hides. Until all of it has arrived,
 * its reports do not show which level came last, and those of two boots never do.
 */
export const shuffledChanges = ({ settings, order, outages }, from, until) =>
  order === 'shuffled' && outages.some((outage) => outage.until > from && outage.from < until)
    ? settings.filter(({ at }) => at > from && at <= until)
    : [];
