import PropTypes from 'prop-types';
import { formatAgo } from '../../utils/format';
import Notice from '../Notice';

/** An offline machine's figures stopped at its last heartbeat. */
export default function StaleNotice({ assessment: { offline, machine }, now, subject }) {
  if (!offline) return null;
  const age = formatAgo(machine.status.lastHeartbeat, now);
  return <Notice tone="neutral" icon="clock" text={`${subject} as last reported, ${age}.`} />;
}

StaleNotice.propTypes = {
  assessment: PropTypes.shape({ offline: PropTypes.bool, machine: PropTypes.object }).isRequired,
  now: PropTypes.number.isRequired,
  subject: PropTypes.string.isRequired,
};
