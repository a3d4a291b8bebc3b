import { act, screen } from '@testing-library/react-native';
import { MINUTE } from '../../rules/time/units';
import { SMALL_FLEET } from '../standIn/fixtures';
import { goOffline } from './support/phone';
import renderApp, { openSection, pressButton, settle } from './support/renderApp';

const [FIRST, SECOND, THIRD] = SMALL_FLEET.map(({ id }) => id);

async function twoGoOffline(app) {
  app.standIn.silence(FIRST);
  await goOffline(app, SECOND);
}

async function comeBack(app, machineId) {
  app.standIn.report({ machineId });
  await app.sync();
}

test('a summary leaves the tray once all its problems are fixed', async () => {
  const app = await renderApp();
  await twoGoOffline(app);
  await comeBack(app, FIRST);
  expect(app.gateway.tray.size).toBe(1);
  await comeBack(app, SECOND);
  expect(app.gateway.tray.size).toBe(0);
});

test('a notification leaves the tray once it is read', async () => {
  const app = await renderApp();
  await goOffline(app, FIRST);
  expect(app.gateway.tray.size).toBe(1);
  await openSection('Alerts');
  await pressButton('Mark all read');
  expect(app.gateway.tray.size).toBe(0);
});

test('a tap on a summary opens exactly its alerts, also from a machine', async () => {
  const app = await renderApp();
  await goOffline(app, THIRD);
  await app.advance(5 * MINUTE);
  await twoGoOffline(app);

  for (const { alert } of app.gateway.delivered) {
    await act(async () => app.gateway.tap(alert));
    await settle();
  }

  const shown = screen.getAllByText(/went offline$/).map(({ props }) => props.children);
  expect(shown.map((text) => /machine (\S+)/.exec(text)[1]).sort()).toEqual([FIRST, SECOND].sort());
});

test('one that the system dropped is not shown as delivered', async () => {
  const app = await renderApp();
  app.gateway.isDropping = true;
  await goOffline(app, FIRST);
  expect(app.client.state.getState().alerts).toMatchObject([{ delivered: false }]);
});
