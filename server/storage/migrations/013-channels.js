import { sql } from 'kysely';
import { addColumns } from './format2.js';

export async function up(db) {
  // A session of format 1 was a device of its own, and what it has shown is filed under its ID.
  await addColumns(db, 'sessions', { deviceId: 'text' });
  await sql`update sessions set "deviceId" = id`.execute(db);

  await addColumns(db, 'users', { ntfyTopic: 'text' });
}
