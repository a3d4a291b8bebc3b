// A cleaning log as its readers get it. machineLogs.js writes one.

/** How a machine's day went. */
export const STATUS_LABELS = {
  cleaned: 'Cleaned',
  on_schedule: 'On schedule',
  late: 'Cleaned late',
  aborted: 'Aborted only',
  missed: 'Missed',
  overdue: 'Overdue',
  no_data: 'No data',
  pending: 'Not cleaned yet',
  not_due: 'Not due',
  paused: 'Paused',
  not_in_service: 'Not in service',
  service_down: 'Service down',
};

/** A day's `outcome` is its status in fewer words, which are all that version 1 apps can draw. */
export const OUTCOMES = ['cleaned', 'late', 'aborted', 'missed', 'no_data', 'pending', 'not_due'];
const NEAREST_OUTCOME = { overdue: 'missed', service_down: 'no_data' };
export const outcomeOf = (status) =>
  OUTCOMES.includes(status) ? status : (NEAREST_OUTCOME[status] ?? 'not_due');

/** The rows that go in a log's `entries`. All others are its `annotations`. */
export const ENTRY_RESULTS = ['complete', 'aborted', 'missed', 'no_data'];

export const RESULT_LABELS = {
  complete: 'Complete',
  aborted: 'Aborted',
  missed: 'Missed',
  no_data: 'No data',
  withdrawn: 'Withdrawn',
  overdue: 'Overdue',
  on_schedule: 'On schedule',
  paused: 'Paused',
  service_down: 'Service down',
  arrived: 'Arrived',
  left: 'Left',
  interval: 'New interval',
  remark: 'Remark',
};

/** What one request may ask for. */
export const LOG_LIMITS = { days: 366, machines: 500, machineDays: 5000 };
export const MOST_FIGURE_DAYS = 31;
export const GRID_PAGE = 100;

// Within a day: what has a time, then the verdict on the day, then what people said of it.
const rank = ({ result, at }) => (result === 'remark' ? '~~' : (at ?? '~'));
const compareInDay = (a, b) => (rank(a) < rank(b) ? -1 : Number(rank(a) > rank(b)));

const isVerdict = ({ result, at }) => at === null && result !== 'remark';

/**
 * Every row of a log, in order, with its day's `timezone` and `intervalHours`. One row of each day
 * has the day's `judged` and `credited`, and the others null, so that they add up to the log's totals.
 */
export function logRows({ days, entries, annotations }) {
  const rowsOn = new Map(days.map(({ date }) => [date, []]));
  for (const row of [...annotations, ...entries]) rowsOn.get(row.date).push(row);
  return days.flatMap(({ date, timezone, intervalHours, judged, credited }) => {
    const rows = rowsOn.get(date).sort(compareInDay);
    const counted = rows.find(isVerdict) ?? rows.find(({ result }) => result === 'complete');
    return rows.map((row) => ({
      timezone,
      intervalHours,
      judged: row === counted ? judged : null,
      credited: row === counted ? credited : null,
      ...row,
    }));
  });
}

/** Adds up the days of some logs, as the store bars do. */
export function logTotals(logs) {
  const totals = { credited: 0, judged: 0, expected: 0 };
  for (const { credited, judged, expected } of logs.flatMap(({ days }) => days)) {
    totals.credited += credited;
    totals.judged += judged;
    totals.expected += expected;
  }
  return totals;
}
