import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { cleaningRate } from '../../../rules/compliance/rates';
import { radius, space, useTheme } from '../../theme';
import { countsText } from '../../utils/compliance';
import { formatCount, plural } from '../../utils/format';
import { CLEANING_LOOKS } from '../../utils/machineStatus';
import Card from '../Card';
import Icon from '../Icon';
import LevelBar from '../LevelBar';
import Text from '../Text';
import Touchable from '../Touchable';

const WORST_FIRST = ['overdue', 'due', 'ok'];

/** How many machines are in each state, each a filter, and `today`'s `{credited, expected}`. */
export default function StateSummary({ assessments, chosen, onChoose, today, todayLabel }) {
  const { tones } = useTheme();
  const tile = (state) => {
    const { label, tone } = CLEANING_LOOKS[state];
    const count = assessments.filter(({ cleaning }) => cleaning === state).length;
    const isOn = state === chosen;
    const { fill, soft } = tones[tone];
    const color = isOn ? 'onSelected' : tone;
    return (
      <Touchable
        key={state}
        role="checkbox"
        aria-checked={isOn}
        aria-label={`${label}, ${plural(count, 'machine')}`}
        onPress={() => onChoose(isOn ? null : state)}
        style={[styles.tile, { backgroundColor: isOn ? fill : soft }]}
      >
        <Text variant="title" color={color} maxFontSizeMultiplier={1.3}>
          {formatCount(count)}
        </Text>
        <View style={styles.name}>
          {isOn && <Icon name="check" size={14} color={color} />}
          <Text variant="label" color={color} maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </View>
      </Touchable>
    );
  };
  return (
    <Card raised style={styles.card}>
      <View style={styles.tiles}>{WORST_FIRST.map(tile)}</View>
      <View style={styles.today}>
        <Text variant="label" numberOfLines={1} style={styles.todayLabel}>
          {todayLabel}
        </Text>
        <Text variant="detail" color="muted">
          {today ? countsText(today, true) : '–'}
        </Text>
      </View>
      <LevelBar percent={(today && cleaningRate(today.credited, today.expected)) ?? 0} />
    </Card>
  );
}

StateSummary.propTypes = {
  assessments: PropTypes.array.isRequired,
  chosen: PropTypes.oneOf(WORST_FIRST),
  onChoose: PropTypes.func.isRequired,
  today: PropTypes.shape({ credited: PropTypes.number, expected: PropTypes.number }),
  todayLabel: PropTypes.string.isRequired,
};

const styles = StyleSheet.create({
  card: { padding: space.md, paddingBottom: space.sm },
  tiles: { flexDirection: 'row', gap: space.sm },
  tile: { flex: 1, alignItems: 'center', padding: space.xs, borderRadius: radius.card },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  today: { flexDirection: 'row', gap: space.sm, marginTop: space.sm },
  todayLabel: { flex: 1 },
});
