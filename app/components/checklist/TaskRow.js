import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { wordsOf } from '../../utils/tasks';
import CheckRow from '../CheckRow';
import IconBadge from '../IconBadge';
import Text from '../Text';

export default function TaskRow({ task, now, isDone, onChange }) {
  const { icon, title, note } = wordsOf(task, now);
  const tone = isDone ? 'neutral' : task.tone;
  return (
    <CheckRow
      label={[task.assessment.machine.id, title, note].join(', ')}
      testID="task"
      checked={isDone}
      onChange={(done) => onChange(task, done)}
    >
      <View style={styles.line}>
        <View style={styles.words}>
          <Text variant="strong" color={isDone ? 'muted' : 'text'} style={isDone && styles.struck}>
            {title}
          </Text>
          <Text variant="detail" color={tone === 'critical' ? tone : 'muted'}>
            {note}
          </Text>
        </View>
        <IconBadge icon={icon} tone={tone} size={32} />
      </View>
    </CheckRow>
  );
}

TaskRow.propTypes = {
  task: PropTypes.object.isRequired,
  now: PropTypes.number.isRequired,
  isDone: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
