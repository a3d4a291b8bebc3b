import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseFleet } from '../fleet/fleetFile.js';

const HEADER = 'id,storeNumber,accountName,siteName,timezone';
const LINES = [
  HEADER,
  '010261,007,Corner Mart,"1 Main St, Ames",America/Chicago',
  '10261,007,Café Sol,Pier 4,America/Los_Angeles',
];
const CLEAN = LINES.join('\n');
const ROWS = [
  {
    id: '010261',
    storeNumber: '007',
    accountName: 'Corner Mart',
    siteName: '1 Main St, Ames',
    timezone: 'America/Chicago',
  },
  {
    id: '10261',
    storeNumber: '007',
    accountName: 'Café Sol',
    siteName: 'Pier 4',
    timezone: 'America/Los_Angeles',
  },
];

const separatedBy = (separator) => CLEAN.replace(/,(?! )/g, separator);

const SAME_FLEET = {
  'as it is, with leading zeros kept': CLEAN,
  'with Windows line ends': `${LINES.join('\r\n')}\r\n`,
  'with semicolons': separatedBy(';').replaceAll('"', ''),
  'with tabs': separatedBy('\t'),
  'with spaces around values': separatedBy(' , '),
  'under a title': `sep=,\nFleet "2027", all stores,,,\n\n${CLEAN}`,
  'with empty rows and a repeated header': [
    HEADER,
    ',,,,',
    LINES[1],
    '',
    HEADER,
    LINES[2],
    ' ',
  ].join('\n'),
  'with spoken headers': CLEAN.replace(
    HEADER,
    'Machine ID,Store Number,ACCOUNT_NAME,Site name,Time Zone',
  ),
  'with other columns': LINES.map((line, index) => `${index ? 'x' : 'Notes'},${line},,`).join('\n'),
  'with IDs guarded as text': CLEAN.replace('010261', '="010261"'),
  'with a line break in a cell': CLEAN.replace('St, Ames', 'St,\nAmes'),
  'with a zone in lower case': CLEAN.replace('America/Los_Angeles', 'america/los angeles'),
  'with decomposed accents': CLEAN.normalize('NFD'),
};

for (const [how, text] of Object.entries(SAME_FLEET)) {
  test(`a fleet file reads the same ${how}`, () => assert.deepEqual(parseFleet(text).rows, ROWS));
}

const FAULTS = [
  ['', /No line names the columns id, storeNumber/],
  [HEADER, /no machines under the header/],
  [CLEAN.replace(',timezone', ''), /Line 1: the header lacks timezone/],
  [CLEAN.replace('siteName', 'Machine ID'), /Line 1: "id" and "Machine ID" both give id/],
  [
    `Title\n${CLEAN.replace('America/Chicago', 'CST')}`,
    /Line 3: timezone "CST" is not an IANA name/,
  ],
  [`${CLEAN}\n\n${LINES[1]}`, /Line 5: machine 010261 is also on line 2/],
  [CLEAN.replace('\n10261,007', '\n10261,'), /Line 3: storeNumber is empty/],
  [CLEAN.replaceAll('"', ''), /Line 2: 6 values for 5 columns/],
  [CLEAN.replace('Ames"', 'Ames'), /Line 2: a quotation mark/],
  [CLEAN.replace('010261', '1.0261E+15'), /Line 2: id "1.0261E\+15" has lost digits/],
  [
    `${HEADER},cleaningIntervalHours\n${LINES[1]},1.5`,
    /Line 2: cleaningIntervalHours "1.5" is not a whole/,
  ],
];

for (const [text, cause] of FAULTS) {
  test(`a fleet file is refused: ${cause.source}`, () =>
    assert.throws(() => parseFleet(text), cause));
}
