import { screen } from '@testing-library/react-native';
import { HOUR } from '../../../rules/time/units';
import createStandIn from '../../standIn/createStandIn';
import { quantityReport } from '../../standIn/fixtures';
import { press, pressButton, type } from '../support/renderApp';
import { expectRows, openCompliance, pressTab, slippingFleet } from './fleet';

const expectTable = (...patterns) => expectRows('offender-row', patterns);
const rankBy = (name) => press(screen.getByRole('radio', { name }));

async function openOffenders(standIn = slippingFleet()) {
  const app = await openCompliance(standIn);
  await pressTab('Repeat offenders');
  return app;
}

test('machines and stores are ranked by the chosen measure, within the search', async () => {
  const standIn = slippingFleet();
  standIn.report(quantityReport('GOOD', 0));
  standIn.advance(HOUR);
  await openOffenders(standIn);
  expectTable(/^SILENT/, /^GOOD/, /^SLIPS/);

  await rankBy('Flavor out');
  expectTable(/^GOOD.*1 h/, /^SILENT/, /^SLIPS/);
  await pressTab('By store');
  expectTable(/^Store #1234 · Corner Mart2 machines/, /^Store #1234 · Quick Stop/);
  await type(/^Search/, 'quick');
  expectTable(/Quick Stop/);
});

test('a row opens what lies behind it, and leads to its machine', async () => {
  await openOffenders();
  await press(expectTable(/^SILENT/, /^SLIPS/)[0]);

  expect(screen.getByText(/12:10.PM CST · still open after 71 h 50 min/)).toBeOnTheScreen();
  expect(screen.getAllByText('Lapse')).toHaveLength(2);
  await pressButton('Open machine');
  expect(screen.getByTestId('machine-detail')).toBeOnTheScreen();
});

test('an empty table is good news only while it is live', async () => {
  const { standIn, sync } = await openOffenders(createStandIn());
  expect(screen.getByText('Nothing failed in these 7 days')).toBeOnTheScreen();
  standIn.simulate(503);
  await sync();
  expect(screen.getByText('None when last updated')).toBeOnTheScreen();
});
