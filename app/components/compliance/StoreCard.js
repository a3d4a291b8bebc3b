import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { changeText, countsText, rateText, rateTone } from '../../utils/compliance';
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

/** `isRunning` says that the period is not over. A day that is not over is not judged yet. */
export default function StoreCard({ store, period, labels, isRunning, onOpen }) {
  const { rates, rate, change } = store.trend;
  const isOpen = isRunning && period === 'day';
  const tone = isOpen && rate !== null && rate < 100 ? 'info' : rateTone(rate);
  const counts = countsText(store.trend, isRunning);
  const comparison = changeText(change, period);
  const { icon, color } = CHANGE_LOOKS[Math.sign(change)];
  const changeColor = tone === 'info' ? 'muted' : color;
  return (
    <Card
      testID="store-card"
      tone={tone}
      aria-label={[storeName(store), rate !== null && rateText(rate), counts, comparison]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onOpen(store)}
      style={styles.card}
    >
      <Text variant="strong">{storeName(store)}</Text>
      <View style={styles.figures}>
        <View style={styles.words}>
          <Text variant="figure" color={tone} maxFontSizeMultiplier={1.3}>
            {rateText(rate)}
          </Text>
          <Text variant="detail">{counts}</Text>
        </View>
        <RateBars rates={rates} labels={labels} isRunning={isOpen} />
      </View>
      <View style={styles.change}>
        <Icon name={icon} size={14} color={changeColor} />
        <Text variant="detail" color={changeColor} style={styles.words}>
          {comparison}
        </Text>
      </View>
    </Card>
  );
}

StoreCard.propTypes = {
  store: PropTypes.shape({ trend: PropTypes.object }).isRequired,
  period: PropTypes.string.isRequired,
  labels: PropTypes.array.isRequired,
  isRunning: PropTypes.bool.isRequired,
  onOpen: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  card: { flex: 1, gap: space.xs, paddingVertical: space.md },
  figures: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  words: { flex: 1 },
  change: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
