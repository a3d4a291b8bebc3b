import { fireEvent, screen, within } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { noteWarnings } from '../../../rules/reports/warnings';
import { DAY, HOUR, MINUTE, toIso } from '../../../rules/time/units';
import createStandIn from '../../standIn/createStandIn';
import { press, pressButton, settle } from '../support/renderApp';
import { cardOf, openMachines, setSlots, wholeCardOf } from './helpers';

async function openDetail(standIn) {
  const app = await openMachines({ standIn });
  await press(cardOf('BL-42'));
  return app;
}

const slotCard = (number) => within(screen.getByTestId(`slot-${number}`));
const todo = () => within(screen.getByTestId('todo'));

/** Android's switch calls its value `on`. */
function isOn(label) {
  const { value, on } = screen.getByLabelText(label).props;
  return value ?? on;
}

async function flip(label, value) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await settle();
}

test('acceptance check 9: a slot at 25% with par 30 shows low, and a refill is recommended', async () => {
  const standIn = createStandIn();
  setSlots(standIn, 'BL-42', { 3: { quantityPct: 25, parLevelPct: 30 } });
  await openDetail(standIn);

  for (const text of ['Mocha', '25%', 'Par 30%', 'Low']) {
    expect(slotCard(3).getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByTestId('slot-3')).toHaveStyle({ borderLeftColor: '#ffd200' });
  expect(todo().getByText('Refill slot 3')).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^slot-\d$/)).toHaveLength(8);
});

test('what to do comes worst first', async () => {
  const standIn = createStandIn();
  standIn.advance(24 * HOUR);
  setSlots(standIn, 'BL-42', {
    1: { quantityPct: 12 },
    2: { expiresIn: DAY },
    6: { expiresIn: -HOUR },
    7: { quantityPct: 0 },
  });
  standIn.silence('BL-42');
  standIn.advance(42 * MINUTE);
  await openDetail(standIn);

  const titles = todo().getAllByText(/^(Check|Clean|Refill|Replace|Use) /);
  expect(titles.map((title) => title.props.children)).toEqual([
    'Check power and network',
    'Refill slot 7',
    'Replace slot 6',
    'Clean the machine',
    expect.stringMatching(/^Use or replace before Jan 8, 12:00/),
    'Refill slot 1',
  ]);
  expect(screen.getByText('Levels as last reported, 42 min ago.')).toBeOnTheScreen();
  expect(screen.getByText('Open for 32 min')).toBeOnTheScreen();
});

test('an unknown level or expiry is not shown as zero, and an unused slot says so', async () => {
  const standIn = createStandIn();
  setSlots(standIn, 'BL-42', { 1: { flavorName: null }, 2: { flavorName: null } });
  standIn.advance(MINUTE);
  setSlots(standIn, 'BL-42', { 2: { flavorName: 'Banana' } });
  await openDetail(standIn);
  expect(slotCard(1).getByText('Not in use')).toBeOnTheScreen();
  expect(slotCard(2).getByText('Level unknown')).toBeOnTheScreen();
  expect(slotCard(2).getByText('Expiry unknown')).toBeOnTheScreen();
  expect(slotCard(2).getByText('Unknown')).toBeOnTheScreen();
  expect(todo().getByText('Level or flavor unknown in slot 2')).toBeOnTheScreen();
});

test('a level without a flavor is unknown, not out of use', async () => {
  const standIn = createStandIn();
  setSlots(standIn, 'BL-42', { 1: { flavorName: null, quantityPct: 0 } });
  await openDetail(standIn);
  for (const text of ['Unknown', 'Flavor unknown', '0%']) {
    expect(slotCard(1).getByText(text)).toBeOnTheScreen();
  }
  await pressButton('Back');
  expect(within(cardOf('BL-42')).getByText('1 slot unknown')).toBeOnTheScreen();
});

test('the timeline gives an outage its true length', async () => {
  const standIn = createStandIn();
  standIn.silence('BL-42');
  standIn.advance(125 * MINUTE);
  standIn.report({ machineId: 'BL-42' });
  await openDetail(standIn);
  expect(screen.getByText('Fixed after 1 h 55 min')).toBeOnTheScreen();
});

