import useClientState from './useClientState';

/**
 * - `isOffline`: the server cannot be reached.
 * - `isStale`: that, or syncs fail or hang. The banner is up.
 * - `isLive`: a sync has confirmed what is shown. Only then may a screen say that all is well.
 */
export default function useConnection() {
  return useClientState(({ hasNetwork, isUnreachable, isFailing, isConfirmed }) => ({
    isOffline: !hasNetwork || isUnreachable,
    isStale: !hasNetwork || isFailing,
    isLive: hasNetwork && !isFailing && isConfirmed,
  }));
}
