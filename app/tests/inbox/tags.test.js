import { screen } from '@testing-library/react-native';
import { HOUR, MINUTE } from '../../../rules/time/units';
import { quantityReport } from '../../standIn/fixtures';
import { deliveryTags } from '../../utils/alertTags';
import { alertRows, flip, goOffline, openSettings, rung } from '../support/phone';
import renderApp, { openSection, press, pressButton } from '../support/renderApp';

const rowOf = (text) => alertRows().find((row) => row.props.accessibilityLabel.includes(text));

test('a tag names the setting that kept an alert silent, and keeps saying so', async () => {
  const app = await renderApp();
  await openSettings('Notifications');
  await flip('Flavor low', false);
  await press(screen.getByRole('tab', { name: 'Watched' }));
  await press(screen.getByRole('checkbox', { name: /^Watch QS-7/ }));
  app.standIn.report(quantityReport('BL-43', 20));
  await goOffline(app, 'QS-7');
  await press(screen.getByRole('checkbox', { name: /^Watch QS-7/ }));

  await openSection('Alerts');

  expect(rowOf('QS-7')).toHaveTextContent(/Not rung: machine not watched/);
  expect(rowOf('BL-43')).toHaveTextContent(/Not rung: “Flavor low” switched off/);
});

test('a mute of one hour silences that hour and no more', async () => {
  const app = await renderApp();
  app.standIn.report(quantityReport('BL-42', 20));
  await app.advance(2 * MINUTE);
  await openSection('Alerts');
  await press(alertRows()[0]);
  await pressButton('Mute');
  await pressButton('For 1 hour');
  expect(screen.getByRole('button', { name: /^Muted until \d+:\d\d/ })).toBeOnTheScreen();

  app.standIn.report(quantityReport('BL-42', 0));
  await app.advance(HOUR + MINUTE);
  expect(screen.getByRole('button', { name: 'Mute' })).toBeOnTheScreen();
  await goOffline(app, 'BL-42');
  await pressButton('Back');

  expect(rowOf('ran out')).toHaveTextContent(/Not rung: machine muted/);
  expect(rung(app).map(([, sound]) => sound)).toEqual(['routine', 'critical']);
});

test('an alert that nobody read is never tagged as read', async () => {
  const { standIn, device, kill } = await renderApp();
  kill();
  for (const slot of [1, 2]) standIn.report(quantityReport('BL-42', 20, slot));
  standIn.advance(5 * MINUTE);
  standIn.report(quantityReport('BL-42', 0, 1));
  standIn.report(quantityReport('BL-42', 90, 2));
  standIn.advance(5 * MINUTE);

  await renderApp({ standIn, device });
  await openSection('Alerts');

  expect(rowOf('running low')).toHaveTextContent(/Replaced by a worse alert/);
});

test('a refused e-mail is told, also when a device rang later', () => {
  const labels = (alert) => deliveryTags({ failedChannel: 'email', ...alert }).map((t) => t.label);
  const createdAt = '2027-01-06T18:00:00.000Z';

  expect(labels({ delivery: 'waiting' })).toEqual(['Waiting to ring', 'E-mail failed']);
  expect(labels({ delivery: 'delivered', createdAt, toldAt: '2027-01-06T18:40:00.000Z' })).toEqual([
    'Delivered 40 min later',
    'E-mail failed',
  ]);
});
