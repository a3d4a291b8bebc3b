import useClientState from './useClientState';
import useRefresh from './useRefresh';

/** `now` is null until there is a cache or a reply. */
export default function useFleet() {
  const fleet = useClientState(({ assessments, byId, now, error }) => ({
    assessments,
    byId,
    now,
    isLoading: now === null && !error,
    error,
  }));
  return { ...fleet, refresh: useRefresh() };
}
