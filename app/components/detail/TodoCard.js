import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import useConnection from '../../hooks/useConnection';
import { space } from '../../theme';
import { machineTone } from '../../utils/machineStatus';
import { tasksOf, wordsOf } from '../../utils/tasks';
import Button from '../Button';
import Card from '../Card';
import IconBadge from '../IconBadge';
import ClaimButton from '../machines/ClaimButton';
import ClaimLine from '../machines/ClaimLine';
import Pill from '../Pill';
import Section from '../Section';
import Text from '../Text';

const ALL_WELL = {
  icon: 'check',
  tone: 'ok',
  title: 'Nothing to do',
  note: 'It is cleaned on schedule, and no flavor needs restocking.',
};
const WELL_THEN = {
  icon: 'clock',
  tone: 'neutral',
  title: 'No issues at the last sync',
  note: 'That may have changed since.',
};
// A slot that expires with little left raises a warning, yet has no recommendation.
const NEARLY_WELL = {
  icon: 'clock',
  tone: 'warning',
  title: 'Nothing to do yet',
  note: 'A flavor with little left expires within 48 hours.',
};

export default function TodoCard({ assessment, now, onRestock }) {
  const { isLive } = useConnection();
  const { machine, score, severity } = assessment;
  const tasks = tasksOf(assessment);
  const idle = score > 0 ? NEARLY_WELL : isLive ? ALL_WELL : WELL_THEN;
  const lines =
    tasks.length > 0
      ? tasks.map((task) => ({ key: task.key, tone: task.tone, ...wordsOf(task, now) }))
      : [{ key: 'idle', ...idle }];
  const urgent = severity === 'critical' && (
    <Pill variant="outlined" tone="critical" label="Urgent" />
  );
  return (
    <Card tone={machineTone(assessment, isLive)} testID="todo">
      <Section title="What to do now" accessory={urgent} style={styles.section}>
        {lines.map((line) => (
          <View key={line.key} accessible style={styles.line}>
            <IconBadge icon={line.icon} tone={line.tone} />
            <View style={styles.words}>
              <Text variant="strong">{line.title}</Text>
              <Text variant="detail" color="muted">
                {line.note}
              </Text>
            </View>
          </View>
        ))}
        <View style={styles.buttons}>
          <ClaimButton
            machine={machine}
            variant={tasks.length > 0 ? 'primary' : 'secondary'}
            style={styles.button}
          />
          {tasks.some(({ kind }) => kind === 'restock') && (
            <Button
              variant="secondary"
              icon="package"
              label="Restock list"
              aria-label="Restock list for this store"
              onPress={onRestock}
              style={styles.button}
            />
          )}
        </View>
        <ClaimLine machine={machine} />
      </Section>
    </Card>
  );
}

TodoCard.propTypes = {
  assessment: PropTypes.object.isRequired,
  now: PropTypes.number.isRequired,
  onRestock: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  section: { gap: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.sm },
});
