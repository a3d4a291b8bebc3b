import { toIso } from '../time/units.js';

// The records that the API gives out, from the forms that the rules work on.

export const toStatusRecord = (machineId, cleaningIntervalHours, state) =>
  state.lastHeartbeat === null
    ? null
    : {
        machineId,
        online: state.onlineSince !== null,
        lastHeartbeat: toIso(state.lastHeartbeat),
        firstReportAt: toIso(state.firstHeartbeat),
        lastCleanedAt: toIso(state.lastCleanedAt),
        cleaningIntervalHours,
        updatedAt: toIso(state.updatedAt),
      };

/** A machine record, all but its `slots`. */
export const toMachineRecord = (machine, access, state) => ({
  id: machine.id,
  storeNumber: machine.storeNumber,
  accountId: machine.accountId,
  accountName: machine.accountName,
  siteName: machine.siteName,
  timezone: machine.timezone,
  watched: Boolean(access.watched),
  muted: Boolean(access.muted),
  status: toStatusRecord(machine.id, machine.cleaningIntervalHours, state),
});

export const toAccessRecord = ({ userId, machineId, watched, muted, addedAt }) => ({
  userId,
  machineId,
  watched: Boolean(watched),
  muted: Boolean(muted),
  addedAt: toIso(addedAt),
});

export const toCleaningRecord = ({ machineId, at, statedAt, durationMin, result }) => ({
  machineId,
  at: toIso(at),
  durationMin,
  result,
  timeCorrected: at !== statedAt,
});

export const toOutageRecord = ({ startedAt, endedAt }) => ({
  startedAt: toIso(startedAt),
  endedAt: toIso(endedAt),
});
