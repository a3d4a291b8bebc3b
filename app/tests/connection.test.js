import { act, screen } from '@testing-library/react-native';
import { MINUTE, SECOND } from '../../rules/time/units';
import createStandIn from '../standIn/createStandIn';
import { quantityReport } from '../standIn/fixtures';
import renderApp, { openSection, pressButton, settle } from './support/renderApp';

const banner = () => screen.queryByText(/^Showing data from/);
const allClear = () => screen.queryByText(/^No machine needs attention/);
const hang = (standIn) => standIn.simulate(new Promise(() => {}));
const edit = ({ client }, ...given) => act(() => client.state.getState().session.edit(...given));

test.each([500, 503, 403])(
  'a minute of %i keeps the banner up, with no all-clear',
  async (fault) => {
    const { standIn } = await renderApp();
    expect(allClear()).toBeOnTheScreen();

    const recover = standIn.simulate(fault);
    standIn.report(quantityReport('BL-42', 0));
    for (let passed = 0; passed < MINUTE; passed += 15 * SECOND) {
      await settle(15 * SECOND);
      expect(banner()).toBeOnTheScreen();
      expect(allClear()).toBeNull();
    }

    recover();
    await settle(4 * SECOND);
    expect(banner()).toBeNull();
    expect(screen.getByText(/1 flavor empty/)).toBeOnTheScreen();
  },
);

test('a cache gives no all-clear until a sync has confirmed it', async () => {
  const { standIn, device, kill } = await renderApp();
  kill();
  hang(standIn);
  await renderApp({ standIn, device });
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(allClear()).toBeNull();
});

test('requests that hang raise the banner in seconds, and it goes soon after they work', async () => {
  const { standIn } = await renderApp();
  const recover = hang(standIn);
  await settle(15 * SECOND);
  expect(banner()).toBeOnTheScreen();

  await settle(MINUTE);
  recover();
  await settle(14 * SECOND);
  expect(banner()).toBeNull();
});

test.each([
  ['Refresh', () => screen.UNSAFE_getAllByProps({ refreshing: false })[0].props.onRefresh()],
  ['a change of network', ({ device }) => device.setNetwork(true)],
])('%s does not wait behind a request that hangs', async (_, startAfresh) => {
  const app = await renderApp();
  const recover = hang(app.standIn);
  await app.sync();
  await settle(4 * SECOND);
  expect(banner()).toBeOnTheScreen();

  recover();
  await act(async () => void startAfresh(app));
  await settle(100);
  expect(banner()).toBeNull();
});

test('a 500 at the first start blames the server, not the connection', async () => {
  const standIn = createStandIn();
  standIn.simulate(500);
  await renderApp({ standIn });
  expect(screen.getByText('Your machines could not be loaded')).toBeOnTheScreen();
  expect(screen.queryByText(/connection/i)).toBeNull();
});

test('a refused note is told with its text, and can be sent again', async () => {
  const app = await renderApp();
  const { standIn } = app;
  await app.setAirplaneMode(true);
  await edit(app, 'note', { machineId: 'BL-42', text: 'Ask for the <b>key</b>' });
  expect(screen.getByText('1 change waiting to be sent')).toBeOnTheScreen();
  standIn.world.fleet.revoke('user-1', 'BL-42');
  await app.setAirplaneMode(false);

  await openSection('Machines');
  expect(screen.getByText(/^Your note on BL-42 was not saved/)).toBeOnTheScreen();
  expect(screen.getByText('Ask for the <b>key</b>')).toBeOnTheScreen();

  standIn.grant('BL-42');
  await pressButton('Try again');
  expect(screen.queryByText(/was not saved/)).toBeNull();
  const sent = standIn.requests.findLast(({ line }) => line === 'POST /machines/BL-42/notes');
  expect(sent.body.text).toBe('Ask for the <b>key</b>');
});
