import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// Android's INTERRUPTION_FILTER_ALL. Every higher value is a kind of Do Not Disturb.
const LETS_ALL_THROUGH = 1;

const importanceOf = (name) => Notifications.AndroidImportance[name];
export const soundFile = (sound) => `${sound}.wav`;

// Android ties a sound to its channel for good: a new tone needs a new channel ID.
const CHANNELS = {
  critical: {
    id: 'critical-v1',
    name: 'Critical alerts',
    importance: 'HIGH',
    sound: soundFile('critical'),
    vibrationPattern: [0, 400, 150, 400, 150, 400],
  },
  routine: {
    id: 'routine-v1',
    name: 'Routine alerts',
    importance: 'DEFAULT',
    sound: soundFile('routine'),
    vibrationPattern: [0, 200],
  },
  repeat: { id: 'repeat-v1', name: 'Alerts that ntfy has rung', importance: 'LOW', sound: null },
};

/** Resolves to the channel as it stands, with the user's own changes to it. An iPhone has none. */
async function ensureChannel(kind) {
  if (Platform.OS !== 'android') return null;
  const { id, ...settings } = CHANNELS[kind];
  const importance = importanceOf(settings.importance);
  return Notifications.setNotificationChannelAsync(id, { ...settings, importance });
}

export const ensureChannels = () => Promise.all(['critical', 'routine'].map(ensureChannel));

const isOff = (channel) => channel?.importance === importanceOf('NONE');
const switchedOff = ({ name }) => `${name} are switched off in the system's settings.`;

/** Rejects if the user has switched the channel off. */
export async function triggerFor(kind) {
  const channel = await ensureChannel(kind);
  if (isOff(channel)) throw new Error(switchedOff(channel));
  return channel && { channelId: CHANNELS[kind].id };
}

function obstacleIn(channel) {
  if (isOff(channel)) return switchedOff(channel);
  const isSilent = channel.importance < importanceOf('DEFAULT') || !channel.sound;
  return isSilent && `${channel.name} are set to silent in the system's settings.`;
}

/** A sentence for each system setting that hides or silences alerts, although they are allowed. */
export async function findObstacles() {
  const { status, android, ios } = await Notifications.getPermissionsAsync();
  if (status !== 'granted') return [];
  return [
    ...(await ensureChannels()).filter(Boolean).map(obstacleIn),
    android?.interruptionFilter > LETS_ALL_THROUGH &&
      'Do Not Disturb is on. Alerts are silent unless this app is an exception.',
    ios?.allowsSound === false && "Sounds are switched off for this app in the system's settings.",
    ios?.allowsAlert === false && "Banners are switched off for this app in the system's settings.",
  ].filter(Boolean);
}
