import { useCallback, useEffect } from 'react';
import { isTicked, makeTick, standingTicks } from '../utils/restock';
import useFleet from './useFleet';
import useUserStorage from './useUserStorage';

const useStoredTicks = () => useUserStorage('restockTicks', {});

export default function useRestockTicks() {
  const [ticks, setTicks] = useStoredTicks();
  const { now } = useFleet();
  return {
    isDone: useCallback((item) => isTicked(item, ticks, now), [ticks, now]),
    setDone: useCallback(
      (item, done) =>
        setTicks(({ [item.key]: replaced, ...others }) =>
          done ? { ...others, [item.key]: makeTick(item, now) } : others,
        ),
      [setTicks, now],
    ),
  };
}

/** Forgets a tick once its machine reports the refill, whichever screen is open then. */
export function useTickCleanup() {
  const [ticks, setTicks] = useStoredTicks();
  const { byId, now } = useFleet();
  useEffect(() => {
    if (now === null) return;
    const standing = standingTicks(ticks, byId, now);
    if (Object.keys(standing).length === Object.keys(ticks).length) return;
    setTicks((latest) => standingTicks(latest, byId, now));
  }, [ticks, byId, now, setTicks]);
}
