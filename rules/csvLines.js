import { dsvFormat } from 'd3-dsv';

// Some spreadsheets take the full-width signs too.
const STARTS_FORMULA = /^[=+\-@\t\r＝＋－＠]/;
const [commas, semicolons] = [dsvFormat(','), dsvFormat(';')];

function toCell(value) {
  if (typeof value !== 'string') return value;
  const text = STARTS_FORMULA.test(value) ? `'${value}` : value;
  // Some spreadsheets split at a semicolon, so text that has one needs quotes to stay in its cell.
  return (text.includes(';') ? semicolons : commas).formatValue(text);
}

/** The CSV for lists of cells, in which no text can act as a formula. */
export const csvLines = (rows, newline = '\r\n') =>
  rows.map((row) => row.map(toCell).join() + newline).join('');
