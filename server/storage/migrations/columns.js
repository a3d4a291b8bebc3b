import { sql } from 'kysely';

// Both databases get the same tables: times are milliseconds, booleans 0 or 1, and JSON is text.

export const required = (column) => column.notNull();
export const primary = (column) => column.notNull().primaryKey();
export const zero = (column) => column.notNull().defaultTo(0);
export const partOf = (parent) => (column) =>
  column.notNull().references(parent).onDelete('cascade');

/** In SQLite, stores the rows in key order, which spares an index and a lookup. */
export const clustered = (dialect) => (table) =>
  dialect === 'sqlite' ? table.modifyEnd(sql`without rowid`) : table;

export const index = (db, table, purpose, columns) =>
  db.schema.createIndex(`${table}_${purpose}`).on(table).columns(columns);
