import { act, screen } from '@testing-library/react-native';
import { HOUR, MINUTE, toIso } from '../../../rules/time/units';
import { press, pressButton, type } from '../support/renderApp';
import { clean, expectRows, openCompliance, openGrid, pressTab } from './fleet';

const expectTable = (...patterns) => expectRows('compliance-row', patterns);
const expectStores = (...patterns) => expectRows('store-card', patterns);
const tile = (name) => screen.getByRole('checkbox', { name });

test('the table puts the worst first, and a cleaning moves its machine down', async () => {
  const { standIn, sync } = await openCompliance();
  expectTable(
    /^SILENT.*Overdue.*3 days ago · offline.*overdue for 45 h/s,
    /^SLIPS.*Overdue.*Jan 6\s+11:00\sAM\sCST.*Jan 7\s+11:00\sAM\sCST/s,
    /^DUE.*Due.*Yesterday.*due for 2 h/s,
    /^GOOD.*OK.*Tomorrow.*due in 22 h/s,
    /^NEW.*No data yet/s,
  );

  clean(standIn, 'SLIPS');
  await sync();
  await press(expectTable(/^SILENT/, /^DUE/, /^GOOD/, /^SLIPS/, /^NEW/)[1]);
  expect(screen.getByTestId('machine-detail')).toBeOnTheScreen();
});

test('a machine that has just become overdue says so', async () => {
  const { advance } = await openCompliance();
  await advance(2 * HOUR + 5 * MINUTE);
  expectTable(/^SILENT/, /^SLIPS/, /^DUE.*Overdue.*overdue for 5 min/s, /^GOOD/, /^NEW/);
});

test('a paused machine is not overdue, comes last, and has a filter of its own', async () => {
  const { standIn, client } = await openCompliance();
  const pause = { machineId: 'SLIPS', until: toIso(standIn.now() + 72 * HOUR), reason: 'Remodel' };
  await act(() => client.state.getState().session.edit('pause', pause));
  expectTable(/^SILENT/, /^DUE/, /^GOOD/, /^NEW/, /^SLIPS.*Paused.*paused until Jan 12/s);
  expect(tile('Overdue, 1')).toBeOnTheScreen();
  await press(tile('Paused, 1'));
  expectTable(/^SLIPS/);
});

test('each column sorts both ways, with a machine without data last', async () => {
  await openCompliance();
  await pressButton('Sort by Due, now ascending');
  expectTable(/^GOOD/, /^DUE/, /^SLIPS/, /^SILENT/, /^NEW/);
  await pressButton('Sort by Last cleaned');
  expectTable(/^SILENT/, /^SLIPS/, /^DUE/, /^GOOD/, /^NEW/);
  await pressButton('Sort by Machine');
  expectTable(/^DUE/, /^NEW/, /^GOOD/, /^SLIPS/, /^SILENT/);
});

test('a count is the length of its list, within the account and the search', async () => {
  await openCompliance();
  await press(tile('Overdue, 2'));
  expectTable(/^SILENT/, /^SLIPS/);

  await pressButton('Filter by account');
  await press(screen.getByRole('radio', { name: 'Corner Mart' }));
  expect(tile('Overdue, 1')).toBeChecked();
  expectTable(/^SLIPS/);
  expect(screen.getByText(/^Cleanings today.* 1 of 3 done/)).toBeOnTheScreen();

  await type('Search by machine, store or account', 'goo');
  expect(screen.getByText('No machine is overdue')).toBeOnTheScreen();
  expect(screen.getByText(/^Cleanings today 100% on schedule · 1 of 1 done/)).toBeOnTheScreen();
  await pressButton('Show all machines');
  expect(screen.getAllByTestId('compliance-row')).toHaveLength(5);
});

test('stores go worst first, with counts and change, by day and by week', async () => {
  await openCompliance();
  await pressTab('Weekly');
  expect(screen.getByText('Jan 2 – Jan 8')).toBeOnTheScreen();
  expectStores(
    /#1234 · Quick Stop33%1 of 3/,
    /#1234 · Corner Mart66%4 of 6/,
    /#9 · Corner Mart100%3 of 3/,
    /#77 · Corner Mart–None expected/,
  );

  await pressTab('Daily');
  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
  expectStores(
    /Quick Stop/,
    /50%1 of 2 on schedule so far1 of 2 done/,
    /#9 .*–None done or late yet0 of 1 done.*100% the day before/,
    /#77/,
  );
  await pressButton('Previous day');
  await pressButton('Previous day');
  expect(screen.getByText('Thursday, January 7')).toBeOnTheScreen();
  expectStores(/0 of 1.*Down 100 pts/, /1 of 2.*Down 50 pts/, /Same as the day before/, /#77/);
});

test("a store's grid tells a miss from an aborted run, and lists a day's runs", async () => {
  await openCompliance();
  await openGrid('Weekly', 'Store #1234 · Corner Mart');
  expect(screen.getByText('66% · 4 of 6 on schedule')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^SILENT, / })).toBeNull();
  expect(screen.getByRole('button', { name: 'SLIPS, Fri, Jan 8: Missed' })).toBeOnTheScreen();
  await pressButton(/^SLIPS, Thu, Jan 7: Aborted only/);
  expect(screen.getByText(/Aborted · 10 min$/)).toBeOnTheScreen();
  await pressButton('Next week');
  expect(screen.getByRole('button', { name: /^SLIPS, Sat, Jan 9: Overdue/ })).toBeOnTheScreen();
});

test('figures that fail to refresh say so, although the sync works', async () => {
  const { standIn, advance } = await openCompliance();
  await pressTab('Weekly');
  standIn.simulate(500, 'GET /compliance/stores');
  await advance(10 * MINUTE);
  expect(screen.getByText(/could not be updated/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('store-card')).toHaveLength(4);
});

test('offline, the table stays and the figures say what they need', async () => {
  const { setAirplaneMode } = await openCompliance();
  await setAirplaneMode(true);
  expect(screen.getAllByTestId('compliance-row')).toHaveLength(5);
  await pressTab('Weekly');
  expect(screen.getByText('These figures need a connection')).toBeOnTheScreen();

  await setAirplaneMode(false);
  expect(screen.getAllByTestId('store-card')).toHaveLength(4);
});
