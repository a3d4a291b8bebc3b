import { AppState } from 'react-native';

// The phone's side of expo-notifications, built from its source. It shows what the app asks for,
// not what a real phone then does.

const SMALLEST_CAP = 25;
let handler;

export const system = {
  reset: () =>
    Object.assign(system, {
      /** Each request that was really shown. */
      rung: [],
      tray: new Map(),
      channels: new Map(),
      permissions: { status: 'granted' },
      lastResponse: null,
      /** How many of the handler's next answers come after the system's 3 seconds. */
      lateAnswers: 0,
      beforePosting() {},
    }),
};

function present(request) {
  if (system.tray.size >= SMALLEST_CAP) return;
  system.tray.set(request.identifier, { request, date: system.rung.push(request) });
}

async function askHandler(request) {
  const { shouldShowBanner, shouldPlaySound } = await handler.handleNotification({ request });
  if (system.lateAnswers-- > 0) return handler.handleError?.(request.identifier, new Error());
  if (shouldShowBanner && shouldPlaySound) present(request);
  handler.handleSuccess?.(request.identifier);
}

/** Resolves whatever becomes of the notification, as the real one does. */
export async function scheduleNotificationAsync(request) {
  system.beforePosting();
  if (AppState.currentState === 'background') present(request);
  else askHandler(request);
}

/** A channel's settings belong to the user once it exists. */
export async function setNotificationChannelAsync(id, channel) {
  if (!system.channels.has(id)) system.channels.set(id, channel);
  return system.channels.get(id);
}

export async function requestPermissionsAsync() {
  system.channelsWhenAsked = system.channels.size;
  return system.permissions;
}

export const AndroidImportance = { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6 };
export const setNotificationHandler = (given) => (handler = given);
export const getPresentedNotificationsAsync = async () => [...system.tray.values()];
export const dismissNotificationAsync = async (id) => system.tray.delete(id);
export const getPermissionsAsync = async () => system.permissions;
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => (system.lastResponse = null);
export const addNotificationResponseReceivedListener = () => ({ remove() {} });
