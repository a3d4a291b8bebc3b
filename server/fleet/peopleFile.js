import { normalizeEmail, ROLES } from '../../rules/access/credentials.js';
import { invalidInput } from '../errors.js';
import { isEmailAddress } from '../users/users.js';
import { Fault, readId, readName } from './cells.js';
import { parseTable, readTableFile } from './csvTable.js';
import { refuseFaults } from './faults.js';

const JOB_TITLES = {
  'field technician': 'technician',
  tech: 'technician',
  'store manager': 'manager',
  'partner admin': 'admin',
  administrator: 'admin',
};

function readEmail(text) {
  // An address that was pasted from a mail program comes as a link, or after a name.
  const email = normalizeEmail(text.replace(/^[^<>@]*<(.*)>$/, '$1').replace(/^mailto:/i, ''));
  return isEmailAddress(email) ? email : new Fault('is not an e-mail address');
}

function readRole(text) {
  const typed = text.toLowerCase();
  const role = Object.hasOwn(JOB_TITLES, typed) ? JOB_TITLES[typed] : typed;
  return ROLES.includes(role) ? role : new Fault(`is not one of ${ROLES.join(', ')}`);
}

const COLUMNS = [
  {
    field: 'email',
    required: true,
    read: readEmail,
    looseHeaders: /^(work|user)?e?mail(address)?$/,
  },
  // A person's later rows may leave it out.
  { field: 'role', required: true, read: readRole, blank: null },
  { field: 'name', read: readName, looseHeaders: /^(full|display)name$/ },
  { field: 'firstName', read: readName, headers: ['givenname'] },
  { field: 'lastName', read: readName, headers: ['surname', 'familyname'] },
  { field: 'account', read: readName, headers: ['accountid'], looseHeaders: /^accountname$/ },
  {
    field: 'store',
    read: readId,
    headers: ['storenumber', 'storeno', 'store#'],
    looseHeaders: /^store(s|num|nbr|id)$/,
  },
  { field: 'territory', read: readName, looseHeaders: /^territor(yname|ies)$/ },
];

const NARROWING = {
  store: /store|shop|branch|outlet|site|location|machine/i,
  territory: /territor|region|district|area/i,
};

/** Ignoring a column that was meant to narrow a row would give a whole account or territory. */
function findLostNarrowing({ records, ignored }) {
  const isWide = ({ row }) => row.store === undefined && (row.account ?? row.territory);
  if (!records.some(isWide)) return [];
  return Object.entries(NARROWING).flatMap(([field, pattern]) => {
    const header = ignored.find((name) => pattern.test(name));
    if (!header || records.some(({ row }) => field in row)) return [];
    return [
      `The column ${header} is not read. Head it "${field}" if it limits access, or remove it.`,
    ];
  });
}

const nameOf = ({ name, firstName, lastName }) =>
  name ?? ([firstName, lastName].filter(Boolean).join(' ') || undefined);

function addRow(person, { line, row }, faults) {
  for (const [field, value] of Object.entries({ role: row.role, name: nameOf(row) })) {
    person[field] ??= value;
    if (!value || value.toLowerCase() === person[field].toLowerCase()) continue;
    faults.push(`Line ${line}: ${row.email} has the ${field} ${value}, but ${person[field]} above`);
  }
  const { account, store, territory } = row;
  if (account ?? store ?? territory) person.places.push({ line, account, store, territory });
}

/**
 * Returns the headers that were `ignored`, and `people`: `{email, role, name, places}`, where each
 * place is the `{line, account, store, territory}` of one of their rows.
 */
export function parsePeople(text) {
  const { records, ignored } = parseTable(text, COLUMNS);
  const [people, faults] = [new Map(), findLostNarrowing({ records, ignored })];
  for (const record of records) {
    const { line, row, fault } = record;
    if (fault) faults.push(`Line ${line}: ${fault}`);
    else if (!people.has(row.email)) people.set(row.email, { email: row.email, line, places: [] });
    if (!fault) addRow(people.get(row.email), record, faults);
  }
  for (const { line, role } of people.values())
    if (!role) faults.push(`Line ${line}: role is empty`);
  refuseFaults(faults);
  if (people.size === 0) throw invalidInput('There is nobody under the header');
  return { people: [...people.values()], ignored };
}

export const readPeopleFile = async (path, onIgnored) =>
  (await readTableFile(path, parsePeople, onIgnored)).people;
