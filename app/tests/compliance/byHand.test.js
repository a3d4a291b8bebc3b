import { act, fireEvent, screen } from '@testing-library/react-native';
import { HOUR, MINUTE, toIso } from '../../../rules/time/units';
import { lastTimeAt } from '../../utils/clockTime';
import { press, pressButton, settle, type } from '../support/renderApp';
import { expectRows, openCompliance, openGrid } from './fleet';

const sent = ({ requests }, line) => requests.filter((request) => request.line === line);

test('a cleaning recorded offline from the table counts at once, and arrives once', async () => {
  const { standIn, setAirplaneMode } = await openCompliance();
  await setAirplaneMode(true);
  await pressButton('Record a cleaning of SLIPS');
  await type('Minutes it took (optional)', '1.5');
  await pressButton('Record cleaning');
  expect(screen.getByText(/^Enter whole minutes/)).toBeOnTheScreen();
  await type('Minutes it took (optional)', '15');
  await type('Note (optional)', '=Rinsed <b>twice</b>');

  const save = screen.getByRole('button', { name: 'Record cleaning' });
  await act(async () => fireEvent.press(save));
  await press(save);

  expect(screen.queryByText('Record a cleaning')).toBeNull();
  expectRows('compliance-row', [/^SILENT/, /^DUE/, /^GOOD/, /^SLIPS.*OK.*just now/s, /^NEW/]);
  expect(screen.getByText('1 change waiting to be sent')).toBeOnTheScreen();

  standIn.requests.length = 0;
  await setAirplaneMode(false);
  expect(sent(standIn, 'POST /machines/SLIPS/cleanings')).toHaveLength(1);
  await openGrid('Daily', 'Store #1234 · Corner Mart');
  await pressButton(/^SLIPS, Sat, Jan 9: Cleaned late/);
  expect(screen.getByText(/technician@example.com.*=Rinsed <b>twice<\/b>/)).toBeOnTheScreen();
});

test('its author withdraws a cleaning, offline too, and it stays struck out', async () => {
  const { standIn, setAirplaneMode, client } = await openCompliance();
  const stateOf = () => client.state.getState().byId.get('SLIPS').cleaning;
  await setAirplaneMode(true);
  await press(screen.getByText('SLIPS'));
  await pressButton('Record a cleaning');
  await pressButton('Record cleaning');
  expect(screen.getByText(/by hand.*Not sent yet/)).toBeOnTheScreen();
  expect(stateOf()).toBe('ok');

  await pressButton('Withdraw');
  await pressButton('Withdraw cleaning');
  expect(stateOf()).toBe('overdue');
  await setAirplaneMode(false);

  expect(stateOf()).toBe('overdue');
  expect(screen.getByText(/Withdrawn$/)).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(screen.queryByRole('button', { name: 'Withdraw' })).toBeNull();
  expect(standIn.world.fleet.machines.get('SLIPS').cleanings.size).toBe(3);
});

test('a remark explains a missed day, offline too, and changes no figure', async () => {
  const { setAirplaneMode } = await openCompliance();
  await openGrid('Weekly', 'Store #1234 · Corner Mart');
  await pressButton(/^GOOD, Fri, Jan 8/);
  expect(screen.queryByText('Add a remark')).toBeNull();
  const [figure] = screen.getByText(/^\d+% · /).children;

  await setAirplaneMode(true);
  await pressButton('SLIPS, Fri, Jan 8: Missed');
  await pressButton('Add a remark');
  await type('Remark', 'No water until noon');
  await pressButton('Close');
  await pressButton('Keep it');
  await pressButton('Save remark');
  expect(screen.getByText(/Not sent yet/)).toBeOnTheScreen();

  await setAirplaneMode(false);
  await settle();
  expect(screen.getAllByText('No water until noon')).toHaveLength(1);
  expect(screen.queryByText(/Not sent yet/)).toBeNull();
  expect(screen.getByRole('button', { name: /Jan 8: Missed, 1 remark/ })).toBeOnTheScreen();
  expect(screen.getByText(figure)).toBeOnTheScreen();
});

test("an earlier time is the store's last such time, across midnight and clock changes", () => {
  const last = (clock, now) => toIso(lastTimeAt(clock, 'America/Chicago', Date.parse(now)));
  expect(last('09:30', '2027-01-09T18:00:20Z')).toBe('2027-01-09T15:30:00.000Z');
  expect(last('12:00', '2027-01-09T18:00:20Z')).toBe('2027-01-09T18:00:00.000Z');
  expect(last('23:00', '2027-01-09T07:00Z')).toBe('2027-01-09T05:00:00.000Z');
  expect(last('22:00', '2027-03-14T15:00Z')).toBe('2027-03-14T04:00:00.000Z');
  expect(last('01:30', '2027-11-07T15:00Z')).toBe('2027-11-07T07:30:00.000Z');

  const now = Date.parse('2027-11-07T15:00Z');
  for (let minutes = 0; minutes < 24 * 60; minutes += 10) {
    const back = now - lastTimeAt(toIso(minutes * MINUTE).slice(11, 16), 'America/Chicago', now);
    expect(back >= 0 && back < 24 * HOUR).toBe(true);
  }
});
