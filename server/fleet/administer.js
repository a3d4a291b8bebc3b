import { sql } from 'kysely';
import { DEFAULT_INTERVAL_HOURS } from '../../rules/machines/cleaning.js';
import { revoke } from '../access/machineAccess.js';
import { hashAccessCode, hashToken, newAccessCode, newToken } from '../users/secrets.js';
import { beforeRemoving, beforeUpdating } from '../detection/staleFigures.js';
import { remove } from '../../rules/detection/interventions.js';
import { interveneIn } from '../detection/detect.js';
import { invalidInput } from '../errors.js';
import { preparedForList, preparedUpsert } from '../storage/prepared.js';
import { listMachines, MACHINE_FIELDS, requireMachine } from './machineTable.js';

const DETAILS = MACHINE_FIELDS.filter((field) => field !== 'id');

const upsertNew = preparedUpsert('machines', {
  key: ['id'],
  changing: [...DETAILS, 'accessCodeHash', 'reportTokenHash', 'removedAt'],
});
const upsertDetails = preparedUpsert('machines', { key: ['id'], changing: DETAILS });
const upsertVersions = preparedUpsert('machineStates', {
  key: ['machineId'],
  changing: ['version'],
});

// A new interval may have made the machine due, so the engine looks at it again at once.
const recheck = preparedForList((db, ids, param) =>
  db
    .updateTable('machineStates')
    .set({
      nextDeadline: sql`case when "nextDeadline" < ${param('now')}
        then "nextDeadline" else ${param('now')} end`,
    })
    .where('machineId', 'in', ids)
    .where('lastHeartbeat', 'is not', null),
);

export const accountIdFor = (accountName) =>
  accountName
    .toLowerCase()
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{M}\p{N}]+/gu)
    ?.join('-') ?? accountName;

/** A column that the file lacks keeps a known machine's value. */
export const withDefaults = (row, known) => ({
  id: row.id,
  storeNumber: row.storeNumber,
  accountId:
    row.accountId ??
    (known?.accountName === row.accountName ? known.accountId : accountIdFor(row.accountName)),
  accountName: row.accountName,
  siteName: row.siteName ?? known?.siteName ?? '',
  timezone: row.timezone,
  cleaningIntervalHours:
    row.cleaningIntervalHours ?? known?.cleaningIntervalHours ?? DEFAULT_INTERVAL_HOURS,
});

function newCredentials(id) {
  const [accessCode, reportToken] = [newAccessCode(), newToken('machine')];
  return {
    secrets: { id, accessCode, reportToken },
    hashes: {
      accessCodeHash: hashAccessCode(id, accessCode),
      reportTokenHash: hashToken(reportToken),
    },
  };
}

const withoutZeros = (text) => text.replace(/^0+/, '');
const placeKey = ({ id, storeNumber, accountName }) =>
  [withoutZeros(id), withoutZeros(storeNumber), accountName].join('\n');

/** A spreadsheet drops leading zeros on saving, which would make a twin of a known machine. */
function refuseLostZeros(rows, known) {
  const listed = new Set(rows.map(({ id }) => id));
  const unlisted = [...known.values()].filter(({ id }) => id.startsWith('0') && !listed.has(id));
  if (unlisted.length === 0) return;
  const padded = new Map(unlisted.map((machine) => [placeKey(machine), machine.id]));
  const twin = rows.find(
    (row) => /^[1-9]/.test(row.id) && !known.has(row.id) && padded.has(placeKey(row)),
  );
  if (!twin) return;
  throw invalidInput(
    `Nothing was imported: ${twin.id} looks like machine ${padded.get(placeKey(twin))} of the same store ` +
      'without its leading zeros. Format the column as text, or list both if they are two machines.',
  );
}

/** Adds or updates machines, all or nothing. `added` has the new ones' secrets, known only here. */
export function importMachines(database, rows) {
  // Made before the write lock is taken, since hashing is most of a large import.
  const credentials = rows.map(({ id }) => newCredentials(id));
  return database.write(async (tx) => {
    const known = new Map((await listMachines(tx)).map((machine) => [machine.id, machine]));
    refuseLostZeros(rows, known);
    const [added, fresh, updated] = [[], [], []];
    rows.forEach((row, index) => {
      const before = known.get(row.id);
      const machine = withDefaults(row, before);
      if (!before) {
        fresh.push(Object.assign(machine, credentials[index].hashes, { removedAt: null }));
        added.push(credentials[index].secrets);
      } else if (DETAILS.some((field) => machine[field] !== before[field])) {
        updated.push(machine);
      }
    });
    await upsertNew(tx, fresh);
    await beforeUpdating(tx, updated, known);
    await upsertDetails(tx, updated);
    const { version, now } = tx;
    await upsertVersions(
      tx,
      [...fresh, ...updated].map(({ id }) => ({ machineId: id, version })),
    );
    await recheck(
      tx,
      updated.map(({ id }) => id),
      { now },
    );
    return { added, updated: updated.length };
  });
}

async function updateMachine(tx, id, update) {
  await requireMachine(tx, id);
  await tx.db.updateTable('machines').set(update).where('id', '=', id).execute();
}

async function revokeFromUsers(tx, machineId, { onlyByCode }) {
  const holders = await tx.db
    .selectFrom('machineAccess')
    .select('userId')
    .where('machineId', '=', machineId)
    .$if(onlyByCode, (query) => query.where('byCode', '=', 1))
    .execute();
  for (const { userId } of holders) await revoke(tx, userId, [machineId]);
}

/** Returns the new code. Those who added the machine with the old one lose it. */
export const rotateAccessCode = (database, id) =>
  database.write(async (tx) => {
    const code = newAccessCode();
    await updateMachine(tx, id, { accessCodeHash: hashAccessCode(id, code) });
    await revokeFromUsers(tx, id, { onlyByCode: true });
    return code;
  });

export const rotateReportToken = (database, id) =>
  database.write(async (tx) => {
    const token = newToken('machine');
    await updateMachine(tx, id, { reportTokenHash: hashToken(token) });
    return token;
  });

/** Takes a machine out of service. Its cleaning log stays. */
export const removeMachine = (database, id) =>
  database.write(async (tx) => {
    await beforeRemoving(tx, id);
    await interveneIn(tx, [id], remove);
    await updateMachine(tx, id, { removedAt: tx.now, accessCodeHash: null, reportTokenHash: null });
    await revokeFromUsers(tx, id, { onlyByCode: false });
  });
