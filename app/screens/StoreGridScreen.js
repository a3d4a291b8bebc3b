import { useNavigation, useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { logTotals } from '../../rules/compliance/cleaningLog';
import { cleaningRate } from '../../rules/compliance/rates';
import { addDays } from '../../rules/time/days';
import Button from '../components/Button';
import FiguresMissing from '../components/compliance/FiguresMissing';
import FiguresOld from '../components/compliance/FiguresOld';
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
import usePeriod from '../hooks/usePeriod';
import { space } from '../theme';
import { countsText, currentDates, periodRange } from '../utils/compliance';
import { storeName } from '../utils/machineStatus';

const WEEK = [-6, -5, -4, -3, -2, -1, 0];
// The date comes from a link, which may hold anything.
const isDate = (text) => Date.parse(text) >= 0 && addDays(text, 0) === text;

const NOTHING_HERE = (
  <EmptyState
    icon="search"
    title="No machine of yours was here"
    message="Try another week. Compliance lists the stores that you have."
  />
);

function totalsLines(logs, isOnePage) {
  if (logs.length === 0) return ['–'];
  const totals = logTotals(logs);
  const rate = cleaningRate(totals.credited, totals.judged);
  const isRunning = logs.some(({ days }) => days.some((day) => day.isRunning));
  const [{ coveredMachines, storeMachines }] = logs;
  return [
    (rate === null ? '' : `${rate}% · `) + countsText({ ...totals, isRunning }),
    !isOnePage && 'For the machines below',
    coveredMachines < storeMachines &&
      `You see ${coveredMachines} of its ${storeMachines} machines`,
  ].filter(Boolean);
}

function StoreGrid({ accountId, storeNumber, initialDate }) {
  const navigation = useNavigation();
  const { assessments, now, refresh } = useFleet();
  const inStore = useMemo(
    () =>
      assessments.filter(
        ({ machine }) => machine.accountId === accountId && machine.storeNumber === storeNumber,
      ),
    [assessments, accountId, storeNumber],
  );
  // A store whose machines have all left still has a past.
  const { latest } = currentDates(inStore.length > 0 ? inStore : assessments, now);
  const initial = isDate(initialDate) && initialDate < latest ? initialDate : null;
  const stepper = usePeriod('week', { home: latest, max: latest, initial });
  const [paging, setPaging] = useState({ date: null, cursors: [] });
  const [chosen, setChosen] = useState(null);
  const [toExport, setToExport] = useState(null);

  const { date } = stepper;
  const range = periodRange('week', date);
  const cursors = paging.date === date ? paging.cursors : [];
  const scope = { accountId, storeNumber };
  const page = cursors.length > 0 && { cursor: cursors.at(-1) };
  const figures = useFigures('/compliance/grid', { ...scope, ...range, ...page });
  const { data, isOutdated } = figures;
  const logs = data?.machines ?? [];
  const place = logs[0] ?? inStore[0]?.machine;

  const renderRow = ({ item: log }) => (
    <View aria-busy={isOutdated} style={isOutdated && styles.outdated}>
      <GridRow
        log={log}
        figures={figures}
        chosenDate={chosen?.id === log.id ? chosen.date : null}
        onChoose={(day) => setChosen({ id: log.id, date: day })}
        onOpen={() => navigation.navigate('MachineDetail', { machineId: log.id })}
        onExport={() =>
          setToExport({ scope: { ...scope, machineId: log.id }, subject: `Machine ${log.id}` })
        }
      />
    </View>
  );
  const pageButton = (label, next) => (
    <Button
      variant="secondary"
      label={label}
      disabled={isOutdated}
      onPress={() => setPaging({ date, cursors: next })}
    />
  );
  const footer = logs.length > 0 && (
    <View style={styles.footer}>
      {cursors.length > 0 && pageButton('Previous machines', cursors.slice(0, -1))}
      {data.nextCursor && pageButton('Next machines', [...cursors, data.nextCursor])}
      <GridLegend logs={logs} />
      <Button
        icon="file-text"
        label="Export this store’s log"
        onPress={() => setToExport({ scope, subject: storeName(place) })}
      />
    </View>
  );
  const lines = totalsLines(isOutdated ? [] : logs, !page && !data?.nextCursor);

  return (
    <Screen
      title={`Store #${storeNumber}`}
      subtitle={place && [place.accountName, place.siteName].filter(Boolean).join(' · ')}
      headerContent={<PeriodCard raised {...stepper} lines={lines} />}
      onRefresh={refresh}
    >
      <GridHead dates={WEEK.map((offset) => addDays(date, offset))} today={latest} />
      <List
        key={cursors.length}
        data={logs}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        ListHeaderComponent={<FiguresOld figures={figures} />}
        ListEmptyComponent={data ? NOTHING_HERE : <FiguresMissing figures={figures} />}
        ListFooterComponent={footer || null}
      />
      {toExport && (
        <ExportSheet {...toExport} initialRange={range} onClose={() => setToExport(null)} />
      )}
    </Screen>
  );
}

StoreGrid.propTypes = {
  accountId: PropTypes.string.isRequired,
  storeNumber: PropTypes.string.isRequired,
  initialDate: PropTypes.string,
};

export default function StoreGridScreen() {
  const { account, store, date } = useRoute().params ?? {};
  const { assessments } = useFleet();
  if (account && store && assessments.length > 0) {
    return (
      <StoreGrid
        key={[account, store, date]}
        accountId={String(account)}
        storeNumber={String(store)}
        initialDate={date}
      />
    );
  }
  return (
    <Screen title="Store">
      <FleetGate>
        <EmptyState
          icon="link"
          title="This link names no store"
          message="Compliance lists the stores that you have."
        />
      </FleetGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.4 },
  footer: { gap: space.lg, paddingTop: space.lg },
});
