import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { machineTone } from '../../utils/machineStatus';
import { todoFor } from '../../utils/todo';
import Button from '../Button';
import Card from '../Card';
import IconBadge from '../IconBadge';
import Pill from '../Pill';
import Section from '../Section';
import Text from '../Text';

const NO_DATA = {
  key: 'none',
  icon: 'radio',
  tone: 'neutral',
  title: 'No data yet',
  note: 'This machine has never reported. Check that it is switched on and connected.',
};
const ALL_WELL = {
  key: 'none',
  icon: 'check',
  tone: 'ok',
  title: 'Nothing to do',
  note: 'Online, cleaned on schedule, and no flavor needs restocking.',
};
// A slot that expires with little left raises a warning, yet has no recommendation.
const NEARLY_WELL = {
  ...ALL_WELL,
  icon: 'clock',
  tone: 'warning',
  title: 'Nothing to do yet',
  note: 'A flavor with little left expires within 48 hours.',
};

function linesFor(assessment, now) {
  if (!assessment.reported) return [NO_DATA];
  const todo = todoFor(assessment, now);
  if (todo.length > 0) return todo;
  return [assessment.score > 0 ? NEARLY_WELL : ALL_WELL];
}

export default function TodoCard({ assessment, now, onRestock }) {
  const lines = linesFor(assessment, now);
  const tone = machineTone(assessment);
  const priority = tone === 'critical' && <Pill variant="outlined" tone={tone} label="Urgent" />;
  return (
    <Card tone={tone} testID="todo">
      <Section title="What to do now" accessory={priority} style={styles.section}>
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
        {lines.some(({ isRestock }) => isRestock) && (
          <Button
            variant="secondary"
            icon="package"
            label="Restock list for this store"
            onPress={onRestock}
          />
        )}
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
});
