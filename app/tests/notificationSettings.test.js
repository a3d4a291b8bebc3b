import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking, Platform } from 'react-native';
import { HOUR } from '../../rules/time/units';
import createStandIn from '../standIn/createStandIn';
import syncInBackground from '../sync/syncInBackground';
import { flip, openSettings } from './support/phone';
import renderApp, { pressButton, settle } from './support/renderApp';

const TOPIC = /^vmm-\w{32}$/;
const topicShown = () => screen.getByText(TOPIC).props.children;

async function switchNtfyOn(ntfyUrl = 'https://ntfy.example.com') {
  const standIn = createStandIn();
  standIn.world.ntfyUrl = ntfyUrl;
  const app = await renderApp({ standIn });
  await openSettings('Notifications');
  await flip('Ring through ntfy', true);
  return app;
}

test('without an ntfy server, Settings says so', async () => {
  await renderApp();
  await openSettings('Notifications');
  expect(screen.getByText(/has not set up ntfy on this server/)).toBeOnTheScreen();
  expect(screen.queryByText('Send a test by ntfy')).toBeNull();
});

test('switching ntfy on shows how to subscribe, and the topic can be copied and replaced', async () => {
  await switchNtfyOn();
  expect(screen.getByText('https://ntfy.example.com')).toBeOnTheScreen();
  const first = topicShown();
  await pressButton('Copy the topic');
  expect(await Clipboard.getStringAsync()).toBe(first);

  await pressButton('Replace topic');
  expect(topicShown()).toBe(first);
  await pressButton('Replace');
  expect(topicShown()).not.toBe(first);
});

test('only Android offers to subscribe with one tap', async () => {
  await switchNtfyOn('http://ntfy.example.com:8090');
  if (Platform.OS === 'ios') return expect(screen.queryByText('Subscribe in ntfy')).toBeNull();
  Linking.openURL.mockResolvedValue();
  await pressButton('Subscribe in ntfy');
  expect(Linking.openURL).toHaveBeenCalledWith(
    `ntfy://ntfy.example.com:8090/${topicShown()}?display=Machine+alerts&secure=false`,
  );
});

test('a failure shows until a message gets through', async () => {
  const { standIn } = await switchNtfyOn();
  standIn.world.channelFault = 'The ntfy server could not be reached.';
  await pressButton('Send a test by ntfy');
  expect(screen.getByText(/^The last message failed .* could not be reached\.$/)).toBeOnTheScreen();

  standIn.world.channelFault = null;
  await pressButton('Send a test by ntfy');
  expect(screen.getByText('Test sent')).toBeOnTheScreen();
  expect(screen.queryByText(/^The last message failed/)).toBeNull();
});

test('a system setting that would stop an alert shows until it is changed', async () => {
  const { gateway } = await renderApp();
  gateway.obstaclesFound = ['Critical alerts are switched off.'];
  await openSettings('Notifications');
  expect(screen.getByText('Critical alerts are switched off.')).toBeOnTheScreen();
  await pressButton('Open system settings');
  expect(gateway.settingsOpened).toBe(1);

  gateway.obstaclesFound = [];
  await settle(6000);
  expect(screen.queryByText('Critical alerts are switched off.')).toBeNull();
});

test('Settings warns when no background check has run for a day', async () => {
  const app = await renderApp();
  syncInBackground(app.client);
  await openSettings('Notifications');
  expect(screen.queryByText(/If checks do not run/)).toBeNull();
  await app.advance(25 * HOUR);
  expect(screen.getByText(/^None has run for over a day/)).toBeOnTheScreen();
});
