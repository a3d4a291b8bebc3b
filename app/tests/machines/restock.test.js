import { screen, within } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { DAY, HOUR, MINUTE } from '../../../rules/time/units';
import createStandIn from '../../standIn/createStandIn';
import { openSection, press, pressButton, type } from '../support/renderApp';
import { openMachines, setSlots } from './helpers';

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

const item = (place) => screen.getByRole('checkbox', { name: new RegExp(place) });
const toBring = (text) => within(screen.getByTestId('bring')).getByText(text);

test('the list totals by flavor, counts a slot once, and follows the search', async () => {
  await openRestock({ standIn: shortFleet() });
  for (const total of ['2 × Vanilla', '1 × Mocha', '1 × Mango']) {
    expect(toBring(total)).toBeOnTheScreen();
  }
  expect(item('BL-42, slot 3')).toHaveTextContent(/Use or replace before .* · Refill slot 3/);

  await pressButton('Back');
  await type('Search machines', 'quick');
  await pressButton('Restock list');
  expect(screen.getAllByTestId('restock-item')).toHaveLength(2);
  expect(toBring('1 × Vanilla')).toBeOnTheScreen();
});

test('a tick is made offline and outlives a restart', async () => {
  const { standIn, device, kill, setAirplaneMode } = await openRestock({ standIn: shortFleet() });
  await setAirplaneMode(true);
  await press(item('QS-7, slot 1'));
  expect(toBring('1 × Vanilla')).toBeOnTheScreen();
  kill();

  await openRestock({ standIn, device });
  expect(item('QS-7, slot 1')).toBeChecked();
  expect(item('BL-42, slot 1')).not.toBeChecked();
});

test('a tick outlives a restart from a cache that is older than the shortage', async () => {
  const { standIn, device, kill, advance } = await openRestock();
  const { rows } = device.storage;
  const earlierRows = new Map(rows);
  setSlots(standIn, 'BL-42', { 1: { quantityPct: 0 } });
  await advance(MINUTE);
  await press(item('BL-42, slot 1'));
  kill();
  for (const [key, text] of earlierRows) rows.set(key, text);

  const reconnect = standIn.simulate('timeout');
  const { sync } = await openRestock({ standIn, device });
  expect(screen.getByText('Nothing to bring')).toBeOnTheScreen();
  reconnect();
  await sync();
  expect(item('BL-42, slot 1')).toBeChecked();
});

test('a tick stays through sales, and a refill clears it for good', async () => {
  const { standIn, advance } = await openRestock({ standIn: shortFleet() });
  const reportLevel = (quantityPct) => {
    setSlots(standIn, 'QS-7', { 1: { quantityPct } });
    return advance(MINUTE);
  };
  await press(item('QS-7, slot 1'));
  await reportLevel(6);
  expect(item('QS-7, slot 1')).toBeChecked();

  await pressButton('Back');
  await openSection('Dashboard');
  await reportLevel(100);
  await reportLevel(8);
  await openSection('Machines');
  await pressButton('Restock list');
  expect(item('QS-7, slot 1')).not.toBeChecked();
});

test('a refill that leaves the slot low clears the tick', async () => {
  const { standIn, sync } = await openRestock({ standIn: shortFleet() });
  await press(item('BL-42, slot 1'));
  setSlots(standIn, 'BL-42', { 1: { quantityPct: 20 } });
  await sync();
  expect(item('BL-42, slot 1')).not.toBeChecked();
});

test('the list is shared as text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openRestock({ standIn: shortFleet() });
  await press(item('QS-7, slot 5'));
  await pressButton('Share as text');

  expect(share.mock.calls[0][0].message.split('\n').slice(2)).toEqual([
    'To bring, for 3 slots:',
    '2 × Vanilla',
    '1 × Mocha',
    '',
    'Store #1234 · Corner Mart · 12 Main St',
    '[ ] BL-42, slot 1: Vanilla, 0% left. Refill slot 1',
    expect.stringMatching(/^\[ \] BL-42, slot 3: Mocha, 25% left. Use or replace before Jan 7/),
    '',
    'Store #88 · Quick Stop · 12 Main St',
    '[x] QS-7, slot 5: Mango, 80% left. Replace slot 5',
    '[ ] QS-7, slot 1: Vanilla, 10% left. Refill slot 1',
  ]);
});

test('a list too long for a message is shared whole, as a file', async () => {
  const machines = Array.from({ length: 150 }, (_, n) => ({ id: `BL-${n}` }));
  const standIn = createStandIn({ machines });
  const allEmpty = Object.fromEntries([...'12345678'].map((slot) => [slot, { quantityPct: 0 }]));
  for (const { id } of machines) setSlots(standIn, id, allEmpty);
  await openRestock({ standIn });
  await pressButton('Share as text');

  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect(mimeType).toBe('text/plain');
  expect((await new File(uri).text()).match(/^\[ \] /gm)).toHaveLength(1200);
});

test('a stocked fleet has nothing to bring', async () => {
  await openRestock();
  expect(screen.getByText('Nothing to bring')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share as text' })).toBeNull();
});
