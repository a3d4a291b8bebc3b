import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { useTheme } from '../../theme';
import { rateText, rateTone } from '../../utils/compliance';
import Text from '../Text';

const WIDTH = 140;
const HEIGHT = 44;
const GAP = 4;
// A rate of 0 keeps a sliver, to tell it from a period in which nothing was expected.
const LOWEST_BAR = 6;
// An alpha, for the end of a colour.
const FAINT = '80';

/** A store's rate in each period, the chosen one last. The card's text is what is read aloud. */
export default function RateBars({ rates, labels, isRunning }) {
  const { colors, tones } = useTheme();
  const step = WIDTH / rates.length;
  const bars = rates.map((rate, index) => ({
    value: rate === null ? 0 : Math.max(rate, LOWEST_BAR),
    frontColor: tones[rateTone(rate)].fill + (isRunning && index === rates.length - 1 ? FAINT : ''),
  }));
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.row}>
        {rates.map((_, index) => (
          <View key={index} style={[styles.track, { backgroundColor: colors.hairline }]} />
        ))}
      </View>
      {/* In a browser the chart would take the keyboard's focus. */}
      <View inert style={styles.chart}>
        <BarChart
          data={bars}
          width={WIDTH}
          height={HEIGHT}
          maxValue={100}
          noOfSections={1}
          barWidth={step - GAP}
          spacing={GAP}
          initialSpacing={GAP / 2}
          endSpacing={0}
          barBorderRadius={3}
          yAxisLabelWidth={0}
          yAxisExtraHeight={0}
          yAxisThickness={0}
          xAxisThickness={0}
          hideAxesAndRules
          disableScroll
          disablePress
        />
      </View>
      <View style={styles.row}>
        {labels.map((label, index) => {
          const isLast = index === labels.length - 1;
          return (
            <Text
              key={index}
              variant={isLast ? 'tag' : 'caption'}
              color={isLast ? 'text' : 'muted'}
              allowFontScaling={false}
              style={styles.label}
            >
              {label ?? rateText(rates[index])}
            </Text>
          );
        })}
      </View>
    </View>
  );
}

RateBars.propTypes = {
  rates: PropTypes.arrayOf(PropTypes.number).isRequired,
  /** One for each bar. Where it is null, the bar's rate is shown. */
  labels: PropTypes.arrayOf(PropTypes.string).isRequired,
  /** The last period is not over. */
  isRunning: PropTypes.bool.isRequired,
};

const styles = StyleSheet.create({
  frame: { width: WIDTH, gap: 2, pointerEvents: 'none' },
  row: { flexDirection: 'row' },
  track: { flex: 1, height: HEIGHT, marginHorizontal: GAP / 2, borderRadius: 3 },
  chart: { position: 'absolute', width: WIDTH, height: HEIGHT, overflow: 'hidden' },
  label: { flex: 1, textAlign: 'center' },
});
