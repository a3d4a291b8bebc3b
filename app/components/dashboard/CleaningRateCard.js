import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { cleaningRate } from '../../../rules/compliance/rates';
import { space } from '../../theme';
import { formatCount } from '../../utils/format';
import Card from '../Card';
import LevelBar from '../LevelBar';
import Text from '../Text';

/** `today` is `{credited, expected}`. Without it, `missing` says why. */
export default function CleaningRateCard({ today, missing, onPress }) {
  const percent = today ? cleaningRate(today.credited, today.expected) : null;
  const progress =
    percent === null
      ? 'No cleanings expected today'
      : `${formatCount(today.credited)} of ${formatCount(today.expected)} so far`;
  return (
    <Card raised onPress={onPress} style={styles.card}>
      <View style={styles.line}>
        <View style={styles.words}>
          <Text variant="strong">Today’s cleaning rate</Text>
          <Text variant="detail" color="muted">
            {today ? progress : missing}
          </Text>
        </View>
        <Text variant="figure" color="primary">
          {percent === null ? '–' : `${percent}%`}
        </Text>
      </View>
      <LevelBar percent={percent ?? 0} />
    </Card>
  );
}

CleaningRateCard.propTypes = {
  today: PropTypes.shape({ credited: PropTypes.number, expected: PropTypes.number }),
  missing: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
