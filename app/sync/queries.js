import { QueryCache, QueryClient } from '@tanstack/react-query';
import { MINUTE, SECOND } from '../../rules/time/units';
import { isServerFault, SERVER_FAULT } from '../api/errors';
import { copyOf } from './edits/kinds';

// react-query holds only what a screen reads on demand: figures, and one machine's past.

// Figures cost the server far more than a sync does, and a live fleet changes every second.
const REFRESH_EVERY = 5 * SECOND;
// Uptime and the date move on with no change for a sync to find. Every midnight is on this grid.
const CLOCK_STEP = 5 * MINUTE;

export const serverQueryKey = (path, params) => ['server', path, params];
export const SERVER_QUERIES = { queryKey: ['server'] };

const machineIdOf = ({ queryKey: [, path] }) =>
  decodeURIComponent(/^\/machines\/([^/]+)/.exec(path)?.[1] ?? '');

export const createQueryClient = (state) =>
  new QueryClient({
    // The sync routine knows about the network and the foreground, and sets off the refetches.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        const isNews = query.state.errorUpdateCount <= 1 || query.state.data === undefined;
        if (isServerFault(error) && isNews) state.setState({ toast: { text: SERVER_FAULT } });
      },
    }),
  });

const clockStep = ({ now }) => Math.floor(now / CLOCK_STEP);
const lastAccepted = ({ edits }) =>
  edits.findLast((e) => e.acceptedAt && copyOf(e) === 'fleet')?.id;

/** A machine's own queries follow its changes at once, and the others every few seconds. */
export function refreshQueriesOnChange(state, queryClient) {
  const refresh = (predicate, options) =>
    queryClient.invalidateQueries({ ...SERVER_QUERIES, predicate }, options);
  let pause = null;
  let isDue = false;
  function refreshFigures() {
    pause = isDue ? setTimeout(refreshFigures, REFRESH_EVERY) : null;
    if (isDue) refresh((query) => !machineIdOf(query), { cancelRefetch: false });
    isDue = false;
  }

  const unsubscribe = state.subscribe((now, before) => {
    const hasRecovered = before.error && !now.error;
    const isLater = before.now && clockStep(now) !== clockStep(before);
    if (hasRecovered || isLater || lastAccepted(now) !== lastAccepted(before)) refresh();
    if (now.changedIds === before.changedIds) return;
    refresh((query) => now.changedIds.has(machineIdOf(query)));
    isDue = true;
    if (!pause) refreshFigures();
  });
  return () => {
    unsubscribe();
    clearTimeout(pause);
  };
}
