import { LRUCache } from 'lru-cache';

// The driver's own row objects are slow to make and slow to read; its arrays are neither.
function withPlainRows(statement) {
  if (!statement.reader) return statement;
  // A function for each statement keeps its rows to one shape. Only column names go into it.
  const field = ({ name }, index) => `${JSON.stringify(name)}: values[${index}]`;
  const toRow = new Function('values', `return {${statement.columns().map(field)}}`);
  statement.raw();
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(toRow),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
}

/** A SQLite connection's statements by their SQL. Preparing one costs more than running most. */
export const statementsOf = (file) =>
  new LRUCache({ max: 300, memoMethod: (sql) => withPlainRows(file.prepare(sql)) });
