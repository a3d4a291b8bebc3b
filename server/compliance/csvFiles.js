import { CSV_HEADER, csvRows } from '../../rules/compliance/cleaningLogCsv.js';
import { BYTE_ORDER_MARK } from '../../rules/compliance/csv.js';
import { OFFENDER_CSV_HEADER, offenderCsvRow } from '../../rules/compliance/offenders.js';
import { csvLines } from '../../rules/csvLines.js';
import { slicesOf } from '../takingTurns.js';

const ROWS_A_STEP = 1024;

const startOf = (header) => BYTE_ORDER_MARK + csvLines([header]);

/** Yields the text of the cleaning log's file, or of a later part, from lists of logs. */
export async function* logCsv(lists, { isStart = true } = {}) {
  if (isStart) yield startOf(CSV_HEADER);
  for await (const logs of lists) yield csvLines(logs.flatMap(csvRows));
}

/** Yields the text of the repeat offenders' file. */
export async function* offendersCsv(offenders) {
  yield startOf(OFFENDER_CSV_HEADER);
  for await (const some of slicesOf(offenders, ROWS_A_STEP))
    yield csvLines(some.map(offenderCsvRow));
}
