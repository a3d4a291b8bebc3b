import { OFFLINE_AFTER } from '../detection/connectivity.js';
import { OVERDUE_AFTER } from '../machines/cleaning.js';
import { toCleaningRecord } from '../machines/machineRecords.js';
import { dayAt, offsetAt, startOfDay, toDate } from '../time/days.js';
import { DAY, HOUR, MINUTE, toIso } from '../time/units.js';
import { between, eachDay, toStretch } from './stretches.js';

// The rows of a cleaning log, and their words.

const twoDigits = (number) => String(Math.floor(number)).padStart(2, '0');
const clockText = (ms) => `${twoDigits(ms / HOUR)}:${twoDigits((ms % HOUR) / MINUTE)}`;

function offsetText(offset) {
  const size = Math.round(Math.abs(offset) / MINUTE) * MINUTE;
  return `UTC${offset < 0 ? '-' : '+'}${clockText(size)}`;
}

function localTime(at, zone) {
  const day = dayAt(at, zone);
  const start = startOfDay(day, zone);
  const clocksChange = startOfDay(day + 1, zone) - start !== DAY;
  const offset = clocksChange ? offsetAt(at, zone) : day * DAY - start;
  return { date: toDate(day), time: clockText(at + offset - day * DAY), offset };
}

function dateAndTime(at, zone) {
  const { date, time } = localTime(at, zone);
  return `${date} ${time}`;
}

const sentences = (...parts) => parts.filter(Boolean).join('. ');

// A restart that is too short for a machine to go offline in hides nothing.
const isLong = ({ start, end }) => end - start >= OFFLINE_AFTER;

const dayRow = (date, result, note) => ({
  date,
  result,
  at: null,
  time: null,
  utcOffset: null,
  durationMin: null,
  note,
  recordedBy: null,
  userId: null,
  cleaningId: null,
});

function timedRow(at, zone, result, note) {
  const { date, time, offset } = localTime(at, zone);
  const row = dayRow(date, result, note);
  return Object.assign(row, { at: toIso(at), time, utcOffset: offsetText(offset) });
}

const TIMING_NOTES = {
  corrected: 'Time corrected: machine clock was wrong',
  estimated: 'Time estimated: machine clock could not be trusted',
};

export function runRow({ cleaning, placement: { timezone }, isLate }) {
  const { at, result, timing, userId, name, receivedAt, withdrawnAt } = cleaning;
  const note = sentences(
    isLate && 'Late',
    TIMING_NOTES[timing],
    userId && `Recorded by hand by ${name} on ${dateAndTime(receivedAt, timezone)}`,
    withdrawnAt && `Withdrawn on ${dateAndTime(withdrawnAt, timezone)}`,
    cleaning.note,
  );
  const row = timedRow(at, timezone, withdrawnAt ? 'withdrawn' : result, note);
  row.durationMin = cleaning.durationMin;
  if (!userId) return row;
  return Object.assign(row, {
    recordedBy: name,
    userId,
    cleaningId: toCleaningRecord(cleaning).id,
  });
}

/** The verdict on a day, unless its runs say it all. */
export function verdictRow({ date, status, done, expected, isRunning }, tally, { down }) {
  const { dueTimes, placement, unknown } = tally;
  const times = dueTimes.map((dueAt) => localTime(dueAt, placement.timezone).time);
  const lapses = times.length > 0 && `Due at ${times.join(', ')} and not cleaned within 4 hours`;
  if (status === 'no_data' && !isRunning) {
    return dayRow(date, 'no_data', 'The machine was silent all day');
  }
  if (lapses) {
    const isMissed = !isRunning && done < expected;
    const wasDown = (dueAt) =>
      between(down.filter(isLong), dueAt, dueAt + OVERDUE_AFTER).length > 0;
    const note = sentences(
      isMissed && `${done} of ${expected} done`,
      lapses,
      dueTimes.some(wasDown) && 'The monitoring service was down then, and could remind nobody',
    );
    return dayRow(date, isMissed ? 'missed' : 'overdue', note);
  }
  if (status === 'overdue' || tally.isOverdue)
    return dayRow(date, 'overdue', 'Still to be cleaned');
  if (unknown > 0) {
    return dayRow(date, 'service_down', 'A cleaning could not be reported, and is not counted');
  }
  if (done === 0 && tally.credited > 0) {
    return dayRow(date, 'on_schedule', 'No cleaning was overdue');
  }
}

/** A row for each day's part of a stretch, as far as it is past and at the placement. */
function stretchRows(stretch, placement, span, result, describe) {
  const { timezone } = placement;
  const days = span.in(timezone);
  const shown = between([stretch], days.start, Math.min(days.end, placement.endedAt ?? Infinity));
  const rows = [];
  eachDay(between(shown, placement.startedAt, Infinity), timezone, (day, { start, end }, dayMs) => {
    const until = end === startOfDay(day + 1, timezone) ? '24:00' : localTime(end, timezone).time;
    const when = end - start === dayMs ? 'all day' : `until ${until}`;
    rows.push(timedRow(start, timezone, result, describe(when)));
  });
  return rows;
}

/** When the machine was paused at a placement, and when the service could not hear it. */
export function absenceRows({ pauses, firstHeartbeat }, placement, span) {
  const paused = pauses.flatMap((pause) => {
    const describe = (when) => `Out of service ${when}, set by ${pause.name}: ${pause.reason}`;
    const rows = stretchRows(toStretch(pause), placement, span, 'paused', describe);
    return rows.map((row) => Object.assign(row, { recordedBy: pause.name }));
  });
  const down = between(span.down, firstHeartbeat ?? Infinity, Infinity)
    .filter(isLong)
    .flatMap((stretch) => {
      const describe = (when) => `The monitoring service was down ${when}`;
      return stretchRows(stretch, placement, span, 'service_down', describe);
    });
  return [...paused, ...down];
}

const follows = (before, after) =>
  before?.storeId === after?.storeId && before.endedAt === after.startedAt;

/** How a placement began and ended. The other store may be another account's, and is not named. */
export function placementRows({ placements }, placement, span) {
  const { startedAt, endedAt, timezone, cleaningIntervalHours: hours } = placement;
  const lasting = placements.filter((each) => each.endedAt !== each.startedAt);
  const index = lasting.indexOf(placement);
  if (index < 0) return [];
  const [before, after] = [lasting[index - 1], lasting[index + 1]];
  const { start, end } = span.in(timezone);
  const rows = [];
  const add = (at, result, note) =>
    at >= start && at < end && rows.push(timedRow(at, timezone, result, note));
  if (before && !follows(before, placement)) add(startedAt, 'arrived', 'Placed at this store');
  else if (before && before.cleaningIntervalHours !== hours) {
    add(startedAt, 'interval', `Every ${hours} h, no longer ${before.cleaningIntervalHours} h`);
  }
  if (endedAt !== null && !follows(placement, after)) {
    add(endedAt, 'left', 'Moved away or removed');
  }
  return rows;
}

export const remarkRow = ({ day, text, name, at, userId }, zone) => ({
  ...dayRow(toDate(day), 'remark', `${text} (${name}, ${dateAndTime(at, zone)})`),
  recordedBy: name,
  userId,
});
