import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { currentDates, selectScope } from '../utils/compliance';
import { sumOf } from '../utils/dailyCharts';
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
  const credited = sumOf(summaries, 'cleaningsCredited');
  return { credited, expected: sumOf(summaries, 'cleaningsExpected') };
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
  const [scope, setScope] = useState(EVERYTHING);
  const [chosenState, setChosenState] = useState(null);
  const [chosenDate, setChosenDate] = useState(null);
  const [toExport, setToExport] = useState(null);

  const isTable = view === 'table';
  const state = isTable ? chosenState : null;
  const inScope = useMemo(() => selectScope(assessments, scope), [assessments, scope]);
  const listed = useMemo(
    () => (state ? inScope.filter(({ cleaning }) => cleaning === state) : inScope),
    [inScope, state],
  );
  const { earliest, today, latest } = useMemo(
    () => currentDates(assessments, now),
    [assessments, now],
  );
  const date = chosenDate ?? today;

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
  const controls = (
    <>
      {isShort && summary}
      <SegmentedTabs label="View" options={VIEWS} value={view} onChange={setView} />
      <ScopeBar assessments={assessments} scope={scope} onChange={setScope} />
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
  const exportAction = {
    icon: 'file-text',
    label: 'Export cleaning log',
    disabled: listed.length === 0,
    onPress: () =>
      setToExport({
        assessments: isTable ? listed : withWholeStores(listed, assessments),
        subject: subjectOf(scope, state),
      }),
  };

  return (
    <Screen
      title="Compliance"
      actions={[exportAction]}
      headerContent={!isShort && summary}
      onRefresh={refresh}
    >
      <FleetGate>
        <View style={styles.body} {...touchHandlers}>
          {isTable ? (
            <MachineTable
              assessments={listed}
              now={now}
              controls={controls}
              empty={empty}
              onOpen={(machineId) => navigation.navigate('MachineDetail', { machineId })}
            />
          ) : (
            <StoreRates
              key={view}
              assessments={inScope}
              stepper={{ period: view, date, max: latest, onChange: setChosenDate }}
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
