import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { DAY, HOUR, MINUTE } from '../../rules/time/units';
import createStandIn from '../standIn/createStandIn';
import { healthyReport, numberedFleet, quantityReport } from '../standIn/fixtures';
import { alertRows, goOffline, rung } from './support/phone';
import renderApp, { openSection, press, pressButton, settle, type } from './support/renderApp';

const chip = (name) => press(screen.getByRole('checkbox', { name }));
const messages = () =>
  alertRows().map((row) => /Store #[^.]+/.exec(row.props.accessibilityLabel)[0]);

const FIXED = 'Store #1234: machine BL-42 went offline';
const LOW = 'Store #2210: 1 flavor is running low';
const OFFLINE = 'Store #88: machine QS-7 went offline';

async function withThreeAlerts() {
  const app = await renderApp();
  await goOffline(app, 'BL-42');
  app.standIn.advance(41 * MINUTE);
  app.standIn.report({ machineId: 'BL-42' });
  app.standIn.report(quantityReport('BL-43', 20, 3));
  await app.advance(MINUTE);
  await goOffline(app, 'QS-7');
  await openSection('Alerts');
  return app;
}

test('rows are newest first, and say what, where, for how long and what rang', async () => {
  await withThreeAlerts();

  expect(messages()).toEqual([OFFLINE, LOW, FIXED]);
  const [, low, fixed] = alertRows();
  expect(low).toHaveTextContent(/Mocha · 400 Lake Ave · Corner Mart · BL-43/);
  expect(low).toHaveTextContent(/Still open · 12 min.*Delivered/);
  expect(fixed).toHaveTextContent(/Fixed after 42 min/);
  expect(screen.getByText('2 unread')).toBeOnTheScreen();
});

test('alerts stand under the heading of their day', async () => {
  const app = await withThreeAlerts();
  await app.advance(DAY);

  const headings = screen.getAllByRole('heading', { name: /day$/ });
  expect(headings.map(({ props }) => props.children).sort()).toEqual(['Today', 'Yesterday']);
});

test('filters and search combine, and an empty result offers the way back', async () => {
  await withThreeAlerts();

  await chip('Critical');
  expect(messages()).toEqual([OFFLINE, FIXED]);
  await chip('Still open');
  expect(messages()).toEqual([OFFLINE]);
  await type('Search alerts', 'mocha');
  expect(screen.getByText('No alerts match')).toBeOnTheScreen();
  await pressButton('Show all alerts');
  await type('Search alerts', 'MOCHA ');
  expect(messages()).toEqual([LOW]);
});

test('a tap opens the machine and reads the alert, which Clear read then hides', async () => {
  await withThreeAlerts();

  await press(alertRows()[0]);
  expect(screen.getByRole('heading', { name: /QS-7/ })).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByText('1 unread · 2 still open')).toBeOnTheScreen();
  await pressButton('Clear read');
  expect(messages()).toEqual([LOW]);
});

test('offline, the saved alerts can be searched and read, and the server hears of it later', async () => {
  const app = await withThreeAlerts();
  await app.setAirplaneMode(true);

  await type('Search alerts', 'quick stop');
  expect(messages()).toEqual([OFFLINE]);
  await press(alertRows()[0]);
  await pressButton('Back');
  expect(screen.getByText('1 unread · 2 still open')).toBeOnTheScreen();

  await app.setAirplaneMode(false);
  const onServer = app.standIn.world.fleet.inboxes.records('user-1');
  expect(onServer.filter(({ read }) => read).map(({ message }) => message)).toEqual([OFFLINE]);
});

