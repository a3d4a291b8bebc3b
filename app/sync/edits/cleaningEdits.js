import { dayAt, toDate } from '../../../rules/time/days.js';
import { toIso, toMs } from '../../../rules/time/units.js';
import { machinePath } from '../../api/createApi.js';

const withLastCleaned = (machine, lastCleanedAt) => ({
  ...machine,
  status: { ...machine.status, lastCleanedAt },
});

function withCleaning(log, { id, cleanedAt, durationMin, note, user, status }) {
  if (log.rows.some(({ cleaningId }) => cleaningId === id)) return log;
  const row = {
    ...{
      date: toDate(dayAt(toMs(cleanedAt), log.timezone)),
      at: cleanedAt,
      result: 'complete',
      durationMin,
    },
    note: [`Recorded by hand by ${user.name}`, note].filter(Boolean).join('. '),
    ...{ cleaningId: id, userId: user.id, isPending: status === 'waiting' },
  };
  return { ...log, rows: [...log.rows, row] };
}

function withRemark(day, { id, date, text, at, user, status }) {
  if (day.date !== date || day.remarks.some((remark) => remark.id === id)) return day;
  const remark = { id, text, at: toIso(at), name: user.name, isPending: status === 'waiting' };
  return { ...day, remarks: [...day.remarks, remark] };
}

export default {
  /** `{machineId, cleanedAt, durationMin?, note?}` */
  cleaning: {
    prepare: (fields, { byId }) => ({
      ...fields,
      cleanedBefore: byId.get(fields.machineId)?.machine.status?.lastCleanedAt,
    }),
    name: ({ machineId }) => `Your cleaning of ${machineId}`,
    typedText: ({ note }) => note,
    send: (api, { machineId, id, cleanedAt, durationMin, note }) =>
      api.post(machinePath(machineId, '/cleanings'), { id, at: cleanedAt, durationMin, note }),
    machine(machine, { cleanedAt }) {
      if (!machine.status || machine.status.lastCleanedAt >= cleanedAt) return machine;
      const problems = machine.problems.filter(({ type }) => !type.startsWith('cleaning_'));
      return withLastCleaned({ ...machine, problems }, cleanedAt);
    },
    log: withCleaning,
    timelineEntry: ({ cleanedAt, note = null }) => ({
      kind: 'cleaning',
      at: cleanedAt,
      text: note,
    }),
  },

  /** `{machineId, cleaningId, cleanedAt, cleanedBefore}`: the last is the cleaning that then counts. */
  withdrawal: {
    // Offline, the log may not be there to say what came before, but the edit that is undone does.
    prepare: (fields, { edits }) => ({
      ...fields,
      cleanedBefore:
        fields.cleanedBefore ??
        edits.find(({ id }) => id === fields.cleaningId)?.cleanedBefore ??
        null,
    }),
    name: ({ machineId }) => `Withdrawing your cleaning of ${machineId}`,
    send: (api, { machineId, cleaningId }) =>
      api.delete(machinePath(machineId, `/cleanings/${encodeURIComponent(cleaningId)}`)),
    machine: (machine, { cleanedAt, cleanedBefore }) =>
      machine.status?.lastCleanedAt === cleanedAt
        ? withLastCleaned(machine, cleanedBefore)
        : machine,
    log: (log, { cleaningId }) => ({
      ...log,
      rows: log.rows.map((row) =>
        row.cleaningId === cleaningId ? { ...row, result: 'withdrawn' } : row,
      ),
    }),
  },

  /** `{machineId, accountId, storeNumber, date, text}` */
  remark: {
    name: ({ machineId }) => `Your remark on ${machineId}`,
    typedText: ({ text }) => text,
    send: (api, { machineId, id, date, text, accountId, storeNumber }) =>
      api.post(machinePath(machineId, '/remarks'), { id, date, text, accountId, storeNumber }),
    log: (log, edit) => ({ ...log, days: log.days.map((day) => withRemark(day, edit)) }),
  },
};
