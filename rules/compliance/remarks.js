import { dayAt, toDate, toDay } from '../time/days.js';
import { toIso } from '../time/units.js';
import { selectPlaces, wasThere } from './places.js';
import { Span } from './span.js';

const MOST_REMARKS_A_DAY = 20;

export const NO_SUCH_DAY = 'You have no log of this machine for that day';

export const toRemarkRecord = ({ id, day, text, at, userId, name }) => ({
  id,
  date: toDate(day),
  text,
  at: toIso(at),
  userId,
  name,
});

/** Where a machine last was on a date, among some of its places. Undefined before the date began. */
export function placeOn(date, places, now) {
  const day = toDay(date);
  const span = new Span({ from: day, to: day }, { now });
  return selectPlaces(places, span).findLast(
    (place) => wasThere(place, span) && day <= dayAt(now, place.timezone),
  );
}

// eslint-disable-next-line no-control-regex
const SPACES_AND_CONTROLS = /[\s\x00-\x1f\x7f]+/g;

/** A remark to store. It is one row of the log, so its text is made one line. */
export const newRemark = ({ id, date, text }, place, signature, now) => ({
  machineId: place.machineId,
  id,
  placementId: place.id,
  day: toDay(date),
  text: text.replace(SPACES_AND_CONTROLS, ' ').trim(),
  at: now,
  ...signature,
});

/** What is wrong with a new remark, given the machine's `others`, or undefined. */
export function remarkFault({ placementId, day, text }, others) {
  if (text === '') return 'A remark needs some text';
  const sameDay = others.filter((other) => other.placementId === placementId && other.day === day);
  if (sameDay.length >= MOST_REMARKS_A_DAY) {
    return `A machine's day takes at most ${MOST_REMARKS_A_DAY} remarks`;
  }
}
