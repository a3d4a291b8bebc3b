import { screen, within } from '@testing-library/react-native';
import { HOUR, MINUTE } from '../../../rules/time/units';
import createStandIn from '../../standIn/createStandIn';
import renderApp, { openSection, press, pressButton, settle, type } from '../support/renderApp';
import { cardOf, cleanNow, listedIds, openMachines, scrollListTo, setSlots } from './helpers';

/** A is offline, B overdue, C expired, D empty, E low in every slot, F low in one, G well. */
function oneOfEach() {
  const standIn = createStandIn({ machines: [...'ABCDEFG'].map((id) => ({ id })) });
  standIn.advance(28 * HOUR);
  for (const id of 'ACDEFG') cleanNow(standIn, id);
  setSlots(standIn, 'C', { 1: { expiresIn: -MINUTE } });
  setSlots(standIn, 'D', { 1: { quantityPct: 0 } });
  setSlots(standIn, 'E', Object.fromEntries([...'12345678'].map((n) => [n, { quantityPct: 9 }])));
  setSlots(standIn, 'F', { 1: { quantityPct: 30 } });
  standIn.silence('A');
  standIn.advance(11 * MINUTE);
  return standIn;
}

test('acceptance check 1: with no machines, the Dashboard says so and offers Add machine', async () => {
  await renderApp({ standIn: createStandIn({ machines: [] }) });
  expect(screen.getByRole('heading', { name: 'Dashboard' })).toBeOnTheScreen();
  expect(screen.getByText('No machines yet')).toBeOnTheScreen();

  await pressButton('Add machine');
  expect(screen.getByLabelText('Machine ID')).toBeOnTheScreen();
});

test('each tile opens as many machines as it counts, whatever was searched before', async () => {
  await openMachines({ standIn: oneOfEach() });
  for (const [tile, ids] of [
    ['Offline, 1 machine', ['A']],
    ['Cleaning overdue, 1 machine', ['B']],
    ['Flavors expired, 1 machine', ['C']],
    ['Flavors low, 3 machines', ['E', 'D', 'F']],
  ]) {
    await type('Search machines', 'nothing like this');
    await openSection('Dashboard');
    await pressButton(tile);
    expect(listedIds()).toEqual(ids);
  }
  await pressButton('Remove filter Flavors low, 3');
  expect(listedIds()).toHaveLength(7);
});

test('the top 5 issues go by severity, then by score', async () => {
  await renderApp({ standIn: oneOfEach() });
  expect(listedIds()).toEqual(['A', 'B', 'C', 'D', 'E']);
  expect(screen.getByText('6 of 7 need attention')).toBeOnTheScreen();
});

test('today’s progress counts a machine that is cleaned twice only once', async () => {
  const standIn = createStandIn();
  standIn.advance(20 * HOUR);
  cleanNow(standIn, 'BL-42');
  standIn.advance(HOUR);
  cleanNow(standIn, 'BL-42');
  await renderApp({ standIn });
  expect(screen.getByText(/^1 of 3 done/)).toBeOnTheScreen();
});

test('for a slot that expires later today, tile, filter, detail and badge agree', async () => {
  const standIn = createStandIn();
  setSlots(standIn, 'BL-42', { 2: { expiresIn: 3 * HOUR } });
  const { advance, gateway } = await renderApp({ standIn });

  async function expectEverywhere(label, expiredIds) {
    await pressButton(new RegExp(`^Flavors expired, ${expiredIds.length} `));
    expect(listedIds()).toEqual(expiredIds);
    await pressButton(/^Remove filter/);
    await press(screen.getByRole('checkbox', { name: 'Flavor issue, 1' }));
    await press(cardOf('BL-42'));
    expect(within(screen.getByTestId('slot-2')).getByText(label)).toBeOnTheScreen();
    expect(gateway.badges.at(-1)).toBe(1);
    await pressButton('Back');
    await openSection('Dashboard');
  }

  await expectEverywhere('Expiring', []);
  await advance(3 * HOUR);
  await expectEverywhere('Expired', ['BL-42']);
});

test('a tile lists what it counts now, also after its list was scrolled', async () => {
  const standIn = createStandIn({ machines: [...'ABCDEF'].map((id) => ({ id })) });
  standIn.advance(2 * HOUR);
  cleanNow(standIn, 'F');
  standIn.advance(26 * HOUR);
  const { advance } = await renderApp({ standIn });
  await pressButton('Cleaning overdue, 5 machines');
  scrollListTo(200);

  for (const id of 'AB') cleanNow(standIn, id);
  await advance(2 * HOUR);
  expect(listedIds()).toEqual([...'CDEF']);

  setSlots(standIn, 'F', { 1: { quantityPct: 0 } });
  await advance(MINUTE);
  await openSection('Dashboard');
  await pressButton('Cleaning overdue, 4 machines');
  expect(listedIds()).toEqual([...'FCDE']);
});

test('a slot at 3% that also expires in 24 hours counts as low, and its card says so', async () => {
  const standIn = createStandIn();
  setSlots(standIn, 'BL-42', { 2: { quantityPct: 3, expiresIn: 24 * HOUR } });
  await renderApp({ standIn });
  await pressButton('Flavors low, 1 machine');
  expect(within(cardOf('BL-42')).getByText('1 flavor expiring · 1 flavor low')).toBeOnTheScreen();
});

test.each([500, 503, 403, 'timeout'])(
  'no screen gives an all-clear while syncs fail with %s',
  async (fault) => {
    const { standIn, sync } = await renderApp();
    const ALL_CLEAR = /No machine needs attention|, no issues|^Nothing to (do|load)$/;
    expect(screen.getAllByText(ALL_CLEAR)).toHaveLength(2);

    const recover = standIn.simulate(fault);
    await sync();
    await settle(60_000);
    expect(screen.getByText(/^Showing data from /)).toBeOnTheScreen();
    for (const go of [
      () => openSection('Machines'),
      () => press(cardOf('BL-42')),
      () => pressButton('Back').then(() => pressButton('Restock list')),
      recover,
    ]) {
      expect(screen.queryByText(ALL_CLEAR)).toBeNull();
      await go();
    }
    await sync();
    expect(screen.getByText('Nothing to load')).toBeOnTheScreen();
  },
);

test('a fleet that has never reported gets no all-clear', async () => {
  const standIn = createStandIn({ machines: [] });
  standIn.addMachine({ id: 'AA-1' });
  standIn.grant('AA-1');
  await renderApp({ standIn });
  expect(screen.getByText('No data yet from 1 machine.')).toBeOnTheScreen();
  expect(screen.queryByText(/needs attention|no issues/)).toBeNull();
});
