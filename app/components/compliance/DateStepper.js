import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import IconButton from '../IconButton';

/** Takes what `usePeriod` gives. `children` say where it stands. */
export default function DateStepper({ period, previous, next, children }) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${period}`}
        disabled={!previous}
        onPress={previous}
      />
      <View aria-live="polite" style={styles.middle}>
        {children}
      </View>
      <IconButton icon="chevron-right" label={`Next ${period}`} disabled={!next} onPress={next} />
    </View>
  );
}

DateStepper.propTypes = {
  period: PropTypes.string.isRequired,
  previous: PropTypes.func,
  next: PropTypes.func,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  middle: { flex: 1, alignItems: 'center' },
});
