import { Asset } from 'expo-asset';
import { notificationBody } from '../utils/alertText';
import tones from './tones';

const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'undetermined' };
const onScreen = new Set();
const tapListeners = new Set();
let badge = 0;

function showBadgeInTitle() {
  const title = (badge > 0 ? `(${badge}) ` : '') + document.title.replace(/^\(\d+\) /, '');
  if (title !== document.title) document.title = title;
}

// The navigator rewrites the title on each screen.
new MutationObserver(showBadgeInTitle).observe(document.querySelector('title'), {
  childList: true,
});

// Some phone browsers have no notifications at all.
const permission = async () => PERMISSIONS[window.Notification?.permission ?? 'denied'];

// One player for each tone, so that a run of alerts does not play hundreds over each other.
const players = {};
const playTone = (sound) =>
  (players[sound] ??= new Audio(Asset.fromModule(tones[sound]).uri)).play();

/** The NotificationGateway in a browser: its notifications, and the tab's title as the badge. */
export default {
  async deliver(alert, sound) {
    const notification = new Notification(alert.message, {
      body: notificationBody(alert),
      tag: alert.id,
      requireInteraction: sound === 'critical',
      // A page may play a tone only once it has been used. Until then the system's sound stands in.
      silent: navigator.userActivation?.hasBeenActive ?? false,
    });
    onScreen.add(notification);
    notification.onclose = () => onScreen.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      for (const listener of tapListeners) {
        listener({ alertId: alert.id, machineId: alert.machineId });
      }
    };
    Promise.allSettled([playTone(sound)]);
  },

  // A page cannot see an earlier page's notifications. Their tag keeps a repeat from stacking up.
  isShowing: async () => false,

  async setBadge(count) {
    badge = count;
    showBadgeInTitle();
  },

  async dismissAll() {
    for (const notification of onScreen) notification.close();
  },

  permission,

  async requestPermission() {
    await Notification.requestPermission();
    return permission();
  },

  // A page cannot open the browser's settings.
  openSettings: null,

  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },

  playTone,
};
