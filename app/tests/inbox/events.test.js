import { act, fireEvent, screen } from '@testing-library/react-native';
import { MINUTE } from '../../../rules/time/units';
import createStandIn from '../../standIn/createStandIn';
import { numberedFleet, quantityReport } from '../../standIn/fixtures';
import { alertRows, goOffline } from '../support/phone';
import renderApp, { openSection, press, pressButton, settle, type } from '../support/renderApp';

const isShown = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const chip = (name) => press(screen.getByRole('checkbox', { name }));
const onServer = ({ standIn }) => standIn.world.fleet.inboxes.records('user-1');

/** M-1 runs low, and then `count` other machines lose power together. */
async function afterPowerCut(count) {
  const machines = numberedFleet(count + 2);
  const standIn = createStandIn({ machines });
  standIn.report(quantityReport('M-1', 20));
  const cutOff = machines.slice(2).map(({ id }) => id);
  for (const id of cutOff) standIn.silence(id);
  standIn.advance(11 * MINUTE);
  const app = await renderApp({ standIn });
  await openSection('Alerts');
  return { ...app, cutOff };
}

test('a power cut is one row, whose counts hold though the phone has few of its alerts', async () => {
  const app = await afterPowerCut(400);
  expect(alertRows()).toHaveLength(2);
  isShown('400 machines offline · all still down');
  expect(app.client.state.getState().alerts.length).toBeLessThan(30);

  for (const machineId of app.cutOff.slice(3)) app.standIn.report({ machineId });
  await app.sync();

  isShown('400 machines offline · 397 back, 3 still down');
  isShown('4 unread');
  isShown(/Still at store #105, #104, #103$/);
  await chip('Still open');
  isShown('400 machines offline · 397 back, 3 still down');
});

test('opened, it lists those still down first, and says of each whether it is fixed', async () => {
  const { standIn, cutOff, device, kill } = await afterPowerCut(60);
  kill();
  for (const machineId of cutOff.slice(3)) standIn.report({ machineId });
  await renderApp({ standIn, device });
  await openSection('Alerts');

  await press(alertRows()[0]);

  const members = alertRows().slice(1, -1);
  expect(members).toHaveLength(10);
  for (const row of members.slice(0, 3)) expect(row).toHaveTextContent(/M-[345] .*Still open/);
  for (const row of members.slice(3)) expect(row).toHaveTextContent(/Fixed (after|within)/);
  await pressButton('Show all 60');
  await chip('Still open');
  expect(alertRows()).toHaveLength(3);
  await pressButton('Remove filter 60 machines offline');
  isShown(/1 flavor is running low/);
});

test("an unsteady machine's repeats fold into one row", async () => {
  const app = await renderApp();
  for (let onset = 0; onset < 6; onset++) {
    app.standIn.report({ machineId: 'BL-42' });
    await goOffline(app, 'BL-42');
  }
  await openSection('Alerts');

  expect(alertRows()).toHaveLength(3);
  expect(alertRows()[0]).toHaveTextContent(/BL-42 keeps going offline · 4 repeats.*Still open/);
});

test('a tapped summary opens on exactly its alerts, whatever was searched before', async () => {
  const app = await afterPowerCut(4);
  const summary = app.gateway.delivered.find(({ alert }) => alert.summaryId).alert;
  await goOffline(app, 'M-2');
  await type('Search alerts', 'low');

  await act(async () => app.gateway.tap(summary));
  await settle();

  const machines = alertRows().map((row) => /M-\d/.exec(row.props.accessibilityLabel)[0]);
  expect(machines.sort()).toEqual(app.cutOff);
  await press(alertRows()[0]);
  await pressButton('Back');
  expect(alertRows()).toHaveLength(4);
  await openSection('Settings');
  await openSection('Alerts');
  isShown(/M-2 went offline/);
});

test('Mark all read and Clear read give no false all-clear, and can be undone', async () => {
  const app = await afterPowerCut(400);

  await pressButton('Mark all read');
  await pressButton('Clear read');

  expect(alertRows()).toHaveLength(0);
  expect(screen.queryByText('No alerts')).toBeNull();
  isShown('401 alerts still open');
  await pressButton('Show open alerts');
  isShown('400 machines offline · all still down');

  await chip('Still open');
  await pressButton('Undo');
  expect(alertRows()).toHaveLength(2);
  expect(onServer(app).filter(({ cleared }) => cleared)).toEqual([]);
});

test('a double tap on Mark all read gives the true count, and one on Clear read is undone', async () => {
  const app = await afterPowerCut(400);
  async function doubleTap(name) {
    const button = screen.getByRole('button', { name });
    await act(async () => [1, 2].forEach(() => fireEvent.press(button)));
    await settle();
  }

  await doubleTap('Mark all read');
  isShown('401 alerts marked read');
  await doubleTap('Clear read');
  await pressButton('Undo');

  expect(onServer(app).filter(({ read, cleared }) => read && !cleared)).toHaveLength(401);
});

test('marks made offline show at once, and spare the alerts that came meanwhile', async () => {
  const app = await afterPowerCut(40);
  await app.setAirplaneMode(true);
  await press(alertRows()[0]);
  await pressButton('Mark these read');
  isShown('1 unread · 41 still open');
  await pressButton('Mark all read');
  await pressButton('Clear read');
  isShown('41 alerts still open');
  app.standIn.report(quantityReport('M-2', 0));

  await app.setAirplaneMode(false);

  isShown('1 unread · 42 still open');
  expect(alertRows()).toHaveLength(1);
  expect(onServer(app).filter(({ cleared }) => cleared)).toHaveLength(41);
});

test('an empty list is no all-clear while syncs fail', async () => {
  const app = await renderApp();
  await openSection('Alerts');
  isShown('No alerts');

  const recover = app.standIn.simulate(500);
  await goOffline(app, 'BL-42');
  expect(screen.queryByText('No alerts')).toBeNull();
  isShown(/^Showing data from/);

  recover();
  await app.sync();
  expect(alertRows()).toHaveLength(1);
});

test('"I’m on it" takes one tap on an alert, which then says who has it', async () => {
  const app = await renderApp();
  await goOffline(app, 'BL-42');
  await openSection('Alerts');

  await pressButton('I’m on it: BL-42');

  expect(alertRows()[0]).toHaveTextContent(/You.* on it/);
  expect(app.standIn.requests.map(({ line }) => line)).toContain('PUT /machines/BL-42/claim');
});

test('a silent relay is named above the list and on its row', async () => {
  const standIn = createStandIn({ machines: numberedFleet(4) });
  standIn.world.silentRelay = 'north';
  for (const { id } of numberedFleet(4)) standIn.silence(id);
  standIn.advance(11 * MINUTE);
  await renderApp({ standIn });

  await openSection('Alerts');

  isShown(/^Relay north is silent, so 4 machines cannot be heard/);
  expect(alertRows()[0]).toHaveTextContent(/4 machines offline.*Relay north is silent/);
});

test('a search that the server fails says so, and works on a second try', async () => {
  const app = await afterPowerCut(40);
  const recover = app.standIn.simulate(500, 'GET /alerts');
  await type('Search alerts', 'store\t103');
  isShown('Alerts could not be loaded');

  recover();
  await pressButton('Try again');

  isShown('Store #103: machine M-3 went offline');
});

test('after a restart without a connection, an event keeps its counts and open members', async () => {
  const app = await afterPowerCut(400);
  for (const machineId of app.cutOff.slice(3)) app.standIn.report({ machineId });
  await app.sync();
  await app.client.state.getState().session.save();
  app.kill();
  app.standIn.simulate('timeout');

  await renderApp(app);
  await openSection('Alerts');
  await press(alertRows()[0]);

  isShown('400 machines offline · 397 back, 3 still down');
  isShown('Store #103: machine M-3 went offline');
  isShown(/1 flavor is running low/);
});
