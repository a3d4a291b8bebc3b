import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { DAY, HOUR, MINUTE } from '../../../rules/time/units';
import createStandIn from '../../standIn/createStandIn';
import { openSection, press, pressButton, type } from '../support/renderApp';
import { cleanNow, openMachines, pressChip, setSlots, task, toLoad } from './helpers';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function shortFleet() {
  const standIn = createStandIn();
  setSlots(standIn, 'BL-42', { 1: { quantityPct: 0 }, 3: { quantityPct: 25, expiresIn: DAY } });
  setSlots(standIn, 'QS-7', { 1: { quantityPct: 10 }, 5: { expiresIn: -HOUR } });
  standIn.advance(MINUTE);
  return standIn;
}

async function openRestock(options) {
  const app = await openMachines(options);
  await pressButton('Restock list');
  return app;
}

test('the list totals by flavor, counts a slot once, and follows the search', async () => {
  await openRestock({ standIn: shortFleet() });
  for (const total of ['2 × Vanilla', '1 × Mocha', '1 × Mango']) {
    expect(toLoad(total)).toBeOnTheScreen();
  }
  expect(task('BL-42', 'slot 3')).toHaveTextContent(/Refill slot 3.*Use or replace before /);

  await pressButton('Back');
  await type('Search machines', 'quick');
  await pressButton('Restock list');
  expect(screen.getAllByTestId('task')).toHaveLength(2);
  expect(toLoad('1 × Vanilla')).toBeOnTheScreen();
});

test('a tick is made offline and outlives a restart', async () => {
  const { standIn, device, kill, setAirplaneMode } = await openRestock({ standIn: shortFleet() });
  await setAirplaneMode(true);
  await press(task('QS-7', 'slot 1'));
  expect(toLoad('1 × Vanilla')).toBeOnTheScreen();
  kill();

  await openRestock({ standIn, device });
  expect(task('QS-7', 'slot 1')).toBeChecked();
  expect(task('BL-42', 'slot 1')).not.toBeChecked();
});

test('a tick outlives a restart from a cache that is older than the shortage', async () => {
  const { standIn, device, kill, advance } = await openRestock();
  const { rows } = device.storage;
  const earlierRows = new Map(rows);
  setSlots(standIn, 'BL-42', { 1: { quantityPct: 0 } });
  await advance(MINUTE);
  await press(task('BL-42', 'slot 1'));
  kill();
  for (const [key, text] of earlierRows) rows.set(key, text);

  const reconnect = standIn.simulate('timeout');
  const { sync } = await openRestock({ standIn, device });
  expect(screen.getByText('Nothing at the last sync')).toBeOnTheScreen();
  reconnect();
  await sync();
  expect(task('BL-42', 'slot 1')).toBeChecked();
});

test('a tick stays through sales, and a refill clears it for good', async () => {
  const { standIn, advance } = await openRestock({ standIn: shortFleet() });
  const reportLevel = (quantityPct) => {
    setSlots(standIn, 'QS-7', { 1: { quantityPct } });
    return advance(MINUTE);
  };
  await press(task('QS-7', 'slot 1'));
  await reportLevel(6);
  expect(task('QS-7', 'slot 1')).toBeChecked();

  await pressButton('Back');
  await openSection('Dashboard');
  await reportLevel(100);
  await reportLevel(8);
  await openSection('Machines');
  await pressButton('Restock list');
  expect(task('QS-7', 'slot 1')).not.toBeChecked();
});

test('a refill that leaves the slot low clears the tick', async () => {
  const { standIn, sync } = await openRestock({ standIn: shortFleet() });
  await press(task('BL-42', 'slot 1'));
  setSlots(standIn, 'BL-42', { 1: { quantityPct: 20 } });
  await sync();
  expect(task('BL-42', 'slot 1')).not.toBeChecked();
});

test('a tick at 25% opens again when the slot runs out', async () => {
  const { standIn, sync } = await openRestock({ standIn: shortFleet() });
  await press(task('BL-42', 'slot 3'));
  setSlots(standIn, 'BL-42', { 3: { quantityPct: 0 } });
  await sync();
  expect(task('BL-42', 'slot 3')).not.toBeChecked();
  expect(toLoad('1 × Mocha')).toBeOnTheScreen();
});

test('a tick opens again when the slot was refilled and ran out while the phone was offline', async () => {
  const { standIn, setAirplaneMode } = await openRestock({ standIn: shortFleet() });
  await press(task('BL-42', 'slot 1'));
  await setAirplaneMode(true);
  for (const quantityPct of [100, 0]) {
    standIn.advance(HOUR);
    setSlots(standIn, 'BL-42', { 1: { quantityPct } });
  }
  await setAirplaneMode(false);
  expect(task('BL-42', 'slot 1')).not.toBeChecked();
});

