import { useEffect, useMemo } from 'react';
import { alertFilter, alertSearchText } from '../../rules/alerts/alertSearch';
import { compareNewestFirst, listKey } from '../sync/inboxCopy';
import { isLaidOver } from '../sync/outbox';
import remembered from '../utils/remembered';
import useClientState from './useClientState';
import useConnection from './useConnection';
import useSettled from './useSettled';

// Folding an alert's words for search costs far more than looking through them.
const textOf = remembered(alertSearchText);

/** The parameters that are set, as one object for as long as they stay the same. */
function useParams(filters) {
  const key = listKey(Object.fromEntries(Object.entries(filters).filter(([, value]) => value)));
  return [key, useMemo(() => Object.fromEntries(JSON.parse(key)), [key])];
}

/**
 * The alerts that match the parameters of `GET /alerts`, newest first. They come from the device's
 * copy, which the sync keeps current. The server's pages only reach further back.
 */
export default function useAlerts(filters) {
  const [key, params] = useParams(filters);
  const { isOffline, isLive } = useConnection();
  const { session, copy, list, hasCopy, isClearing, syncError } = useClientState((state) => ({
    session: state.session,
    copy: state.alerts,
    list: state.alertLists?.[key],
    hasCopy: state.hasAlerts,
    isClearing: state.edits.some((edit) => edit.kind === 'clearAlerts' && isLaidOver(edit)),
    syncError: state.error,
  }));
  const error = hasCopy ? list?.error : syncError;
  const isComplete = list?.nextCursor === null;

  const alerts = useMemo(() => {
    const matches = copy.filter(alertFilter(params, textOf));
    // Only the server knows which alerts a summary told of.
    if (params.summaryId) return matches.filter(({ id }) => list?.ids?.has(id));
    // Beyond the pages read, the copy holds only stray alerts, which would show with gaps.
    const end = list?.nextCursor && !list.error && !isOffline && list.oldest;
    return end ? matches.filter((alert) => compareNewestFirst(alert, end) <= 0) : matches;
  }, [copy, params, list, isOffline]);

  // The device's copy answers each keystroke. The server is asked when the typing pauses.
  const isTyping = useSettled(params.search) !== params.search;
  // While a clearing is on its way, each further page would be hidden as soon as it came.
  const mayLoad = hasCopy && !isOffline && !isComplete && !isTyping && !isClearing;
  // An empty page, or one whose alerts have all been cleared, gives the list no end to scroll to.
  const isWaiting = !error && (!list || list.isStalled || alerts.length === 0);
  useEffect(() => {
    if (mayLoad && isWaiting) session?.loadAlerts(params);
  }, [mayLoad, isWaiting, session, params, list]);

  const hasFailed = Boolean(list?.error);
  useEffect(() => {
    if (hasFailed && isLive) session?.loadAlerts(params);
  }, [hasFailed, isLive, session, params]);

  return {
    alerts,
    error,
    isOffline,
    isComplete,
    hasMore: !isComplete && !isOffline && !error,
    /** Also tries again after an error. */
    loadMore() {
      if (!hasCopy) session.syncAfresh({ reason: 'user' });
      else if (mayLoad) session.loadAlerts(params);
    },
  };
}
