// Building a query with Kysely costs more than running it, so hot ones are built once.

class Placeholder {
  constructor(read) {
    this.read = read;
  }
}

const LARGEST_CHUNK = 512;
const param = (name) => new Placeholder((values) => values[name]);

/** Runs a compiled query. With SQLite's connection at hand, that needs no promise. */
export function rowsOf({ db, runAtOnce, readAside }, query, parameters = query.parameters) {
  const run = runAtOnce ?? readAside;
  if (run) return run(query.sql, parameters);
  return db.executeQuery({ ...query, parameters }).then(({ rows }) => rows);
}

/** `build(db, size)` may use placeholders as values. The result runs it on a database or transaction. */
function compileOnce(build) {
  const compiled = { sqlite: new Map(), postgres: new Map() };
  return (source, values, size, list, start) => {
    const bySize = compiled[source.dialect];
    if (!bySize.has(size)) bySize.set(size, build(source.db, size).compile());
    const query = bySize.get(size);
    const parameters = query.parameters.map((p) =>
      p instanceof Placeholder ? p.read(values, list, start) : p,
    );
    return rowsOf(source, query, parameters);
  };
}

/** `build(db, param)` → `async (source, values) => rows`. */
export function prepared(build) {
  const run = compileOnce((db) => build(db, param));
  return async (source, values) => run(source, values);
}

/**
 * For a list of any length: `build(db, items, param)` → `async (source, list, values) => rows`.
 * The list goes in chunks of `sizeFor(itemsLeft, source)`, a power of two, so that only a few
 * statements ever exist.
 */
function preparedInChunks(build, placeholderAt, sizeFor) {
  const run = compileOnce((db, size) => {
    const items = Array.from({ length: size }, (_, index) => placeholderAt(index));
    return build(db, items, param);
  });
  return async (source, list, values) => {
    const rows = [];
    for (let start = 0, size; start < list.length; start += size) {
      size = sizeFor(Math.min(list.length - start, LARGEST_CHUNK), source);
      const found = run(source, values, size, list, start);
      for (const row of Array.isArray(found) ? found : await found) rows.push(row);
    }
    return rows;
  };
}

/** `items` stands for the list in `where(column, 'in', items)`. Its last value may be repeated. */
export const preparedForList = (build) =>
  preparedInChunks(
    build,
    (index) => new Placeholder((_, list, start) => list[Math.min(start + index, list.length - 1)]),
    (count) => 2 ** Math.ceil(Math.log2(count)),
  );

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
    // SQLite writes rows faster singly, since it then keeps no undo log for the statement.
    (count, { runAtOnce }) => (runAtOnce ? 1 : 2 ** Math.floor(Math.log2(count))),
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
