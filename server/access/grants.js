import {
  ALL,
  accountScope,
  codeScope,
  isOneMachine,
  readScope,
  scopesOver,
} from '../../rules/access/grants.js';
import { pagesOf, PIECE_SIZE } from '../storage/batches.js';
import { prepared, preparedForList, preparedUpsert } from '../storage/prepared.js';
import { coverageOf, placementsOf } from './coverage.js';
import { reconcile } from './reconcile.js';
import { finishSweeps, placementsIn, startSweeps } from './sweeps.js';
import { workOff } from './workOff.js';

const upsertGrants = preparedUpsert('grants', {
  key: ['scope', 'userId'],
  changing: ['isException', 'version'],
});

const deleteGrants = preparedForList((db, scopes, param) =>
  db
    .deleteFrom('grants')
    .where('scope', 'in', scopes)
    .where('userId', '=', param('userId'))
    .where('isException', '=', 0)
    .returning('scope'),
);

/** `(tx, scopes)`. The caller reconciles their machines. */
export const endEveryonesGrants = preparedForList((db, scopes) =>
  db.deleteFrom('grants').where('scope', 'in', scopes).where('isException', '=', 0),
);

const selectWideGrants = prepared((db, param) =>
  db
    .selectFrom('grants')
    .selectAll()
    .where('userId', '=', param('userId'))
    .where('scope', 'not like', 'machine %')
    .where('scope', 'not like', 'code %'),
);

/** The scopes of a user's grants and exceptions that are wider than one machine. */
export const wideScopesOf = async (source, userId) =>
  (await selectWideGrants(source, { userId })).map(({ scope }) => scope);

/** Single machines follow at once, and wider scopes with the next `finishSweeps`. */
async function follow(tx, userId, scopes, how) {
  const machineIds = new Set(scopes.filter(isOneMachine).map((scope) => readScope(scope).name));
  await reconcile(tx, [...machineIds], userId);
  const wide = scopes.filter((scope) => !isOneMachine(scope));
  await startSweeps(tx, userId, wide, how);
}

export async function saveGrants(tx, userId, scopes, { areExceptions = false } = {}) {
  const fields = { userId, isException: Number(areExceptions), version: tx.version };
  await upsertGrants(
    tx,
    scopes.map((scope) => ({ scope, ...fields })),
  );
  await follow(tx, userId, scopes);
}

/** Ends exactly these grants of a user. */
export async function endGrants(tx, userId, scopes) {
  await deleteGrants(tx, scopes, { userId });
  await follow(tx, userId, scopes);
}

async function countMachines({ db }, userId) {
  const query = db.selectFrom('machineAccess').select((eb) => eb.fn.countAll().as('count'));
  return (await query.where('userId', '=', userId).executeTakeFirst()).count;
}

/** Gives a user standing grants, and returns how many machines that added. */
export async function grant(database, userId, scopes, onProgress) {
  const before = await countMachines(database, userId);
  const left = [...new Set(scopes)];
  await workOff(database, async (tx) => {
    await saveGrants(tx, userId, left.splice(0, PIECE_SIZE));
    return left.length > 0;
  });
  await finishSweeps(database, { onProgress });
  return (await countMachines(database, userId)) - before;
}

function isInside(inner, outer) {
  const { kind, name } = readScope(inner);
  return outer === ALL || (kind === 'store' && accountScope(name) === outer);
}

/** Ends the grant for a scope, and those inside it. Returns whether the user had that very grant. */
async function endGrantsInside(tx, userId, scope) {
  const { kind, name } = readScope(scope);
  const wide = await wideScopesOf(tx, userId);
  const inner =
    kind === 'machine' ? [codeScope(name)] : wide.filter((each) => isInside(each, scope));
  const ended = await deleteGrants(tx, [scope, ...inner], { userId });
  // A store can leave its territory, so a grant for it is not part of the territory's.
  await follow(tx, userId, [scope], { endsMachineGrants: kind !== 'territory' });
  return ended.some((each) => each.scope === scope);
}

async function* machineIdsIn(database, scope) {
  if (isOneMachine(scope)) return yield [readScope(scope).name];
  for await (const page of pagesOf((last) => placementsIn(database, scope, last), PIECE_SIZE)) {
    yield [...new Set(page.map(({ machineId }) => machineId))];
  }
}

/** The scopes of the user's grants that show anything of `scope`. */
async function grantsReaching(database, userId, scope) {
  const found = new Set();
  for await (const machineIds of machineIdsIn(database, scope)) {
    const covered = await coverageOf(database, await placementsOf(database, machineIds), userId);
    for (const { placement, grant } of covered) {
      if (scopesOver(placement).includes(scope)) found.add(grant.scope);
    }
  }
  return [...found];
}

/**
 * Takes scopes from a user. A grant that was given for a scope ends, and others may still cover it.
 * A scope that the user has only through other grants becomes an exception to them.
 * Returns how many machines were `lost`, and `overlaps`: each `{scope, grants, isException}`.
 */
export async function revoke(database, userId, scopes, onProgress) {
  const before = await countMachines(database, userId);
  const held = new Set();
  for (const scope of new Set(scopes)) {
    if (await database.write((tx) => endGrantsInside(tx, userId, scope))) held.add(scope);
  }
  await finishSweeps(database, { onProgress });
  const overlaps = [];
  for (const scope of new Set(scopes)) {
    const grants = scope === ALL ? [] : await grantsReaching(database, userId, scope);
    if (grants.length > 0) overlaps.push({ scope, grants, isException: !held.has(scope) });
  }
  const exceptions = overlaps.filter(({ isException }) => isException).map(({ scope }) => scope);
  await database.write((tx) => saveGrants(tx, userId, exceptions, { areExceptions: true }));
  await finishSweeps(database, { onProgress });
  return { lost: before - (await countMachines(database, userId)), overlaps };
}
