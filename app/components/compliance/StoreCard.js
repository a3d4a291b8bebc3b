import PropTypes from 'prop-types';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import {
  changeText,
  countsText,
  hasChange,
  progressText,
  rateText,
  rateTone,
} from '../../utils/compliance';
import { storeName } from '../../utils/machineStatus';
import Card from '../Card';
import Icon from '../Icon';
import Text from '../Text';
import RateBars from './RateBars';

const CHANGE_LOOKS = {
  '-1': { icon: 'trending-down', color: 'critical' },
  0: { icon: 'minus', color: 'muted' },
  1: { icon: 'trending-up', color: 'ok' },
};
const UNDECIDED = { icon: 'clock', color: 'muted' };

function StoreCard({ store, period, labels, onOpen }) {
  const { trend } = store;
  const { rates, rate, change } = trend;
  const tone = rateTone(rate);
  const { icon, color } = hasChange(trend, period) ? CHANGE_LOOKS[Math.sign(change)] : UNDECIDED;
  return (
    <Card testID="store-card" tone={tone} onPress={() => onOpen(store)} style={styles.card}>
      <Text variant="strong">{storeName(store)}</Text>
      <View style={styles.figures}>
        <View style={styles.words}>
          <Text variant="figure" color={tone} maxFontSizeMultiplier={1.3}>
            {rateText(rate)}
          </Text>
          <Text variant="detail">{countsText(trend)}</Text>
          {period === 'day' && trend.isRunning && trend.expected > 0 && (
            <Text variant="detail" color="muted">
              {progressText(trend)}
            </Text>
          )}
        </View>
        <RateBars rates={rates} labels={labels} isRunning={trend.isRunning} />
      </View>
      <View style={styles.change}>
        <Icon name={icon} size={14} color={color} />
        <Text variant="detail" color={color} style={styles.words}>
          {changeText(trend, period)}
        </Text>
      </View>
    </Card>
  );
}

StoreCard.propTypes = {
  store: PropTypes.shape({ trend: PropTypes.object }).isRequired,
  period: PropTypes.string.isRequired,
  labels: PropTypes.array.isRequired,
  onOpen: PropTypes.func.isRequired,
};

export default memo(StoreCard);

const styles = StyleSheet.create({
  card: { flex: 1, gap: space.xs, paddingVertical: space.md },
  figures: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  words: { flex: 1 },
  change: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