test('search and scrolling reach past the alerts that the device holds', async () => {
  const machines = numberedFleet(41);
  const standIn = createStandIn({ machines });
  standIn.report(quantityReport('M-1', 20, 5));
  standIn.report(quantityReport('M-1', 90, 5));
  for (let round = 0; round < 320; round++) {
    // Further apart, and on other machines, than an event's or an unsteady machine's alerts.
    const { id } = machines[1 + (round % 40)];
    standIn.advance(4 * MINUTE);
    standIn.report(quantityReport(id, 20));
    standIn.report(quantityReport(id, 90));
  }
  const { client } = await renderApp({ standIn });
  await openSection('Alerts');
  const held = () => client.state.getState().alerts.length;
  expect(held()).toBe(300);

  await type('Search alerts', 'mango');
  await settle();
  expect(messages()).toEqual(['Store #101: 1 flavor is running low']);

  await type('Search alerts', '');
  await settle();
  for (let page = 0; page < 3; page++) {
    fireEvent(alertRows()[0], 'endReached');
    await settle();
  }
  expect(held()).toBe(321);
  expect(screen.getByText('No older alerts')).toBeOnTheScreen();
});

test('a grouped alert shows at once, and rings when its minute is over, with no event', async () => {
  const app = await renderApp();
  await openSection('Alerts');
  app.standIn.report(quantityReport('BL-42', 0));
  await app.sync();
  expect(screen.getByText('Waiting to ring')).toBeOnTheScreen();

  app.standIn.advance(MINUTE);
  await settle(MINUTE);

  expect(rung(app)).toEqual([['Store #1234: 1 flavor just ran out', 'critical']]);
  expect(screen.getByText('Delivered')).toBeOnTheScreen();
});

test('permission is asked for with a reason, and what was waiting then rings', async () => {
  const app = await renderApp({ permission: 'undetermined' });
  await goOffline(app, 'BL-42');
  expect(rung(app)).toEqual([]);

  await pressButton('Turn on notifications');

  expect(rung(app)).toHaveLength(1);
  expect(screen.queryByText('Turn on notifications')).toBeNull();
});

test('with permission denied, the Dashboard links to settings and alerts stay in-app', async () => {
  const app = await renderApp({ permission: 'denied' });
  await goOffline(app, 'BL-42');

  await pressButton('Open system settings');
  await openSection('Alerts');

  expect(app.gateway.settingsOpened).toBe(1);
  expect(rung(app)).toEqual([]);
  expect(screen.getByText(/^In-app only/)).toBeOnTheScreen();
});

test('field fault: a start by notification opens its machine once, the next the Dashboard', async () => {
  const first = await renderApp();
  const { standIn, device, gateway } = first;
  await goOffline(first, 'BL-42');
  first.kill();

  gateway.tap(gateway.delivered[0].alert);
  const second = await renderApp({ standIn, device });
  expect(screen.getByRole('heading', { name: /BL-42/ })).toBeOnTheScreen();
  expect(second.client.state.getState().unread).toBe(0);
  second.kill();

  await renderApp({ standIn, device });
  expect(screen.getByRole('heading', { name: 'Dashboard' })).toBeOnTheScreen();
});

test('a notification tapped while the app runs opens its machine', async () => {
  const app = await renderApp();
  await goOffline(app, 'QS-7');

  await act(async () => app.gateway.tap(app.gateway.delivered[0].alert));
  await settle();

  expect(screen.getByRole('heading', { name: /QS-7/ })).toBeOnTheScreen();
});

test('a revoked code takes the machine and its alerts off the phone', async () => {
  const app = await renderApp();
  const code = app.standIn.addMachine({ id: 'BL-99' });
  app.standIn.report(healthyReport('BL-99', app.standIn.now()));
  await app.client.state
    .getState()
    .session.api.post('/machine-access', { machineId: 'BL-99', code });
  await goOffline(app, 'BL-99');
  await openSection('Alerts');
  expect(alertRows()).toHaveLength(1);

  app.standIn.rotateCode('BL-99');
  await app.advance(HOUR);

  expect(alertRows()).toHaveLength(0);
  await openSection('Machines');
  expect(screen.queryByText('BL-99')).toBeNull();
});

test('coming back to the foreground syncs at once', async () => {
  AppState.addEventListener.mockClear();
  const app = await renderApp();
  const enter = (state) =>
    act(async () => AppState.addEventListener.mock.calls.forEach(([, listen]) => listen(state)));
  await enter('background');
  app.standIn.silence('BL-42');
  app.standIn.advance(11 * MINUTE);

  await enter('active');
  await settle();

  expect(rung(app)).toEqual([[FIXED, 'critical']]);
});
