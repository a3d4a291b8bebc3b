import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { toMs } from '../../../rules/time/units';
import { space } from '../../theme';
import { formatAgo, formatDateTime, formatDuration } from '../../utils/format';
import Button from '../Button';
import Card from '../Card';
import Divider from '../Divider';
import Notice from '../Notice';
import Pill from '../Pill';
import Section from '../Section';
import Text from '../Text';
import Fact from './Fact';

const FIRST_OUTAGES = 3;

function heartbeatOf({ offline, machine: { status, timezone } }, history, now) {
  // The phone's copy has the exact time only for a machine that has stopped.
  const exact = offline ? status.lastHeartbeat : history?.status?.lastHeartbeat;
  if (!exact) return { value: 'Within 10 min of the last sync' };
  const at = Math.max(toMs(exact), toMs(status.lastHeartbeat));
  return { value: formatDateTime(at, timezone, now), note: formatAgo(at, now) };
}

const clockText = (errorMs) =>
  `This machine's clock is ${formatDuration(Math.abs(errorMs))} ` +
  `${errorMs > 0 ? 'ahead' : 'behind'}. The times here are corrected.`;

export default function ConnectivitySection({ assessment, history, missing, now }) {
  const [showsAll, setShowsAll] = useState(false);
  const { offline, machine } = assessment;
  const outages = history?.outages ?? [];
  const shown = showsAll ? outages : outages.slice(0, FIRST_OUTAGES);
  const status = offline
    ? { label: 'Offline', tone: 'critical', icon: 'wifi-off' }
    : { label: 'Online', tone: 'ok', icon: 'wifi' };
  return (
    <Section title="Connectivity" accessory={<Pill {...status} />}>
      <Card style={styles.card}>
        <Fact label="Last heartbeat" {...heartbeatOf(assessment, history, now)} />
        {Boolean(history?.clockErrorMs) && (
          <Notice tone="warning" icon="clock" text={clockText(history.clockErrorMs)} />
        )}
        <Divider />
        <Text variant="label">Recent outages</Text>
        {shown.map(({ startedAt, endedAt }) => (
          <Fact
            key={startedAt}
            label={formatDateTime(startedAt, machine.timezone, now)}
            value={endedAt ? formatDuration(toMs(endedAt) - toMs(startedAt)) : 'Still offline'}
            color={endedAt ? 'text' : 'critical'}
          />
        ))}
        {outages.length === 0 && (
          <Text variant="detail" color="muted">
            {history ? 'None recorded.' : missing}
          </Text>
        )}
        {shown.length < outages.length && (
          <Button variant="plain" label="Show earlier outages" onPress={() => setShowsAll(true)} />
        )}
      </Card>
    </Section>
  );
}

ConnectivitySection.propTypes = {
  assessment: PropTypes.object.isRequired,
  history: PropTypes.object,
  missing: PropTypes.string.isRequired,
  now: PropTypes.number.isRequired,
};

const styles = StyleSheet.create({ card: { gap: space.sm } });
