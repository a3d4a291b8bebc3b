import { cleaningCounts } from '../utils/compliance';
import useConnection from './useConnection';
import useFigures from './useFigures';

/**
 * The one figure for today, of each store's own today, or in `missing` why there is none. `params`
 * narrow it to a search or an account.
 */
export default function useTodaysCleaning(isWanted, params) {
  const { isStale } = useConnection();
  const { data, error, isOutdated } = useFigures(
    '/daily-summaries',
    { combined: true, ...params },
    isWanted,
  );
  // An old figure may stay only while the banner says that it is old.
  const isShown = data && !isOutdated && (!error || isStale);
  return {
    today: isShown ? cleaningCounts(data.summaries) : undefined,
    missing: isStale || error ? 'Shown when the server answers' : 'Loading…',
  };
}
