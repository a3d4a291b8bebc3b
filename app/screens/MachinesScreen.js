import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MachineDetail from '../components/detail/MachineDetail';
import EmptyState from '../components/EmptyState';
import FleetGate from '../components/machines/FleetGate';
import ListHeader from '../components/machines/ListHeader';
import MachineList from '../components/machines/MachineList';
import Screen from '../components/Screen';
import SearchBox from '../components/SearchBox';
import useConnection from '../hooks/useConnection';
import useFleet from '../hooks/useFleet';
import useFocusJump from '../hooks/useFocusJump';
import useHeldWhileTouched from '../hooks/useHeldWhileTouched';
import useLayout from '../hooks/useLayout';
import useMachineQuery from '../hooks/useMachineQuery';
import useSession from '../hooks/useSession';
import useSettled from '../hooks/useSettled';
import useSorted from '../hooks/useSorted';
import { space, themedStyles } from '../theme';
import { formatCount, plural } from '../utils/format';
import { searchOf, selectMachines, SORTS } from '../utils/machineList';

const NO_MATCHES = [];

function countText(shown, total) {
  if (total === 0) return undefined;
  const all = plural(total, 'machine');
  return shown === total ? all : `${formatCount(shown)} of ${all}`;
}

/**
 * The machine beside the list on a tablet. It follows each new search or filter, but stays while
 * it is worked on, also when that takes it off the list.
 */
function useSelection(matches, query, byId) {
  const [selection, setSelection] = useState({});
  let { id } = selection;
  // The detail is slow to draw, and asks the server, so it waits for a pause in the typing.
  const isTyping = useSettled(query.search) !== query.search;
  if ((selection.key !== query.key && !isTyping) || !byId.has(id)) {
    const isListed = matches.some(({ machine }) => machine.id === id);
    if (!isListed || query.addedId) id = matches[0]?.machine.id;
    if (id !== selection.id || query.key !== selection.key) setSelection({ key: query.key, id });
  }
  return [id, useCallback((chosen) => setSelection(({ key }) => ({ key, id: chosen })), [])];
}

/** A machine that was just added comes first, as it would be out of sight in a long list. */
function useListOrder({ assessments, byId }, { order, addedId }) {
  const all = useSorted(assessments, SORTS[order.sort].compare);
  return useMemo(() => {
    const added = byId.get(addedId);
    return added ? [added, ...all.filter((each) => each !== added)] : all;
  }, [all, byId, addedId]);
}

export default function MachinesScreen() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const { isOffline } = useConnection();
  const userId = useSession().user?.id;
  const [fleet, touchHandlers] = useHeldWhileTouched(useFleet());
  const { assessments } = fleet;
  const query = useMachineQuery();
  const { search, setSearch, filters, order } = query;
  const sorted = useListOrder(fleet, query);
  const matches = useMemo(
    () => selectMachines(sorted, { search, filters, userId }),
    [sorted, search, filters, userId],
  );
  const [selectedId, select] = useSelection(isWide ? matches : NO_MATCHES, query, fleet.byId);
  const detailId = useDeferredValue(selectedId);
  const [focusDetail, detailProps] = useFocusJump();
  const open = useCallback(
    (machineId) => {
      if (!isWide) return navigation.navigate('MachineDetail', { machineId });
      select(machineId);
      focusDetail();
    },
    [isWide, select, focusDetail, navigation],
  );
  const addMachine = useCallback(() => navigation.navigate('AddMachine'), [navigation]);

  const searchBox = (
    <SearchBox
      label="Search machines"
      placeholder="Store, town, machine or account"
      value={search}
      onChange={setSearch}
      onFocus={() => searchOf(sorted)}
    />
  );
  const hasSearchInHeader = !isWide && assessments.length > 0;

  return (
    <Screen
      title="Machines"
      subtitle={countText(matches.length, assessments.length)}
      actions={[{ icon: 'plus', label: 'Add machine', disabled: isOffline, onPress: addMachine }]}
      headerContent={hasSearchInHeader && searchBox}
      onRefresh={fleet.refresh}
      fullWidth
    >
      <FleetGate>
        <View style={styles.panes}>
          <View style={isWide ? styles.listPane : styles.pane}>
            {isWide && <View style={styles.search}>{searchBox}</View>}
            <MachineList
              matches={matches}
              now={fleet.now}
              queryKey={query.key}
              byStore={order.byStore}
              selectedId={isWide ? selectedId : undefined}
              onOpen={open}
              touchHandlers={touchHandlers}
              header={<ListHeader assessments={assessments} matches={matches} query={query} />}
              empty={
                <EmptyState
                  icon="search"
                  title="No machines match"
                  message="Search looks at the machine ID, the store, the account, the address and the territory."
                  action={{
                    label: 'Show all machines',
                    variant: 'secondary',
                    onPress: query.clear,
                  }}
                />
              }
            />
          </View>
          {isWide && selectedId && (
            <View style={styles.pane} {...detailProps}>
              {detailId && <MachineDetail key={detailId} machineId={detailId} hasTitle />}
            </View>
          )}
        </View>
      </FleetGate>
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    pane: { flex: 1 },
    listPane: { width: 368, borderRightWidth: 1, borderRightColor: colors.hairline },
    search: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
  }),
);
