import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { problemSince } from '../../../rules/machines/assessment';
import { toMs } from '../../../rules/time/units';
import { space } from '../../theme';
import { formatAge, formatAgo, formatDateTime } from '../../utils/format';
import { ageOf, connectionLook } from '../../utils/machineStatus';
import Card from '../Card';
import Notice from '../Notice';
import Pill from '../Pill';
import Section from '../Section';
import Text from '../Text';
import Fact from './Fact';

function heartbeatOf({ status, timezone }, detail, now) {
  // The phone's copy has the exact time only for a machine that has stopped.
  const exact = status.online ? detail?.status?.lastHeartbeat : status.lastHeartbeat;
  if (!exact) return { value: 'Within 10 min of the last sync' };
  const at = Math.max(toMs(exact), toMs(status.lastHeartbeat));
  return { value: formatDateTime(at, timezone, now), note: formatAgo(at, now) };
}

const clockText = (errorMs) =>
  `The clock of this machine or its relay is about ${formatAge(Math.abs(errorMs))} ` +
  `${errorMs > 0 ? 'ahead' : 'behind'}. The times here are corrected, but it should be set.`;

/** `detail` is the reply of `GET /machines/:id`, once there is one. */
export default function ConnectivitySection({ assessment, detail, now }) {
  const { offline, machine } = assessment;
  const { silentRelay, storeClosed } = machine.status;
  return (
    <Section title="Connectivity" accessory={<Pill {...connectionLook(assessment)} />}>
      <Card style={styles.card}>
        <Fact label="Last heartbeat" {...heartbeatOf(machine, detail, now)} />
        {offline && (
          <Fact
            label="Offline since"
            value={formatDateTime(problemSince(machine, 'offline'), machine.timezone, now)}
            note={`for ${ageOf(assessment, 'offline', now)}`}
            color="critical"
          />
        )}
        {offline && Boolean(silentRelay) && (
          <Notice
            tone="warning"
            icon="radio"
            text={`Its relay, ${silentRelay}, is silent for all its machines. This one may be fine.`}
          />
        )}
        {storeClosed && (
          <Notice
            tone="neutral"
            icon="moon"
            text="Silence is expected while the store is closed. If it lasts after the opening, you are told."
          />
        )}
        {Boolean(detail?.clockErrorMs) && (
          <Notice tone="warning" icon="clock" text={clockText(detail.clockErrorMs)} />
        )}
        {detail?.warnings?.length > 0 && (
          <Notice
            tone="warning"
            icon="alert-triangle"
            text="Parts of its reports cannot be used, so some figures may be missing or old. Whoever maintains it needs this:"
          >
            {detail.warnings.map(({ message, lastAt }) => (
              <Text key={message} variant="detail" selectable>
                {message} (last {formatAgo(lastAt, now)})
              </Text>
            ))}
          </Notice>
        )}
      </Card>
    </Section>
  );
}

ConnectivitySection.propTypes = {
  assessment: PropTypes.object.isRequired,
  detail: PropTypes.object,
  now: PropTypes.number.isRequired,
};

const styles = StyleSheet.create({ card: { gap: space.sm } });
