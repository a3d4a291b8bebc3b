import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../theme';
import { dotted, pausedUntilText, pauseReasonText } from '../../utils/machineStatus';
import Card from '../Card';
import RecordCleaning from '../compliance/RecordCleaning';
import Icon from '../Icon';
import ClaimButton from '../machines/ClaimButton';
import ClaimLine from '../machines/ClaimLine';
import Text from '../Text';
import Touchable from '../Touchable';
import TaskRow from './TaskRow';

/** One machine on a checklist: who has it, and its tasks. */
function VisitCard({ visit: { assessment, tasks }, now, isDone, onTick }) {
  const navigation = useNavigation();
  const { machine, paused } = assessment;
  const worstLeft = tasks.find((task) => !isDone(task));
  return (
    <Card tone={worstLeft?.tone ?? 'neutral'} testID="visit" style={styles.card}>
      <View style={styles.head}>
        <Touchable
          aria-label={`Open machine ${machine.id}`}
          onPress={() => navigation.navigate('MachineDetail', { machineId: machine.id })}
          style={styles.link}
        >
          <Text variant="strong" color="primary" style={styles.id}>
            {machine.id}
          </Text>
          <Icon name="chevron-right" size={18} color="primary" />
        </Touchable>
        {!paused && <ClaimButton machine={machine} variant="plain" />}
      </View>
      <ClaimLine machine={machine} />
      {paused && (
        <Text variant="detail" color="muted">
          {dotted(pausedUntilText(machine, now), pauseReasonText(machine.pause))}
        </Text>
      )}
      {tasks.map((task) => (
        <Fragment key={task.key}>
          <TaskRow task={task} now={now} isDone={isDone(task)} onChange={onTick} />
          {task.kind === 'clean' && isDone(task) && (
            <View style={styles.unlogged}>
              <Text variant="detail" color="muted">
                The machine has not reported this cleaning. If you did it by hand, record it.
              </Text>
              <RecordCleaning machine={machine} />
            </View>
          )}
        </Fragment>
      ))}
    </Card>
  );
}

VisitCard.propTypes = {
  visit: PropTypes.shape({ assessment: PropTypes.object, tasks: PropTypes.array }).isRequired,
  now: PropTypes.number.isRequired,
  isDone: PropTypes.func.isRequired,
  onTick: PropTypes.func.isRequired,
};

export default memo(VisitCard);

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.md, paddingTop: 2, paddingBottom: space.sm },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET },
  id: { flexShrink: 1 },
  unlogged: { gap: space.sm, paddingBottom: space.sm },
});
