import { act, fireEvent, screen } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import createStandIn from '../../standIn/createStandIn';
import { numberedFleet } from '../../standIn/fixtures';
import { press, pressButton, settle, type } from '../support/renderApp';
import { openCompliance, pressTab } from './fleet';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'printed' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const contents = {};
  class File {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    create = () => (contents[this.uri] = '');
    write = (text, { append }) => (contents[this.uri] = (append ? contents[this.uri] : '') + text);
    move = async (target) => (contents[target.uri] = this.uri);
  }
  return { File, Directory: File, Paths: { cache: 'cache' }, files: contents };
});

const { files } = jest.requireMock('expo-file-system');

beforeEach(() => jest.clearAllMocks());

const sharedUri = () => shareAsync.mock.calls[0][0];

test('the PDF of the current filter is shared in landscape, with names as text', async () => {
  const machines = [{ id: 'A', siteName: '<img src=x>' }, { id: 'B' }];
  const standIn = createStandIn({ machines });
  standIn.addMachine({ id: 'NEW', accountId: 'other', accountName: 'Other' });
  standIn.grant('NEW');
  await openCompliance(standIn);
  await type(/^Search/, 'corner');
  await pressButton('Cleaning log');
  await pressButton('Share PDF');

  const [{ html, width, height }] = printToFileAsync.mock.calls[0];
  expect(width).toBeGreaterThan(height);
  expect(html.match(/Machine \w+/g)).toEqual(['Machine A', 'Machine B']);
  expect(html).toContain('&#60;img src=x&#62;');
  expect(html).toContain('Produced Jan 6, 2027, 18:00 UTC by technician@example.com');
  expect(sharedUri()).toBe(
    'cache/cleaning-log/cleaning-log-matching-corner-2026-12-08-to-2027-01-06.pdf',
  );
  expect(files[sharedUri()]).toBe('printed');
  expect(screen.queryByText('Share PDF')).toBeNull();
});

test('a long CSV shows its progress, and has one header and every machine', async () => {
  const { standIn } = await openCompliance(createStandIn({ machines: numberedFleet(180) }));
  await pressButton('Cleaning log');
  const releases = [];
  const hold = () =>
    standIn.simulate(new Promise((go) => releases.push(go)), 'GET /cleaning-log/csv-parts');
  hold();
  await pressButton('Share CSV');
  hold();
  await act(async () => releases[0]());
  expect(screen.getByText('Reading 166 of 180 machines…')).toBeOnTheScreen();
  await act(async () => releases[1]());
  await settle();

  const [header, ...rows] = files[sharedUri()].split('\r\n');
  expect(header).toMatch(/^\uFEFFAccount,/);
  const ids = rows.slice(0, -1).map((row) => row.split(',')[3]);
  expect(ids.sort()).toEqual(
    numberedFleet(180)
      .map(({ id }) => id)
      .sort(),
  );
});

test('an export that is cancelled or fails shares nothing', async () => {
  const { standIn } = await openCompliance();
  await pressButton('Cleaning log');
  const endWait = standIn.simulate(new Promise(() => {}), 'GET /cleaning-log');
  await pressButton('Share PDF');
  await pressButton('Cancel');
  expect(screen.queryByText(/problem|cancel/i)).toBeNull();
  endWait();

  standIn.simulate(500, 'GET /cleaning-log/csv-parts');
  await pressButton('Share CSV');
  expect(screen.getByText(/The server had a problem/)).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a double tap on CSV gives one file', async () => {
  await openCompliance();
  await pressButton('Cleaning log');
  const csv = screen.getByRole('button', { name: 'Share CSV' });
  fireEvent.press(csv);
  await settle(150);
  await press(csv);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('the repeat offenders export as CSV', async () => {
  await openCompliance();
  await pressTab('Repeat offenders');
  await pressTab('30 days');
  await pressButton('Export CSV');
  expect(sharedUri()).toMatch(/by-machine-30-days.csv$/);
  expect(files[sharedUri()].match(/SILENT|SLIPS|GOOD/g)).toEqual(['SILENT', 'SLIPS']);
});

test("one machine's log covers the week that the grid shows", async () => {
  await openCompliance();
  await pressTab('Weekly');
  await press(screen.getByText('Store #1234 · Corner Mart'));
  await pressButton('Cleaning log of SLIPS');
  await pressButton('Share CSV');

  expect(sharedUri()).toMatch(/machine-slips-2027-01-02-to-2027-01-08.csv$/);
  expect(files[sharedUri()].match(/Complete|Aborted|Missed/g).join()).toBe(
    'Complete,Aborted,Missed,Missed',
  );
});
