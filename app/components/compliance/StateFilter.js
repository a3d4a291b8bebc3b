import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { todayText } from '../../utils/compliance';
import { CLEANING_LOOKS } from '../../utils/machineStatus';
import Chip from '../Chip';
import Text from '../Text';

const WORST_FIRST = ['overdue', 'due', 'ok', 'paused'];

function countByState(assessments) {
  const counts = new Map();
  for (const { cleaning } of assessments) counts.set(cleaning, (counts.get(cleaning) ?? 0) + 1);
  return counts;
}

/** How many machines are in each state, each a filter, and today's figure for the same machines. */
export default function StateFilter({ assessments, chosen, onChoose, today }) {
  const counts = useMemo(() => countByState(assessments), [assessments]);
  function chip(state) {
    const count = counts.get(state) ?? 0;
    const isOn = state === chosen;
    if (state === 'paused' && count === 0 && !isOn) return null;
    const { label } = CLEANING_LOOKS[state];
    return (
      <Chip
        key={state}
        label={label}
        count={count}
        selected={isOn}
        onPress={() => onChoose(isOn ? null : state)}
      />
    );
  }
  return (
    <View style={styles.line}>
      <View style={styles.chips}>{WORST_FIRST.map(chip)}</View>
      <Text variant="detail" color="muted">
        <Text variant="label">Cleanings today</Text> {today ? todayText(today) : '–'}
      </Text>
    </View>
  );
}

StateFilter.propTypes = {
  assessments: PropTypes.array.isRequired,
  chosen: PropTypes.oneOf(WORST_FIRST),
  onChoose: PropTypes.func.isRequired,
  today: PropTypes.object,
};

const wrapping = { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' };
const styles = StyleSheet.create({
  line: { ...wrapping, justifyContent: 'space-between', marginTop: -space.xs },
  chips: { ...wrapping, flexShrink: 1, columnGap: 6 },
});
