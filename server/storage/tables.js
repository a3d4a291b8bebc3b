import { sql } from 'kysely';

const LISTS = {
  sqlite: sql`select name from sqlite_schema where type = 'table' and name not like 'sqlite_%'`,
  postgres: sql`select tablename as name from pg_tables where schemaname = current_schema()`,
};

/** Every table but those in which Kysely notes the migrations. */
export async function tableNames({ db, dialect }) {
  const { rows } = await LISTS[dialect].execute(db);
  return rows.map(({ name }) => name).filter((name) => !name.startsWith('kysely_'));
}

/** A SQLite database's tables, each after those that it refers to. */
export async function tablesParentsFirst(source) {
  const [ordered, seen] = [[], new Set()];
  async function visit(table) {
    if (seen.has(table)) return;
    seen.add(table);
    const parents = sql`select "table" from pragma_foreign_key_list(${table})`;
    for (const parent of (await parents.execute(source.db)).rows) await visit(parent.table);
    ordered.push(table);
  }
  for (const table of await tableNames(source)) await visit(table);
  return ordered;
}

export async function countRows({ db }, table) {
  const query = db.selectFrom(table).select((eb) => eb.fn.countAll().as('count'));
  return (await query.executeTakeFirst()).count;
}
