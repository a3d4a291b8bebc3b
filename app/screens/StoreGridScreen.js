import { useNavigation, useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GRID_PAGE, logTotals } from '../../rules/compliance/cleaningLog';
import { addDays } from '../../rules/time/days';
import { cleaningRate } from '../../rules/compliance/rates';
import Button from '../components/Button';
import FiguresMissing from '../components/compliance/FiguresMissing';
import GridHead from '../components/compliance/GridHead';
import GridLegend from '../components/compliance/GridLegend';
import GridRow from '../components/compliance/GridRow';
import PeriodCard from '../components/compliance/PeriodCard';
import EmptyState from '../components/EmptyState';
import List from '../components/List';
import ExportSheet from '../components/log/ExportSheet';
import FleetGate from '../components/machines/FleetGate';
import Screen from '../components/Screen';
import useFigures from '../hooks/useFigures';
import useFleet from '../hooks/useFleet';
import { space } from '../theme';
import { countsText, currentDates, rateText } from '../utils/compliance';
import { storeName } from '../utils/machineStatus';

const WEEK = [-6, -5, -4, -3, -2, -1, 0];
// The date comes from a link, which may hold anything.
const isDate = (text) => Date.parse(text) >= 0 && addDays(text, 0) === text;

function totalsLine(logs, isRunning, isPart) {
  const { credited, expected } = logTotals(logs);
  const counts = countsText({ credited, expected }, isRunning);
  const line = expected > 0 ? `${rateText(cleaningRate(credited, expected))} · ${counts}` : counts;
  return isPart ? `${line}, for the machines below` : line;
}

function StoreGrid({ assessments, now, refresh, initialDate }) {
  const navigation = useNavigation();
  const { machine } = assessments[0];
  const { latest } = currentDates(assessments, now);
  const [date, setDate] = useState(
    isDate(initialDate) && initialDate < latest ? initialDate : latest,
  );
  const [cursors, setCursors] = useState([]);
  const [chosen, setChosen] = useState(null);
  const [toExport, setToExport] = useState(null);

  const dates = WEEK.map((offset) => addDays(date, offset));
  const range = { from: dates[0], to: date };
  const { accountId, storeNumber } = machine;
  const paging = cursors.length > 0 && { cursor: cursors.at(-1) };
  const figures = useFigures('/compliance/grid', { accountId, storeNumber, ...range, ...paging });
  const { data, isOutdated } = figures;
  const isPart = assessments.length > GRID_PAGE;
  const totals = data && !isOutdated ? totalsLine(data.machines, date >= latest, isPart) : '–';

  const exportAll = () => setToExport({ assessments, subject: storeName(machine) });
  const renderRow = ({ item: log }) => (
    <View aria-busy={isOutdated} style={isOutdated && styles.outdated}>
      <GridRow
        log={log}
        chosenDate={chosen?.id === log.id ? chosen.date : null}
        onChoose={(day) => setChosen({ id: log.id, date: day })}
        onOpen={() => navigation.navigate('MachineDetail', { machineId: log.id })}
        onExport={() =>
          setToExport({
            assessments: assessments.filter((each) => each.machine.id === log.id),
            subject: `Machine ${log.id}`,
          })
        }
      />
    </View>
  );
  const pageButton = (label, next) => (
    <Button
      variant="secondary"
      label={label}
      disabled={isOutdated}
      onPress={() => setCursors(next)}
    />
  );
  const footer = data && (
    <View style={styles.footer}>
      {cursors.length > 0 && pageButton('Previous machines', cursors.slice(0, -1))}
      {data.nextCursor && pageButton('Next machines', [...cursors, data.nextCursor])}
      <GridLegend />
      <Button icon="file-text" label="Export this store’s log" onPress={exportAll} />
    </View>
  );

  return (
    <Screen
      title={`Store #${storeNumber}`}
      subtitle={[machine.accountName, machine.siteName].filter(Boolean).join(' · ')}
      headerContent={
        <PeriodCard
          raised
          period="week"
          date={date}
          max={latest}
          onChange={setDate}
          lines={[totals]}
        />
      }
      onRefresh={refresh}
    >
      <GridHead dates={dates} today={latest} />
      <List
        key={cursors.length}
        data={data?.machines ?? []}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        ListEmptyComponent={data ? null : <FiguresMissing figures={figures} />}
        ListFooterComponent={footer}
      />
      {toExport?.assessments.length > 0 && (
        <ExportSheet
          {...toExport}
          now={now}
          initialRange={range}
          onClose={() => setToExport(null)}
        />
      )}
    </Screen>
  );
}

StoreGrid.propTypes = {
  assessments: PropTypes.array.isRequired,
  now: PropTypes.number.isRequired,
  refresh: PropTypes.func.isRequired,
  initialDate: PropTypes.string,
};

export default function StoreGridScreen() {
  const { account, store, date } = useRoute().params ?? {};
  const { assessments, now, refresh } = useFleet();
  const inStore = useMemo(
    () =>
      assessments.filter(
        ({ machine }) => machine.accountId === account && machine.storeNumber === store,
      ),
    [assessments, account, store],
  );
  if (inStore.length > 0) {
    return <StoreGrid assessments={inStore} now={now} refresh={refresh} initialDate={date} />;
  }
  return (
    <Screen title="Store">
      <FleetGate>
        <EmptyState
          icon="lock"
          title="Not one of your stores"
          message="You have no machine in it. Compliance lists the stores that you have."
        />
      </FleetGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.4 },
  footer: { gap: space.lg, paddingTop: space.lg },
});
