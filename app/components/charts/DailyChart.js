import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import useWidth from '../../hooks/useWidth';
import { space, typography, useTheme } from '../../theme';
import { axisFor } from '../../utils/dailyCharts';
import { formatCount, formatDay } from '../../utils/format';
import Card from '../Card';
import Text from '../Text';

const HEIGHT = 120;
const AXIS_WIDTH = 48;
const MARGIN = 8;

/**
 * One value for each of the `dates`. A null is a gap in the line. The line stops before the last
 * `running` days: they are not over, and half a day's count would look like a fall.
 */
export default function DailyChart({ title, dates, values, running, chosenDate, isPercent }) {
  const { colors, tones } = useTheme();
  const [width, onLayout] = useWidth(280);
  const { lowest, step, sections } = axisFor(values, isPercent);
  const text = (value) => `${formatCount(value)}${isPercent ? '%' : ''}`;
  const points = values.map((value, index) => ({
    value: value === null ? undefined : value - lowest,
    ...(dates[index] === chosenDate && { dataPointRadius: 6, dataPointColor: tones.ok.text }),
  }));
  const finished = dates.length - running;
  const only = (test) => points.map((point, index) => (test(index) ? point : {}));
  const known = values.filter((value) => value !== null);
  const spread =
    known.length > 0 ? `${text(Math.min(...known))} to ${text(Math.max(...known))}` : 'no data';
  const plotWidth = width - AXIS_WIDTH;
  const spacing = (plotWidth - 2 * MARGIN) / (dates.length - 1);
  const band = {
    left: AXIS_WIDTH + MARGIN + (finished - 0.5) * spacing,
    backgroundColor: tones.neutral.soft,
  };
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <Text variant="strong" level={2}>
          {title}
        </Text>
        {running > 0 && (
          <Text variant="caption" color="muted">
            Shaded: not over yet
          </Text>
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={`${title} over ${dates.length} days: ${spread}`}
        onLayout={onLayout}
        style={styles.chart}
      >
        {running > 0 && <View style={[styles.band, band]} />}
        <LineChart
          data={only((index) => index < finished)}
          data2={only((index) => index >= finished)}
          color2="transparent"
          dataPointsColor2={colors.outline}
          interpolateMissingValues={false}
          width={plotWidth}
          height={HEIGHT}
          initialSpacing={MARGIN}
          endSpacing={0}
          spacing={spacing}
          noOfSections={sections}
          maxValue={step * sections}
          yAxisLabelTexts={Array.from({ length: sections + 1 }, (_, n) => text(lowest + n * step))}
          yAxisLabelWidth={AXIS_WIDTH}
          yAxisTextStyle={{ ...typography.caption, color: colors.muted }}
          yAxisThickness={0}
          xAxisColor={colors.outline}
          xAxisLabelsHeight={0}
          overflowBottom={MARGIN}
          rulesType="solid"
          rulesColor={colors.hairline}
          color1={
            values.slice(0, finished).some((value) => value !== null)
              ? colors.primary
              : 'transparent'
          }
          thickness={2}
          dataPointsColor1={colors.primary}
          dataPointsRadius={2.5}
          disableScroll
        />
      </View>
      <View aria-hidden style={styles.dates}>
        {[0, dates.length >> 1, dates.length - 1].map((index) => (
          <Text key={index} variant="caption" color="muted">
            {formatDay(dates[index])}
          </Text>
        ))}
      </View>
    </Card>
  );
}

DailyChart.propTypes = {
  title: PropTypes.string.isRequired,
  dates: PropTypes.arrayOf(PropTypes.string).isRequired,
  values: PropTypes.arrayOf(PropTypes.number).isRequired,
  running: PropTypes.number.isRequired,
  chosenDate: PropTypes.string.isRequired,
  isPercent: PropTypes.bool,
};

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  band: { position: 'absolute', top: space.sm, right: 0, bottom: MARGIN },
  chart: { paddingTop: space.sm, overflow: 'hidden', pointerEvents: 'none' },
  dates: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: AXIS_WIDTH },
});