test('a tick that version 0.1 stored is still ticked', async () => {
  const standIn = shortFleet();
  const { device, kill } = await openRestock({ standIn });
  kill();
  const tick = {
    machineId: 'QS-7',
    flavorName: 'Vanilla',
    quantityPct: 10,
    expiresAt: '2027-02-05T18:00:00.000Z',
    at: standIn.now(),
  };
  device.storage.rows.set('vmm/user/user-1/restockTicks', JSON.stringify({ 'QS-7:1': tick }));
  await openRestock({ standIn, device });
  expect(task('QS-7', 'slot 1')).toBeChecked();
});

test('the slots of a machine that has left the filter stay until they are refilled', async () => {
  const standIn = shortFleet();
  standIn.advance(23 * HOUR);
  const { sync } = await openMachines({ standIn });
  await pressChip('Cleaning due');
  await pressButton('Restock list');
  cleanNow(standIn, 'QS-7');
  await sync();
  expect(task('QS-7', 'slot 1')).toBeOnTheScreen();

  setSlots(standIn, 'QS-7', { 1: { quantityPct: 100 } });
  await sync();
  expect(screen.queryByRole('checkbox', { name: /^QS-7, Refill/ })).toBeNull();
});

test('an expired slot at 10% has one action, and two spellings of a flavor one total', async () => {
  const standIn = createStandIn();
  setSlots(standIn, 'BL-42', { 1: { quantityPct: 10, expiresIn: -HOUR } });
  setSlots(standIn, 'QS-7', { 2: { flavorName: 'vanilla', quantityPct: 0 } });
  await openRestock({ standIn });
  expect(task('BL-42', 'Replace slot 1')).not.toHaveTextContent(/Refill/);
  expect(toLoad('2 × Vanilla')).toBeOnTheScreen();
});

test('the levels of a machine that never reported are unknown, not fine', async () => {
  const standIn = createStandIn();
  standIn.addMachine({ id: 'AA-1' });
  standIn.grant('AA-1');
  await openRestock({ standIn });
  expect(task('AA-1', 'Levels unknown')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing to load')).toBeNull();
});

test('the shared text says what the screen says', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const standIn = shortFleet();
  standIn.silence('QS-7');
  standIn.advance(HOUR);
  await openMachines({ standIn });
  await type('Search machines', 'main');
  await pressChip('Flavor issue');
  await pressButton('Restock list');
  await press(task('QS-7', 'slot 5'));
  await pressButton('Share as text');

  expect(share.mock.calls[0][0].message.split('\n')).toEqual([
    'Restock list · “main” · Flavor issue',
    expect.stringMatching(/^Data from Jan 6, /),
    '',
    'To load, for 3 slots:',
    '2 × Vanilla',
    '1 × Mocha',
    '',
    'Store #1234 · Corner Mart · 12 Main St',
    'BL-42',
    '[ ] Refill slot 1: Vanilla · Empty',
    expect.stringMatching(
      /^\[ \] Refill slot 3: Mocha · Expiring · 25% left · Use or replace before Jan 7/,
    ),
    '',
    'Store #88 · Quick Stop · 12 Main St',
    'QS-7',
    '[x] Replace slot 5: Mango · Expired · 80% left when last online',
    '[ ] Refill slot 1: Vanilla · Low · 10% left when last online',
  ]);
});

test('a list too long for a message is shared whole, as a file', async () => {
  const machines = Array.from({ length: 200 }, (_, n) => ({ id: `BL-${n}` }));
  const standIn = createStandIn({ machines });
  const allEmpty = Object.fromEntries([...'12345678'].map((slot) => [slot, { quantityPct: 10 }]));
  for (const { id } of machines) setSlots(standIn, id, allEmpty);
  await openRestock({ standIn });
  await pressButton('Share as text');

  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect(mimeType).toBe('text/plain');
  expect((await new File(uri).text()).match(/^\[ \] /gm)).toHaveLength(1600);
});

test('a stocked fleet has nothing to load', async () => {
  await openRestock();
  expect(screen.getByText('Nothing to load')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share as text' })).toBeNull();
});

test('an open list follows a date that passes while its machine reports nothing new', async () => {
  const { advance } = await openRestock({ standIn: shortFleet() });
  expect(task('BL-42', 'slot 3')).toHaveTextContent(/Use or replace before /);
  await advance(DAY);
  expect(task('BL-42', 'slot 3')).toHaveTextContent(/Replace slot 3.*Expired/);
});
