import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TYPES } from '../../rules/alertTypes';
import { HOUR, MINUTE } from '../../rules/time/units';
import createApi from '../api/createApi';
import createStandIn from '../standIn/createStandIn';
import { SMALL_FLEET, TECHNICIAN } from '../standIn/fixtures';
import syncInBackground from '../sync/syncInBackground';
import { flip, openSettings, rung } from './support/phone';
import renderApp, { press, pressButton, settle, type } from './support/renderApp';

const preferencesOn = ({ standIn }) => standIn.world.fleet.users.get('user-1').preferences;
const watchBox = (id) => screen.getByRole('checkbox', { name: new RegExp(`^Watch ${id}`) });

function isOn(label) {
  const { value, on } = screen.getByLabelText(label).props;
  return value ?? on;
}

/** iOS draws its picker in the page, and Android opens a dialog. */
async function pickTime(label, date) {
  const control = screen.getByLabelText(label);
  const { open } = jest.requireMock('@react-native-community/datetimepicker').DateTimePickerAndroid;
  if (Platform.OS === 'android') await press(control);
  const picker = Platform.OS === 'android' ? open.mock.lastCall[0] : control.props;
  await act(async () => picker.onValueChange({}, date));
  await settle();
}

const savedSettings = ({ standIn }) =>
  standIn.requests.filter(({ line }) => line === 'PUT /preferences').map(({ body }) => body);

function changeOnAnotherDevice({ standIn }, fields) {
  const api = createApi({ ...standIn.credentialsFor(), adapter: standIn.adapter });
  return api.put('/preferences', fields);
}

test('each of the seven types has a switch of its own, so overdue can ring without due', async () => {
  const app = await renderApp({ standIn: createStandIn({ machines: SMALL_FLEET.slice(0, 1) }) });
  await openSettings('Notifications');
  for (const { label } of Object.values(TYPES)) expect(isOn(label)).toBe(true);

  await flip('Cleaning due', false);
  expect(savedSettings(app)).toEqual([{ typesEnabled: { cleaning_due: false } }]);
  await app.advance(24 * HOUR);
  expect(rung(app)).toEqual([]);
  await app.advance(4 * HOUR);

  expect(rung(app)).toEqual([['Store #1234: machine BL-42 is overdue for cleaning', 'critical']]);
});

test('a setting changed offline shows at once, and is saved when the line returns', async () => {
  const app = await renderApp();
  await openSettings('Notifications');
  await app.setAirplaneMode(true);

  await flip('Flavor low', false);
  expect(isOn('Flavor low')).toBe(false);
  expect(preferencesOn(app).typesEnabled.flavor_low).toBe(true);
  await app.setAirplaneMode(false);

  expect(preferencesOn(app).typesEnabled).toMatchObject({ flavor_low: false, flavor_empty: true });
});

test("changing the end of quiet hours keeps another device's change to the start", async () => {
  const app = await renderApp();
  await openSettings('Notifications');
  await flip('Quiet hours', true);

  await changeOnAnotherDevice(app, { quietStart: '20:30' });
  await pickTime(/^End of quiet hours/, new Date(2001, 0, 15, 5, 45));

  expect(savedSettings(app).at(-1)).toEqual({ quietEnd: '05:45' });
  expect(preferencesOn(app)).toMatchObject({ quietStart: '20:30', quietEnd: '05:45' });
  expect(app.client.state.getState().preferences.quietStart).toBe('20:30');
});

test('quiet hours that are switched off and on keep their times, offline too', async () => {
  const app = await renderApp();
  await changeOnAnotherDevice(app, { quietStart: '20:30', quietEnd: '05:45' });
  await app.sync();
  await openSettings('Notifications');
  await app.setAirplaneMode(true);

  await pickTime(/^End of quiet hours/, new Date(2001, 0, 15, 6, 15));
  await flip('Quiet hours', false);
  await flip('Quiet hours', true);
  await app.setAirplaneMode(false);

  expect(preferencesOn(app)).toMatchObject({ quietStart: '20:30', quietEnd: '06:15' });
});

test("quiet hours are saved in the phone's time zone, and so is the e-mail opt-in", async () => {
  const app = await renderApp();
  await openSettings('Notifications');

  await flip('Quiet hours', true);
  await flip('E-mail critical alerts', true);

  expect(preferencesOn(app)).toMatchObject({
    quietStart: '22:00',
    quietEnd: '07:00',
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    emailCritical: true,
  });
  await pickTime(/^Start of quiet hours/, new Date(2001, 0, 15, 21, 5));
  expect(preferencesOn(app)).toMatchObject({ quietStart: '21:05', quietEnd: '07:00' });
  await flip('Quiet hours', false);
  expect(preferencesOn(app)).toMatchObject({ quietStart: null, quietEnd: null });
});

test('the sound test plays each tone, outside the throttle and the history', async () => {
  const app = await renderApp();
  await openSettings('Notifications');

  await pressButton('Play critical tone');
  await pressButton('Play routine tone');

  expect(app.gateway.tones).toEqual(['critical', 'routine']);
  expect(rung(app)).toEqual([]);
});

test('Settings tells when the background task last ran', async () => {
  const app = await renderApp();
  await openSettings('Notifications');
  expect(screen.getByText('Last background check: none yet')).toBeOnTheScreen();

  syncInBackground(app.client);
  await settle(MINUTE);

  expect(screen.getByText(/^Last background check: Jan [67], /)).toBeOnTheScreen();
});

test('All and None act on the machines that the search lists', async () => {
  await renderApp();
  await openSettings('Watched');

  await type('Search watched machines', 'corner');
  await pressButton('Watch none of the listed machines');
  await type('Search watched machines', '');

  expect(screen.getByText('Watching 1 of 3')).toBeOnTheScreen();
  expect(watchBox('QS-7')).toBeChecked();
  await pressButton('Watch all listed machines');
  expect(screen.getByText('Watching 3 of 3')).toBeOnTheScreen();
});

test('an unwatch outlasts a failing server', async () => {
  const app = await renderApp();
  await openSettings('Watched');
  const recover = app.standIn.simulate(500, 'PATCH /machine-access');

  await press(watchBox('BL-42'));
  expect(watchBox('BL-42')).not.toBeChecked();
  recover();
  await app.sync();

  expect(app.standIn.world.fleet.machines.get('BL-42').access.get('user-1').watched).toBe(false);
});

test('changing the password needs the current one', async () => {
  const { standIn } = await renderApp();
  await openSettings('Account');
  await type('Current password', 'a wrong guess');
  await type('New password', 'a new one, long enough');
  await pressButton('Save password');
  expect(screen.getByText('That is not your current password')).toBeOnTheScreen();

  await type('Current password', TECHNICIAN.password);
  await pressButton('Save password');

  expect(screen.getByText('Password changed')).toBeOnTheScreen();
  expect(standIn.world.accounts.get(TECHNICIAN.email).password).toBe('a new one, long enough');
});
