import { isAxiosError, isCancel } from 'axios';

export const NO_CONNECTION = 'No connection';
export const SERVER_FAULT = 'The server had a problem. Try again in a moment.';
export const SESSION_ENDED = 'Your session has ended. Sign in again.';
const BLOCKED = 'Something between this device and the server blocked the request.';

// What a reverse proxy answers when the server behind it is down.
const PROXY_FAULTS = [502, 504];
// These say nothing against the request itself, which may be sent again later.
const NOT_NOW = [401, 408, 429];

export const statusOf = (error) => error.response?.status ?? 0;
export const isServerFault = (error) => statusOf(error) >= 500;

/** The API's own errors have a code. A proxy's or a firewall's have none. */
export const codeOf = (error) => error.response?.data?.code;

/** True when the API gave no answer: nothing did, or something else did in its place. */
export const isUnreachable = (error) =>
  isAxiosError(error) &&
  !isCancel(error) &&
  (statusOf(error) < 400 || PROXY_FAULTS.includes(statusOf(error)));

/** True when the API read the request and said no, so that sending it again is pointless. */
export const isRefusal = (error) =>
  Boolean(codeOf(error)) && !isServerFault(error) && !NOT_NOW.includes(statusOf(error));

/** What to tell the user. `refusals` holds the caller's own words for some codes or statuses. */
export function errorText(error, refusals = {}) {
  if (!isAxiosError(error)) return error.message;
  if (isUnreachable(error)) return NO_CONNECTION;
  const status = statusOf(error);
  const ownWords = refusals[codeOf(error)] ?? refusals[status];
  if (ownWords) return ownWords;
  if (isServerFault(error)) return SERVER_FAULT;
  // Only the end of a session cancels a request whose outcome is still wanted.
  if (status === 401 || isCancel(error)) return SESSION_ENDED;
  return codeOf(error) ? error.response.data.message : BLOCKED;
}
