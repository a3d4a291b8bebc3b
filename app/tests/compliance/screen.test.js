import { screen } from '@testing-library/react-native';
import { press, pressButton, type } from '../support/renderApp';
import { clean, expectRows, openCompliance, pressTab } from './fleet';

const expectTable = (...patterns) => expectRows('compliance-row', patterns);
const expectStores = (...patterns) => expectRows('store-card', patterns);
const tile = (name) => screen.getByRole('checkbox', { name });

test('the table puts the worst first, and a cleaning moves its machine down', async () => {
  const { standIn, sync } = await openCompliance();
  expectTable(
    /^SILENT.*Overdue.*3 days ago · offline.*overdue by 49 h/s,
    /^SLIPS.*Overdue.*Jan 6\s+11:00\sAM\sCST.*Jan 7\s+11:00\sAM\sCST/s,
    /^DUE.*Due.*Yesterday.*due for 2 h/s,
    /^GOOD.*OK.*Tomorrow.*due in 22 h/s,
    /^NEW.*No data yet/s,
  );
  expect(screen.getByText('1 of 4 so far')).toBeOnTheScreen();

  clean(standIn, 'SLIPS');
  await sync();
  await press(expectTable(/^SILENT/, /^DUE/, /^GOOD/, /^SLIPS/, /^NEW/)[1]);
  expect(screen.getByTestId('machine-detail')).toBeOnTheScreen();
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
  await press(tile('Overdue, 2 machines'));
  expectTable(/^SILENT/, /^SLIPS/);

  await pressButton('Filter by account');
  await press(screen.getByRole('radio', { name: 'Corner Mart' }));
  expect(tile('Overdue, 1 machine')).toBeChecked();
  expectTable(/^SLIPS/);
  expect(screen.getByText('1 of 3 so far')).toBeOnTheScreen();

  await type('Search by machine, store or account', 'goo');
  expect(screen.getByText('No machine is overdue')).toBeOnTheScreen();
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
  expectStores(/Quick Stop/, /#9 .*0 of 1 so far.*100% the day before/, /1 of 2 so far/, /#77/);
  await pressButton('Previous day');
  await pressButton('Previous day');
  expect(screen.getByText('Thursday, January 7')).toBeOnTheScreen();
  expectStores(/0 of 1.*Down 100 pts/, /1 of 2.*Down 50 pts/, /Same as the day before/, /#77/);
});

test("a store's grid tells a silent day from a miss, and lists a day's runs", async () => {
  await openCompliance();
  await pressTab('Weekly');
  await press(screen.getByText('Store #1234 · Quick Stop'));
  expect(screen.getByRole('button', { name: 'SILENT, Fri, Jan 8: No data' })).toBeOnTheScreen();
  await pressButton('Back');

  await press(screen.getByText('Store #1234 · Corner Mart'));
  expect(screen.getByText('66% · 4 of 6')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^SILENT, / })).toBeNull();
  expect(screen.getByRole('button', { name: 'SLIPS, Fri, Jan 8: Missed' })).toBeOnTheScreen();
  await pressButton(/^SLIPS, Thu, Jan 7: Aborted only/);
  expect(screen.getByText('Aborted · 10 min')).toBeOnTheScreen();
  await pressButton('Next week');
  expect(screen.getByRole('button', { name: /Jan 9: Not cleaned yet/ })).toBeOnTheScreen();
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
