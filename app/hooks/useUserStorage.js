import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import useClientState from './useClientState';
import useToast from './useToast';

/** Like useState, but kept on the device for this user until sign-out. `initial` shows meanwhile. */
export default function useUserStorage(key, initial) {
  const session = useClientState((state) => state.session);
  const userId = session?.credentials.user.id;
  const queryClient = useQueryClient();
  const { show } = useToast();
  const [fallback] = useState(initial);
  const { data } = useQuery({
    queryKey: ['stored', userId, key],
    queryFn: () => session.storage.read(key),
    enabled: Boolean(session),
    staleTime: Infinity,
  });

  const setValue = useCallback(
    async (update) => {
      const queryKey = ['stored', userId, key];
      // An update must build on what was stored, not on `initial`.
      await queryClient.ensureQueryData({ queryKey, queryFn: () => session.storage.read(key) });
      const current = queryClient.getQueryData(queryKey) ?? fallback;
      const next = typeof update === 'function' ? update(current) : update;
      queryClient.setQueryData(queryKey, next);
      await session.storage
        .write(key, next)
        .catch(() => show('Not saved. This device is out of space.'));
    },
    [session, userId, key, fallback, queryClient, show],
  );

  return [data ?? fallback, setValue];
}
