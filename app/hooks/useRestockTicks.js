import { useCallback, useEffect } from 'react';
import { isTicked, makeTick, standingTicks } from '../utils/ticks';
import useFleet from './useFleet';
import useUserStorage from './useUserStorage';

const useStoredTicks = () => useUserStorage('restockTicks', {});

export default function useTicks() {
  const [ticks, setTicks] = useStoredTicks();
  const { now } = useFleet();
  return {
    isDone: useCallback((task) => isTicked(task, ticks, now), [ticks, now]),
    setDone: useCallback(
      (task, done) =>
        setTicks(({ [task.key]: replaced, ...others }) =>
          done ? { ...others, [task.key]: makeTick(task, now) } : others,
        ),
      [setTicks, now],
    ),
  };
}

/** Forgets a tick once its machine reports the work, whichever screen is open then. */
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
