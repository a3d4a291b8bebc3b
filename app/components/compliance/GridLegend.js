import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { DAY_LOOKS, statusLabel } from '../../utils/cleaningDays';
import Text from '../Text';
import DayMark from './DayMark';

/** Explains the marks that these logs use. */
export default function GridLegend({ logs }) {
  const used = new Set(logs.flatMap(({ days }) => days.map(({ status }) => status)));
  return (
    <View style={styles.legend}>
      {Object.keys(DAY_LOOKS)
        .filter((status) => used.has(status))
        .map((status) => (
          <View key={status} style={styles.item}>
            <DayMark day={{ status }} size={22} />
            <Text variant="detail" color="muted">
              {statusLabel(status)}
            </Text>
          </View>
        ))}
    </View>
  );
}

GridLegend.propTypes = { logs: PropTypes.array.isRequired };

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.sm },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
