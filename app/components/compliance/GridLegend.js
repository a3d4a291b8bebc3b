import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { OUTCOME_LOOKS } from '../../utils/cleaningDays';
import Text from '../Text';
import DayMark from './DayMark';

export default function GridLegend() {
  return (
    <View style={styles.legend}>
      {Object.entries(OUTCOME_LOOKS).map(([outcome, { label }]) => (
        <View key={outcome} style={styles.item}>
          <DayMark outcome={outcome} size={22} />
          <Text variant="detail" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.sm },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
