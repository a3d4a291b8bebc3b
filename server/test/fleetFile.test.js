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
  'with an offset before the zone': CLEAN.replace('America/Chicago', 'GMT-06:00 America/Chicago'),
  'with the zone as a menu shows it': CLEAN.replace(
    'America/Chicago',
    '(UTC-06:00) America/Chicago (CST)',
  ),
  'with whole numbers written as decimals': CLEAN.replace('\n10261', '\n10261.0'),
  'with short headers': CLEAN.replace(HEADER, 'Machine,Store,Account,Site,TZ'),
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

const withColumns = (headers, cells) => parseFleet(`${HEADER},${headers}\n${LINES[1]},${cells}`);

test('an interval is read under the headers that people give it, and other columns are named', () => {
  for (const header of ['Cleaning Interval (hrs)', 'cleaning_interval_in_hours', 'Interval (h)']) {
    assert.equal(withColumns(header, '4').rows[0].cleaningIntervalHours, 4, header);
  }
  assert.equal(withColumns('Cleaning interval', '4 hrs').rows[0].cleaningIntervalHours, 4);
  assert.deepEqual(withColumns('Cleaning Interval (days),Store,,', '4,Main St,x,'), {
    rows: [ROWS[0]],
    ignored: ['"Cleaning Interval (days)"', '"Store"', 'number 8, which has no header'],
  });
});

const hoursOf = (typed) => withColumns('Opening hours', `"${typed}"`).rows[0].openHours;

const SPELLINGS = [
  ['06:00-23:00', '6am-11pm', '6:00 AM – 11:00 PM', '6 a.m. to 11 p.m.', '6-23', '0600-2300'],
  ['06:00-23:00', '6.00-23.00', '06:00:00 - 23:00:00', 'Daily 6a-11p', 'Mon-Sun: 6h00-23h00'],
  ['09:30-17:00', '9:30-5pm', '930-1700', 'Open 9:30am until 5pm every day'],
  ['06:00-00:00', '6am-midnight', '06:00-24:00', '6AM-12AM', '6am - 12 midnight'],
  ['22:00-06:00', '10pm-6am'],
  ['06:00-12:00; 13:00-18:00', '6am-noon, 1pm-6pm', '13:00-18:00 and 06:00-12:00'],
  [
    'Mon-Fri 06:00-23:00; Sat 08:00-20:00',
    'Mon–Fri 6am–11pm, Sat 8am–8pm, Sun closed',
    'Monday to Friday: 06:00 - 23:00\nSaturday: 08:00 - 20:00\nSunday: Closed',
    'M-F 6am-11pm / Sa 8am-8pm',
    '6am-11pm weekdays; 8am-8pm Saturdays',
    '6am-11pm Mon-Fri, 8am-8pm Sat, closed Sun',
    'Mon-Sat 6am-11pm; Sat 8am-8pm; closed Sundays',
    'Sat 8am-8pm | Mon, Tues, Weds, Thurs & Fri 6am-11pm',
  ],
  [
    'Mon-Sat 06:00-23:00',
    '6am-11pm, closed Sunday',
    '6am-11pm, Sun closed',
    '06:00-23:00; Sun closed',
  ],
  ['Mon 08:00-20:00; Fri-Sun 08:00-20:00', 'Fri-Mon 8am-8pm'],
  ['Mon-Fri 00:00-00:00; Sat-Sun 08:00-20:00', 'Mon-Fri 24 hours, weekends 8am-8pm'],
  ['Mon 06:00-12:00; Mon 13:00-18:00', 'Mon 06:00-12:00; 13:00-18:00'],
];

test('opening hours as people type them get one spelling, which reads as itself', () => {
  for (const [stored, ...typings] of SPELLINGS) {
    for (const typed of [stored, ...typings]) assert.equal(hoursOf(typed), stored, typed);
  }
  for (const always of ['', '24/7', 'Open 24 hours', '00:00-24:00', '24h', 'Mon-Sun 12am-12am']) {
    assert.equal(hoursOf(always), null, always);
  }
});

test('opening hours that could mean two things are refused with the cause', () => {
  const causes = {
    'needs am and pm': ['9-5', '6:00-11:00', '6-11pm', '6am-11', '11:00-10:00'],
    'could be two days': ['T 6am-11pm', 'M-S 6am-11pm'],
    'not a time of day': ['06:00-25:00', '06:60-23:00', '13am-5pm'],
    'cannot be read': ['varies', '06:00', 'summer 6am-11pm', '6am-11pm EST'],
    'two different hours': ['Mon 6am-11pm; Mon 8am-8pm', 'Mon 6am-11pm, Mon closed'],
    'days without hours': ['Mon-Fri', 'Mon 6am-11pm, Tue'],
    'which hours are on which days': ['6am-11pm Mon-Fri, Sat 8am-8pm'],
    'never open': ['closed'],
  };
  for (const [cause, typings] of Object.entries(causes)) {
    const fault = new RegExp(`Line 2: openHours .*${cause}`);
    for (const typed of typings) assert.throws(() => hoursOf(typed), fault, typed);
  }
});
