import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { isUnread } from '../../rules/alerts/alertSearch';
import AlertControls from '../components/alerts/AlertControls';
import AlertList from '../components/alerts/AlertList';
import AlertListHeader from '../components/alerts/AlertListHeader';
import NoAlerts from '../components/alerts/NoAlerts';
import Screen from '../components/Screen';
import SearchBox from '../components/SearchBox';
import useAlertActions, { isClearable } from '../hooks/useAlertActions';
import useAlerts from '../hooks/useAlerts';
import useAlertScope from '../hooks/useAlertScope';
import useClientState from '../hooks/useClientState';
import useLayout from '../hooks/useLayout';
import useRefresh from '../hooks/useRefresh';
import { PER_EVENT } from '../sync/inboxCopy';
import { space } from '../theme';
import { formatCount } from '../utils/format';

function countsText({ unread, openAlerts }) {
  const unreadText = unread === 0 ? 'Nothing unread' : `${formatCount(unread)} unread`;
  return openAlerts > unread ? `${unreadText} · ${formatCount(openAlerts)} still open` : unreadText;
}

export default function AlertsScreen() {
  const navigation = useNavigation();
  const { scope, scopeName, chips, search, setScope, setChips, setSearch, showAll } =
    useAlertScope();
  const typed = search.trim();
  // A search or a link asks for particular alerts, so none is hidden in an event.
  const isFolded = !scopeName && typed === '';
  const filters = { ...scope, ...chips, search: typed, perEvent: isFolded && PER_EVENT };
  const list = useAlerts(filters);
  const { markRead, markAllRead, clearRead, undoClearing } = useAlertActions();
  const { subtitle, unread } = useClientState((state) => ({
    subtitle: state.hasAlerts ? countsText(state) : undefined,
    unread: state.unread,
  }));
  const layout = useLayout();

  const openAlert = useCallback(
    (alert) => {
      markRead(alert);
      navigation.navigate('MachineDetail', { machineId: alert.machineId });
    },
    [markRead, navigation],
  );

  // The buttons reach beyond the rows shown, so they are offered only where that is no surprise.
  function listActions() {
    const { eventId, summaryId, machineId } = scope;
    if (typed || chips.open || chips.critical || machineId) return {};
    if (scopeName) {
      const ids = summaryId && list.alerts.map(({ id }) => id);
      const onPress = () => markAllRead({ eventId, summaryId, ids });
      return { markAllRead: { onPress, disabled: list.isComplete && !list.alerts.some(isUnread) } };
    }
    if (list.alerts.length === 0 && !undoClearing) return {};
    return {
      markAllRead: { onPress: () => markAllRead(), disabled: unread === 0 },
      clearRead: { onPress: clearRead, disabled: !list.alerts.some(isClearable) },
    };
  }

  // A phone on its side has height for one line of controls.
  const isShort = layout.isShort && layout.isWide;
  const searchBox = (
    <SearchBox
      label="Search alerts"
      placeholder="Store, machine or flavor"
      value={search}
      onChange={setSearch}
      style={isShort && styles.inlineSearch}
    />
  );
  const isFiltered = typed !== '' || Object.values(chips).some(Boolean);

  return (
    <Screen
      title="Alerts"
      subtitle={subtitle}
      onRefresh={useRefresh()}
      headerContent={!isShort && searchBox}
    >
      <AlertControls chips={chips} onChange={setChips} scope={scopeName} onLeaveScope={showAll}>
        {isShort && searchBox}
      </AlertControls>
      <AlertList
        question={JSON.stringify(filters)}
        list={list}
        chips={chips}
        isFolded={isFolded}
        onOpen={openAlert}
        onShowEvent={(event) => setScope({ event })}
        onReadEvent={(eventId) => markAllRead({ eventId })}
        header={<AlertListHeader {...listActions()} onUndo={undoClearing} />}
        empty={
          <NoAlerts
            list={list}
            isFiltered={isFiltered || Boolean(scopeName)}
            isSummary={Boolean(scope.summaryId) && !(isFiltered && list.isComplete)}
            onShowAll={showAll}
            onShowOpen={() => setChips({ open: true })}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ inlineSearch: { flex: 1, marginLeft: space.lg } });
