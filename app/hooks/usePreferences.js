import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { mergePreferences } from '../../rules/alerts/preferences';
import { errorText } from '../api/errors';
import useApi from './useApi';
import useServerQuery, { serverQueryKey } from './useServerQuery';
import useSession from './useSession';
import useToast from './useToast';

const PATH = '/preferences';

/** `update(fields)` shows at once, and rolls back with a toast if it is not saved. */
export default function usePreferences() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { show } = useToast();
  const queryKey = serverQueryKey(useSession().user, PATH);
  const { data, error, refetch } = useServerQuery(PATH);

  const { mutate } = useMutation({
    mutationKey: queryKey,
    // One at a time, so that the last tap wins.
    scope: { id: PATH },
    mutationFn: (fields) => api.put(PATH, fields),
    async onSuccess(reply) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, reply.data);
    },
    onError: (failure) => show(`Not saved. ${errorText(failure)}`),
  });
  const unsaved = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: ({ state }) => state.variables,
  });

  return {
    preferences: data && unsaved.reduce(mergePreferences, data),
    error,
    refetch,
    update: mutate,
  };
}
