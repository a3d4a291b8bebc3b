import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { progressText, rateText } from '../../utils/compliance';
import Card from '../Card';
import LevelBar from '../LevelBar';
import Text from '../Text';

/** Takes what `useTodaysCleaning` gives. The rate judges only what is done or late so far. */
export default function CleaningRateCard({ today, missing, onPress }) {
  const rate = today?.rate ?? null;
  return (
    <Card raised onPress={onPress} style={styles.card}>
      <View style={styles.line}>
        <View style={styles.words}>
          <Text variant="strong">Today’s cleaning rate</Text>
          <Text variant="detail" color="muted">
            {today ? `${progressText(today)} today` : missing}
          </Text>
        </View>
        <View style={styles.rate}>
          <Text variant="figure" color="primary">
            {rateText(rate)}
          </Text>
          {rate !== null && (
            <Text variant="caption" color="muted">
              on schedule
            </Text>
          )}
        </View>
      </View>
      <LevelBar
        tone="info"
        percent={today?.expected ? (100 * today.progress) / today.expected : 0}
      />
    </Card>
  );
}

CleaningRateCard.propTypes = {
  today: PropTypes.shape({
    rate: PropTypes.number,
    progress: PropTypes.number,
    expected: PropTypes.number,
  }),
  missing: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  rate: { alignItems: 'flex-end' },
  words: { flex: 1 },
});
