import { codeScope, machineScope } from '../../rules/access/grants.js';
import { lookAgain, remove, setLastCleaned } from '../../rules/detection/interventions.js';
import {
  accountSinceOf,
  correct,
  endPlacement,
  interventionFor,
  moveBetween,
  place,
} from '../../rules/fleet/placements.js';
import { placementsOf } from '../access/coverage.js';
import { endEveryonesGrants } from '../access/grants.js';
import {
  applyGains,
  applyLosses,
  findAccessChanges,
  reconcile,
  stampMachines,
} from '../access/reconcile.js';
import { endClaims } from '../detection/claimTable.js';
import { lastCleanedAt } from '../detection/cleaningTable.js';
import { interveneIn } from '../detection/detect.js';
import { markStale } from '../detection/staleFigures.js';
import { groupBy } from '../groupBy.js';
import { preparedForList, preparedForRows, preparedUpsert } from '../storage/prepared.js';
import { MACHINE_FIELDS } from './machineTable.js';
import { idsOfTable, saveStores } from './storeTable.js';

// A machine's place, its state and who may see it change in one transaction, here.

const SECRETS = ['accessCodeHash', 'reportTokenHash'];
const SCHEDULE = ['cleaningIntervalHours', 'timezone', 'openHours'];

const selectMachines = preparedForList((db, ids) =>
  db.selectFrom('machines').selectAll().where('id', 'in', ids),
);

const upsertMachines = preparedUpsert('machines', {
  key: ['id'],
  changing: [...MACHINE_FIELDS.slice(1), 'storeId', 'accountSince', ...SECRETS, 'removedAt'],
});

const upsertPlacements = preparedUpsert('placements', {
  key: ['id'],
  fixed: ['machineId', 'startedAt'],
  changing: ['storeId', 'endedAt', 'siteName', ...SCHEDULE],
});
const placementIds = idsOfTable('placements');

const insertStates = preparedForRows(['machineId', 'version'], (db, rows) =>
  db.insertInto('machineStates').values(rows),
);

const endPauses = preparedForList((db, ids, param) =>
  db
    .updateTable('pauses')
    .set({ endedAt: param('now') })
    .where('machineId', 'in', ids)
    .where('endedAt', '>', param('now')),
);

const selectEverAt = preparedForList((db, storeIds) =>
  db.selectFrom('placements').select('machineId').where('storeId', 'in', storeIds),
);

const idsOf = (changes) => changes.map(({ machine }) => machine.id);

async function endTeamwork(tx, machineIds, endedBy) {
  await endPauses(tx, machineIds, tx);
  await endClaims(tx, machineIds, { endedBy });
}

function toChange(machine, before, placements, { now, corrects }) {
  const last = before && { ...placements.at(-1) };
  const isCorrection = corrects && before?.removedAt === null;
  const touched = isCorrection ? correct(placements, machine) : place(placements, machine, now);
  const isPlacedAnew = before && !isCorrection;
  return {
    machine: Object.assign(machine, { accountSince: accountSinceOf(placements), removedAt: null }),
    before,
    touched,
    isCorrection,
    move: isPlacedAnew ? moveBetween(last, machine) : null,
    intervention: isPlacedAnew ? interventionFor(last, machine) : null,
  };
}

async function saveRows(tx, changes) {
  const nextId = await placementIds(tx);
  const placements = changes.flatMap(({ touched }) => touched);
  for (const placement of placements) placement.id ??= nextId();
  for (const { machine, before } of changes) {
    for (const secret of SECRETS) machine[secret] ??= before[secret];
  }
  await upsertMachines(
    tx,
    changes.map(({ machine }) => machine),
  );
  await upsertPlacements(tx, placements);
  const added = idsOf(changes.filter(({ before }) => !before));
  await insertStates(
    tx,
    added.map((machineId) => ({ machineId, version: tx.version })),
  );
}

/** `changes` are of machines that were known before. */
async function updateStates(tx, changes) {
  await endTeamwork(tx, idsOf(changes.filter(({ move }) => move)), 'move');
  for (const [intervention, own] of groupBy(changes, (change) => change.intervention)) {
    if (intervention) await interveneIn(tx, idsOf(own), intervention);
  }
  const stale = [];
  for (const { machine, before, touched, isCorrection } of changes) {
    if (touched.length === 0) continue;
    stale.push({ machineId: machine.id, at: isCorrection ? touched[0].startedAt : tx.now });
    // Mending the account changes which cleanings are the present account's.
    if (isCorrection && machine.accountSince !== before.accountSince) {
      await interveneIn(tx, [machine.id], setLastCleaned(await lastCleanedAt(tx, machine)));
    }
  }
  await markStale(tx, stale);
  const hasNewSchedule = ({ machine, before }) => SCHEDULE.some((f) => machine[f] !== before[f]);
  await interveneIn(tx, idsOf(changes.filter(hasNewSchedule)), lookAgain);
  await stampMachines(tx, idsOf(changes), tx);
}

/**
 * Gives each machine these details, and any secrets' hashes among them. With `corrects`, they
 * replace wrong ones in its present placement. Only new secrets put a machine into service.
 */
export async function placeMachines(tx, wanted, { corrects }) {
  const wantedIds = wanted.map(({ id }) => id);
  const known = new Map((await selectMachines(tx, wantedIds)).map((row) => [row.id, row]));
  const machines = wanted.filter((each) => each.reportTokenHash || !known.get(each.id).removedAt);
  const regrouped = await saveStores(tx, machines);
  // A store's past goes with it into another territory, whichever machines were there.
  const neighbours = (await selectEverAt(tx, regrouped)).map(({ machineId }) => machineId);
  const placements = await placementsOf(tx, [...new Set([...known.keys(), ...neighbours])]);
  for (const { id } of machines) if (!known.has(id)) placements.set(id, []);
  const how = { now: tx.now, corrects };
  const changes = machines.map((machine) =>
    toChange(machine, known.get(machine.id), placements.get(machine.id), how),
  );
  await saveRows(tx, changes);
  const sold = idsOf(changes.filter(({ move }) => move === 'account'));
  await endEveryonesGrants(tx, [...sold.map(machineScope), ...sold.map(codeScope)]);

  // Those who lose a machine hear nothing of its new place, and those who gain it nothing of the old.
  const access = await findAccessChanges(tx, placements);
  await applyLosses(tx, access);
  await updateStates(
    tx,
    changes.filter(({ before }) => before),
  );
  await applyGains(tx, access);
}

/** Ends a machine's placement and its secrets. Those who saw its past keep that, unless by its code. */
export async function takeOutOfService(tx, id) {
  const placements = (await placementsOf(tx, [id])).get(id);
  await interveneIn(tx, [id], remove);
  await endTeamwork(tx, [id], 'removal');
  await upsertPlacements(tx, [endPlacement(placements, tx.now)]);
  await tx.db
    .updateTable('machines')
    .set({ removedAt: tx.now, accessCodeHash: null, reportTokenHash: null })
    .where('id', '=', id)
    .execute();
  await markStale(tx, [{ machineId: id, at: tx.now }]);
  await endEveryonesGrants(tx, [codeScope(id)]);
  await reconcile(tx, [id]);
}
