import { useMemo } from 'react';
import { SECOND } from '../../rules/time/units';
import { machinePath } from '../api/createApi';
import { layOver } from '../sync/edits/kinds';
import useConnection from './useConnection';
import useEditsSince from './useEditsSince';
import useServerQuery from './useServerQuery';

/** `data` is the reply of `GET /machines/:id`. `cleanings` has the unsent ones too, offline as well. */
export default function useMachineDetail(machineId) {
  const { isOffline } = useConnection();
  const query = useServerQuery(machinePath(machineId), undefined, {
    enabled: !isOffline,
    // A heartbeat is not a change that a sync would find.
    refetchInterval: 30 * SECOND,
  });
  const edits = useEditsSince(query, (edit) => edit.machineId === machineId);
  const { data, error, refetch } = query;
  return useMemo(() => {
    const cleanings = layOver('cleanings', data?.cleanings ?? [], edits);
    return { data: data && { ...data, cleanings }, cleanings, error, refetch };
  }, [data, edits, error, refetch]);
}
