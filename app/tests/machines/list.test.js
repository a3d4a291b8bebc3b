import { fireEvent, screen, within } from '@testing-library/react-native';
import { HOUR, MINUTE } from '../../../rules/time/units';
import createStandIn from '../../standIn/createStandIn';
import { numberedFleet } from '../../standIn/fixtures';
import { press, pressButton, settle, type } from '../support/renderApp';
import {
  cardOf,
  cleanNow,
  listedIds,
  onTablet,
  openMachines,
  pressChip,
  scrollListTo,
  setSlots,
} from './helpers';

/** QS-7 has been silent for 52 minutes, and so offline for 42, with two empty slots, and BL-43 has a low one. */
function troubledFleet() {
  const standIn = createStandIn();
  setSlots(standIn, 'QS-7', { 1: { quantityPct: 0 }, 2: { quantityPct: 0 } });
  setSlots(standIn, 'BL-43', { 5: { quantityPct: 10 } });
  standIn.silence('QS-7');
  standIn.advance(52 * MINUTE);
  return standIn;
}

async function sortBy(label) {
  await pressButton(/^Sort and group/);
  await press(screen.getByRole('tab', { name: label }));
  await pressButton('Done');
}

test('acceptance check 10: a search for 1234 lists only machines with it in ID, store or account', async () => {
  const machines = [
    { id: 'A-1', storeNumber: '1234' },
    { id: 'B-912345', storeNumber: '7' },
    { id: 'C-3', storeNumber: '8', accountId: 'club', accountName: 'Club 1234' },
    { id: 'D-4', storeNumber: '123', siteName: '1234 Elm St' },
    { id: 'E-12', storeNumber: '34' },
  ];
  await openMachines({ standIn: createStandIn({ machines }) });
  expect(listedIds()).toHaveLength(5);

  await type('Search machines', '1234');
  expect(listedIds()).toEqual(['A-1', 'B-912345', 'C-3']);
  expect(screen.getByText('3 of 5 machines')).toBeOnTheScreen();

  await type('Search machines', ' cLUB');
  expect(listedIds()).toEqual(['C-3']);
});

test('the worst machine comes first, and its card says why', async () => {
  await openMachines({ standIn: troubledFleet() });
  expect(listedIds()).toEqual(['QS-7', 'BL-43', 'BL-42']);
  const card = within(cardOf('QS-7'));
  expect(card.getByText('Offline 42 min · 2 flavors empty')).toBeOnTheScreen();
  expect(card.getByText('Store #88 · Quick Stop')).toBeOnTheScreen();
  expect(card.getByText('12 Main St')).toBeOnTheScreen();
  expect(card.getByText('QS-7 · Cleaned 1 h 52 min ago')).toBeOnTheScreen();
  expect(screen.getByText('Empty')).toBeOnTheScreen();
});

test('the search finds a town, a territory and a store as people write it', async () => {
  const machines = [
    { id: 'A', storeNumber: '12', siteName: '9 Elm St, Ames' },
    { id: 'B', storeNumber: '120', siteName: '12 Cañon Rd', territory: 'West' },
  ];
  await openMachines({ standIn: createStandIn({ machines }) });
  for (const [search, id] of [
    ['ames', 'A'],
    ['canon', 'B'],
    ['west', 'B'],
    ['#12', 'A'],
    ['Store 120', 'B'],
  ]) {
    await type('Search machines', search);
    expect(listedIds()).toEqual([id]);
  }
});

test('a machine that has just become overdue is not called 4 hours overdue', async () => {
  const standIn = createStandIn();
  standIn.advance(27 * HOUR + 5 * MINUTE);
  await openMachines({ standIn });
  expect(within(cardOf('BL-42')).getByText('Cleaning overdue 5 min')).toBeOnTheScreen();
  await press(cardOf('BL-42'));
  expect(screen.getByText(/^Overdue 5 min · was due Jan 7, 11:00/)).toBeOnTheScreen();
});

