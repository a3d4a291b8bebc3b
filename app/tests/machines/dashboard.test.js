import { screen, within } from '@testing-library/react-native';
import { HOUR, MINUTE, toIso } from '../../../rules/time/units';
import createStandIn from '../../standIn/createStandIn';
import renderApp, { openSection, press, pressButton, type } from '../support/renderApp';
import { cardOf, listedIds, openMachines, setSlots } from './helpers';

const cleanNow = (standIn, machineId) =>
  standIn.report({
    machineId,
    cleanings: [{ at: toIso(standIn.now()), durationMin: 10, result: 'complete' }],
  });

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

test('today’s rate counts a machine that is cleaned twice only once', async () => {
  const standIn = createStandIn();
  standIn.advance(20 * HOUR);
  cleanNow(standIn, 'BL-42');
  standIn.advance(HOUR);
  cleanNow(standIn, 'BL-42');
  await renderApp({ standIn });
  expect(screen.getByText('1 of 3 so far')).toBeOnTheScreen();
  expect(screen.getByText('33%')).toBeOnTheScreen();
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
