import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useConnection from '../../hooks/useConnection';
import useFigures from '../../hooks/useFigures';
import { space } from '../../theme';
import { formatCount } from '../../utils/format';
import { offenderKey } from '../../utils/offenders';
import ComplianceList from '../compliance/ComplianceList';
import FiguresMissing from '../compliance/FiguresMissing';
import FiguresOld from '../compliance/FiguresOld';
import EmptyState from '../EmptyState';
import SegmentedTabs from '../SegmentedTabs';
import Text from '../Text';
import OffenderHead from './OffenderHead';
import OffenderRow from './OffenderRow';
import OffenderSheet from './OffenderSheet';

const GROUPINGS = [
  { value: 'machine', label: 'By machine' },
  { value: 'store', label: 'By store' },
];
const SPANS = [7, 30].map((days) => ({ value: days, label: `${days} days` }));
const KEY =
  'Flavor out: time with a flavor empty or expired. Lapse: a cleaning that became overdue. Time to fix: the mean.';

/** The machines or stores that fail most. `ranking` is `{by, days, sort}`, and `params` the scope. */
export default function OffenderTable({ params, ranking, onRanking, controls, empty }) {
  const { isLive } = useConnection();
  const figures = useFigures('/compliance/offenders', { ...ranking, ...params });
  const { data, isOutdated } = figures;
  const [opened, setOpened] = useState(null);
  const { by, days, sort } = ranking;
  const rows = data?.rows ?? [];
  const set = (field) => (value) => onRanking({ ...ranking, [field]: value });

  const isSure = isLive && !isOutdated && !figures.error;
  const allClear = (
    <EmptyState
      icon={isSure ? 'check-circle' : 'clock'}
      tone={isSure ? 'ok' : 'neutral'}
      title={isSure ? `Nothing failed in these ${days} days` : 'None when last updated'}
    />
  );
  const footer = rows.length > 0 && (
    <Text variant="detail" color="muted" style={styles.footer}>
      {data.total > rows.length &&
        `The worst ${rows.length} of ${formatCount(data.total)}. The CSV has them all.\n`}
      {KEY}
    </Text>
  );
  return (
    <>
      <ComplianceList
        data={rows}
        keyExtractor={offenderKey}
        renderItem={({ item }) => (
          <OffenderRow row={item} sort={sort} isOutdated={isOutdated} onOpen={setOpened} />
        )}
        ItemSeparatorComponent={null}
        ListEmptyComponent={data ? (empty ?? allClear) : <FiguresMissing figures={figures} />}
        ListFooterComponent={footer || null}
        controls={controls}
      >
        <View style={styles.choices}>
          <SegmentedTabs
            label="Rank"
            options={GROUPINGS}
            value={by}
            onChange={set('by')}
            style={styles.by}
          />
          <SegmentedTabs
            label="Over"
            options={SPANS}
            value={days}
            onChange={set('days')}
            style={styles.days}
          />
        </View>
        <FiguresOld figures={figures} />
        {rows.length > 0 && <OffenderHead sort={sort} onSort={set('sort')} />}
      </ComplianceList>
      {opened && <OffenderSheet row={opened} days={days} onClose={() => setOpened(null)} />}
    </>
  );
}

OffenderTable.propTypes = {
  params: PropTypes.object.isRequired,
  ranking: PropTypes.object.isRequired,
  onRanking: PropTypes.func.isRequired,
  controls: PropTypes.node,
  /** Shown in place of the all-clear. */
  empty: PropTypes.element,
};

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', gap: space.sm },
  by: { flex: 4 },
  days: { flex: 3 },
  footer: { paddingTop: space.md },
});
