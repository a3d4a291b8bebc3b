import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import useFigures from '../../hooks/useFigures';
import useLayout from '../../hooks/useLayout';
import { space } from '../../theme';
import {
  changeText,
  countsText,
  overallTrend,
  rankStores,
  todayText,
} from '../../utils/compliance';
import { formatDay } from '../../utils/format';
import ComplianceList from './ComplianceList';
import FiguresMissing from './FiguresMissing';
import FiguresOld from './FiguresOld';
import PeriodCard from './PeriodCard';
import StoreCard from './StoreCard';

const inRowsOf = (size, items) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, row) =>
    items.slice(row * size, (row + 1) * size),
  );

function overallLines(trend, period, today) {
  if (!trend) return ['–'];
  const rate = trend.rate === null ? '' : `${trend.rate}% · `;
  return [today ? todayText(today) : rate + countsText(trend), changeText(trend, period)];
}

/**
 * The stores in the scope, worst first, over the stepper's period. `today` is given when that is
 * today, so that the whole is the one figure that every screen shows.
 */
export default function StoreRates({ params, stepper, today, controls, empty, onOpen }) {
  const { period, date } = stepper;
  const columns = useLayout().isWide ? 2 : 1;
  const figures = useFigures('/compliance/stores', { period, date, ...params });
  const { data, isOutdated } = figures;
  const stores = useMemo(() => rankStores(data?.stores ?? []), [data]);
  const trend = useMemo(() => stores.length > 0 && overallTrend(stores), [stores]);
  const rows = useMemo(() => inRowsOf(columns, stores), [columns, stores]);

  const labels = useMemo(
    () => data?.periods.map(({ to }) => (period === 'day' ? formatDay(to, 'weekday')[0] : null)),
    [data, period],
  );
  return (
    <ComplianceList
      data={rows}
      // Each card draws a chart, and a phone has room for three.
      initialNumToRender={3}
      keyExtractor={([first]) => first.key}
      renderItem={({ item }) => (
        <View aria-busy={isOutdated} style={[styles.row, isOutdated && styles.outdated]}>
          {item.map((store, index) => (
            <View key={index} style={styles.cell}>
              <StoreCard store={store} period={period} labels={labels} onOpen={onOpen} />
            </View>
          ))}
          {item.length < columns && <View style={styles.cell} />}
        </View>
      )}
      ListEmptyComponent={data ? empty : <FiguresMissing figures={figures} />}
      controls={controls}
    >
      <FiguresOld figures={figures} />
      <View style={styles.period}>
        <PeriodCard {...stepper} lines={overallLines(isOutdated ? null : trend, period, today)} />
      </View>
    </ComplianceList>
  );
}

StoreRates.propTypes = {
  params: PropTypes.object.isRequired,
  /** DateStepper's props. */
  stepper: PropTypes.shape({ period: PropTypes.string, date: PropTypes.string }).isRequired,
  today: PropTypes.object,
  controls: PropTypes.node,
  empty: PropTypes.element,
  onOpen: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  period: { marginBottom: space.sm },
  row: { flexDirection: 'row', gap: space.md },
  cell: { flex: 1, flexDirection: 'row' },
  outdated: { opacity: 0.4 },
});
