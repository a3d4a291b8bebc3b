import { mergePreferences } from '../../../rules/alerts/preferences.js';
import { withMarks } from '../../../rules/machines/packMachines.js';

// What the user chooses for themselves: what they watch, what is muted, and what rings.

/** The fields of `wanted` that differ from `current`, at any depth, or null. */
function changesTo(current, wanted) {
  const changes = Object.entries(wanted).flatMap(([key, value]) => {
    if (typeof value !== 'object' || !value) return value === current?.[key] ? [] : [[key, value]];
    const inner = changesTo(current?.[key], value);
    return inner ? [[key, inner]] : [];
  });
  return changes.length > 0 ? Object.fromEntries(changes) : null;
}

export default {
  /** `{machineIds?, watched}` */
  watch: {
    name: ({ watched, machineIds }) =>
      `${watched ? 'Watching' : 'Unwatching'} ${machineIds?.length === 1 ? machineIds : 'machines'}`,
    send: (api, { watched, machineIds }) => api.patch('/machine-access', { watched, machineIds }),
    machine: (machine, { watched }) =>
      machine.watched === watched ? machine : withMarks(machine, { watched }),
    keepsAssessment: true,
  },

  /** `{machineId, muted, mutedUntil?}` */
  mute: {
    name: ({ muted, machineId }) => `${muted ? 'Muting' : 'Unmuting'} ${machineId}`,
    tooLate: ({ mutedUntil }, now) =>
      Date.parse(mutedUntil) <= now ? 'Its end had passed before it could be sent.' : null,
    send: (api, { machineId, muted, mutedUntil = null }) =>
      api.patch(`/machine-access/${encodeURIComponent(machineId)}`, { muted, mutedUntil }),
    machine: (machine, { muted, mutedUntil = null }) => ({ ...machine, muted, mutedUntil }),
  },

  /** `{fields}`. Only what changed is sent, so that another device's changes to the rest stand. */
  preferences: {
    name: () => 'Your change to the settings',
    prepare({ fields }, { preferences }) {
      const changes = changesTo(preferences, fields);
      return changes && { fields: changes };
    },
    send: (api, { fields }) => api.put('/preferences', fields),
    preferences: (preferences, { fields }) => mergePreferences(preferences, fields),
  },
};
