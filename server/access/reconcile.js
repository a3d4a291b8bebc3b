import { announceAlerts } from '../alerts/alertTable.js';
import { alertNewcomer } from '../alerts/raising.js';
import { endClaims } from '../detection/claimTable.js';
import { loadMachines } from '../detection/stateTable.js';
import { groupBy } from '../groupBy.js';
import { prepared, preparedForList, preparedForRows } from '../storage/prepared.js';
import { coverageOf, placementsOf, preparedForAnyUser } from './coverage.js';

// The only writer of who has which machine (machineAccess) and whose past (placementAccess).

const selectRows = (table) =>
  preparedForAnyUser((db, ids) => db.selectFrom(table).selectAll().where('machineId', 'in', ids));
const insertRows = (table, columns) =>
  preparedForRows(columns, (db, rows) => db.insertInto(table).values(rows));
const deleteRows = (table) =>
  preparedForList((db, ids, param) =>
    db.deleteFrom(table).where('userId', '=', param('userId')).where('machineId', 'in', ids),
  );
const stampUser = (...columns) =>
  prepared((db, param) =>
    db
      .updateTable('users')
      .set(Object.fromEntries(columns.map((column) => [column, param('version')])))
      .where('id', '=', param('userId')),
  );

const selectAccess = selectRows('machineAccess');
const selectSeen = selectRows('placementAccess');
const ACCESS_COLUMNS = ['userId', 'machineId', 'watched', 'muted', 'addedAt', 'version'];
const insertAccess = insertRows('machineAccess', ACCESS_COLUMNS);
const insertSeen = insertRows('placementAccess', ['userId', 'machineId', 'placementId']);
const insertRevocations = insertRows('revocations', ['userId', 'machineId', 'version']);
const deleteAccess = deleteRows('machineAccess');
const deleteAlerts = deleteRows('alerts');
const deleteRevocations = deleteRows('revocations');
const stampGain = stampUser('accessVersion');
const stampLoss = stampUser('accessVersion', 'revokedVersion', 'alertsVersion');

const deleteSeen = prepared((db, param) =>
  db
    .deleteFrom('placementAccess')
    .where('userId', '=', param('userId'))
    .where('machineId', '=', param('machineId'))
    .where('placementId', '=', param('placementId')),
);

const deleteAlertsOfPlacement = prepared((db, param) =>
  db
    .deleteFrom('alerts')
    .where('machineId', '=', param('machineId'))
    .where('userId', '=', param('userId'))
    .where('createdAt', '>=', param('startedAt'))
    .where('createdAt', '<', param('endedAt')),
);

/** Makes every device that has these machines fetch them again. */
export const stampMachines = preparedForList((db, machineIds, param) =>
  db
    .updateTable('machineStates')
    .set({ version: param('version') })
    .where('machineId', 'in', machineIds),
);

const idsOf = (rows) => [...new Set(rows.map(({ machineId }) => machineId))];
const byUser = (rows) => groupBy(rows, ({ userId }) => userId);
const accessKey = ({ userId, machineId }) => `${userId} ${machineId}`;
const seenKey = ({ userId, placementId }) => `${userId} ${placementId}`;

function compare(stored, wanted, keyOf) {
  const gained = new Map(wanted.map((row) => [keyOf(row), row]));
  const lost = stored.filter((row) => !gained.delete(keyOf(row)));
  return { gained: [...gained.values()], lost };
}

/** How the stored access to machines differs from the grants. `placements` is as `placementsOf`. */
export async function findAccessChanges(tx, placements, onlyUserId) {
  const machineIds = [...placements.keys()];
  const wanted = (await coverageOf(tx, placements, onlyUserId)).map(({ placement, grant }) => ({
    userId: grant.userId,
    machineId: placement.machineId,
    placementId: placement.id,
    isPresent: placement.endedAt === null,
  }));
  const present = wanted.filter(({ isPresent }) => isPresent);
  return {
    placements,
    machines: compare(await selectAccess(tx, machineIds, onlyUserId), present, accessKey),
    past: compare(await selectSeen(tx, machineIds, onlyUserId), wanted, seenKey),
  };
}

/** Nobody stays "on it" who cannot see the machine, and what their claim held back may now ring. */
async function releaseClaims(tx, userId, machineIds) {
  const released = await endClaims(tx, machineIds, { endedBy: 'released', userId });
  if (released.length === 0) return;
  await stampMachines(tx, released, tx);
  await announceAlerts(tx, [...byUser(await selectAccess(tx, released)).keys()]);
}

/** Takes machines, with their alerts, from users. */
export async function applyLosses(tx, { placements, machines, past }) {
  const { version } = tx;
  for (const [userId, rows] of byUser(machines.lost)) {
    const machineIds = idsOf(rows);
    await deleteAccess(tx, machineIds, { userId });
    await deleteAlerts(tx, machineIds, { userId });
    await insertRevocations(
      tx,
      machineIds.map((machineId) => ({ userId, machineId, version })),
    );
    await releaseClaims(tx, userId, machineIds);
  }
  const lostWhole = new Set(machines.lost.map(accessKey));
  for (const row of past.lost.filter((each) => !lostWhole.has(accessKey(each)))) {
    const placement = placements.get(row.machineId).find(({ id }) => id === row.placementId);
    await deleteAlertsOfPlacement(tx, { ...placement, userId: row.userId });
  }
  for (const row of past.lost) await deleteSeen(tx, row);
  for (const userId of byUser([...machines.lost, ...past.lost]).keys()) {
    await stampLoss(tx, { userId, version });
    tx.announce();
  }
}

/** Gives users machines, watched, and alerts them once to what is already wrong. */
export async function applyGains(tx, { machines, past }) {
  const { version, now } = tx;
  await insertSeen(tx, past.gained);
  const fields = { watched: 1, muted: 0, addedAt: now, version };
  await insertAccess(
    tx,
    machines.gained.map((row) => Object.assign(row, fields)),
  );
  const loaded = await loadMachines(tx, idsOf(machines.gained));
  const byId = new Map(loaded.map((each) => [each.machine.id, each]));
  for (const [userId, rows] of byUser(machines.gained)) {
    await deleteRevocations(tx, idsOf(rows), { userId });
    const gained = rows.map(({ machineId }) => byId.get(machineId));
    await alertNewcomer(tx, userId, gained);
  }
  for (const userId of byUser([...machines.gained, ...past.gained]).keys()) {
    await stampGain(tx, { userId, version });
  }
}

/** Brings everyone's access to these machines, or one user's, in line with the grants. */
export async function reconcile(tx, machineIds, onlyUserId) {
  const changes = await findAccessChanges(tx, await placementsOf(tx, machineIds), onlyUserId);
  await applyLosses(tx, changes);
  await applyGains(tx, changes);
}
