import { logRows, RESULT_LABELS } from './cleaningLog.js';
import { asText } from './csv.js';

export const CSV_HEADER = [
  ...['Account', 'Store', 'Site', 'Machine', 'Date', 'Time', 'Time zone', 'UTC offset'],
  ...['Result', 'Minutes', 'Note', 'Recorded by', 'Interval (h)', 'Expected', 'On schedule'],
  "Store's machines in this log",
];

/** A line for each row of a machine's log. */
export function csvRows(log) {
  const [account, store, site, id] = [log.accountName, log.storeNumber, log.siteName, log.id].map(
    asText,
  );
  const coverage = `${log.coveredMachines} of ${log.storeMachines}`;
  return logRows(log).map((row) => [
    account,
    store,
    site,
    id,
    row.date,
    row.time,
    row.timezone,
    row.utcOffset,
    RESULT_LABELS[row.result],
    row.durationMin,
    asText(row.note),
    asText(row.recordedBy),
    row.intervalHours,
    row.judged,
    row.credited,
    coverage,
  ]);
}
