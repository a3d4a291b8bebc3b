// Android drops further notifications, with no error, once an app has 25 to 50 in the tray.
export const MOST_IN_TRAY = 20;

/**
 * What a gateway shows for an entry of `POST /deliveries`. All but the words come back with a tap.
 * A summary's members are left out, since thousands would not fit in the system's record.
 */
export const toNotification = (entry, sound) => ({
  id: entry.id,
  title: entry.message,
  body: entry.body,
  sound,
  machineId: entry.machineId,
  summaryId: entry.summaryId,
});

export const toSoundTest = (sound) => ({
  id: `test-${sound}`,
  title: 'Sound test',
  body: `This is how a ${sound} alert rings.`,
  sound,
});

const worthKeeping = ({ machineId, sound }) => Boolean(machineId) + (sound === 'critical');

/** The IDs that must leave the tray to make room for one more: the mildest, and then the oldest. */
export const crowdedOut = (tray) =>
  [...tray]
    .sort((a, b) => worthKeeping(b) - worthKeeping(a) || b.at - a.at)
    .slice(MOST_IN_TRAY - 1)
    .map(({ id }) => id);

/** Removes each notification whose problems have all been fixed or read, here or elsewhere. */
export async function tidyTray({ api, gateway }) {
  const notifications = (await gateway.showing())
    .filter(({ machineId }) => machineId)
    .map(({ id, summaryId }) => ({ id, summaryId }));
  if (notifications.length === 0) return;
  const { data } = await api.post('/deliveries/current', { notifications });
  const outdated = notifications.filter(({ id }) => !data.ids.includes(id));
  await Promise.all(outdated.map(({ id }) => gateway.dismiss(id)));
}
