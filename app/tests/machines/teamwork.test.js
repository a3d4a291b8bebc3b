import { fireEvent, screen, within } from '@testing-library/react-native';
import { DAY, MINUTE, toIso } from '../../../rules/time/units';
import createStandIn from '../../standIn/createStandIn';
import { openSection, press, pressButton, settle, type } from '../support/renderApp';
import {
  addColleague,
  cardOf,
  listedIds,
  openMachines,
  pressChip,
  setSlots,
  wholeCardOf,
} from './helpers';

/** A and B share a store. Each machine has an empty slot. */
async function openTeam() {
  const standIn = createStandIn({
    machines: [{ id: 'A' }, { id: 'B' }, { id: 'C', storeNumber: '7' }],
  });
  for (const id of 'ABC') setSlots(standIn, id, { 1: { quantityPct: 0 } });
  const colleague = addColleague(standIn);
  return { colleague, ...(await openMachines({ standIn })) };
}

const timeline = () => within(screen.getByTestId('timeline'));
const pressFirst = (name) => press(screen.getAllByRole('button', { name })[0]);

test('a claim takes one tap, shows to colleagues, and sorts machines into mine and unclaimed', async () => {
  const { colleague, sync } = await openTeam();
  await pressButton('I’m on it: A');
  expect((await colleague.get('/machines/A')).data.claim.userId).toBe('user-1');
  await colleague.put('/machines/B/claim');
  await sync();
  expect(wholeCardOf('B')).toHaveTextContent(/Night technician is on it/);

  await pressChip('Unclaimed');
  expect(listedIds()).toEqual(['C']);
  await pressChip('Unclaimed');
  await pressButton('Take over: B');
  await pressButton('Release: A');
  await pressChip('Mine');
  expect(listedIds()).toEqual(['B']);
});

test('a claim shows at once, while the list still holds its rows under the finger', async () => {
  await openTeam();
  await pressChip('Unclaimed');
  fireEvent(cardOf('A'), 'touchStart');
  await pressButton('I’m on it: A');
  expect(wholeCardOf('A')).toHaveTextContent(/You’re on it/);
  fireEvent(cardOf('A'), 'touchEnd');
  await settle();
  expect(listedIds()).toEqual(['B', 'C']);
});

test('a double tap does not give the claim back', async () => {
  await openTeam();
  fireEvent.press(screen.getByRole('button', { name: 'I’m on it: A' }));
  await settle(200);
  await pressButton('Release: A');
  expect(wholeCardOf('A')).toHaveTextContent(/You’re on it/);
});

test('the timeline tells the problem, who took it, the notes, and how long the fix took', async () => {
  const { standIn, colleague, advance } = await openTeam();
  await press(cardOf('A'));
  await advance(5 * MINUTE);
  await colleague.put('/machines/A/claim');
  await advance(20 * MINUTE);
  await colleague.post('/machines/A/notes', { id: 'n1', text: '<b>Key</b> is at the counter' });
  await advance(50 * MINUTE);
  setSlots(standIn, 'A', { 1: { quantityPct: 100 } });
  await advance(MINUTE);

  expect(screen.getByTestId('timeline')).toHaveTextContent(
    new RegExp(
      [
        'Night technician wrote<b>Key</b> is at the counter',
        'Night technician took itAll fixed after 1 h 10 min',
        'Flavor empty · slot 1 · VanillaFixed after 1 h 15 min',
      ].join('.*'),
    ),
  );
  expect(screen.getByTestId('latest-note')).toHaveTextContent(/is at the counter/);
});

test('a note is not lost by closing its sheet, waits for the connection, and arrives once', async () => {
  const { colleague, setAirplaneMode } = await openTeam();
  await press(cardOf('A'));
  await setAirplaneMode(true);
  await pressFirst('Add note');
  await pressButton('Save note');
  expect(screen.getByText('A note needs some text')).toBeOnTheScreen();
  await type('Note', 'Pump rattles');
  await pressButton('Close');
  await pressButton('Keep it');
  await pressButton('Save note');
  expect(timeline().getByText(/not sent yet/)).toBeOnTheScreen();
  await setAirplaneMode(false);
  expect(timeline().getAllByText('Pump rattles')).toHaveLength(1);
  expect(timeline().queryByText(/not sent yet/)).toBeNull();
  expect((await colleague.get('/machines/A/notes')).data.notes).toHaveLength(1);
});

test('a cleaning recorded by hand names its author, and is struck out once withdrawn', async () => {
  const { standIn, colleague, advance } = await openTeam();
  await colleague.post('/machines/A/cleanings', { id: 'c1', at: toIso(standIn.now()) });
  await advance(MINUTE);
  await press(cardOf('A'));
  expect(screen.getByText('1 min ago · recorded by Night technician')).toBeOnTheScreen();

  await colleague.delete('/machines/A/cleanings/c1');
  await advance(MINUTE);
  expect(timeline().getByText('Night technician recorded a cleaning by hand')).toHaveStyle({
    textDecorationLine: 'line-through',
  });
  expect(screen.queryByText(/recorded by Night/)).toBeNull();
});

test('a paused store leaves the Dashboard and the badge, and comes back at the end', async () => {
  const { gateway, advance } = await openTeam();
  await press(cardOf('A'));
  await pressButton('Pause');
  await pressButton('Pause machine');
  expect(screen.getByText('A pause needs a reason')).toBeOnTheScreen();
  await press(screen.getByRole('checkbox', { name: 'Remodel' }));
  fireEvent(screen.getByLabelText('All of store #1234'), 'valueChange', true);
  await pressButton('Pause store');
  await pressButton('Back');

  expect(wholeCardOf('B')).toHaveTextContent(/Paused.until.Tomorrow.*Remodel · set by technician@/);
  await openSection('Dashboard');
  expect(listedIds()).toEqual(['C']);
  expect(gateway.badges.at(-1)).toBe(1);
  await advance(DAY + MINUTE);
  expect(listedIds()).toEqual(['A', 'B', 'C']);
});

test('a pause can be ended early', async () => {
  const { standIn, colleague, sync } = await openTeam();
  const until = toIso(standIn.now() + DAY);
  await colleague.put('/machines/A/pause', { until, reason: 'Repair', wholeStore: true });
  await sync();
  await pressChip('Paused');
  await press(cardOf('A'));
  await pressButton('Resume now');
  expect(screen.getByText('Refill slot 1')).toBeOnTheScreen();
  await pressButton('Back');
  expect(listedIds()).toEqual(['B']);
});
