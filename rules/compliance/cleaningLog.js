import { cleaningDueAt, cleaningState } from '../machines/cleaning.js';
import { dayAt, offsetAt } from '../time/days.js';
import { dailyFigures, scheduleBefore } from './rates.js';
import { OFFLINE_AFTER } from '../detection/connectivity.js';
import { tallyDays } from './tallies.js';
import { DAY, HOUR, MINUTE, toIso } from '../time/units.js';

export const OUTCOMES = ['cleaned', 'late', 'aborted', 'missed', 'no_data', 'pending', 'not_due'];

export const RESULT_LABELS = {
  complete: 'Complete',
  aborted: 'Aborted',
  missed: 'Missed',
  no_data: 'No data',
};

/** What one request may ask for. */
export const LOG_LIMITS = { days: 366, machines: 500, machineDays: 5000 };
export const MOST_FIGURE_DAYS = 31;
export const GRID_PAGE = 100;

/** The span's runs by day, each marked `isLate` if the machine was overdue by then. */
function runsByDay(history, span) {
  const runs = new Map(span.calendar.map(({ day }) => [day, []]));
  let lastCleanedAt = history.cleanedBefore;
  for (const { at, statedAt, durationMin, result } of history.cleanings) {
    const { intervalHours, firstHeartbeat } = scheduleBefore(at, history);
    const dueAt = cleaningDueAt(lastCleanedAt, firstHeartbeat, intervalHours);
    const counts = result === 'complete' && at > (firstHeartbeat ?? Infinity);
    const isLate = counts && cleaningState(dueAt, at) === 'overdue';
    const run = { at, durationMin, result, isLate, isCorrected: at !== statedAt };
    runs.get(dayAt(at, span.zone))?.push(run);
    if (result === 'complete') lastCleanedAt = at;
  }
  return runs;
}

// One heartbeat keeps a machine online this long, so any less was left over from the day before.
const wasSilent = ({ onlineMs, observedMs }, isOver) =>
  onlineMs < (isOver ? OFFLINE_AFTER : Math.min(OFFLINE_AFTER, observedMs));

function outcomeOf(figures, runs, today) {
  const { day, inService, done, expected } = figures;
  const isOver = day < today;
  if (done > 0) {
    return runs.some(({ isLate }) => isLate) || (isOver && done < expected) ? 'late' : 'cleaned';
  }
  if (expected === 0) return inService || day > today ? 'not_due' : 'no_data';
  if (runs.length > 0) return 'aborted';
  if (wasSilent(figures, isOver)) return 'no_data';
  return isOver ? 'missed' : 'pending';
}

const twoDigits = (number) => String(Math.floor(number)).padStart(2, '0');
const clockText = (ms) => `${twoDigits(ms / HOUR)}:${twoDigits((ms % HOUR) / MINUTE)}`;

function offsetText(offset) {
  const size = Math.round(Math.abs(offset) / MINUTE) * MINUTE;
  return `UTC${offset < 0 ? '-' : '+'}${clockText(size)}`;
}

function runEntry(run, { day, date, start, end }, zone) {
  const clocksChange = end - start !== DAY;
  const offset = clocksChange ? offsetAt(run.at, zone) : day * DAY - start;
  const notes = [
    run.isLate && 'Late',
    run.isCorrected && 'Time corrected: machine clock was wrong',
  ];
  return {
    date,
    result: run.result,
    at: toIso(run.at),
    time: clockText(run.at + offset - day * DAY),
    utcOffset: offsetText(offset),
    durationMin: run.durationMin,
    note: notes.filter(Boolean).join('. '),
  };
}

function shortfallEntry({ date, outcome, done, expected }) {
  const isSilent = outcome === 'no_data';
  return {
    date,
    result: isSilent ? 'no_data' : 'missed',
    at: null,
    time: null,
    utcOffset: null,
    durationMin: null,
    note: isSilent ? 'The machine was silent all day' : `${done} of ${expected} done`,
  };
}

/**
 * One machine's log over a span: its `days`, and `entries` for each run and each past day that
 * fell short. `history` is as for `dailyFigures`, with the span's `cleanings` (oldest first) and
 * `spells` in place of tallies.
 */
export function machineLog(machine, history, span) {
  const runsOn = runsByDay(history, span);
  const entries = [];
  const allFigures = dailyFigures({ ...history, tallies: tallyDays(history, span) }, span);
  const days = allFigures.map((figures, index) => {
    const { done, expected } = figures;
    const runs = runsOn.get(figures.day);
    const times = span.calendar[index];
    const outcome = outcomeOf(figures, runs, span.today);
    const day = { date: times.date, outcome, done, aborted: runs.length - done, expected };
    for (const run of runs) entries.push(runEntry(run, times, span.zone));
    if (figures.day < span.today && done < expected) entries.push(shortfallEntry(day));
    return day;
  });
  const { id, storeNumber, accountId, accountName, siteName, timezone } = machine;
  const { cleaningIntervalHours } = machine;
  const names = { id, storeNumber, accountId, accountName, siteName };
  return { ...names, timezone, cleaningIntervalHours, days, entries };
}

/** Adds up the days of some logs, as the store bars do. */
export function logTotals(logs) {
  const totals = { credited: 0, expected: 0 };
  for (const { done, expected } of logs.flatMap(({ days }) => days)) {
    totals.credited += Math.min(done, expected);
    totals.expected += expected;
  }
  return totals;
}
