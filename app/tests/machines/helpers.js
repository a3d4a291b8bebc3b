import { fireEvent, screen } from '@testing-library/react-native';
import { toIso } from '../../../rules/time/units';
import renderApp, { openSection, press } from '../support/renderApp';

// FlashList reuses its rows, so their order in the tree is not their order on screen.
const placeOf = (node) => (node ? (node.props.index ?? placeOf(node.parent)) : 0);

export const listedIds = () =>
  screen
    .queryAllByTestId('machine-card')
    .sort((a, b) => placeOf(a) - placeOf(b))
    .map((card) => card.props.accessibilityLabel.split(',')[0]);

export const cardOf = (id) => screen.getByRole('button', { name: new RegExp(`^${id},`) });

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
