import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MINUTE } from '../../rules/time/units';
import AlertListFooter from '../components/alerts/AlertListFooter';
import AlertListHeader from '../components/alerts/AlertListHeader';
import AlertRow from '../components/alerts/AlertRow';
import Chip from '../components/Chip';
import ChipRow from '../components/ChipRow';
import EmptyState from '../components/EmptyState';
import ErrorState from '../components/ErrorState';
import List from '../components/List';
import LoadingState from '../components/LoadingState';
import Screen from '../components/Screen';
import SearchBox from '../components/SearchBox';
import Text from '../components/Text';
import useAlertActions from '../hooks/useAlertActions';
import useAlerts from '../hooks/useAlerts';
import useClientState from '../hooks/useClientState';
import useHeldWhileTouched from '../hooks/useHeldWhileTouched';
import useLayout from '../hooks/useLayout';
import useRefresh from '../hooks/useRefresh';
import { space } from '../theme';
import { dayOf, formatCount, formatDayHeading } from '../utils/format';

const CHIPS = { unread: 'Unread', open: 'Still open', critical: 'Critical' };
const NO_FILTERS = { search: '', unread: false, open: false, critical: false };
// The server stops counting here.
const MOST_COUNTED = 10_000;

// Working out a day is dear, and a live list is rebuilt on every change.
const days = new WeakMap();
const dayOfAlert = (alert) => days.get(alert) ?? days.set(alert, dayOf(alert.createdAt)).get(alert);

const withDayHeadings = (alerts) =>
  alerts.flatMap((alert, index) =>
    index > 0 && dayOfAlert(alerts[index - 1]) === dayOfAlert(alert)
      ? alert
      : [{ id: dayOfAlert(alert), headingAt: alert.createdAt }, alert],
  );

const unreadText = (count) =>
  count === 0 ? 'Nothing unread' : `${formatCount(count)}${count < MOST_COUNTED ? '' : '+'} unread`;

export default function AlertsScreen() {
  const navigation = useNavigation();
  const [filters, setFilters] = useState(NO_FILTERS);
  const { alerts, isLoading, isOffline, hasMore, error, loadMore, markRead } = useAlerts(filters);
  const { markAllRead, clearRead } = useAlertActions();
  const refresh = useRefresh();
  // Rows tell time in minutes, so they need not be drawn again on every sync.
  const { now, unread, heldBack, hasAny, isKnown } = useClientState((state) => ({
    now: Math.floor(state.now / MINUTE) * MINUTE,
    unread: state.unread,
    heldBack: state.heldBack,
    hasAny: state.alerts.length > 0,
    isKnown: state.hasAlerts,
  }));
  const layout = useLayout();
  const isShort = layout.isShort && layout.isWide;
  const [held, touchHandlers] = useHeldWhileTouched(alerts);
  const steadyAlerts = held.length > 0 ? held : alerts;
  const items = useMemo(() => withDayHeadings(steadyAlerts), [steadyAlerts]);
  const isFiltered = Object.values(filters).some(Boolean);

  const openAlert = useCallback(
    (alert) => {
      if (!alert.read) markRead(alert.id);
      navigation.navigate('MachineDetail', { machineId: alert.machineId });
    },
    [markRead, navigation],
  );

  const renderItem = ({ item }) =>
    item.headingAt ? (
      <Text variant="heading" level={2} style={styles.day}>
        {formatDayHeading(item.headingAt, undefined, now)}
      </Text>
    ) : (
      <AlertRow alert={item} now={now} onPress={openAlert} />
    );

  function renderEmpty() {
    if (isLoading) return <LoadingState label={isFiltered ? 'Searching' : 'Loading alerts'} />;
    if (error) {
      return <ErrorState title="Alerts could not be loaded" onRetry={loadMore} />;
    }
    if (isFiltered) {
      return (
        <EmptyState
          icon="search"
          title="No alerts match"
          message={isOffline ? 'Only the alerts saved on this device were searched.' : undefined}
          action={{ label: 'Show all alerts', onPress: () => setFilters(NO_FILTERS) }}
        />
      );
    }
    return (
      <EmptyState
        icon="bell"
        tone="ok"
        title="No alerts"
        message="When a machine goes offline, needs cleaning or has a flavor problem, it shows here."
      />
    );
  }

  // These act on the whole history, which would surprise anyone looking at a part of it.
  const actions = hasAny &&
    !(filters.search || filters.open || filters.critical) && {
      markAllRead: { ...markAllRead, disabled: isOffline || unread === 0 },
      clearRead: { ...clearRead, disabled: isOffline },
    };

  // A phone on its side has height for one line of controls.
  const searchBox = (
    <SearchBox
      label="Search alerts"
      placeholder="Store, machine or flavor"
      value={filters.search}
      onChange={(search) => setFilters({ ...filters, search })}
      style={isShort && styles.inlineSearch}
    />
  );

  return (
    <Screen
      title="Alerts"
      subtitle={isKnown ? unreadText(unread) : undefined}
      onRefresh={refresh}
      headerContent={!isShort && searchBox}
    >
      <View style={[styles.controls, isShort && styles.oneLine]}>
        {isShort && searchBox}
        <ChipRow>
          {Object.entries(CHIPS).map(([name, label]) => (
            <Chip
              key={name}
              label={label}
              selected={filters[name]}
              onPress={() => setFilters({ ...filters, [name]: !filters[name] })}
            />
          ))}
        </ChipRow>
      </View>
      <View style={styles.list} {...touchHandlers}>
        <List
          // A new question starts at the top.
          key={JSON.stringify(filters)}
          data={items}
          extraData={now}
          keyExtractor={({ id }) => id}
          getItemType={({ headingAt }) => (headingAt ? 'heading' : 'alert')}
          renderItem={renderItem}
          onEndReached={() => hasMore && loadMore()}
          onEndReachedThreshold={2}
          maintainVisibleContentPosition={{ autoscrollToTopThreshold: space.xxl }}
          ListHeaderComponent={<AlertListHeader heldBack={heldBack} {...actions} />}
          ListEmptyComponent={renderEmpty()}
          ListFooterComponent={
            alerts.length > 0 ? (
              <AlertListFooter
                hasMore={hasMore}
                hasFailed={Boolean(error)}
                isOffline={isOffline}
                onRetry={loadMore}
              />
            ) : null
          }
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  oneLine: { flexDirection: 'row', alignItems: 'center' },
  inlineSearch: { flex: 1, marginLeft: space.lg },
  controls: { paddingTop: space.sm, paddingBottom: space.xs },
  list: { flex: 1 },
  day: { marginTop: space.xs, marginBottom: -space.xs },
});
