import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import useFigures from '../../hooks/useFigures';
import useLayout from '../../hooks/useLayout';
import { space } from '../../theme';
import { changeText, countsText, overallTrend, rankStores, rateText } from '../../utils/compliance';
import { formatDay, plural } from '../../utils/format';
import { storeKeyOf } from '../../utils/machineList';
import ComplianceList from './ComplianceList';
import FiguresMissing from './FiguresMissing';
import PeriodCard from './PeriodCard';
import StoreCard from './StoreCard';

const inRowsOf = (size, items) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, row) =>
    items.slice(row * size, (row + 1) * size),
  );

function overallLines(stores, period, isRunning) {
  if (stores.length === 0) return ['–', ' '];
  const trend = overallTrend(stores);
  const parts = [
    plural(stores.length, 'store'),
    rateText(trend.rate),
    countsText(trend, isRunning),
  ];
  return [parts.filter((part) => part !== '–').join(' · '), changeText(trend, period, isRunning)];
}

/** The stores that the `assessments` are in, worst first, over the period that ends on `date`. */
export default function StoreRates({ assessments, stepper, isRunning, controls, empty, onOpen }) {
  const { period, date } = stepper;
  const columns = useLayout().isWide ? 2 : 1;
  const figures = useFigures('/compliance/stores', { period, date });
  const { data, isOutdated } = figures;
  const ranked = useMemo(() => rankStores(data?.stores ?? []), [data]);
  const stores = useMemo(() => {
    const keys = new Set(assessments.map(({ machine }) => storeKeyOf(machine)));
    return ranked.filter(({ key }) => keys.has(key));
  }, [ranked, assessments]);
  const rows = useMemo(() => inRowsOf(columns, stores), [columns, stores]);

  const labelOf = ({ to }) => (period === 'day' ? formatDay(to, 'weekday')[0] : null);
  const shared = { period, isRunning, onOpen, labels: data?.periods.map(labelOf) };
  return (
    <ComplianceList
      data={rows}
      keyExtractor={([first]) => first.key}
      renderItem={({ item }) => (
        <View aria-busy={isOutdated} style={[styles.row, isOutdated && styles.outdated]}>
          {item.map((store, index) => (
            <View key={index} style={styles.cell}>
              <StoreCard store={store} {...shared} />
            </View>
          ))}
          {item.length < columns && <View style={styles.cell} />}
        </View>
      )}
      ListEmptyComponent={data ? empty : <FiguresMissing figures={figures} />}
      controls={controls}
    >
      <View style={styles.period}>
        <PeriodCard
          {...stepper}
          lines={overallLines(isOutdated ? [] : stores, period, isRunning)}
        />
      </View>
    </ComplianceList>
  );
}

StoreRates.propTypes = {
  assessments: PropTypes.array.isRequired,
  /** DateStepper's props. */
  stepper: PropTypes.shape({ period: PropTypes.string, date: PropTypes.string }).isRequired,
  isRunning: PropTypes.bool.isRequired,
  controls: PropTypes.node,
  empty: PropTypes.element,
  onOpen: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  period: { marginBottom: space.md },
  row: { flexDirection: 'row', gap: space.md },
  cell: { flex: 1, flexDirection: 'row' },
  outdated: { opacity: 0.4 },
});
