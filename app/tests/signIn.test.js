import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { MINUTE } from '../../rules/time/units';
import createStandIn from '../standIn/createStandIn';
import { TECHNICIAN } from '../standIn/fixtures';
import { badge, goOffline, openSettings, signIn } from './support/phone';
import renderApp, { openSection, press, pressButton, settle, type } from './support/renderApp';

const heading = (name) => screen.getByRole('heading', { name });
const accountOf = ({ world }) => world.accounts.get(TECHNICIAN.email);

beforeEach(() => AsyncStorage.clear());

async function enterEmailedCode(standIn) {
  await type('Server address', 'monitor.example.com');
  await type('E-mail', TECHNICIAN.email);
  await pressButton('E-mail me a code');
  await type('One-time code', ` ${accountOf(standIn).code} `);
  await pressButton('Sign in');
}

test('a password leads to the Dashboard, and the server address is remembered', async () => {
  const { device } = await renderApp({ signedIn: false });
  await signIn({ ...TECHNICIAN, email: ' Technician@example.com ' });

  expect(heading('Dashboard')).toBeOnTheScreen();
  expect((await device.tokenStore.read()).server).toBe('https://monitor.example.com');
  await openSettings('Account');
  await pressButton('Sign out');
  await settle();
  expect(screen.getByText('Server: monitor.example.com')).toBeOnTheScreen();
});

test('a user with no machines is led to Add machine', async () => {
  await renderApp({ signedIn: false, standIn: createStandIn({ machines: [] }) });
  await signIn(TECHNICIAN);
  expect(heading('Add machine')).toBeOnTheScreen();
});

test('a refusal and an unreachable server each have their words, and keep what was typed', async () => {
  const { standIn } = await renderApp({ signedIn: false });
  await signIn({ ...TECHNICIAN, password: 'not the password' });
  expect(screen.getByText('Invalid credentials')).toBeOnTheScreen();

  standIn.simulate('timeout');
  await pressButton('Sign in');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TECHNICIAN.email);
});

