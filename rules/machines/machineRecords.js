import { worthTelling } from '../alertTypes.js';
import { toIso } from '../time/units.js';

// The records that the API gives out, from the forms that the rules work on.

function toStatusRecord(machine, state, { problems, pause, silentRelay = null }) {
  if (state.lastHeartbeat === null) return null;
  const online = state.onlineSince !== null;
  const isOffline = problems.some(({ type }) => type === 'offline');
  return {
    machineId: machine.id,
    online,
    storeClosed: !online && !isOffline && !pause,
    silentRelay: isOffline ? silentRelay : null,
    lastHeartbeat: toIso(state.lastHeartbeat),
    firstReportAt: toIso(Math.max(state.firstHeartbeat, machine.accountSince ?? 0)),
    lastCleanedAt: toIso(state.lastCleanedAt),
    cleaningIntervalHours: machine.cleaningIntervalHours,
    updatedAt: toIso(state.updatedAt),
  };
}

const toProblemRecord = ({ id, type, slot, startedAt }) => ({
  id: String(id),
  type,
  slot,
  since: toIso(startedAt),
});

export const toClaimRecord = ({ userId, name, startedAt }) => ({
  userId,
  name,
  at: toIso(startedAt),
});
export const toPauseRecord = ({ endedAt, reason, name }) => ({
  until: toIso(endedAt),
  reason,
  name,
});

/** `current` is `{slots, problems, claim, pause, silentRelay}`, with the problems that are open. */
export const toMachineRecord = (machine, access, state, current) => ({
  id: machine.id,
  storeNumber: machine.storeNumber,
  accountId: machine.accountId,
  accountName: machine.accountName,
  siteName: machine.siteName,
  territory: machine.territory ?? null,
  openHours: machine.openHours ?? null,
  timezone: machine.timezone,
  watched: Boolean(access.watched),
  muted: Boolean(access.muted),
  mutedUntil: toIso(access.mutedUntil ?? null),
  status: toStatusRecord(machine, state, current),
  slots: state.lastHeartbeat === null ? [] : current.slots,
  problems: worthTelling(current.problems).map(toProblemRecord),
  claim: current.claim ? toClaimRecord(current.claim) : null,
  pause: current.pause ? toPauseRecord(current.pause) : null,
});

export const toAccessRecord = ({ userId, machineId, watched, muted, mutedUntil, addedAt }) => ({
  userId,
  machineId,
  watched: Boolean(watched),
  muted: Boolean(muted),
  mutedUntil: toIso(mutedUntil ?? null),
  addedAt: toIso(addedAt),
});

/** A cleaning's ID as its sender gave it. One recorded by hand is stored after its author's. */
export const ownId = ({ id, userId }) => (userId ? id.slice(userId.length + 1) : id);

export const toCleaningRecord = (cleaning) => ({
  id: ownId(cleaning),
  machineId: cleaning.machineId,
  at: toIso(cleaning.at),
  durationMin: cleaning.durationMin,
  result: cleaning.result,
  timeCorrected: cleaning.timing !== 'stated',
  timeEstimated: cleaning.timing === 'estimated',
  recordedBy: cleaning.userId
    ? { userId: cleaning.userId, name: cleaning.name, at: toIso(cleaning.receivedAt) }
    : null,
  note: cleaning.note ?? null,
  withdrawnAt: toIso(cleaning.withdrawnAt ?? null),
});

export const toOutageRecord = ({ startedAt, endedAt }) => ({
  startedAt: toIso(startedAt),
  endedAt: toIso(endedAt),
});
