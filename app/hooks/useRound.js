import { useCallback, useMemo } from 'react';
import useUserStorage from './useUserStorage';

const NO_STORES = [];

/** The stores of today's round, by `storeIdOf`. They stay on the device until they are taken off. */
export default function useRound() {
  const [stored, setStored] = useUserStorage('round', NO_STORES);
  return {
    storeIds: useMemo(() => new Set(stored), [stored]),
    setChosen: useCallback(
      (ids, isChosen) =>
        setStored((earlier) => {
          const next = new Set(earlier);
          for (const id of ids) next[isChosen ? 'add' : 'delete'](id);
          return [...next];
        }),
      [setStored],
    ),
  };
}
