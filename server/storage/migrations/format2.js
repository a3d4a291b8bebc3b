// What the migrations of format 2 share. Like them, it never changes once it is released.

const PAGE_SIZE = 1000;

/** SQLite's integer has 64 bits, and only under that name is it the row's own key. */
export const rowId = (dialect) => (dialect === 'sqlite' ? 'integer' : 'bigint');

/** `columns` is by name: a type, or a list of a type and a builder such as `zero`. */
export async function addColumns(db, table, columns) {
  for (const [name, definition] of Object.entries(columns)) {
    await db.schema
      .alterTable(table)
      .addColumn(name, ...[definition].flat())
      .execute();
  }
}

/** Yields the query's rows a page at a time, in the order of `key`, a unique column that it selects. */
export async function* pagesBy(key, query) {
  for (let last; ;) {
    const page = last ? query.where(key, '>', last[key.split('.').at(-1)]) : query;
    const rows = await page.orderBy(key).limit(PAGE_SIZE).execute();
    if (rows.length === 0) return;
    yield rows;
    last = rows.at(-1);
  }
}

export async function insertAll(db, table, rows) {
  for (let start = 0; start < rows.length; start += PAGE_SIZE) {
    await db
      .insertInto(table)
      .values(rows.slice(start, start + PAGE_SIZE))
      .execute();
  }
}