test('faults in the fields are named, and nothing is sent', async () => {
  const { standIn } = await renderApp({ signedIn: false });
  await type('Server address', 'ftp://monitor example');
  await type('E-mail', 'technician');
  await pressButton('Sign in');

  expect(screen.getByText('Enter an address such as monitor.example.com')).toBeOnTheScreen();
  expect(screen.getByText('Enter an address such as name@example.com')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  expect(standIn.requests).toEqual([]);
});

test('a one-time code signs in', async () => {
  const { standIn } = await renderApp({ signedIn: false });
  await pressButton('Use a one-time code');
  await enterEmailedCode(standIn);
  await settle();
  expect(heading('Dashboard')).toBeOnTheScreen();
});

test('a forgotten password is replaced after a code', async () => {
  const { standIn } = await renderApp({ signedIn: false });
  await pressButton('Forgot password?');
  await enterEmailedCode(standIn);

  await type('New password', 'short');
  await pressButton('Save password');
  expect(screen.getByText('Use at least 10 characters')).toBeOnTheScreen();
  await type('New password', 'a new one, long enough');
  await pressButton('Save password');
  await settle();

  expect(accountOf(standIn).password).toBe('a new one, long enough');
  expect(heading('Dashboard')).toBeOnTheScreen();
});

test('an expired session returns to Sign-in, and leaves nothing on the phone', async () => {
  const app = await renderApp();
  await goOffline(app, 'BL-42');

  app.standIn.simulate(401);
  await app.sync();

  expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
  expect(await app.device.tokenStore.read()).toBeNull();
  expect([...app.device.storage.rows.keys()]).toEqual([]);
  expect([badge(app), app.gateway.tray.size]).toEqual([0, 0]);
});

test('a server error shows one toast, for a while, and keeps the data', async () => {
  const app = await renderApp();
  await openSection('Machines');

  app.standIn.simulate(500);
  await app.sync();

  expect(screen.getByText(/The server had a problem/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('machine-card')).toHaveLength(3);
  await settle(10_000);
  await app.sync();
  expect(screen.queryByText(/The server had a problem/)).toBeNull();
});

test('with no event stream, polling notices an outage and its end', async () => {
  const app = await renderApp();
  const endOutage = app.standIn.simulate('timeout');
  await settle(MINUTE / 2);
  expect(screen.getByText(/^Showing data from/)).toBeOnTheScreen();

  endOutage();
  await settle(MINUTE / 2);
  expect(screen.queryByText(/^Showing data from/)).toBeNull();
});

test('Add machine is blocked when the connection goes while it is open', async () => {
  const app = await renderApp();
  await openSection('Machines');
  await pressButton('Add machine');
  await app.setAirplaneMode(true);

  expect(screen.getByText('Adding a machine needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add machine' })).toBeDisabled();
});

test('a release build says that it needs HTTPS', async () => {
  await renderApp({ signedIn: false });
  await type('Server address', 'http://monitor.example.com');
  const release = jest.replaceProperty(global, '__DEV__', false);
  await pressButton('Sign in');
  release.restore();

  expect(screen.getByText('The address must start with https://')).toBeOnTheScreen();
});

test('a server without e-mail does not offer to send a code', async () => {
  const { standIn } = await renderApp({ signedIn: false });
  standIn.world.emailAvailable = false;
  await type('Server address', 'monitor.example.com');
  await pressButton('Use a one-time code');
  await settle();

  expect(screen.getByText(/sends no e-mail/)).toBeOnTheScreen();
  expect(screen.queryByText('E-mail me a code')).toBeNull();
});

test('a session that ends on the new-password form says so, and starts again', async () => {
  const { standIn } = await renderApp({ signedIn: false });
  await pressButton('Forgot password?');
  await enterEmailedCode(standIn);
  standIn.world.sessions.clear();
  await type('New password', 'a new one, long enough');
  await pressButton('Save password');

  expect(screen.getByText(/^Your session ended before the password was saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
});

test('after an expiry, signing in returns to the machine, on the same installation', async () => {
  const app = await renderApp({ signedIn: false });
  await signIn(TECHNICIAN);
  await openSection('Machines');
  await press(screen.getAllByTestId('machine-card')[0]);
  app.standIn.world.sessions.clear();
  await app.sync();

  await type('E-mail', TECHNICIAN.email);
  await type('Password', TECHNICIAN.password);
  await pressButton('Sign in');
  await settle();

  expect(screen.getByTestId('machine-detail')).toBeOnTheScreen();
  const [first, second] = app.standIn.requests.filter(({ line }) => line === 'POST /sessions');
  expect(first.body.installationId).toMatch(/^\w{10,}$/);
  expect(second.body.installationId).toBe(first.body.installationId);
});

test('a sign-out during a save says what becomes of it, and ends the session once online', async () => {
  const app = await renderApp();
  const reconnect = app.standIn.simulate(new Promise(() => {}), 'PUT /preferences');
  const unblock = app.standIn.simulate('timeout', 'DELETE /sessions/current');
  await openSettings('Account');
  const { session } = app.client.state.getState();
  await act(async () => void session.edit('preferences', { fields: { emailCritical: true } }));
  await pressButton('Sign out');
  expect(screen.getByText(/^Signed out. Your last changes are sent/)).toBeOnTheScreen();
  expect(app.standIn.world.sessions.size).toBe(1);

  reconnect();
  unblock();
  await settle(MINUTE / 2);
  expect(app.standIn.world.sessions.size).toBe(0);
});

test('an added machine is watched and in view, whatever the search or its letter case', async () => {
  const { standIn, sync, client } = await renderApp();
  const code = standIn.addMachine({ id: 'Mix-4a' });
  standIn.grant('Mix-4a');
  await sync();
  await act(() => client.state.getState().session.edit('watch', { watched: false }));
  await openSection('Machines');
  await type(/^Search/, 'BL-42');

  await pressButton('Add machine');
  await type('Machine ID', ' mix-4a ');
  await type('Access code', code);
  await pressButton('Add machine');

  expect(screen.getByText('Machine Mix-4a added')).toBeOnTheScreen();
  expect(screen.getAllByTestId('machine-card')[0]).toBeOnTheScreen();
  expect(screen.getByText('Mix-4a')).toBeOnTheScreen();
  expect(client.state.getState().byId.get('Mix-4a').machine.watched).toBe(true);
});
