import PropTypes from 'prop-types';
import { formatAgo } from '../../utils/format';
import Notice from '../Notice';

/** A silent machine's figures stopped at its last heartbeat. */
export default function StaleNotice({ assessment: { machine }, now, subject }) {
  if (machine.status.online) return null;
  const age = formatAgo(machine.status.lastHeartbeat, now);
  return <Notice tone="neutral" icon="clock" text={`${subject} as last reported, ${age}.`} />;
}

StaleNotice.propTypes = {
  assessment: PropTypes.shape({ machine: PropTypes.object }).isRequired,
  now: PropTypes.number.isRequired,
  subject: PropTypes.string.isRequired,
};
