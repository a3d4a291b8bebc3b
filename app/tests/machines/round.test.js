import { screen } from '@testing-library/react-native';
import { HOUR, MINUTE } from '../../../rules/time/units';
import createStandIn from '../../standIn/createStandIn';
import { press, pressButton, type } from '../support/renderApp';
import { addColleague, cardOf, cleanNow, openMachines, setSlots, task, toLoad } from './helpers';

const MACHINES = [
  { id: 'A', storeNumber: '1', siteName: '1 Elm St, Ames' },
  { id: 'B', storeNumber: '2', siteName: '2 Oak St, Ames' },
  { id: 'C', storeNumber: '2', siteName: '2 Oak St, Ames' },
  { id: 'D', storeNumber: '3', siteName: '3 Ash St, Boone' },
];

/** A has a low slot, B is offline, C is due for cleaning with an empty slot, and D is empty too. */
function morning() {
  const standIn = createStandIn({ machines: MACHINES });
  standIn.advance(23 * HOUR);
  for (const id of 'ABD') cleanNow(standIn, id);
  setSlots(standIn, 'A', { 1: { quantityPct: 20 } });
  for (const id of 'CD') setSlots(standIn, id, { 1: { quantityPct: 0 } });
  standIn.silence('B');
  standIn.advance(30 * MINUTE);
  return standIn;
}

async function chooseAmes() {
  await pressButton('Today’s round');
  await type('Search stores', 'ames');
  await pressButton('Choose all 2');
  await pressButton('Show checklist for 2 stores');
}

// FlashList reuses its rows, so their order in the tree is not their order on screen.
const placeOf = (node) => node.props.index ?? placeOf(node.parent);
const stopNumbers = () =>
  screen
    .getAllByRole('heading', { name: /^Store #/ })
    .sort((a, b) => placeOf(a) - placeOf(b))
    .map((heading) => /#(\d)/.exec(heading.props.children)[1]);

test('the chosen stores make one checklist, most urgent first, without a connection', async () => {
  const { setAirplaneMode } = await openMachines({ standIn: morning() });
  await setAirplaneMode(true);
  await chooseAmes();

  expect(screen.getByText('2 stops · 4 tasks left')).toBeOnTheScreen();
  expect(toLoad('2 × Vanilla')).toBeOnTheScreen();
  expect(stopNumbers()).toEqual(['2', '1']);
  for (const [id, words] of [
    ['B', 'Check power and network, Offline 20 min'],
    ['C', 'Clean the machine'],
    ['C', 'Refill slot 1'],
    ['A', 'Refill slot 1'],
  ]) {
    await press(task(id, words));
  }
  expect(screen.getByText('2 stops · 0 tasks left')).toBeOnTheScreen();
});

test('the round and its ticks outlive a restart', async () => {
  const { standIn, device, kill } = await openMachines({ standIn: morning() });
  await chooseAmes();
  await press(task('C', 'Clean'));
  kill();
  await openMachines({ standIn, device });
  await pressButton('Today’s round · 2');
  expect(task('C', 'Clean')).toBeChecked();
  expect(task('C', 'Refill')).not.toBeChecked();
});

test('a stop keeps its place while it is worked on, and new trouble moves one up', async () => {
  const { standIn, advance } = await openMachines({ standIn: morning() });
  await chooseAmes();
  standIn.report({ machineId: 'B' });
  cleanNow(standIn, 'C');
  setSlots(standIn, 'C', { 1: { quantityPct: 100 } });
  await advance(MINUTE);
  expect(stopNumbers()).toEqual(['2', '1']);
  expect(screen.getByText('Nothing to do here')).toBeOnTheScreen();

  standIn.silence('A');
  await advance(11 * MINUTE);
  expect(stopNumbers()).toEqual(['1', '2']);
});

test('a ticked cleaning that the machine never reports opens again once it is overdue', async () => {
  const { advance } = await openMachines({ standIn: morning() });
  await chooseAmes();
  await press(task('C', 'Clean'));
  expect(screen.getByText(/has not reported this cleaning/)).toBeOnTheScreen();
  await advance(4 * HOUR);
  expect(task('C', 'Clean the machine, Overdue')).not.toBeChecked();
});

test('one tap takes all that nobody has, and finishing gives it back', async () => {
  const standIn = morning();
  const colleague = addColleague(standIn);
  await colleague.put('/machines/B/claim');
  await openMachines({ standIn });
  await chooseAmes();
  await pressButton('I’m on all 2');
  expect(screen.getAllByText(/^You’re on it/)).toHaveLength(2);

  await pressButton('Finish round');
  expect(screen.getByText('Not ticked yet: 4 tasks.')).toBeOnTheScreen();
  await pressButton('Finish');
  expect(screen.getByRole('button', { name: 'Today’s round' })).toBeOnTheScreen();
  const { machines } = (await colleague.get('/machines')).data;
  expect(machines.filter(({ claim }) => claim).map(({ id }) => id)).toEqual(['B']);
});

test('a store joins the round from its machine, and from a restock list', async () => {
  await openMachines({ standIn: morning() });
  await press(cardOf('D'));
  await pressButton('Add to round');
  await pressButton('Back');
  await type('Search machines', '#1');
  await pressButton('Restock list');
  await pressButton('Add 1 store to today’s round');
  expect(stopNumbers()).toEqual(['3', '1']);
});
