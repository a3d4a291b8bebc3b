import { sql } from 'kysely';
import { clustered, index, required } from './columns.js';

export async function up(db, dialect) {
  // The rate limits. One attempt has a row in each counter that it counts against.
  await db.schema
    .createTable('attempts')
    .addColumn('counter', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('attempts_key', ['counter', 'id'])
    .$call(clustered(dialect))
    .execute();

  // Retention walks these, oldest first.
  await index(db, 'attempts', 'age', ['expiresAt', 'counter', 'id']).execute();
  await index(db, 'offers', 'age', ['offeredAt', 'alertId', 'deviceId']).execute();
  await index(db, 'alerts', 'age', ['resolvedAt', 'id'])
    .where(sql`"resolvedAt" is not null`)
    .execute();
  await index(db, 'spells', 'age', ['endedAt', 'machineId', 'slot', 'startedAt'])
    .where(sql`("endedAt" - "startedAt" < 43200000 or slot > 0)`)
    .execute();
}
