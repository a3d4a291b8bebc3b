import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays } from '../../rules/time/days';
import Button from '../components/Button';
import MachineTable from '../components/compliance/MachineTable';
import ScopeBar from '../components/compliance/ScopeBar';
import StoreRates from '../components/compliance/StoreRates';
import EmptyState from '../components/EmptyState';
import ExportSheet from '../components/log/ExportSheet';
import FleetGate from '../components/machines/FleetGate';
import ExportOffenders from '../components/offenders/ExportOffenders';
import OffenderTable from '../components/offenders/OffenderTable';
import Screen from '../components/Screen';
import SegmentedTabs from '../components/SegmentedTabs';
import useFleet from '../hooks/useFleet';
import useHeldWhileTouched from '../hooks/useHeldWhileTouched';
import useLayout from '../hooks/useLayout';
import usePeriod from '../hooks/usePeriod';
import useRefresh from '../hooks/useRefresh';
import useSettled from '../hooks/useSettled';
import useSorted from '../hooks/useSorted';
import useTodaysCleaning from '../hooks/useTodaysCleaning';
import {
  arrangeTable,
  COLUMNS,
  currentDates,
  periodRange,
  scopeParams,
  selectScope,
} from '../utils/compliance';
import { storeParams } from '../utils/machineList';

const VIEWS = [
  { value: 'table', label: 'Machines' },
  { value: 'day', label: 'Daily' },
  { value: 'week', label: 'Weekly' },
  { value: 'offenders', label: 'Repeat offenders' },
];

const EVERYTHING = { search: '', account: null };

function subjectOf({ search, account }) {
  const parts = [account?.accountName, search.trim() && `Matching “${search.trim()}”`];
  return parts.filter(Boolean).join(' · ') || 'All machines';
}

function Compliance() {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const [{ assessments, now }, touchHandlers] = useHeldWhileTouched(useFleet());
  const [view, setView] = useState('table');
  const [scope, setScope] = useState(EVERYTHING);
  const [listing, setListing] = useState({ state: null, column: 'due', isReversed: false });
  const [ranking, setRanking] = useState({ by: 'machine', days: 7, sort: 'outages' });
  const [isExporting, setIsExporting] = useState(false);

  // Sorted before it is searched, so that a keystroke sorts nothing.
  const { column, isReversed } = listing;
  const byColumn = useSorted(assessments, COLUMNS[column].compare);
  const sorted = useMemo(
    () => arrangeTable(byColumn, { column, isReversed }),
    [byColumn, column, isReversed],
  );
  const inScope = useMemo(() => selectScope(sorted, scope), [sorted, scope]);
  const params = scopeParams({ ...scope, search: useSettled(scope.search) });
  const dates = useMemo(() => currentDates(assessments, now), [assessments, now]);
  const stepper = {
    day: usePeriod('day', { home: dates.today, max: dates.latest }),
    // The last week that is over in every store.
    week: usePeriod('week', { home: addDays(dates.earliest, -1), max: dates.latest }),
  }[view];
  const showsToday = view === 'day' && stepper.isHome;
  const { today } = useTodaysCleaning(view === 'table' || showsToday, params);
  const openMachine = useCallback(
    (machineId) => navigation.navigate('MachineDetail', { machineId }),
    [navigation],
  );
  const date = stepper?.date;
  const openStore = useCallback(
    (store) => navigation.navigate('StoreGrid', { ...storeParams(store), date }),
    [navigation, date],
  );

  const controls = (
    <>
      <SegmentedTabs label="View" options={VIEWS} value={view} onChange={setView} />
      <ScopeBar assessments={sorted} scope={scope} onChange={setScope}>
        {view === 'offenders' ? (
          <ExportOffenders
            params={{ ...ranking, ...scopeParams(scope) }}
            variant="plain"
            label={isWide ? 'Export CSV' : 'CSV'}
            aria-label="Export CSV"
          />
        ) : (
          <Button
            variant="plain"
            icon="file-text"
            label={isWide ? 'Cleaning log' : 'Log'}
            aria-label="Cleaning log"
            onPress={() => setIsExporting(true)}
          />
        )}
      </ScopeBar>
    </>
  );
  const showAll = {
    label: 'Show all machines',
    variant: 'secondary',
    onPress() {
      setScope(EVERYTHING);
      setListing({ ...listing, state: null });
    },
  };
  const noMatch = <EmptyState icon="search" title="No machines match" action={showAll} />;

  return (
    <View style={styles.body} {...touchHandlers}>
      {view === 'table' && (
        <MachineTable
          assessments={inScope}
          search={scope.search}
          listing={listing}
          onListing={setListing}
          today={today}
          now={now}
          controls={controls}
          showAll={showAll}
          onOpen={openMachine}
        />
      )}
      {stepper && (
        <StoreRates
          key={view}
          params={params}
          stepper={stepper}
          today={showsToday ? today : undefined}
          controls={controls}
          empty={noMatch}
          onOpen={openStore}
        />
      )}
      {view === 'offenders' && (
        <OffenderTable
          params={params}
          ranking={ranking}
          onRanking={setRanking}
          controls={controls}
          empty={inScope.length === 0 ? noMatch : undefined}
        />
      )}
      {isExporting && (
        <ExportSheet
          scope={scopeParams(scope)}
          subject={subjectOf(scope)}
          initialRange={stepper && !showsToday ? periodRange(view, stepper.date) : undefined}
          onClose={() => setIsExporting(false)}
        />
      )}
    </View>
  );
}

export default function ComplianceScreen() {
  return (
    <Screen title="Compliance" onRefresh={useRefresh()}>
      <FleetGate>
        <Compliance />
      </FleetGate>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
