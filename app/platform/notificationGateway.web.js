import { Asset } from 'expo-asset';
import { crowdedOut, toNotification, toSoundTest } from '../sync/tray';
import tones from './tones';

const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'undetermined' };
/** By ID: `{shown, notification}`. A page cannot see the notifications of an earlier one. */
const onScreen = new Map();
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

const showing = async () => [...onScreen.values()].map(({ shown }) => shown);

async function dismiss(id) {
  onScreen.get(id)?.notification.close();
  onScreen.delete(id);
}

async function show({ title, body, ...fields }) {
  const shown = { ...fields, at: Date.now() };
  crowdedOut(await showing()).forEach(dismiss);
  const notification = new Notification(title, {
    body,
    // It keeps a repeat after a reload from stacking up.
    tag: shown.id,
    requireInteraction: shown.sound === 'critical' && Boolean(shown.machineId),
    // A page may play a tone only once it has been used. Until then the system's sound stands in.
    silent: navigator.userActivation?.hasBeenActive ?? false,
  });
  onScreen.set(shown.id, { shown, notification });
  notification.onclose = () => onScreen.delete(shown.id);
  notification.onclick = () => {
    window.focus();
    dismiss(shown.id);
    for (const listener of tapListeners) listener(shown);
  };
}

/** The NotificationGateway in a browser: its notifications, and the tab's title as the badge. */
export default {
  async deliver(alert, sound) {
    await show(toNotification(alert, sound));
    Promise.allSettled([playTone(sound)]);
  },

  showing,
  isShowing: async (id) => onScreen.has(id),
  dismiss,

  async setBadge(count) {
    badge = count;
    showBadgeInTitle();
  },

  async dismissAll() {
    await Promise.all([...onScreen.keys()].map(dismiss));
  },

  permission,
  obstacles: async () => [],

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

  // The tone plays even where notifications cannot show, and the banner in Settings says so.
  playTone: (sound) => Promise.all([playTone(sound), show(toSoundTest(sound)).catch(() => {})]),
};
