import useClientState from './useClientState';

/**
 * `setAccess(machineId, {watched?, muted?})`, and `setWatched(machineIds, watched)` for many (for
 * all, without IDs). Both show at once, and roll back with a toast if the server does not agree.
 */
export default function useMachineAccess() {
  return useClientState(({ session }) => ({
    setAccess: session?.setAccess,
    setWatched: session?.setWatched,
  }));
}
