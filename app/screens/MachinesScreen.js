import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MachineDetail from '../components/detail/MachineDetail';
import EmptyState from '../components/EmptyState';
import FilterChips from '../components/machines/FilterChips';
import FleetGate from '../components/machines/FleetGate';
import ListToolbar from '../components/machines/ListToolbar';
import MachineList from '../components/machines/MachineList';
import Screen from '../components/Screen';
import SearchBox from '../components/SearchBox';
import useConnection from '../hooks/useConnection';
import useFleet from '../hooks/useFleet';
import useFocusJump from '../hooks/useFocusJump';
import useHeldWhileTouched from '../hooks/useHeldWhileTouched';
import useLayout from '../hooks/useLayout';
import useMachineQuery from '../hooks/useMachineQuery';
import { space, themedStyles } from '../theme';
import { formatCount, plural } from '../utils/format';
import { selectMachines, SORTS, storeParams } from '../utils/machineList';

function countText(shown, total) {
  if (total === 0) return undefined;
  const all = plural(total, 'machine');
  return shown === total ? all : `${formatCount(shown)} of ${all}`;
}

/** The machine beside the list on a tablet: the first under each filter, until one is chosen. */
function useSelection(matches, filter, byId) {
  const [selection, setSelection] = useState(null);
  const isCurrent = selection?.filter === filter && byId.has(selection.id);
  if (!isCurrent && matches.length > 0) setSelection({ filter, id: matches[0].machine.id });
  const select = useCallback((id) => setSelection({ filter, id }), [filter]);
  return [isCurrent ? selection.id : undefined, select];
}

export default function MachinesScreen() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isWide, isShort } = useLayout();
  const { isOffline } = useConnection();
  const [fleet, touchHandlers] = useHeldWhileTouched(useFleet());
  const { search, setSearch, filters, toggleFilter, order, setOrder, clear } = useMachineQuery();
  const filter = filters.join(',');

  const { assessments, byId } = fleet;
  const sorted = useMemo(() => SORTS[order.sort].apply(assessments), [assessments, order.sort]);
  const matches = useMemo(
    () => selectMachines(sorted, { search, filters }),
    [sorted, search, filters],
  );
  const [selectedId, select] = useSelection(matches, filter, byId);
  const [focusDetail, detailProps] = useFocusJump();
  const open = useCallback(
    (machineId) => {
      if (!isWide) return navigation.navigate('MachineDetail', { machineId });
      select(machineId);
      focusDetail();
    },
    [isWide, select, focusDetail, navigation],
  );
  const openRestock = () =>
    navigation.navigate('Restock', { filter: filter || undefined, search: search || undefined });

  const searchBox = (
    <SearchBox
      label="Search machines"
      placeholder="Machine ID, store or account"
      value={search}
      onChange={setSearch}
    />
  );
  const chips = (
    <View style={styles.chips}>
      <FilterChips matches={matches} filters={filters} onToggle={toggleFilter} />
    </View>
  );
  const hasSearchInHeader = !isWide && assessments.length > 0;

  return (
    <Screen
      title="Machines"
      subtitle={countText(matches.length, assessments.length)}
      actions={[
        {
          icon: 'plus',
          label: 'Add machine',
          disabled: isOffline,
          onPress: () => navigation.navigate('AddMachine'),
        },
      ]}
      headerContent={hasSearchInHeader && searchBox}
      onRefresh={fleet.refresh}
      fullWidth
    >
      <FleetGate>
        <View style={styles.panes}>
          <View style={isWide ? styles.listPane : styles.pane}>
            {isWide && <View style={styles.search}>{searchBox}</View>}
            {!isShort && chips}
            <MachineList
              matches={matches}
              fleet={fleet}
              queryKey={JSON.stringify([search, filter, order])}
              byStore={order.byStore}
              selectedId={isWide ? selectedId : undefined}
              onOpen={open}
              onRestockStore={(machine) => navigation.navigate('Restock', storeParams(machine))}
              touchHandlers={touchHandlers}
              header={
                <>
                  {isShort && chips}
                  {matches.length > 0 && (
                    <ListToolbar order={order} onOrder={setOrder} onRestock={openRestock} />
                  )}
                </>
              }
              empty={
                <EmptyState
                  icon="search"
                  title="No machines match"
                  message="Search looks at the machine ID, the store number and the account name."
                  action={{ label: 'Show all machines', variant: 'secondary', onPress: clear }}
                />
              }
            />
          </View>
          {isWide && selectedId && (
            <View style={styles.pane} {...detailProps}>
              <MachineDetail key={selectedId} machineId={selectedId} hasTitle />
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
    search: { paddingHorizontal: space.lg, paddingTop: space.lg },
    chips: { paddingTop: space.sm },
  }),
);
