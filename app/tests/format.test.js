import { DAY, HOUR, MINUTE } from '../../rules/time/units';
import { dayOf, formatAgo, formatDateTime, formatDuration, plural } from '../utils/format';

const plain = (text) => text.replace(/\s/g, ' ');

test.each([
  [59_999, 'under 1 min'],
  [MINUTE, '1 min'],
  [HOUR - 1, '59 min'],
  [115 * MINUTE, '1 h 55 min'],
  [28 * HOUR, '28 h'],
  [3 * DAY - 1, '71 h 59 min'],
  [3 * DAY, '3 days'],
  [4 * DAY - 1, '3 days 23 h'],
])('%i ms reads as %s', (ms, text) => {
  expect(formatDuration(ms)).toBe(text);
});

test('an age keeps its minutes while they matter', () => {
  expect(formatAgo(0, 115 * MINUTE)).toBe('1 h 55 min ago');
  expect(formatAgo(0, 31.5 * HOUR)).toBe('31 h ago');
});

test('a zone that the phone lacks reads as the phone’s own time', () => {
  const at = Date.parse('2027-01-07T03:00:00Z');
  expect(formatDateTime(at, 'America/Not_Yet_Known', at)).toBe(formatDateTime(at, undefined, at));
});

test('a time just ahead of the last sync is not negative', () => {
  expect(formatAgo(5000, 0)).toBe('just now');
});

test('a time is the store’s, and names its zone only when that is not the phone’s', () => {
  const at = Date.parse('2027-01-07T03:00:00Z');
  expect(plain(formatDateTime(at, 'America/Chicago'))).toBe('Jan 6, 9:00 PM CST');
  expect(plain(formatDateTime(at, 'Europe/London'))).toBe('Jan 7, 3:00 AM');
  expect(dayOf(at, 'America/Chicago')).toBe('2027-01-06');
});

test('yesterday is the day before on the calendar, even across a 25-hour day', () => {
  const at = Date.parse('2027-11-07T05:10:00Z');
  expect(formatDateTime(at, 'America/Chicago', at + 24.5 * HOUR)).toMatch(/^Today/);
  expect(formatDateTime(at, 'America/Chicago', at + 25 * HOUR)).toMatch(/^Yesterday/);
  expect(formatDateTime(at, 'America/Chicago', at + 90 * DAY)).toMatch(/^Nov 7, 2027/);
});

test('counts are grouped in thousands', () => {
  expect([1, 999, 10_000].map((count) => plural(count, 'machine'))).toEqual([
    '1 machine',
    '999 machines',
    '10,000 machines',
  ]);
});
