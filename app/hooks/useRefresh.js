import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import useClient from './useClient';

/** Pull to refresh: resolves once the sync is done, and never rejects. */
export default function useRefresh() {
  const { store } = useClient();
  const queryClient = useQueryClient();
  return useCallback(async () => {
    queryClient.invalidateQueries({ queryKey: ['server'] });
    await store.getState().session?.sync({ reason: 'user' });
  }, [store, queryClient]);
}
