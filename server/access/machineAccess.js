import { sql } from 'kysely';
import { codeScope } from '../../rules/access/grants.js';
import { muteChange, muteFault } from '../../rules/access/mute.js';
import { toAccessRecord } from '../../rules/machines/machineRecords.js';
import { invalidInput, machineNotRecognised, notFound } from '../errors.js';
import { groupBy } from '../groupBy.js';
import { pagesOf, PIECE_SIZE, writeInBatches } from '../storage/batches.js';
import { prepared } from '../storage/prepared.js';
import { hashAccessCode } from '../users/secrets.js';
import { saveGrants } from './grants.js';
import { workOff } from './workOff.js';

const ACCESS_PAGE = 5000;

async function setFlags({ db, version }, userId, machineIds, { watched, muted, mutedUntil }) {
  const flag = (value) => (value === undefined ? undefined : Number(value));
  await db.updateTable('users').set({ accessVersion: version }).where('id', '=', userId).execute();
  return db
    .updateTable('machineAccess')
    .set({ watched: flag(watched), muted: flag(muted), mutedUntil, version })
    .where('userId', '=', userId)
    .where('machineId', 'in', machineIds)
    .returningAll()
    .execute();
}

export const addMachineByCode = (database, userId, { machineId: typed, code }) =>
  database.write(async (tx) => {
    // SQLite's lower() knows only English letters.
    const spellings = [typed, typed.toUpperCase(), typed.toLowerCase()].map((id) => id.trim());
    const machines = await tx.db
      .selectFrom('machines')
      .select(['id', 'accessCodeHash'])
      .where(
        sql`lower(id)`,
        'in',
        spellings.map((id) => sql`lower(${id})`),
      )
      .execute();
    const match = machines.find(
      ({ id, accessCodeHash }) => accessCodeHash === hashAccessCode(id, code),
    );
    if (!match) throw machineNotRecognised();
    await saveGrants(tx, userId, [codeScope(match.id)]);
    const [access] = await setFlags(tx, userId, [match.id], { watched: true });
    return toAccessRecord(access);
  });

export const updateAccess = (database, userId, machineId, { watched, ...mute }) =>
  database.write(async (tx) => {
    const fault = muteFault(mute, tx.now);
    if (fault) throw invalidInput(fault);
    const flags = { watched, ...muteChange(mute, tx.now) };
    const [access] = await setFlags(tx, userId, [machineId], flags);
    if (!access) throw notFound('You have no machine with this ID');
    return toAccessRecord(access);
  });

const selectEndedMutes = prepared((db, param) =>
  db
    .selectFrom('machineAccess')
    .select(['userId', 'machineId'])
    .where(sql`"mutedUntil" is not null`)
    .where('mutedUntil', '<=', param('now'))
    .limit(sql.lit(PIECE_SIZE)),
);

/** Clears the mutes that have run out, so that a sync brings their machines again. */
export async function endMutes(database) {
  if ((await selectEndedMutes(database, { now: database.clock.now() })).length === 0) return;
  await workOff(database, async (tx) => {
    const ended = await selectEndedMutes(tx, tx);
    for (const [userId, rows] of groupBy(ended, (row) => row.userId)) {
      const machineIds = rows.map(({ machineId }) => machineId);
      await setFlags(tx, userId, machineIds, { muted: false, mutedUntil: null });
    }
    return ended.length === PIECE_SIZE;
  });
}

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
