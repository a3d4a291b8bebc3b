import { screen, within } from '@testing-library/react-native';
import { MINUTE, SECOND } from '../../../rules/time/units';
import createStandIn from '../../standIn/createStandIn';
import { openSection, press, pressButton } from '../support/renderApp';
import { cardOf, listedIds, openMachines, setSlots } from './helpers';

const EVERYWHERE = { includeHiddenElements: true };

test.each([
  ['another section', () => openSection('Settings'), () => openSection('Machines')],
  ['a machine', () => press(cardOf('BL-42')), () => pressButton('Back')],
])('behind %s the list draws nothing, and it is current on return', async (_, leave, comeBack) => {
  const { standIn, sync } = await openMachines();
  await leave();
  setSlots(standIn, 'QS-7', { 1: { quantityPct: 0 } });
  await sync();
  expect(screen.queryAllByText('1 flavor empty', EVERYWHERE)).toEqual([]);

  await comeBack();
  expect(listedIds()[0]).toBe('QS-7');
  expect(within(cardOf('QS-7')).getByText('1 flavor empty')).toBeOnTheScreen();
});

test('a list that is returned to after the connection went gives no all-clear', async () => {
  const { setAirplaneMode } = await openMachines();
  expect(screen.getAllByText('Nothing to do')).toHaveLength(3);
  await openSection('Settings');
  await setAirplaneMode(true);

  await openSection('Machines');
  expect(screen.getByText(/^Showing data from/)).toBeOnTheScreen();
  expect(screen.queryByText('Nothing to do')).toBeNull();
});

test('the age on a card moves on although its machine has not changed', async () => {
  const standIn = createStandIn();
  standIn.silence('QS-7');
  standIn.advance(52 * MINUTE);
  const { advance } = await openMachines({ standIn });
  expect(within(cardOf('QS-7')).getByText('Offline 42 min')).toBeOnTheScreen();

  await advance(MINUTE + 10 * SECOND);
  expect(within(cardOf('QS-7')).getByText('Offline 43 min')).toBeOnTheScreen();
});
