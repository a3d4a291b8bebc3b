import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { toIso } from '../../rules/time/units';
import { machinePath } from '../api/createApi';
import KINDS, { machineIdsOf } from '../sync/edits/kinds';
import { serverQueryKey } from '../sync/queries';
import useApi from './useApi';
import useConnection from './useConnection';
import useEditsSince from './useEditsSince';

const BLANK = {
  endedAt: null,
  endedBy: null,
  type: null,
  slot: null,
  flavorName: null,
  text: null,
};

const toEntry = (edit) => ({
  ...BLANK,
  ...{ id: edit.id, at: toIso(edit.at), userId: edit.user.id, name: edit.user.name },
  ...KINDS[edit.kind].timelineEntry(edit),
  isPending: edit.status === 'waiting',
});

/** A machine's timeline, newest first, with what the user has added and not yet sent on top. */
export default function useTimeline(machineId) {
  const api = useApi();
  const { isOffline } = useConnection();
  const path = machinePath(machineId, '/timeline');
  const query = useInfiniteQuery({
    queryKey: serverQueryKey(path),
    queryFn: async ({ pageParam }) => (await api.get(path, { params: { cursor: pageParam } })).data,
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: Boolean(api) && !isOffline,
  });
  const edits = useEditsSince(
    query,
    (edit) => KINDS[edit.kind].timelineEntry && machineIdsOf(edit).includes(machineId),
  );

  const entries = useMemo(() => {
    const stored = query.data?.pages.flatMap((page) => page.entries) ?? [];
    const unseen = edits.filter((edit) => !stored.some(({ id }) => id === edit.id));
    return [...unseen.map(toEntry).reverse(), ...stored];
  }, [query.data, edits]);

  return {
    entries,
    isLoading: query.isLoading,
    /** False until the server's entries are there: without them, `entries` is not the whole. */
    isLoaded: query.data !== undefined,
    error: query.error,
    refetch: query.refetch,
    hasMore: query.hasNextPage,
    loadMore: () => query.fetchNextPage({ cancelRefetch: false }),
  };
}
