import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { toIso } from '../../../rules/time/units';
import createApi from '../../api/createApi';
import renderApp, { openSection, press } from '../support/renderApp';

// FlashList reuses its rows, so their order in the tree is not their order on screen.
const placeOf = (node) => (node ? (node.props.index ?? placeOf(node.parent)) : 0);

export const listedIds = () =>
  screen
    .queryAllByTestId('machine-card')
    .sort((a, b) => placeOf(a) - placeOf(b))
    .map((card) => card.props.accessibilityLabel.split(',')[0]);

export const cardOf = (id) => screen.getByRole('button', { name: new RegExp(`^${id},`) });

/** All of a card, with its foot. */
export const wholeCardOf = (id) => screen.getByTestId(`card-${id}`);

export const pressChip = (name) =>
  press(screen.getByRole('checkbox', { name: new RegExp(`^${name},`) }));

/** `changes` is by slot number. `expiresIn` is in milliseconds from now. */
export function setSlots(standIn, machineId, changes) {
  const slots = Object.entries(changes).map(([slot, { expiresIn, ...fields }]) => ({
    slot: Number(slot),
    ...fields,
    ...(expiresIn !== undefined && { expiresAt: toIso(standIn.now() + expiresIn) }),
  }));
  standIn.report({ machineId, slots });
}

export async function openMachines(options) {
  const app = await renderApp(options);
  await openSection('Machines');
  return app;
}

export const scrollListTo = (y) =>
  fireEvent.scroll(screen.getByTestId('machine-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      layoutMeasurement: { width: 400, height: 600 },
      contentSize: { width: 400, height: 2000 },
    },
  });

export const cleanNow = (standIn, machineId) =>
  standIn.report({
    machineId,
    cleanings: [{ at: toIso(standIn.now()), durationMin: 10, result: 'complete' }],
  });

/** A checklist's task, by its machine and any of its words. */
export const task = (machineId, words) =>
  screen.getByRole('checkbox', { name: new RegExp(`^${machineId}, .*${words}`) });

export const toLoad = (text) => within(screen.getByTestId('load')).getByText(text);

/** A second user, who has the same machines. Returns how to send a request as that user. */
export function addColleague(standIn) {
  const email = 'night@example.com';
  standIn.addUser({ email, password: 'unused', role: 'technician' });
  for (const id of standIn.world.fleet.machines.keys()) standIn.grant(id, email);
  const credentials = standIn.credentialsFor(email);
  credentials.user.name = 'Night technician';
  return createApi({ ...credentials, adapter: standIn.adapter });
}

export async function onTablet(run) {
  const phone = Dimensions.get('window');
  Dimensions.set({ window: { ...phone, width: 820, height: 1180 } });
  try {
    await run();
  } finally {
    act(() => Dimensions.set({ window: phone }));
  }
}
