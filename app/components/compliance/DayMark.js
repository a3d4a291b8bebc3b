import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { radius, themedStyles, useTheme } from '../../theme';
import { OUTCOME_LOOKS } from '../../utils/cleaningDays';
import Icon from '../Icon';

/** A day's outcome as a tile. An aborted run on an otherwise good day shows in the corner. */
export default function DayMark({ outcome, aborted = 0, size = 30 }) {
  const styles = useStyles();
  const { icon, tone } = OUTCOME_LOOKS[outcome];
  const { fill, onFill, soft, text } = useTheme().tones[tone];
  const [backgroundColor, color] = tone === 'neutral' ? [soft, text] : [fill, onFill];
  const box = { width: size, height: size, backgroundColor };
  return (
    <View style={[styles.mark, box, outcome === 'no_data' && styles.unknown]}>
      <Icon name={icon} size={Math.ceil(size / 2) + 1} style={{ color }} />
      {aborted > 0 && outcome !== 'aborted' && (
        <View style={styles.aborted}>
          <Icon name="slash" size={12} color="critical" />
        </View>
      )}
    </View>
  );
}

DayMark.propTypes = {
  outcome: PropTypes.oneOf(Object.keys(OUTCOME_LOOKS)).isRequired,
  aborted: PropTypes.number,
  size: PropTypes.number,
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    mark: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
    unknown: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
    aborted: {
      position: 'absolute',
      top: -5,
      right: -5,
      padding: 1.5,
      borderRadius: radius.control,
      backgroundColor: colors.card,
    },
  }),
);
