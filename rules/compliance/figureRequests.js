import { LOG_LIMITS } from './cleaningLog.js';
import { toDay } from '../time/days.js';

// The checks on a request for figures, shared by the server and the app. Each returns what is
// wrong, or undefined.

export const MOST_REMARK_LENGTH = 500;

export const daysIn = ({ from, to }) => toDay(to) - toDay(from) + 1;

export function rangeFault(range, mostDays) {
  const days = daysIn(range);
  if (days < 1) return 'The first day must not be after the last';
  if (days > mostDays) return `A range has at most ${mostDays} days, not ${days}`;
}

export function logRequestFault({ machineIds, ...range }) {
  const { days, machineDays } = LOG_LIMITS;
  const size = machineIds.length * daysIn(range);
  const tooLarge = `A request covers at most ${machineDays} machine-days, not ${size}`;
  return rangeFault(range, days) ?? (size > machineDays ? tooLarge : undefined);
}

/** The `{from, to}` dates that a query for summaries asks for, or undefined for today. */
export function summaryRange({ date, from, to }) {
  if (date !== undefined) return { from: date, to: date };
  return from === undefined && to === undefined ? undefined : { from: from ?? to, to: to ?? from };
}

export const toDays = ({ from, to }) => ({ from: toDay(from), to: toDay(to) });

/** How many machines a page of the log has. */
export const logPageSize = (range) =>
  Math.min(LOG_LIMITS.machines, Math.floor(LOG_LIMITS.machineDays / daysIn(range)));

export const offencesFault = ({ machineId, accountId, storeNumber }) =>
  machineId === undefined && (accountId === undefined || storeNumber === undefined)
    ? 'Give a machineId, or an accountId and a storeNumber'
    : undefined;

/** Which of a user's machines a query asks about. */
export const scopeOf = (userId, { search, accountId, storeNumber, machineId }) => ({
  userId,
  search,
  accountId,
  storeNumber,
  machineIds: machineId && [machineId],
});
