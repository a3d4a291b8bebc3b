import { sql } from 'kysely';

export async function up(db) {
  await sql`create view spells as
    select "machineId", coalesce(slot, 0) as slot, "startedAt", "endedAt" from problems
    where type in ('offline', 'flavor_expired')
      and ("endedAt" is null or "endedAt" > "startedAt")`.execute(db);
}
