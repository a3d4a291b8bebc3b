import { sql } from 'kysely';
import { partOf, required, zero } from './columns.js';
import { addColumns } from './format2.js';

export async function up(db) {
  // A session of format 1 was a device of its own, and what it has shown is filed under its ID.
  await addColumns(db, 'sessions', { deviceId: 'text', onPhone: ['integer', zero] });
  await sql`update sessions set "deviceId" = id`.execute(db);

  await addColumns(db, 'users', { ntfyTopic: 'text' });

  await db.schema
    .createTable('channelFailures')
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('channel', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('message', 'text', required)
    .addPrimaryKeyConstraint('channelFailures_key', ['userId', 'channel'])
    .execute();

  // A user may now have a second code, while the e-mail that carries it is under way.
  await db.schema.alterTable('oneTimeCodes').renameTo('formerCodes').execute();
  await db.schema
    .createTable('oneTimeCodes')
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('version', 'bigint', required)
    .addColumn('codeHash', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('triesLeft', 'integer', required)
    .addPrimaryKeyConstraint('oneTimeCodes_key', ['userId', 'version'])
    .execute();
  await sql`insert into "oneTimeCodes"
    select "userId", 0, "codeHash", "expiresAt", "triesLeft" from "formerCodes"`.execute(db);
  await db.schema.dropTable('formerCodes').execute();
}
