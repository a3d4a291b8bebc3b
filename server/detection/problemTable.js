import { correctPast } from '../../rules/detection/corrections.js';
import { groupBy } from '../groupBy.js';
import { IS_OPEN } from '../storage/conditions.js';
import { prepared, preparedForList, preparedUpsert } from '../storage/prepared.js';
import { endClaims } from './claimTable.js';
import { markStale } from './staleFigures.js';

const upsertProblems = preparedUpsert('problems', {
  key: ['id'],
  fixed: ['machineId', 'type', 'slot'],
  changing: [
    ...['flavorName', 'expiresAt', 'startedAt', 'endedAt', 'endedBy', 'clearsAt'],
    ...['accountedFrom', 'accountedUntil'],
  ],
});

const selectOpen = preparedForList((db, ids) =>
  db.selectFrom('problems').selectAll().where('machineId', 'in', ids).where(IS_OPEN),
);

const selectPast = prepared((db, param) =>
  db
    .selectFrom('problems')
    .selectAll()
    .where('machineId', '=', param('machineId'))
    .where('startedAt', '<=', param('until'))
    .where('endedAt', '>=', param('from')),
);

const saveLastProblemId = prepared((db, param) =>
  db.updateTable('service').set({ lastProblemId: param('lastProblemId') }),
);

/** A Map from machine ID to its open problems, oldest record first. */
export async function openProblemsOf(source, machineIds) {
  const problems = (await selectOpen(source, machineIds)).sort((a, b) => a.id - b.id);
  return groupBy(problems, ({ machineId }) => machineId);
}

/** `touched` is a list of `[machineId, problems]`. New problems get their IDs here. */
async function writeProblems(tx, touched) {
  const rows = [];
  const { lastProblemId } = tx.service;
  for (const [machineId, problems] of touched) {
    for (const problem of problems) {
      problem.id ??= ++tx.service.lastProblemId;
      rows.push({ ...problem, machineId });
    }
  }
  if (rows.length === 0) return;
  if (tx.service.lastProblemId > lastProblemId) await saveLastProblemId(tx, tx.service);
  await upsertProblems(tx, rows);
  await markStale(tx, rows);
}

async function applyCorrections(tx, machineId, corrections) {
  const from = Math.min(...corrections.map((each) => each.from));
  const until = Math.max(...corrections.map((each) => each.until));
  const corrected = correctPast(await selectPast(tx, { machineId, from, until }), corrections);
  if (corrected.length === 0) return;
  await writeProblems(tx, [[machineId, corrected]]);
  // A start that moved later leaves the days before it to be counted again.
  await markStale(tx, [{ machineId, at: from }]);
}

export async function saveProblems(tx, monitored) {
  const touched = monitored.filter(({ outcome }) => outcome.problems.size > 0);
  await writeProblems(
    tx,
    touched.map(({ machine, outcome }) => [machine.id, outcome.problems]),
  );
  for (const { machine, outcome } of monitored) {
    if (outcome.corrections.length > 0) await applyCorrections(tx, machine.id, outcome.corrections);
  }
  const withEnding = touched.filter(({ outcome }) => outcome.allClearBy !== null);
  for (const [endedBy, own] of groupBy(withEnding, ({ outcome }) => outcome.allClearBy)) {
    const machineIds = own.map(({ machine }) => machine.id);
    await endClaims(tx, machineIds, { endedBy });
  }
}
