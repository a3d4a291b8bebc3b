// Building a query with Kysely costs more than running it, so hot ones are built once.

class Placeholder {
  constructor(read) {
    this.read = read;
  }
}

const LARGEST_CHUNK = 512;
const param = (name) => new Placeholder((values) => values[name]);

/** `build(db, size)` may use placeholders as values; the result runs it on a database or transaction. */
function compileOnce(build) {
  const compiled = { sqlite: new Map(), postgres: new Map() };
  return async ({ db, dialect }, values, size, list, start) => {
    if (!compiled[dialect].has(size)) compiled[dialect].set(size, build(db, size).compile());
    const query = compiled[dialect].get(size);
    const parameters = query.parameters.map((p) =>
      p instanceof Placeholder ? p.read(values, list, start) : p,
    );
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}

/** `build(db, param)` → `(source, values) => rows`. */
export const prepared = (build) => compileOnce((db) => build(db, param));

/**
 * For a list of any length: `build(db, items, param)` → `(source, list, values) => rows`.
 * The list goes in chunks whose sizes are powers of two, so only a few statements ever exist.
 */
function preparedInChunks(build, placeholderAt) {
  const run = compileOnce((db, size) => {
    const items = Array.from({ length: size }, (_, index) => placeholderAt(index));
    return build(db, items, param);
  });
  return async (source, list, values) => {
    const rows = [];
    for (let start = 0, size = LARGEST_CHUNK; start < list.length; start += size) {
      while (size > list.length - start) size /= 2;
      for (const row of await run(source, values, size, list, start)) rows.push(row);
    }
    return rows;
  };
}

/** `items` stands for a list of plain values, as in `where('id', 'in', items)`. */
export const preparedForList = (build) =>
  preparedInChunks(build, (index) => new Placeholder((_, list, start) => list[start + index]));

/** `items` stands for rows with these columns, as in `insertInto(table).values(items)`. */
export const preparedForRows = (columns, build) =>
  preparedInChunks(build, (index) =>
    Object.fromEntries(
      columns.map((name) => [name, new Placeholder((_, list, start) => list[start + index][name])]),
    ),
  );

/** `(transaction, rows)` inserts them, or updates `changing` where the `key` exists. */
export const preparedUpsert = (table, { key, changing, fixed = [] }) =>
  preparedForRows([...key, ...fixed, ...changing], (db, rows) =>
    db
      .insertInto(table)
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .columns(key)
          .doUpdateSet((eb) =>
            Object.fromEntries(changing.map((name) => [name, eb.ref(`excluded.${name}`)])),
          ),
      ),
  );
