import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { SERVER_QUERIES } from '../sync/queries';
import useClient from './useClient';

/** Pull to refresh: gives up on whatever hangs, and resolves once a new sync is done. */
export default function useRefresh() {
  const { state } = useClient();
  const queryClient = useQueryClient();
  return useCallback(async () => {
    await queryClient.cancelQueries(SERVER_QUERIES);
    queryClient.invalidateQueries(SERVER_QUERIES);
    await state.getState().session?.syncAfresh({ reason: 'user' });
  }, [state, queryClient]);
}
