import useClientState from './useClientState';

/** `syncedAt` is the server's time of the last sync in milliseconds, or null. */
export default function useConnection() {
  return useClientState(({ hasNetwork, isUnreachable, now }) => ({
    isOffline: !hasNetwork || isUnreachable,
    syncedAt: now,
  }));
}
