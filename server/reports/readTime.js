import { parseISO } from 'date-fns/parseISO';
import { DAY, SECOND, toIso } from '../../rules/time/units.js';

// date-fns takes much else for a time, such as "25" or an offset that it cannot read.
const SHAPE =
  /^(\d{4}[-/]?\d\d[-/]?\d\d)(?:[T ]+(\d\d:?\d\d(?::?\d\d(?:[.,]\d+)?)?) *(?:(Z|UTC|GMT)|(?:UTC|GMT)?([+-](?:0\d|1[0-4])(?::?\d\d)?))?)?$/;
// As seconds, these would be in 1970.
const PACKED_DATE = /^20\d{6}$/;
const COUNT = /^\d+(\.\d+)?(E\+?\d+)?$/;
// As seconds this is in the year 5138, and as milliseconds in 1973.
const LEAST_MILLISECONDS = 1e11;
const LATEST = Date.UTC(9999, 11, 31);

function fromCount(count) {
  const ms = Math.round(count < LEAST_MILLISECONDS ? count * SECOND : count);
  return ms <= LATEST ? toIso(ms) : undefined;
}

/**
 * A time in any spelling that has one meaning, as the rules take it: ISO 8601 with an offset, or
 * `{wallClock}` when it has none. A date alone is the end of that day, if `mayBeDate`.
 * Returns undefined for anything else.
 */
export function readTime(value, { mayBeDate = false } = {}) {
  if (typeof value !== 'string' && typeof value !== 'number') return undefined;
  const text = String(value).trim().toUpperCase();
  if (COUNT.test(text) && !(mayBeDate && PACKED_DATE.test(text))) return fromCount(Number(text));
  const [, date, clock, utc, offset] = SHAPE.exec(text) ?? [];
  if (!date || (!clock && !mayBeDate)) return undefined;
  const ms = parseISO(`${date.replaceAll('/', '-')}T${clock ?? '00'}${offset ?? 'Z'}`).getTime();
  if (!(ms <= LATEST)) return undefined;
  if (!clock) return { wallClock: ms + DAY - 1 };
  return utc || offset ? toIso(ms) : { wallClock: ms };
}
