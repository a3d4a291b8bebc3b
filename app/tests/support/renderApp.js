import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import App from '../../App';
import createDevice from '../../standIn/createDevice';
import createStandIn from '../../standIn/createStandIn';
import createClient from '../../sync/createClient';

// Jest's presets have no native side for these.
jest.mock('expo-notifications', () => ({ setNotificationHandler() {} }));
jest.mock('expo-background-task', () => ({ BackgroundTaskResult: {} }));
jest.mock('expo-task-manager', () => ({ defineTask() {} }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Lets promises, short timers and screen transitions run out. */
export async function settle(ms = 1000) {
  // React draws at the end of each step, and what it draws may start more work.
  for (const part of [0.5, 0.25, 0.25]) await act(() => jest.advanceTimersByTimeAsync(ms * part));
}

export async function press(element) {
  fireEvent.press(element);
  await settle();
}

export const pressButton = (name) => press(screen.getByRole('button', { name }));

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

/** Goes to one of the drawer's sections. */
export async function openSection(name) {
  await pressButton('Open menu');
  const menu = within(screen.getByLabelText('Sections'));
  await press(menu.getByRole('button', { name: new RegExp(`^${name}`) }));
}

/**
 * Starts the whole app against the stand-in, on fake timers, and waits for its first sync.
 * Pass the `standIn` and `device` of an earlier run to start the app again on the same phone.
 */
export default async function renderApp({
  standIn = createStandIn(),
  signedIn = true,
  permission,
  device = createDevice({ permission, credentials: signedIn ? standIn.credentialsFor() : null }),
} = {}) {
  jest.useFakeTimers({ now: standIn.now() });
  const { adapter, openEvents } = standIn;
  const client = createClient({ ...device, adapter, openEvents });
  const { unmount } = render(<App services={{ client }} />);
  await settle();
  await settle();

  /** As when the server announces a change. */
  async function sync() {
    await act(async () => standIn.announce());
    await settle();
  }

  let endOutage;
  return {
    standIn,
    device,
    client,
    gateway: device.gateway,
    sync,
    /** Ends the app as the system would, with no chance to save. */
    kill: unmount,

    /** Moves the server's clock, then syncs. */
    advance(ms) {
      standIn.advance(ms);
      return sync();
    },

    async setAirplaneMode(isOn) {
      endOutage?.();
      endOutage = isOn ? standIn.simulate('timeout') : undefined;
      await act(async () => device.setNetwork(!isOn));
      await settle();
    },
  };
}
