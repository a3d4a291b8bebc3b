import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MINUTE } from '../../rules/time/units';
import { TECHNICIAN } from '../standIn/fixtures';
import syncInBackground from '../sync/syncInBackground';
import { flip, goOffline, openSettings, rung } from './support/phone';
import renderApp, { openSection, press, pressButton, settle, type } from './support/renderApp';

const preferencesOn = ({ standIn }) => standIn.world.fleet.users.get('user-1').preferences;
const watchBox = (id) => screen.getByRole('checkbox', { name: new RegExp(`^Watch ${id}`) });

/** iOS draws its picker in the page, and Android opens a dialog. */
async function pickTime(label, date) {
  const control = screen.getByLabelText(label);
  const { open } = jest.requireMock('@react-native-community/datetimepicker').DateTimePickerAndroid;
  if (Platform.OS === 'android') await press(control);
  const picker = Platform.OS === 'android' ? open.mock.lastCall[0] : control.props;
  await act(async () => picker.onValueChange({}, date));
  await settle();
}

test('a type that is switched off is stored as muted and does not ring', async () => {
  const app = await renderApp();
  await openSettings('Notifications');
  await flip('Offline', false);
  await flip('Flavor low', false);

  await goOffline(app, 'BL-42');

  expect(preferencesOn(app).typesEnabled).toMatchObject({
    flavor_empty: false,
    cleaning_due: true,
  });
  expect(rung(app)).toEqual([]);
  await openSection('Alerts');
  expect(screen.getByText(/^Muted/)).toBeOnTheScreen();
});

test('a setting that is not saved goes back, and says so', async () => {
  const app = await renderApp();
  await openSettings('Notifications');
  app.standIn.simulate('timeout', 'PUT /preferences');

  await flip('Cleaning', false);

  const { value, on } = screen.getByLabelText('Cleaning').props;
  expect(value ?? on).toBe(true);
  expect(screen.getByText('Not saved. No connection')).toBeOnTheScreen();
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

test('an unwatch that the server does not take is rolled back', async () => {
  const app = await renderApp();
  await openSettings('Watched');
  app.standIn.simulate(500, 'PATCH /machine-access/BL-42');

  await press(watchBox('BL-42'));

  expect(watchBox('BL-42')).toBeChecked();
  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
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
