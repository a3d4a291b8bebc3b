import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import PermissionBanner from '../components/alerts/PermissionBanner';
import CleaningRateCard from '../components/dashboard/CleaningRateCard';
import IssueTile from '../components/dashboard/IssueTile';
import FleetGate from '../components/machines/FleetGate';
import MachineCard from '../components/machines/MachineCard';
import RoundButton from '../components/machines/RoundButton';
import SilentRelays from '../components/machines/SilentRelays';
import Notice from '../components/Notice';
import Page from '../components/Page';
import Screen from '../components/Screen';
import Section from '../components/Section';
import useConnection from '../hooks/useConnection';
import useFleet from '../hooks/useFleet';
import useHeldWhileTouched from '../hooks/useHeldWhileTouched';
import useLayout from '../hooks/useLayout';
import useTodaysCleaning from '../hooks/useTodaysCleaning';
import { space } from '../theme';
import { formatCount, plural } from '../utils/format';
import { countByFilter, FILTER_LABELS } from '../utils/machineList';

const TOP_ISSUES = 5;
const TILES = {
  offline: { icon: 'wifi-off', tone: 'critical' },
  overdue: { icon: 'wind', tone: 'critical' },
  expired: { icon: 'calendar', tone: 'critical' },
  low: { icon: 'droplet', tone: 'warning' },
};

const ALL_CLEAR = { tone: 'ok', icon: 'check-circle', text: 'No machine needs attention.' };
const CLEAR_THEN = {
  tone: 'neutral',
  icon: 'clock',
  text: 'Nothing was open at the last sync. That may have changed since.',
};

function summarise(assessments) {
  const withSeverity = (severity) => assessments.filter((each) => each.severity === severity);
  return {
    counts: countByFilter(assessments, Object.keys(TILES)),
    // The fleet comes in order of score, which each severity keeps.
    issues: [...withSeverity('critical'), ...withSeverity('warning')],
    ...countByFilter(assessments, ['unreported', 'paused']),
  };
}

function attentionText(count, total, isKnown) {
  if (total === 0) return undefined;
  if (count === 0) return `${plural(total, 'machine')}${isKnown ? ', no issues' : ''}`;
  return `${formatCount(count)} of ${formatCount(total)} ${count === 1 ? 'needs' : 'need'} attention`;
}

export default function DashboardScreen() {
  const navigation = useNavigation();
  const { isWide, isShort } = useLayout();
  const [{ assessments, now, refresh }, touchHandlers] = useHeldWhileTouched(useFleet());
  const { isLive } = useConnection();
  const hasMachines = assessments.length > 0;
  const cleaning = useTodaysCleaning(useIsFocused() && hasMachines);
  const { counts, issues, unreported, paused } = useMemo(
    () => summarise(assessments),
    [assessments],
  );
  const hasData = unreported < assessments.length;
  const open = useCallback(
    (machineId) => navigation.navigate('MachineDetail', { machineId }),
    [navigation],
  );

  const rate = hasMachines && (
    <CleaningRateCard {...cleaning} onPress={() => navigation.navigate('Compliance')} />
  );
  return (
    <Screen
      title="Dashboard"
      subtitle={attentionText(issues.length, assessments.length, isLive && hasData)}
      headerContent={!isShort && rate}
      onRefresh={refresh}
    >
      <FleetGate>
        <View style={styles.body} {...touchHandlers}>
          <Page>
            {isShort && rate}
            <PermissionBanner />
            <View style={styles.tiles}>
              {Object.entries(TILES).map(([filter, look]) => (
                <IssueTile
                  key={filter}
                  label={FILTER_LABELS[filter]}
                  count={counts[filter]}
                  // An earlier search would make the list shorter than the count.
                  onPress={() => navigation.navigate('Machines', { filter, search: '' })}
                  style={isWide ? styles.quarter : styles.half}
                  {...look}
                />
              ))}
            </View>
            <SilentRelays assessments={assessments} />
            <Section
              title="Top issues"
              accessory={<RoundButton variant="plain" />}
              style={styles.issues}
            >
              {issues.slice(0, TOP_ISSUES).map((assessment) => (
                <MachineCard
                  key={assessment.machine.id}
                  assessment={assessment}
                  now={now}
                  onOpen={open}
                />
              ))}
              {issues.length === 0 && hasData && <Notice {...(isLive ? ALL_CLEAR : CLEAR_THEN)} />}
              {unreported > 0 && (
                <Notice
                  tone="neutral"
                  icon="radio"
                  text={`No data yet from ${plural(unreported, 'machine')}.`}
                />
              )}
              {paused > 0 && (
                <Notice
                  tone="neutral"
                  icon="pause-circle"
                  text={`${plural(paused, 'machine')} paused.`}
                />
              )}
            </Section>
          </Page>
        </View>
      </FleetGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexBasis: '40%' },
  quarter: { flexGrow: 1, flexBasis: '20%' },
  issues: { gap: space.md },
});