test('a wrong clock and an unreadable part of a report are said', async () => {
  const standIn = createStandIn();
  const { state } = standIn.world.fleet.machines.get('BL-42');
  noteWarnings(state, [], [{ part: 'slots', message: 'There is no slot 9' }], standIn.now());
  standIn.report({ machineId: 'BL-42', sentAt: toIso(standIn.now() + 3 * HOUR) });
  await openDetail(standIn);
  expect(screen.getByText(/clock .* is about 3 h ahead/)).toBeOnTheScreen();
  expect(screen.getByText(/^Parts of its reports cannot be used/)).toBeOnTheScreen();
  expect(screen.getByText('There is no slot 9 (last just now)')).toBeOnTheScreen();
});

test('a cleaning whose time was estimated is not shown as certain, nor is the next due time', async () => {
  const standIn = createStandIn();
  standIn.advance(HOUR);
  const cleanings = [{ at: toIso(standIn.now() + 400 * DAY), result: 'complete' }];
  standIn.report({ machineId: 'BL-42', cleanings });
  await openDetail(standIn);
  expect(screen.getAllByText(/^About (Today|Tomorrow), /)).toHaveLength(2);
});

test('the address is copied, or handed to the phone’s map app', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openDetail(createStandIn({ machines: [{ id: 'BL-42', siteName: '5th & Main #2' }] }));
  await pressButton('Copy address of store #1234');
  expect(await getStringAsync()).toBe('5th & Main #2');
  await pressButton('Directions to store #1234');
  expect(openURL.mock.calls[0][0]).toMatch(/^(maps:|geo:0,0)\?q=5th%20%26%20Main%20%232$/);
});

test('a Los Angeles machine cleaned at 03:00 UTC on 26 August shows it under 25 August', async () => {
  const standIn = createStandIn({
    machines: [{ id: 'BL-42', timezone: 'America/Los_Angeles' }],
    now: Date.parse('2027-08-24T20:00:00Z'),
  });
  standIn.advance(2 * DAY);
  const at = Date.parse('2027-08-26T03:00:00Z');
  const cleanings = [
    { at: toIso(at - HOUR), durationMin: 2, result: 'aborted' },
    { at: toIso(at), durationMin: 14, result: 'complete' },
  ];
  standIn.report({ machineId: 'BL-42', cleanings });
  await openDetail(standIn);

  expect(screen.getByText(/^Yesterday, 8:00\sPM PDT$/)).toBeOnTheScreen();
  expect(screen.queryByText(/Complete · 14 min/)).toBeNull();
  await press(screen.getByRole('tab', { name: /Aug 25: Cleaned.*1 aborted run/ }));
  expect(screen.getByText(/Complete · 14 min/)).toBeOnTheScreen();
  expect(screen.getByText(/Aborted · 2 min/)).toBeOnTheScreen();
});

test('watch and mute answer at once, and show on the card', async () => {
  const { standIn } = await openDetail(createStandIn());
  standIn.simulate(new Promise(() => {}));
  await flip('Mute this machine', true);
  await flip('Watch this machine', false);
  expect([isOn('Mute this machine'), isOn('Watch this machine')]).toEqual([true, false]);

  await pressButton('Back');
  expect(wholeCardOf('BL-42')).toHaveTextContent(/Not watched.*Muted/);
});

test('offline, the detail shows what the phone holds and says what it lacks', async () => {
  const standIn = createStandIn();
  setSlots(standIn, 'BL-42', { 3: { quantityPct: 0 } });
  const { setAirplaneMode } = await openMachines({ standIn });
  await setAirplaneMode(true);
  await press(cardOf('BL-42'));
  expect(screen.getByText(/^Showing data from /)).toBeOnTheScreen();
  expect(todo().getByText('Refill slot 3')).toBeOnTheScreen();
  expect(screen.getByTestId('timeline')).toHaveTextContent('Shown when the server can be reached.');
});

test('a machine that is taken away while open leaves nothing of itself on screen', async () => {
  const { standIn, sync } = await openDetail(createStandIn());
  standIn.world.fleet.revoke('user-1', 'BL-42');
  await sync();
  expect(screen.getByText('Not one of your machines')).toBeOnTheScreen();
  expect(screen.queryByText(/Corner Mart/)).toBeNull();
});
