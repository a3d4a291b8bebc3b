import { screen } from '@testing-library/react-native';
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { HOUR, MINUTE } from '../../../rules/time/units';
import createStandIn from '../../standIn/createStandIn';
import renderApp, { openSection, pressButton } from '../support/renderApp';
import { clean, expectRows, openCompliance, openGrid, pressTab, slippingFleet } from './fleet';

/** 03:15 on Friday 8 January in Chicago, which is still Thursday in Hawaii. */
function beforeDawn() {
  const standIn = createStandIn({
    machines: [
      { id: 'NIGHT', storeNumber: '1' },
      { id: 'NOON', storeNumber: '2' },
      { id: 'HAWAII', storeNumber: '3', timezone: 'Pacific/Honolulu' },
    ],
  });
  for (const [hours, machineIds] of [
    [14, ['NIGHT']],
    [9, ['NOON', 'HAWAII']],
    [15, ['NIGHT']],
  ]) {
    standIn.advance(hours * HOUR);
    for (const id of machineIds) clean(standIn, id);
  }
  standIn.advance(75 * MINUTE);
  return standIn;
}

test('at 03:15, every screen has one figure for today, and the charts draw it as unfinished', async () => {
  await renderApp({ standIn: beforeDawn() });
  expect(screen.getByText('100%')).toBeOnTheScreen();
  expect(screen.getByText('2 of 3 done today')).toBeOnTheScreen();

  await openSection('Compliance');
  expect(screen.getByText(/100% on schedule · 2 of 3 done/)).toBeOnTheScreen();
  await pressTab('Daily');
  expect(screen.getByText(/100% on schedule · 2 of 3 done/)).toBeOnTheScreen();

  await openSection('Daily charts');
  // Hawaii's cleaning is in today's figure, but not among those of Friday.
  expect(screen.getByText('2 of 3 done, by each store’s own date')).toBeOnTheScreen();
  expect(screen.getAllByText('so far on Jan 8')).toHaveLength(3);
  const { data, data2 } = screen.UNSAFE_getAllByType(LineChart)[0].props;
  const lastThree = (points) => points.slice(-3).map(({ value }) => value);
  expect(lastThree(data)).toEqual([3, undefined, undefined]);
  expect(lastThree(data2)).toEqual([undefined, 3, 1]);
});

test("a store's finished day is final, although it is not over in Hawaii", async () => {
  await openCompliance(beforeDawn());
  await pressTab('Daily');
  await pressButton('Previous day');

  const final = /1 of 1 on schedule(?! so far)/;
  expectRows('store-card', [final, final, /#3.*1 of 1 on schedule so far/]);
});

test('days before a machine was in service are told from silent ones', async () => {
  await openCompliance();
  await openGrid('Weekly', 'Store #1234 · Quick Stop');
  for (const name of ['SILENT, Tue, Jan 5: Not in service', 'SILENT, Fri, Jan 8: No data']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

test('a step forward and back returns to the same week, and the log opens on the week shown', async () => {
  await openCompliance();
  await pressTab('Weekly');
  await pressButton('Next week');
  expect(screen.getByText('Jan 3 – Jan 9')).toBeOnTheScreen();
  await pressButton('Previous week');
  expect(screen.getByText('Jan 2 – Jan 8')).toBeOnTheScreen();

  await pressButton('Previous week');
  await pressButton('Cleaning log');
  expect(screen.getByText('7 days · local times')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByProps({ label: 'To', mode: 'date' }).props.value).toBe('2027-01-01');
});

test("when a store's midnight passes, its open grid moves on to the new day", async () => {
  const app = await openCompliance(slippingFleet());
  await openGrid('Daily', 'Store #9 · Corner Mart');
  expect(screen.getByText('Jan 3 – Jan 9')).toBeOnTheScreen();

  await app.advance(12 * HOUR);

  expect(screen.getByText('Jan 4 – Jan 10')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^DUE, Sun, Jan 10/ })).toBeOnTheScreen();
});
