import { isOneMachine, readScope } from '../../rules/access/grants.js';
import { isMuted } from '../../rules/access/mute.js';
import { toAccessRecord } from '../../rules/machines/machineRecords.js';
import { groupBy } from '../groupBy.js';
import { coverageOf, placementsOf } from './coverage.js';

const pairKey = (userId, machineId) => `${userId} ${machineId}`;

/** Who has which machine, and through the grants with which `scopes`. Both filters are optional. */
export async function listAccess(database, { userId, machineId }) {
  const rows = await database.db
    .selectFrom('machineAccess')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('machineAccess')
    .select(['email', 'name'])
    .$if(userId !== undefined, (query) => query.where('userId', '=', userId))
    .$if(machineId !== undefined, (query) => query.where('machineId', '=', machineId))
    .orderBy('email')
    .orderBy('machineId')
    .execute();
  const placements = await placementsOf(database, [...new Set(rows.map((row) => row.machineId))]);
  const covered = await coverageOf(database, placements, userId);
  const reasons = groupBy(
    covered.filter(({ placement }) => placement.endedAt === null),
    ({ placement, grant }) => pairKey(grant.userId, placement.machineId),
  );
  const now = database.clock.now();
  return rows.map((row) => {
    const own = reasons.get(pairKey(row.userId, row.machineId)) ?? [];
    const scopes = own.map(({ grant }) => grant.scope);
    return {
      email: row.email,
      name: row.name,
      ...toAccessRecord(row),
      muted: isMuted(row, now),
      grantedBy: scopes.every((scope) => readScope(scope).kind === 'code') ? 'code' : 'operator',
      scopes,
    };
  });
}

/** Everyone's grants, or one user's, oldest first, with the exceptions that may still matter. */
export async function listGrants({ db }, userId) {
  const rows = await db
    .selectFrom('grants')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('grants')
    .select('email')
    .$if(userId !== undefined, (query) => query.where('userId', '=', userId))
    .orderBy('email')
    .orderBy('version')
    .orderBy('scope')
    .execute();
  const withGrant = new Set();
  return rows.filter((row) =>
    row.isException ? withGrant.has(row.email) : withGrant.add(row.email),
  );
}

/** The IDs of the machines in service that nobody watches. */
export async function unwatchedMachineIds({ db }) {
  const watchers = db.selectFrom('machineAccess').select('userId').where('watched', '=', 1);
  const rows = await db
    .selectFrom('machines')
    .select('id')
    .where('removedAt', 'is', null)
    .where((eb) => eb.not(eb.exists(watchers.whereRef('machineId', '=', 'machines.id'))))
    .orderBy('id')
    .execute();
  return rows.map(({ id }) => id);
}

/** The same, were an import to make these `changes`, each `{machine, changesHands}`. */
export async function unwatchedAfter(database, changes) {
  const toPlace = ({ machine, changesHands }) => ({
    ...machine,
    machineId: machine.id,
    changesHands,
  });
  const places = new Map(changes.map((change) => [change.machine.id, [toPlace(change)]]));
  const ignoring = database.db.selectFrom('machineAccess').selectAll().where('watched', '=', 0);
  const ignored = new Set(
    (await ignoring.execute()).map((row) => pairKey(row.userId, row.machineId)),
  );
  const unwatched = new Set([...(await unwatchedMachineIds(database)), ...places.keys()]);
  for (const { placement, grant } of await coverageOf(database, places)) {
    const { machineId, changesHands } = placement;
    const ends = changesHands && isOneMachine(grant.scope);
    if (!ends && !ignored.has(pairKey(grant.userId, machineId))) unwatched.delete(machineId);
  }
  return [...unwatched];
}
