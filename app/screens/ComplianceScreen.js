import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays } from '../../rules/time/days';
import ExportRow from '../components/compliance/ExportRow';
import MachineTable from '../components/compliance/MachineTable';
import ScopeBar from '../components/compliance/ScopeBar';
import StateSummary from '../components/compliance/StateSummary';
import StoreRates from '../components/compliance/StoreRates';
import EmptyState from '../components/EmptyState';
import ExportSheet from '../components/log/ExportSheet';
import FleetGate from '../components/machines/FleetGate';
import Screen from '../components/Screen';
import SegmentedTabs from '../components/SegmentedTabs';
import useFigures from '../hooks/useFigures';
import useFleet from '../hooks/useFleet';
import useHeldWhileTouched from '../hooks/useHeldWhileTouched';
import useLayout from '../hooks/useLayout';
import { currentDates, selectScope, sortTable } from '../utils/compliance';
import { storeKeyOf, storeParams } from '../utils/machineList';
import { CLEANING_LOOKS } from '../utils/machineStatus';

const VIEWS = [
  { value: 'table', label: 'Machines' },
  { value: 'day', label: 'Daily' },
  { value: 'week', label: 'Weekly' },
];

const EVERYTHING = { search: '', account: null };

function useToday(account) {
  const summaries = useFigures('/daily-summaries').data?.summaries.filter(
    ({ accountId }) => !account || accountId === account.accountId,
  );
  if (!summaries) return undefined;
  const total = (field) => summaries.reduce((sum, summary) => sum + summary[field], 0);
  return { credited: total('cleaningsCredited'), expected: total('cleaningsExpected') };
}

function subjectOf({ search, account }, state) {
  const parts = [
    account?.accountName,
    search.trim() && `Matching “${search.trim()}”`,
    state && `${CLEANING_LOOKS[state].label} now`,
  ];
  return parts.filter(Boolean).join(' · ') || 'All machines';
}

/** A store's rate is of all its machines, so its log must be too, whichever of them matched. */
function withWholeStores(matches, assessments) {
  const keys = new Set(matches.map(({ machine }) => storeKeyOf(machine)));
  return assessments.filter(({ machine }) => keys.has(storeKeyOf(machine)));
}

export default function ComplianceScreen() {
  const navigation = useNavigation();
  const { isShort } = useLayout();
  const [{ assessments, now, refresh }, touchHandlers] = useHeldWhileTouched(useFleet());
  const [view, setView] = useState('table');
  const [order, setOrder] = useState({ column: 'due', isReversed: false });
  const [scope, setScope] = useState(EVERYTHING);
  const [chosenState, setChosenState] = useState(null);
  const [chosenDates, setChosenDates] = useState({});
  const [toExport, setToExport] = useState(null);

  const isTable = view === 'table';
  const state = isTable ? chosenState : null;
  const sorted = useMemo(() => sortTable(assessments, order), [assessments, order]);
  const inScope = useMemo(() => selectScope(sorted, scope), [sorted, scope]);
  const listed = useMemo(
    () => (state ? inScope.filter(({ cleaning }) => cleaning === state) : inScope),
    [inScope, state],
  );
  const { earliest, today, latest } = useMemo(
    () => currentDates(assessments, now),
    [assessments, now],
  );
  // A week that took in today would look worse every morning.
  const date = chosenDates[view] ?? (view === 'week' ? earliest && addDays(earliest, -1) : today);
  const setDate = (next) => setChosenDates({ ...chosenDates, [view]: next });

  const todaysCounts = useToday(scope.account);
  const summary = assessments.length > 0 && (
    <StateSummary
      assessments={inScope}
      chosen={state}
      onChoose={(next) => {
        setChosenState(next);
        setView('table');
      }}
      today={todaysCounts}
      todayLabel={scope.account ? `Today at ${scope.account.accountName}` : 'Cleanings today'}
    />
  );
  const openExport = () =>
    setToExport({
      assessments: isTable ? listed : withWholeStores(listed, assessments),
      subject: subjectOf(scope, state),
    });
  const controls = (
    <>
      {isShort && summary}
      <SegmentedTabs label="View" options={VIEWS} value={view} onChange={setView} />
      <ScopeBar assessments={assessments} scope={scope} onChange={setScope} />
      <ExportRow listed={listed.length} total={assessments.length} onExport={openExport} />
    </>
  );
  const showAll = () => {
    setScope(EVERYTHING);
    setChosenState(null);
  };
  const isGoodNews = inScope.length > 0 && (state === 'due' || state === 'overdue');
  const empty = (
    <EmptyState
      {...(isGoodNews
        ? { icon: 'check-circle', tone: 'ok', title: `No machine is ${state}` }
        : { icon: 'search', title: 'No machines match' })}
      action={{ label: 'Show all machines', variant: 'secondary', onPress: showAll }}
    />
  );

  return (
    <Screen title="Compliance" headerContent={!isShort && summary} onRefresh={refresh}>
      <FleetGate>
        <View style={styles.body} {...touchHandlers}>
          {isTable ? (
            <MachineTable
              rows={listed}
              order={order}
              onOrder={setOrder}
              now={now}
              controls={controls}
              empty={empty}
              onOpen={(machineId) => navigation.navigate('MachineDetail', { machineId })}
            />
          ) : (
            <StoreRates
              key={view}
              assessments={inScope}
              stepper={{ period: view, date, max: latest, onChange: setDate }}
              isRunning={date >= earliest}
              controls={controls}
              empty={empty}
              onOpen={(store) => navigation.navigate('StoreGrid', { ...storeParams(store), date })}
            />
          )}
        </View>
      </FleetGate>
      {toExport && <ExportSheet {...toExport} now={now} onClose={() => setToExport(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
