import { DEFAULT_INTERVAL_HOURS } from '../../rules/machines/cleaning.js';
import { invalidInput } from '../errors.js';
import { canonicalTimezone } from '../timezones.js';
import { Fault, readId, readName } from './cells.js';
import { parseTable, readTableFile } from './csvTable.js';
import { refuseFaults } from './faults.js';
import { readOpenHours } from './typedHours.js';

const LONGEST_INTERVAL_HOURS = 24 * 365;

// Store directories put the offset or an abbreviation beside the name, which says all that they do.
const BESIDE_ZONE =
  /^\(?(GMT|UTC) ?([+−-] ?[\d:]+)?\)?[ ,:-]+(?=\w+\/)| \([^()]*\)$| (GMT|UTC) ?[+−-][\d:]+$/gi;

const readTimezone = (value) =>
  canonicalTimezone(
    value
      .replace(BESIDE_ZONE, '')
      .replace(/ ?\/ ?/g, '/')
      .replaceAll(' ', '_'),
  ) || new Fault('is not an IANA name such as America/Chicago');

function readInterval(value) {
  const hours = Number(/^(\d+)([.,]0{1,2})? ?(h|hrs?|hours?)?\.?$/i.exec(value)?.[1]);
  if (hours >= 1 && hours <= LONGEST_INTERVAL_HOURS) return hours;
  return new Fault(`is not a whole number of hours from 1 to ${LONGEST_INTERVAL_HOURS}`);
}

const COLUMNS = [
  {
    field: 'id',
    required: true,
    read: readId,
    headers: ['machineid'],
    looseHeaders: /^machine(no|number|#)?$/,
  },
  {
    field: 'storeNumber',
    required: true,
    read: readId,
    headers: ['storeno', 'store#'],
    looseHeaders: /^store(num|nbr|id)?$/,
  },
  { field: 'accountName', required: true, read: readName, looseHeaders: /^account$/ },
  { field: 'timezone', required: true, read: readTimezone, looseHeaders: /^(tz|timezonename)$/ },
  { field: 'accountId', read: readId },
  { field: 'siteName', read: readName, blank: '', looseHeaders: /^site$/ },
  {
    field: 'cleaningIntervalHours',
    read: readInterval,
    blank: DEFAULT_INTERVAL_HOURS,
    headers: ['cleaninginterval', 'cleaningintervalh'],
    looseHeaders: /^(clean(ing)?)?interval(in)?(h|hrs?|hours?)$|^cleaninterval$/,
  },
  { field: 'territory', read: readName, blank: null, looseHeaders: /^territoryname$/ },
  {
    field: 'openHours',
    read: readOpenHours,
    blank: null,
    looseHeaders:
      /^(open|opening|store|business|trading|operating)(hours|hrs|times)$|^hours(open|ofoperation)$/,
  },
];

/** Returns `rows`, one for each machine with only the fields that the file gives, and `ignored`. */
export function parseFleet(text) {
  const { records, ignored } = parseTable(text, COLUMNS);
  const [faults, lineOfId] = [[], new Map()];
  for (const { line, row, fault } of records) {
    const repeat =
      row.id && lineOfId.has(row.id) && `machine ${row.id} is also on line ${lineOfId.get(row.id)}`;
    if (fault || repeat) faults.push(`Line ${line}: ${fault ?? repeat}`);
    lineOfId.set(row.id, line);
  }
  refuseFaults(faults);
  if (records.length === 0) throw invalidInput('There are no machines under the header');
  return { rows: records.map(({ row }) => row), ignored };
}

export const readFleetFile = async (path, onIgnored) =>
  (await readTableFile(path, parseFleet, onIgnored)).rows;
