import { AxiosError, isAxiosError, isCancel } from 'axios';

export const NO_CONNECTION = 'No connection';
export const SERVER_FAULT = 'The server had a problem. Try again in a moment.';

// What a reverse proxy answers when the server behind it is down.
const PROXY_FAULTS = [502, 504];

export const statusOf = (error) => error.response?.status ?? 0;
export const isTimeout = (error) => error.code === AxiosError.ECONNABORTED;
export const isServerFault = (error) => statusOf(error) >= 500;

/** True when the API gave no answer: nothing did, or something else did in its place. */
export const isUnreachable = (error) =>
  isAxiosError(error) &&
  !isCancel(error) &&
  (statusOf(error) < 400 || PROXY_FAULTS.includes(statusOf(error)));

/** What to tell the user. `refusals` holds the caller's own words for some statuses. */
export function errorText(error, refusals = {}) {
  if (isUnreachable(error)) return NO_CONNECTION;
  if (isServerFault(error)) return SERVER_FAULT;
  return refusals[statusOf(error)] ?? error.response?.data?.message ?? error.message;
}
