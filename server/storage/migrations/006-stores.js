import { sql } from 'kysely';
import { clustered, index, partOf, primary, required, zero } from './columns.js';
import { addColumns, insertAll, pagesBy, rowId } from './format2.js';

async function createStores(db, dialect) {
  await db.schema
    .createTable('stores')
    .addColumn('id', rowId(dialect), primary)
    .addColumn('accountId', 'text', required)
    .addColumn('accountName', 'text', required)
    .addColumn('storeNumber', 'text', required)
    .addColumn('territory', 'text')
    // The territory as grants spell it, which the two databases would not work out alike.
    .addColumn('territoryKey', 'text')
    .addColumn('openHours', 'text')
    .addUniqueConstraint('stores_name', ['accountId', 'storeNumber'])
    .execute();
  await sql`insert into stores (id, "accountId", "accountName", "storeNumber")
    select row_number() over (order by "accountId", "storeNumber"), "accountId",
      coalesce(min(case when "removedAt" is null then "accountName" end), min("accountName")),
      "storeNumber"
    from machines group by "accountId", "storeNumber"`.execute(db);
  await index(db, 'stores', 'account', ['accountId', 'id']).execute();
  await index(db, 'stores', 'territory', ['territoryKey', 'id']).execute();

  // A machine's row repeats where it is now, so that a report or a sync needs no join.
  await addColumns(db, 'machines', {
    storeId: 'bigint',
    territory: 'text',
    openHours: 'text',
    // When it came to its present account, which sees nothing from before.
    accountSince: ['bigint', zero],
  });
  await sql`update machines set "storeId" = (select id from stores
    where "accountId" = machines."accountId" and "storeNumber" = machines."storeNumber")`.execute(
    db,
  );
  await db.schema
    .createIndex('machines_anyCase')
    .on('machines')
    .expression(sql`lower(id)`)
    .execute();
}

// Format 1 noted the end of each interval and of each spell in service. Only the second kind has a
// `firstHeartbeat`, and nothing says when a machine came back but its next report or cleaning.
function placementsOf(machine, schedules) {
  const { id: machineId, storeId, siteName, timezone, removedAt } = machine;
  const place = { machineId, storeId, siteName, timezone };
  const endsInRemoval = removedAt !== null && schedules.at(-1).firstHeartbeat !== null;
  const present = { endedAt: removedAt, intervalHours: machine.cleaningIntervalHours };
  const stretches = endsInRemoval ? schedules : [...schedules, present];
  return stretches.map(({ endedAt, intervalHours }, position) => {
    const before = stretches[position - 1];
    let startedAt = before?.endedAt ?? 0;
    if (before?.firstHeartbeat) {
      const { firstHeartbeat } = schedules.slice(position).find((s) => s.firstHeartbeat) ?? machine;
      const signs = [firstHeartbeat, before.nextCleanedAt, endedAt, machine.now];
      startedAt = Math.max(startedAt, Math.min(...signs.map((time) => time ?? Infinity)));
    }
    return { ...place, startedAt, endedAt, cleaningIntervalHours: intervalHours };
  });
}

async function copyPastSchedules(db) {
  let { lastId } = await db
    .selectFrom('placements')
    .select(sql`coalesce(max(id), 0)`.as('lastId'))
    .executeTakeFirst();
  const machines = db
    .selectFrom('machines')
    .leftJoin('machineStates', 'machineId', 'id')
    .select(['id', 'storeId', 'siteName', 'timezone', 'cleaningIntervalHours', 'removedAt'])
    .select(['firstHeartbeat', sql`(select "writtenAt" from service)`.as('now')])
    .where(sql`exists (select 1 from "pastSchedules" where "machineId" = machines.id)`);
  for await (const rows of pagesBy('id', machines)) {
    const schedulesOf = new Map(rows.map(({ id }) => [id, []]));
    const schedules = await db
      .selectFrom('pastSchedules as past')
      .selectAll()
      .select(
        sql`(select min(at) from cleanings
          where "machineId" = past."machineId" and at >= past."endedAt")`.as('nextCleanedAt'),
      )
      .where('machineId', 'in', [...schedulesOf.keys()])
      .orderBy('version')
      .execute();
    for (const schedule of schedules) schedulesOf.get(schedule.machineId).push(schedule);
    const placements = rows.flatMap((row) => placementsOf(row, schedulesOf.get(row.id)));
    await insertAll(
      db,
      'placements',
      placements.map((placement) => ({ id: ++lastId, ...placement })),
    );
  }
}

