import { sql } from 'kysely';
import { clustered, index, partOf, required, zero } from './columns.js';

const NEVER_SET_BEFORE = Date.UTC(2015, 0);

async function createTallies(db, dialect) {
  // One placement's figures for 8 local days. They can be worked out again from its events.
  await db.schema
    .createTable('tallyBlocks')
    .addColumn('placementId', 'bigint', partOf('placements.id'))
    .addColumn('block', 'integer', required)
    .addColumn('tallies', 'text', required)
    .addPrimaryKeyConstraint('tallyBlocks_key', ['placementId', 'block'])
    .$call(clustered(dialect))
    .execute();

  // How far a machine's blocks can be trusted, and which of today's figures grow with time.
  await db.schema
    .createTable('tallyStates')
    .addColumn('machineId', 'text', (column) => partOf('machines.id')(column).primaryKey())
    .addColumn('goodUntil', 'bigint', required)
    .addColumn('talliedAt', 'bigint', zero)
    .addColumn('growing', 'text')
    .$call(clustered(dialect))
    .execute();
  await sql`insert into "tallyStates" ("machineId", "goodUntil")
    select id, 0 from machines`.execute(db);
  await index(db, 'tallyStates', 'stale', ['goodUntil', 'machineId']).execute();
  await index(db, 'tallyStates', 'time', ['talliedAt']).execute();

  // Finds a machine's recent faults without reading its earlier ones.
  await sql`create index problems_faults
    on problems ("machineId", coalesce("endedAt", 9007199254740991))
    where type in ('offline', 'cleaning_overdue', 'flavor_empty', 'flavor_expired')`.execute(db);
}

const createRemarks = (db, dialect) =>
  db.schema
    .createTable('remarks')
    .addColumn('machineId', 'text', partOf('machines.id'))
    .addColumn('id', 'text', required)
    .addColumn('placementId', 'bigint', partOf('placements.id'))
    .addColumn('day', 'integer', required)
    .addColumn('text', 'text', required)
    .addColumn('at', 'bigint', required)
    // The name outlives its user.
    .addColumn('userId', 'text', required)
    .addColumn('name', 'text', required)
    .addPrimaryKeyConstraint('remarks_key', ['machineId', 'userId', 'id'])
    .$call(clustered(dialect))
    .execute();

// Format 1 took a first report dated 1970 for the start of service, and the decades since for an
// outage. Service began when that outage ended.
async function mendFirstHeartbeats(db) {
  await sql`update "machineStates" set "firstHeartbeat" = coalesce(
      (select min("endedAt") from problems where problems."machineId" = "machineStates"."machineId"
        and type = 'offline' and "endedAt" >= ${sql.lit(NEVER_SET_BEFORE)}),
      "updatedAt", "firstHeartbeat")
    where "firstHeartbeat" < ${sql.lit(NEVER_SET_BEFORE)}`.execute(db);

  const first = sql`(select "firstHeartbeat" from "machineStates" as state
    where state."machineId" = problems."machineId")`;
  await sql`update problems set
      "startedAt" = case when "endedAt" <= ${first} then "endedAt" else ${first} end,
      "endedBy" = case when "endedAt" <= ${first} then 'retracted' else "endedBy" end
    where "startedAt" < ${sql.lit(NEVER_SET_BEFORE)} and ${first} is not null`.execute(db);
}

export async function up(db, dialect) {
  for (const table of ['tallyBlocks', 'staleTallies', 'pastSchedules']) {
    await db.schema.dropTable(table).execute();
  }
  await mendFirstHeartbeats(db);
  await createTallies(db, dialect);
  await createRemarks(db, dialect);
  await index(db, 'remarks', 'placement', ['placementId']).execute();
}
