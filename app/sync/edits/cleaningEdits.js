import { toCleaningRecord } from '../../../rules/machines/machineRecords.js';
import { compare } from '../../../rules/machines/priority.js';
import { toIso, toMs } from '../../../rules/time/units.js';
import { machinePath } from '../../api/createApi.js';

const withLastCleaned = (machine, lastCleanedAt) => ({
  ...machine,
  status: { ...machine.status, lastCleanedAt },
});

const toRecord = ({ id, machineId, cleanedAt, durationMin = null, note, user, at }) => ({
  ...toCleaningRecord({
    ...{ id, machineId, at: toMs(cleanedAt), durationMin, result: 'complete', timing: 'stated' },
    ...{ userId: user.id, name: user.name, receivedAt: at, note },
  }),
  isPending: true,
});

export default {
  /** `{machineId, cleanedAt, durationMin?, note?}` */
  cleaning: {
    name: ({ machineId }) => `Your cleaning of ${machineId}`,
    typedText: ({ note }) => note,
    send: (api, { machineId, id, cleanedAt, durationMin, note }) =>
      api.post(machinePath(machineId, '/cleanings'), { id, at: cleanedAt, durationMin, note }),
    machine(machine, { cleanedAt }) {
      if (!machine.status || machine.status.lastCleanedAt >= cleanedAt) return machine;
      const problems = machine.problems.filter(({ type }) => !type.startsWith('cleaning_'));
      return withLastCleaned({ ...machine, problems }, cleanedAt);
    },
    cleanings: (cleanings, edit) =>
      cleanings.some(({ id }) => id === edit.id)
        ? cleanings
        : [...cleanings, toRecord(edit)].sort((a, b) => compare(b.at, a.at)),
    timelineEntry: ({ cleanedAt, note = null }) => ({
      kind: 'cleaning',
      at: cleanedAt,
      text: note,
    }),
  },

  /** `{machineId, cleaningId, cleanedAt, cleanedBefore}`: the last is the cleaning that then counts. */
  withdrawal: {
    name: ({ machineId }) => `Withdrawing your cleaning of ${machineId}`,
    send: (api, { machineId, cleaningId }) =>
      api.delete(machinePath(machineId, `/cleanings/${encodeURIComponent(cleaningId)}`)),
    machine: (machine, { cleanedAt, cleanedBefore }) =>
      machine.status?.lastCleanedAt === cleanedAt
        ? withLastCleaned(machine, cleanedBefore)
        : machine,
    cleanings: (cleanings, { cleaningId, at }) =>
      cleanings.map((cleaning) =>
        cleaning.id === cleaningId ? { ...cleaning, withdrawnAt: toIso(at) } : cleaning,
      ),
  },
};
