import { readFile, stat } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { invalidInput } from '../errors.js';
import { COLUMNS, fieldOfHeader, readRow, REQUIRED_FIELDS } from './fleetColumns.js';

const LARGEST_FILE_MB = 100;
const HEADER_WITHIN_LINES = 30;
const FAULTS_SHOWN = 20;
const DELIMITERS = [',', ';', '\t'];

const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  trim: true,
};
const isBlank = (cells) => cells.every((cell) => cell.trim() === '');

/** The line, under any titles, that names the most required columns. */
function findHeader(text) {
  const lines = text.split(/\r\n|\n|\r/, HEADER_WITHIN_LINES);
  const options = { ...CSV_OPTIONS, relax_quotes: true, skip_records_with_error: true };
  const candidates = lines.flatMap((line, index) =>
    DELIMITERS.map((delimiter) => {
      const [names = []] = parse(line, { ...options, delimiter });
      const fields = names.map(fieldOfHeader);
      const missing = REQUIRED_FIELDS.filter((field) => !fields.includes(field));
      return { line: index + 1, delimiter, names, fields, missing };
    }),
  );
  const [header] = candidates.sort((a, b) => a.missing.length - b.missing.length);
  const { line, fields, names, missing } = header;
  if (missing.length === REQUIRED_FIELDS.length) {
    throw invalidInput(`No line names the columns ${REQUIRED_FIELDS.join(', ')}`);
  }
  if (missing.length > 0)
    throw invalidInput(`Line ${line}: the header lacks ${missing.join(', ')}`);
  const twice = fields.findIndex((field, index) => field && fields.indexOf(field) < index);
  if (twice >= 0) {
    const first = names[fields.indexOf(fields[twice])];
    throw invalidInput(`Line ${line}: "${first}" and "${names[twice]}" both give ${fields[twice]}`);
  }
  return header;
}

function readRecords(text, { line, delimiter }) {
  const body = text
    .split(/\r\n|\n|\r/)
    .slice(line)
    .join('\n');
  try {
    return parse(body, { ...CSV_OPTIONS, delimiter, relax_quotes: true });
  } catch (error) {
    const at = line + 1 + error.records;
    throw invalidInput(
      `Line ${at}: a quotation mark (") here or just below is not closed properly`,
    );
  }
}

function shapeFault(cells, { names }) {
  if (isBlank(cells.slice(names.length))) return undefined;
  const counts = `${cells.length} values for ${names.length} columns`;
  return `${counts}; put a value that contains the separator in quotation marks`;
}

/** Returns a row for each machine, with only the fields that the file gives. */
export function parseFleet(text) {
  const header = findHeader(text);
  const columns = COLUMNS.map((column) => ({
    ...column,
    index: header.fields.indexOf(column.field),
  }));
  const [rows, faults, lineOfId] = [[], [], new Map()];
  let nextLine = header.line + 1;
  for (const cells of readRecords(text, header)) {
    const line = nextLine;
    nextLine += cells.join('').split('\n').length;
    const repeatsHeader = header.names.every((name, index) => cells[index] === name);
    if (isBlank(cells) || repeatsHeader) continue;
    const { row, fault: valueFault } = readRow(cells, columns);
    const repeat =
      lineOfId.has(row.id) && `machine ${row.id} is also on line ${lineOfId.get(row.id)}`;
    const fault = shapeFault(cells, header) || valueFault || repeat;
    if (fault) faults.push(`Line ${line}: ${fault}`);
    else rows.push(row);
    lineOfId.set(row.id, line);
  }
  if (faults.length > FAULTS_SHOWN) {
    faults.splice(FAULTS_SHOWN, Infinity, `…and ${faults.length - FAULTS_SHOWN} more faults`);
  }
  if (faults.length > 0) throw invalidInput(faults.join('\n'));
  if (rows.length === 0) throw invalidInput('There are no machines under the header');
  return rows;
}

const notUtf8 = () =>
  invalidInput('It is not UTF-8 text. In the spreadsheet, choose Save As and then "CSV UTF-8".');

function decode(bytes) {
  // UTF-16 without a byte-order mark is valid UTF-8, full of NULs.
  if (bytes.includes(0)) throw notUtf8();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw notUtf8();
  }
}

export async function readFleetFile(path) {
  if ((await stat(path)).size > LARGEST_FILE_MB * 2 ** 20) {
    throw invalidInput(`${path} is larger than ${LARGEST_FILE_MB} MB`);
  }
  const bytes = await readFile(path);
  try {
    return parseFleet(decode(bytes));
  } catch (error) {
    error.message = `${path} cannot be used, and nothing was imported.\n${error.message}`;
    throw error;
  }
}
