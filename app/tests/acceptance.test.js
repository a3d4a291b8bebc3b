import { screen } from '@testing-library/react-native';
import { HOUR, MINUTE, toIso } from '../../rules/time/units';
import createStandIn from '../standIn/createStandIn';
import { healthyReport, numberedFleet, quantityReport } from '../standIn/fixtures';
import { formatTime } from '../utils/format';
import { alertRows, badge, goOffline, openSettings, rung, runLow } from './support/phone';
import renderApp, { openSection, press, pressButton, type } from './support/renderApp';

const WENT_OFFLINE = 'Store #1234: machine BL-42 went offline';

async function addMachine(machineId, code) {
  await openSection('Machines');
  await pressButton('Add machine');
  await type('Machine ID', machineId);
  await type('Access code', code);
  await pressButton('Add machine');
}

test('acceptance check 2: a machine added with its ID and code is listed and watched', async () => {
  const { standIn } = await renderApp();
  const code = standIn.addMachine({ id: 'BL-99', storeNumber: '77' });
  standIn.report(healthyReport('BL-99', standIn.now()));

  await addMachine(' BL-99 ', ` ${code.toLowerCase().replace('-', ' ')} `);

  expect(screen.getByRole('heading', { name: 'Machines' })).toBeOnTheScreen();
  expect(screen.getByText('BL-99')).toBeOnTheScreen();
  await openSettings('Watched');
  expect(screen.getByRole('checkbox', { name: /^Watch BL-99/ })).toBeChecked();
});

test('acceptance check 3: a wrong code is not recognised, and no record is created', async () => {
  const { standIn } = await renderApp();
  standIn.addMachine({ id: 'BL-99' });

  await addMachine('BL-99', 'WRONG');

  expect(screen.getByText('Machine ID or code not recognised')).toBeOnTheScreen();
  expect(screen.getByLabelText('Machine ID')).toHaveDisplayValue('BL-99');
  expect(standIn.world.fleet.machines.get('BL-99').access.size).toBe(0);
});

test('acceptance check 4: a heartbeat 11 minutes old shows Offline and rings once, critical', async () => {
  const app = await renderApp();
  await openSection('Machines');
  app.standIn.silence('BL-42');
  await app.advance(10 * MINUTE);
  expect(rung(app)).toEqual([]);

  await app.advance(MINUTE);

  expect(screen.getByRole('button', { name: /^BL-42.*Offline/ })).toBeOnTheScreen();
  expect(rung(app)).toEqual([[WENT_OFFLINE, 'critical']]);
});

test('acceptance check 5: a machine that is still offline raises no new alert', async () => {
  const app = await renderApp();
  await goOffline(app, 'BL-42');

  await app.advance(MINUTE);
  await app.advance(2 * HOUR);

  await openSection('Alerts');
  expect(alertRows()).toHaveLength(1);
  expect(rung(app)).toEqual([[WENT_OFFLINE, 'critical']]);
});

test('acceptance check 6: of 7 warnings in 30 minutes, 5 are delivered and 2 throttled', async () => {
  const machines = numberedFleet(7);
  const app = await renderApp({ standIn: createStandIn({ machines }) });

  await runLow(app, machines);

  expect(rung(app).map(([, sound]) => sound)).toEqual(Array(5).fill('routine'));
  await openSection('Alerts');
  expect(screen.getAllByText(/^Delivered/)).toHaveLength(5);
  expect(screen.getAllByText(/^Throttled/)).toHaveLength(2);
  expect(screen.getByText(/holding back 2 open alerts/)).toBeOnTheScreen();
});

test('acceptance check 7: overdue cleaning rings although the throttle is full', async () => {
  const machines = numberedFleet(6);
  const standIn = createStandIn({ machines });
  standIn.addMachine({ id: 'BL-42' });
  const cleanedAt = toIso(standIn.now() - 28 * HOUR + 30 * MINUTE);
  standIn.report({ machineId: 'BL-42', cleanings: [{ at: cleanedAt, result: 'complete' }] });
  standIn.grant('BL-42');
  const app = await renderApp({ standIn });
  await runLow(app, machines);
  expect(rung(app)).toHaveLength(5);

  await app.advance(6 * MINUTE);

  expect(rung(app).slice(5)).toEqual([
    ['Store #1234: machine BL-42 is overdue for cleaning', 'critical'],
  ]);
});

test('acceptance check 8: three slots that expire together make one alert', async () => {
  const standIn = createStandIn();
  const expiresAt = toIso(standIn.now() + HOUR);
  standIn.report({ machineId: 'BL-42', slots: [1, 2, 3].map((slot) => ({ slot, expiresAt })) });
  const app = await renderApp({ standIn });
  await app.advance(5 * MINUTE);
  const before = rung(app).length;

  await app.advance(HOUR);

  const message = 'Store #1234: 3 flavors just expired';
  expect(rung(app).slice(before)).toEqual([[message, 'critical']]);
  await openSection('Alerts');
  expect(screen.getAllByText(/expired/)).toHaveLength(1);
  expect(screen.getByLabelText(new RegExp(`${message}.* Vanilla, Chocolate, Mocha`))).toBeTruthy();
});

test('acceptance check 11: unwatching a machine with a critical issue lowers the badge by one', async () => {
  const app = await renderApp();
  app.standIn.report(quantityReport('BL-43', 20));
  await goOffline(app, 'BL-42');
  expect(badge(app)).toBe(2);
  await openSettings('Watched');
  app.standIn.simulate(new Promise(() => {}));

  await press(screen.getByRole('checkbox', { name: /^Watch BL-42/ }));

  // The server's reply is still on its way.
  expect(badge(app)).toBe(1);
  expect(app.standIn.world.fleet.machines.get('BL-42').access.get('user-1').watched).toBe(false);
});

test('acceptance check 12: in airplane mode the cached list shows, and Add machine is off', async () => {
  const first = await renderApp();
  const { standIn, device } = first;
  const syncedAt = standIn.now();
  await first.setAirplaneMode(true);
  first.kill();
  standIn.advance(30 * MINUTE);

  await renderApp({ standIn, device });
  await openSection('Machines');

  expect(screen.getByText(`Showing data from ${formatTime(syncedAt)}`)).toBeOnTheScreen();
  expect(screen.getAllByTestId('machine-card')).toHaveLength(3);
  for (const card of screen.getAllByTestId('machine-card'))
    expect(card).toHaveTextContent(/Online/);
  expect(screen.getByRole('button', { name: 'Add machine' })).toBeDisabled();
});
