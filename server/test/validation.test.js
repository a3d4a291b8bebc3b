import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isExists } from 'date-fns/isExists';
import { time } from '../http/schemas.js';
import { compileSchema } from '../http/validation.js';

const twoDigits = (count) => Array.from({ length: count }, (_, n) => String(n).padStart(2, '0'));

test('a date or a time is valid exactly when its day exists', () => {
  const isTime = compileSchema({ schema: time });
  const isDate = compileSchema({ schema: { type: 'string', format: 'date' } });
  for (let year = 1900; year <= 2400; year++) {
    for (const month of twoDigits(14)) {
      for (const day of twoDigits(33)) {
        const [date, exists] = [`${year}-${month}-${day}`, isExists(year, month - 1, Number(day))];
        assert.equal(isDate(date), exists, date);
        assert.equal(isTime(`${date}T14:00:00Z`), exists, date);
      }
    }
  }
});
