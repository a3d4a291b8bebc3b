import { fireEvent, screen } from '@testing-library/react-native';
import { MINUTE } from '../../../rules/time/units';
import { quantityReport } from '../../standIn/fixtures';
import { openSection, press, pressButton, settle, type } from './renderApp';

/** What has rung so far, as `[message, sound]`. */
export const rung = ({ gateway }) =>
  gateway.delivered.map(({ alert, sound }) => [alert.message, sound]);

export const badge = ({ gateway }) => gateway.badges.at(-1);

export const alertRows = () => screen.queryAllByLabelText(/^(Unread\. )?(Critical|Warning)\. /);

export async function goOffline(app, machineId) {
  app.standIn.silence(machineId);
  await app.advance(11 * MINUTE);
}

/** Each machine in turn runs low on a flavor, four minutes apart. */
export async function runLow(app, machines) {
  for (const { id } of machines) {
    app.standIn.report(quantityReport(id, 20));
    await app.advance(4 * MINUTE);
  }
}

export async function signIn({ email, password }) {
  if (screen.queryByLabelText('Server address'))
    await type('Server address', 'monitor.example.com');
  await type('E-mail', email);
  await type('Password', password);
  await pressButton('Sign in');
  await settle();
}

export async function openSettings(tab) {
  await openSection('Settings');
  await press(screen.getByRole('tab', { name: tab }));
}

export async function flip(name, isOn) {
  fireEvent(screen.getByLabelText(name), 'valueChange', isOn);
  await settle();
}
