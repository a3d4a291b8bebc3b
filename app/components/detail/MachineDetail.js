import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import useFleet from '../../hooks/useFleet';
import useMachineDetail from '../../hooks/useMachineDetail';
import useTimeline from '../../hooks/useTimeline';
import { space } from '../../theme';
import { isInStore, storeParams } from '../../utils/machineList';
import Card from '../Card';
import EmptyState from '../EmptyState';
import Page from '../Page';
import AccessSection from './AccessSection';
import Actions from './Actions';
import CleaningSection from './CleaningSection';
import ConnectivitySection from './ConnectivitySection';
import FlavorsSection from './FlavorsSection';
import PauseCard from './PauseCard';
import Place from './Place';
import TimelineEntry from './TimelineEntry';
import TimelineSection from './TimelineSection';
import TodoCard from './TodoCard';

function KnownMachine({ assessment, assessments, now, hasTitle }) {
  const navigation = useNavigation();
  const { machine, reported, paused } = assessment;
  const { data: detail, cleanings } = useMachineDetail(machine.id);
  const timeline = useTimeline(machine.id);
  const store = useMemo(
    () => assessments.filter(isInStore(storeParams(machine))),
    [assessments, machine],
  );
  const latestNote = timeline.entries.find(({ kind }) => kind === 'note');
  const shown = { assessment, now };

  return (
    <Page testID="machine-detail" contentContainerStyle={styles.page}>
      <View style={styles.top}>
        <Place machine={machine} hasTitle={hasTitle} />
        {paused ? (
          <PauseCard
            machine={machine}
            pausedInStore={store.filter((each) => each.paused).length}
            now={now}
          />
        ) : (
          <TodoCard
            {...shown}
            onRestock={() => navigation.navigate('Restock', storeParams(machine))}
          />
        )}
        <Actions assessment={assessment} storeSize={store.length} />
        {latestNote && (
          <Card testID="latest-note">
            <TimelineEntry entry={latestNote} zone={machine.timezone} now={now} lines={3} />
          </Card>
        )}
      </View>
      {reported && (
        <>
          <ConnectivitySection {...shown} detail={detail} />
          <CleaningSection {...shown} cleanings={cleanings} />
          <FlavorsSection {...shown} />
        </>
      )}
      <TimelineSection machine={machine} timeline={timeline} now={now} />
      <AccessSection machine={machine} now={now} />
    </Page>
  );
}

KnownMachine.propTypes = {
  assessment: PropTypes.object.isRequired,
  assessments: PropTypes.array.isRequired,
  now: PropTypes.number.isRequired,
  hasTitle: PropTypes.bool,
};

/** The body of Machine detail. Beside a list there is no header to name it, hence `hasTitle`. */
function MachineDetail({ machineId, hasTitle }) {
  const navigation = useNavigation();
  const { assessments, byId, now } = useFleet();
  const assessment = byId.get(machineId);
  if (assessment) return <KnownMachine {...{ assessment, assessments, now, hasTitle }} />;
  return (
    <Page>
      <EmptyState
        icon="lock"
        title="Not one of your machines"
        message="It was moved or removed, or its access code was changed. With the current code you can add it."
        action={{ label: 'Add machine', onPress: () => navigation.navigate('AddMachine') }}
      />
    </Page>
  );
}

MachineDetail.propTypes = { machineId: PropTypes.string.isRequired, hasTitle: PropTypes.bool };

export default memo(MachineDetail);

const styles = StyleSheet.create({ page: { gap: space.xl }, top: { gap: space.md } });
