import * as Notifications from 'expo-notifications';
import { AppState, Linking } from 'react-native';
import { SECOND } from '../../rules/time/units';
import { crowdedOut, toNotification, toSoundTest } from '../sync/tray';
import { ensureChannels, findObstacles, soundFile, triggerFor } from './notificationChannels';

// With the app open, the system drops a notification unless the handler answers within 3 seconds.
const HANDLER_WAIT = 4 * SECOND;
const TRIES = 2;

/** By notification ID: what to call once the handler has shown it. */
const onHandled = new Map();

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
  handleSuccess: (id) => onHandled.get(id)?.(),
});

const fromSystem = ({ date, request }) => ({
  ...request.content.data,
  id: request.identifier,
  at: date,
});

const showing = async () => (await Notifications.getPresentedNotificationsAsync()).map(fromSystem);
const isShowing = async (id) => (await showing()).some((shown) => shown.id === id);
const dismiss = (id) => Notifications.dismissNotificationAsync(id);

/** Resolves to whether the system showed it. */
async function post(request) {
  const { identifier } = request;
  // In the background the system shows it without asking the handler.
  if (AppState.currentState === 'background') {
    await Notifications.scheduleNotificationAsync(request);
    return true;
  }
  let timer, leaving;
  const handled = new Promise((resolve) => {
    onHandled.set(identifier, () => resolve(true));
    timer = setTimeout(resolve, HANDLER_WAIT);
    // Android stops timers in the background, and this wait would hold up every later sync.
    leaving = AppState.addEventListener('change', (state) => state === 'background' && resolve());
  });
  try {
    await Notifications.scheduleNotificationAsync(request);
    return (await handled) ?? (await isShowing(identifier));
  } finally {
    onHandled.delete(identifier);
    clearTimeout(timer);
    leaving.remove();
  }
}

async function show({ id, title, body, ...data }, channel) {
  const request = {
    identifier: id,
    content: {
      title,
      body,
      data,
      sound: soundFile(data.sound),
      // On an iPhone, only this gets through a Focus and the scheduled summary.
      interruptionLevel: data.sound === 'critical' ? 'timeSensitive' : 'active',
    },
    trigger: await triggerFor(channel),
  };
  await Promise.all(crowdedOut(await showing()).map(dismiss));
  for (let tries = 0; tries < TRIES; tries++) if (await post(request)) return;
  throw new Error('The system did not show the notification.');
}

// Android 13 says "denied" before it has ever asked, so `canAskAgain` decides.
function toPermission({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

const permission = async () => toPermission(await Notifications.getPermissionsAsync());

/** The NotificationGateway on a phone. `sound` is `critical` or `routine`. */
export default {
  /** Resolves once it is on screen, and rejects if the device refuses. */
  deliver(alert, sound) {
    // ntfy has rung for it, on this very phone as far as anyone can tell.
    const channel = alert.toldBy === 'ntfy' ? 'repeat' : sound;
    return show(toNotification(alert, sound), channel);
  },
  showing,
  isShowing,
  dismiss,
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  setBadge: (count) => Notifications.setBadgeCountAsync(count),
  permission,
  obstacles: findObstacles,

  async requestPermission() {
    // Android asks only once a channel exists.
    await ensureChannels();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  /** Reports each tap once, the one that started the app included. Returns how to stop. */
  onTap(listener) {
    function report({ notification }) {
      Notifications.clearLastNotificationResponse();
      listener(fromSystem(notification));
    }
    const launch = Notifications.getLastNotificationResponse();
    if (launch) report(launch);
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },

  /** Takes the way of a real alert, so that hearing it proves that alerts ring. */
  async playTone(sound) {
    if ((await permission()) !== 'granted') throw new Error('Turn on notifications first.');
    await show(toSoundTest(sound), sound);
  },
};
