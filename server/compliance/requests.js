import { Readable } from 'node:stream';
import { rangeFault, scopeOf, toDays } from '../../rules/compliance/figureRequests.js';
import { invalidInput } from '../errors.js';

// What the compliance routes share.

/** The days of a range of dates, which is refused if it has more than `mostDays`. */
export function checkedDays(range, mostDays) {
  const fault = rangeFault(range, mostDays);
  if (fault) throw invalidInput(fault);
  return toDays(range);
}

export const requestedScope = ({ session, query }) => scopeOf(session.userId, query);

/** `parts` yields the file's text. */
export function sendCsv(reply, fileName, parts) {
  reply.type('text/csv; charset=utf-8');
  reply.header('content-disposition', `attachment; filename="${fileName}.csv"`);
  return Readable.from(parts, { objectMode: false });
}