test('a silent machine in a closed store is off, not offline', async () => {
  const standIn = createStandIn({ machines: [{ id: 'A', openHours: '06:00-12:05' }] });
  standIn.silence('A');
  standIn.advance(2 * HOUR);
  const { gateway } = await openMachines({ standIn });
  expect(within(cardOf('A')).getByText('Off, store closed')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Offline, 0' })).toBeOnTheScreen();
  expect(gateway.badges.at(-1)).toBe(0);
});

test('a silent relay is said once above the list, and on each of its machines', async () => {
  const standIn = troubledFleet();
  standIn.world.silentRelay = 'North';
  await openMachines({ standIn });
  expect(screen.getByText(/^Relay North is silent. 1 offline machine may be/)).toBeOnTheScreen();
  expect(within(cardOf('QS-7')).getByText('Relay silent')).toBeOnTheScreen();
  await press(cardOf('QS-7'));
  expect(screen.getByText('Check relay North first')).toBeOnTheScreen();
});

test('a machine that was just added is in view, whatever was searched', async () => {
  const standIn = createStandIn({ machines: numberedFleet(40) });
  const code = standIn.addMachine({ id: 'NEW-1' });
  await openMachines({ standIn });
  await type('Search machines', 'M-2');
  await pressChip('Offline');
  await pressButton('Add machine');
  await type('Machine ID', 'NEW-1');
  await type('Access code', code);
  await pressButton('Add machine');
  expect(listedIds()[0]).toBe('NEW-1');
  expect(screen.getByText('41 machines')).toBeOnTheScreen();
});

test('chips combine with each other and with the search, and count what they would list', async () => {
  await openMachines({ standIn: troubledFleet() });
  expect(screen.getByRole('checkbox', { name: 'Flavor issue, 2' })).not.toBeChecked();
  await pressChip('Flavor issue');
  expect(listedIds()).toEqual(['QS-7', 'BL-43']);

  await type('Search machines', 'corner');
  expect(screen.getByRole('checkbox', { name: 'Flavor issue, 1' })).toBeChecked();
  await press(screen.getByRole('checkbox', { name: 'Offline, 0' }));
  expect(screen.getByText('No machines match')).toBeOnTheScreen();

  await pressButton('Show all machines');
  expect(listedIds()).toHaveLength(3);
});

test('the list sorts by store and by last cleaning, and groups by store', async () => {
  const standIn = createStandIn({
    machines: [
      { id: 'A', storeNumber: '10' },
      { id: 'B', storeNumber: '9' },
      { id: 'C', storeNumber: '10' },
      { id: 'D', storeNumber: '10', accountId: 'zip', accountName: 'Zip' },
    ],
  });
  cleanNow(standIn, 'A');
  setSlots(standIn, 'C', { 1: { quantityPct: 0 } });
  await openMachines({ standIn });

  await sortBy('Store');
  expect(listedIds()).toEqual(['B', 'A', 'C', 'D']);
  await sortBy('Last cleaned');
  expect(listedIds()).toEqual(['B', 'C', 'D', 'A']);
  await sortBy('Priority');
  await pressButton(/^Sort and group/);
  fireEvent(screen.getByLabelText('Group by store'), 'valueChange', true);
  await pressButton('Done');
  expect(listedIds()).toEqual(['C', 'A', 'B', 'D']);
  expect(screen.getAllByRole('heading', { name: /^Store #10/ })).toHaveLength(2);
});

test('the search and the filters survive a trip to the detail', async () => {
  await openMachines({ standIn: troubledFleet() });
  await pressChip('Flavor issue');
  await type('Search machines', 'BL');
  await press(cardOf('BL-43'));
  await pressButton('Back');
  expect(screen.getByLabelText('Search machines')).toHaveDisplayValue('BL');
  expect(listedIds()).toEqual(['BL-43']);
});

test('on a tablet, the detail opens beside the list and follows it', () =>
  onTablet(async () => {
    const shownIds = () =>
      screen.queryAllByRole('heading', { name: /^(BL|QS)-/ }).map((h) => h.props.children);
    const { standIn, sync } = await openMachines({ standIn: troubledFleet() });
    expect(shownIds()).toEqual(['QS-7']);
    await press(cardOf('BL-43'));
    expect(screen.getByText('Refill slot 5')).toBeOnTheScreen();

    for (const [search, ids] of [
      ['BL', ['BL-43']],
      ['BL-42', ['BL-42']],
      ['none', []],
      ['43', ['BL-43']],
    ]) {
      await type('Search machines', search);
      expect(shownIds()).toEqual(ids);
    }

    await pressChip('Flavor issue');
    setSlots(standIn, 'BL-43', { 5: { quantityPct: 100 } });
    await sync();
    expect([listedIds(), shownIds()]).toEqual([[], ['BL-43']]);
  }));

test('no row moves while a finger is on the list', async () => {
  const { standIn, sync } = await openMachines();
  fireEvent(cardOf('BL-42'), 'touchStart');
  setSlots(standIn, 'QS-7', { 1: { quantityPct: 0 } });
  await sync();
  expect(listedIds()).toEqual(['BL-42', 'BL-43', 'QS-7']);

  fireEvent(cardOf('BL-42'), 'touchEnd');
  await settle();
  expect(listedIds()).toEqual(['QS-7', 'BL-42', 'BL-43']);
});

test('a touch whose end is never reported does not freeze the list', async () => {
  const { standIn, sync } = await openMachines();
  fireEvent(cardOf('BL-42'), 'touchStart');
  setSlots(standIn, 'QS-7', { 1: { quantityPct: 0 } });
  await sync();
  await settle(15_000);
  expect(listedIds()[0]).toBe('QS-7');
});

test('a scrolled list updates its cards in place, and offers the new order', async () => {
  const { standIn, sync } = await openMachines();
  scrollListTo(100);
  setSlots(standIn, 'QS-7', { 1: { quantityPct: 0 } });
  await sync();
  expect(listedIds()).toEqual(['BL-42', 'BL-43', 'QS-7']);
  expect(within(cardOf('QS-7')).getByText('1 flavor empty')).toBeOnTheScreen();

  await pressButton('Show new order');
  expect(listedIds()).toEqual(['QS-7', 'BL-42', 'BL-43']);
});

test('a machine that never reported comes last, and is neither online nor offline', async () => {
  const standIn = createStandIn();
  standIn.addMachine({ id: 'AA-1' });
  standIn.grant('AA-1');
  standIn.advance(HOUR);
  await openMachines({ standIn });
  expect(listedIds().at(-1)).toBe('AA-1');
  expect(within(cardOf('AA-1')).getByText('No data yet')).toBeOnTheScreen();
  expect(within(cardOf('AA-1')).queryByText(/line$/)).toBeNull();

  await pressChip('No data yet');
  expect(listedIds()).toEqual(['AA-1']);
  await press(cardOf('AA-1'));
  expect(screen.getByText(/has never reported/)).toBeOnTheScreen();
});

test('the IDs 010261 and 10261 are two machines', async () => {
  await openMachines({ standIn: createStandIn({ machines: [{ id: '010261' }, { id: '10261' }] }) });
  expect(listedIds()).toEqual(['010261', '10261']);
  await press(cardOf('010261'));
  expect(screen.getByRole('heading', { name: '010261' })).toBeOnTheScreen();
});

test('with no cache and no server, the list says so and can try again', async () => {
  const standIn = createStandIn();
  const recover = standIn.simulate(500);
  await openMachines({ standIn });
  expect(screen.getByText('Your machines could not be loaded')).toBeOnTheScreen();
  expect(screen.queryByText('No machines yet')).toBeNull();

  recover();
  await pressButton('Try again');
  expect(listedIds()).toHaveLength(3);
});
