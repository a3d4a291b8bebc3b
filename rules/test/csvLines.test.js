import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { holds } from './support/seeded.js';
import { csvLines } from '../csvLines.js';

const FORMULA_SIGNS = [...'=+-@\t\r＝＋－＠'];

test('any text stays in its cell and is no formula, wherever a spreadsheet splits', () => {
  const text = fc.string({ unit: fc.constantFrom(...FORMULA_SIGNS, ...'a1é ,;"\n') });
  const rows = fc.array(fc.tuple(text, text, text));
  const splitEverywhere = { delimiter: [',', ';'], record_delimiter: ['\r\n', '\r', '\n'] };
  const marked = (cell) => (FORMULA_SIGNS.includes(cell[0]) ? `'${cell}` : cell);
  holds(
    fc.property(rows, (table) =>
      assert.deepEqual(
        parse(csvLines(table), splitEverywhere),
        table.map((row) => row.map(marked)),
      ),
    ),
  );
});

test('numbers, truths and blanks are written bare', () => {
  assert.equal(csvLines([[-1.5, 0, false, null, undefined, '']], '\n'), '-1.5,0,false,,,\n');
});
