import { DEFAULT_INTERVAL_HOURS } from '../../rules/machines/cleaning.js';
import { LONGEST_ID } from '../../rules/machines/names.js';
import { canonicalTimezone } from '../timezones.js';

const LONGEST_NAME = 200;
const LONGEST_INTERVAL_HOURS = 24 * 365;

// Each reader returns the value, or a Fault that completes the sentence `field "value" …`.
class Fault {
  constructor(text) {
    this.text = text;
  }
}

const readName = (value) =>
  value.length > LONGEST_NAME ? new Fault(`is over ${LONGEST_NAME} characters`) : value;

function readId(typed) {
  // ="007" is how spreadsheets keep leading zeros in a CSV file.
  const value = /^="(.*)"$/.exec(typed)?.[1] ?? typed;
  if (value.length > LONGEST_ID) return new Fault(`is over ${LONGEST_ID} characters`);
  if (/^\d([.,]\d+)?E\+\d+$/i.test(value)) {
    return new Fault(
      'has lost digits in a spreadsheet; format the column as text and type it again',
    );
  }
  if (/^(#[A-Z/0]+[!?]|#N\/A)$/.test(value)) return new Fault('is a spreadsheet error');
  // A URL drops these from its path, so the app could never open the machine.
  return /^\.{0,2}$/.test(value) ? new Fault('is not an ID') : value;
}

const readTimezone = (value) =>
  canonicalTimezone(value.replaceAll(' ', '_')) ||
  new Fault('is not an IANA name such as America/Chicago');

function readInterval(value) {
  const hours = Number(/^(\d+)([.,]0{1,2})?$/.exec(value)?.[1]);
  if (hours >= 1 && hours <= LONGEST_INTERVAL_HOURS) return hours;
  return new Fault(`is not a whole number of hours from 1 to ${LONGEST_INTERVAL_HOURS}`);
}

/** `blank` is what an empty cell of an optional column means; `headers` are other names for it. */
export const COLUMNS = [
  { field: 'id', required: true, read: readId, headers: ['machineid'] },
  { field: 'storeNumber', required: true, read: readId, headers: ['storeno', 'store#'] },
  { field: 'accountName', required: true, read: readName },
  { field: 'timezone', required: true, read: readTimezone },
  { field: 'accountId', read: readId },
  { field: 'siteName', read: readName, blank: '' },
  {
    field: 'cleaningIntervalHours',
    read: readInterval,
    blank: DEFAULT_INTERVAL_HOURS,
    headers: ['cleaninginterval', 'cleaningintervalh'],
  },
];

export const REQUIRED_FIELDS = COLUMNS.filter(({ required }) => required).map(({ field }) => field);

export function fieldOfHeader(name) {
  const plain = name.toLowerCase().replace(/[^a-z0-9#]/g, '');
  return COLUMNS.find(
    ({ field, headers }) => field.toLowerCase() === plain || headers?.includes(plain),
  )?.field;
}

// Pasted cells bring line breaks, no-break spaces and invisible marks, none of which is meant.
const tidy = (cell) =>
  cell
    .replace(/[\u200b\u2060\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();

/** `columns` are COLUMNS with their `index` in the file, which is -1 for one that it lacks. */
export function readRow(cells, columns) {
  const row = {};
  for (const { field, index, required, read, blank } of columns) {
    if (index < 0) continue;
    const text = tidy(cells[index] ?? '');
    if (text === '' && required) return { row, fault: `${field} is empty` };
    const value = text === '' ? blank : read(text);
    if (value instanceof Fault)
      return { row, fault: `${field} "${text.slice(0, 70)}" ${value.text}` };
    row[field] = value;
  }
  return { row };
}
