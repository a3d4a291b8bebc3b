import { useMemo } from 'react';
import useEdit from './useEdit';

/** `setAccess(machineId, {watched} | {muted})`, and `setWatched(machineIds, watched)` for many. */
export default function useMachineAccess() {
  const edit = useEdit();
  return useMemo(() => {
    const setWatched = (machineIds, watched) => edit('watch', { machineIds, watched });
    const setAccess = (machineId, { watched, ...mute }) =>
      watched === undefined
        ? edit('mute', { machineId, ...mute })
        : setWatched([machineId], watched);
    return { setAccess, setWatched };
  }, [edit]);
}
