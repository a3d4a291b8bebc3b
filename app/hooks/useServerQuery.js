import { useQuery } from '@tanstack/react-query';
import useApi from './useApi';
import useSession from './useSession';

export const serverQueryKey = (user, path, params) => ['server', user?.id, path, params];

/** An authenticated GET, fetched again when a sync finds changes. `options` go to react-query. */
export default function useServerQuery(path, params, options = {}) {
  const api = useApi();
  const { user } = useSession();
  return useQuery({
    ...options,
    queryKey: serverQueryKey(user, path, params),
    queryFn: async () => (await api.get(path, { params })).data,
    enabled: Boolean(api) && (options.enabled ?? true),
  });
}
