// Building a query with Kysely costs more than running it, so hot ones are built once.

class Placeholder {
  constructor(read) {
    this.read = read;
  }
}

const LARGEST_CHUNK = 512;
const param = (name) => new Placeholder((values) => values[name]);

/**
 * `build(db, size)` may use placeholders as values. The result runs it on a database or transaction.
 * With SQLite's connection at hand that needs no promise, and it returns the rows themselves.
 */
function compileOnce(build) {
  const compiled = { sqlite: new Map(), postgres: new Map() };
  return ({ db, dialect, runAtOnce }, values, size, list, start) => {
    if (!compiled[dialect].has(size)) compiled[dialect].set(size, build(db, size).compile());
    const query = compiled[dialect].get(size);
    const parameters = query.parameters.map((p) =>
      p instanceof Placeholder ? p.read(values, list, start) : p,
    );
    if (runAtOnce) return runAtOnce(query.sql, parameters);
    return db.executeQuery({ ...query, parameters }).then(({ rows }) => rows);
  };
}

/** `build(db, param)` → `async (source, values) => rows`. */
export function prepared(build) {
  const run = compileOnce((db) => build(db, param));
  return async (source, values) => run(source, values);
}

/**
 * For a list of any length: `build(db, items, param)` → `async (source, list, values) => rows`.
 * The list goes in chunks whose sizes are powers of two, so only a few statements ever exist.
 * SQLite writes rows faster `singly`, since it then keeps no undo log for the statement.
 */
function preparedInChunks(build, placeholderAt, { singly = false } = {}) {
  const run = compileOnce((db, size) => {
    const items = Array.from({ length: size }, (_, index) => placeholderAt(index));
    return build(db, items, param);
  });
  return async (source, list, values) => {
    const rows = [];
    let size = singly && source.runAtOnce ? 1 : LARGEST_CHUNK;
    for (let start = 0; start < list.length; start += size) {
      while (size > list.length - start) size /= 2;
      const found = run(source, values, size, list, start);
      for (const row of Array.isArray(found) ? found : await found) rows.push(row);
    }
    return rows;
  };
}

/** `items` stands for a list of plain values, as in `where('id', 'in', items)`. */
export const preparedForList = (build) =>
  preparedInChunks(build, (index) => new Placeholder((_, list, start) => list[start + index]));

/** `items` stands for rows with these columns, as in `insertInto(table).values(items)`. */
export const preparedForRows = (columns, build) =>
  preparedInChunks(
    build,
    (index) =>
      Object.fromEntries(
        columns.map((name) => [
          name,
          new Placeholder((_, list, start) => list[start + index][name]),
        ]),
      ),
    { singly: true },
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