async function createPlacements(db, dialect) {
  // An event belongs to the placement whose times enclose it. A machine's first starts at 0.
  await db.schema
    .createTable('placements')
    .addColumn('id', rowId(dialect), primary)
    .addColumn('machineId', 'text', partOf('machines.id'))
    .addColumn('storeId', 'bigint', partOf('stores.id'))
    .addColumn('startedAt', 'bigint', required)
    .addColumn('endedAt', 'bigint')
    .addColumn('siteName', 'text', required)
    .addColumn('timezone', 'text', required)
    .addColumn('cleaningIntervalHours', 'integer', required)
    .addColumn('openHours', 'text')
    .execute();
  await sql`insert into placements (id, "machineId", "storeId", "startedAt", "endedAt", "siteName",
      timezone, "cleaningIntervalHours")
    select row_number() over (order by id), id, "storeId", 0, "removedAt", "siteName", timezone,
      "cleaningIntervalHours"
    from machines
    where not exists (select 1 from "pastSchedules" where "machineId" = machines.id)`.execute(db);
  await copyPastSchedules(db);
  await index(db, 'placements', 'machine', ['machineId', 'startedAt']).execute();
  await index(db, 'placements', 'store', ['storeId', 'id']).execute();
}

// Format 1 deleted a machine's state at its removal, and with it its first report and last cleaning.
async function restoreRemovedStates(db) {
  await sql`insert into "machineStates" ("machineId", version)
    select id, 0 from machines
    where not exists (select 1 from "machineStates" where "machineId" = machines.id)`.execute(db);
  await sql`update "machineStates" set
      "firstHeartbeat" = (select min("firstHeartbeat") from "pastSchedules"
        where "machineId" = "machineStates"."machineId"),
      "lastCleanedAt" = coalesce("lastCleanedAt", (select max(at) from cleanings
        where "machineId" = "machineStates"."machineId" and result = 'complete'))
    where "machineId" in (select "machineId" from "pastSchedules" where "firstHeartbeat" is not null)
  `.execute(db);
}

async function createGrants(db, dialect) {
  // `scope` is as rules/access/grants.js spells it.
  await db.schema
    .createTable('grants')
    .addColumn('scope', 'text', required)
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('isException', 'integer', zero)
    .addColumn('version', 'bigint', required)
    .addPrimaryKeyConstraint('grants_key', ['scope', 'userId'])
    .$call(clustered(dialect))
    .execute();
  // Format 1 knew only access to single machines, so that is what stands.
  await sql`insert into grants (scope, "userId", version)
    select case when "byCode" = 1 then 'code ' else 'machine ' end || "machineId", "userId", version
    from "machineAccess"`.execute(db);
  await index(db, 'grants', 'user', ['userId', 'scope']).execute();
  await db.schema.alterTable('machineAccess').dropColumn('byCode').execute();
  await addColumns(db, 'machineAccess', { mutedUntil: 'bigint' });
  await index(db, 'machineAccess', 'mute', ['mutedUntil'])
    .where(sql`"mutedUntil" is not null`)
    .execute();

  // Like machineAccess, this follows from the grants: whose past each user may see.
  await db.schema
    .createTable('placementAccess')
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('machineId', 'text', required)
    .addColumn('placementId', 'bigint', required)
    .addPrimaryKeyConstraint('placementAccess_key', ['userId', 'machineId', 'placementId'])
    .$call(clustered(dialect))
    .execute();
  await sql`insert into "placementAccess" ("userId", "machineId", "placementId")
    select "userId", access."machineId", id
    from "machineAccess" as access join placements on placements."machineId" = access."machineId"
  `.execute(db);
  await index(db, 'placementAccess', 'machine', ['machineId']).execute();
}

// Large changes are made in many short transactions. These hold what is left to do.
async function createQueues(db, dialect) {
  await db.schema
    .createTable('accessSweeps')
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('scope', 'text', required)
    .addColumn('version', 'bigint', required)
    .addColumn('endsMachineGrants', 'integer', required)
    .addColumn('lastStoreId', 'bigint', zero)
    .addColumn('lastPlacementId', 'bigint', zero)
    .addPrimaryKeyConstraint('accessSweeps_key', ['version', 'userId', 'scope'])
    .$call(clustered(dialect))
    .execute();
  await db.schema
    .createTable('importSteps')
    .addColumn('importId', 'bigint', required)
    .addColumn('position', 'integer', required)
    .addColumn('step', 'text', required)
    .addPrimaryKeyConstraint('importSteps_key', ['importId', 'position'])
    .execute();
  await addColumns(db, 'service', { acceptedImportId: ['bigint', zero] });
}

export async function up(db, dialect, beginPart) {
  await createStores(db, dialect);
  beginPart('placements');
  await createPlacements(db, dialect);
  await restoreRemovedStates(db);
  beginPart('grants');
  await createGrants(db, dialect);
  await createQueues(db, dialect);
  await addColumns(db, 'users', { name: 'text' });
}
