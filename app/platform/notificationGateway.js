import { createAudioPlayer } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { notificationBody } from '../utils/alertText';
import tones from './tones';

// Android ties a sound to its channel for good: a new tone needs a new channel ID.
const CHANNELS = {
  critical: { id: 'critical-v1', name: 'Critical alerts', vibration: [0, 400, 150, 400, 150, 400] },
  routine: { id: 'routine-v1', name: 'Routine alerts', vibration: [0, 200] },
};
const soundFile = (sound) => `${sound}.wav`;

// Without this, nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android only. Resolves to the channel as it stands, with the user's own changes to it. */
function ensureChannel(sound) {
  const { id, name, vibration } = CHANNELS[sound];
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  return Notifications.setNotificationChannelAsync(id, {
    name,
    importance: sound === 'critical' ? HIGH : DEFAULT,
    sound: soundFile(sound),
    vibrationPattern: vibration,
  });
}

async function triggerFor(sound) {
  if (Platform.OS !== 'android') return null;
  const channel = await ensureChannel(sound);
  if (channel?.importance === Notifications.AndroidImportance.NONE) {
    throw new Error(`${CHANNELS[sound].name} are switched off in the system's settings.`);
  }
  return { channelId: CHANNELS[sound].id };
}

// Android 13 says "denied" before it has ever asked, so `canAskAgain` decides.
function toPermission({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

const players = {};

/** The NotificationGateway on a phone. `sound` is `critical` or `routine`. */
export default {
  /** Rejects if the device refuses. */
  async deliver(alert, sound) {
    await Notifications.scheduleNotificationAsync({
      identifier: alert.id,
      content: {
        title: alert.message,
        body: notificationBody(alert),
        sound: soundFile(sound),
        data: { machineId: alert.machineId },
      },
      trigger: await triggerFor(sound),
    });
  },

  async isShowing(alertId) {
    const presented = await Notifications.getPresentedNotificationsAsync();
    return presented.some(({ request }) => request.identifier === alertId);
  },

  setBadge: (count) => Notifications.setBadgeCountAsync(count),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  permission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android asks only once a channel exists.
    if (Platform.OS === 'android') await Promise.all(Object.keys(CHANNELS).map(ensureChannel));
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  /** Reports each tap once, the one that started the app included. Returns how to stop. */
  onTap(listener) {
    function report({ notification: { request } }) {
      Notifications.clearLastNotificationResponse();
      listener({ alertId: request.identifier, machineId: request.content.data.machineId });
    }
    const launch = Notifications.getLastNotificationResponse();
    if (launch) report(launch);
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },

  async playTone(sound) {
    players[sound] ??= createAudioPlayer(tones[sound]);
    await players[sound].seekTo(0);
    players[sound].play();
  },
};
