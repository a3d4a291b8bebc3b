import { screen } from '@testing-library/react-native';
import { HOUR, toIso } from '../../../rules/time/units';
import createStandIn from '../../standIn/createStandIn';
import renderApp, { openSection, press } from '../support/renderApp';

const QUICK_STOP = { accountId: 'quick-stop', accountName: 'Quick Stop' };

export const clean = (standIn, machineId, result = 'complete') =>
  standIn.report({ machineId, cleanings: [{ at: toIso(standIn.now()), durationMin: 10, result }] });

/**
 * Noon on Saturday 9 January in Chicago, three days after every machine was first cleaned. Both
 * chains have a store 1234, and NEW has never reported.
 */
export function slippingFleet() {
  const standIn = createStandIn({
    machines: [
      { id: 'GOOD' },
      { id: 'SLIPS' },
      { id: 'SILENT', ...QUICK_STOP },
      { id: 'DUE', storeNumber: '9' },
    ],
  });
  standIn.addMachine({ id: 'NEW', storeNumber: '77' });
  standIn.grant('NEW');
  standIn.silence('SILENT');
  standIn.advance(22 * HOUR);
  clean(standIn, 'GOOD');
  clean(standIn, 'DUE');
  clean(standIn, 'SLIPS', 'aborted');
  standIn.advance(24 * HOUR);
  clean(standIn, 'GOOD');
  clean(standIn, 'DUE');
  standIn.advance(24 * HOUR);
  clean(standIn, 'GOOD');
  standIn.advance(2 * HOUR);
  return standIn;
}

export async function openCompliance(standIn = slippingFleet()) {
  const app = await renderApp({ standIn });
  await openSection('Compliance');
  return app;
}

export const pressTab = (name) => press(screen.getByRole('tab', { name }));

/** Checks that the list shows exactly these rows, in order: each holds its pattern. */
export function expectRows(testId, patterns) {
  const rows = screen.queryAllByTestId(testId);
  expect(rows).toHaveLength(patterns.length);
  const topOf = (node) => {
    const { top } = { ...[node.props.style].flat().find((style) => style?.top !== undefined) };
    return top ?? topOf(node.parent);
  };
  // FlashList reuses its rows, so only their position tells their order.
  rows.sort((a, b) => topOf(a) - topOf(b));
  patterns.forEach((pattern, index) => expect(rows[index]).toHaveTextContent(pattern));
  return rows;
}

export async function openGrid(tab, store) {
  await pressTab(tab);
  await press(screen.getByText(store));
}
