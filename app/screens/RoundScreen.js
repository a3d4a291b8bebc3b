import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { compare } from '../../rules/machines/priority';
import Button from '../components/Button';
import Checklist from '../components/checklist/Checklist';
import FinishRound from '../components/checklist/FinishRound';
import StorePicker from '../components/checklist/StorePicker';
import FleetGate from '../components/machines/FleetGate';
import SilentRelays from '../components/machines/SilentRelays';
import Screen from '../components/Screen';
import useAccumulated from '../hooks/useAccumulated';
import useChecklistShare from '../hooks/useChecklistShare';
import useEdit from '../hooks/useEdit';
import useFleet from '../hooks/useFleet';
import useHeldWhileTouched from '../hooks/useHeldWhileTouched';
import useTicks from '../hooks/useRestockTicks';
import useRound from '../hooks/useRound';
import useSession from '../hooks/useSession';
import useSorted from '../hooks/useSorted';
import { space } from '../theme';
import { peakUrgencies, stopsOf } from '../utils/checklist';
import { plural } from '../utils/format';
import { compareByStore, selectMachines, storeIdOf } from '../utils/machineList';
import { dotted } from '../utils/machineStatus';
import { tasksOf } from '../utils/tasks';

const TITLE = 'Today’s round';
// More than this is no one person's day, and would stop those alerts ringing for everyone else.
const MOST_CLAIMED_AT_ONCE = 50;

/** Most urgent first. New trouble moves a stop up, but working on one never moves it away. */
function useStops(machines) {
  const peaks = useAccumulated(machines, peakUrgencies);
  const byStore = useSorted(machines, compareByStore);
  return useMemo(
    () =>
      stopsOf(byStore, tasksOf).sort(
        (a, b) => peaks.get(b.id) - peaks.get(a.id) || compare(a.id, b.id),
      ),
    [byStore, peaks],
  );
}

export default function RoundScreen() {
  const navigation = useNavigation();
  const edit = useEdit();
  const userId = useSession().user?.id;
  const [{ assessments, now, refresh }, touchHandlers] = useHeldWhileTouched(useFleet());
  const { storeIds, setChosen } = useRound();
  const ticks = useTicks();
  const [isEditing, setIsEditing] = useState(false);

  const machines = useMemo(
    () => assessments.filter(({ machine }) => storeIds.has(storeIdOf(machine))),
    [assessments, storeIds],
  );
  const stops = useStops(machines);
  const isChoosing = isEditing || stops.length === 0;
  const tasksLeft = stops.flatMap(({ tasks }) => tasks).filter((t) => !ticks.isDone(t)).length;
  const scope = dotted(plural(stops.length, 'stop'), `${plural(tasksLeft, 'task')} left`);
  const share = useChecklistShare({ title: TITLE, scope, stops, isDone: ticks.isDone, now });

  const [mine, unclaimed] = ['mine', 'unclaimed'].map((name) =>
    selectMachines(machines, { filters: [name], userId }),
  );
  const editAll = (kind, list) =>
    list.forEach(({ machine }) => edit(kind, { machineId: machine.id }));
  const choose = useCallback(
    (ids, isChosen) => {
      setIsEditing(true);
      setChosen(ids, isChosen);
    },
    [setChosen],
  );
  const finish = () => {
    editAll('release', mine);
    setChosen(storeIds, false);
    navigation.goBack();
  };

  const header = (
    <>
      <SilentRelays assessments={machines} />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="edit-2"
          label="Change stores"
          onPress={() => setIsEditing(true)}
          style={styles.button}
        />
        {unclaimed.length > 1 && unclaimed.length <= MOST_CLAIMED_AT_ONCE && (
          <Button
            icon="user-check"
            label={`I’m on all ${unclaimed.length}`}
            onPress={() => editAll('claim', unclaimed)}
            style={styles.button}
          />
        )}
      </View>
    </>
  );

  return (
    <Screen
      title={TITLE}
      subtitle={isChoosing ? 'Choose your stores' : scope}
      actions={isChoosing ? [] : [share]}
      onRefresh={refresh}
    >
      <FleetGate>
        <View style={styles.body} {...touchHandlers}>
          {isChoosing ? (
            <StorePicker
              assessments={assessments}
              now={now}
              storeIds={storeIds}
              count={stops.length}
              onChange={choose}
              onDone={() => setIsEditing(false)}
            />
          ) : (
            <Checklist
              stops={stops}
              now={now}
              ticks={ticks}
              isNumbered
              header={header}
              ListFooterComponent={
                <FinishRound
                  tasksLeft={tasksLeft}
                  claims={mine.length}
                  onFinish={finish}
                  style={styles.finish}
                />
              }
            />
          )}
        </View>
      </FleetGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
  finish: { marginTop: space.xl },
});
