import { stringify } from 'csv-stringify/sync';
import { CSV_HEADER, csvRows } from '../../rules/compliance/cleaningLogCsv.js';
import { BYTE_ORDER_MARK, CSV_OPTIONS } from '../../rules/compliance/csv.js';
import { takingTurns } from '../takingTurns.js';

const ROWS_A_STEP = 2500;

export const csvLines = (rows) => stringify(rows, CSV_OPTIONS);

export const LOG_CSV_START = BYTE_ORDER_MARK + csvLines([CSV_HEADER]);

/** Yields the text of the cleaning log's file, from lists of logs. */
export async function* logCsv(lists) {
  yield LOG_CSV_START;
  for await (const logs of lists) yield csvLines(logs.flatMap(csvRows));
}

/** Yields the text of a file with these rows. */
export async function* csvOfRows(rows) {
  const giveWay = takingTurns();
  yield BYTE_ORDER_MARK;
  for (let start = 0; start < rows.length; start += ROWS_A_STEP) {
    await giveWay();
    yield csvLines(rows.slice(start, start + ROWS_A_STEP));
  }
}
