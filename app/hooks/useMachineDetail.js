import { SECOND } from '../../rules/time/units';
import { machinePath } from '../api/createApi';
import useConnection from './useConnection';
import useServerQuery from './useServerQuery';

/** `data` is the reply of `GET /machines/:id`. */
export default function useMachineDetail(machineId) {
  const { isOffline } = useConnection();
  const { data, dataUpdatedAt, error, isLoading } = useServerQuery(
    machinePath(machineId),
    undefined,
    {
      enabled: !isOffline,
      // A heartbeat is not a change that a sync would find.
      refetchInterval: 30 * SECOND,
    },
  );
  return { data, cleanings: data?.cleanings ?? [], dataUpdatedAt, error, isLoading };
}
