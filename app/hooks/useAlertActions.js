import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { isUnread } from '../../rules/alerts/alertSearch';
import { isDueToClear } from '../../rules/alerts/bulkMarks';
import randomId from '../sync/randomId';
import { plural } from '../utils/format';
import useClient from './useClient';
import useEdit from './useEdit';
import useToast from './useToast';

export const isClearable = isDueToClear({ fixed: true });

const idsOf = (alerts) => alerts.map(({ id }) => id);

/**
 * What the user can do to their alerts, offline too. Each action looks at the state of that moment,
 * so the second half of a double tap finds nothing left to do.
 */
export default function useAlertActions() {
  const { state } = useClient();
  const edit = useEdit();
  const { show } = useToast();
  const [lastClearing, setLastClearing] = useState(null);
  // The screen stays mounted for days, and the offer to undo should not.
  useFocusEffect(useCallback(() => () => setLastClearing(null), []));

  const actions = useMemo(
    () => ({
      markRead(alert) {
        if (isUnread(alert)) edit('markAlerts', { ids: [alert.id], marks: { read: true } });
      },

      /** All alerts, or those of `{eventId}` or of `{summaryId, ids}`. */
      markAllRead(scope) {
        const { unread, alertsUpTo: upTo } = state.getState();
        if (unread === 0) return;
        edit('readAlerts', { upTo, ...scope });
        const count = unread - state.getState().unread;
        if (count > 0 && !scope?.summaryId) show(`${plural(count, 'alert')} marked read`);
      },

      clearRead() {
        const { alerts, alertsUpTo: upTo } = state.getState();
        const ids = idsOf(alerts.filter(isClearable));
        if (ids.length === 0) return;
        const clearing = randomId();
        edit('clearAlerts', { upTo, clearing });
        setLastClearing({ clearing, ids });
      },
    }),
    [state, edit, show],
  );

  function undoClearing() {
    edit('undoClearing', lastClearing);
    setLastClearing(null);
  }

  return { ...actions, undoClearing: lastClearing ? undoClearing : undefined };
}
