import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { endGrants, saveGrants } from '../access/grants.js';
import { finishSweeps, selectFirstSweep } from '../access/sweeps.js';
import { workOff } from '../access/workOff.js';
import { invalidInput } from '../errors.js';
import { PIECE_SIZE } from '../storage/batches.js';
import { prepared } from '../storage/prepared.js';
import { changeGrants, saveUsers } from './peopleTable.js';
import { placeMachines } from './placing.js';
import { renameAccount } from './storeTable.js';

// An import is all or nothing, yet must not hold the write lock for long. So it is written down as
// steps, then accepted in one small transaction, and only then carried out, by whoever is running.

const ABANDONED_AFTER_MS = 400;

const CARRY_OUT = {
  renamings: async (tx, renamings) => {
    for (const renaming of renamings) await renameAccount(tx, renaming);
  },
  machines: (tx, machines) => placeMachines(tx, machines, { corrects: false }),
  corrections: (tx, machines) => placeMachines(tx, machines, { corrects: true }),
  users: saveUsers,
  gains: (tx, grants) => changeGrants(tx, grants, saveGrants),
  losses: (tx, grants) => changeGrants(tx, grants, endGrants),
};

const insertStep = prepared((db, param) =>
  db
    .insertInto('importSteps')
    .values({ importId: param('importId'), position: param('position'), step: param('step') }),
);

// Those of earlier imports were never accepted, and are only cleared away.
const selectNextStep = prepared((db, param) =>
  db
    .selectFrom('importSteps')
    .selectAll()
    .where('importId', '<=', param('acceptedImportId'))
    .orderBy('importId')
    .orderBy('position')
    .limit(sql.lit(1)),
);

const deleteStep = prepared((db, param) =>
  db
    .deleteFrom('importSteps')
    .where('importId', '=', param('importId'))
    .where('position', '=', param('position')),
);

/** `kind` is a key of CARRY_OUT. */
export const toSteps = (kind, items) =>
  Array.from({ length: Math.ceil(items.length / PIECE_SIZE) }, (_, index) => ({
    kind,
    items: items.slice(index * PIECE_SIZE, (index + 1) * PIECE_SIZE),
  }));

/** Carries out what is left of an accepted import, and of changes to grants. */
export async function finishChanges(database, { onProgress, signal } = {}) {
  let done = 0;
  async function carryOutNext(tx) {
    const [row] = await selectNextStep(tx, tx.service);
    if (row?.importId === tx.service.acceptedImportId) {
      const { kind, items } = JSON.parse(row.step);
      await CARRY_OUT[kind](tx, items);
      onProgress?.((done += items.length));
    }
    if (row) await deleteStep(tx, row);
    return row !== undefined;
  }
  const [waiting] = await selectNextStep(database, await database.service());
  if (waiting) await workOff(database, carryOutNext, signal);
  await finishSweeps(database, { onProgress, signal });
}

/** A server's job. It leaves the work alone while the command that began it is still at it. */
export async function finishAbandonedChanges(database, signal) {
  const readHeads = async () => [
    ...(await selectNextStep(database, await database.service())),
    ...(await selectFirstSweep(database)),
  ];
  const heads = await readHeads();
  if (heads.length === 0) return;
  await sleep(ABANDONED_AFTER_MS);
  if (isDeepStrictEqual(heads, await readHeads())) await finishChanges(database, { signal });
}

/**
 * Call before reading what an import is compared with. Returns `run(steps, {beforeAccepting,
 * onProgress})`, which imports nothing if `beforeAccepting()` fails or another import came between.
 */
export async function beginImport(database) {
  const { acceptedImportId: formerId } = await database.service();
  await finishChanges(database);
  function refuseIfOvertaken(service) {
    if (service.acceptedImportId === formerId) return;
    throw invalidInput('Another import ran at the same time. Run this one again.');
  }

  return async function run(steps, { beforeAccepting, onProgress } = {}) {
    let [importId, position] = [undefined, 0];
    if (steps.length === 0) return beforeAccepting?.();
    await workOff(database, async (tx) => {
      importId ??= tx.version;
      await insertStep(tx, { importId, position, step: JSON.stringify(steps[position]) });
      return ++position < steps.length;
    });
    refuseIfOvertaken(await database.service());
    await beforeAccepting?.();
    try {
      await database.write(async (tx) => {
        refuseIfOvertaken(tx.service);
        await tx.db.updateTable('service').set({ acceptedImportId: importId }).execute();
      });
      await finishChanges(database, { onProgress });
    } catch (error) {
      // Even a commit that reports a failure may have gone through.
      throw Object.assign(database.explain(error), {
        mayBeAccepted: error.code !== 'invalid_input',
      });
    }
  };
}
