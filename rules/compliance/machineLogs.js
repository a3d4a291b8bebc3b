import { OFFLINE_AFTER, OPENING_GRACE } from '../detection/connectivity.js';
import { dayAt, toDate } from '../time/days.js';
import { ENTRY_RESULTS, outcomeOf } from './cleaningLog.js';
import { absenceRows, placementRows, remarkRow, runRow, verdictRow } from './logLines.js';
import { toRemarkRecord } from './remarks.js';
import { tallyMachine } from './tallies.js';

const NO_TALLY = { done: 0, expected: 0, credited: 0, judged: 0, lapses: 0, runs: [] };

// A silent machine still counts as online after last night's heartbeat, or just after opening.
function wasSilent({ observedMs, unheardMs, placement, runs }) {
  const heardMs = observedMs - unheardMs;
  const isBrief = placement.openHours ? heardMs <= OPENING_GRACE : heardMs < OFFLINE_AFTER;
  return unheardMs > 0 && isBrief && runs.every(({ cleaning }) => cleaning.userId);
}

function statusOf(tally, { aborted, isRunning, isPaused }) {
  const { done, lapses, expected, isOverdue, runs } = tally;
  const wasLate = lapses > 0 || runs.some(({ isLate }) => isLate);
  if (done > 0 && !isOverdue) return wasLate ? 'late' : 'cleaned';
  if (!tally.serviceMs) return isPaused ? 'paused' : 'not_in_service';
  if (done === 0 && wasSilent(tally)) return 'no_data';
  if (isOverdue) return 'overdue';
  if (aborted > 0 && (lapses > 0 || (isRunning && expected > 0))) return 'aborted';
  if (lapses > 0) return 'missed';
  if (tally.unknown > 0) return 'service_down';
  // A long interval has days between its lapses.
  if (tally.wasOverdue && !isRunning) return 'overdue';
  if (expected > 0) return isRunning ? 'pending' : 'on_schedule';
  return isPaused ? 'paused' : 'not_due';
}

/** One machine's log at one store, where it had `placements`, over the days `from` to `to`. */
function storeLog(past, placements, tallies, span, { from, to }) {
  const last = placements.at(-1);
  const isOwn = (id) => placements.some((placement) => placement.id === id);
  const tallyOn = new Map(tallies.filter((t) => isOwn(t.placement.id)).map((t) => [t.day, t]));
  const remarks = past.remarks.filter(({ placementId }) => isOwn(placementId));
  const rows = placements
    .flatMap((each) => [...placementRows(past, each, span), ...absenceRows(past, each, span)])
    .filter(({ date }) => date >= toDate(from) && date <= toDate(to));
  const pausedDates = new Set(rows.filter((row) => row.result === 'paused').map((row) => row.date));

  const days = [];
  for (let day = from; day <= to; day++) {
    const tally = tallyOn.get(day) ?? NO_TALLY;
    const { done, expected, credited, judged, lapses, runs } = tally;
    const { timezone, cleaningIntervalHours } = tally.placement ?? placementOn(day, placements);
    const { today } = span.in(timezone);
    const [date, isRunning] = [toDate(day), day >= today];
    const aborted = runs.filter(({ cleaning }) => cleaning.result === 'aborted').length;
    const isPaused = pausedDates.has(date);
    const status = day > today ? 'not_due' : statusOf(tally, { aborted, isRunning, isPaused });
    const said = remarks.filter((remark) => remark.day === day);
    const record = {
      date,
      status,
      outcome: outcomeOf(status),
      done,
      aborted,
      expected,
      credited,
      judged,
      lapses,
      isRunning,
      timezone,
      intervalHours: cleaningIntervalHours,
      remarks: said.map(toRemarkRecord),
    };
    days.push(record);
    for (const run of runs) rows.push(runRow(run));
    const verdict = tally.serviceMs > 0 && verdictRow(record, tally, span);
    if (verdict) rows.push(verdict);
    for (const remark of said) rows.push(remarkRow(remark, timezone));
  }

  const isEntry = ({ result }) => ENTRY_RESULTS.includes(result);
  const present = past.placements.at(-1);
  return {
    id: last.machineId,
    storeId: last.storeId,
    storeNumber: last.storeNumber,
    accountId: last.accountId,
    accountName: last.accountName,
    siteName: last.siteName,
    timezone: last.timezone,
    cleaningIntervalHours: last.cleaningIntervalHours,
    isCurrent: present.storeId === last.storeId && present.endedAt === null,
    today: toDate(span.in(last.timezone).today),
    days,
    entries: rows.filter(isEntry),
    annotations: rows.filter((row) => !isEntry(row)),
  };
}

const placementOn = (day, placements) =>
  placements.findLast(({ startedAt, timezone }) => dayAt(startedAt, timezone) <= day) ??
  placements[0];

/**
 * One machine's logs, one for each store among its `places`. `past` also has its `remarks`.
 * `days` leaves out days of the span on which nothing was known of it.
 */
export function machineLogs(past, places, span, days = span.days) {
  const { tallies } = tallyMachine(past, span);
  const shown = past.placements.filter(({ id }) => places.some((place) => place.id === id));
  return [...new Set(shown.map(({ storeId }) => storeId))].map((id) => {
    const own = shown.filter(({ storeId }) => storeId === id);
    return storeLog(past, own, tallies, span, days);
  });
}

/** Says in each log how many machines its store had, and how many of them are `covered`. */
export const withCoverage = (logs, { covered, inStore }) =>
  logs.map(({ storeId, ...log }) =>
    Object.assign(log, {
      coveredMachines: covered.get(storeId) ?? 0,
      storeMachines: inStore.get(storeId) ?? 0,
    }),
  );

const weightOf = ({ status, done, lapses }) =>
  done + lapses + (status === 'not_in_service' ? 0 : 1);

/** One row of days from a machine's logs. On the day of a move, the store where more happened. */
export const mergedDays = (logs) =>
  logs
    .map(({ days }) => days)
    .reduce(
      (merged, days) =>
        days.map((day, i) => (merged[i] && weightOf(merged[i]) > weightOf(day) ? merged[i] : day)),
      [],
    );
