import { signatureOf } from '../../rules/teamwork/teamwork.js';
import { DAY } from '../../rules/time/units.js';
import { announceAlerts } from '../alerts/alertTable.js';
import { interveneIn } from '../detection/detect.js';
import { notFound, rateLimited } from '../errors.js';

/** Of one kind, by one person, on one machine. Well above honest use. */
const MOST_A_DAY = 200;

export async function requireAccess({ db }, userId, machineId) {
  const user = await db
    .selectFrom('machineAccess')
    .innerJoin('users', 'users.id', 'userId')
    .select(['id', 'name', 'email'])
    .where('userId', '=', userId)
    .where('machineId', '=', machineId)
    .executeTakeFirst();
  if (!user) throw notFound('You have no machine with this ID');
  return signatureOf(user);
}

/** Runs `work(tx, signature)` as a write, if the user has the machine. */
export const actOn = (database, { userId, machineId }, work) =>
  database.write(async (tx) => work(tx, await requireAccess(tx, userId, machineId)));

/** Applies an intervention, and has every device that shows the machines sync at once. */
export async function tellColleagues(tx, machineIds, intervention) {
  if (machineIds.length === 0) return;
  await interveneIn(tx, machineIds, intervention);
  const users = await tx.db
    .selectFrom('machineAccess')
    .select('userId')
    .distinct()
    .where('machineId', 'in', machineIds)
    .execute();
  await announceAlerts(
    tx,
    users.map(({ userId }) => userId),
  );
}

/** Adds a signed row, unless its author is past the limit. `column` has the time of writing. */
export async function addSigned(tx, table, column, row) {
  const oldest = await tx.db
    .selectFrom(table)
    .select(column)
    .where('machineId', '=', row.machineId)
    .where('userId', '=', row.userId)
    .where(column, '>', tx.now - DAY)
    .orderBy(column, 'desc')
    .limit(1)
    .offset(MOST_A_DAY - 1)
    .executeTakeFirst();
  if (oldest) {
    const reason = `One person can add ${MOST_A_DAY} ${table} a day to a machine`;
    throw rateLimited(Math.ceil((oldest[column] + DAY - tx.now) / 1000), reason);
  }
  await tx.db.insertInto(table).values(row).execute();
  return row;
}
