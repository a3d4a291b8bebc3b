import { randomUUID } from 'node:crypto';
import { index, partOf, primary, required, zero } from './columns.js';

export async function up(db) {
  await db.schema
    .createTable('service')
    .addColumn('id', 'integer', primary)
    // A sync cursor is an epoch and a version. A copy of the database gets an epoch of its own.
    .addColumn('epoch', 'text', required)
    .addColumn('version', 'bigint', zero)
    .addColumn('writtenAt', 'bigint', zero)
    .addColumn('lastAlertId', 'bigint', zero)
    .addColumn('aliveAt', 'bigint')
    .addColumn('resumedAt', 'bigint', zero)
    .execute();
  await db
    .insertInto('service')
    .values({ id: 1, epoch: randomUUID().slice(0, 8) })
    .execute();

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('role', 'text', required)
    .addColumn('passwordHash', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('preferences', 'text', required)
    // The versions at which the user's alerts changed, access changed, and a machine was lost.
    .addColumn('alertsVersion', 'bigint', zero)
    .addColumn('accessVersion', 'bigint', zero)
    .addColumn('revokedVersion', 'bigint', zero)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('tokenHash', 'text', (column) => column.notNull().unique())
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('lastUsedAt', 'bigint', required)
    .addColumn('mayResetUntil', 'bigint', zero)
    .execute();
  await index(db, 'sessions', 'user', ['userId']).execute();

  await db.schema
    .createTable('oneTimeCodes')
    .addColumn('userId', 'text', (column) => partOf('users.id')(column).primaryKey())
    .addColumn('codeHash', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('triesLeft', 'integer', required)
    .execute();

  await db.schema
    .createTable('relays')
    .addColumn('name', 'text', primary)
    .addColumn('tokenHash', 'text', (column) => column.notNull().unique())
    // Null for a relay that may report for every machine.
    .addColumn('accountId', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute();
}
