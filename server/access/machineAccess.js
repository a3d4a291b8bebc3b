import { toAccessRecord } from '../../rules/machines/machineRecords.js';
import { alertNewcomer } from '../alerts/raising.js';
import { loadMachines } from '../detection/stateTable.js';
import { machineNotRecognised, notFound } from '../errors.js';
import { pagesOf, writeInBatches } from '../storage/batches.js';
import { preparedForRows } from '../storage/prepared.js';
import { hashAccessCode } from '../users/secrets.js';

const ACCESS_PAGE = 5000;
const ACCESS_COLUMNS = ['userId', 'machineId', 'watched', 'muted', 'addedAt', 'byCode', 'version'];

const insertAccess = preparedForRows(ACCESS_COLUMNS, (db, rows) =>
  db
    .insertInto('machineAccess')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning('machineId'),
);

const ofUser = (query, userId, machineIds) =>
  query.where('userId', '=', userId).where('machineId', 'in', machineIds);

const stampUser = ({ db }, userId, stamps) =>
  db.updateTable('users').set(stamps).where('id', '=', userId).execute();

/** Returns how many of the machines the user did not have before. */
async function grant(tx, userId, machineIds, { byCode }) {
  const machines = await loadMachines(tx, machineIds);
  const fields = { watched: 1, muted: 0, addedAt: tx.now, byCode: Number(byCode) };
  const rows = machines.map(({ machine }) => ({
    userId,
    machineId: machine.id,
    version: tx.version,
    ...fields,
  }));
  const added = new Set((await insertAccess(tx, rows)).map(({ machineId }) => machineId));
  if (!byCode && added.size < machineIds.length) {
    // Access that the operator has granted no longer depends on a code.
    await ofUser(
      tx.db.updateTable('machineAccess').set({ byCode: 0 }),
      userId,
      machineIds,
    ).execute();
  }
  if (added.size === 0) return 0;

  await ofUser(tx.db.deleteFrom('revocations'), userId, [...added]).execute();
  await stampUser(tx, userId, { accessVersion: tx.version });
  const gained = machines.filter(({ machine }) => added.has(machine.id));
  await alertNewcomer(tx, userId, gained);
  return added.size;
}

export async function grantAccess(database, userId, machineIds, onProgress) {
  let added = 0;
  const grantBatch = async (tx, ids) => (added += await grant(tx, userId, ids, { byCode: false }));
  await writeInBatches(database, machineIds, grantBatch, onProgress);
  return added;
}

export const addMachineByCode = (database, userId, { machineId: typed, code }) =>
  database.write(async (tx) => {
    const spellings = [typed, typed.toUpperCase(), typed.toLowerCase()].map((id) => id.trim());
    const machines = await tx.db
      .selectFrom('machines')
      .select(['id', 'accessCodeHash'])
      .where('id', 'in', spellings)
      .execute();
    const match = machines.find(
      ({ id, accessCodeHash }) => accessCodeHash === hashAccessCode(id, code),
    );
    if (!match) throw machineNotRecognised();
    await grant(tx, userId, [match.id], { byCode: true });
    const query = ofUser(tx.db.selectFrom('machineAccess').selectAll(), userId, [match.id]);
    return toAccessRecord(await query.executeTakeFirst());
  });

/** Takes the machines, with their alerts, from the user. Returns how many the user had. */
export async function revoke(tx, userId, machineIds) {
  const query = ofUser(tx.db.deleteFrom('machineAccess'), userId, machineIds);
  const lost = await query.returning('machineId').execute();
  if (lost.length === 0) return 0;
  await ofUser(tx.db.deleteFrom('alerts'), userId, machineIds).execute();
  const { version } = tx;
  const revocations = lost.map(({ machineId }) => ({ userId, machineId, version }));
  await tx.db.insertInto('revocations').values(revocations).execute();
  const stamps = { accessVersion: version, revokedVersion: version, alertsVersion: version };
  await stampUser(tx, userId, stamps);
  tx.announce();
  return lost.length;
}

export async function revokeAccess(database, userId, machineIds, onProgress) {
  let lost = 0;
  const revokeBatch = async (tx, ids) => (lost += await revoke(tx, userId, ids));
  await writeInBatches(database, machineIds, revokeBatch, onProgress);
  return lost;
}

async function setFlags(tx, userId, machineIds, { watched, muted }) {
  const flag = (value) => (value === undefined ? undefined : Number(value));
  const update = { watched: flag(watched), muted: flag(muted), version: tx.version };
  const query = ofUser(tx.db.updateTable('machineAccess').set(update), userId, machineIds);
  await stampUser(tx, userId, { accessVersion: tx.version });
  return query.returningAll().execute();
}

export const updateAccess = (database, userId, machineId, flags) =>
  database.write(async (tx) => {
    const [access] = await setFlags(tx, userId, [machineId], flags);
    if (!access) throw notFound('You have no machine with this ID');
    return toAccessRecord(access);
  });

/** Without `machineIds`, sets every machine of the user. */
export async function setWatched(database, userId, { watched, machineIds }) {
  const readPage = (last) =>
    database.db
      .selectFrom('machineAccess')
      .select(['machineId', 'watched'])
      .where('userId', '=', userId)
      .where('machineId', '>', last?.machineId ?? '')
      .orderBy('machineId')
      .limit(ACCESS_PAGE)
      .execute();
  const wanted = machineIds && new Set(machineIds);
  const ids = [];
  for await (const rows of pagesOf(readPage, ACCESS_PAGE)) {
    for (const { machineId, watched: before } of rows) {
      if (before !== Number(watched) && (wanted?.has(machineId) ?? true)) ids.push(machineId);
    }
  }
  await writeInBatches(database, ids, (tx, batch) => setFlags(tx, userId, batch, { watched }));
}

export async function listAccess({ db }, userId) {
  const rows = await db
    .selectFrom('machineAccess')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('machineAccess')
    .select('email')
    .$if(userId !== undefined, (query) => query.where('userId', '=', userId))
    .orderBy('email')
    .orderBy('machineId')
    .execute();
  return rows.map((row) => ({
    email: row.email,
    ...toAccessRecord(row),
    grantedBy: row.byCode ? 'code' : 'operator',
  }));
}
