import { useQuery } from '@tanstack/react-query';
import { serverQueryKey } from '../sync/queries';
import useApi from './useApi';

/** An authenticated GET, fetched again when a sync finds changes. `options` go to react-query. */
export default function useServerQuery(path, params, options = {}) {
  const api = useApi();
  return useQuery({
    ...options,
    queryKey: serverQueryKey(path, params),
    queryFn: async () => (await api.get(path, { params })).data,
    enabled: Boolean(api) && (options.enabled ?? true),
  });
}
