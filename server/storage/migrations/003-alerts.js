import { sql } from 'kysely';
import { clustered, index, partOf, primary, required } from './columns.js';

export async function up(db, dialect) {
  await db.schema
    .createTable('alerts')
    // SQLite's integer has 64 bits, and only under that name is it the row's own key.
    .addColumn('id', dialect === 'sqlite' ? 'integer' : 'bigint', primary)
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('machineId', 'text', partOf('machines.id'))
    .addColumn('version', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('ringAt', 'bigint', required)
    .addColumn('resolvedAt', 'bigint')
    .addColumn('deliveredAt', 'bigint')
    .addColumn('stage', 'text')
    .addColumn('urgency', 'integer', required)
    .addColumn('suppressedReason', 'text', required)
    .addColumn('inAppOnly', 'integer', required)
    .addColumn('read', 'integer', required)
    .addColumn('cleared', 'integer', required)
    .addColumn('type', 'text', required)
    .addColumn('severity', 'text', required)
    .addColumn('message', 'text', required)
    .addColumn('conditionKey', 'text', required)
    .addColumn('conditions', 'text', required)
    .execute();
  await index(db, 'alerts', 'machine', ['machineId', 'userId', 'resolvedAt']).execute();
  await index(db, 'alerts', 'history', ['userId', 'createdAt', 'id'])
    .where(sql`cleared = 0`)
    .execute();
  await index(db, 'alerts', 'changes', ['userId', 'version']).execute();
  await index(db, 'alerts', 'stage', ['userId', 'stage', 'ringAt'])
    .where(sql`stage is not null`)
    .execute();
  await index(db, 'alerts', 'ring', ['ringAt'])
    .where(sql`stage is not null`)
    .execute();
  await index(db, 'alerts', 'unread', ['userId', 'suppressedReason', 'resolvedAt'])
    .where(sql`read = 0 and cleared = 0`)
    .execute();

  // The throttle ledger. It outlives alerts and sessions, so that losing one frees no place.
  await db.schema
    .createTable('offers')
    .addColumn('alertId', 'bigint', required)
    .addColumn('deviceId', 'text', required)
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('offeredAt', 'bigint', required)
    .addColumn('shownAt', 'bigint')
    .addColumn('refused', 'integer', required)
    .addColumn('throttled', 'integer', required)
    .addColumn('holdsPlace', 'integer', required)
    .addPrimaryKeyConstraint('offers_key', ['alertId', 'deviceId'])
    .$call(clustered(dialect))
    .execute();
  await index(db, 'offers', 'recent', ['userId', 'refused', 'offeredAt']).execute();
}
