import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { plural } from '../../utils/format';
import { silentRelaysOf } from '../../utils/machineStatus';
import Notice from '../Notice';

const MOST_NAMED = 3;

/** Says when offline machines only lack their relay, so that nobody drives to each of them. */
export default function SilentRelays({ assessments, style }) {
  const relays = useMemo(() => silentRelaysOf(assessments), [assessments]);
  if (relays.length === 0) return null;
  const machines = relays.reduce((sum, { count }) => sum + count, 0);
  const names = relays.map(({ name }) => name).join(', ');
  const who =
    relays.length === 1
      ? `Relay ${names} is`
      : `${plural(relays.length, 'relay')}${relays.length > MOST_NAMED ? '' : ` (${names})`} are`;
  return (
    <Notice
      tone="warning"
      icon="radio"
      text={`${who} silent. ${plural(machines, 'offline machine')} may be fine: check the relay before you drive.`}
      style={style}
    />
  );
}

SilentRelays.propTypes = { assessments: PropTypes.array.isRequired, style: PropTypes.any };
