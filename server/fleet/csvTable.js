import { readFile, stat } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { invalidInput } from '../errors.js';
import { Fault, readId, tidy } from './cells.js';

// Reads a CSV file as spreadsheets save it. A column is `{field, read, required, blank, headers,
// looseHeaders}`. `blank` is what an empty cell means, and without it a required column's is a fault.
// `headers` are other names for it. `looseHeaders` count only if no other header gives the field.

const LARGEST_FILE_MB = 100;
const HEADER_WITHIN_LINES = 30;
const DELIMITERS = [',', ';', '\t'];
const LINE_END = /\r\n|\n|\r/;

const CSV_OPTIONS = { relax_column_count: true, relax_quotes: true, trim: true };
const isBlank = (cells) => cells.every((cell) => cell.trim() === '');

/** For each header, the field that it gives, if any. */
function fieldsOf(names, columns) {
  const plain = names.map((name) => name.toLowerCase().replace(/[^a-z0-9#]/g, ''));
  const isNamed = (name) => (column) =>
    column.field.toLowerCase() === name || column.headers?.includes(name);
  const sure = plain.map((name) => columns.find(isNamed(name))?.field);
  const open = columns.filter(({ field }) => !sure.includes(field));
  const loose = plain.map((name) => open.find((each) => each.looseHeaders?.test(name))?.field);
  const isOnly = (field) => loose.indexOf(field) === loose.lastIndexOf(field);
  return sure.map((field, index) => field ?? (isOnly(loose[index]) ? loose[index] : undefined));
}

/** The line, under any titles, that names the most required columns. */
function findHeader(text, columns) {
  const required = columns.filter((column) => column.required).map(({ field }) => field);
  const candidates = text.split(LINE_END, HEADER_WITHIN_LINES).flatMap((line, index) =>
    DELIMITERS.map((delimiter) => {
      const options = { ...CSV_OPTIONS, skip_records_with_error: true, delimiter };
      const [names = []] = parse(line, options);
      const fields = fieldsOf(names, columns);
      const missing = required.filter((field) => !fields.includes(field));
      return { line: index + 1, delimiter, names, fields, missing };
    }),
  );
  const [header] = candidates.sort((a, b) => a.missing.length - b.missing.length);
  const { line, fields, names, missing } = header;
  if (missing.length === required.length) {
    throw invalidInput(`No line names the columns ${required.join(', ')}`);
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
  try {
    return parse(text.split(LINE_END).slice(line).join('\n'), { ...CSV_OPTIONS, delimiter });
  } catch (error) {
    const at = line + 1 + error.records;
    throw invalidInput(
      `Line ${at}: a quotation mark (") here or just below is not closed properly`,
    );
  }
}

// Some programs write every whole number as 12.0. Beside a 12.5, though, it is meant.
function dropPointZeros(lines, index) {
  if (lines.some((cells) => /^\d+[.,]\d*[1-9]\d*$/.test(cells[index]))) return;
  for (const cells of lines) cells[index] &&= cells[index].replace(/^(\d+)[.,]00?$/, '$1');
}

/** `columns` are those that the file has, each with its `index`. */
function readRow(cells, columns, { names }) {
  const row = {};
  if (!isBlank(cells.slice(names.length))) {
    const counts = `${cells.length} values for ${names.length} columns`;
    return { row, fault: `${counts}; put a value that contains the separator in quotation marks` };
  }
  for (const { field, index, required, read, blank } of columns) {
    const text = tidy(cells[index] ?? '');
    if (text === '' && required && blank === undefined) return { row, fault: `${field} is empty` };
    const value = text === '' ? blank : read(text);
    if (value instanceof Fault)
      return { row, fault: `${field} "${text.slice(0, 70)}" ${value.text}` };
    row[field] = value;
  }
  return { row };
}

/**
 * Returns `records`, each `{line, row, fault}` where the row has only the fields that the file
 * gives, and the headers that were `ignored`.
 */
export function parseTable(text, allColumns) {
  const header = findHeader(text, allColumns);
  const columns = allColumns
    .map((column) => ({ ...column, index: header.fields.indexOf(column.field) }))
    .filter(({ index }) => index >= 0);
  const records = [];
  const lines = readRecords(text, header);
  for (const { index, read } of columns) if (read === readId) dropPointZeros(lines, index);
  let nextLine = header.line + 1;
  for (const cells of lines) {
    const line = nextLine;
    nextLine += cells.join('').split('\n').length;
    const repeatsHeader = header.names.every((name, index) => cells[index] === name);
    if (!isBlank(cells) && !repeatsHeader)
      records.push({ line, ...readRow(cells, columns, header) });
  }
  const ignored = header.names.flatMap((name, index) => {
    if (header.fields[index]) return [];
    if (tidy(name) !== '') return [`"${tidy(name)}"`];
    return lines.some((cells) => cells[index]) ? [`number ${index + 1}, which has no header`] : [];
  });
  return { records, ignored };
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

/** Returns what `parseText(text)` makes of the file, after telling of the headers it `ignored`. */
export async function readTableFile(path, parseText, onIgnored) {
  if ((await stat(path)).size > LARGEST_FILE_MB * 2 ** 20) {
    throw invalidInput(`${path} is larger than ${LARGEST_FILE_MB} MB`);
  }
  const bytes = await readFile(path);
  try {
    const result = parseText(decode(bytes));
    if (result.ignored.length > 0) onIgnored?.(result.ignored);
    return result;
  } catch (error) {
    error.message = `${path} cannot be used, and nothing was imported.\n${error.message}`;
    throw error;
  }
}
