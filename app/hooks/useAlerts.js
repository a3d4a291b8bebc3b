import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { alertFilter } from '../../rules/alerts/alertSearch';
import { compareNewestFirst } from '../sync/inboxCopy';
import useClientState from './useClientState';
import useConnection from './useConnection';

// The device's copy answers each keystroke. The server is asked when the typing pauses.
const TYPING_PAUSE = 300;

function useSettled(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}

/**
 * The alerts that match the filters of `GET /alerts`, newest first. They come from the device's
 * copy, which the sync keeps current. The server's pages only reach further back.
 */
export default function useAlerts({ unread, open, critical, machineId, search = '' } = {}) {
  const { isOffline } = useConnection();
  const { session, copy, edition, hasCopy, syncError } = useClientState((state) => ({
    session: state.session,
    copy: state.alerts,
    edition: state.alertsEdition,
    hasCopy: state.hasAlerts,
    syncError: state.error,
  }));
  const isTyping = useSettled(search) !== search;
  const params = Object.fromEntries(
    Object.entries({ unread, open, critical, machineId, search: search.trim() }).filter(
      ([, value]) => value,
    ),
  );

  const pages = useInfiniteQuery({
    queryKey: ['alerts', session?.credentials.user.id, edition, params],
    queryFn: ({ pageParam }) => session.loadAlerts({ ...params, cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: Infinity,
    enabled: hasCopy && !isOffline && !isTyping,
  });
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = pages;

  // Beyond the pages read, the copy holds only stray alerts, which would show with gaps.
  const oldest = hasNextPage && !isOffline && data.pages.findLast((page) => page.oldest)?.oldest;
  const alerts = useMemo(() => {
    const matches = copy.filter(alertFilter({ unread, open, critical, machineId, search }));
    return oldest ? matches.filter((alert) => compareNewestFirst(alert, oldest) <= 0) : matches;
  }, [copy, unread, open, critical, machineId, search, oldest]);

  // An empty page, or one whose alerts have all been cleared, gives the list no end to scroll to.
  const canLoad = hasNextPage && !isFetching && !isOffline;
  const isStalled = canLoad && !isError && (alerts.length === 0 || !data.pages.at(-1).oldest);
  useEffect(() => {
    if (isStalled) fetchNextPage();
  }, [isStalled, data, fetchNextPage]);

  const error = hasCopy ? pages.error : syncError;
  const isExpectingMore = !isOffline && !error && (!data || hasNextPage);
  return {
    alerts,
    error,
    isOffline,
    isLoading: alerts.length === 0 && isExpectingMore,
    hasMore: isExpectingMore,
    /** Also tries again after an error. */
    loadMore() {
      if (!hasCopy) session.sync({ reason: 'user' });
      else if (canLoad) fetchNextPage();
      else if (isError && !isFetching) pages.refetch();
    },
    markRead: session?.markRead,
  };
}
