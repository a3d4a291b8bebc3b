import { act, screen } from '@testing-library/react-native';
import { HOUR } from '../../rules/time/units';
import createStandIn from '../standIn/createStandIn';
import { SMALL_FLEET } from '../standIn/fixtures';
import renderApp, { openSection, settle } from './support/renderApp';

const ZONE = 'America/Ciudad_Juarez';
const SECTIONS = ['Machines', 'Compliance', 'Daily charts', 'Alerts', 'Settings', 'Dashboard'];

// Hermes on Android throws for a zone that the phone lacks, as Node does for one that nobody has.
const withLackingZone = (adapter) => async (config) => {
  const response = await adapter(config);
  return { ...response, data: response.data.replaceAll(ZONE, 'Lacking/Zone') };
};

test("a store's zone that the phone lacks breaks no screen", async () => {
  const standIn = createStandIn({ machines: [{ ...SMALL_FLEET[0], timezone: ZONE }] });
  const app = await renderApp({
    standIn: { ...standIn, adapter: withLackingZone(standIn.adapter) },
  });
  await app.advance(30 * HOUR);
  const assertWhole = () =>
    expect(screen.queryByText(/could not be shown|Invalid Date|NaN/)).toBeNull();

  for (const section of SECTIONS) {
    await openSection(section);
    assertWhole();
  }
  await act(async () => app.gateway.tap(app.gateway.delivered[0].alert));
  await settle();
  assertWhole();
  expect(screen.getByRole('heading', { name: SMALL_FLEET[0].id })).toBeOnTheScreen();
});
