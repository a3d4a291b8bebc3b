import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { addDays } from '../../../rules/time/days';
import { PERIODS } from '../../../rules/compliance/summaries';
import IconButton from '../IconButton';

/** Moves `date` by a day or a week, between `min` and `max`. `children` say where it stands. */
export default function DateStepper({ period, date, min, max, onChange, children }) {
  const { length } = PERIODS[period];
  const next = addDays(date, length);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${period}`}
        disabled={date <= min}
        onPress={() => onChange(addDays(date, -length))}
      />
      <View aria-live="polite" style={styles.middle}>
        {children}
      </View>
      <IconButton
        icon="chevron-right"
        label={`Next ${period}`}
        disabled={date >= max}
        onPress={() => onChange(next < max ? next : max)}
      />
    </View>
  );
}

DateStepper.propTypes = {
  period: PropTypes.oneOf(Object.keys(PERIODS)).isRequired,
  date: PropTypes.string.isRequired,
  min: PropTypes.string,
  max: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  middle: { flex: 1, alignItems: 'center' },
});
