import { MINUTE } from '../../rules/time/units';
import useConnection from './useConnection';
import useServerQuery from './useServerQuery';

const sum = (summaries, field) => summaries.reduce((total, summary) => total + summary[field], 0);

/** Cleanings credited and expected on each machine's own today, or why they are missing. */
export default function useTodaysCleaning(enabled) {
  const { isOffline } = useConnection();
  const { data, isError } = useServerQuery('/daily-summaries', undefined, {
    enabled: enabled && !isOffline,
    // Midnight in a store is not a change that any event tells of.
    refetchInterval: 5 * MINUTE,
  });
  return {
    today: data && {
      credited: sum(data.summaries, 'cleaningsCredited'),
      expected: sum(data.summaries, 'cleaningsExpected'),
    },
    missing: isOffline || isError ? 'Shown when the server can be reached' : 'Loading…',
  };
}
