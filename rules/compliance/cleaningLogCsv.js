import { RESULT_LABELS } from './cleaningLog.js';

/** Without it, Excel does not read the file as UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** For csv-stringify. Where a spreadsheet splits at semicolons, quotes keep a name in one cell. */
export const CSV_OPTIONS = {
  record_delimiter: 'windows',
  escape_formulas: true,
  quoted_match: /[;\n]/,
};

export const CSV_HEADER = [
  'Account',
  'Store',
  'Site',
  'Machine',
  'Date',
  'Time',
  'Time zone',
  'UTC offset',
  'Result',
  'Minutes',
  'Note',
];

// A spreadsheet would show 010261 as 10261, which may be another machine, and 3-14 as a date.
const LOOKS_NUMERIC = /^\d[\d.,:/e+-]*$/i;
const SURVIVES_AS_NUMBER = /^(0|[1-9]\d{0,10})$/;

const asText = (name) =>
  LOOKS_NUMERIC.test(name) && !SURVIVES_AS_NUMBER.test(name) ? `'${name}` : name;

/** A row for each entry of a machine's log. */
export function csvRows({ accountName, storeNumber, siteName, id, timezone, entries }) {
  const names = [accountName, storeNumber, siteName, id].map(asText);
  return entries.map(({ date, time, utcOffset, result, durationMin, note }) => [
    ...names,
    ...[date, time, timezone, utcOffset, RESULT_LABELS[result], durationMin, note],
  ]);
}
