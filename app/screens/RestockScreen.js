import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import Checklist from '../components/checklist/Checklist';
import EmptyState from '../components/EmptyState';
import FleetGate from '../components/machines/FleetGate';
import Screen from '../components/Screen';
import useAccumulated from '../hooks/useAccumulated';
import useChecklistShare from '../hooks/useChecklistShare';
import useConnection from '../hooks/useConnection';
import useFleet from '../hooks/useFleet';
import useHeldWhileTouched from '../hooks/useHeldWhileTouched';
import useTicks from '../hooks/useRestockTicks';
import useRound from '../hooks/useRound';
import useSession from '../hooks/useSession';
import useSorted from '../hooks/useSorted';
import { stopsOf } from '../utils/checklist';
import { plural } from '../utils/format';
import {
  compareByStore,
  FILTER_LABELS,
  isInStore,
  parseFilters,
  selectMachines,
} from '../utils/machineList';
import { dotted } from '../utils/machineStatus';
import { tasksOf } from '../utils/tasks';

const TITLE = 'Restock list';

const NOTHING = {
  icon: 'check-circle',
  tone: 'ok',
  title: 'Nothing to load',
  message: 'No slot in these machines needs refilling or replacing.',
};
const NOTHING_THEN = {
  icon: 'clock',
  tone: 'neutral',
  title: 'Nothing at the last sync',
  message: 'Slots may have run low since. The list fills once the server answers.',
};
const NO_MACHINES = { icon: 'search', title: 'None of your machines is on this list' };

const withIdsOf = (ids, assessments) => {
  const all = new Set(ids);
  for (const { machine } of assessments) all.add(machine.id);
  return all;
};

/**
 * The machines of one store, or those of the Machines list's search and filters. A machine that
 * stops matching, as when it is cleaned, stays: its slots still wait for their refill.
 */
function useScope(assessments) {
  const { account, store, filter, search = '' } = useRoute().params ?? {};
  const userId = useSession().user?.id;
  const matches = useMemo(() => {
    if (store) return assessments.filter(isInStore({ account, store }));
    const filters = parseFilters(filter);
    return selectMachines(assessments, { search: String(search), filters, userId });
  }, [assessments, account, store, filter, search, userId]);
  const ids = useAccumulated(matches, withIdsOf);
  const filterNames = parseFilters(filter).map((name) => FILTER_LABELS[name]);
  return {
    machines: useMemo(
      () => assessments.filter(({ machine }) => ids.has(machine.id)),
      [assessments, ids],
    ),
    scope: store
      ? `Store #${store}`
      : dotted(search && `“${search}”`, ...filterNames) || 'All machines',
  };
}

const isAboutStock = ({ kind }) => kind === 'restock' || kind === 'levels';
const stockTasksOf = (assessment) => tasksOf(assessment).filter(isAboutStock);

export default function RestockScreen() {
  const navigation = useNavigation();
  const [{ assessments, now, refresh }, touchHandlers] = useHeldWhileTouched(useFleet());
  const { isLive } = useConnection();
  const { machines, scope } = useScope(assessments);
  const { setChosen } = useRound();
  const ticks = useTicks();

  const notStocked = useMemo(
    () => machines.filter(({ worstSlot }) => worstSlot !== 'ok'),
    [machines],
  );
  // Not by priority, which would reshuffle the list with each refill.
  const byStore = useSorted(notStocked, compareByStore);
  const stops = useMemo(
    () => stopsOf(byStore, stockTasksOf).filter(({ visits }) => visits.length > 0),
    [byStore],
  );
  const share = useChecklistShare({ title: TITLE, scope, stops, isDone: ticks.isDone, now });

  const toVisit = stops.filter(({ tasks }) => tasks.length > 0).map(({ id }) => id);
  const addToRound = async () => {
    await setChosen(toVisit, true);
    navigation.navigate('Round');
  };
  const empty = machines.length === 0 ? NO_MACHINES : isLive ? NOTHING : NOTHING_THEN;

  return (
    <Screen
      title={TITLE}
      subtitle={scope}
      actions={stops.length > 0 ? [share] : []}
      onRefresh={refresh}
    >
      <FleetGate>
        <View style={styles.body} {...touchHandlers}>
          <Checklist
            stops={stops}
            now={now}
            ticks={ticks}
            header={
              toVisit.length > 0 && (
                <Button
                  variant="secondary"
                  icon="truck"
                  label={`Add ${plural(toVisit.length, 'store')} to today’s round`}
                  onPress={addToRound}
                />
              )
            }
            ListEmptyComponent={<EmptyState {...empty} />}
          />
        </View>
      </FleetGate>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
